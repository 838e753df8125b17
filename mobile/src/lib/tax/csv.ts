import { writeCsv } from '@stock-research/market/csv';
import { minorUnits } from '../money';
import type { TaxRow } from './rows';

const COLUMNS = ['date', 'symbol', 'qty', 'proceeds', 'cost', 'fee', 'gain', 'term'];

export function taxCsv(rows: readonly TaxRow[], currency: string): string {
  const lines = rows.map(({ date, symbol, qty, proceeds, cost, fee, gain, term }) => [
    date,
    symbol,
    qty.toString(),
    ...[proceeds, cost, fee, gain].map((amount) => amount.toFixed(minorUnits(currency))),
    term,
  ]);
  return writeCsv([COLUMNS, ...lines]);
}
