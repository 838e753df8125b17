import { daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema } from './fields';
import { MAX_ASSETS, weightSchema } from './target';

export const DEPOSIT_PERIODS = ['monthly', 'quarterly', 'yearly'] as const;
export const REBALANCE_PERIODS = ['none', ...DEPOSIT_PERIODS] as const;
export type RebalancePeriod = (typeof REBALANCE_PERIODS)[number];

export const BACKTEST_LIMITS = {
  cash: { min: 1, max: 1_000_000_000 },
  feePct: { min: 0, max: 10 },
  slippageBps: { min: 0, max: 1000 },
} as const;

function within({ min, max }: { min: number; max: number }): z.ZodString {
  return decimalSchema.refine((text) => Number(text) >= min && Number(text) <= max);
}

export const backtestParamsSchema = z.object({
  assets: z.array(weightSchema).min(1).max(MAX_ASSETS),
  startDate: daySchema,
  endDate: daySchema,
  capital: within(BACKTEST_LIMITS.cash),
  benchmark: symbolSchema,
  feePct: within(BACKTEST_LIMITS.feePct),
  slippageBps: within(BACKTEST_LIMITS.slippageBps),
  rebalancePeriod: z.enum(REBALANCE_PERIODS),
  deposit: z.object({ amount: within(BACKTEST_LIMITS.cash), period: z.enum(DEPOSIT_PERIODS) }).nullable(),
});
export type BacktestParams = z.infer<typeof backtestParamsSchema>;
