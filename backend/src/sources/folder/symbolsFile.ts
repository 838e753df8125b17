import { currencySchema, normalizeSymbol, PENCE, type SymbolMatch } from '@stock-research/market/schemas';
import { cellOf, readTable } from '@stock-research/market/table/table';
import { cellError, FileError, overflowError, tableError } from './fileError';

export const DEFAULT_CURRENCY = 'USD';

const COLUMNS = {
  symbol: ['symbol', 'ticker', 'code'],
  name: ['name', 'companyname', 'securityname', 'company', 'description'],
  currency: ['currency', 'ccy', 'currencycode'],
};

/** A bad row is kept as its error, so that it costs only its own symbol. */
export type Listings = Map<string, SymbolMatch | FileError>;

export function readSymbolsFile(text: string): Listings {
  const result = readTable(text, COLUMNS, ['symbol']);
  if (!result.ok) throw tableError(result.problem);
  const { table } = result;

  const listings: Listings = new Map();
  for (const row of table.rows) {
    const symbol = normalizeSymbol(cellOf(table, row, 'symbol').text);
    const written = cellOf(table, row, 'currency');
    const currency = written.text === 'GBp' ? PENCE : written.text.toUpperCase() || DEFAULT_CURRENCY;
    const earlier = listings.get(symbol);
    if (row.overflows) {
      listings.set(symbol, overflowError(row.line));
    } else if (!currencySchema.safeParse(currency).success) {
      listings.set(symbol, cellError(written, 'is not a three-letter currency code'));
    } else if (earlier && (earlier instanceof FileError || earlier.currency !== currency)) {
      listings.set(symbol, new FileError(`${symbol} is listed twice, and the rows disagree`, row.line));
    } else {
      listings.set(symbol, { symbol, name: cellOf(table, row, 'name').text || symbol, currency });
    }
  }
  return listings;
}
