import type { Change, ChangeWithBodies } from '../../../lib/records/collections';
import { markerIn, type KeyValueStore } from '../keyValue';
import { bodyKey } from '../layout';
import { RecordStore } from '../recordStore';
import { BROWSER_CAPACITY } from '../space';

/** A browser's localStorage: one quota, shared by areas whose keys are prefixed as MMKV prefixes them. */
export class MemoryDisk {
  quota = 5_242_880;

  constructor(readonly items = new Map<string, string>()) {}

  get used(): number {
    let used = 0;
    for (const [key, value] of this.items) used += key.length + value.length;
    return used;
  }

  /** Every write and removal passes here. */
  apply(key: string, value: string | undefined): void {
    if (value === undefined) return void this.items.delete(key);
    const old = this.items.get(key);
    const growth = old === undefined ? key.length + value.length : value.length - old.length;
    if (growth > 0 && this.used + growth > this.quota) throw new Error('Quota exceeded');
    this.items.set(key, value);
  }

  area(name: string): KeyValueStore {
    const prefix = `${name}\\`;
    const getAllKeys = () =>
      [...this.items.keys()].filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    const remove = (key: string) => this.apply(prefix + key, undefined);
    return {
      getAllKeys,
      remove,
      getString: (key) => this.items.get(prefix + key),
      set: (key, value) => this.apply(prefix + key, value),
      clearAll: () => getAllKeys().forEach(remove),
      scrub: () => undefined,
    };
  }
}

export const NOW = '2025-01-10T12:00:00.000Z';

let writers = 0;

export const nextWriter = (): string => `w${String(writers++).padStart(7, '0')}`;

/** Starts the app's write path on `disk`, as a launch or a new tab does. */
export function openRecordStore(
  disk: MemoryDisk,
  options: Partial<ConstructorParameters<typeof RecordStore>[0]> = {},
): RecordStore {
  return new RecordStore({
    store: disk.area('records'),
    marker: markerIn(disk.area('marker')),
    capacity: BROWSER_CAPACITY,
    writer: nextWriter(),
    dropCache: disk.area('cache').clearAll,
    now: () => NOW,
    ...options,
  });
}

/** Saves at once. Any reports' bodies go beside the records, as in version 1, and the app moves them when it opens. */
export function seed(recordStore: RecordStore, area: KeyValueStore, change: Change | ChangeWithBodies): void {
  const bodies = Object.entries('reportBodies' in change ? change.reportBodies : {});
  const result = recordStore.commit(change, new Map(bodies.map(([id, body]) => [id, bodyKey(id, body)])));
  if (!result.ok) throw new Error(`The seed was refused: ${JSON.stringify(result.refusal)}`);
  for (const [id, body] of bodies) area.set(bodyKey(id, body), body);
}
