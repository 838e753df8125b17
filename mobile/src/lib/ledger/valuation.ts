import type { Day } from '@stock-research/market/day';
import { type Decimal, grossOf, sum, ZERO } from '../money';
import type { Ledger, OpenPosition, LedgerPeriod } from './types';

/** A quote in the ledger's shares and currency. */
export interface MarketPrice {
  status: 'priced';
  price: Decimal;
  previousClose: Decimal;
  /** The trading day that the price belongs to. */
  day: Day;
  asOf: string;
}

/** Without a usable price a holding counts at cost. `currency` is set where the quote is in another one. */
export type Pricing = MarketPrice | { status: 'noPrice'; currency?: string } | { status: 'checkSplit' };

export interface Holding extends OpenPosition {
  pricing: Pricing;
  averageCost: Decimal;
  /** Quantity × price, rounded to the minor unit; the cost where there is no usable price. */
  value: Decimal;
  unrealizedPnL: Decimal;
  /** Its share of holdings + cash, as a fraction. */
  weight: number;
}

export interface Valuation {
  currency: string;
  /** Largest first. */
  holdings: Holding[];
  cash: Decimal;
  holdingsValue: Decimal;
  holdingsCost: Decimal;
  /** Holdings + cash. */
  value: Decimal;
  unrealizedPnL: Decimal;
  paidIn: Decimal;
  /** Value − paid in, which is also realized + unrealized + dividends + interest − charges − taxes. */
  gain: Decimal;
}

export function paidInOf(period: LedgerPeriod): Decimal {
  return period.deposits.minus(period.withdrawals);
}

/** Values the current period. A symbol that `pricings` lacks has no price. */
export function valueLedger(
  { current, currency }: Ledger,
  pricings: ReadonlyMap<string, Pricing>,
): Valuation {
  const valued = [...current.positions.values()].map((position) => {
    const pricing: Pricing = pricings.get(position.symbol) ?? { status: 'noPrice' };
    const value =
      pricing.status === 'priced' ? grossOf(position.qty, pricing.price, currency) : position.cost;
    return { ...position, pricing, value };
  });
  const holdingsValue = sum(valued.map((holding) => holding.value));
  const holdingsCost = sum(valued.map((holding) => holding.cost));
  const value = holdingsValue.plus(current.cash);
  const holdings = valued
    .map((holding) => ({
      ...holding,
      averageCost: holding.cost.div(holding.qty),
      unrealizedPnL: holding.value.minus(holding.cost),
      weight: (value.isZero() ? ZERO : holding.value.div(value)).toNumber(),
    }))
    .sort((a, b) => b.value.comparedTo(a.value) || (a.symbol < b.symbol ? -1 : 1));
  const paidIn = paidInOf(current);
  return {
    currency,
    holdings,
    cash: current.cash,
    holdingsValue,
    holdingsCost,
    value,
    unrealizedPnL: holdingsValue.minus(holdingsCost),
    paidIn,
    gain: value.minus(paidIn),
  };
}
