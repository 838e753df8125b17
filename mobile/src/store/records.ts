import { create } from 'zustand';
import type { Ledger } from '@/lib/ledger';
import type { Change, Records } from '@/lib/records/collections';
import { keeper, RECORDS_AREA } from '@/services/storage';
import { onOutsideWrite } from '@/services/storage/platform';
import type { KeptState, SaveResult } from '@/services/storage/recordKeeper';

export type { Refusal, SaveResult } from '@/services/storage/recordKeeper';

/** Long enough for the save that made it due to have been drawn. */
const CHECKPOINT_DELAY_MS = 2000;

export const useKeptState = create<KeptState>(() => keeper.read());

/** Runs `action` on the latest stored records, then shows what it left. */
export function publishAfter<Result>(action: () => Result): Result {
  keeper.journal.refresh();
  const result = action();
  useKeptState.setState(keeper.read());
  return result;
}

function catchUp(): void {
  publishAfter(() => undefined);
}

onOutsideWrite(RECORDS_AREA, catchUp);

let checkpointTimer: ReturnType<typeof setTimeout> | undefined;

function scheduleCheckpoint(): void {
  if (!keeper.journal.checkpointDue) return;
  checkpointTimer ??= setTimeout(() => {
    checkpointTimer = undefined;
    publishAfter(() => keeper.journal.checkpointDue && keeper.journal.checkpoint());
  }, CHECKPOINT_DELAY_MS);
}

function save(attempt: () => SaveResult): SaveResult {
  const result = publishAfter(attempt);
  scheduleCheckpoint();
  return result.ok ? { ok: true, undo: () => save(result.undo) } : result;
}

/**
 * Saves one user action, whole or not at all. Pass a function when the change depends on the records:
 * it gets the very latest, another tab's writes included.
 */
export function commit(change: Change | ((records: Records) => Change)): SaveResult {
  catchUp();
  return save(() => keeper.commit(change));
}

/** The selector must return something already in the records, not a new array or object. */
export function useRecords<Selected>(selector: (records: Records) => Selected): Selected {
  return useKeptState((state) => selector(state.records));
}

export function getRecords(): Records {
  return useKeptState.getState().records;
}

export function useLedger(): Ledger {
  return useKeptState((state) => state.ledger);
}

export function getLedger(): Ledger {
  return useKeptState.getState().ledger;
}

/** The entry order for a new record. For several, count up from it. */
export function nextSeq(collection: 'transactions' | 'trackerEntries'): number {
  const entered: readonly { seq: number }[] = getRecords()[collection];
  return entered.reduce((next, { seq }) => (seq < next ? next : seq + 1), 0);
}

/** Null when the body is missing or damaged. */
export function readReportBody(id: string): string | null {
  return keeper.journal.readBody(id) ?? null;
}
