import { buy, deposit, ledgerOf, plain, reset, sell } from '../ledger/testing/build';
import { DEFAULT_SETTINGS } from '../records/settings';
import { taxChoices, taxStatement, type TaxSelection } from './statement';

const ledger = ledgerOf(
  deposit('2023-01-03', 1000),
  buy('2023-01-03', 'OLD', 1, 100),
  sell('2025-01-06', 'OLD', 1, 300),
  reset('2025-02-03'),
  deposit('2025-02-03', 1000),
  buy('2025-02-03', 'A', 2, 100, 4),
  buy('2025-02-03', 'B', 1, 100, 1),
  sell('2025-03-03', 'A', 1, 150, 2),
  sell('2025-12-31', 'B', 1, 90),
);

function statementOf(selection: Partial<TaxSelection>) {
  const year = { from: '2025-01-01', to: '2025-12-31', symbol: null, includeBeforeReset: false };
  return plain(taxStatement(ledger, { ...year, ...selection }, DEFAULT_SETTINGS));
}

test('covers the current period and counts the sells that it leaves out', () => {
  expect(statementOf({})).toMatchObject({
    short: '35',
    long: '0',
    estimate: '8.4',
    buyFees: '5',
    sellFees: '2',
    sellsBeforeReset: 1,
  });
});

test('can add the sells from before a reset', () => {
  expect(statementOf({ includeBeforeReset: true })).toMatchObject({ long: '200', estimate: '38.4' });
});

test('filters by asset', () => {
  expect(statementOf({ symbol: 'B' })).toMatchObject({ short: '-11', buyFees: '1', sellsBeforeReset: 0 });
});

test('a range includes both of its days', () => {
  expect(statementOf({ from: '2025-03-03', to: '2025-03-03' })).toMatchObject({
    rows: [{ symbol: 'A' }],
    buyFees: '0',
  });
});

test('offers this year, the years with a trade and every traded symbol', () => {
  expect(taxChoices(ledger, '2026-01-05')).toEqual({
    years: ['2026', '2025', '2023'],
    symbols: ['A', 'B', 'OLD'],
    firstShown: '2025',
  });
});
