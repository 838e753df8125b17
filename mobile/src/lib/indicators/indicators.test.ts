import fc from 'fast-check';
import { bollinger } from './bollinger';
import { ema } from './ema';
import { indicatorLines } from './indicatorLines';
import { kdj } from './kdj';
import { macd } from './macd';
import { rsi } from './rsi';
import { checkParameters, INDICATOR_NAMES, INDICATOR_PARAMETERS, USUAL_INDICATORS } from './settings';

const flatBars = (closes: number[]) => closes.map((c) => ({ h: c, l: c, c }));
const prices = fc.array(fc.double({ min: 0.01, max: 1e6, noNaN: true }), { maxLength: 80 });
const seeded = { seed: 7, numRuns: 50 };

test('an EMA starts from a simple mean', () => {
  expect(ema([1, 2, 3, 6, 8], 3)).toEqual([null, null, 2, 4, 6]);
});

test("RSI smooths gains and losses Wilder's way", () => {
  // Gains 3 and 0, losses 0 and 1: 1.5 against 0.5. A loss of 1 then makes it 0.75 against 0.75.
  expect(rsi([10, 13, 12, 11], 2)).toEqual([null, null, 75, 50]);
});

test('RSI is 100 with no losses and 0 with no movement', () => {
  expect([rsi([1, 2, 3], 2)[2], rsi([5, 5, 5], 2)[2]]).toEqual([100, 0]);
});

test('Bollinger bands use the population deviation', () => {
  const { upper, middle, lower } = bollinger([2, 4, 4, 4, 5, 5, 7, 9], 8, 2);
  expect([upper[7], middle[7], lower[7], middle[6]]).toEqual([9, 5, 1, null]);
});

test('MACD gives nothing until its signal exists', () => {
  const lines = macd([1, 2, 3, 4, 5], 2, 3, 2);
  expect(lines.macd).toEqual([null, null, null, 0.5, 0.5]);
  expect(lines.histogram).toEqual([null, null, null, 0, 0]);
});

test('KDJ starts from 50, stays there in a flat window, and lets J pass 100', () => {
  expect(kdj(flatBars([5, 5]), 2, 3, 3)).toEqual({ k: [null, 50], d: [null, 50], j: [null, 50] });
  expect(kdj(flatBars([1, 2, 3]), 2, 3, 3).j[2]).toBeCloseTo(107.4074, 4);
});

test.each(INDICATOR_NAMES)('%s never looks ahead, and gives a finite value or null for every bar', (name) => {
  const { values } = USUAL_INDICATORS[name];
  const property = fc.property(prices, (closes) => {
    const whole = indicatorLines(name, values, flatBars(closes));
    const earlier = indicatorLines(name, values, flatBars(closes.slice(0, -1)));
    whole.forEach((line, index) => {
      expect(line.values).toHaveLength(closes.length);
      expect(line.values.every((value) => value === null || Number.isFinite(value))).toBe(true);
      expect(line.values.slice(0, -1)).toEqual(earlier[index]!.values);
    });
  });
  fc.assert(property, seeded);
});

test.each(INDICATOR_NAMES)('%s at its longest periods is settled after the lead-in', (name) => {
  const longest = INDICATOR_PARAMETERS[name].map(({ max }) => max);
  const closes = Array.from(
    { length: 4001 },
    (_, day) => 100 + 20 * Math.sin(day / 40) + 3 * Math.sin(day * 1.7),
  );
  const bars = flatBars(closes).map((bar, index) => (index < 4000 ? { ...bar, leadIn: true as const } : bar));
  const settled = indicatorLines(name, longest, bars);

  indicatorLines(name, longest, bars.slice(-1001)).forEach((line, index) => {
    expect(line.values).toEqual([expect.closeTo(settled[index]!.values[0]!, 2)]);
  });
});

test('periods are whole and in range, and the slow one is longer than the fast', () => {
  expect(checkParameters('bollinger', [20.5, 2.5])).toEqual(['outOfRange', null]);
  expect(checkParameters('ema', [NaN])).toEqual(['outOfRange']);
  expect(checkParameters('macd', [26, 12, 0])).toEqual([null, 'slowNotAboveFast', 'outOfRange']);
});
