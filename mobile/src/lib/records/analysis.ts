import { z } from 'zod';
import { backtestParamsSchema } from './backtestParams';
import { idSchema, instantSchema, nameSchema } from './fields';

const setupFields = { id: idSchema, name: nameSchema, updatedAt: instantSchema };

export const setupSchema = z.discriminatedUnion('kind', [
  z.object({ ...setupFields, kind: z.literal('backtest'), params: backtestParamsSchema }),
]);
export type Setup = z.infer<typeof setupSchema>;

/** What the list of reports needs. The frozen inputs and results are the report's body, stored apart. */
export const reportSchema = z.object({
  id: idSchema,
  setupId: idSchema.nullable(),
  kind: z.enum(['rebalance', 'backtest', 'scenario']),
  name: nameSchema,
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;
