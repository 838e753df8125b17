import type { Day } from '@stock-research/market/day';
import type { Split, Trade, Transaction } from '../../records/transaction';
import { replay } from '../replay';
import type { Ledger, LedgerRefusal, ReplayResult } from '../types';

type Figure = string | number;

let lastSeq = 0;

/** Entry order is the order in which a test calls these builders. */
function entry(date: Day): { id: string; seq: number; date: Day } {
  lastSeq += 1;
  return { id: `tx-${lastSeq}`, seq: lastSeq, date };
}

const trade =
  (type: Trade['type']) =>
  (date: Day, symbol: string, qty: Figure, price: Figure, fee: Figure = 0): Trade => ({
    ...entry(date),
    type,
    symbol,
    qty: String(qty),
    price: String(price),
    fee: String(fee),
  });

export const buy = trade('buy');
export const sell = trade('sell');

export function deposit(date: Day, amount: Figure): Transaction {
  return { ...entry(date), type: 'deposit', amount: String(amount) };
}

export function withdraw(date: Day, amount: Figure): Transaction {
  return { ...entry(date), type: 'withdraw', amount: String(amount) };
}

export function dividend(date: Day, symbol: string, amount: Figure): Transaction {
  return { ...entry(date), type: 'dividend', symbol, amount: String(amount) };
}

export function interest(date: Day, amount: Figure): Transaction {
  return { ...entry(date), type: 'interest', amount: String(amount) };
}

export function cost(type: 'fee' | 'tax', date: Day, amount: Figure, symbol?: string): Transaction {
  return { ...entry(date), type, amount: String(amount), ...(symbol && { symbol }) };
}

export function writeOff(date: Day, symbol: string): Transaction {
  return { ...entry(date), type: 'writeOff', symbol };
}

export function rename(date: Day, symbol: string, newSymbol: string): Transaction {
  return { ...entry(date), type: 'rename', symbol, newSymbol };
}

export function split(date: Day, symbol: string, ratio: string): Split {
  return { ...entry(date), type: 'split', symbol, ratio };
}

export function reset(date: Day): Transaction {
  return { ...entry(date), type: 'reset' };
}

export function accepted(result: ReplayResult): Ledger {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.refusal)}`);
  return result.ledger;
}

export function refused(result: ReplayResult): LedgerRefusal {
  if (result.ok) throw new Error('Accepted, though a refusal was expected');
  return result.refusal;
}

export function ledgerOf(...transactions: Transaction[]): Ledger {
  return accepted(replay(transactions, 'USD'));
}

/** Decimals and big integers as text and maps as objects, for exact comparisons. */
export function plain(value: unknown): unknown {
  const simplify = (_: string, part: unknown): unknown => {
    if (part instanceof Map) return Object.fromEntries(part);
    return typeof part === 'bigint' ? String(part) : part;
  };
  return JSON.parse(JSON.stringify(value, simplify));
}
