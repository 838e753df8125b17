import { daySchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema, idSchema, noteSchema, seqSchema } from './fields';

export const trackerEntrySchema = z.object({
  id: idSchema,
  seq: seqSchema,
  targetId: idSchema,
  type: z.enum(['observation', 'drift', 'trade', 'fee', 'pause', 'resume', 'reset']),
  date: daySchema,
  text: noteSchema,
  amount: decimalSchema.optional(),
  driftPct: decimalSchema.optional(),
});
export type TrackerEntry = z.infer<typeof trackerEntrySchema>;
