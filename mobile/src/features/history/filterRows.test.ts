import { buy, deposit, ledgerOf, rename, sell } from '@/lib/ledger/testing/build';
import { filterRows, NO_FILTER } from './filterRows';

const { rows } = ledgerOf(
  { ...deposit('2025-01-02', 1000), note: 'Birthday Money' },
  buy('2025-01-03', 'AA', 1, 10),
  buy('2025-01-04', 'AAA', 1, 10),
  sell('2025-01-05', 'AA', 1, 10),
);
const days = (filter) =>
  filterRows(rows, { ...NO_FILTER, ...filter }).map(({ tx }) => Number(tx.date.slice(8)));

test.each([
  ['nothing, newest first', {}, [5, 4, 3, 2]],
  ['type', { type: 'buy' }, [4, 3]],
  ['the whole symbol', { symbol: 'AA' }, [5, 3]],
  ['dates, both ends included', { from: '2025-01-03', to: '2025-01-04' }, [4, 3]],
  ['a note in any case', { text: ' birthday ' }, [2]],
])('filters by %s', (_, filter, expected) => {
  expect(days(filter)).toEqual(expected);
});

test('a symbol also finds the rows under its earlier name', () => {
  const renamed = ledgerOf(...rows.map((row) => row.tx), rename('2025-01-06', 'AAA', 'NEW')).rows;
  expect(filterRows(renamed, { ...NO_FILTER, symbol: 'NEW' }).map(({ tx }) => tx.type)).toEqual([
    'rename',
    'buy',
  ]);
});
