import { useMemo, type ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Card, Section } from '@/components/ui/Card';
import { Facts, type Fact } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { nameOfType } from '@/kits/transactions/describeTransaction';
import { toDecimal } from '@/lib/ledger/units';
import type { ShareGap } from '@/lib/statement/plan/gaps';
import { isUnreadable, type PlannedRow } from '@/lib/statement/plan/plannedRow';
import { totalsByType } from '@/lib/statement/plan/totals';
import { format } from '@/services/locale';
import { Doubts } from './Doubts';
import { HistoryGaps } from './HistoryGaps';
import { Holdup } from './Holdup';
import { ImportResult } from './ImportResult';
import { LayoutRows } from './LayoutRows';
import { KeepCash } from './LeftOutCash';
import { t } from './strings';
import { tReason } from './termStrings';
import type { Import } from './useImport';

interface Props {
  state: Import;
  leftOut: readonly PlannedRow[];
  onShowLeftOut: () => void;
  onShowDoubted: () => void;
  onOpening: (gap: ShareGap) => void;
}

function Unreadable({ state, onShowLeftOut }: Pick<Props, 'state' | 'onShowLeftOut'>): ReactElement {
  const { answers, answer, unreadableCount } = state;
  return (
    <Holdup
      kind={answers.skipUnreadable ? 'warning' : 'error'}
      title={t('badRows', { count: unreadableCount })}
      message={t('badRowsAdvice')}
      actions={[{ label: t('showThem'), onPress: onShowLeftOut }]}
      consent={{
        label: t('skipUnreadable'),
        value: answers.skipUnreadable,
        onChange: (skipUnreadable) => answer({ skipUnreadable }),
      }}
    />
  );
}

function Totals({ rows, currency }: { rows: readonly PlannedRow[]; currency: string }): ReactElement | null {
  const totals = useMemo(() => totalsByType(rows, currency), [rows, currency]);
  if (totals.length === 0) return null;
  const signed = (cash: bigint): string => format.money(toDecimal(cash), currency, { signed: true });
  const facts = totals.map(({ type, count, cash }): Fact => ({
    label: t('typeCount', { type: nameOfType(type), number: format.quantity(count) }),
    value: cash === 0n ? '–' : signed(cash),
  }));
  const moved = totals.reduce((total, { cash }) => total + cash, 0n);
  return (
    <Card role="group" aria-label={t('understood')}>
      <Facts facts={[...facts, { label: t('cashMoved'), value: signed(moved), total: true }]} />
    </Card>
  );
}

/** What was understood, what is missing or left out, and last the cash and holdings that will result. */
export function ImportSummary({
  state,
  leftOut,
  onShowLeftOut,
  onShowDoubted,
  onOpening,
}: Props): ReactElement {
  const { file, statement, plan, answers, answer, unreadableCount } = state;
  const currency = statement?.contents?.currency ?? '';
  const rows = plan?.rows;
  const repeatCount = useMemo(() => rows?.filter(({ isRepeat }) => isRepeat).length ?? 0, [rows]);
  const reasons = new Set(leftOut.filter((row) => !isUnreadable(row)).map(({ reason }) => reason!));
  const unholdableCount = leftOut.length - unreadableCount;

  return (
    <>
      {unreadableCount > 0 && <Unreadable state={state} onShowLeftOut={onShowLeftOut} />}
      <Doubts state={state} onShow={onShowDoubted} />
      {file.hasLostLetters && <Notice kind="warning" message={t('lostLetters')} />}
      <SplitQuestions questions={state.splitQuestions} />
      {plan && <HistoryGaps state={state} plan={plan} currency={currency} onOpening={onOpening} />}
      <Section title={t('understood')}>
        {rows && <Totals rows={rows} currency={currency} />}
        <LayoutRows state={state} />
      </Section>
      {(unholdableCount > 0 || repeatCount > 0) && (
        <Section
          title={t('notImported')}
          action={
            unholdableCount > 0
              ? { label: t('showRows', { count: unholdableCount }), onPress: onShowLeftOut }
              : undefined
          }
        >
          <Card>
            {reasons.size > 0 && (
              <Text variant="small">{[...reasons].map((reason) => tReason(reason)).join(' · ')}</Text>
            )}
            <KeepCash state={state} leftOut={leftOut} />
            {repeatCount > 0 && (
              <Toggle
                checkbox
                label={t('keepRepeats')}
                detail={t('repeats', { count: repeatCount })}
                value={answers.keepRepeats}
                onChange={(keepRepeats) => answer({ keepRepeats })}
              />
            )}
          </Card>
        </Section>
      )}
      {plan && <ImportResult state={state} plan={plan} currency={currency} />}
    </>
  );
}
