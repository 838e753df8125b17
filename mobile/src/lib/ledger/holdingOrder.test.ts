import { orderHoldings } from './holdingOrder';
import { buy, deposit, ledgerOf } from './testing/build';
import { appraise, quoteOf } from './testing/market';

const DAY = '2025-03-03';
const ledger = ledgerOf(
  deposit(DAY, 9000),
  buy(DAY, 'A', 10, 100),
  buy(DAY, 'B', 50, 100),
  buy(DAY, 'C', 1, 100),
);
const quotes = [quoteOf('A', DAY, 110), quoteOf('B', DAY, 99), quoteOf('C', DAY, 120)];
const { holdings } = appraise(ledger, DAY, quotes).valuation;

it.each([
  ['value', false, 'BAC'],
  ['gain', false, 'ACB'],
  ['gainPct', false, 'CAB'],
  ['symbol', false, 'ABC'],
  ['symbol', true, 'CBA'],
] as const)('orders by %s, reversed: %s', (order, reversed, expected) => {
  const symbols = orderHoldings(holdings, order, reversed).map((holding) => holding.symbol);
  expect(symbols.join('')).toBe(expected);
});
