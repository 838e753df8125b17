import { useEffect, useState } from 'react';
import type { Sliced } from '@/lib/slices';
import { inSlices } from '@/services/inSlices';

/** Drawing progress takes time from the work. */
const SMALLEST_STEP = 0.15;

interface SlicedResult<Result> {
  /** That of the work before, while `isWorking`. */
  value: Result | undefined;
  isWorking: boolean;
  fraction: number;
}

/** Runs long work between frames, and starts again whenever `start` is another function. */
export function useSliced<Result>(start: (() => Sliced<Result>) | null): SlicedResult<Result> {
  const [done, setDone] = useState<{ start: unknown; value: Result } | { error: unknown }>();
  const [progress, setProgress] = useState<{ start: unknown; fraction: number }>();
  useEffect(() => {
    if (!start) return;
    const job = new AbortController();
    let shown = 0;
    function onProgress(fraction: number): void {
      if (fraction - shown >= SMALLEST_STEP) setProgress({ start, fraction: (shown = fraction) });
    }
    inSlices(start(), { signal: job.signal, onProgress }).then(
      (value) => value !== null && setDone({ start, value }),
      (error: unknown) => setDone({ error }),
    );
    return () => job.abort();
  }, [start]);

  if (done && 'error' in done) throw done.error;
  return {
    value: start ? done?.value : undefined,
    isWorking: start !== null && done?.start !== start,
    fraction: progress?.start === start ? progress.fraction : 0,
  };
}
