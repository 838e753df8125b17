import { addDays } from '@stock-research/market/day';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readPriceFile } from './priceFile';

const day = (row: number) => addDays('2024-01-01', row);
const repeat = (count: number, row: string | number) => Array(count).fill(row);
const file = (header: string, rows: unknown[]) =>
  [`Date,${header}`, ...rows.map((row, index) => `${day(index)},${row}`)].join('\n');
const read = (header: string, rows: unknown[], splits?) =>
  readPriceFile(file(header, rows), 'daily', '2026-01-01', splits);
const cents = (prices: number[]) => prices.map((price) => Number(price.toFixed(2)));

describe('suspected splits', () => {
  test('400 until a day and 100 from then is a suspected 4:1, served as written', () => {
    const { close, splits, suspectedSplits } = read('Close', [400, 400, 100, 100]);
    assert.deepEqual([close, splits], [[400, 400, 100, 100], null]);
    assert.deepEqual(suspectedSplits, [{ date: day(2), ratio: '4:1' }]);
  });

  for (const [name, after, ratio] of [
    ['a third, however busy', '33,9000', '3:1'],
    ['a rise to ten times', '1010,1000', '1:10'],
    ['a half on a quiet day', '51,2000', '2:1'],
    ['a half in a rush of trading', '51,9000', undefined],
    ['a fall of 3:2 on a quiet day', '66,1500', '3:2'],
    ['a fall of 3:2 in a rush of trading', '66,9000', undefined],
    ['a rise of 3:2', '150,1000', undefined],
    ['a fall between 3:2 and 1.75', '60,1000', undefined],
  ]) {
    test(`${name} is ${ratio ?? 'a real move'}`, () => {
      const { suspectedSplits } = read('Close,Volume', [...repeat(25, '100,1000'), after]);
      assert.equal(suspectedSplits[0]?.ratio, ratio);
    });
  }

  test('without volumes a half is suspected, and 3:2 is not', () => {
    assert.deepEqual(read('Close', [150, 100, 50]).suspectedSplits, [{ date: day(2), ratio: '2:1' }]);
  });

  test('a file that lists its splits has no suspects', () => {
    assert.deepEqual(read('Close,Stock Splits', ['400,0', '100,0']).suspectedSplits, []);
  });
});

describe('splits', () => {
  test('a fall that a listed dividend explains is a dividend alone', () => {
    const prices = read('Close,Adj Close,Dividends', ['100,50,0', '100,50,0', '50,50,50', '50,50,0']);
    assert.deepEqual([prices.splits, prices.suspectedSplits], [null, []]);
    assert.deepEqual([prices.dividends, prices.close[0]], [[{ date: day(2), amount: 50 }], 100]);
  });

  test('one last row proves neither a split nor a dividend, and is only suspected', () => {
    const prices = read('Close,Adj Close', ['100,100', '100,100', '1,100']);
    assert.deepEqual([prices.splits, prices.dividends, prices.close], [null, [], [100, 100, 1]]);
    assert.deepEqual(prices.suspectedSplits, [{ date: day(2), ratio: '100:1' }]);
  });

  test('nor does one row in the middle', () => {
    const prices = read('Close,Adj Close', ['100,100', '100,100', '80,100', '100,100', '100,100']);
    assert.deepEqual([prices.splits, prices.dividends], [null, []]);
  });

  test('closes that jump beside Stock Splits are as traded, and so are their dividends', () => {
    const prices = read('Close,Dividends,Stock Splits', ['400,0,0', '396,4,0', '99,0,4']);
    assert.deepEqual(
      [prices.close, cents(prices.adjClose)],
      [
        [100, 99, 99],
        [99, 99, 99],
      ],
    );
    assert.deepEqual(prices.dividends, [{ date: day(1), amount: 4 }]);
  });

  test('a file may count one of its splits and not the next', () => {
    assert.deepEqual(read('Close,Stock Splits', ['400,0', '400,2', '100,4']).close, [100, 100, 100]);
  });

  test('an adjusted close that jumps with the close is adjusted with it', () => {
    assert.deepEqual(read('Close,Adj Close,Stock Splits', ['400,360,0', '100,90,4']).adjClose, [90, 90]);
  });

  test('a given split adjusts closes that jump, and leaves those that do not', () => {
    const splits = [{ date: day(1), ratio: '4:1' }];
    for (const first of [400, 100]) {
      const prices = read('Close', [first, 100, 10], splits);
      assert.deepEqual([prices.close, prices.splits], [[100, 100, 10], splits]);
      assert.deepEqual(prices.suspectedSplits, [{ date: day(2), ratio: '10:1' }]);
    }
  });

  test('a given split that the file also has counts once', () => {
    const prices = read('Close,splitFactor', ['400,1', '100,4', '100,1'], [{ date: day(2), ratio: '4:1' }]);
    assert.deepEqual([prices.close, prices.splits.length], [[100, 100, 100], 1]);
  });
});

