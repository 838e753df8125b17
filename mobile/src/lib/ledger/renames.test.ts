import { priceSymbolOn, renamesOf } from './renames';
import { closedPositions, resultsBySymbol } from './results';
import { buy, cost, deposit, dividend, ledgerOf, plain, rename, sell } from './testing/build';

const [JAN, FEB, MAR, APR, MAY] = ['2025-01-02', '2025-02-03', '2025-03-03', '2025-04-01', '2025-05-01'];

const ledger = ledgerOf(
  deposit(JAN, 100),
  buy(JAN, 'OLD', 4, 10),
  sell(FEB, 'OLD', 1, 15),
  dividend(FEB, 'OLD', 2),
  rename(MAR, 'OLD', 'MID'),
  rename(APR, 'MID', 'NEW'),
  cost('tax', APR, 1, 'NEW'),
);

test.each([
  ['the latest name, where its prices reach back', { OLD: JAN, NEW: JAN }, FEB, 'NEW'],
  ['its own, before the new name has prices', { OLD: JAN, NEW: APR }, FEB, 'OLD'],
  ['a name in between', { MID: JAN, NEW: APR }, FEB, 'MID'],
  ['its own, for shares bought after the symbol was given away', { OLD: JAN, NEW: JAN }, MAY, 'OLD'],
  ['its own, where none has prices', {}, FEB, 'OLD'],
])('a holding is valued by %s', (_, firstDays, day, expected) => {
  const pricesOf = (symbol) => firstDays[symbol] && { dates: [firstDays[symbol]] };
  expect(priceSymbolOn(renamesOf(ledger), 'OLD', day, pricesOf)).toBe(expected);
});

test('results from before a rename are the new symbol’s, and the old one is not a closed position', () => {
  expect(plain(resultsBySymbol(ledger))).toMatchObject([
    { symbol: 'NEW', firstDate: JAN, realizedPnL: '5', dividends: '2', taxes: '1' },
  ]);
  expect(closedPositions(ledger)).toEqual([]);
});
