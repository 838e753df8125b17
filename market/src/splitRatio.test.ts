import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSameRatio, nearestSplitRatio, ratioFactor, ratioOfFactor } from './splitRatio';

test('a ratio is new shares to old', () => {
  assert.deepEqual(['4:1', '1:10', '3:2'].map(ratioFactor), [4, 0.1, 1.5]);
  assert.equal(isSameRatio('8:2', '4:1'), true);
  assert.equal(isSameRatio('1:4', '4:1'), false);
});

test('a stated factor becomes its simplest ratio', () => {
  assert.deepEqual([2, 1.5, 0.333333, 0.033333, 1.05, 7.000007].map(ratioOfFactor), [
    '2:1',
    '3:2',
    '1:3',
    '1:30',
    '21:20',
    '7:1',
  ]);
});

test('a stated factor of one, zero or nonsense is no split', () => {
  assert.deepEqual([1, 0, -2, NaN, Infinity].map(ratioOfFactor), [null, null, null, null, null]);
});

test('an observed factor finds the split near it', () => {
  const nearest = (factor: number) => nearestSplitRatio(factor, 0.1);
  assert.deepEqual([3.9, 0.251, 1.49, 19.4, 28].map(nearest), ['4:1', '1:4', '3:2', '20:1', '28:1']);
});

test('an ordinary price move is no split', () => {
  const nearest = (factor: number) => nearestSplitRatio(factor, 0.1);
  assert.deepEqual([1, 1.15, 0.9, 1.7, 0, NaN].map(nearest), [null, null, null, null, null, null]);
});
