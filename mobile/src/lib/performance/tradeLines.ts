import { addDays, type Day, indexOnOrBefore } from '@stock-research/market/day';
import { latestName, renamesOf } from '../ledger/renames';
import { rowsOf } from '../ledger/replayOrder';
import type { Ledger } from '../ledger/types';
import { toFloat } from '../ledger/units';
import { isTrade } from '../records/transactionTypes';
import { calendarOf, type Closes, dailyPrices } from './prices';

/** Shown before the first buy, so that it does not sit on the chart's edge. */
const LEAD_IN_DAYS = 14;

/** A holding's price with the investor's trades on it, all in today's shares. NaN is a day without a point. */
export interface TradeLines {
  days: Day[];
  dayNumbers: number[];
  price: Float64Array;
  averageCost: Float64Array;
  /** The mean price of each day's buys, and of its sells. */
  buy: Float64Array;
  sell: Float64Array;
  /** Whether a split has made some trade's price differ from the one paid. */
  isAdjusted: boolean;
}

/** Null where the current period has no shares of it. */
export function tradeLines(ledger: Ledger, symbol: string, closes: Closes, today: Day): TradeLines | null {
  const renames = renamesOf(ledger);
  const rows = rowsOf(ledger).filter(
    ({ tx, position }) => position && latestName(renames, position.symbol, tx.date) === symbol,
  );
  if (rows.length === 0) return null;
  const ownDays = new Set([
    addDays(rows[0]!.tx.date, -LEAD_IN_DAYS),
    ...rows.map(({ tx }) => tx.date),
    today,
  ]);
  const calendar = calendarOf([...ownDays].sort(), [closes]);
  const { days, dayNumbers } = calendar;
  const now = ledger.current.positions.has(symbol) ? closes.factorOn(today) : 1;
  const column = (): Float64Array => new Float64Array(days.length);
  const averageCost = column().fill(NaN);
  const traded = {
    buy: { shares: column(), amount: column() },
    sell: { shares: column(), amount: column() },
  };
  let isAdjusted = false;

  rows.forEach(({ tx, position }, index) => {
    const day = indexOnOrBefore(days, tx.date);
    const next = rows[index + 1];
    const toToday = closes.factorOn(tx.date) / now;
    const shares = toFloat(position!.qtyUnits) * toToday;
    if (shares > 0)
      averageCost.fill(
        toFloat(position!.costUnits) / shares,
        day,
        next && indexOnOrBefore(days, next.tx.date) + 1,
      );
    if (!isTrade(tx)) return;
    isAdjusted ||= Math.abs(toToday - 1) > 1e-9;
    traded[tx.type].shares[day]! += Number(tx.qty) * toToday;
    traded[tx.type].amount[day]! += Number(tx.qty) * Number(tx.price);
  });

  const meanPrice = ({ shares, amount }: typeof traded.buy): Float64Array =>
    amount.map((paid, day) => paid / shares[day]!);
  const price = dailyPrices(calendar, closes).prices.map((close) => close * now);
  return {
    days,
    dayNumbers,
    price,
    averageCost,
    buy: meanPrice(traded.buy),
    sell: meanPrice(traded.sell),
    isAdjusted,
  };
}
