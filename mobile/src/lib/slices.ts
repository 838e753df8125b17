/** Long work that can be paused. It yields the fraction done, and returns its result. */
export type Sliced<Result> = Generator<number, Result, void>;

export function finish<Result>(work: Sliced<Result>): Result {
  for (let slice = work.next(); ; slice = work.next()) if (slice.done) return slice.value;
}

/** Runs `work` as the stretch of a larger work between two fractions. */
export function* within<Result>(from: number, to: number, work: Sliced<Result>): Sliced<Result> {
  for (let slice = work.next(); ; slice = work.next()) {
    if (slice.done) return slice.value;
    yield from + (to - from) * slice.value;
  }
}

/** A map that can pause after each item. */
export function* eachSliced<Item, Result>(
  items: readonly Item[],
  map: (item: Item, index: number) => Result,
): Sliced<Result[]> {
  const results: Result[] = [];
  for (const item of items) yield results.push(map(item, results.length)) / items.length;
  return results;
}

const BATCH_SIZE = 500;

/** A map for many cheap items, which can pause after every few hundred. */
export function* inBatches<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Result,
): Sliced<Result[]> {
  const results: Result[] = [];
  for (const item of items)
    if (results.push(map(item)) % BATCH_SIZE === 0) yield results.length / items.length;
  return results;
}
