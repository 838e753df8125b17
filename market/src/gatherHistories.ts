import { MarketError } from './marketData';
import { symbolFailureSchema, type HistoryBatch, type HistoryUpdate } from './schemas';

const AT_ONCE = 4;
/** About 9 MB of JSON at most, so that a reply is read well within a call's time. */
const MAX_DAYS = 200_000;
const MAX_MS = 3000;

/**
 * Answers `histories` by calls of `history`. It starts no more once the batch is large or late, or after a failure
 * that is not one symbol's own. That failure is thrown only if there is nothing to show for the others.
 */
export async function gatherHistories(
  symbols: readonly string[],
  historyOf: (symbol: string) => Promise<HistoryUpdate>,
): Promise<HistoryBatch> {
  const batch: HistoryBatch = { histories: [], failures: [] };
  const waiting = [...symbols];
  const stops: unknown[] = [];
  const deadline = Date.now() + MAX_MS;
  let days = 0;

  async function work(): Promise<void> {
    while (waiting.length > 0 && stops.length === 0 && days < MAX_DAYS && Date.now() < deadline) {
      const symbol = waiting.shift()!;
      try {
        const found = await historyOf(symbol);
        days += found.dates.length;
        batch.histories.push(found);
      } catch (error) {
        const { code, message } = error as MarketError;
        const failure =
          error instanceof MarketError && symbolFailureSchema.safeParse({ symbol, code, message }).data;
        if (failure) batch.failures.push(failure);
        else stops.push(error);
      }
    }
  }

  await Promise.all(Array.from({ length: AT_ONCE }, work));
  if (stops.length > 0 && batch.histories.length + batch.failures.length === 0) throw stops[0];
  return batch;
}
