import { applyChanges, withDefaults } from '@/lib/records/changes';
import type { Change, Records } from '@/lib/records/collections';
import type { KeyValueStore } from './keyValue';
import {
  positionOf,
  positionsOf,
  type BodyKeys,
  type Position,
  type StoredCheckpoint,
  type StoredCommit,
} from './layout';
import { unseal } from './seal';
import { fromTables } from './tables';

/** A checkpoint with the commits after it, read into memory. */
export interface Copy {
  version: number;
  checkpointKey: string;
  line: number;
  /** The number of the latest commit. */
  head: number;
  records: Records;
  bodyKeys: BodyKeys;
  /** Commits that the checkpoint already holds. */
  folded: readonly string[];
  /** Commits read after the checkpoint. */
  commits: readonly string[];
  /** Those of them that were left out, because they clash with one made in another tab at the same moment. */
  clashes: readonly string[];
  /** Characters in the checkpoint and the commits after it. */
  size: number;
  /** False when a commit is missing or damaged. The copy then ends before it. */
  complete: boolean;
}

export type ChangeTest = (records: Records, change: Change) => boolean;

export function withBodies(bodyKeys: BodyKeys, added: Iterable<[string, string]>, change: Change): BodyKeys {
  const result = new Map(bodyKeys);
  for (const id of change.remove?.reports ?? []) result.delete(id);
  for (const [id, key] of added) result.set(id, key);
  return result;
}

export function keysOf(copy: Copy): string[] {
  return [copy.checkpointKey, ...copy.commits, ...copy.bodyKeys.values()];
}

export function copyOf(
  checkpointKey: string,
  size: number,
  contents: Pick<Copy, 'version' | 'records' | 'bodyKeys' | 'folded'>,
): Copy {
  const { line, number: head } = positionOf(checkpointKey);
  return { ...contents, checkpointKey, line, head, size, commits: [], clashes: [], complete: true };
}

export function unreadCommits(store: KeyValueStore, copy: Copy): Position[] {
  const known = new Set([...copy.folded, ...copy.commits]);
  const unknown = store.getAllKeys().filter((key) => !known.has(key));
  return positionsOf('commit', unknown).filter(({ line }) => line === copy.line);
}

/** Reads the commits that `copy` lacks. Each was checked when it was made, unless its tab had missed another. */
export function advance(store: KeyValueStore, copy: Copy, accepts: ChangeTest): Copy {
  const unread = unreadCommits(store, copy);
  if (unread.length === 0) return copy;

  const next = { ...copy, commits: [...copy.commits], clashes: [...copy.clashes] };
  let pending: Change[] = [];
  let contested = copy.clashes.length > 0;
  for (const { key, number } of unread) {
    const text = store.getString(key) ?? '';
    const stored = unseal<StoredCommit>(text);
    if (!stored || number > next.head + 1) {
      next.complete = false;
      break;
    }
    const change = { put: fromTables(stored.put), remove: stored.remove, settings: stored.settings };
    contested ||= number <= next.head;
    next.head = Math.max(next.head, number);
    next.size += text.length;
    next.commits.push(key);
    if (contested) {
      next.records = applyChanges(next.records, pending);
      pending = [];
      if (!accepts(next.records, change)) {
        next.clashes.push(key);
        continue;
      }
    }
    pending.push(change);
    next.bodyKeys = withBodies(next.bodyKeys, stored.bodies, change);
  }
  return { ...next, records: applyChanges(next.records, pending) };
}

/** Undefined when the checkpoint itself cannot be read. */
export function readCopy(store: KeyValueStore, checkpointKey: string, accepts: ChangeTest): Copy | undefined {
  const text = store.getString(checkpointKey) ?? '';
  const stored = unseal<StoredCheckpoint>(text);
  if (!stored) return undefined;
  const { version, folded, bodies, put, settings } = stored;
  const records = withDefaults({ ...fromTables(put), settings });
  const checkpoint = copyOf(checkpointKey, text.length, {
    version,
    folded,
    records,
    bodyKeys: new Map(bodies),
  });
  return advance(store, checkpoint, accepts);
}
