import { deposit } from '@/lib/ledger/testing/build';
import type { Records } from '@/lib/records/collections';
import { MIGRATIONS, type Migration } from '@/lib/versions/migrate';
import type { RecordStore } from './recordStore';
import { checksum } from './seal';
import { EVERY_KIND, SAVE_EVERY_KIND } from './testing/everyKind';
import { MemoryDisk, NOW, openRecordStore } from './testing/memoryStore';

type Items = Map<string, string>;

interface Scenario {
  start(): Items;
  /** Whether the app would say that it was saved. */
  act(recordStore: RecordStore): boolean;
  migrations?: Migration[];
}

const DEPOSIT = { put: { transactions: [deposit('2024-06-01', 1)] } };
const IMPORT = { put: { transactions: Array.from({ length: 50 }, () => deposit('2024-06-02', 2)) } };
const OTHER_BACKUP: Records = { ...EVERY_KIND, watchItems: [], transactions: [deposit('2020-01-01', 7)] };
const toLightTheme: Migration = (records) => ({
  ...records,
  settings: { ...records.settings, theme: 'light' },
});

/** Two checkpoints, commits on both sides of each, and a cache. */
function livedIn(then?: (recordStore: RecordStore) => unknown): Items {
  const disk = new MemoryDisk();
  const recordStore = openRecordStore(disk, { writer: 'earlier' });
  recordStore.commit(SAVE_EVERY_KIND);
  for (let day = 1; day <= 8; day++) {
    recordStore.commit({ put: { transactions: [deposit(`2024-05-0${day}`, day)] } });
    if (day % 3 === 0) recordStore.journal.checkpoint();
  }
  then?.(recordStore);
  disk.area('cache').set('quotes', 'q'.repeat(300));
  return disk.items;
}

const restore = (recordStore: RecordStore) =>
  recordStore.journal.restore(OTHER_BACKUP, new Map(), { at: NOW });
const earlierOf = (recordStore: RecordStore) => recordStore.read().setAside[0]!;

const SCENARIOS: Record<string, Scenario> = {
  'the first save': { start: () => new Map(), act: (recordStore) => recordStore.commit(DEPOSIT).ok },
  'an append': { start: livedIn, act: (recordStore) => recordStore.commit(DEPOSIT).ok },
  'an import': { start: livedIn, act: (recordStore) => recordStore.commit(IMPORT).ok },
  'an undo': { start: livedIn, act: (recordStore) => recordStore.revert(recordStore.read().log[1]!).ok },
  'a checkpoint': { start: livedIn, act: (recordStore) => recordStore.journal.checkpoint() },
  'a restore': { start: livedIn, act: restore },
  'the undo of a restore': {
    start: () => livedIn(restore),
    act: (recordStore) => recordStore.journal.bringBack(earlierOf(recordStore), { at: NOW }),
  },
  'a second restore': {
    start: () => livedIn(restore),
    act: (recordStore) => recordStore.journal.restore(EVERY_KIND, new Map(), { at: NOW }),
  },
  'letting earlier records go': {
    start: () => livedIn(restore),
    act: (recordStore) => recordStore.journal.letGo(earlierOf(recordStore)),
  },
  'a migration': {
    start: livedIn,
    act: (recordStore) => !recordStore.read().fault,
    migrations: [...MIGRATIONS, toLightTheme],
  },
  'an erase': { start: livedIn, act: (recordStore) => recordStore.journal.erase() },
};

class WatchedDisk extends MemoryDisk {
  /** What a crash after each write would leave. */
  readonly history: Items[] = [];
  tamper = (value: string, _write: number): string => value;
  private writes = 0;

  override apply(key: string, value: string | undefined): void {
    super.apply(key, value === undefined ? value : this.tamper(value, this.writes++));
    this.history.push(new Map(this.items));
  }
}

function contentsOf(recordStore: RecordStore) {
  const { records, setAside } = recordStore.read();
  return { records, setAside: setAside.map(({ transactions }) => transactions) };
}

/** The different stores that were reopened, by kind of fault. */
const tried: Record<string, Set<string>> = {};
afterAll(() => {
  const counts = Object.entries(tried).map(([kind, stores]) => `${stores.size} ${kind}`);
  const total = Object.values(tried).reduce((sum, stores) => sum + stores.size, 0);
  process.stdout.write(`${total} storage faults tried: ${counts.join(', ')}\n`);
});

