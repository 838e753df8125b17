import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDateOrders, readClock, readDay } from './dates';

const TODAY = '2026-06-01';
const ordersOf = (...texts: string[]) =>
  findDateOrders(
    texts.map((text, line) => ({ text, line })),
    TODAY,
  );

test('reads the usual spellings of one day', () => {
  const spellings = [
    ...['2024-03-05', '2024/3/5', '20240305', '2024年3月5日', '05.03.2024', '5/3/24', '45356'],
    ...['5 Mar 2024', '05-MAR-24', 'March 5th, 2024', 'Tue, 05 Mar 2024', '5. März 2024', '2024-Mar-05'],
  ];
  for (const text of spellings) assert.equal(readDay(text, 'dmy', TODAY), '2024-03-05', text);
});

test('a time or a zone never moves the day', () => {
  for (const text of ['2024-03-05T23:30:00-08:00', '2024-03-05 00:00:00+11:00', '3/5/2024 11:59 PM']) {
    assert.equal(readDay(text, 'mdy', TODAY), '2024-03-05', text);
  }
});

test('refuses what is not on the calendar', () => {
  for (const text of ['2023-02-29', '2024-13-01', '31/04/2024', '5 Foo 2024', 'Mar 2024', '1709596800', '']) {
    assert.equal(readDay(text, 'dmy', TODAY), null, text);
  }
});

test('a two-digit year is never far in the future', () => {
  assert.equal(readDay('1/2/27', 'dmy', TODAY), '2027-02-01');
  assert.equal(readDay('1/2/62', 'dmy', TODAY), '1962-02-01');
});

test('one date settles the order for the file', () => {
  assert.deepEqual(ordersOf('01/02/2024', '13/02/2024').orders, ['dmy']);
  assert.deepEqual(ordersOf('01/02/2024', '02/13/2024', 'oops').orders, ['mdy']);
});

test('an open order comes with a date that shows the difference', () => {
  assert.deepEqual(ordersOf('01/01/2024', '01/02/2024'), {
    orders: ['dmy', 'mdy'],
    example: { text: '01/02/2024', line: 1 },
  });
  assert.deepEqual(ordersOf('24/01/15').orders, ['dmy', 'ymd']);
});

test('an order that makes no difference is not asked for', () => {
  assert.deepEqual(ordersOf('01/01/2024', '2024-02-03'), { orders: ['dmy'], example: undefined });
});

test('a clock keeps the offset that is written', () => {
  assert.equal(readClock('2024-03-05 09:30:00-05:00'), 'T09:30:00-05:00');
  assert.equal(readClock('2024-03-05T14:30:00.000Z'), 'T14:30:00+00:00');
  assert.equal(readClock('3/5/2024 12:05 AM'), 'T00:05:00');
  assert.equal(readClock('2024-03-05'), null);
});
