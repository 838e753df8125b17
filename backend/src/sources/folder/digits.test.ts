import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDigits } from './digits';

function read(text: string) {
  const numbers = new Float64Array(1);
  return { end: readDigits(text, 0, numbers, 0), value: numbers[0] };
}

test('up to 19 digits are read to the same number as Number reads them', () => {
  const written = fc.tuple(
    fc.noBias(fc.bigInt(0n, 10n ** 19n - 1n)),
    fc.integer({ min: 1, max: 19 }),
    fc.nat(18),
  );
  fc.assert(
    fc.property(written, ([whole, length, point]) => {
      const digits = String(whole).padStart(19, '0').slice(0, length);
      const text = `${digits.slice(0, point) || 0}.${digits.slice(point)}`;
      assert.deepEqual(read(`${text},`), { end: text.length, value: Number(text) });
    }),
    { seed: 1, numRuns: 20_000 },
  );
});

test('reading stops at a second point, and more digits than it can read exactly are NaN', () => {
  assert.deepEqual(read('1.234.5'), { end: 5, value: 1.234 });
  assert.deepEqual([read('1'.repeat(20)).value, read(`0.${'0'.repeat(22)}1`).value], [NaN, NaN]);
});
