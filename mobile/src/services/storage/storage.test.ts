import { deposit } from '@/lib/ledger/testing/build';
import { NO_RECORDS } from '@/lib/records/changes';
import { MIGRATIONS } from '@/lib/versions/migrate';
import type { RecordStorage } from './storage';
import { EVERY_KIND, REPORT_BODIES, SAVE_EVERY_KIND } from './testing/everyKind';
import { fullSizeLedger, saveReport } from './testing/largeRecords';
import { contentsOf, MemoryDevice, MemoryShelf } from './testing/memoryDevice';
import { MemoryDisk, NOW } from './testing/memoryStore';

const WHOLE = { fault: null, records: EVERY_KIND, reportBodies: REPORT_BODIES };
const pay = (storage: RecordStorage, amount: number) =>
  storage.records.commit({ put: { transactions: [deposit('2024-06-03', amount)] } });
const cashOf = (storage: RecordStorage) =>
  storage.read().fault ?? storage.read().ledger.current.cash.toString();
const restoreCash = (storage: RecordStorage, amount: number) =>
  storage.restore({ ...NO_RECORDS, transactions: [deposit('2020-01-02', amount)] }, {}, { at: NOW });
const fold = (storage: RecordStorage) => storage.records.journal.checkpoint();

async function lived(
  then: (storage: RecordStorage) => unknown = (storage) => storage.commitWithBodies(SAVE_EVERY_KIND),
) {
  const device = new MemoryDevice();
  const storage = await device.open();
  await then(storage);
  await storage.flush();
  return { device, storage };
}

function spoil(items: Map<string, string>, part: string) {
  const key = [...items.keys()].findLast((other) => other.includes(part))!;
  items.set(key, items.get(key)!.slice(0, -3));
}

