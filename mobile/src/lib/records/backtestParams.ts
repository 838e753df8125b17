import { daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema, positiveDecimalSchema } from './fields';
import { MAX_ASSETS, weightSchema } from './target';

export const backtestParamsSchema = z.object({
  assets: z.array(weightSchema).min(1).max(MAX_ASSETS),
  startDate: daySchema,
  endDate: daySchema,
  capital: positiveDecimalSchema,
  benchmark: symbolSchema,
  feePct: decimalSchema,
  slippageBps: decimalSchema,
  rebalancePeriod: z.enum(['none', 'monthly', 'quarterly', 'yearly']),
  deposit: z
    .object({ amount: positiveDecimalSchema, period: z.enum(['monthly', 'quarterly', 'yearly']) })
    .nullable(),
});
export type BacktestParams = z.infer<typeof backtestParamsSchema>;
