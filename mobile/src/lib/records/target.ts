import { daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema, idSchema, instantSchema, nameSchema, seqSchema } from './fields';

export const MAX_ASSETS = 50;

export const weightSchema = z.object({ symbol: symbolSchema, weightPct: decimalSchema });
export type Weight = z.infer<typeof weightSchema>;

export const RHYTHMS = ['monthly', 'quarterly', 'yearly'] as const;

/** What a version of a target sets. */
const termsSchema = z.object({
  items: z.array(weightSchema).min(1).max(MAX_ASSETS),
  /** The band: drift up to this many percent counts as on target. */
  tolerancePct: decimalSchema.optional(),
});
export type TargetTerms = z.infer<typeof termsSchema>;

const earlierVersionSchema = termsSchema.extend({
  /** This version held until the day before. */
  replacedOn: daySchema,
  /** Within that day, the change comes before the entries from this entry order on. */
  beforeSeq: seqSchema,
});

/** The run that a strategy was started from. Rates are fractions. */
export const backtestFiguresSchema = z.object({
  from: daySchema,
  to: daySchema,
  cagr: z.number().nullable(),
  volatility: z.number().nullable(),
  maxDrawdown: z.number(),
});
export type BacktestFigures = z.infer<typeof backtestFiguresSchema>;

/** A target allocation, which the tracker calls a strategy. */
export const targetSchema = termsSchema.extend({
  id: idSchema,
  name: nameSchema,
  createdAt: instantSchema,
  /** The day the first period starts. No entry or version is dated before it. */
  startDate: daySchema,
  reviewEvery: z.enum(RHYTHMS).optional(),
  backtest: backtestFiguresSchema.optional(),
  /** Oldest first. */
  earlierVersions: z.array(earlierVersionSchema),
});
export type Target = z.infer<typeof targetSchema>;
