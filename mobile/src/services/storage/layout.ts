/**
 * What is written under each key. Everything but a report's body is sealed.
 *
 *   pointer                              which checkpoint is current, and which keys make up the copy before it
 *   checkpoint.<line>.<number>.<writer>  every record, as of commit <number>
 *   commit.<line>.<number>.<writer>      one user action
 *   report.<length>.<checksum>           a report's body
 *
 * A line is one unbroken history: a restore starts a new one. A writer is one running app or browser tab,
 * so two tabs never write the same key.
 */
import type { Change, Records } from '@/lib/records/collections';
import { checksum, seal } from './seal';
import { toTables, type Tables } from './tables';

export const POINTER_KEY = 'pointer';
export const FIRST_CHECKPOINT_KEY = 'checkpoint.0.0.first';

export interface Pointer {
  version: number;
  /** How often the store has moved to another line. */
  switches: number;
  current: string;
  /** The keys of the copy before, its checkpoint first. */
  previous: string[];
  /** When a restore set that copy aside. Absent when it is merely the checkpoint before. */
  restoredAt?: string;
}

/** The key of each report's body, by the report's id. */
export type BodyKeys = ReadonlyMap<string, string>;

export interface StoredCommit {
  put: Tables;
  remove?: Change['remove'];
  settings?: Change['settings'];
  bodies: [id: string, key: string][];
}

export interface StoredCheckpoint extends StoredCommit {
  version: number;
  /** Commits that it already holds, and that may still be in the store. */
  folded: string[];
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

export function reportsSizeOf(bodyKeys: BodyKeys): number {
  return [...bodyKeys.values()].reduce((size, key) => size + Number(key.split('.')[1]), 0);
}

export function sealCommit({ put = {}, remove, settings }: Change, bodies: BodyKeys): string {
  return seal({ put: toTables(put), remove, settings, bodies: [...bodies] } satisfies StoredCommit);
}

export function sealCheckpoint(
  records: Records,
  bodies: BodyKeys,
  version: number,
  folded: string[],
): string {
  const { settings, ...collections } = records;
  const checkpoint: StoredCheckpoint = {
    version,
    folded,
    put: toTables(collections),
    settings,
    bodies: [...bodies],
  };
  return seal(checkpoint);
}
