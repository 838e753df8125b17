import { currencySchema, daySchema, symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { decimalSchema, idSchema, noteSchema, positiveDecimalSchema, seqSchema } from './fields';

const common = { id: idSchema, seq: seqSchema, targetId: idSchema, date: daySchema, text: noteSchema };

/** From 0 to 100. */
const percentSchema = z.string().regex(/^(\d{1,2}(\.\d{1,8})?|100(\.0{1,8})?)$/);

const measuredAssetSchema = z.object({
  symbol: symbolSchema,
  targetPct: decimalSchema,
  currentPct: percentSchema,
  /** Absent for an asset of the target that was not held. */
  holding: z
    .object({
      qty: positiveDecimalSchema,
      price: positiveDecimalSchema,
      /** An instant for a quote and a day for a close; absent for a typed price. */
      asOf: z.union([daySchema, z.iso.datetime({ offset: true })]).optional(),
    })
    .optional(),
});
export type MeasuredAsset = z.infer<typeof measuredAssetSchema>;

/** The weights and prices that a drift was measured with, frozen in its entry. */
const measurementSchema = z.object({
  assets: z.array(measuredAssetSchema),
  currency: currencySchema,
  cash: decimalSchema,
  cashPct: percentSchema,
  /** The prices were generated sample data. */
  sample: z.literal(true).optional(),
});
export type Measurement = z.infer<typeof measurementSchema>;

export const trackerEntrySchema = z.discriminatedUnion('type', [
  z.object({ ...common, type: z.literal('observation'), text: noteSchema.min(1) }),
  z.object({
    ...common,
    type: z.literal('drift'),
    driftPct: percentSchema,
    /** Absent for a typed drift. */
    measurement: measurementSchema.optional(),
  }),
  z.object({
    ...common,
    type: z.literal('trade'),
    side: z.enum(['buy', 'sell']),
    symbol: symbolSchema,
    qty: positiveDecimalSchema,
    price: positiveDecimalSchema,
    fee: decimalSchema,
    /** The gross, without the fee. */
    amount: positiveDecimalSchema,
    currency: currencySchema,
    /** The ledger trade that this one was copied from. */
    transactionId: idSchema.optional(),
  }),
  z.object({ ...common, type: z.literal('fee'), amount: positiveDecimalSchema, currency: currencySchema }),
  z.object({ ...common, type: z.literal('pause') }),
  z.object({ ...common, type: z.literal('resume') }),
  z.object({
    ...common,
    type: z.literal('reset'),
    /** The portfolio reset that was saved with it. */
    transactionId: idSchema.optional(),
  }),
]);
export type TrackerEntry = z.infer<typeof trackerEntrySchema>;
export type EntryType = TrackerEntry['type'];
export type EntryOf<Type extends EntryType> = Extract<TrackerEntry, { type: Type }>;

type Unplaced<Entry> = Entry extends unknown ? Omit<Entry, 'id' | 'seq' | 'targetId'> : never;

/** An entry before it has its place in a log. */
export type EntryDraft = Unplaced<TrackerEntry>;
