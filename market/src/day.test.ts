import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, daysBetween, indexOnOrAfter, indexOnOrBefore, isDay, weekdaysBetween } from './day';

test('only real calendar days are days', () => {
  assert.deepEqual(['2024-02-29', '2025-02-29', '2025-13-01', '2025-1-1'].map(isDay), [
    true,
    false,
    false,
    false,
  ]);
});

test('a clock change does not shorten a day', () => {
  assert.equal(addDays('2025-03-08', 2), '2025-03-10');
  assert.equal(daysBetween('2024-01-01', '2025-01-01'), 366);
});

test('a weekend holds no weekdays', () => {
  assert.equal(weekdaysBetween('2020-03-20', '2020-03-22'), 0);
  assert.equal(weekdaysBetween('2020-03-20', '2020-03-23'), 1);
  assert.equal(weekdaysBetween('2020-03-30', '2020-03-16'), -10);
});

test('a day between two others finds the earlier', () => {
  const days = ['2020-03-20', '2020-03-23'];
  assert.deepEqual(
    ['2020-03-19', '2020-03-22', '2020-03-23'].map((day) => indexOnOrBefore(days, day)),
    [-1, 0, 1],
  );
});

test('or the later, which past the end is the length', () => {
  const days = ['2020-03-20', '2020-03-23'];
  assert.deepEqual(
    ['2020-03-19', '2020-03-20', '2020-03-22', '2020-03-24'].map((day) => indexOnOrAfter(days, day)),
    [0, 0, 1, 2],
  );
});
