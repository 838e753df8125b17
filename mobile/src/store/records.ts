import { create } from 'zustand';
import type { Ledger } from '@/lib/ledger';
import type { Change, Records } from '@/lib/records/collections';
import { recordStore, RECORDS_AREA } from '@/services/storage';
import { onOutsideWrite } from '@/services/storage/platform';
import type { StoreState, SaveResult } from '@/services/storage/recordStore';

export type { Refusal, SaveResult } from '@/services/storage/recordStore';

/** Long enough for the save that made it due to have been drawn. */
const CHECKPOINT_DELAY_MS = 2000;

export const useStoreState = create<StoreState>(() => recordStore.read());

/** Runs `action` on the latest stored records, then shows what it left. */
export function publishAfter<Result>(action: () => Result): Result {
  recordStore.journal.refresh();
  const result = action();
  useStoreState.setState(recordStore.read());
  return result;
}

function catchUp(): void {
  publishAfter(() => undefined);
}

onOutsideWrite(RECORDS_AREA, catchUp);

let checkpointTimer: ReturnType<typeof setTimeout> | undefined;

function scheduleCheckpoint(): void {
  if (!recordStore.journal.checkpointDue) return;
  checkpointTimer ??= setTimeout(() => {
    checkpointTimer = undefined;
    publishAfter(() => recordStore.journal.checkpointDue && recordStore.journal.checkpoint());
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
  return save(() => recordStore.commit(change));
}

/** `commit` for a change that holds reports. It resolves once their bodies are stored too. */
export async function commitWithBodies(change: Change): Promise<SaveResult> {
  return commit(change);
}

/** The selector must return something already in the records, not a new array or object. */
export function useRecords<Selected>(selector: (records: Records) => Selected): Selected {
  return useStoreState((state) => selector(state.records));
}

export function getRecords(): Records {
  return useStoreState.getState().records;
}

export function useLedger(): Ledger {
  return useStoreState((state) => state.ledger);
}

export function getLedger(): Ledger {
  return useStoreState.getState().ledger;
}

/** Null when the body is missing or damaged. */
export function readReportBody(id: string): string | null {
  return recordStore.journal.readBody(id) ?? null;
}

/** Null when the body is missing or damaged. */
export async function loadReportBody(id: string): Promise<string | null> {
  return readReportBody(id);
}
