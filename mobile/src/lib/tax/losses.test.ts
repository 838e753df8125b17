import { valueLedger } from '../ledger';
import { buy, deposit, ledgerOf, plain } from '../ledger/testing/build';
import { Decimal } from '../money';
import { losingLots, lossesCsv } from './losses';

const ledger = ledgerOf(
  deposit('2023-01-03', 10_000),
  buy('2023-01-03', 'WIN', 10, 50),
  buy('2024-12-02', 'WIN', 2, 120, 1),
  buy('2023-01-03', 'LOSE', 1, 105),
  buy('2023-01-03', 'UNPRICED', 1, 100),
);
const priced = { status: 'priced', price: new Decimal(100) };
const { holdings } = valueLedger(
  ledger,
  new Map([
    ['WIN', priced],
    ['LOSE', priced],
  ]),
);
const lots = losingLots(holdings, { currency: 'USD', today: '2025-01-10', longTermDays: 365 });

test('finds a losing lot inside a winning holding, with its term and its turn in a sell', () => {
  expect(plain(lots)).toMatchObject([
    { symbol: 'WIN', openDate: '2024-12-02', gain: '-41', term: 'short', sharesAhead: '10' },
    { symbol: 'LOSE', gain: '-5', term: 'long', sharesAhead: '0' },
  ]);
});

test('exports one row for each lot', () => {
  expect(lossesCsv(lots, 'USD')).toContain('2024-12-02,WIN,2,200.00,241.00,-41.00,short,10');
});