describe('the second copy', () => {
  test('an emptied MMKV opens whole without a question, and so does a lost second copy after it', async () => {
    const { device } = await lived();
    device.disk.items.clear();
    const relaunched = device.start();
    expect(relaunched.read().opening).toBe(true);
    await relaunched.opened;
    expect(await contentsOf(relaunched)).toEqual(WHOLE);

    device.second.items.clear();
    await (await device.open()).flush();
    device.disk.items.clear();
    expect(await contentsOf(await device.open())).toEqual(WHOLE);
  });

  test('whole records show before the second copy is heard, and a save made then is kept with what it brings', async () => {
    const { device, storage } = await lived((first) => pay(first, 1));
    const onDisk = new Map(device.disk.items);
    pay(storage, 2);
    await storage.flush();

    const killed = new MemoryDevice(new MemoryDisk(onDisk), device.second);
    const relaunched = killed.start();
    expect([cashOf(relaunched), pay(relaunched, 4).ok]).toEqual(['1', true]);
    await relaunched.flush();
    expect(cashOf(relaunched)).toBe('7');
    expect(cashOf(await new MemoryDevice(new MemoryDisk(), device.second).open())).toBe('7');
  });

  test('however far either copy lags, and wherever it stopped, the later one opens', async () => {
    const device = new MemoryDevice();
    const storage = await device.open();
    const actions = [
      () => pay(storage, 1),
      () =>
        storage.records.commit({ remove: { transactions: [storage.read().records.transactions[0]!.id] } }),
      () => pay(storage, 2),
      () => fold(storage),
      () => pay(storage, 4),
      () => fold(storage),
      () => pay(storage, 8),
      () => fold(storage),
      () => restoreCash(storage, 100),
      () => pay(storage, 16),
      () => storage.bringBack(storage.read().setAside[0]!, { at: NOW }),
      () => pay(storage, 32),
      () => storage.letGo(storage.read().setAside[0]!),
      () => storage.records.journal.erase(),
      () => pay(storage, 64),
    ];
    const look = (opened: RecordStorage) => `${cashOf(opened)} ${opened.read().setAside.length}`;
    const steps = [{ state: '0 0', disk: new Map(), shelves: [new Map()] }];
    for (const act of actions) {
      await act();
      await storage.flush();
      steps.push({
        state: look(storage),
        disk: new Map(device.disk.items),
        shelves: device.second.history.splice(0),
      });
    }

    for (const [diskStep, { disk }] of steps.entries()) {
      for (const [shelfStep, { shelves }] of steps.entries()) {
        for (const shelf of shelves) {
          const mixed = new MemoryDevice(new MemoryDisk(new Map(disk)), new MemoryShelf(new Map(shelf)));
          const opened = await mixed.open();
          const halfWritten = shelf !== shelves.at(-1);
          const allowed = [shelfStep, shelfStep - Number(halfWritten)].map(
            (step) => steps[Math.max(step, diskStep)]!.state,
          );
          expect(allowed).toContain(look(opened));

          await opened.flush();
          expect(look(await new MemoryDevice(new MemoryDisk(), mixed.second).open())).toBe(look(opened));
          expect(look(await new MemoryDevice(mixed.disk).open())).toBe(look(opened));
        }
      }
    }
  });

  test('does not take back erased records from an MMKV that missed the erase', async () => {
    const { device, storage } = await lived();
    const killed = new MemoryDevice(new MemoryDisk(new Map(device.disk.items)), device.second);
    await storage.erase();
    await (await killed.open()).flush();
    expect([...killed.disk.items.values(), ...killed.second.items.values()].join()).not.toMatch(/ALFA/);
  });

  test.each(['pointer', 'checkpoint', 'commit'])('a damaged %s is mended from it', async (part) => {
    const { device } = await lived();
    spoil(device.disk.items, part);
    expect(await contentsOf(await device.open())).toEqual(WHOLE);
  });

  test('damage to both opens the recovery screen, changes neither, and still offers the copy before', async () => {
    const { device } = await lived((storage) => [pay(storage, 1), pay(storage, 2)]);
    spoil(device.disk.items, 'commit.0.2');
    spoil(device.second.items, 'commit.0.2');
    const before = [new Map(device.disk.items), new Map(device.second.items)];
    const relaunched = await device.open();
    await relaunched.flush();
    expect([cashOf(relaunched), device.disk.items, device.second.items]).toEqual(['damaged', ...before]);
    await relaunched.recover();
    expect(cashOf(await device.open())).toBe('1');
  });

  test('of a newer version is not passed over for an older MMKV', async () => {
    const { device } = await lived((storage) => pay(storage, 1));
    const onDisk = new Map(device.disk.items);
    await (await device.open({ migrations: [...MIGRATIONS, (records) => records] })).flush();
    expect(cashOf(await new MemoryDevice(new MemoryDisk(onDisk), device.second).open())).toBe('newer');
  });

  test('is heard before a migration, which would otherwise outrank it', async () => {
    const { device, storage } = await lived((first) => pay(first, 1));
    const onDisk = new Map(device.disk.items);
    pay(storage, 2);
    await storage.flush();
    const killed = new MemoryDevice(new MemoryDisk(onDisk), device.second);
    expect(cashOf(await killed.open({ migrations: [...MIGRATIONS, (records) => records] }))).toBe('3');
  });

  test('that MMKV has no room to take in keeps the older records off the screen', async () => {
    const { device, storage } = await lived((first) => pay(first, 1));
    const full = new MemoryDisk(new Map(device.disk.items));
    full.quota = full.used;
    pay(storage, 2);
    await storage.flush();
    expect(cashOf(await new MemoryDevice(full, device.second).open())).toBe('notUpgraded');
  });

  test('that cannot be written is reported, takes the cache’s room first, and catches up later', async () => {
    const device = new MemoryDevice();
    const dropReplies = jest.fn(async () => undefined);
    const storage = await device.open({ dropReplies });
    device.second.quota = 0;
    expect([pay(storage, 1).ok, await storage.flush(), storage.read().uncopied]).toEqual([true, false, true]);
    expect(dropReplies).toHaveBeenCalled();

    device.second.quota = Infinity;
    pay(storage, 2);
    expect([await storage.flush(), storage.read().uncopied]).toEqual([true, false]);
    expect(cashOf(await new MemoryDevice(new MemoryDisk(), device.second).open())).toBe('3');
  });

  test('that could not be read at launch is not overwritten', async () => {
    const { device } = await lived((storage) => [pay(storage, 1), pay(storage, 2)]);
    device.disk.items.clear();
    device.second.broken = true;
    const relaunched = await device.open();
    device.second.broken = false;
    pay(relaunched, 4);
    await relaunched.flush();
    expect(cashOf(relaunched)).toBe('7');
  });
});

