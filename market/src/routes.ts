import { z } from 'zod';
import type { MarketData } from './marketData';
import {
  analystRatingSchema,
  barSchema,
  daySchema,
  economicEventSchema,
  fundamentalSchema,
  headlineSchema,
  historyBatchSchema,
  historySchema,
  ipoSchema,
  MAX_LEAD_IN_BARS,
  MAX_SEARCH_LENGTH,
  MAX_SYMBOLS_PER_CALL,
  normalizeSymbol,
  optionChainSchema,
  quoteSchema,
  sourceInfoSchema,
  symbolMatchSchema,
  symbolSchema,
  timeframeSchema,
} from './schemas';

export type RouteName = keyof MarketData;

interface Route<Name extends RouteName> {
  summary: string;
  /** Reads the query string into the call's argument. */
  query: z.ZodType<Parameters<MarketData[Name]>[0]>;
  reply: z.ZodType<Awaited<ReturnType<MarketData[Name]>>>;
}

const symbol = z.string().overwrite(normalizeSymbol).pipe(symbolSchema);
const symbols = z
  .string()
  .describe(`Up to ${MAX_SYMBOLS_PER_CALL} symbols, separated by commas`)
  .transform((text) => [...new Set(text.split(',').map(normalizeSymbol))].filter(Boolean))
  .pipe(z.array(symbolSchema).max(MAX_SYMBOLS_PER_CALL));
const marks = z
  .string()
  .describe('The `mark` of each history that the caller has, separated by commas')
  .transform((text) => text.split(','))
  .pipe(z.array(z.string()).max(MAX_SYMBOLS_PER_CALL));
const week = daySchema
  .regex(/^(19|2\d)/, 'must be from 1900 to 2999')
  .optional()
  .describe('Any day of the Monday-to-Sunday week; this week if left out');

/** Every route under `/v1`. All are GET. */
export const ROUTES: { [Name in RouteName]: Route<Name> } = {
  info: { summary: 'Which kind of source this is', query: z.object({}), reply: sourceInfoSchema },
  quote: {
    summary: 'Latest prices; unknown symbols are left out',
    query: z.object({ symbols }),
    reply: z.array(quoteSchema),
  },
  bars: {
    summary: 'Split-adjusted bars for a chart, oldest first',
    query: z.object({
      symbol,
      timeframe: timeframeSchema,
      leadIn: z.coerce.number().int().min(0).max(MAX_LEAD_IN_BARS).optional(),
    }),
    reply: z.array(barSchema),
  },
  history: {
    summary: 'Daily closes, with every split, and the dividends from `from` on',
    query: z
      .object({ symbol, from: daySchema.optional(), to: daySchema.optional() })
      .refine(({ from, to }) => !from || !to || from <= to, { path: ['from'], error: 'is after `to`' }),
    reply: historySchema,
  },
  histories: {
    summary: 'Several histories from the close in force on `from`, without the days that the caller has',
    query: z.object({ symbols, from: daySchema.optional(), marks: marks.optional() }),
    reply: historyBatchSchema,
  },
  search: {
    summary: 'Symbols and names that match, best first',
    query: z.object({ q: z.string().trim().min(1).max(MAX_SEARCH_LENGTH) }),
    reply: z.array(symbolMatchSchema),
  },
  news: { summary: 'Headlines, newest first', query: z.object({ symbol }), reply: z.array(headlineSchema) },
  fundamentals: { summary: 'Key figures', query: z.object({ symbol }), reply: z.array(fundamentalSchema) },
  analysts: { summary: 'Analyst ratings', query: z.object({ symbol }), reply: z.array(analystRatingSchema) },
  options: {
    summary: 'Every expiry, and the contracts of one: the nearest unless asked',
    query: z.object({ symbol, expiry: daySchema.optional() }),
    reply: optionChainSchema,
  },
  ipos: { summary: 'New listings in a week', query: z.object({ week }), reply: z.array(ipoSchema) },
  economic: {
    summary: 'Economic releases in a week',
    query: z.object({ week }),
    reply: z.array(economicEventSchema),
  },
};
