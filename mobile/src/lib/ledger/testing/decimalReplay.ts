import DecimalJs from 'decimal.js';
import type { Transaction } from '../../records/transaction';

// The ledger's rules once more, as plainly as they can be put, sharing no code with the replay that they check.

const Exact = DecimalJs.clone({ precision: 60, rounding: DecimalJs.ROUND_HALF_UP });
const cents = (amount: DecimalJs): DecimalJs => amount.toDecimalPlaces(2);

interface PlainLot {
  id: string;
  symbol: string;
  qty: DecimalJs;
  cost: DecimalJs;
}

const sharesIn = (lots: PlainLot[]): DecimalJs => Exact.sum(0, ...lots.map((lot) => lot.qty));

/** The current period in US dollars, or the id of the first row that cannot be booked. */
export function decimalReplay(transactions: readonly Transaction[]): object {
  const periodOf = (tx: Transaction): number =>
    transactions.filter((other) => other.type === 'reset' && other.seq <= tx.seq).length;
  const first = (type: string, a: Transaction, b: Transaction): number =>
    Number(b.type === type) - Number(a.type === type);
  const ordered = [...transactions].sort(
    (a, b) =>
      periodOf(a) - periodOf(b) ||
      first('reset', a, b) ||
      a.date.localeCompare(b.date) ||
      first('split', a, b) ||
      a.seq - b.seq,
  );
  let [cash, realized] = [new Exact(0), new Exact(0)];
  let lots: PlainLot[] = [];

  for (const tx of ordered) {
    const held = lots.filter((lot) => 'symbol' in tx && lot.symbol === tx.symbol);
    if (tx.type === 'reset') [cash, realized, lots] = [new Exact(0), new Exact(0), []];
    if (tx.type === 'deposit' || tx.type === 'dividend' || tx.type === 'interest')
      cash = cash.plus(tx.amount);
    if (tx.type === 'withdraw' || tx.type === 'fee' || tx.type === 'tax') cash = cash.minus(tx.amount);
    if (tx.type === 'rename') for (const lot of held) lot.symbol = tx.newSymbol;
    if (tx.type === 'writeOff') realized = realized.minus(takeOldestFirst(held, sharesIn(held))!);
    if (tx.type === 'split' && held.length > 0) {
      const [more, fewer] = tx.ratio.split(':') as [string, string];
      const after = (qty: DecimalJs): DecimalJs =>
        qty.times(more).div(fewer).toDecimalPlaces(8, Exact.ROUND_DOWN);
      const total = after(sharesIn(held));
      for (const lot of held) lot.qty = after(lot.qty);
      held.at(-1)!.qty = total.minus(sharesIn(held.slice(0, -1)));
      if (held.some((lot) => lot.qty.isZero() && !lot.cost.isZero())) return { refusedAt: tx.id };
    }
    if (tx.type === 'buy' || tx.type === 'sell') {
      const gross = cents(Exact.mul(tx.qty, tx.price));
      if (gross.isZero()) return { refusedAt: tx.id };
      const change = (tx.type === 'buy' ? gross.negated() : gross).minus(tx.fee);
      cash = cash.plus(change);
      if (tx.type === 'buy') {
        lots.push({ id: tx.id, symbol: tx.symbol, qty: new Exact(tx.qty), cost: change.negated() });
      } else {
        const cost = takeOldestFirst(held, new Exact(tx.qty));
        if (!cost) return { refusedAt: tx.id };
        realized = realized.plus(change).minus(cost);
      }
    }
    if (cash.lessThan(0)) return { refusedAt: tx.id };
    lots = lots.filter((lot) => !lot.qty.isZero());
  }
  return {
    cash: cash.toFixed(),
    realizedPnL: realized.toFixed(),
    lots: lots
      .sort((a, b) => a.symbol.localeCompare(b.symbol))
      .map(({ id, symbol, qty, cost }) => `${id}: ${qty.toFixed()} ${symbol} for ${cost.toFixed()}`),
  };
}

function takeOldestFirst(lots: PlainLot[], qty: DecimalJs): DecimalJs | undefined {
  let [wanted, total] = [qty, new Exact(0)];
  for (const lot of lots) {
    const sold = Exact.min(wanted, lot.qty);
    const cost = cents(lot.cost.times(sold).div(lot.qty));
    Object.assign(lot, { qty: lot.qty.minus(sold), cost: lot.cost.minus(cost) });
    [wanted, total] = [wanted.minus(sold), total.plus(cost)];
  }
  return wanted.isZero() ? total : undefined;
}
