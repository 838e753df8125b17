const POWERS_OF_TEN = Array.from({ length: 23 }, (_, power) => Number(`1e${power}`));
/** A whole number below this still fits a double exactly after one more digit. */
const ROOM_FOR_A_DIGIT = 1e14;
const MAX_EXTRA_DIGITS = 4;
const SPLITTER = 2 ** 27 + 1;
const ZERO = 48;
const POINT = 46;

/** What `a * b` loses to rounding, exactly (Dekker's product). */
function productError(a: number, b: number): number {
  const aHigh = a * SPLITTER - (a * SPLITTER - a);
  const bHigh = b * SPLITTER - (b * SPLITTER - b);
  return aHigh * bHigh - a * b + aHigh * (b - bHigh) + (a - aHigh) * bHigh + (a - aHigh) * (b - bHigh);
}

/**
 * Reads digits with at most one point into `numbers[slot]`, and returns where they end. No digits are 0, and too
 * many are NaN. Cutting each price out for `Number` would be most of the cost of reading a file.
 */
export function readDigits(text: string, start: number, numbers: Float64Array, slot: number): number {
  let leading = 0;
  let extra = 0;
  let extraCount = 0;
  let pointAt = -1;
  let end = start;
  for (; end < text.length; end++) {
    const code = text.charCodeAt(end);
    if (code >= ZERO && code <= ZERO + 9) {
      if (leading < ROOM_FOR_A_DIGIT) {
        leading = leading * 10 + (code - ZERO);
      } else {
        extra = extra * 10 + (code - ZERO);
        extraCount++;
      }
    } else if (code === POINT && pointAt < 0 && end > start) pointAt = end;
    else break;
  }

  const divisor = POWERS_OF_TEN[pointAt < 0 ? 0 : end - pointAt - 1] ?? NaN;
  const shift = extraCount <= MAX_EXTRA_DIGITS ? POWERS_OF_TEN[extraCount]! : NaN;
  // The digits past the fifteenth go into the remainder of the division, so that it is rounded only once.
  const whole = leading * shift;
  const quotient = whole / divisor;
  const remainder =
    whole - quotient * divisor - productError(quotient, divisor) + (productError(leading, shift) + extra);
  numbers[slot] = extraCount === 0 ? quotient : quotient + remainder / divisor;
  return end;
}
