import { z } from 'zod';

export const MAX_SYMBOLS_PER_CALL = 100;
export const MAX_SEARCH_LENGTH = 64;
export const MAX_LEAD_IN_BARS = 1000;

/** Upper case only: inputs are normalised first. It cannot start with a dot or hold a slash. */
export const symbolSchema = z.string().regex(/^[A-Z0-9^][A-Z0-9.^=_-]{0,19}$/);
export const daySchema = z.iso.date();
const CURRENCY_CODE = /^[A-Z]{3}$/;
export const currencySchema = z.string().regex(CURRENCY_CODE);
export const PENCE = 'GBX';
/** A feed may write pence as `GBp`, which must not be taken for `GBP`. */
export const quotedCurrencySchema = z
  .string()
  .overwrite((code) => (code === 'GBp' ? PENCE : code))
  .regex(CURRENCY_CODE);
/** `new:old`, such as `4:1`. */
export const ratioSchema = z.string().regex(/^[1-9]\d{0,8}:[1-9]\d{0,8}$/);
const instantSchema = z.iso.datetime({ offset: true });

export function normalizeSymbol(text: string): string {
  return text.trim().toUpperCase();
}

export const reportedSplitSchema = z.object({ date: daySchema, ratio: ratioSchema });
export type ReportedSplit = z.infer<typeof reportedSplitSchema>;

/** `date` is the ex-date; `amount` is per share as paid then. */
export const reportedDividendSchema = z.object({ date: daySchema, amount: z.number() });
export type ReportedDividend = z.infer<typeof reportedDividendSchema>;

