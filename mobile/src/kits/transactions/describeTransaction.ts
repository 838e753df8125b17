import type { Transaction } from '@/lib/records/transaction';
import { type TransactionType, valuesOf } from '@/lib/records/transactionTypes';
import { format } from '@/services/locale';
import { t } from './looks';

export const nameOfType = (type: TransactionType): string => t(`${type}.name`);
export const actionOfType = (type: TransactionType): string => t(`${type}.action`);

function termsOf(tx: Transaction, currency: string): Record<string, string> {
  const { symbol = '', newSymbol = '', ratio = '', qty = 0, price = 0, amount = 0 } = valuesOf(tx);
  const { shares = 0, perShare = 0 } = tx.type === 'dividend' ? tx : {};
  return {
    symbol,
    newSymbol,
    ratio,
    date: format.day(tx.date),
    qty: format.quantity(qty),
    shares: format.quantity(shares),
    price: format.price(price, currency),
    perShare: format.price(perShare, currency),
    amount: format.price(amount, currency),
  };
}

function summaryKind(tx: Transaction): 'summary' | 'refund' | 'reported' {
  if (tx.type === 'dividend' ? tx.perShare : tx.type === 'buy' && tx.reinvests) return 'reported';
  return valuesOf(tx).amount?.startsWith('-') ? 'refund' : 'summary';
}

/** The symbol or else the type, and what happened, as in "Buy 10 at $100.00". */
export function describeTransaction(tx: Transaction, currency: string): { title: string; summary: string } {
  const terms = termsOf(tx, currency);
  const title = terms.symbol || nameOfType(tx.type);
  const summary = t(`${tx.type}.${summaryKind(tx)}`, terms);
  return { title, summary: summary === title ? '' : summary };
}

/** As in "the buy of 10 KO on 2 Jan 2025". */
export function nameTransaction(tx: Transaction, currency: string): string {
  return t(`${tx.type}.phrase`, termsOf(tx, currency));
}
