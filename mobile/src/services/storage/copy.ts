import { applyChanges, withDefaults } from '@/lib/records/changes';
import type { Change, Records } from '@/lib/records/collections';
import { fingerprint, fingerprintAfter, logWith } from './changeLog';
import type { StoreReader } from './keyValue';
import {
  positionOf,
  positionsOf,
  type BodyKeys,
  type Commit,
  type Contents,
  type Position,
  type StoredCheckpoint,
  type StoredCommit,
} from './layout';
import { unseal } from './seal';
import { fromTables } from './tables';

/** A checkpoint with the commits after it, read into memory. */
export interface Copy extends Contents {
  checkpointKey: string;
  line: number;
  /** The number of the latest commit. */
  head: number;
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

/** What a commit adds besides records. */
export function withCommit(
  copy: Copy,
  { bodyKeys, logged }: Omit<Commit, 'change'>,
): Pick<Copy, 'bodyKeys' | 'log'> {
  return {
    bodyKeys: bodyKeys.size > 0 ? new Map([...copy.bodyKeys, ...bodyKeys]) : copy.bodyKeys,
    log: logged ? logWith(copy.log, logged) : copy.log,
  };
}

/** Those of its reports, and of deleted ones that an undo could bring back. */
export function neededBodies({ records, log, bodyKeys }: Contents): BodyKeys {
  const deleted = log.flatMap(({ wayBack }) => wayBack?.reportIds ?? []);
  const ids = new Set([...records.reports.map(({ id }) => id), ...deleted]);
  return new Map([...bodyKeys].filter(([id]) => ids.has(id)));
}

export function keysOf(copy: Copy): string[] {
  return [copy.checkpointKey, ...copy.commits, ...neededBodies(copy).values()];
}

export function copyOf(checkpointKey: string, size: number, contents: Contents): Copy {
  const { line, number: head } = positionOf(checkpointKey);
  return { ...contents, checkpointKey, line, head, size, commits: [], clashes: [], complete: true };
}

export function unreadCommits(store: StoreReader, copy: Copy): Position[] {
  const known = new Set([...copy.folded, ...copy.commits]);
  const unknown = store.getAllKeys().filter((key) => !known.has(key));
  return positionsOf('commit', unknown).filter(({ line }) => line === copy.line);
}

/** Reads the commits that `copy` lacks. Each was checked when it was made, unless its tab had missed another. */
export function advance(store: StoreReader, copy: Copy, accepts: ChangeTest): Copy {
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
      const overtaken = stored.basis !== undefined && stored.basis !== fingerprint(next.records, change);
      // Two tabs that see a dividend at once both record it, and neither has lost anything.
      if (overtaken && fingerprint(next.records, change) === fingerprintAfter(change)) continue;
      if (overtaken || !accepts(next.records, change)) {
        next.clashes.push(key);
        continue;
      }
    }
    pending.push(change);
    Object.assign(next, withCommit(next, { bodyKeys: new Map(stored.bodies), logged: stored.logged }));
  }
  return { ...next, records: applyChanges(next.records, pending) };
}

/** Undefined when the checkpoint itself cannot be read. */
export function readCopy(store: StoreReader, checkpointKey: string, accepts: ChangeTest): Copy | undefined {
  const text = store.getString(checkpointKey) ?? '';
  const stored = unseal<StoredCheckpoint>(text);
  if (!stored) return undefined;
  const { version, folded, bodies, put, settings, log = [] } = stored;
  const records = withDefaults({ ...fromTables(put), settings });
  const checkpoint = copyOf(checkpointKey, text.length, {
    version,
    folded,
    records,
    log,
    bodyKeys: new Map(bodies),
  });
  return advance(store, checkpoint, accepts);
}
