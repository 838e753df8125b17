import { minorUnits } from '../money';
import { roundToTotal } from '../rounding';
import { type Contribution, roundedContributions } from './contributions';
import { type Course, portfolioCourse } from './course';
import type { DailyValues } from './dailyValues';
import { dueIn, withDueDividends } from './dueDividends';
import { type Figures, figuresOf } from './figures';
import { type Window, windowOf } from './periods';
import type { Span } from './prices';
import { sameMoney, type Version } from './sameMoney';
import { moneyRounder, type Statement, statementOf } from './statement';

/** How the portfolio did in one period. */
export interface Review {
  daily: DailyValues;
  window: Window;
  course: Course;
  statement: Statement;
  /** As recorded. */
  portfolio: Figures;
  contributions: Contribution[];
  /** The sum of the dividends that fell due in the period and are not recorded. */
  due: number;
  /** The portfolio with those dividends, which is what a benchmark or a target is compared with. */
  likeWithLike: Figures;
}

/** Null where the account has no day in the span. */
export function reviewPeriod(daily: DailyValues, span: Span): Review | null {
  const window = windowOf(daily, span);
  if (!window) return null;
  const round = moneyRounder(daily);
  const course = portfolioCourse(daily, window);
  const statement = statementOf(daily, window, course);
  const { gain } = statement;
  const portfolio = figuresOf(daily, window, statement, course, gain);
  const due = round(dueIn(daily, window).reduce((total, { amount }) => total + amount, 0));
  const likeWithLike =
    due === 0
      ? portfolio
      : figuresOf(
          daily,
          window,
          statement,
          withDueDividends(daily, window, course),
          gain === null ? null : round(gain + due),
        );
  const contributions = roundedContributions(daily, window);
  return { daily, window, course, statement, portfolio, contributions, due, likeWithLike };
}

/** One asset's part of the lead: `own` − `there`. Cash has no symbol. */
interface GapShare {
  symbol: string | null;
  own: number;
  there: number;
  gap: number;
}

/** The same money in a benchmark or a target. */
export interface Comparison extends Figures {
  /** How far the portfolio, like with like, is ahead of it. */
  lead: number | null;
  /** They sum to the lead, the largest first. Empty where it is null. */
  shares: GapShare[];
}

function sharesOfGap(review: Review, there: ReadonlyMap<string, number>, gainThere: number): GapShare[] {
  const { daily, window, contributions } = review;
  const round = moneyRounder(daily);
  const own = new Map(contributions.map(({ symbol, amount }) => [symbol, amount ?? 0]));
  for (const { symbol, amount } of dueIn(daily, window)) own.set(symbol, (own.get(symbol) ?? 0) + amount);
  const parts = roundToTotal([...there.values()], minorUnits(daily.currency), gainThere);
  const rounded = new Map<string | null, number>([...there.keys()].map((symbol, at) => [symbol, parts[at]!]));
  return [...new Set([...own.keys(), ...rounded.keys()])]
    .map((symbol) => {
      const sides = { own: round(own.get(symbol) ?? 0), there: rounded.get(symbol) ?? 0 };
      return { symbol, ...sides, gap: round(sides.own - sides.there) };
    })
    .sort((a, b) => b.gap - a.gap);
}

export function compareWith(review: Review, versions: readonly Version[]): Comparison {
  const { daily, window, course, statement, likeWithLike } = review;
  const round = moneyRounder(daily);
  const there = sameMoney(daily, window, course, versions);
  const gain = there.gain && round(there.gain);
  const figures = figuresOf(daily, window, statement, there, gain);
  if (gain === null || likeWithLike.gain === null || !there.contributions)
    return { ...figures, lead: null, shares: [] };
  return {
    ...figures,
    lead: round(likeWithLike.gain - gain),
    shares: sharesOfGap(review, there.contributions, gain),
  };
}
