import { daySchema, ratioSchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import {
  decimalSchema,
  idSchema,
  noteSchema,
  positiveDecimalSchema,
  seqSchema,
  signedDecimalSchema,
} from './fields';

const common = { id: idSchema, seq: seqSchema, date: daySchema, note: noteSchema.optional() };

export const ORIGIN_KINDS = [
  'live',
  'delayed',
  'stale',
  'lastClose',
  'cached',
  'historical',
  'sample',
  'typed',
] as const;

/** Where a trade's price came from. `asOf` is an instant for a quote and a day for a close. */
const priceOriginSchema = z.object({
  kind: z.enum(ORIGIN_KINDS),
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
  /** The ex-date of the dividend that this buy spends, and whose amount it follows. */
  reinvests: daySchema.optional(),
});
export type Trade = z.infer<typeof tradeSchema>;

const splitSchema = z.object({
  ...common,
  type: z.literal('split'),
  symbol: symbolSchema,
  ratio: ratioSchema,
});
export type Split = z.infer<typeof splitSchema>;

const dividendSchema = z.object({
  ...common,
  type: z.literal('dividend'),
  symbol: symbolSchema.optional(),
  amount: positiveDecimalSchema,
  /** The reported dividend that it answers. */
  exDate: daySchema.optional(),
  /** Both are set while its amount follows the trades that earned it. */
  shares: positiveDecimalSchema.optional(),
  perShare: positiveDecimalSchema.optional(),
});
export type Dividend = z.infer<typeof dividendSchema>;

const renameSchema = z
  .object({ ...common, type: z.literal('rename'), symbol: symbolSchema, newSymbol: symbolSchema })
  .refine(({ symbol, newSymbol }) => symbol !== newSymbol, { path: ['newSymbol'] });
export type Rename = z.infer<typeof renameSchema>;

export const transactionSchema = z.discriminatedUnion('type', [
  tradeSchema,
  splitSchema,
  dividendSchema,
  renameSchema,
  z.object({ ...common, type: z.enum(['deposit', 'withdraw', 'interest']), amount: positiveDecimalSchema }),
  z.object({
    ...common,
    type: z.enum(['fee', 'tax']),
    symbol: symbolSchema.optional(),
    amount: signedDecimalSchema,
  }),
  z.object({ ...common, type: z.literal('writeOff'), symbol: symbolSchema }),
  z.object({ ...common, type: z.literal('reset') }),
]);
export type Transaction = z.infer<typeof transactionSchema>;

/** Keeps reported splits or dividends from being recorded. */
export const dismissalSchema = z.object({
  id: idSchema,
  /** A split or dividend that the user edited, deleted or declined, or an imported statement that lists dividends. */
  kind: z.enum(['split', 'dividend', 'statement']),
  symbol: symbolSchema.optional(),
  date: daySchema,
  ratio: ratioSchema.optional(),
  /** A statement's last day. */
  until: daySchema.optional(),
  /** How many resets came before it. After a further one, the dividends that it kept out are due again. */
  period: z.int().nonnegative().optional(),
});
export type Dismissal = z.infer<typeof dismissalSchema>;