describe('reports', () => {
  test('a hundred large ones sit beside 10,000 transactions, and none is in MMKV', async () => {
    const { device, storage } = await lived((first) =>
      first.records.commit({ put: { transactions: fullSizeLedger(10_000) } }),
    );
    for (let index = 0; index < 100; index++) {
      expect((await storage.commitWithBodies(saveReport(`r${index}`, 60_000))).ok).toBe(true);
    }
    expect([device.reports.items.size, device.disk.used < 2_000_000]).toEqual([100, true]);
  });

  test('one whose body finds no room is not saved, until a deleted one gives up its undo', async () => {
    const { device, storage } = await lived((first) => first.commitWithBodies(saveReport('old', 900)));
    device.reports.quota = 1000;
    expect(await storage.commitWithBodies(saveReport('new', 900))).toMatchObject({
      refusal: { code: 'noRoom' },
    });
    expect(storage.read().records.reports).toHaveLength(1);

    const deleted = storage.records.commit({ remove: { reports: ['old'] } });
    expect((await storage.commitWithBodies(saveReport('new', 900))).ok).toBe(true);
    expect(deleted.ok && deleted.undo()).toMatchObject({ refusal: { code: 'noWayBack' } });
  });

  test('a deleted one comes back with its body after a checkpoint and a restart, and goes once it is out of the list', async () => {
    const { device, storage } = await lived();
    storage.records.commit({ remove: { reports: ['report-1'] } });
    fold(storage);
    await storage.checkpoint();
    const relaunched = await device.open();
    relaunched.records.revert(relaunched.read().log.at(-1)!);
    expect(await relaunched.readBody('report-1')).toBe('first body');

    relaunched.records.commit({ remove: { reports: ['report-1'] } });
    for (let count = 0; count < 200; count++) pay(relaunched, 1);
    await relaunched.checkpoint();
    expect([...device.reports.items.values()]).not.toContain('first body');
  });

  test('a damaged body fails alone, unless another shelf has it whole', async () => {
    const device = new MemoryDevice();
    const files = new MemoryShelf();
    const storage = await device.open({ openReportShelves: () => [device.reports, files] });
    await storage.commitWithBodies(SAVE_EVERY_KIND);
    device.reports.items.clear();
    expect(await contentsOf(storage)).toEqual(WHOLE);
    spoil(files.items, 'report.10.');
    expect(await contentsOf(storage)).toEqual({
      ...WHOLE,
      reportBodies: { ...REPORT_BODIES, 'report-1': undefined },
    });
  });
});

describe('restore and erase', () => {
  test('the user’s own records outlive further restores, checkpoints and a restart, reports included', async () => {
    const { device, storage } = await lived();
    await restoreCash(storage, 1);
    await restoreCash(storage, 2);
    expect(storage.read().setAside).toHaveLength(1);
    for (let round = 0; round < 3; round++) expect(pay(storage, 1).ok && fold(storage)).toBe(true);
    await storage.checkpoint();

    const relaunched = await device.open();
    await relaunched.bringBack(relaunched.read().setAside[0]!, { at: NOW });
    expect(await contentsOf(await device.open())).toEqual(WHOLE);
    await relaunched.bringBack(relaunched.read().setAside[0]!, { at: NOW });
    expect(cashOf(relaunched)).toBe('5');
  });

  test('a restored file that was changed since is the user’s own too', async () => {
    const { storage } = await lived((first) => pay(first, 1));
    await restoreCash(storage, 10);
    pay(storage, 1);
    await restoreCash(storage, 100);
    expect(storage.read().setAside.map(({ transactions }) => transactions)).toEqual([2, 1]);
  });

  test('they are not given up for room: the save or restore is refused instead', async () => {
    const { device, storage } = await lived();
    await restoreCash(storage, 1);
    device.disk.quota = 0;
    expect([pay(storage, 1).ok, await restoreCash(storage, 2)]).toEqual([false, false]);
    device.disk.quota = Infinity;
    await storage.bringBack(storage.read().setAside[0]!, { at: NOW });
    expect(await contentsOf(storage)).toEqual(WHOLE);
  });

  test.each<[string, (storage: RecordStorage) => Promise<boolean>]>([
    ['letting them go', (storage) => storage.letGo(storage.read().setAside[0]!)],
    ['an erase', (storage) => storage.erase()],
  ])('%s leaves no trace of them in any copy', async (_name, remove) => {
    const { device, storage } = await lived();
    await restoreCash(storage, 1);
    expect(await remove(storage)).toBe(true);
    const everywhere = [device.disk, device.second, device.reports].flatMap(({ items }) => [
      ...items.values(),
    ]);
    expect(everywhere.join()).not.toMatch(/ALFA|body/);
    expect((await device.open()).read()).toMatchObject({ fault: null, setAside: [] });
  });
});
