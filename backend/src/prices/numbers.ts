export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

/** Rounded to 15 digits, so that 7.07 pence is 0.0707 and not 0.07070000000000001. */
export const rescaled = (price: number, factor: number): number => Number((price * factor).toPrecision(15));
