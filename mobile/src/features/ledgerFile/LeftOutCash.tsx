import type { ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { toDecimal } from '@/lib/ledger/units';
import { hasLooseCash, isUnreadable, type PlannedRow } from '@/lib/statement/plan/plannedRow';
import { format } from '@/services/locale';
import { t, tReason } from './strings';
import type { Import } from './useImport';
import { counted, listed } from './wording';

interface Props {
  state: Import;
  leftOut: readonly PlannedRow[];
}

/** Why rows are left out, and the offer to keep their cash. */
export function KeepCash({ state: { answers, answer, statement }, leftOut }: Props): ReactElement {
  const withCash = leftOut.filter(hasLooseCash);
  const total = toDecimal(withCash.reduce((sum, { cash }) => sum + cash, 0n));
  const amount = format.money(total, statement!.contents!.currency, { signed: true });
  const reasons = new Set(leftOut.flatMap((row) => (isUnreadable(row) ? [] : tReason(row.reason!))));
  return (
    <>
      {reasons.size > 0 && <Text variant="small">{[...reasons].join(' · ')}</Text>}
      {withCash.length > 0 && (
        <Toggle
          checkbox
          label={t('keepCash')}
          detail={t('keepCashDetail', { ...counted(withCash.length), amount })}
          value={answers.keepCash}
          onChange={(keepCash) => answer({ keepCash })}
        />
      )}
    </>
  );
}

/** Heads the list of rows that are left out. */
export function LeftOutCash({ state, leftOut }: Props): ReactElement {
  const { skippedLines } = state.file;
  return (
    <Card>
      {leftOut.length === 0 && <Text variant="small">{t('nothingLeftOut')}</Text>}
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
