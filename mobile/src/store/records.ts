import { useLayoutEffect, useState } from 'react';
import { create } from 'zustand';
import type { Ledger } from '@/lib/ledger';
import type { ChangeWithBodies, Records } from '@/lib/records/collections';
import { device, RECORDS_AREA } from '@/services/storage';
import type { LoggedChange } from '@/services/storage/changeLog';
import { askToKeepStorage, onOutsideWrite } from '@/services/storage/platform';
import type { Proposal, SaveResult } from '@/services/storage/recordStore';
import { RecordStorage, type StorageState } from '@/services/storage/storage';

export type { LoggedChange };
export type { Refusal, SaveResult } from '@/services/storage/recordStore';

/** Long enough for the save that made it due to have been drawn. */
const CHECKPOINT_DELAY_MS = 2000;

/** The investor's own records, which alone are backed up, restored and erased. */
export const ownStorage = new RecordStorage(device, publish);

/** Every other read and write of records goes through this: the investor's own, or the example's. */
let storage = ownStorage;

export const useStoreState = create<StorageState>(() => storage.read());

export function publish(): void {
  useStoreState.setState(storage.read());
}

/** Shows what other tabs have saved. Records that are lost while the app is open come back from the second copy. */
export function catchUp(): void {
  const wasFaulty = useStoreState.getState().fault !== null;
  storage.records.journal.refresh();
  publish();
  if (!wasFaulty && useStoreState.getState().fault) void storage.mend();
}

onOutsideWrite(RECORDS_AREA, catchUp);

export function switchRecords(other: RecordStorage = ownStorage): void {
  storage = other;
  catchUp();
}

let checkpointTimer: ReturnType<typeof setTimeout> | undefined;
let askedToKeep = false;

function afterSave(): void {
  if (storage !== ownStorage) return;
  if (!askedToKeep) askToKeepStorage();
  askedToKeep = true;
  if (!ownStorage.records.journal.checkpointDue) return;
  checkpointTimer ??= setTimeout(() => {
    checkpointTimer = undefined;
    void ownStorage.checkpoint();
  }, CHECKPOINT_DELAY_MS);
}

function published(result: SaveResult): SaveResult {
  publish();
  if (!result.ok) return result;
  afterSave();
  return { ok: true, undo: () => save(result.undo) };
}

function save(attempt: () => SaveResult): SaveResult {
  catchUp();
  return published(attempt());
}

/**
 * Saves one user action, whole or not at all. Pass a function when the change depends on the records:
 * it gets the very latest, another tab's writes included.
 */
export function commit(change: Proposal): SaveResult {
  return save(() => storage.records.commit(change));
}

/** `commit` for a change that holds reports, whose bodies are stored first. It goes to the records shown at the call. */
export async function commitWithBodies(
  change: ChangeWithBodies | Promise<ChangeWithBodies>,
): Promise<SaveResult> {
  const shown = storage;
  return published(await shown.commitWithBodies(await change));
}

/** Undoes a change in the log, or does an undone one again. A toast's Undo is this too. */
export function revert(logged: LoggedChange): SaveResult {
  return save(() => storage.records.revert(logged));
}

/**
 * While the caller is mounted, a save is refused if another tab has changed a record that it would replace.
 * Every sheet calls it; a form that fills a page has to itself.
 */
export function useOpenForm(): void {
  const [known] = useState(getRecords);
  useLayoutEffect(() => storage.records.openForm(known), [known]);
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
export async function loadReportBody(id: string): Promise<string | null> {
  return (await storage.readBody(id)) ?? null;
}
