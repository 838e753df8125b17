import type { Day } from '@stock-research/market/day';
import { currencySchema, daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { backtestParamsSchema, REBALANCE_PERIODS } from '../records/backtestParams';
import { MAX_ASSETS } from '../records/target';
import { drawdownSchema } from '../returns/growth';

// Ratios are fractions, money is an unrounded float, and lists by asset follow the order of `assets`.

export const TRACKS = ['portfolio', 'buyAndHold', 'benchmark'] as const;
export type Track = (typeof TRACKS)[number];

/** How a run ended. Version 1 had no withdrawals. */
const endingSchema = z.object({
  finalValue: z.number(),
  withdrawn: z.number().default(0),
  ranOutOn: daySchema.nullable().default(null),
});
export type Ending = z.infer<typeof endingSchema>;

const metricsSchema = endingSchema.extend({
  totalReturn: z.number(),
  /** Null under a year. */
  cagr: z.number().nullable(),
  moneyWeightedReturn: z.number().nullable(),
  volatility: z.number(),
  /** Null where nothing moved, or nothing fell. */
  sharpe: z.number().nullable(),
  sortino: z.number().nullable(),
  maxDrawdown: z.number(),
});
export type Metrics = z.infer<typeof metricsSchema>;

const assetSchema = z.object({
  symbol: symbolSchema,
  weight: z.number(),
  averageWeight: z.number(),
  ownReturn: z.number(),
  contribution: z.number(),
  purchases: z.number(),
  sales: z.number(),
  fees: z.number(),
  slippage: z.number(),
});
export type AssetOutcome = z.infer<typeof assetSchema>;

/** Where things stood at one day's close, counted from the start. */
const standingSchema = z.object({ profit: z.number(), contributions: z.array(z.number()) });
export type Standing = z.infer<typeof standingSchema>;

const yearSchema = z.object({
  year: z.int(),
  /** The range starts or ends inside this year. */
  partial: z.boolean(),
  /** Null once the money has run out. */
  returns: z.record(z.enum(TRACKS), z.number().nullable()),
  /** The portfolio's returns from January on; null outside the range. */
  months: z.array(z.number().nullable()).length(12),
  atEnd: standingSchema,
});
export type YearOutcome = z.infer<typeof yearSchema>;

const periodSchema = endingSchema.extend({
  period: z.enum(REBALANCE_PERIODS),
  totalReturn: z.number(),
  cagr: z.number().nullable(),
  maxDrawdown: z.number(),
  costsPaid: z.number(),
});

const startSchema = endingSchema.extend({
  startDate: daySchema,
  endDate: daySchema,
  profit: z.number(),
  benchmarkProfit: z.number(),
});
export type Start = z.infer<typeof startSchema>;

/** The whole plan over `years`, from each month in which it could start. */
const everyStartSchema = z.object({ years: z.int().positive(), starts: z.array(startSchema).min(1) });
export type EveryStart = z.infer<typeof everyStartSchema>;

export const summarySchema = z.object({
  params: backtestParamsSchema,
  currency: currencySchema,
  /** Symbols, benchmark included, whose dividends the source does not count. */
  priceOnly: z.array(symbolSchema),
  /** Symbols whose last price stood in on some days. */
  carried: z.array(z.object({ symbol: symbolSchema, days: z.int() })),
  paidIn: z.number(),
  /** What the portfolio would have ended at without fees and slippage. */
  costFreeFinal: z.number(),
  costFreeWithdrawn: z.number().default(0),
  /** The share of the portfolio sold to rebalance, summed over the run. */
  turnover: z.number(),
  metrics: z.record(z.enum(TRACKS), metricsSchema),
  assets: z.array(assetSchema).min(1).max(MAX_ASSETS),
  years: z.array(yearSchema).min(1),
  /** The deepest first. */
  drawdowns: z.array(drawdownSchema),
  worstDrawdown: z.object({ atPeak: standingSchema, atTrough: standingSchema }).nullable(),
  periods: z.array(periodSchema),
  /** Asset by asset; null where one never moved. Absent for a single asset, or too few months. */
  correlation: z.array(z.array(z.number().nullable())).optional(),
  everyStart: everyStartSchema.optional(),
});

/** A day on which the portfolio trades. */
export const stepSchema = z.object({
  /** An index into `days`. */
  day: z.int().nonnegative(),
  /** The capital on the first day, else the deposit. */
  cashIn: z.number(),
  /** What reached the investor. */
  cashOut: z.number().default(0),
  rebalances: z.boolean(),
});
export type Step = z.infer<typeof stepSchema>;

/** One asset's trades, with one entry for each step. */
export interface TradeColumns {
  /** Negative when selling. */
  quantity: Float64Array;
  /** The close, moved by slippage. */
  fill: Float64Array;
  /** Quantity × fill. */
  amount: Float64Array;
  fee: Float64Array;
  slippage: Float64Array;
  /** Purchases + fees − sales so far. */
  invested: Float64Array;
}

export interface BacktestResult extends z.infer<typeof summarySchema> {
  days: Day[];
  values: Record<Track, Float64Array>;
  drawdown: Record<Track, Float64Array>;
  /** An asset's value on a day is its units after that day's step, times this. */
  unitValues: ArrayLike<number>[];
  /** Step by step, and within a step asset by asset. */
  units: number[][];
  steps: Step[];
  trades: TradeColumns[];
  /** Read from a report, where days and trades are already rounded as they are shown. */
  thawed?: true;
}

export interface DayRange {
  startDate: Day;
  endDate: Day;
}

export type HistoryProblem =
  | { code: 'noHistory'; symbol: string }
  | { code: 'otherCurrency'; symbol: string; currency: string }
  | { code: 'startsLate'; symbol: string; firstDay: Day }
  | { code: 'endsEarly'; symbol: string; lastDay: Day }
  | { code: 'gap'; symbol: string; from: Day; to: Day }
  | { code: 'tooShort'; symbol: string; days: number };

export type BacktestProblem =
  | (HistoryProblem & { workingRange: DayRange | null })
  | {
      code: 'noAssets' | 'tooManyAssets' | 'tooLong' | 'tooLarge' | 'depositCostsTooHigh' | 'nothingInCommon';
    };
