import assert from 'node:assert/strict';

const RELATIVE_TOLERANCE = 1e-9;
export const MONEY_TOLERANCE = 1e-5;
export const RATIO_TOLERANCE = 1e-9;

export function assertMatches(actual: unknown, expected: unknown, tolerance: number, field: string): void {
  if (typeof expected === 'number' && typeof actual === 'number') {
    const allowed = Math.max(tolerance, RELATIVE_TOLERANCE * Math.abs(expected));
    assert.ok(Math.abs(actual - expected) <= allowed, `${field} is ${actual}, not ${expected}`);
  } else if (expected && actual && typeof expected === 'object') {
    assert.deepEqual(Object.keys(actual).sort(), Object.keys(expected).sort(), field);
    for (const [key, value] of Object.entries(expected)) {
      assertMatches((actual as Record<string, unknown>)[key], value, tolerance, `${field}.${key}`);
    }
  } else {
    assert.equal(actual, expected, `${field} is ${actual}, not ${expected}`);
  }
}
