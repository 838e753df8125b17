import type { Day } from '@stock-research/market/day';
import type { LedgerRow } from '../ledger/types';
import { toFloat, toUnits, type Units } from '../ledger/units';
import { isTrade, symbolOf, TRANSACTION_TYPES, type TransactionType } from '../records/transactionTypes';

/** The parts of a contribution besides the change in value, each with its sign in it. */
export const TERMS = {
  sales: 1,
  purchases: -1,

  dividends: 1,
  interest: 1,
  fees: -1,
  tax: -1,
} as const;
export type Term = keyof typeof TERMS;

const TERM_OF: Record<TransactionType, Term | null> = {
  buy: 'purchases',
  sell: 'sales',
  dividend: 'dividends',
  interest: 'interest',
  fee: 'fees',
  tax: 'tax',
  deposit: null,
  withdraw: null,
  split: null,
  writeOff: null,
  rename: null,
  reset: null,
};

/** The latest name of what was `symbol` on a day. A renamed holding is one holding, under that name. */
export type NameOf = (symbol: string, day: Day) => string;

/** An amount that a holding brought or cost on one day. Without a symbol it is cash's. */
export interface Entry {
  day: number;
  symbol: string | undefined;
  term: Term;
  amount: number;
}

/** What a day's rows did to cash. */
export interface CashDay {
  day: number;
  cash: Units;
  deposits: Units;
  withdrawals: Units;
  /** Those that belong to the money carried into the day. */
  dividends: Units;
  /** The change in what sold-out holdings are still to be paid, less the tax on it. */
  owed: Units;
}

/** A dividend or tax that comes after its holding was sold out is owed from the day of that sale. */
export function cashDaysOf(
  rows: readonly LedgerRow[],
  days: readonly Day[],
  nameOf: NameOf,
): { cashDays: CashDay[]; entries: Entry[] } {
  const cashDays: CashDay[] = [];
  const entries: Entry[] = [];
  const openedOn = new Map<string | undefined, CashDay>();
  const soldOutOn = new Map<string | undefined, { saleDay: CashDay; heldBefore: boolean }>();
  let day = 0;
  let today: CashDay | undefined;

  for (const { tx, cashUnits, cashChangeUnits: change, position, sale } of rows) {
    if (!today || days[day] !== tx.date) {
      while (days[day] !== tx.date) day++;
      today = { day, cash: 0n, deposits: 0n, withdrawals: 0n, dividends: 0n, owed: 0n };
      cashDays.push(today);
    }
    today.cash = cashUnits;
    const named = symbolOf(tx);
    const symbol = named && nameOf(named, tx.date);
    const term = TERM_OF[tx.type];
    if (term) {
      const fee = isTrade(tx) && tx.fee !== '0' ? toUnits(tx.fee) : 0n;
      entries.push({
        day,
        symbol,
        term,
        amount: toFloat(change + fee) * TRANSACTION_TYPES[tx.type].cashSign,
      });
      if (fee > 0n) entries.push({ day, symbol, term: 'fees', amount: toFloat(fee) });
    }

    if (tx.type === 'deposit') today.deposits += change;
    else if (tx.type === 'withdraw') today.withdrawals -= change;
    else if (tx.type === 'dividend' || tx.type === 'tax') {
      const { saleDay = today, heldBefore = true } = soldOutOn.get(symbol) ?? {};
      saleDay.owed += change;
      today.owed -= change;
      if (tx.type === 'dividend' && heldBefore) saleDay.dividends += change;
    }
    if (sale && position?.qtyUnits === 0n) {
      soldOutOn.set(symbol, { saleDay: today, heldBefore: openedOn.get(symbol) !== today });
      openedOn.delete(symbol);
    } else if (tx.type === 'buy' && !openedOn.has(symbol)) {
      openedOn.set(symbol, today);
      soldOutOn.delete(symbol);
    }
  }
  return { cashDays, entries };
}
