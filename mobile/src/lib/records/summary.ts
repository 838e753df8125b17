import { COLLECTION_NAMES, type Identified } from './changes';
import type { Change, CollectionName } from './collections';
import type { Settings } from './settings';

/** A record's plain fields: enough to name it, whatever has become of it since. */
type Sketch = Record<string, string | number | boolean>;

export interface SummaryPart {
  collection: CollectionName;
  action: 'added' | 'edited' | 'removed';
  count: number;
  first: Sketch;
  /** The first as it was before an edit. */
  was?: Sketch;
}

/** What a change did, in a size that does not depend on the change's. */
export interface ChangeSummary {
  currency: string;
  parts: SummaryPart[];
  settings?: Partial<Settings>;
}

const FREE_TEXT = ['id', 'note', 'text'];

function sketchOf(record: Identified): Sketch {
  const plain = Object.entries(record).filter(
    ([key, value]) => typeof value !== 'object' && !FREE_TEXT.includes(key),
  );
  return Object.fromEntries(plain);
}

function partsOf(collection: CollectionName, change: Change, reverse: Change): SummaryPart[] {
  const put: readonly Identified[] = change.put?.[collection] ?? [];
  const originals = new Map<string, Identified>(
    reverse.put?.[collection]?.map((record) => [record.id, record]),
  );
  const putIds = new Set(originals.size > 0 ? put.map(({ id }) => id) : []);
  const removedIds = change.remove?.[collection]?.filter((id) => originals.has(id) && !putIds.has(id)) ?? [];
  const byAction = {
    added: put.filter(({ id }) => !originals.has(id)),
    edited: put.filter(({ id }) => originals.has(id)),
    removed: removedIds.map((id) => originals.get(id)!),
  };
  return (['added', 'edited', 'removed'] as const).flatMap((action) => {
    const [first] = byAction[action];
    if (!first) return [];
    const part = { collection, action, count: byAction[action].length, first: sketchOf(first) };
    return action === 'edited' ? { ...part, was: sketchOf(originals.get(first.id)!) } : part;
  });
}

/** Undefined for a change that touches nothing. */
export function summarize(change: Change, reverse: Change, currency: string): ChangeSummary | undefined {
  const parts = COLLECTION_NAMES.flatMap((collection) => partsOf(collection, change, reverse));
  const before = new Map(Object.entries(reverse.settings ?? {}));
  const settings = Object.entries(change.settings ?? {}).filter(([key, value]) => before.get(key) !== value);
  if (settings.length > 0) return { currency, parts, settings: Object.fromEntries(settings) };
  return parts.length > 0 ? { currency, parts } : undefined;
}
