import { writeCsv } from '@stock-research/market/csv';
import type { Ledger } from '../ledger';
import type { Dismissal, Transaction } from '../records/transaction';
import { type Field, fieldsOf, isTrade, valuesOf } from '../records/transactionTypes';
import { DECLINED_SPLIT, LEDGER_COLUMNS, type LedgerColumn } from './columns';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const HEADINGS = Object.keys(LEDGER_COLUMNS) as LedgerColumn[];

type Fields = Partial<Record<LedgerColumn, string>>;

/** `1.234` could be read back as 1234, but `1.2340` could not. */
const unmistakable = (number: string): string => (/\.\d{3}$/.test(number) ? `${number}0` : number);

/** A spreadsheet turns `4:1` into a time of day. */
const inWords = (ratio: string): string => ratio.replace(':', ' for ');

const asGiven = (text: string): string => text;

const WRITERS: Record<Field, (value: string) => string> = {
  symbol: asGiven,
  qty: unmistakable,
  price: unmistakable,
  fee: unmistakable,
  amount: unmistakable,
  ratio: inWords,
};

function cellsOf(tx: Transaction): Fields {
  const cells: Fields = {};
  for (const field of fieldsOf(tx.type)) cells[field] = WRITERS[field](valuesOf(tx)[field] ?? '');
  if (!isTrade(tx)) return cells;
  return {
    ...cells,
    price_origin: [tx.origin?.kind, tx.origin?.asOf].filter(Boolean).join(' '),
    market_price: tx.marketPrice && unmistakable(tx.marketPrice),
    market_date: tx.marketDay,
  };
}

/** Every transaction of every period, in replay order. */
export function writeLedgerFile({ rows, currency }: Ledger, dismissals: readonly Dismissal[]): string {
  const transactions = rows.map(({ tx }, index): Fields => {
    return { date: tx.date, type: tx.type, note: tx.note, entry_order: String(index + 1), ...cellsOf(tx) };
  });
  const declined = dismissals.flatMap(({ kind, date, symbol, ratio }): Fields[] =>
    kind === 'split' && ratio ? [{ date, type: DECLINED_SPLIT, symbol, ratio: inWords(ratio) }] : [],
  );
  const lines = [...transactions, ...declined].map((fields) =>
    HEADINGS.map((heading) => {
      const text = heading === 'currency' ? currency : (fields[heading] ?? '');
      return heading === 'note' || heading === 'symbol' ? { text } : text;
    }),
  );
  return BYTE_ORDER_MARK + writeCsv([HEADINGS, ...lines]);
}
