import { currencySchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema } from './fields';

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  baseCurrency: currencySchema,
  taxRateShortPct: decimalSchema,
  taxRateLongPct: decimalSchema,
  longTermDays: z.int().min(0).max(36_500),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  baseCurrency: 'USD',
  taxRateShortPct: '24',
  taxRateLongPct: '15',
  longTermDays: 365,
};
