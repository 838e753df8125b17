import type { Transaction } from '../records/transaction';
import { Book, emptyPeriod } from './book';
import { byPeriod, compareByDay, compareReplayOrder, periodOf } from './replayOrder';
import type { Ledger, LedgerChange, ReplayResult } from './types';

export const MAX_TRANSACTIONS = 200_000;

export function emptyLedger(currency: string): Ledger {
  const current = emptyPeriod(0, 0);
  return { currency, rows: [], periods: [current], current };
}

/** Works out cash, lots and realized P&L from transactions in any order, or names the first row that fails. */
export function replay(transactions: readonly Transaction[], currency: string): ReplayResult {
  return continueReplay(emptyLedger(currency), transactions);
}

/** What a replay of the changed transactions gives. Rows added at the end cost only their own work. */
export function applyChange(ledger: Ledger, { put = [], remove = [] }: LedgerChange): ReplayResult {
  const replaced = new Set([...remove, ...put.map((tx) => tx.id)]);
  const last = ledger.rows.at(-1);
  const comesLast = (tx: Transaction): boolean =>
    !last ||
    (tx.type !== 'reset' && periodOf(ledger, tx) === ledger.current && compareReplayOrder(last.tx, tx) <= 0);
  const appends = !ledger.rows.some((row) => replaced.has(row.tx.id)) && put.every(comesLast);
  if (appends) return continueReplay(ledger, put);
  const kept = ledger.rows.map((row) => row.tx).filter((tx) => !replaced.has(tx.id));
  return replay([...kept, ...put], ledger.currency);
}

function continueReplay(from: Ledger, transactions: readonly Transaction[]): ReplayResult {
  if (from.rows.length + transactions.length > MAX_TRANSACTIONS) {
    return { ok: false, refusal: { code: 'tooManyTransactions', limit: MAX_TRANSACTIONS } };
  }
  const book = new Book(from);
  for (const [index, period] of byPeriod(transactions).entries()) {
    // The first has no reset, and sorts faster without looking for one.
    for (const tx of period.sort(index === 0 ? compareByDay : compareReplayOrder)) {
      const refusal = book.post(tx);
      if (refusal) return { ok: false, refusal };
    }
  }
  return { ok: true, ledger: book.toLedger() };
}
