import { daysBetween } from '@stock-research/market/day';
import type { Explanation } from '@/components/ui/Explanation';
import type { Fact } from '@/components/ui/Facts';
import { percentChange, yearText } from '@/kits/results/words';
import { isAYearOrMore } from '@/lib/performance/returnFigures';
import type { Summary } from '@/lib/performance/summary';
import { DAYS_PER_YEAR } from '@/lib/returns/irr';
import { format } from '@/services/locale';
import { t } from './strings';
import { changeFigure, factOf, valueFigure } from './words';

const FACTOR_DECIMALS = 4;
const FLOWS_LISTED = 24;
const FEWEST_DAYS_TO_COMPOUND = 30;

export function explainTimeWeighted({ portfolio: { returns } }: Summary): Explanation {
  const withFactor = (label: string, rate: number, total = false): Fact =>
    factOf(label, percentChange(rate), {
      note: t('growth', { factor: format.number(1 + rate, FACTOR_DECIMALS) }),
      total,
    });
  const facts = returns
    ? [
        ...returns.years.map((year) => withFactor(yearText(year), year.rate)),
        withFactor(t('allTogether'), returns.totalReturn, true),
      ]
    : undefined;
  return { title: t('timeWeightedTitle'), steps: [{ words: t('timeWeightedIntro'), facts }] };
}

function flowFacts(summary: Summary): Fact[] {
  const { days, paidIn, hasOpening } = summary;
  const flows = days
    .map((day, point) => ({ day, amount: paidIn[point]! - (paidIn[point - 1] ?? 0) }))
    .filter(({ amount }, point) => amount !== 0 && !(hasOpening && point === 0));
  const earlier = flows.length > FLOWS_LISTED + 1 ? flows.splice(0, flows.length - FLOWS_LISTED) : [];
  const fact = (label: string, amount: number): Fact => ({
    label,
    value: changeFigure(amount, summary).text,
  });
  const listed = flows.map(({ day, amount }) => fact(format.day(day), amount));
  if (earlier.length === 0) return listed;
  return [
    fact(
      t('earlierFlows', { count: earlier.length }),
      earlier.reduce((sum, { amount }) => sum + amount, 0),
    ),
    ...listed,
  ];
}

export function explainMoneyWeighted(summary: Summary): Explanation {
  const { statement, portfolio, hasOpening, days, to } = summary;
  const rate = portfolio.moneyWeighted;
  const annual = isAYearOrMore(summary);
  const length = daysBetween(days[0]!, to);
  const note =
    rate === null || annual || length < FEWEST_DAYS_TO_COMPOUND
      ? undefined
      : t('compounded', { percent: percentChange((1 + rate) ** (DAYS_PER_YEAR / length) - 1).text });
  const facts = [
    ...(hasOpening ? [factOf(t('startValue'), valueFigure(statement.startValue, summary))] : []),
    ...flowFacts(summary),
    factOf(t('endValue'), valueFigure(statement.endValue, summary)),
    factOf(t(annual ? 'yearly' : 'overPeriod'), percentChange(rate), { note, total: true }),
  ];
  return { title: t('moneyWeightedTitle'), steps: [{ words: t('moneyWeightedIntro'), facts }] };
}
