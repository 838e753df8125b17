import { buy, deposit, ledgerOf, sell } from '../ledger/testing/build';
import { taxCsv } from './csv';
import { taxRowsOf } from './rows';

test('has exactly the eight columns, and a loss stays a number', () => {
  const { rows } = ledgerOf(
    deposit('2025-01-02', 100),
    buy('2025-01-02', 'A', 2, 2),
    sell('2025-01-03', 'A', 1, 2, 5),
    sell('2026-01-05', 'A', '0.5', 3000),
  );
  expect(taxCsv(taxRowsOf(rows, 'USD', 365), 'USD').split('\r\n')).toEqual([
    'date,symbol,qty,proceeds,cost,fee,gain,term',
    '2025-01-03,A,1,2.00,2.00,5.00,-5.00,short',
    '2026-01-05,A,0.5,1500.00,1.00,0.00,1499.00,long',
    '',
  ]);
});
