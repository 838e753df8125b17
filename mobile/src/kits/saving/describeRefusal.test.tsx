import { replay } from '@/lib/ledger';
import { buy, deposit, refused, sell } from '@/lib/ledger/testing/build';
import { describeLedgerRefusal, describeRefusal } from './describeRefusal';

const refusalOf = (...transactions: Parameters<typeof replay>[0]) =>
  describeLedgerRefusal(refused(replay(transactions, 'USD')), 'USD');

test('a buy that cash cannot cover is named with its shortfall', () => {
  expect(refusalOf(deposit('2024-01-02', 500), buy('2024-01-03', 'ALFA', 10, 100))).toBe(
    'Not enough cash: the buy of 10 ALFA on 3 Jan 2024 would be $500.00 short, with $500.00 available.',
  );
});

test('a sell of more than is held is named with its shortfall', () => {
  expect(refusalOf(sell('2024-01-03', 'ALFA', 2.5, 100))).toBe(
    'Not enough shares: the sell of 2.5 ALFA on 3 Jan 2024 would be 2.5 short, with 0 held.',
  );
});

test('an invalid record is counted from one', () => {
  expect(
    describeRefusal({ code: 'invalidRecord', collection: 'transactions', index: 4, field: 'price' }),
  ).toBe('Transaction number 5 has no valid “price”.');
});
