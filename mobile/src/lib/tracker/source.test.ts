import type { Trade, Transaction } from '../records/transaction';
import { sourceOf, unloggedTrades } from './source';
import { entry } from './testing/builders';

const buy: Trade = {
  id: 'buy',
  seq: 1,
  date: '2024-02-01',
  type: 'buy',
  symbol: 'ALFA',
  qty: '10',
  price: '100',
  fee: '0',
};
const sell: Trade = { ...buy, id: 'sell', seq: 2, type: 'sell' };
const deposit: Transaction = { id: 'cash', seq: 0, date: '2024-01-01', type: 'deposit', amount: '5000' };
const logged = entry('trade', '2024-02-01', { transactionId: 'buy' });

const statusWith = (change: Partial<Trade>) => sourceOf(logged, { ...buy, ...change }).status;

test('only trades that this strategy has not logged are offered, newest first', () => {
  expect(unloggedTrades([deposit, buy, sell], [logged], 'core')).toEqual([sell]);
  expect(unloggedTrades([deposit, buy, sell], [logged], 'other')).toEqual([sell, buy]);
});

test('a new note, or 100 written as 100.00, is no change', () => {
  expect(statusWith({ note: 'Edited', price: '100.00' })).toBe('unchanged');
});

test.each([
  { qty: '11' },
  { price: '99' },
  { fee: '1' },
  { date: '2024-02-02' },
  { symbol: 'BRVO' },
  { type: 'sell' },
])('the source has changed after %j', (change) =>
  expect(statusWith(change as Partial<Trade>)).toBe('changed'),
);

test('a deleted source is told apart from a typed trade', () => {
  expect(sourceOf(logged, undefined).status).toBe('deleted');
  expect(sourceOf(entry('trade', '2024-02-01'), undefined).status).toBe('typed');
});
