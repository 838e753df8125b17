import { ratioParts } from '@stock-research/market/splitRatio';
import { z } from 'zod';
import { dayRule, noteRule, numberRule, ratioSideRule } from '@/components/form/rules';
import type { RouteParams } from '@/constants/routes';
import { minorUnits } from '@/lib/money';
import type { RowDraft } from '@/lib/records/collections';
import type { Trade, Transaction } from '@/lib/records/transaction';
import { ENTRY_TYPES, type Field, fieldsOf, rulesOf } from '@/lib/records/transactionTypes';
import { today } from '@/services/clock';
import { format } from '@/services/locale';
import { symbolRule } from '@/kits/symbols/SymbolField';
import { t } from './strings';

/** Any transaction but a trade, which has the order sheet. */
export type Entry = RowDraft<Exclude<Transaction, Trade>>;

export type EntryValues = { type: Entry['type']; way: 'paid' | 'refunded' } & Record<
  'date' | 'note' | 'symbol' | 'newSymbol' | 'amount' | 'newShares' | 'oldShares',
  string
>;

export function startingValues(source: RouteParams['LedgerEntry'] | Entry): EntryValues {
  const given: Partial<RouteParams['LedgerEntry']> & { note?: string; newSymbol?: string } = source;
  const [newShares, oldShares] = given.ratio ? ratioParts(given.ratio).map(String) : [];
  return {
    type: source.type,
    date: (source.type === 'reset' && !('id' in source) ? undefined : given.date) ?? today(),
    note: given.note ?? '',
    symbol: given.symbol ?? '',
    newSymbol: given.newSymbol ?? '',
    // A phone's number pad has no minus.
    way: given.amount?.startsWith('-') ? 'refunded' : 'paid',
    amount: format.editable(given.amount?.replace('-', '') ?? ''),
    newShares: newShares ?? '',
    oldShares: oldShares ?? '1',
  };
}

function schemaOf(type: Entry['type'], currency: string, keptDate: string | undefined): z.ZodObject {
  const has = (field: Field): boolean => fieldsOf(type).includes(field);
  const { symbolOptional, refundable } = rulesOf(type);
  const optional = z.string().transform((text) => text || undefined);
  return z.object({
    type: z.literal(type),
    date: dayRule(keptDate),
    note: noteRule.pipe(optional),
    ...(has('symbol') && {
      symbol: symbolOptional ? z.literal('').or(symbolRule).pipe(optional) : symbolRule,
    }),
    ...(has('newSymbol') && { newSymbol: symbolRule }),
    ...(has('amount') && { amount: numberRule({ positive: true, decimals: minorUnits(currency) }) }),
    ...(has('ratio') && { newShares: ratioSideRule, oldShares: ratioSideRule }),
    ...(refundable && { way: z.string() }),
  });
}

/** What an entry has before anything is typed. `date` is that of the row being edited. */
export interface EntryPlace {
  id: string;
  date?: string;
  /** The reported dividend that a new entry answers. */
  answers?: { symbol?: string; exDate: string };
}

/** Typed values in, the transaction out. */
export function entrySchema(
  currency: string,
  { id, date, answers }: EntryPlace,
): z.ZodType<Entry, EntryValues> {
  const byType = ENTRY_TYPES.map((type) => schemaOf(type, currency, date)) as [z.ZodObject];
  const schema = z
    .discriminatedUnion('type', byType)
    .refine(({ newShares, oldShares }) => !newShares || newShares !== oldShares, {
      path: ['oldShares'],
      error: t('sameShares'),
    })
    .refine(({ symbol, newSymbol }) => !newSymbol || newSymbol !== symbol, {
      path: ['newSymbol'],
      error: t('sameSymbol'),
    })
    .transform(({ way, newShares, oldShares, ...values }) => ({
      id,
      ...values,
      ...(way === 'refunded' && { amount: `-${values.amount}` }),
      ...(newShares !== undefined && { ratio: `${newShares}:${oldShares}` }),
      ...(answers && answers.symbol === values.symbol && { exDate: answers.exDate }),
    }));
  return schema as unknown as z.ZodType<Entry, EntryValues>;
}
