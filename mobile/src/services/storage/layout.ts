/**
 * What is written under each key. Everything but a report's body is sealed.
 *
 *   pointer                              which checkpoint is current, and which keys make up the copy before it
 *   checkpoint.<line>.<number>.<writer>  every record, as of commit <number>
 *   commit.<line>.<number>.<writer>      one user action
 *   report.<length>.<checksum>           a report's body, on its own shelf; version 1 kept it with the rest
 *
 * A line is one unbroken history: a restore starts a new one. A writer is one running app or browser tab,
 * so two tabs never write the same key.
 */
import type { Change, Records } from '@/lib/records/collections';
import { withinBudget, type LoggedChange } from './changeLog';
import type { StoreReader } from './keyValue';
import { checksum, seal, unseal } from './seal';
import { toTables, type Tables } from './tables';

export const POINTER_KEY = 'pointer';
export const FIRST_CHECKPOINT_KEY = 'checkpoint.0.0.first';

/** Records that a restore replaced. They stay until the user brings them back or lets them go. */
export interface SetAside {
  at: string;
  /** The keys of the copy, its checkpoint first. */
  keys: string[];
  size: number;
  transactions: number;
  preferences?: Record<string, unknown>;
  /** They were themselves restored, then changed, and gave way to the undo of that restore. */
  byUndo?: boolean;
}

export interface Pointer {
  version: number;
  /** Rises with every pointer that is not just a later checkpoint. */
  switches: number;
  current: string;
  /** The keys of the copy before, its checkpoint first. */
  previous: string[];
  /** Newest first. */
  setAside?: SetAside[];
  /** The current line began with a backup file. */
  restored?: boolean;
  /** Version 1 only: when a restore set the copy before aside. */
  restoredAt?: string;
}

export function readPointer(store: StoreReader): Pointer | undefined {
  return unseal<Pointer>(store.getString(POINTER_KEY));
}

export function keysSetAside(pointer: Pointer | undefined): string[] {
  return pointer?.setAside?.flatMap(({ keys }) => keys) ?? [];
}

/** The key of each report's body, by the report's id. */
export type BodyKeys = ReadonlyMap<string, string>;

interface StoredRecords {
  put: Tables;
  settings?: Change['settings'];
  bodies: [id: string, key: string][];
}

export interface StoredCommit extends StoredRecords {
  remove?: Change['remove'];
  basis?: string;
  logged?: LoggedChange;
}

export interface StoredCheckpoint extends StoredRecords {
  version: number;
  /** Commits that it already holds, and that may still be in the store. */
  folded: string[];
  log?: LoggedChange[];
}

/** One user action, as the journal takes it. */
export interface Commit {
  change: Change;
  /** Of the reports that it adds. */
  bodyKeys: BodyKeys;
  /** The fingerprint of what it replaces. */
  basis?: string;
  logged?: LoggedChange;
}

/** All that a checkpoint holds. */
export interface Contents {
  version: number;
  records: Records;
  bodyKeys: BodyKeys;
  /** The latest changes, oldest first. */
  log: readonly LoggedChange[];
  /** Commits that the checkpoint already holds. */
  folded: readonly string[];
}

export interface Position {
  key: string;
  line: number;
  number: number;
}

type Kind = 'checkpoint' | 'commit';

export function keyAt(kind: Kind, line: number, number: number, writer: string): string {
  return [kind, line, number, writer].join('.');
}

export function positionOf(key: string): Position {
  const [, line, number] = key.split('.');
  return { key, line: Number(line), number: Number(number) };
}

/** Oldest first, in an order that every tab agrees on. */
export function positionsOf(kind: Kind, keys: readonly string[]): Position[] {
  return keys
    .filter((key) => key.startsWith(`${kind}.`))
    .map(positionOf)
    .sort((a, b) => a.line - b.line || a.number - b.number || (a.key < b.key ? -1 : 1));
}

/** Named by content, so a restore never overwrites a different body, and shares an equal one. */
export function bodyKey(id: string, body: string): string {
  return `report.${body.length}.${checksum(id + body)}`;
}

export const isBodyKey = (key: string): boolean => key.startsWith('report.');
export const isCommitKey = (key: string): boolean => key.startsWith('commit.');
export const isJournalKey = (key: string): boolean => /^(pointer$|checkpoint\.|commit\.)/.test(key);

export function sizeOfBodies(keys: Iterable<string>): number {
  return [...keys].reduce((size, key) => size + Number(key.split('.')[1]), 0);
}

export function sealCommit({ change, bodyKeys, basis, logged }: Commit): string {
  const { put = {}, remove, settings } = change;
  const commit: StoredCommit = { put: toTables(put), remove, settings, bodies: [...bodyKeys], basis, logged };
  return seal(commit);
}

export function sealCheckpoint({ version, records, bodyKeys, log, folded }: Contents): string {
  const { settings, ...collections } = records;
  const checkpoint: StoredCheckpoint = {
    version,
    folded: [...folded],
    put: toTables(collections),
    settings,
    bodies: [...bodyKeys],
    log: withinBudget(log),
  };
  return seal(checkpoint);
}
