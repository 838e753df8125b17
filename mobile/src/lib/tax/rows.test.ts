import { busyLedger } from '../ledger/testing/busyLedger';
import { buy, deposit, ledgerOf, plain, sell } from '../ledger/testing/build';
import { sum } from '../money';
import { taxRowsOf } from './rows';
import { termOf } from './term';

test('a gain is long-term only after more than the long-term days', () => {
  expect(termOf('2023-01-03', '2024-01-03', 365)).toBe('short');
  expect(termOf('2023-01-03', '2024-01-04', 365)).toBe('long');
  expect(termOf('2023-01-03', '2023-02-03', 30)).toBe('long');
});

test('proceeds are gross, cost holds the buy fee, and the fee is the sell’s', () => {
  const { rows } = ledgerOf(
    deposit('2025-01-02', 10_000),
    buy('2025-01-02', 'A', 10, 100, 5),
    sell('2025-02-03', 'A', 4, 120, 2),
  );
  expect(plain(taxRowsOf(rows, 'USD', 365))).toMatchObject([
    { date: '2025-02-03', qty: '4', proceeds: '480', cost: '402', fee: '2', gain: '76', term: 'short' },
  ]);
});

test('a sell of both terms gives the long row the half cent', () => {
  const { rows } = ledgerOf(
    deposit('2023-01-03', 100),
    buy('2023-01-03', 'A', 1, 10),
    buy('2024-06-03', 'A', 1, 20),
    sell('2024-07-01', 'A', 2, '15.005', '0.01'),
  );
  expect(plain(taxRowsOf(rows, 'USD', 365))).toMatchObject([
    { term: 'long', qty: '1', proceeds: '15.01', cost: '10', fee: '0.01', gain: '5' },
    { term: 'short', qty: '1', proceeds: '15', cost: '20', fee: '0', gain: '-5' },
  ]);
});

test('the rows of a long ledger add up to its realized P&L, to the cent', () => {
  const ledger = ledgerOf(...busyLedger(2000));
  const rows = taxRowsOf(ledger.rows, 'USD', 3000);
  expect(rows.length).toBeGreaterThan(new Set(rows.map((row) => row.txId)).size);
  expect(sum(rows.map((row) => row.gain)).toString()).toBe(ledger.current.realizedPnL.toString());
});
