import { writeCsv } from '@stock-research/market/csv';
import { inForce } from '../dividends/rows';
import type { Ledger } from '../ledger';
import type { Dismissal, Transaction } from '../records/transaction';
import { isTrade, valuesOf } from '../records/transactionTypes';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

type Cell = string | { text: string };

const asGiven = (text: string): Cell => text;
const asText = (text: string): Cell => ({ text });
/** `1.234` could be read back as 1234, but `1.2340` could not. */
const unmistakable = (number: string): Cell => (/\.\d{3}$/.test(number) ? `${number}0` : number);
/** A spreadsheet turns `4:1` into a time of day. */
const inWords = (ratio: string): Cell => ratio.replace(':', ' for ');

/** In the file's order: the value that each holds, its heading, and how it is written. */
const COLUMNS = {
  date: ['date', asGiven],
  type: ['type', asGiven],
  symbol: ['symbol', asText],
  qty: ['qty', unmistakable],
  price: ['price', unmistakable],
  fee: ['fee', unmistakable],
  amount: ['amount', unmistakable],
  ratio: ['ratio', inWords],
  currency: ['currency', asGiven],
  note: ['note', asText],
  entryOrder: ['entry_order', asGiven],
  priceOrigin: ['price_origin', asGiven],
  marketPrice: ['market_price', unmistakable],
  marketDay: ['market_date', asGiven],
  newSymbol: ['new_symbol', asText],
  exDate: ['ex_date', asGiven],
  shares: ['dividend_shares', unmistakable],
  perShare: ['per_share', unmistakable],
  reinvests: ['reinvests', asGiven],
  until: ['until', asGiven],
  periodNumber: ['period', asGiven],
} as const;

type Values = Partial<Record<keyof typeof COLUMNS, string>>;

const DISMISSAL_TYPES: Record<Dismissal['kind'], string> = {
  split: 'declined split',
  dividend: 'declined dividend',
  statement: 'statement',
};

/** Fails to compile while a field of some type has no column. */
function valuesIn(tx: Transaction): Pick<Values, keyof ReturnType<typeof valuesOf> | 'priceOrigin'> {
  const priceOrigin = isTrade(tx) ? [tx.origin?.kind, tx.origin?.asOf].filter(Boolean).join(' ') : '';
  return { ...valuesOf(tx), priceOrigin };
}

/** Every transaction of every period in replay order, then what keeps reported splits and dividends out. */
export function writeLedgerFile(
  { rows, current, currency }: Ledger,
  dismissals: readonly Dismissal[],
): string {
  const transactions = rows.map(({ tx, period }, index): Values => {
    return { ...valuesIn(tx), currency, entryOrder: String(index + 1), periodNumber: String(period + 1) };
  });
  const keptOut = inForce(dismissals, current.index).map((dismissal): Values => ({
    ...dismissal,
    currency,
    type: DISMISSAL_TYPES[dismissal.kind],
  }));
  const columns = Object.entries(COLUMNS);
  const lines = [...transactions, ...keptOut].map((values) =>
    columns.map(([name, [, write]]) => write(values[name as keyof Values] ?? '')),
  );
  return BYTE_ORDER_MARK + writeCsv([columns.map(([, [heading]]) => heading), ...lines]);
}
