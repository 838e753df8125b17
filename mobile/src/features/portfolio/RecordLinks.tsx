import { useState, type ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { toneOf } from '@/components/ui/theme';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { periodText } from '@/kits/results/periodText';
import { type Ledger, paidInOf, type LedgerPeriod } from '@/lib/ledger';
import { sum } from '@/lib/money';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { describeRepeat } from '@/kits/transactions/describeRepeat';
import { ExplanationSheet, type Explanation } from '@/components/ui/Explanation';
import { addUp, gainFact, moneyFact, otherResults } from './explainTotals';
import { t } from './strings';
import { gainText, sharesText } from './wording';

const PERIODS_SHOWN = 5;

const nameOf = (period: LedgerPeriod): string => t('earlierPeriod', { number: period.index + 1 });

function spanOf({ rows }: Ledger, period: LedgerPeriod): string {
  return periodText({ from: rows[period.firstRow]!.tx.date, to: rows[period.endRow]!.tx.date });
}

function explainPeriod(ledger: Ledger, period: LedgerPeriod): Explanation {
  const { currency } = ledger;
  const totals = [
    moneyFact({ label: t('paidIn'), amount: paidInOf(period) }, currency),
    gainFact({ label: t('realized'), amount: period.realizedPnL }, currency),
    moneyFact({ label: t('dividends'), amount: period.dividends }, currency),
    ...otherResults(period).map((part) => gainFact(part, currency)),
    moneyFact({ label: t('fees'), amount: period.fees, note: t('feesDetail') }, currency),
  ];
  const left = [
    ...[...period.positions.values()].map(({ symbol, qty, cost }) => ({
      label: symbol,
      amount: cost,
      note: sharesText(qty),
    })),
    { label: t('cash'), amount: period.cash },
  ];
  const total = { label: t('leftAtReset'), amount: sum(left.map((part) => part.amount)) };
  return {
    title: nameOf(period),
    steps: [
      { words: spanOf(ledger, period), facts: totals },
      { words: t('periodNote'), facts: addUp(left, total, currency) },
    ],
  };
}

/** The way into the history, the repeats that can be taken further, and the periods that resets have ended, latest first. */
export function RecordLinks({ ledger }: { ledger: Ledger }): ReactElement {
  const go = useGo();
  const today = useToday();
  const repeats = useRecords((records) => records.repeats);
  const [shown, setShown] = useState(PERIODS_SHOWN);
  const [openIndex, setOpenIndex] = useState<number>();
  const earlier = ledger.periods
    .slice(0, -1)
    .filter((period) => period.endRow > period.firstRow)
    .reverse();
  const open = earlier.find((period) => period.index === openIndex);
  const count = ledger.rows.length;
  const showMore = { label: t('showEarlier'), onPress: () => setShown(shown + PERIODS_SHOWN) };
  return (
    <Section title={t('records')} action={earlier.length > shown ? showMore : undefined}>
      <ListRow
        icon="history"
        title={t('transactionHistory')}
        detail={t('transactionCount', { count, number: format.quantity(count) })}
        onPress={() => go.navigate('History')}
      />
      {repeats.map((repeat) => (
        <ListRow
          key={repeat.id}
          icon="repeat"
          {...describeRepeat(repeat, ledger.currency, today)}
          onPress={() => go.navigate('Repeat', { id: repeat.id })}
        />
      ))}
      {earlier.slice(0, shown).map((period) => (
        <ListRow
          key={period.index}
          icon="archive"
          iconTone="quiet"
          title={nameOf(period)}
          detail={spanOf(ledger, period)}
          value={gainText(period.realizedPnL, ledger.currency)}
          valueTone={toneOf(period.realizedPnL)}
          subvalue={t('realizedShort')}
          onPress={() => setOpenIndex(period.index)}
        />
      ))}
      {open && <ExplanationSheet {...explainPeriod(ledger, open)} onClose={() => setOpenIndex(undefined)} />}
    </Section>
  );
}
