import type { Day } from '@stock-research/market/day';
import { type Contribution, incomeIn, type IncomeLine } from './contributions';
import { paidInSoFar } from './course';
import type { Figures } from './figures';
import { clipSpans, type Span } from './prices';
import { compareWith, type Review } from './review';
import { allIn } from './sameMoney';
import type { Statement } from './statement';

export interface BenchmarkChoice {
  symbol: string;
  /** Symbols for which the source has no dividends. */
  priceOnly: string[];
}

interface BenchmarkSummary extends BenchmarkChoice {
  figures: Figures;
  /** Those of the portfolio with the dividends that are `due`. */
  likeWithLike: Figures;
  due: number;
  lead: number | null;
}

/** All that the Performance view shows of one period. It stands alone, so a report can keep it. */
export interface Summary extends Span {
  currency: string;
  /** One for each point. Where `hasOpening`, the first is the eve of the period. */
  days: Day[];
  hasOpening: boolean;
  /** For each point, the start value plus what has been paid in since. */
  paidIn: Float64Array;
  statement: Statement;
  portfolio: Figures;
  contributions: Contribution[];
  income: IncomeLine[];
  benchmark: BenchmarkSummary | null;
}

/** Those of `symbols` that were held in the period. */
export function heldAmong({ daily, window }: Review, symbols: readonly string[]): string[] {
  const span = { from: window.days[0]!, to: window.to };
  return daily.holdings
    .filter(({ symbol, held }) => symbols.includes(symbol) && clipSpans(held, span).length > 0)
    .map(({ symbol }) => symbol);
}

function benchmarkOf(review: Review, { symbol, priceOnly }: BenchmarkChoice): BenchmarkSummary {
  const { lead, shares: _shares, ...figures } = compareWith(review, allIn(symbol));
  const named = new Set([...priceOnly.filter((one) => one === symbol), ...heldAmong(review, priceOnly)]);
  return { symbol, priceOnly: [...named], figures, likeWithLike: review.likeWithLike, due: review.due, lead };
}

export function summarise(review: Review, benchmark: BenchmarkChoice | null): Summary {
  const { daily, window, course, statement, portfolio, contributions } = review;
  const { from, to, days, hasOpening } = window;
  return {
    currency: daily.currency,
    from,
    to,
    days,
    hasOpening,
    paidIn: paidInSoFar(window, portfolio.values ?? course.values),
    statement,
    portfolio,
    contributions,
    income: incomeIn(daily, window),
    benchmark: benchmark && benchmarkOf(review, benchmark),
  };
}
