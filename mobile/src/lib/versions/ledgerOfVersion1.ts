import { compareEntryOrder } from '../ledger/replayOrder';
import { Shares } from '../ledger/shares';
import { afterSplit, toDecimal, toUnits, type Units } from '../ledger/units';
import type { Records } from '../records/collections';
import type { Transaction } from '../records/transaction';
import { isSplit, isTrade } from '../records/transactionTypes';

/** Version 1 gave a reset its place by date, like any other row. Each period is in replay order. */
function periodsByDate(transactions: readonly Transaction[]): Transaction[][] {
  const inOrder = [...transactions].sort((a, b) =>
    a.date === b.date
      ? Number(isSplit(b)) - Number(isSplit(a)) || compareEntryOrder(a, b)
      : a.date < b.date
        ? -1
        : 1,
  );
  const periods: Transaction[][] = [[]];
  for (const tx of inOrder) {
    if (tx.type === 'reset') periods.push([]);
    periods.at(-1)!.push(tx);
  }
  return periods;
}

/** Version 1 rounded each lot down at a split, so a sell of everything could be a few hundred-millionths short. */
function sellDust(period: Transaction[]): Transaction[] {
  const split = new Set(period.filter(isSplit).map((tx) => tx.symbol));
  const shares = new Shares();
  const lotsThen = new Map<string, Units[]>();
  return period.map((tx) => {
    if (!(isTrade(tx) || isSplit(tx)) || !split.has(tx.symbol)) return tx;
    let lots = lotsThen.get(tx.symbol) ?? [];
    if (isSplit(tx)) lots = lots.map((qty) => afterSplit(qty, tx.ratio));
    else if (tx.type === 'buy') lots.push(toUnits(tx.qty));
    else lots = afterSelling(lots, toUnits(tx.qty));
    lotsThen.set(tx.symbol, lots);

    const held = shares.of(tx.symbol).position.qtyUnits;
    const leavesDust = tx.type === 'sell' && lots.length === 0 && held > toUnits(tx.qty);
    const mended = leavesDust ? { ...tx, qty: toDecimal(held).toFixed() } : tx;
    shares.move(mended);
    return mended;
  });
}

function afterSelling(lots: readonly Units[], qty: Units): Units[] {
  let wanted = qty;
  return lots.flatMap((lot) => {
    const sold = lot < wanted ? lot : wanted;
    wanted -= sold;
    return lot > sold ? lot - sold : [];
  });
}

/** Entry order now says which period a row is in, so rows are numbered afresh where their dates said otherwise. */
function numberedByPeriod(periods: Transaction[][]): Transaction[] {
  const rows = periods.flatMap((period) =>
    period.sort((a, b) => Number(b.type === 'reset') - Number(a.type === 'reset') || compareEntryOrder(a, b)),
  );
  const isInOrder = rows.every((tx, index) => index === 0 || compareEntryOrder(rows[index - 1]!, tx) <= 0);
  return isInOrder ? rows : rows.map((tx, seq) => ({ ...tx, seq }));
}

/** The rows of a version 1 store, backup or CSV, in the order given, changed so that they replay as they did. */
export function upgradeTransactions(transactions: readonly Transaction[]): Transaction[] {
  const upgraded = new Map(
    numberedByPeriod(periodsByDate(transactions).map(sellDust)).map((tx) => [tx.id, tx]),
  );
  return transactions.map((tx) => upgraded.get(tx.id)!);
}

/** An accepted offer told which dividend it answers only by its id. */
function withExDate(tx: Transaction): Transaction {
  if (tx.type !== 'dividend') return tx;
  const [, symbol, exDate] = /^dividend:(.+):(\d{4}-\d\d-\d\d)$/.exec(tx.id) ?? [];
  return exDate && symbol === tx.symbol ? { ...tx, exDate } : tx;
}

/** Keeps a version 1 portfolio's figures: no dividend is recorded in it until its owner has chosen. */
export function upgradeLedger(records: Records): Records {
  const { transactions, dismissals, settings } = records;
  if (transactions.length === 0) return records;
  const period = transactions.filter((tx) => tx.type === 'reset').length;
  return {
    ...records,
    transactions: upgradeTransactions(transactions).map(withExDate),
    dismissals: dismissals.map((dismissal) =>
      dismissal.kind === 'dividend' ? { ...dismissal, period } : dismissal,
    ),
    settings: { ...settings, dividends: 'unasked' },
  };
}
