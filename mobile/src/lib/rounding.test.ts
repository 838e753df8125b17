import fc from 'fast-check';
import { roundToTotal } from './rounding';

test('three thirds of a dollar show as 33, 33 and 34 cents', () => {
  expect(roundToTotal([1 / 3, 1 / 3, 1 / 3], 2).sort()).toEqual([0.33, 0.33, 0.34]);
});

test('a part that is exactly zero stays zero', () => {
  expect(roundToTotal([1.004, 0], 2, 1.01)).toEqual([1.01, 0]);
});

test('rounded parts add up to the rounded total and move by at most a cent', () => {
  const amounts = fc.array(fc.double({ min: -1e7, max: 1e7, noNaN: true }), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(amounts, (parts) => {
      const rounded = roundToTotal(parts, 2);
      const cents = rounded.reduce((total, part) => total + Math.round(part * 100), 0);
      expect(cents + 0).toBe(Math.round(parts.reduce((a, b) => a + b, 0) * 100) + 0);
      rounded.forEach((part, index) => expect(Math.abs(part - parts[index])).toBeLessThan(0.0101));
    }),
    { seed: 1 },
  );
});
