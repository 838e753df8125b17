import { addDays, type Day } from '@stock-research/market/day';
import {
  applyChange,
  compareReplayOrder,
  findRow,
  type Ledger,
  type LedgerChange,
  type Pricing,
  rowsOf,
  valueLedger,
} from '../ledger';
import { periodOf } from '../ledger/replayOrder';
import { type Decimal, grossOf, ZERO } from '../money';
import type { Trade, Transaction } from '../records/transaction';
import { taxRowsOf } from '../tax/rows';
import { type Term, termOf } from '../tax/term';

export interface OrderTotals {
  gross: Decimal;
  /** What a buy costs or a sell brings in, after the fee. */
  total: Decimal;
}

export function totalsOf(
  { type, qty, price, fee }: Pick<Trade, 'type' | 'qty' | 'price' | 'fee'>,
  currency: string,
): OrderTotals {
  const gross = grossOf(qty, price, currency);
  return { gross, total: type === 'buy' ? gross.plus(fee) : gross.minus(fee) };
}

export interface OrderOutcome {
  /** The holding as it will be now, after every later row. */
  position: { qty: Decimal; averageCost?: Decimal; weight: number; atCost: boolean };
  /** For a sell, oldest first. */
  lots: { openDate: Day; qty: Decimal; cost: Decimal; term: Term }[];
  gains: { term: Term; gain: Decimal }[];
}

/** What a trade has done to `ledger`, which already holds it. */
export function outcomeOf(
  trade: Trade,
  ledger: Ledger,
  pricings: ReadonlyMap<string, Pricing>,
  longTermDays: number,
): OrderOutcome {
  const row = findRow(ledger, trade.id)!;
  const holding = valueLedger(ledger, pricings).holdings.find(({ symbol }) => symbol === trade.symbol);
  return {
    position: {
      qty: holding?.qty ?? ZERO,
      averageCost: holding?.averageCost,
      weight: holding?.weight ?? 0,
      atCost: holding !== undefined && holding.pricing.status !== 'priced',
    },
    lots: (row.sale?.matches ?? []).map(({ lot: { openDate }, qty, cost }) => ({
      openDate,
      qty,
      cost,
      term: termOf(openDate, trade.date, longTermDays),
    })),
    gains: taxRowsOf([row], ledger.currency, longTermDays).map(({ term, gain }) => ({ term, gain })),
  };
}

type Deposit = Extract<Transaction, { amount: string }>;

export interface DepositMove {
  from: Deposit;
  to: Deposit;
}

/** Where a buy in `change` fails only because its period's first deposit comes later: that deposit, moved before it. */
export function depositToMove(ledger: Ledger, buy: Trade, change: LedgerChange): DepositMove | undefined {
  const period = periodOf(ledger, buy);
  const first = rowsOf(ledger, period).find((row) => row.tx.type === 'deposit')?.tx;
  if (first?.type !== 'deposit' || compareReplayOrder(first, buy) < 0) return undefined;
  const moved = { ...first, date: first.seq < buy.seq ? buy.date : addDays(buy.date, -1) };
  const result = applyChange(ledger, { ...change, put: [...(change.put ?? []), moved] });
  return result.ok ? { from: first, to: moved } : undefined;
}
