import { daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema, idSchema, instantSchema, nameSchema, seqSchema } from './fields';

export const MAX_ASSETS = 50;

export const weightSchema = z.object({ symbol: symbolSchema, weightPct: decimalSchema });
export type Weight = z.infer<typeof weightSchema>;

const weightsSchema = z.array(weightSchema).min(1).max(MAX_ASSETS);

const earlierVersionSchema = z.object({
  items: weightsSchema,
  /** These weights held until the day before. */
  replacedOn: daySchema,
  /** Within that day, the change comes before the entries from this entry order on. */
  beforeSeq: seqSchema,
});

/** A target allocation, which the tracker calls a strategy. */
export const targetSchema = z.object({
  id: idSchema,
  name: nameSchema,
  items: weightsSchema,
  createdAt: instantSchema,
  /** The day the first period starts, unless an entry is dated earlier. */
  startDate: daySchema,
  /** Drift up to this many percent counts as on target. */
  tolerancePct: decimalSchema.optional(),
  /** Oldest first. */
  earlierVersions: z.array(earlierVersionSchema),
});
export type Target = z.infer<typeof targetSchema>;
