import type { Day } from '@stock-research/market/day';
import { applyChange, type Ledger, type LedgerRefusal, sellableQty, spendableCash } from '../ledger';
import { Decimal, MAX_WHOLE_DIGITS, minorUnits, QUANTITY_DECIMALS } from '../money';
import type { Trade, Transaction } from '../records/transaction';

export const SHORTCUT_PERCENTS = [10, 25, 50, 100] as const;
export type ShortcutPercent = (typeof SHORTCUT_PERCENTS)[number];

const MOST_SHARES = new Decimal(10).pow(MAX_WHOLE_DIGITS).minus(1);

/** An order that lacks only its quantity. A sell can be sized before it has a price. */
export interface UnsizedOrder extends Pick<Trade, 'id' | 'seq' | 'type' | 'symbol' | 'fee'> {
  date: Day;
  price: string | undefined;
}

export type Sizing =
  | { ok: true; qty: string }
  | { ok: false; code: 'needsPrice' | 'underFee' | 'nothingToSpend' | 'nothingToSell' | 'underOneShare' }
  | { ok: false; code: 'refused'; refusal: LedgerRefusal };

function roundDown(qty: Decimal, fractional: boolean): Decimal {
  return qty.toDecimalPlaces(fractional ? QUANTITY_DECIMALS : 0, Decimal.ROUND_DOWN);
}

function sharesFor(cash: Decimal, price: string, fractional: boolean, currency: string): Decimal {
  const decimals = minorUnits(currency);
  const gross = cash.toDecimalPlaces(decimals, Decimal.ROUND_DOWN);
  if (fractional) return roundDown(gross.div(price), true);
  // A gross is rounded half up, so a whole share still fits when it runs over by less than half a unit.
  const limit = gross.plus(new Decimal(10).pow(-decimals).div(2));
  return limit.div(price).ceil().minus(1);
}

function sizeBuy(ledger: Ledger, order: UnsizedOrder, percent: number, fractional: boolean): Sizing {
  if (order.price === undefined) return { ok: false, code: 'needsPrice' };
  const cash = spendableCash(ledger, order.date, order.id).times(percent).div(100).minus(order.fee);
  if (cash.lessThanOrEqualTo(0)) return { ok: false, code: 'nothingToSpend' };
  return sized(sharesFor(cash, order.price, fractional, ledger.currency));
}

function sizeSell(ledger: Ledger, order: UnsizedOrder, percent: number, fractional: boolean): Sizing {
  const sellable = sellableQty(ledger, order.symbol, order.date, order.id);
  if (sellable.isZero()) return { ok: false, code: 'nothingToSell' };
  return sized(roundDown(sellable.times(percent).div(100), fractional || !sellable.isInteger()));
}

function sized(qty: Decimal): Sizing {
  return qty.isZero()
    ? { ok: false, code: 'underOneShare' }
    : { ok: true, qty: Decimal.min(qty, MOST_SHARES).toString() };
}

/** A buy takes the most shares whose gross plus fee fits `amount`; a sell, the most whose gross does not pass it. */
export function sizeByAmount(
  { type, price, fee }: Pick<UnsizedOrder, 'type' | 'price' | 'fee'>,
  amount: Decimal,
  fractional: boolean,
  currency: string,
): Sizing {
  if (price === undefined) return { ok: false, code: 'needsPrice' };
  const gross = type === 'buy' ? amount.minus(fee) : amount;
  if (gross.lessThanOrEqualTo(0)) return { ok: false, code: 'underFee' };
  return sized(sharesFor(gross, price, fractional, currency));
}

/** The quantity for a share of the cash (a buy) or of the holding (a sell). It is never one that replay refuses. */
export function sizeOrder(ledger: Ledger, order: UnsizedOrder, percent: number, fractional: boolean): Sizing {
  const sizing = (order.type === 'buy' ? sizeBuy : sizeSell)(ledger, order, percent, fractional);
  if (!sizing.ok || order.price === undefined) return sizing;
  const trade: Transaction = { ...order, price: order.price, qty: sizing.qty };
  const result = applyChange(ledger, { put: [trade] });
  return result.ok ? sizing : { ok: false, code: 'refused', refusal: result.refusal };
}
