import { daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema, idSchema, instantSchema, nameSchema } from './fields';

export const MAX_ASSETS = 50;

export const weightSchema = z.object({ symbol: symbolSchema, weightPct: decimalSchema });
export type Weight = z.infer<typeof weightSchema>;

const weightsSchema = z.array(weightSchema).min(1).max(MAX_ASSETS);

export const targetSchema = z.object({
  id: idSchema,
  name: nameSchema,
  items: weightsSchema,
  createdAt: instantSchema,
  /** Drift up to this many percent counts as on target. */
  tolerancePct: decimalSchema.optional(),
  /** Oldest first. Each held until the day before `replacedOn`. */
  earlierVersions: z.array(z.object({ items: weightsSchema, replacedOn: daySchema })),
});
export type Target = z.infer<typeof targetSchema>;
