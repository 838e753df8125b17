import { ratioParts } from '@stock-research/market/splitRatio';
import { z } from 'zod';
import { dayRule, noteRule, numberRule } from '@/components/form/rules';
import type { RouteParams } from '@/constants/routes';
import { minorUnits } from '@/lib/money';
import type { RowDraft } from '@/lib/records/collections';
import type { Trade, Transaction } from '@/lib/records/transaction';
import { today } from '@/services/clock';
import { format } from '@/services/locale';
import { symbolRule } from '@/kits/symbols/SymbolField';
import { t } from './strings';

/** Any transaction but a trade, which has the order sheet. */
export type Entry = RowDraft<Exclude<Transaction, Trade>>;

export type EntryValues = { type: Entry['type'] } & Record<
  'date' | 'note' | 'symbol' | 'amount' | 'newShares' | 'oldShares',
  string
>;

const MOST_SHARES_IN_RATIO = 999_999_999;

export function startingValues(source: RouteParams['LedgerEntry'] | Entry): EntryValues {
  const given: Partial<RouteParams['LedgerEntry']> & { note?: string } = source;
  const [newShares, oldShares] = given.ratio ? ratioParts(given.ratio).map(String) : [];
  return {
    type: source.type,
    date: (source.type === 'reset' && !('id' in source) ? undefined : given.date) ?? today(),
    note: given.note ?? '',
    symbol: given.symbol ?? '',
    amount: format.editable(given.amount ?? ''),
    newShares: newShares ?? '',
    oldShares: oldShares ?? '1',
  };
}

/** Typed values in, the transaction out. `place` is its id, and the date it already has. */
export function entrySchema(
  currency: string,
  place: { id: string; date?: string },
): z.ZodType<Entry, EntryValues> {
  const common = z.object({
    date: dayRule(place.date),
    note: noteRule.transform((note) => note || undefined),
  });
  const amount = numberRule({ positive: true, decimals: minorUnits(currency) });
  const shares = numberRule({ positive: true, decimals: 0, max: MOST_SHARES_IN_RATIO });
  const schema = z
    .discriminatedUnion('type', [
      common.extend({ type: z.enum(['deposit', 'withdraw']), amount }),
      common.extend({ type: z.literal('dividend'), symbol: symbolRule, amount }),
      common.extend({ type: z.literal('reset') }),
      common
        .extend({ type: z.literal('split'), symbol: symbolRule, newShares: shares, oldShares: shares })
        .refine((split) => split.newShares !== split.oldShares, {
          path: ['oldShares'],
          error: t('sameShares'),
        }),
    ])
    .transform((values): Entry => {
      const { id } = place;
      if (values.type !== 'split') return { id, ...values };
      const { newShares, oldShares, ...rest } = values;
      return { id, ...rest, ratio: `${newShares}:${oldShares}` };
    });
  return schema as unknown as z.ZodType<Entry, EntryValues>;
}
