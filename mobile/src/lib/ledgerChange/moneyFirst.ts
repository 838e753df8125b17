import { applyChange } from '../ledger/replay';
import { compareEntryOrder, periodOf } from '../ledger/replayOrder';
import type { Ledger, LedgerChange, LedgerRefusal } from '../ledger/types';
import type { Transaction } from '../records/transaction';
import { rulesOf, valuesOf } from '../records/transactionTypes';

/** Each costs a replay. */
const MOST_DAYS = 10;

function bringsCash(tx: Transaction): boolean {
  return rulesOf(tx.type).cashSign === (valuesOf(tx).amount?.startsWith('-') ? -1 : 1);
}

/** The day's rows that move when those which are `first` go ahead. They swap entry numbers, so none leaves its period. */
function reordered(day: readonly Transaction[], isFirst: (tx: Transaction) => boolean): Transaction[] {
  return [...day.filter(isFirst), ...day.filter((tx) => !isFirst(tx))].flatMap((tx, index) =>
    tx.seq === day[index]!.seq ? [] : { ...tx, seq: day[index]!.seq },
  );
}

/**
 * Where only the order within a day leaves a change short of cash: its rows, and that day's with the money
 * coming in put first. Sells move only where the rest is not enough.
 */
export function withMoneyFirst(
  ledger: Ledger,
  change: LedgerChange,
  refusal: LedgerRefusal,
): Transaction[] | undefined {
  const removed = new Set(change.remove);
  let put = change.put ?? [];
  let stop = refusal;
  for (let days = 0; days < MOST_DAYS && stop.code === 'notEnoughCash'; days += 1) {
    const short = stop.tx;
    const isThatDay = (tx: Transaction): boolean =>
      tx.date === short.date && tx.type !== 'reset' && periodOf(ledger, tx) === periodOf(ledger, short);
    const given = new Set(put.map((tx) => tx.id));
    const kept = ledger.rows
      .map((row) => row.tx)
      .filter((tx) => isThatDay(tx) && !given.has(tx.id) && !removed.has(tx.id));
    const day = [...kept, ...put.filter(isThatDay)].sort(compareEntryOrder);
    if (!day.some((tx) => bringsCash(tx) && compareEntryOrder(tx, short) > 0)) return undefined;

    for (const isFirst of [(tx: Transaction) => bringsCash(tx) && tx.type !== 'sell', bringsCash]) {
      const tried = [...new Map([...put, ...reordered(day, isFirst)].map((tx) => [tx.id, tx])).values()];
      const result = applyChange(ledger, { ...change, put: tried });
      if (result.ok) return tried;
      if (!('tx' in result.refusal) || isThatDay(result.refusal.tx)) continue;
      [put, stop] = [tried, result.refusal];
      break;
    }
    if (stop.code === 'notEnoughCash' && stop.tx === short) return undefined;
  }
  return undefined;
}
