import { daySchema, ratioSchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema, idSchema, noteSchema, positiveDecimalSchema, seqSchema } from './fields';

const common = { id: idSchema, seq: seqSchema, date: daySchema, note: noteSchema.optional() };

/** Where a trade's price came from. `asOf` is an instant for a quote and a day for a close. */
const priceOriginSchema = z.object({
  kind: z.enum(['live', 'lastClose', 'cached', 'historical', 'sample', 'typed']),
  asOf: z.string().max(40).optional(),
});
export type PriceOrigin = z.infer<typeof priceOriginSchema>;

const tradeSchema = z.object({
  ...common,
  type: z.enum(['buy', 'sell']),
  symbol: symbolSchema,
  qty: positiveDecimalSchema,
  price: positiveDecimalSchema,
  fee: decimalSchema,
  origin: priceOriginSchema.optional(),
  /** That day's market price of one of these shares, which reveals a history re-adjusted for a split. */
  marketPrice: positiveDecimalSchema.optional(),
  /** The day that `marketPrice` is from, where that is not the trade's date. */
  marketDay: daySchema.optional(),
});
export type Trade = z.infer<typeof tradeSchema>;

const splitSchema = z.object({
  ...common,
  type: z.literal('split'),
  symbol: symbolSchema,
  ratio: ratioSchema,
});
export type Split = z.infer<typeof splitSchema>;

export const transactionSchema = z.discriminatedUnion('type', [
  tradeSchema,
  splitSchema,
  z.object({ ...common, type: z.enum(['deposit', 'withdraw']), amount: positiveDecimalSchema }),
  z.object({ ...common, type: z.literal('dividend'), symbol: symbolSchema, amount: positiveDecimalSchema }),
  z.object({ ...common, type: z.literal('reset') }),
]);
export type Transaction = z.infer<typeof transactionSchema>;

/** A reported split or dividend that the user edited, deleted or declined, so that it is not offered again. */
export const dismissalSchema = z.object({
  id: idSchema,
  kind: z.enum(['split', 'dividend']),
  symbol: symbolSchema,
  date: daySchema,
  ratio: ratioSchema.optional(),
});
export type Dismissal = z.infer<typeof dismissalSchema>;
