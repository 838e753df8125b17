import type { Fact } from '@/components/ui/Facts';
import { DAYS_PER_YEAR } from '@/lib/returns/irr';
import {
  ledgerGrowth,
  MIN_DAYS_TO_ANNUALISE,
  type MoneyWeightedReturn,
  timeWeightedReturn,
} from '@/lib/ledger/returns';
import type { ValueHistory } from '@/lib/ledger/valueHistory';
import { returnsByYear } from '@/lib/returns/calendarReturns';
import { format } from '@/services/locale';
import type { Explanation } from '@/components/ui/Explanation';
import { explanationText } from './explanationStrings';
import { t } from './strings';
import { gainText, rateText, rateTone, symbolList } from './wording';

const FACTOR_DECIMALS = 4;
const FLOWS_LISTED = 24;

function rateFact(label: string, rate: number | null, note?: string): Fact {
  return { label, value: rateText(rate), tone: rateTone(rate), note };
}

/** The latest day on which the value moved, worked out in full. */
function exampleDay(
  { days, value, deposits, withdrawals }: ValueHistory,
  currency: string,
): string | undefined {
  const money = (amount: number | undefined): string => format.money(amount ?? 0, currency);
  for (let index = days.length - 1; index >= 0; index -= 1) {
    const atWork = (value[index - 1] ?? 0) + deposits[index]!;
    const result = value[index]! + withdrawals[index]!;
    if (money(atWork) === money(result) || money(atWork) === money(0)) continue;
    return explanationText('lastDay', {
      date: format.day(days[index]!),
      value: money(value[index]),
      withdrawals: money(withdrawals[index]),
      previous: money(value[index - 1]),
      deposits: money(deposits[index]),
      factor: format.number(result / atWork, FACTOR_DECIMALS),
    });
  }
  return undefined;
}

export function atCostNote({ atCost }: ValueHistory): string | undefined {
  return atCost.length > 0 ? t('chartAtCost', { symbols: symbolList(atCost) }) : undefined;
}

export function explainTimeWeighted(history: ValueHistory, currency: string): Explanation {
  const withFactor = (label: string, rate: number): Fact =>
    rateFact(label, rate, explanationText('growth', { factor: format.number(1 + rate, FACTOR_DECIMALS) }));
  const facts = [
    ...returnsByYear(ledgerGrowth(history), history.days).map(({ year, rate }) =>
      withFactor(`${year}`, rate),
    ),
    { ...withFactor(explanationText('allTogether'), timeWeightedReturn(history)), total: true },
  ];
  const notes = [exampleDay(history, currency), atCostNote(history)].flatMap((words) =>
    words ? { words } : [],
  );
  return {
    title: explanationText('timeWeightedTitle'),
    steps: [{ words: explanationText('timeWeightedIntro'), facts }, ...notes],
  };
}

function flowFacts({ days, deposits, withdrawals }: ValueHistory, currency: string): Fact[] {
  const flows = days
    .map((day, index) => ({ day, amount: deposits[index]! - withdrawals[index]! }))
    .filter((flow) => flow.amount !== 0);
  const earlier = flows.length > FLOWS_LISTED + 1 ? flows.splice(0, flows.length - FLOWS_LISTED) : [];
  const facts = flows.map(({ day, amount }) => ({
    label: format.day(day),
    value: gainText(amount, currency),
  }));
  if (earlier.length === 0) return facts;
  const together = earlier.reduce((total, flow) => total + flow.amount, 0);
  return [
    {
      label: explanationText('earlierFlows', { count: earlier.length }),
      value: gainText(together, currency),
    },
    ...facts,
  ];
}

export function explainMoneyWeighted(
  history: ValueHistory,
  { rate, annual, days }: MoneyWeightedReturn,
  currency: string,
): Explanation {
  const span = explanationText(annual && days < DAYS_PER_YEAR - 1 ? 'underAYear' : 'overDays', {
    count: days,
  });
  const facts = [
    ...flowFacts(history, currency),
    { label: explanationText('valueToday'), value: format.money(history.value.at(-1) ?? 0, currency) },
    { ...rateFact(t(annual ? 'returnPerYear' : 'returnSoFar'), rate, span), total: true },
  ];
  const words = annual
    ? explanationText('yearlyIntro')
    : explanationText('soFarIntro', { days: MIN_DAYS_TO_ANNUALISE });
  return { title: explanationText('moneyWeightedTitle'), steps: [{ words, facts }] };
}
