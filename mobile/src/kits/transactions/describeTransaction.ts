import type { Transaction } from '@/lib/records/transaction';
import { type TransactionType, valuesOf } from '@/lib/records/transactionTypes';
import { format } from '@/services/locale';
import { t } from './looks';

export const nameOfType = (type: TransactionType): string => t(`${type}.name`);
export const actionOfType = (type: TransactionType): string => t(`${type}.action`);

function termsOf(tx: Transaction, currency: string): Record<string, string> {
  const { symbol = '', ratio = '', qty = 0, price = 0, amount = 0 } = valuesOf(tx);
  const figures = { qty: format.quantity(qty), price: format.price(price, currency) };
  return { symbol, ratio, ...figures, amount: format.price(amount, currency), date: format.day(tx.date) };
}

/** The symbol or else the type, and what happened, as in "Buy 10 at $100.00". */
export function describeTransaction(tx: Transaction, currency: string): { title: string; summary: string } {
  const terms = termsOf(tx, currency);
  return { title: terms.symbol || nameOfType(tx.type), summary: t(`${tx.type}.summary`, terms) };
}

/** As in "the buy of 10 KO on 2 Jan 2025". */
export function nameTransaction(tx: Transaction, currency: string): string {
  return t(`${tx.type}.phrase`, termsOf(tx, currency));
}
