import { daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema, nameSchema } from './fields';
import { MAX_ASSETS, weightSchema } from './target';

export const CALENDAR_PERIODS = ['monthly', 'quarterly', 'yearly'] as const;
export const REBALANCE_PERIODS = ['none', ...CALENDAR_PERIODS, 'band'] as const;
export type RebalancePeriod = (typeof REBALANCE_PERIODS)[number];

export const BACKTEST_LIMITS = {
  cash: { min: 1, max: 1_000_000_000 },
  feePct: { min: 0, max: 10 },
  slippageBps: { min: 0, max: 1000 },
  bandPct: { min: 0.5, max: 50 },
  withdrawalPct: { min: 0.01, max: 50 },
  yearlyIncreasePct: { min: 0, max: 25 },
  riskFreePct: { min: 0, max: 25 },
} as const;

export const USUAL_BAND_PCT = '5';
export const MAX_MIXES = 5;

function within({ min, max }: { min: number; max: number }): z.ZodString {
  return decimalSchema.refine((text) => Number(text) >= min && Number(text) <= max);
}

const weightsSchema = z.array(weightSchema).min(1).max(MAX_ASSETS);
const period = z.enum(CALENDAR_PERIODS);
const fixedFlowSchema = z.object({ amount: within(BACKTEST_LIMITS.cash), period });

/** All of a backtest but what it holds. */
const planSchema = z.object({
  startDate: daySchema,
  endDate: daySchema,
  capital: within(BACKTEST_LIMITS.cash),
  benchmark: symbolSchema,
  feePct: within(BACKTEST_LIMITS.feePct),
  slippageBps: within(BACKTEST_LIMITS.slippageBps),
  rebalancePeriod: z.enum(REBALANCE_PERIODS),
  bandPct: within(BACKTEST_LIMITS.bandPct).optional(),
  deposit: fixedFlowSchema.nullable(),
  /** It takes the deposit's place. `percent` is of the value, in a year. */
  withdrawal: fixedFlowSchema
    .or(z.object({ percent: within(BACKTEST_LIMITS.withdrawalPct), period }))
    .optional(),
  yearlyIncreasePct: within(BACKTEST_LIMITS.yearlyIncreasePct).optional(),
  riskFreePct: within(BACKTEST_LIMITS.riskFreePct).optional(),
});
export type BacktestPlan = z.infer<typeof planSchema>;

const hasOneFlow = ({ deposit, withdrawal }: BacktestPlan): boolean => !deposit || !withdrawal;

export const backtestParamsSchema = planSchema.extend({ assets: weightsSchema }).refine(hasOneFlow);
export type BacktestParams = z.infer<typeof backtestParamsSchema>;

const mixSchema = z.object({ name: nameSchema, assets: weightsSchema });
export type Mix = z.infer<typeof mixSchema>;

export const mixedPlanSchema = planSchema
  .extend({ mixes: z.array(mixSchema).min(1).max(MAX_MIXES) })
  .refine(hasOneFlow);
export const comparisonParamsSchema = mixedPlanSchema.refine(({ mixes }) => mixes.length > 1);
export type ComparisonParams = z.infer<typeof comparisonParamsSchema>;