describe.each(Object.entries(SCENARIOS))('%s', (name, { start, act, migrations }) => {
  const open = (disk: MemoryDisk, writer = 'actor') => openRecordStore(disk, { migrations, writer });
  const initial = start();
  const clean = new WatchedDisk(new Map(initial));
  const actor = open(clean);
  const done = act(actor);
  const after = contentsOf(actor);
  const before = contentsOf(open(new MemoryDisk(new Map(initial))));

  function run(prepare: (disk: WatchedDisk) => void) {
    const disk = new WatchedDisk(new Map(initial));
    prepare(disk);
    return { disk, saved: act(open(disk)) };
  }

  function reopen(kind: string, items: Items) {
    (tried[kind] ??= new Set()).add(checksum(JSON.stringify([name, ...items])));
    const disk = new MemoryDisk(new Map(items));
    const recordStore = open(disk, 'relaunched');
    if (recordStore.read().fault) {
      expect(recordStore.commit(DEPOSIT).ok).toBe(false);
      expect(disk.items).toEqual(items);
    }
    return { recordStore, fault: recordStore.read().fault, contents: contentsOf(recordStore) };
  }

  test('stopped after any write leaves the state before or after, and the store still works', () => {
    expect(done).toBe(true);
    for (const items of clean.history) {
      const { recordStore, fault, contents } = reopen('stopped', items);
      expect(fault).toBeNull();
      expect([before, after]).toContainEqual(contents);
      expect(
        recordStore.commit({ put: { transactions: [deposit('2024-07-01', 1)] } }).ok &&
          recordStore.journal.checkpoint(),
      ).toBe(true);
    }
  });

  test('on a full store says whether it saved, and a stop while it makes room loses nothing', () => {
    const used = new MemoryDisk(initial).used;
    const outcomes = new Set<boolean>();
    for (let room = -15_000; room <= 9000; room += 200) {
      const { disk, saved } = run((full) => (full.quota = used + room));
      outcomes.add(saved);
      expect(reopen('full', disk.items).contents).toEqual(saved ? after : before);
      for (const items of disk.history) {
        expect([before, after]).toContainEqual(reopen('stopped while full', items).contents);
      }
    }
    expect(outcomes).toContain(true);
  });

  test('whose write is refused or garbled, once or from then on, says whether it saved', () => {
    const refuse = (): string => {
      throw new Error('Write failed');
    };
    const garble = (value: string) => value.slice(0, -1);
    for (let failing = 0; failing < clean.history.length; failing++) {
      const tampers: WatchedDisk['tamper'][] = [
        (value, write) => (write === failing ? refuse() : value),
        (value, write) => (write >= failing ? refuse() : value),
        (value, write) => (write === failing ? garble(value) : value),
      ];
      for (const tamper of tampers) {
        const { disk, saved } = run((failingDisk) => (failingDisk.tamper = tamper));
        expect(reopen('failed write', disk.items).contents).toEqual(saved ? after : before);
      }
    }
  });

  test('followed by damage to any key opens the same records or the recovery screen', () => {
    for (const [key, value] of clean.items) {
      const places = Array.from({ length: 8 }, (_, eighth) => Math.floor((value.length * eighth) / 8));
      const flip = (at: number) => value.slice(0, at) + (value[at] === '1' ? '2' : '1') + value.slice(at + 1);
      for (const damaged of [undefined, ...places.map((at) => value.slice(0, at)), ...places.map(flip)]) {
        const items = new Map(clean.items);
        if (damaged === undefined) items.delete(key);
        else items.set(key, damaged);
        const { fault, contents } = reopen('damaged', items);
        if (!fault) expect(contents).toEqual(after);
      }
    }
  });

  test('followed by MMKV emptying or rolling back its file is noticed', () => {
    const marker = [...clean.items].filter(([key]) => key.startsWith('marker'));
    expect(reopen('emptied', new Map(marker)).fault).toBe('vanished');
    for (const items of [initial, ...clean.history]) {
      const { fault, contents } = reopen('rolled back', new Map([...items, ...marker]));
      if (!fault) expect(contents).toEqual(after);
    }
  });
});
