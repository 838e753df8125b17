import { daySchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema, idSchema, positiveDecimalSchema } from './fields';
import { MAX_ASSETS, weightSchema } from './target';

export const REPEAT_PERIODS = ['weekly', 'monthly', 'quarterly', 'yearly'] as const;

/** How a run of trades was made, so that it can be taken further. Nothing acts on it by itself. */
export const repeatSchema = z.object({
  id: idSchema,
  type: z.enum(['buy', 'sell']),
  items: z.array(weightSchema).min(1).max(MAX_ASSETS),
  /** What `size` is: money that is spread over the weights, or shares of the only item. */
  sizedBy: z.enum(['amount', 'qty']),
  size: positiveDecimalSchema,
  /** Of each trade. */
  fee: decimalSchema,
  fractional: z.boolean(),
  /** Each day's buys come after a deposit that pays for them. */
  deposits: z.boolean(),
  period: z.enum(REPEAT_PERIODS),
  /** Every date is counted from this one, so the 31st comes back after February. */
  anchor: daySchema,
  /** The first date that is not recorded yet. */
  next: daySchema,
});
export type Repeat = z.infer<typeof repeatSchema>;
