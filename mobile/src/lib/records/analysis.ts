import { symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { backtestParamsSchema, comparisonParamsSchema } from './backtestParams';
import { decimalSchema, idSchema, instantSchema, nameSchema, positiveDecimalSchema } from './fields';

const MAX_SETUP_ROWS = 2000;
export const HORIZONS = [1, 3, 5, 10] as const;
export const SHOCK_RANGE_PCT = { min: -100, max: 1000 };
export const GROWTH_RANGE_PCT = { min: -100, max: 100 };

const perSymbol = <Row extends z.ZodType>(row: Row): z.ZodArray<Row> => z.array(row).max(MAX_SETUP_ROWS);

/** What the user put in place of one proposed trade. */
const adjustmentSchema = z.union([
  z.object({ symbol: symbolSchema, action: z.literal('exclude') }),
  z.object({ symbol: symbolSchema, action: z.enum(['buy', 'sell']), qty: positiveDecimalSchema }),
]);
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const rebalanceParamsSchema = z.object({
  targetId: idSchema.nullable(),
  constraint: z.enum(['none', 'noSelling', 'cashOnly']),
  fee: decimalSchema,
  adjustments: perSymbol(adjustmentSchema),
});
export type RebalanceParams = z.infer<typeof rebalanceParamsSchema>;

const within = ({ min, max }: { min: number; max: number }): z.ZodNumber => z.number().min(min).max(max);

export const scenarioParamsSchema = z.object({
  targetId: idSchema.nullable(),
  years: z.literal(HORIZONS),
  /** An asset that is not listed has no shock and no growth. */
  assumptions: perSymbol(
    z.object({
      symbol: symbolSchema,
      shockPct: within(SHOCK_RANGE_PCT),
      growthPct: within(GROWTH_RANGE_PCT),
    }),
  ),
});
export type ScenarioParams = z.infer<typeof scenarioParamsSchema>;

const setupFields = { id: idSchema, name: nameSchema, updatedAt: instantSchema };

export const setupSchema = z.discriminatedUnion('kind', [
  z.object({ ...setupFields, kind: z.literal('rebalance'), params: rebalanceParamsSchema }),
  z.object({ ...setupFields, kind: z.literal('backtest'), params: backtestParamsSchema }),
  z.object({ ...setupFields, kind: z.literal('comparison'), params: comparisonParamsSchema }),
  z.object({ ...setupFields, kind: z.literal('scenario'), params: scenarioParamsSchema }),
]);
export type Setup = z.infer<typeof setupSchema>;
export type AnalysisKind = Setup['kind'];

/** What the list of reports needs. The frozen inputs and results are the report's body, stored apart. */
export const reportSchema = z.object({
  id: idSchema,
  setupId: idSchema.nullable(),
  kind: z.enum(['rebalance', 'backtest', 'comparison', 'scenario', 'performance', 'strategy']),
  name: nameSchema,
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;
