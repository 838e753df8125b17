import type { Change, CollectionName, Collections, Records } from './collections';
import { DEFAULT_SETTINGS, type Settings } from './settings';

export interface Identified {
  id: string;
}

const NO_COLLECTIONS: Collections = {
  watchlists: [],
  watchItems: [],
  transactions: [],
  dismissals: [],
  splitAnswers: [],
  repeats: [],
  targets: [],
  trackerEntries: [],
  setups: [],
  reports: [],
};

export const COLLECTION_NAMES = Object.keys(NO_COLLECTIONS) as CollectionName[];
export const NO_RECORDS: Records = { ...NO_COLLECTIONS, settings: DEFAULT_SETTINGS };

/** Stored records lack empty collections, and whatever was added to the app after they were written. */
export function withDefaults(stored: Partial<Collections> & { settings?: Partial<Settings> }): Records {
  return { ...NO_COLLECTIONS, ...stored, settings: { ...DEFAULT_SETTINGS, ...stored.settings } };
}

function applyToCollection(
  before: readonly Identified[],
  name: CollectionName,
  changes: readonly Change[],
): readonly Identified[] {
  const removed = new Set<string>();
  const pending = new Map<string, Identified>();
  for (const change of changes) {
    for (const id of change.remove?.[name] ?? []) {
      removed.add(id);
      pending.delete(id);
    }
    for (const record of change.put?.[name] ?? []) pending.set(record.id, record);
  }
  if (removed.size === 0 && pending.size === 0) return before;

  const kept = removed.size === 0 ? before : before.filter((record) => !removed.has(record.id));
  const updated = kept.map((record) => {
    const replacement = pending.get(record.id);
    if (!replacement) return record;
    pending.delete(record.id);
    return replacement;
  });
  return updated.concat([...pending.values()]);
}

/**
 * Applies changes in order, in one pass over each collection that they touch. The others keep their identity.
 * A replaced record keeps its place and a new one goes last.
 */
export function applyChanges(records: Records, changes: readonly Change[]): Records {
  const collections = COLLECTION_NAMES.map((name) => [name, applyToCollection(records[name], name, changes)]);
  const settings = changes.reduce(
    (current, change) => (change.settings ? { ...current, ...change.settings } : current),
    records.settings,
  );
  return { ...Object.fromEntries(collections), settings };
}

/** The change that takes `change` back. `records` are the ones that it is about to be applied to. */
export function reverseOf(change: Change, records: Records): Change {
  const put: Record<string, readonly Identified[]> = {};
  const remove: Record<string, string[]> = {};
  for (const name of COLLECTION_NAMES) {
    const added = new Set(change.put?.[name]?.map((record) => record.id));
    const touched = new Set([...added, ...(change.remove?.[name] ?? [])]);
    if (touched.size === 0) continue;
    const existing: readonly Identified[] = records[name];
    const originals = existing.filter((record) => touched.has(record.id));
    for (const original of originals) added.delete(original.id);
    put[name] = originals;
    remove[name] = [...added];
  }
  const settings = Object.entries(records.settings).filter(([key]) => key in (change.settings ?? {}));
  return { put, remove, ...(change.settings && { settings: Object.fromEntries(settings) }) };
}
