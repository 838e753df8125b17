import type { Day } from '@stock-research/market/day';
import { Decimal, ZERO } from '../money';
import type { RowDraft } from '../records/collections';
import type { Weight } from '../records/target';
import type { EntryDraft } from '../records/trackerEntry';
import { measureDrift, type PortfolioOnDay, type Price } from './measure';
import { copyTrade, type TradeTerms } from './source';

interface Rebalancing {
  date: Day;
  before: PortfolioOnDay;
  /** The trades, and any deposit that funds them. */
  rows: readonly RowDraft[];
  prices: ReadonlyMap<string, Price>;
  sample: boolean;
  target: readonly Weight[];
  notes: Record<'before' | 'trade' | 'after', string>;
}

function afterTrades(before: PortfolioOnDay, deposit: string, trades: readonly TradeTerms[]): PortfolioOnDay {
  const held = new Map(before.holdings.map(({ symbol, qty }) => [symbol, qty]));
  let cash = before.cash.plus(deposit);
  for (const { side, symbol, qty, amount, fee } of trades) {
    const sign = side === 'buy' ? 1 : -1;
    held.set(symbol, (held.get(symbol) ?? ZERO).plus(Decimal.mul(qty, sign)));
    cash = cash.minus(Decimal.mul(amount, sign)).minus(fee);
  }
  const holdings = [...held].map(([symbol, qty]) => ({ symbol, qty })).filter(({ qty }) => qty.gt(0));
  return { ...before, cash, holdings };
}

/** A rebalance's trades between two readings at its prices. Where a holding has no price there are no readings. */
export function logRebalance({
  date,
  before,
  rows,
  prices,
  sample,
  target,
  notes,
}: Rebalancing): EntryDraft[] {
  function reading(portfolio: PortfolioOnDay, text: string): EntryDraft[] {
    const result = measureDrift(portfolio, prices, target, sample);
    if (result.status !== 'measured') return [];
    return [{ type: 'drift', date, text, driftPct: result.driftPct, measurement: result.measurement }];
  }
  const trades = rows.flatMap((row) => ('qty' in row ? copyTrade(row, before.currency) : []));
  const [deposit = '0'] = rows.flatMap((row) => (row.type === 'deposit' ? row.amount : []));
  return [
    ...reading(before, notes.before),
    ...trades.map((trade): EntryDraft => ({ type: 'trade', text: notes.trade, ...trade })),
    ...reading(afterTrades(before, deposit, trades), notes.after),
  ];
}
