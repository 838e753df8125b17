import { Decimal, grossOf, minorUnits, sum } from '../../money';
import { transactionSchema } from '../../records/transaction';
import { isTrade, TRANSACTION_TYPES } from '../../records/transactionTypes';
import { type Options, planOf } from './importText';

/** What an import would record, before any deposit or opening position is added. Cash is worked out from the records. */
export function summarize(text: string, options: Options) {
  const { draft, contents } = planOf(text, { ...options, keepCash: true });
  const { currency } = contents;
  const all = draft.put!.transactions!.map((row, seq) => transactionSchema.parse({ ...row, seq }));
  const trades = all.filter(isTrade);
  const cashOf = (tx: (typeof all)[number]) => {
    const { cashSign } = TRANSACTION_TYPES[tx.type];
    if (isTrade(tx)) return grossOf(tx.qty, tx.price, currency).times(cashSign).minus(tx.fee);
    return new Decimal('amount' in tx ? tx.amount : 0).times(cashSign);
  };
  const total = (rows: typeof all) => sum(rows.map(cashOf)).toFixed(minorUnits(currency));
  const shares = (type: string) => {
    const bySymbol: Record<string, string> = {};
    for (const { symbol, qty } of trades.filter((trade) => trade.type === type))
      bySymbol[symbol] = new Decimal(bySymbol[symbol] ?? 0).plus(qty).toString();
    return bySymbol;
  };
  const days = trades.map(({ date }) => date).sort();
  return {
    firstDate: days[0],
    lastDate: days.at(-1),
    bought: shares('buy'),
    sold: shares('sell'),
    tradeCash: total(trades),
    income: total(all.filter(({ type }) => type === 'dividend' || type === 'interest')),
    netCash: total(all),
  };
}
