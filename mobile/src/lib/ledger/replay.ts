import type { Transaction } from '../records/transaction';
import { movesShares } from '../records/transactionTypes';
import { Book, emptyPeriod } from './book';
import { linkedNames, renamesIn, renamesOf } from './renames';
import { byPeriod, compareByDay, compareReplayOrder, periodOf, rowsUpTo } from './replayOrder';
import type { Ledger, LedgerChange, LedgerRefusal, LedgerRow, ReplayResult } from './types';

export const MAX_TRANSACTIONS = 200_000;

export function emptyLedger(currency: string): Ledger {
  const current = emptyPeriod(0, 0);
  return { currency, rows: [], periods: [current], current };
}

/** Works out cash, lots and realized P&L from transactions in any order, or names the first row that fails. */
export function replay(transactions: readonly Transaction[], currency: string): ReplayResult {
  return continueReplay(emptyLedger(currency), transactions);
}

/** What a replay of the changed transactions gives, without booking again the symbols that the change leaves alone. */
export function applyChange(ledger: Ledger, { put = [], remove = [] }: LedgerChange): ReplayResult {
  const ids = new Set([...remove, ...put.map((tx) => tx.id)]);
  const replaced = ledger.rows.filter((row) => ids.has(row.tx.id));
  const touched = [...replaced.map((row) => row.tx), ...put];
  const fits = ledger.rows.length - replaced.length + put.length <= MAX_TRANSACTIONS;
  if (!fits || touched.some((tx) => tx.type === 'reset' || periodOf(ledger, tx) !== ledger.current)) {
    const kept = ledger.rows.map((row) => row.tx).filter((tx) => !ids.has(tx.id));
    return replay([...kept, ...put], ledger.currency);
  }
  const last = ledger.rows.at(-1)?.tx;
  const appends = replaced.length === 0 && put.every((tx) => !last || compareReplayOrder(last, tx) <= 0);
  return appends ? continueReplay(ledger, put) : amend(ledger, touched, put, new Set(replaced));
}

/** For a change within the current period. Symbols share nothing but the cash, so the others' rows are only carried. */
function amend(
  ledger: Ledger,
  touched: readonly Transaction[],
  put: readonly Transaction[],
  replaced: ReadonlySet<LedgerRow>,
): ReplayResult {
  const { rows, current } = ledger;
  const symbols = touched.filter(movesShares).map((tx) => tx.symbol);
  const rebooked = linkedNames([...renamesOf(ledger), ...renamesIn(put)], symbols);
  const positions = new Map([...current.positions].filter(([symbol]) => !rebooked.has(symbol)));
  const afterReset = current.index === 0 ? 0 : current.firstRow + 1;
  const book = new Book({ ...ledger, rows: rows.slice(0, afterReset), current: { ...current, positions } });

  function pass(row: LedgerRow): LedgerRefusal | undefined {
    const { tx, position } = row;
    const isReplaced = replaced.size > 0 && replaced.has(row);
    if (!isReplaced && !(position && rebooked.has(position.symbol))) return book.carry(row);
    book.takeBack(row);
    return isReplaced ? undefined : book.post(tx);
  }

  let next = afterReset;
  let refusal: LedgerRefusal | undefined;
  for (const tx of [...[...put].sort(compareByDay), undefined]) {
    const end = tx ? rowsUpTo(ledger, current, tx) : rows.length;
    while (!refusal && next < end) refusal = pass(rows[next++]!);
    refusal ??= tx && book.post(tx);
    if (refusal) return { ok: false, refusal };
  }
  return { ok: true, ledger: book.toLedger() };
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
