import type { Day } from '@stock-research/market/day';
import { currencySchema, daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import type { Figures } from '../performance/figures';
import { clipSpans, type Span } from '../performance/prices';
import { compareWith, reviewPeriod } from '../performance/review';
import { allIn } from '../performance/sameMoney';
import { heldAmong } from '../performance/summary';
import { backtestFiguresSchema, type Target } from '../records/target';
import type { Account } from './accounts';
import { type DriftDays, driftSummarySchema, summariseDrift } from './driftDays';
import { versionsOf } from './versions';

const lead = z.number().nullable();
/** The part of a result that is stored as it is. */
export const plainResultSchema = z.object({
  currency: currencySchema,
  from: daySchema,
  to: daySchema,
  /** A reset of the portfolio falls in the span, so only the last part of it is covered. */
  cutByReset: z.boolean(),
  /** How far the portfolio is ahead of the same money on target, and each asset's part of that. */
  lead,
  shares: z.array(
    z.object({ symbol: symbolSchema.nullable(), own: z.number(), there: z.number(), gap: z.number() }),
  ),
  benchmark: z.object({ symbol: symbolSchema, lead }).nullable(),
  due: z.number(),
  /** The symbols of the target and the benchmark, and those on any side that have no dividends. */
  compared: z.array(symbolSchema),
  priceOnly: z.array(symbolSchema),
  drift: driftSummarySchema,
  backtest: backtestFiguresSchema.optional(),
});

/** Whether a strategy worked over a span. It stands alone, so a report can keep it. */
export interface StrategyResult extends z.infer<typeof plainResultSchema> {
  days: Day[];
  /** Like with like: it counts the dividends that are `due`. */
  portfolio: Figures;
  onTarget: Figures;
  inBenchmark: Figures | null;
}

export interface ResultInputs {
  target: Target;
  accounts: readonly Account[];
  drift: DriftDays;
  benchmark: string | undefined;
  priceOnly: readonly string[];
}

/** Null where the portfolio has no day in the span. Money does not carry over its reset, so it is of the last account there. */
export function strategyResult(
  { target, accounts, drift, benchmark, priceOnly }: ResultInputs,
  span: Span,
): StrategyResult | null {
  const inside = span.from <= span.to ? clipSpans(accounts, span) : [];
  const account = inside.at(-1);
  const review = account && reviewPeriod(account.daily, account);
  if (!review) return null;
  const { from, to, days } = review.window;
  const versions = versionsOf(target);
  const { lead: ahead, shares, ...onTarget } = compareWith(review, versions);
  const there = benchmark === undefined ? null : compareWith(review, allIn(benchmark));
  const inForce = versions.filter(({ since }, at) => since <= to && (versions[at + 1]?.since ?? to) >= from);
  const compared = [
    ...new Set([
      ...inForce.flatMap(({ items }) => items.map(({ symbol }) => symbol)),
      ...(benchmark ? [benchmark] : []),
    ]),
  ];
  return {
    currency: account.daily.currency,
    from,
    to,
    days,
    cutByReset: inside.length > 1 || to < span.to,
    portfolio: review.likeWithLike,
    onTarget,
    inBenchmark: there,
    lead: ahead,
    shares,
    benchmark: there && { symbol: benchmark!, lead: there.lead },
    due: review.due,
    compared,
    priceOnly: [
      ...new Set([
        ...priceOnly.filter((symbol) => compared.includes(symbol)),
        ...heldAmong(review, priceOnly),
      ]),
    ],
    drift: summariseDrift(drift, { from, to }),
    backtest: target.backtest,
  };
}