describe('pence for pounds', () => {
  test('1 for three days among 100s is rescaled and noted', () => {
    const prices = read('Close,Adj Close,High', ['100,90,101', ...repeat(3, '1,0.9,101'), '100,90,101']);
    assert.deepEqual(
      [prices.close, prices.adjClose, prices.high],
      [repeat(5, 100), repeat(5, 90), repeat(5, 101)],
    );
    assert.deepEqual([prices.splits, prices.suspectedSplits, prices.dividends], [null, [], []]);
    assert.match(prices.notes[0], /2024-01-02 to 2024-01-04 are 100 times off/);
  });

  test('runs either way, and side by side, come to the unit of the days around them', () => {
    assert.deepEqual(
      read('Close', [7, 707, 707, 7, 690, 690, 7, 0.07, 7]).close,
      [7, 7.07, 7.07, 7, 6.9, 6.9, 7, 7, 7],
    );
  });

  test('a jump that never comes back is only suspected', () => {
    const prices = read('Close', [100, 1, 1, 1, 100, 1, 1]);
    assert.deepEqual(prices.close, [100, 1, 1, 1, 1, 1, 1]);
    assert.deepEqual(prices.suspectedSplits, [{ date: day(1), ratio: '100:1' }]);
  });
});

describe('dividends', () => {
  test('100 falling to 95 with a dividend of 5 is no loss', () => {
    assert.deepEqual(read('Close,Dividends', ['100,0', '95,5']).adjClose, [95, 95]);
  });

  test('beside Dividends and Stock Splits the close counts them, and is undone', () => {
    const prices = read('Close,Dividends,Stock Splits', ['90,0,0', '90,5,0', '90,5,0']);
    assert.deepEqual(
      [cents(prices.close), prices.adjClose],
      [
        [100, 95, 90],
        [90, 90, 90],
      ],
    );
    assert.deepEqual([prices.dividends.length, prices.dividendsDerived], [2, undefined]);
  });

  test('a file with an adjusted close alone cannot tell of dividends', () => {
    assert.equal(read('Adj Close', [90, 91]).dividends, null);
  });

  test('a worked-out dividend is marked, and is per share as paid', () => {
    const prices = read('Close,Adj Close', ['200,99', '198,99', '198,99', '99,99', '99,99']);
    assert.deepEqual([prices.dividends, prices.dividendsDerived], [[{ date: day(1), amount: 2 }], true]);
  });

  test('a dividend as large as the price is refused', () => {
    assert.throws(() => read('Close,Dividends', ['7,0', '7,14']), /dividend of 2024-01-02 .* one unit/);
  });

  test('however a file is rounded, its dividends are found and no others', () => {
    const ROUNDINGS: Record<string, [write: (value: number) => unknown, error: number]> = {
      float: [Math.fround, 0],
      sixDecimals: [(value) => Math.fround(value).toFixed(6), 0],
      sixDigits: [(value) => value.toPrecision(6), 0.002],
      cents: [(value) => value.toFixed(2), 0.02],
    };
    const moves = fc.array(fc.integer({ min: -20, max: 20 }), { minLength: 150, maxLength: 150 });
    fc.assert(
      fc.property(moves, fc.constantFrom(...Object.keys(ROUNDINGS)), (steps, rounding) => {
        const [write, error] = ROUNDINGS[rounding];
        let price = 6000;
        const close = steps.map((step) => (price += step) / 100);
        const factor = (row: number) =>
          [40, 100].reduce((all, paid) => (row < paid ? all * (1 - 0.485 / close[paid - 1]) : all), 1);
        const rows = close.map((value, row) => [write(value), write(value * factor(row))]);
        const { dividends } = read('Close,Adj Close', rows);
        assert.deepEqual(
          dividends.map(({ date }) => date),
          [day(40), day(100)],
        );
        for (const { amount } of dividends) assert.ok(Math.abs(amount - 0.485) <= error, String(amount));
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
