import { buy, cost, deposit, ledgerOf, plain, rename, reset, sell, writeOff } from '../ledger/testing/build';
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

test('counts a write-off as a loss, and lists fee and tax rows without taking them off a gain', () => {
  const rows = [deposit('2024-01-02', 500), buy('2024-01-02', 'A', 2, 100, 4), writeOff('2025-03-03', 'A')];
  const charged = ledgerOf(
    ...rows,
    cost('fee', '2025-03-03', 9),
    cost('tax', '2025-04-01', 3),
    cost('tax', '2025-05-01', -1, 'A'),
  );
  const year = { from: '2025-01-01', to: '2025-12-31', symbol: null, includeBeforeReset: false };
  expect(plain(taxStatement(charged, year, DEFAULT_SETTINGS))).toMatchObject({
    long: '-204',
    estimate: '0',
    charges: '9',
    taxPaid: '2',
    rows: [{ qty: '2', proceeds: '0' }],
  });
  expect(taxChoices(charged, '2026-01-05').firstShown).toBe('2025');
});

test('a holding can be chosen under a new name that it has not been traded under', () => {
  const renamed = ledgerOf(
    deposit('2022-01-03', 400),
    buy('2022-01-03', 'FB', 1, 338),
    rename('2022-06-09', 'FB', 'META'),
  );
  expect(taxChoices(renamed, '2023-01-05').symbols).toEqual(['FB', 'META']);
});
