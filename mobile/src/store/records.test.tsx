import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { backendAddress, definePreference, replacePreferences } from './preferences';
import { nextSeq } from '@/lib/records/fields';
import { commit, getLedger, getRecords, useRecords } from './records';
import { resetStore } from './testing/resetStore';

const deposit = (id: string, amount: string) => ({
  put: {
    transactions: [
      { id, seq: nextSeq(getRecords().transactions), type: 'deposit' as const, date: '2024-01-02', amount },
    ],
  },
});

beforeEach(() => resetStore());

test('a save reaches the screen and the ledger, and so does its undo', () => {
  const { result } = renderHook(() => useRecords((records) => records.transactions.length));
  let saved!: ReturnType<typeof commit>;
  act(() => void (saved = commit(deposit('a', '100'))));
  expect([result.current, getLedger().current.cash.toString(), nextSeq(getRecords().transactions)]).toEqual([
    1,
    '100',
    1,
  ]);

  act(() => void (saved.ok && saved.undo()));
  expect([result.current, getLedger().current.cash.toString()]).toEqual([0, '0']);
});

test('erasing resets preferences but not what belongs to the device', () => {
  const fee = definePreference('fee', z.string(), '0');
  fee.set('5');
  backendAddress.set('https://market.example');
  expect(definePreference('fee', z.string(), '0').get()).toBe('5');

  void replacePreferences({});
  expect([fee.get(), backendAddress.get()]).toEqual(['0', 'https://market.example']);
});

test('a stored preference that no longer fits its schema reads as the fallback', () => {
  definePreference('size', z.string(), '').set('large');
  expect(definePreference('size', z.number(), 3).get()).toBe(3);
});
