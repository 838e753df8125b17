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

export interface DatedRows {
  rows: readonly LedgerRow[];
  /** Indexes into the account's days. */
  dayOfRow: readonly number[];
}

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
  { rows, dayOfRow }: DatedRows,
  nameOf: NameOf,
): { cashDays: CashDay[]; entries: Entry[] } {
  const cashDays: CashDay[] = [];
  const entries: Entry[] = [];
  const openedOn = new Map<string | undefined, CashDay>();
  const soldOutOn = new Map<string | undefined, { saleDay: CashDay; heldBefore: boolean }>();
  let today: CashDay | undefined;

  for (let row = 0; row < rows.length; row++) {
    const { tx, cashUnits, cashChangeUnits: change, position, sale } = rows[row]!;
    const { type } = tx;
    const day = dayOfRow[row]!;
    if (today?.day !== day) {
      today = { day, cash: 0n, deposits: 0n, withdrawals: 0n, dividends: 0n, owed: 0n };
      cashDays.push(today);
    }
    today.cash = cashUnits;
    const named = symbolOf(tx);
    const symbol = named && nameOf(named, tx.date);
    const term = TERM_OF[type];
    if (term) {
      const fee = isTrade(tx) && tx.fee !== '0' ? toUnits(tx.fee) : 0n;
      entries.push({
        day,
        symbol,
        term,
        amount: toFloat(change + fee) * TRANSACTION_TYPES[type].cashSign,
      });
      if (fee > 0n) entries.push({ day, symbol, term: 'fees', amount: toFloat(fee) });
    }

    if (type === 'deposit') today.deposits += change;
    else if (type === 'withdraw') today.withdrawals -= change;
    else if (type === 'dividend' || type === 'tax') {
      const { saleDay = today, heldBefore = true } = soldOutOn.get(symbol) ?? {};
      saleDay.owed += change;
      today.owed -= change;
      if (type === 'dividend' && heldBefore) saleDay.dividends += change;
    }
    if (sale && position?.qtyUnits === 0n) {
      soldOutOn.set(symbol, { saleDay: today, heldBefore: openedOn.get(symbol) !== today });
      openedOn.delete(symbol);
    } else if (type === 'buy' && !openedOn.has(symbol)) {
      openedOn.set(symbol, today);
      soldOutOn.delete(symbol);
    }
  }
  return { cashDays, entries };
}
