import type { ReactElement } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { type Fact, Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { periodText } from '@/kits/results/periodText';
import { Decimal, sum } from '@/lib/money';
import { totalsOf } from '@/lib/order/review';
import type { RowDraft } from '@/lib/records/collections';
import type { Trade } from '@/lib/records/transaction';
import { MAX_REPEAT_ROWS, type RepeatProblem, type RepeatRows } from '@/lib/repeat/repeatRows';
import { format } from '@/services/locale';
import { ChangeReview } from '@/kits/ledgerChange/ChangeReview';
import { describeNoFill } from '@/kits/quotes/describeFill';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { t } from './strings';
import type { RepeatDraft } from './useRepeat';

export function tradesIn(rows: readonly RowDraft[]): RowDraft<Trade>[] {
  return rows.filter((row) => 'qty' in row);
}

function totalFacts(rows: readonly RowDraft[], currency: string): Fact[] {
  const trades = tradesIn(rows);
  const deposits = rows.flatMap((row) => (row.type === 'deposit' ? new Decimal(row.amount) : []));
  const fees = Decimal.mul(trades[0]?.fee ?? 0, trades.length);
  const span = periodText({ from: rows[0]!.date, to: rows.at(-1)!.date });
  const facts: Fact[] = [{ label: t('dates'), value: span }];
  if (deposits.length > 0) {
    facts.push({
      label: t('deposited', { count: deposits.length }),
      value: format.money(sum(deposits), currency),
    });
  }
  if (trades[0]) {
    facts.push({
      label: t(`trades.${trades[0].type}`, { count: trades.length }),
      value: format.money(sum(trades.map((trade) => totalsOf(trade, currency).total)), currency),
      note: fees.isZero() ? undefined : t('ofWhichFees', { fees: format.money(fees, currency) }),
    });
  }
  return facts;
}

function Problem({ problem, draft }: { problem: RepeatProblem; draft: RepeatDraft }): ReactElement {
  if (problem.code !== 'noFill') {
    const day = problem.code === 'gap' ? format.day(problem.day) : '';
    return (
      <Notice
        kind="error"
        message={t(problem.code, { ...problem, day, most: format.quantity(MAX_REPEAT_ROWS) })}
      />
    );
  }
  const { reason, symbol } = problem;
  const startOn = (day: string): void => {
    draft.setYears(undefined);
    draft.form.setValue('from', day);
  };
  const actions =
    reason.code === 'beforeHistory'
      ? [
          {
            label: t('startOn', { day: format.day(reason.firstDay) }),
            onPress: () => startOn(reason.firstDay),
          },
        ]
      : [];
  return <Notice kind="error" message={describeNoFill(reason, symbol, draft.currency)} actions={actions} />;
}

function warningsOf({ next, waiting, underOneShare }: RepeatRows, { saved, terms }: RepeatDraft): string[] {
  return [
    saved && terms && terms.from < saved.next && t('overlap', { day: format.day(saved.next) }),
    waiting > 0 && t('waiting', { count: waiting, day: format.day(next) }),
    underOneShare > 0 && t('underOneShare', { count: underOneShare }),
  ].filter((warning) => typeof warning === 'string');
}

/** What the repeat comes to, or what stands in its way. */
export function RepeatOutcome({ draft }: { draft: RepeatDraft }): ReactElement | null {
  const { saved, fields, today, questions, terms, result, change, currency, histories } = draft;
  if (questions.length > 0) return <SplitQuestions questions={questions} />;
  if (saved && fields.from === saved.next && saved.next > today) {
    return <Notice message={t('notDue', { day: format.day(saved.next) })} />;
  }
  if (!terms)
    return (
      <Text variant="small" tone="quiet">
        {t('incomplete')}
      </Text>
    );
  if (!result) return <Skeleton rows={2} />;
  if (!result.ok) {
    // The banner at the top says why a history did not come, and has Retry.
    const failure = 'symbol' in result.problem && histories.errors.get(result.problem.symbol);
    const isUnloaded =
      failure && failure.code !== 'unknownSymbol' && histories.data.size < terms.items.length;
    return isUnloaded ? (
      <Notice kind="warning" message={t('needsCloses')} />
    ) : (
      <Problem problem={result.problem} draft={draft} />
    );
  }

  const { rows, inTodaysShares } = result;
  const symbols = inTodaysShares.join(', ');
  return (
    <Section title={t('outcome')}>
      {warningsOf(result, draft).map((message) => (
        <Notice key={message} kind="warning" message={message} />
      ))}
      {change.plan && (
        <>
          <Card role="group" aria-label={t('outcome')}>
            <Facts facts={totalFacts(rows, currency)} />
          </Card>
          <ChangeReview plan={change.plan} />
          <Text variant="caption" tone="quiet">
            {[t('atCloses'), symbols && t('inTodaysShares', { symbols })].filter(Boolean).join(' ')}
          </Text>
        </>
      )}
    </Section>
  );
}
