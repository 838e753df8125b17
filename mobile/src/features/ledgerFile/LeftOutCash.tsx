import type { ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { toDecimal } from '@/lib/ledger/units';
import { hasLooseCash, isUnreadable, type PlannedRow } from '@/lib/statement/plan/plannedRow';
import { format } from '@/services/locale';
import { t } from './strings';
import type { Import } from './useImport';
import { listed } from './wording';

interface Props {
  state: Import;
  leftOut: readonly PlannedRow[];
}

/** The offer to keep the cash of rows that are left out. */
export function KeepCash({ state: { answers, answer, statement }, leftOut }: Props): ReactElement | null {
  const withCash = leftOut.filter(hasLooseCash);
  const total = toDecimal(withCash.reduce((sum, { cash }) => sum + cash, 0n));
  const amount = format.money(total, statement!.contents!.currency, { signed: true });
  if (withCash.length === 0) return null;
  return (
    <Toggle
      checkbox
      label={t('keepCash')}
      detail={t('keepCashDetail', { count: withCash.length, amount })}
      value={answers.keepCash}
      onChange={(keepCash) => answer({ keepCash })}
    />
  );
}

/** Heads the list of rows that are left out. */
export function LeftOutCash({ state, leftOut }: Props): ReactElement {
  const { skippedLines } = state.file;
  return (
    <Card>
      <Text variant="small">{t(leftOut.length === 0 ? 'nothingLeftOut' : 'leftOutIntro')}</Text>
      <KeepCash state={state} leftOut={leftOut} />
      {skippedLines.length > 0 && (
        <Text variant="caption" tone="quiet">
          {t('skippedRows', { lines: listed(skippedLines) })}
        </Text>
      )}
      {leftOut.some(isUnreadable) && (
        <Text variant="caption" tone="quiet">
          {t('badRowsAdvice')}
        </Text>
      )}
    </Card>
  );
}
