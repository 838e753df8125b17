import { currencySchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema } from './fields';

export const MAX_LONG_TERM_DAYS = 36_500;

const percentSchema = decimalSchema.refine((text) => Number(text) <= 100);

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  baseCurrency: currencySchema,
  taxRateShortPct: percentSchema,
  taxRateLongPct: percentSchema,
  longTermDays: z.int().min(0).max(MAX_LONG_TERM_DAYS),
  /** What a reported dividend becomes. Records from before the setting are `unasked`, and get none until they choose. */
  dividends: z.enum(['cash', 'reinvest', 'ask', 'unasked']),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  baseCurrency: 'USD',
  taxRateShortPct: '24',
  taxRateLongPct: '15',
  longTermDays: 365,
  dividends: 'cash',
};

/** Reported dividends then wait for an answer, and are not recorded as they are seen. */
export const asksAboutDividends = (setting: Settings['dividends']): boolean =>
  setting === 'ask' || setting === 'unasked';
