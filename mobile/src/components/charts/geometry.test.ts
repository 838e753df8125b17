import fc from 'fast-check';
import { horizontalScale, thin, verticalScale } from './geometry';

const panel = (values, extra = {}) => ({ series: [{ label: 'a', values }], formatValue: String, ...extra });

test('thinning keeps both ends, the peak and the trough, in order', () => {
  const series = fc.array(fc.integer(), { minLength: 1, maxLength: 3000, size: 'max' });
  fc.assert(
    fc.property(series, (values) => {
      const kept = thin(values, 50);
      const keptValues = kept.map((index) => values[index]);
      expect([kept[0], kept.at(-1)]).toEqual([0, values.length - 1]);
      expect(keptValues).toContain(Math.max(...values));
      expect(keptValues).toContain(Math.min(...values));
      expect(kept).toEqual([...new Set(kept)].sort((a, b) => a - b));
      expect(kept.length).toBeLessThanOrEqual(202);
    }),
    { seed: 1 },
  );
});

test('thinning keeps a gap a gap', () => {
  const values = Array.from({ length: 1000 }, (_, index) => (index === 503 ? NaN : index));
  expect(thin(values, 10)).toEqual(expect.arrayContaining([502, 503, 504]));
});

test('the crosshair snaps to the nearest real point', () => {
  const across = horizontalScale(3, { positions: [0, 10, 100] }, 0, 100);
  expect([-5, 4, 6, 54, 56, 400].map(across.indexAt)).toEqual([0, 0, 1, 1, 2, 2]);
});

test('ticks are round, on a flat line and on a log scale too', () => {
  expect(verticalScale(panel([22_400, 26_070]), 0, 100).ticks).toEqual([
    22_000, 23_000, 24_000, 25_000, 26_000, 27_000,
  ]);
  expect(verticalScale(panel([100, 100]), 0, 100).ticks).toContain(100);
  expect(verticalScale(panel([9_000, 60_000], { log: true }), 0, 100).ticks).toEqual([
    10_000, 20_000, 50_000,
  ]);
});
