import { Decimal, grossOf } from '../money';
import type { EntryOf, TrackerEntry } from '../records/trackerEntry';
import type { Trade, Transaction } from '../records/transaction';
import { isTrade } from '../records/transactionTypes';
import { byLogOrder } from './sequence';

/** The ledger's buys and sells that this strategy has not logged, newest first. */
export function unloggedTrades(
  transactions: readonly Transaction[],
  entries: readonly TrackerEntry[],
  targetId: string,
): Trade[] {
  const logged = new Set<string | undefined>();
  for (const entry of entries) {
    if (entry.type === 'trade' && entry.targetId === targetId) logged.add(entry.transactionId);
  }
  return transactions
    .filter(isTrade)
    .filter((trade) => !logged.has(trade.id))
    .sort((a, b) => byLogOrder(b, a));
}

export type TradeSource =
  { status: 'typed' | 'deleted' } | { status: 'unchanged' | 'changed'; transaction: Trade };

/** How a logged trade compares with the transaction that it was copied from, as that is now. */
export function sourceOf(entry: EntryOf<'trade'>, transaction: Transaction | undefined): TradeSource {
  if (entry.transactionId === undefined) return { status: 'typed' };
  if (!transaction || !isTrade(transaction)) return { status: 'deleted' };
  const unchanged =
    transaction.type === entry.side &&
    transaction.symbol === entry.symbol &&
    transaction.date === entry.date &&
    (['qty', 'price', 'fee'] as const).every((field) => new Decimal(transaction[field]).eq(entry[field]));
  return { status: unchanged ? 'unchanged' : 'changed', transaction };
}

export type TradeTerms = Pick<
  EntryOf<'trade'>,
  'date' | 'side' | 'symbol' | 'qty' | 'price' | 'fee' | 'amount' | 'currency' | 'transactionId'
>;

/** What an entry copies from a ledger trade. */
export function copyTrade(
  { id, type, date, symbol, qty, price, fee }: Omit<Trade, 'seq'>,
  currency: string,
): TradeTerms {
  const amount = grossOf(qty, price, currency).toString();
  return { date, side: type, symbol, qty, price, fee, amount, currency, transactionId: id };
}