export const quoteSchema = z.object({
  symbol: symbolSchema,
  name: z.string(),
  price: z.number().positive(),
  change: z.number(),
  changePct: z.number(),
  currency: quotedCurrencySchema,
  asOf: instantSchema,
  dayHigh: z.number().nullable(),
  dayLow: z.number().nullable(),
  volume: z.number().nullable(),
  marketState: z.enum(['open', 'closed', 'pre', 'post']),
  /** The trading day that the price belongs to, on the exchange's calendar. */
  exchangeDate: daySchema,
  /** The last year's splits; null where the source cannot tell. */
  splits: z.array(reportedSplitSchema).nullable(),
  /** The last year's, as in a history. */
  suspectedSplits: z.array(reportedSplitSchema).optional(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const timeframeSchema = z.enum(['1D', '5D', '1M', '6M', '1Y', '5Y']);
export type Timeframe = z.infer<typeof timeframeSchema>;

export const barSchema = z.object({
  /** A day for daily bars; for intraday bars, an instant written with the exchange's offset. */
  t: z.string(),
  o: z.number(),
  h: z.number(),
  l: z.number(),
  c: z.number(),
  v: z.number(),
  /** Marks a bar from before the timeframe, sent only so that indicators can settle. */
  leadIn: z.literal(true).optional(),
});
export type Bar = z.infer<typeof barSchema>;

export const historySchema = z.object({
  symbol: symbolSchema,
  currency: quotedCurrencySchema,
  dates: z.array(z.string()),
  /** Split-adjusted. */
  close: z.array(z.number()),
  /** Also counts dividends. */
  adjClose: z.array(z.number()).nullable(),
  splits: z.array(reportedSplitSchema).nullable(),
  /** Days on which the close moved as if by a split. The closes are as written, and the ratio is an estimate. */
  suspectedSplits: z.array(reportedSplitSchema).optional(),
  dividends: z.array(reportedDividendSchema).nullable(),
  /**
   * The dividends were worked out from `adjClose`. They are multiplied back through `splits`, but not through a
   * split that the closes count and the source does not know of.
   */
  dividendsDerived: z.boolean().optional(),
  /** The amounts are listed, but are in the shares of the closes, like derived ones. */
  dividendsAdjusted: z.boolean().optional(),
});
export type History = z.infer<typeof historySchema>;

export const historyUpdateSchema = historySchema.extend({
  /** How many of the caller's first days still hold, and are left out of `dates`, `close` and `adjClose`. */
  kept: z.int().min(0).optional(),
  /** Send it back to be told only what has changed since. */
  mark: z
    .string()
    .regex(/^[^,]{1,48}$/)
    .optional(),
});
export type HistoryUpdate = z.infer<typeof historyUpdateSchema>;

/** Failures that concern one symbol, and say nothing of the next. */
export const symbolFailureSchema = z.object({
  symbol: z.string(),
  code: z.enum(['unknownSymbol', 'unreadableFile', 'downloadFailed', 'badReply', 'badRequest']),
  message: z.string(),
});

/** A symbol in neither list did not fit, or is not ready: ask for it again. At least one is always answered. */
export const historyBatchSchema = z.object({
  histories: z.array(historyUpdateSchema),
  failures: z.array(symbolFailureSchema),
});
export type HistoryBatch = z.infer<typeof historyBatchSchema>;

export const symbolMatchSchema = z.object({
  symbol: symbolSchema,
  name: z.string(),
  currency: quotedCurrencySchema,
});
export type SymbolMatch = z.infer<typeof symbolMatchSchema>;

export const headlineSchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  publisher: z.string(),
  publishedAt: instantSchema,
  url: z.string().nullable(),
});
export type Headline = z.infer<typeof headlineSchema>;

export const fundamentalSchema = z.object({
  label: z.string(),
  value: z.union([z.number(), z.string()]),
  /** `percent` values are in percent, `money` values in the symbol's currency. */
  unit: z.enum(['money', 'percent', 'ratio', 'count', 'text']),
});
export type Fundamental = z.infer<typeof fundamentalSchema>;

export const analystRatingSchema = z.object({
  firm: z.string(),
  rating: z.enum(['strongBuy', 'buy', 'hold', 'sell', 'strongSell']),
  priceTarget: z.number().nullable(),
  date: daySchema,
});
export type AnalystRating = z.infer<typeof analystRatingSchema>;

export const optionContractSchema = z.object({
  expiry: daySchema,
  type: z.enum(['call', 'put']),
  strike: z.number(),
  bid: z.number().nullable(),
  ask: z.number().nullable(),
  last: z.number().nullable(),
  volume: z.number().nullable(),
  openInterest: z.number().nullable(),
  impliedVolatilityPct: z.number().nullable(),
});
export type OptionContract = z.infer<typeof optionContractSchema>;

/** The contracts of one expiry (the nearest unless asked), and every expiry there is. */
export const optionChainSchema = z.object({
  expiries: z.array(daySchema),
  contracts: z.array(optionContractSchema),
});
export type OptionChain = z.infer<typeof optionChainSchema>;

export const ipoSchema = z.object({
  id: z.string(),
  date: daySchema,
  symbol: z.string(),
  name: z.string(),
  exchange: z.string(),
  currency: quotedCurrencySchema,
  priceLow: z.number().nullable(),
  priceHigh: z.number().nullable(),
  shares: z.number().nullable(),
  description: z.string(),
});
export type Ipo = z.infer<typeof ipoSchema>;

export const economicEventSchema = z.object({
  id: z.string(),
  date: daySchema,
  at: instantSchema.nullable(),
  title: z.string(),
  region: z.string(),
  importance: z.enum(['low', 'medium', 'high']),
  previous: z.string().nullable(),
  forecast: z.string().nullable(),
  actual: z.string().nullable(),
  description: z.string(),
});
export type EconomicEvent = z.infer<typeof economicEventSchema>;

export const sourceInfoSchema = z.object({
  source: z.enum(['sample', 'folder', 'upstream']),
  /** True where the prices are generated, also when a relay passes them on. */
  sample: z.boolean(),
  /** Differs between data sets, so that a cache filled from one is not shown for another. */
  dataset: z.string(),
  /** True where a symbol is downloaded when first asked for. A quote reply may then leave out one that is on its way. */
  downloads: z.boolean().optional(),
});
export type SourceInfo = z.infer<typeof sourceInfoSchema>;
