import { type Day, weekdaysBetween } from '@stock-research/market/day';
import { localDay } from '../calendar';
import { Decimal, grossOf, sum, ZERO } from '../money';
import type { Rename, Trade } from '../records/transaction';
import { isTrade } from '../records/transactionTypes';
import { latestName } from './renames';
import type { Ledger } from './types';
import type { MarketPrice, Pricing } from './valuation';

export interface SymbolChange {
  symbol: string;
  /** The shares held when the day began, at the previous close. */
  opening: Decimal;
  /** Gross amounts: fees are not a change in price. */
  bought: Decimal;
  sold: Decimal;
  value: Decimal;
  /** Value + sold − bought − opening. */
  change: Decimal;
}

export interface TodaysChange {
  change: Decimal;
  /** Of the money that was at work today; null where nothing could be counted. */
  fraction: number | null;
  counted: SymbolChange[];
  /** Symbols without a usable quote from today. */
  leftOut: string[];
}

/** The current period's trades from `today` on, by their symbol's latest name. */
export function tradesSince({ rows, current }: Ledger, today: Day): Map<string, Trade[]> {
  const trades = new Map<string, Trade[]>();
  const renames: Rename[] = [];
  for (let index = rows.length - 1; index >= current.firstRow; index -= 1) {
    const { tx } = rows[index]!;
    if (tx.date < today) break;
    if (tx.type === 'rename') renames.unshift(tx);
    if (!isTrade(tx)) continue;
    const symbol = latestName(renames, tx.symbol, tx.date);
    if (!trades.has(symbol)) trades.set(symbol, []);
    trades.get(symbol)!.push(tx);
  }
  return trades;
}

/** East of the exchange, a session that is running now can carry yesterday's date. */
function isFromToday(pricing: Pricing | undefined, today: Day): pricing is MarketPrice {
  return pricing?.status === 'priced' && (pricing.day >= today || localDay(new Date(pricing.asOf)) === today);
}

export function todaysChange(
  ledger: Ledger,
  pricings: ReadonlyMap<string, Pricing>,
  today: Day,
): TodaysChange {
  const { current, currency } = ledger;
  const trades = tradesSince(ledger, today);
  const counted: SymbolChange[] = [];
  const leftOut: string[] = [];

  for (const symbol of [...new Set([...current.positions.keys(), ...trades.keys()])].sort()) {
    const pricing = pricings.get(symbol);
    if (!isFromToday(pricing, today)) {
      leftOut.push(symbol);
      continue;
    }
    const buys = totalOf(trades.get(symbol), 'buy', currency);
    const sells = totalOf(trades.get(symbol), 'sell', currency);
    const qty = current.positions.get(symbol)?.qty ?? ZERO;
    const opening = grossOf(qty.minus(buys.qty).plus(sells.qty), pricing.previousClose, currency);
    const value = grossOf(qty, pricing.price, currency);
    const change = value.plus(sells.gross).minus(buys.gross).minus(opening);
    counted.push({ symbol, opening, bought: buys.gross, sold: sells.gross, value, change });
  }

  const change = sum(counted.map((line) => line.change));
  const atWork = sum(counted.map((line) => line.opening.plus(line.bought)));
  return { change, fraction: atWork.isZero() ? null : change.div(atWork).toNumber(), counted, leftOut };
}

export interface Session extends TodaysChange {
  day: Day;
}

/** A holiday can come between the last trading day and today. */
const MAX_WEEKDAYS_SINCE_SESSION = 2;

/** The change on the last trading day, for the hours before the next. Undefined once later trades would blur it. */
export function lastSession(
  ledger: Ledger,
  pricings: ReadonlyMap<string, Pricing>,
  today: Day,
): Session | undefined {
  const days = [...pricings.values()].flatMap((pricing) => (pricing.status === 'priced' ? pricing.day : []));
  const day = days.sort().at(-1);
  if (!day || weekdaysBetween(day, today) > MAX_WEEKDAYS_SINCE_SESSION) return undefined;
  const tradedSince = [...tradesSince(ledger, day).values()].flat().some((trade) => trade.date > day);
  return tradedSince ? undefined : { ...todaysChange(ledger, pricings, day), day };
}

function totalOf(
  trades: Trade[] = [],
  side: Trade['type'],
  currency: string,
): { qty: Decimal; gross: Decimal } {
  const ofSide = trades.filter((trade) => trade.type === side);
  return {
    qty: sum(ofSide.map((trade) => new Decimal(trade.qty))),
    gross: sum(ofSide.map((trade) => grossOf(trade.qty, trade.price, currency))),
  };
}
