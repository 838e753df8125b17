import { MAX_BACKUP_BYTES } from '../backup';
import type { RecordStorage } from './storage';
import { REPORT_BODIES, SAVE_EVERY_KIND } from './testing/everyKind';
import { fullSizeLedger, saveReport } from './testing/largeRecords';
import { contentsOf, MemoryDevice, MemoryShelf } from './testing/memoryDevice';
import { NOW } from './testing/memoryStore';
import { cashOf, fold, lived, pay, restoreCash, spoil, WHOLE } from './testing/scenes';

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

  test('another tab’s tidying spares the bodies of a restore that is under way', async () => {
    const { device, storage } = await lived((first) =>
      first.records.commit({ put: { transactions: fullSizeLedger(2) } }),
    );
    const { records } = storage.read();
    const otherTab = await device.open();
    const write = device.reports.write.bind(device.reports);
    device.reports.write = async (writes) => {
      await write(writes);
      void otherTab.checkpoint();
      await new Promise((resolve) => setTimeout(resolve));
    };
    const reports = ['a', 'b'].flatMap((id) => saveReport(id, 10).put.reports);
    const bodies = { a: 'first', b: 'second' };
    expect(await storage.restore({ ...records, reports }, bodies, { at: NOW })).toBe(true);
    expect((await contentsOf(storage)).reportBodies).toEqual(bodies);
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

  test('they stop short of making a backup too large to restore', async () => {
    const { storage } = await lived();
    const tooMuch = saveReport('huge', MAX_BACKUP_BYTES / 4);
    expect(await storage.commitWithBodies(tooMuch)).toMatchObject({ refusal: { code: 'noRoom' } });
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
