import { buy, deposit, rename } from '../ledger/testing/build';
import { contextOf, flatHistory, quoteOf, SYMBOL } from '../splits/testing/market';
import { lookAt, staleSymbols } from './staleSymbols';

const DAY = '2024-01-02';
const rows = [
  deposit(DAY, 100),
  buy(DAY, 'OLD', 1, 1),
  buy(DAY, 'OTHER', 1, 1),
  rename('2024-03-01', 'OLD', SYMBOL),
];
const facts = { history: flatHistory(1, []), quote: quoteOf(1) };
const dismissals = [];

test.each([
  ['a new price', rows, { ...facts, quote: quoteOf(2) }, []],
  ['a deposit', [...rows, deposit(DAY, 1)], facts, []],
  ['a trade', [...rows, buy(DAY, 'OTHER', 1, 1)], facts, ['OTHER']],
  ['a new history', rows, { ...facts, history: flatHistory(1, []) }, [SYMBOL, 'OLD']],
  ['a new trading day', rows, { ...facts, quote: quoteOf(1, '2024-07-01') }, [SYMBOL, 'OLD']],
])('%s makes only the symbols that it concerns stale', (_, laterRows, laterFacts, stale) => {
  const symbols = [SYMBOL, 'OLD', 'OTHER'];
  const later = contextOf(laterRows, laterFacts, dismissals);
  expect(
    staleSymbols(lookAt(symbols, contextOf(rows, facts, dismissals)), lookAt(symbols, later), later),
  ).toEqual(stale);
});
