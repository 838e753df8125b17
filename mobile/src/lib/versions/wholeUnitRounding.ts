import { Decimal, minorUnits, QUANTITY_DECIMALS, ZERO } from '../money';
import type { Records } from '../records/collections';
import type { Trade, Transaction } from '../records/transaction';
import { isTrade, rulesOf } from '../records/transactionTypes';

/** Those that some versions of `Intl` gave no decimals, where ISO 4217 gives them two or three. */
const ONCE_WHOLE = `AFN ALL AMD COP GYD HUF IDR IQD IRR KPW LAK LBP MGA MMK MNT MUR PKR RSD SLL SOS SYP TZS UZS YER
  ADP ESP ITL LUF MGF MRO STD TMM TRL ZMK ZWD`;

const grossTo = (decimals: number, { qty, price }: Trade): Decimal =>
  Decimal.mul(qty, price).toDecimalPlaces(decimals);

function cashAfter(cash: Decimal, tx: Transaction, decimals: number): Decimal {
  const { cashSign } = rulesOf(tx.type);
  if (isTrade(tx)) return cash.minus(tx.fee).plus(grossTo(decimals, tx).mul(cashSign));
  if ('amount' in tx) return cash.plus(Decimal.mul(tx.amount, cashSign));
  return tx.type === 'reset' ? ZERO : cash;
}

function staysInFunds(transactions: readonly Transaction[], decimals: number): boolean {
  const inOrder = [...transactions].sort((a, b) =>
    a.date === b.date ? a.seq - b.seq : a.date < b.date ? -1 : 1,
  );
  let cash = ZERO;
  return inOrder.every((tx) => (cash = cashAfter(cash, tx, decimals)).gte(0));
}

/**
 * Version 1 took minor units from the device, and did not write down which. A ledger whose cash lasts only with
 * every gross rounded to a whole unit was written that way, so its trades keep the gross that they had.
 */
export function keepWholeUnitRounding(records: Records): Records {
  const { transactions, settings } = records;
  if (!ONCE_WHOLE.includes(settings.baseCurrency)) return records;
  const decimals = minorUnits(settings.baseCurrency);
  if (staysInFunds(transactions, decimals) || !staysInFunds(transactions, 0)) return records;

  const keepGross = (tx: Transaction): Transaction => {
    if (!isTrade(tx) || grossTo(0, tx).eq(grossTo(decimals, tx))) return tx;
    const rounding = tx.type === 'buy' ? Decimal.ROUND_DOWN : Decimal.ROUND_UP;
    return {
      ...tx,
      price: grossTo(0, tx).div(tx.qty).toDecimalPlaces(QUANTITY_DECIMALS, rounding).toFixed(),
    };
  };
  return { ...records, transactions: transactions.map(keepGross) };
}
