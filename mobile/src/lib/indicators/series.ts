/** One value for each bar, null until the indicator has enough bars behind it. */
export type Series = (number | null)[];

export function emptySeries(length: number): Series {
  return new Array<number | null>(length).fill(null);
}

export function mean(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** The `period` values that end at `index`. */
export function windowAt(values: readonly number[], index: number, period: number): number[] {
  return values.slice(index - period + 1, index + 1);
}

/** Starts at index `first` from the mean of the period that ends there, then moves `weight` of the way to each value. */
export function smooth(
  values: readonly number[],
  period: number,
  weight: number,
  first = period - 1,
): Series {
  const result = emptySeries(values.length);
  if (first >= values.length) return result;
  let average = mean(windowAt(values, first, period));
  result[first] = average;
  for (let index = first + 1; index < values.length; index++) {
    average += (values[index]! - average) * weight;
    result[index] = average;
  }
  return result;
}
