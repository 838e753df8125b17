import type { Sliced } from '@/lib/slices';

const SLICE_MS = 25;

interface Options {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Does the work with pauses in which the screen draws and hears touches. Null once `signal` aborts. */
export function inSlices<Result>(
  work: Sliced<Result>,
  options?: Omit<Options, 'signal'> & { signal?: never },
): Promise<Result>;
export function inSlices<Result>(work: Sliced<Result>, options: Options): Promise<Result | null>;
export async function inSlices<Result>(
  work: Sliced<Result>,
  { signal, onProgress }: Options = {},
): Promise<Result | null> {
  let pauseAt = performance.now() + SLICE_MS;
  while (!signal?.aborted) {
    const slice = work.next();
    if (slice.done) return slice.value;
    if (performance.now() < pauseAt) continue;
    onProgress?.(slice.value);
    await new Promise((resume) => setTimeout(resume));
    pauseAt = performance.now() + SLICE_MS;
  }
  return null;
}
