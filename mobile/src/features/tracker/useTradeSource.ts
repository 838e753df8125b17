import type { Transaction } from '@/lib/records/transaction';
import type { EntryOf } from '@/lib/records/trackerEntry';
import { sourceOf, type TradeSource } from '@/lib/tracker/source';
import { useRecords } from '@/store/records';

// Shared by every row of a timeline, so that the ledger is indexed once for each change to it.
const indexes = new WeakMap<readonly Transaction[], Map<string, Transaction>>();

function indexOf(transactions: readonly Transaction[]): Map<string, Transaction> {
  const index = indexes.get(transactions) ?? new Map(transactions.map((tx) => [tx.id, tx]));
  indexes.set(transactions, index);
  return index;
}

export function useTradeSource(entry: EntryOf<'trade'> | undefined): TradeSource | undefined {
  const id = entry?.transactionId;
  const transaction = useRecords((records) =>
    id === undefined ? undefined : indexOf(records.transactions).get(id),
  );
  return entry && sourceOf(entry, transaction);
}
