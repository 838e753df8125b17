import { daySchema, ratioSchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { idSchema } from './fields';

/** What the investor says happened to a symbol on a day: a split, or with no ratio a real move of its price. */
export const splitAnswerSchema = z.object({
  id: idSchema,
  symbol: symbolSchema,
  date: daySchema,
  ratio: ratioSchema.nullable(),
});
export type SplitAnswer = z.infer<typeof splitAnswerSchema>;
