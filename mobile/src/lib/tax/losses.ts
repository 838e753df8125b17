import { writeCsv } from '@stock-research/market/csv';
import type { Day } from '@stock-research/market/day';
import type { Holding } from '../ledger';
import { type Decimal, grossOf, minorUnits, ZERO } from '../money';
import { type Term, termOf } from './term';

export interface LosingLot {
  openTxId: string;
  openDate: Day;
  symbol: string;
  qty: Decimal;
  cost: Decimal;
  value: Decimal;
  /** Negative. */
  gain: Decimal;
  /** If it were sold today. */
  term: Term;
  /** The older shares that a sell takes before it reaches this lot. */
  sharesAhead: Decimal;
}

interface Terms {
  currency: string;
  today: Day;
  longTermDays: number;
}

/** Lots worth less than they cost, in winning holdings too, the largest loss first. */
export function losingLots(
  holdings: readonly Holding[],
  { currency, today, longTermDays }: Terms,
): LosingLot[] {
  const losing: LosingLot[] = [];
  for (const { symbol, lots, pricing } of holdings) {
    if (pricing.status !== 'priced') continue;
    let sharesAhead = ZERO;
    let valueAhead = ZERO;
    for (const { openTxId, openDate, qty, cost } of lots) {
      // A running total is rounded, so that the lots' values add up to the holding's.
      const value = grossOf(sharesAhead.plus(qty), pricing.price, currency).minus(valueAhead);
      if (value.lt(cost)) {
        const term = termOf(openDate, today, longTermDays);
        losing.push({
          openTxId,
          openDate,
          symbol,
          qty,
          cost,
          value,
          gain: value.minus(cost),
          term,
          sharesAhead,
        });
      }
      sharesAhead = sharesAhead.plus(qty);
      valueAhead = valueAhead.plus(value);
    }
  }
  return losing.sort((a, b) => a.gain.comparedTo(b.gain));
}

const COLUMNS = ['opened', 'symbol', 'qty', 'value', 'cost', 'gain', 'term', 'sharesAhead'];

export function lossesCsv(lots: readonly LosingLot[], currency: string): string {
  const lines = lots.map(({ openDate, symbol, qty, value, cost, gain, term, sharesAhead }) => [
    openDate,
    symbol,
    qty.toString(),
    ...[value, cost, gain].map((amount) => amount.toFixed(minorUnits(currency))),
    term,
    sharesAhead.toString(),
  ]);
  return writeCsv([COLUMNS, ...lines]);
}
