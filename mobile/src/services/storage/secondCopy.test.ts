import { MIGRATIONS } from '@/lib/versions/migrate';
import type { RecordStorage } from './storage';
import { contentsOf, MemoryDevice, MemoryShelf } from './testing/memoryDevice';
import { MemoryDisk, NOW } from './testing/memoryStore';
import { cashOf, fold, lived, pay, restoreCash, spoil, WHOLE } from './testing/scenes';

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

  test('a save made before it is heard is kept though it has a later checkpoint', async () => {
    const { device, storage } = await lived((first) => pay(first, 1));
    const killed = new MemoryDevice(new MemoryDisk(new Map(device.disk.items)), device.second);
    pay(storage, 2);
    fold(storage);
    await storage.flush();

    const relaunched = killed.start();
    pay(relaunched, 4);
    await relaunched.flush();
    expect(cashOf(relaunched)).toBe('7');
    expect(cashOf(await killed.open())).toBe('7');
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
