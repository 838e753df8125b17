import fc from 'fast-check';
import { buy, deposit, withdraw } from '@/lib/ledger/testing/build';
import { NO_RECORDS } from '@/lib/records/changes';
import type { Change } from '@/lib/records/collections';
import { MIGRATIONS } from '@/lib/versions/migrate';
import type { SaveResult } from './recordStore';
import { EVERY_KIND, SAVE_EVERY_KIND } from './testing/everyKind';
import { fullSizeLedger } from './testing/largeRecords';
import { MemoryDisk, NOW, openRecordStore } from './testing/memoryStore';

const DAY = '2024-06-03';
const add = (...transactions: ReturnType<typeof deposit>[]): Change => ({ put: { transactions } });
const undo = (result: SaveResult) => (result.ok ? result.undo() : result);
const cashOn = (disk: MemoryDisk) => openRecordStore(disk).read().ledger.current.cash.toString();
const keysLike = (disk: MemoryDisk, part: string) =>
  [...disk.items.keys()].filter((key) => key.includes(part));

function start(...changes: Change[]) {
  const disk = new MemoryDisk();
  const recordStore = openRecordStore(disk);
  for (const change of changes) expect(recordStore.commit(change)).toMatchObject({ ok: true });
  return { disk, recordStore };
}

describe('saving', () => {
  test('opening a new store writes nothing', () => {
    expect(start().disk.items.size).toBe(0);
  });

  test('every kind of record comes back as it was saved', () => {
    expect(openRecordStore(start(SAVE_EVERY_KIND).disk).read().records).toStrictEqual(EVERY_KIND);
  });

  test('adding a transaction writes one small key and leaves the others as they were', () => {
    const { disk, recordStore } = start(add(...fullSizeLedger(500)));
    const before = new Map(disk.items);
    recordStore.commit(add(deposit('2030-01-01', 1)));
    const written = [...disk.items].filter(
      ([key, value]) => key.startsWith('records') && before.get(key) !== value,
    );
    expect(written.map(([, value]) => value.length < 700)).toEqual([true]);
  });

  test.each<[string, Change]>([
    ['ledger', { ...add(withdraw(DAY, 1e6)), remove: { setups: ['backtest'] } }],
    ['invalidRecord', add(deposit('2024-02-30', 1))],
    ['invalidSetting', { settings: { taxRateLongPct: '101' } }],
    ['repeatedId', add(EVERY_KIND.transactions[0]!, EVERY_KIND.transactions[0]!)],
    ['currencyFixed', { settings: { baseCurrency: 'USD' } }],
    ['missingWatchlist', { remove: { watchlists: ['tech'] } }],
    ['repeatedWatchlist', { put: { watchlists: [{ ...EVERY_KIND.watchlists[0]!, id: 'again' }] } }],
    ['repeatedWatchItem', { put: { watchItems: [{ ...EVERY_KIND.watchItems[0]!, id: 'again' }] } }],
    ['tracker', { remove: { trackerEntries: ['entry-5'] } }],
  ])('a change refused as %s writes nothing', (code, change) => {
    const { disk, recordStore } = start(SAVE_EVERY_KIND);
    const before = new Map(disk.items);
    expect(recordStore.commit(change)).toMatchObject({ ok: false, refusal: { code } });
    expect(disk.items).toEqual(before);
  });

  test('whatever is added, edited, deleted, undone or folded, a relaunch reads what the screen showed', () => {
    const step = fc.tuple(
      fc.constantFrom('put', 'remove', 'undo', 'fold'),
      fc.nat(5),
      fc.integer({ min: 1, max: 9 }),
    );
    const property = fc.property(fc.array(step, { maxLength: 40 }), (steps) => {
      const { disk, recordStore } = start();
      let last = recordStore.commit({});
      for (const [action, slot, amount] of steps) {
        if (action === 'put') last = recordStore.commit(add({ ...deposit(DAY, amount), id: `d${slot}` }));
        if (action === 'remove') last = recordStore.commit({ remove: { transactions: [`d${slot}`] } });
        if (action === 'undo') last = undo(last);
        if (action === 'fold') recordStore.journal.checkpoint();
      }
      expect(openRecordStore(disk).read().records).toEqual(recordStore.read().records);
      expect(cashOn(disk)).toBe(recordStore.read().ledger.current.cash.toString());
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('undo', () => {
  test('is refused when a later buy needs the cash', () => {
    const { recordStore } = start();
    const deposited = recordStore.commit(add(deposit(DAY, 100)));
    recordStore.commit(add(buy(DAY, 'ALFA', 1, 100)));
    expect(undo(deposited)).toMatchObject({
      refusal: { code: 'inTheWay', reason: { reason: { code: 'notEnoughCash' } } },
    });
  });

  test('of an import that chose the currency puts the currency back too', () => {
    const { recordStore } = start();
    undo(recordStore.commit({ ...add(deposit(DAY, 100)), settings: { baseCurrency: 'EUR' } }));
    expect(recordStore.read()).toMatchObject({ records: NO_RECORDS, ledger: { currency: 'USD' } });
  });

  test('puts back only the settings that it changed', () => {
    const { recordStore } = start();
    const themed = recordStore.commit({ settings: { theme: 'dark' } });
    recordStore.commit({ settings: { longTermDays: 30 } });
    undo(themed);
    expect(recordStore.read().records.settings).toMatchObject({ theme: 'system', longTermDays: 30 });
  });

  test('cannot bring a record back after everything was erased', () => {
    const { recordStore } = start(SAVE_EVERY_KIND);
    const deleted = recordStore.commit({ remove: { setups: ['backtest'] } });
    recordStore.journal.erase();
    expect(undo(deleted)).toEqual({ ok: false, refusal: { code: 'tooLate' } });
  });
});

describe('recovery', () => {
  test('a damaged checkpoint is rebuilt from the copy before, with nothing lost', () => {
    const { disk, recordStore } = start(add(deposit(DAY, 1)));
    recordStore.journal.checkpoint();
    recordStore.commit(add(deposit(DAY, 2)));
    disk.area('records').set(recordStore.journal.copy!.checkpointKey, 'x');
    expect(openRecordStore(disk).read().fault).toBe('damaged');
    expect(openRecordStore(disk).recover()).toBe(true);
    expect(cashOn(disk)).toBe('3');
  });

  test.each([
    ['commit.0.2', '1'],
    ['pointer', '7'],
  ])('with %s damaged, the last good copy holds cash of %s', (key, cash) => {
    const { disk } = start(add(deposit(DAY, 1)), add(deposit(DAY, 2)), add(deposit(DAY, 4)));
    disk.items.set(keysLike(disk, key)[0]!, 'x');
    openRecordStore(disk).recover();
    expect(cashOn(disk)).toBe(cash);
  });

  test('records of a newer version are not opened or touched', () => {
    const { disk } = start(SAVE_EVERY_KIND);
    openRecordStore(disk, { migrations: [...MIGRATIONS, (records) => records] });
    const before = new Map(disk.items);
    expect(openRecordStore(disk).commit({})).toEqual({ ok: false, refusal: { code: 'unavailable' } });
    expect([openRecordStore(disk).read().fault, disk.items]).toEqual(['newer', before]);
  });

  test('storage cleared under a running app is noticed, and a backup can be restored into it', () => {
    const { disk, recordStore } = start(SAVE_EVERY_KIND);
    disk.items.clear();
    expect(recordStore.commit({}).ok).toBe(false);
    expect(recordStore.read().fault).toBe('vanished');
    recordStore.journal.restore(EVERY_KIND, new Map(), { at: NOW });
    expect(openRecordStore(disk).read().records).toEqual(EVERY_KIND);
  });
});

describe('room in a browser', () => {
  test('10,000 transactions can be folded and restored again and again, with the first ones still set aside', () => {
    const { disk, recordStore } = start(add(...fullSizeLedger(10_000)));
    for (let round = 0; round < 3; round++) {
      expect(recordStore.journal.restore(recordStore.read().records, new Map(), { at: NOW })).toBe(true);
    }
    for (let round = 0; round < 2; round++) {
      expect(recordStore.commit(add(deposit('2030-01-01', 1))).ok).toBe(true);
      expect(recordStore.journal.checkpoint()).toBe(true);
    }
    const { records, setAside } = openRecordStore(disk).read();
    expect([records.transactions.length, setAside[0]!.transactions]).toEqual([10_002, 10_000]);
  });

  test('the cache goes before a save is refused', () => {
    const { disk, recordStore } = start(add(deposit(DAY, 1)));
    disk.area('cache').set('bars', 'b'.repeat(1000));
    disk.quota = disk.used;
    expect(recordStore.commit(add(deposit(DAY, 2))).ok).toBe(true);
    expect(keysLike(disk, 'cache')).toEqual([]);
  });
});

describe('two tabs', () => {
  /** Each tab writes to its own stale view, as browser processes do, and then both sets of writes arrive. */
  function atOnce(disk: MemoryDisk, ...actions: ((tab: ReturnType<typeof openRecordStore>) => unknown)[]) {
    const base = new Map(disk.items);
    const views = actions.map(() => new MemoryDisk(new Map(base)));
    const tabs = views.map((view) => openRecordStore(view));
    tabs.forEach((tab, index) => actions[index]!(tab));
    for (const { items } of views) {
      for (const key of base.keys()) if (!items.has(key)) disk.items.delete(key);
      for (const [key, value] of items) if (base.get(key) !== value) disk.items.set(key, value);
    }
    for (const { items } of views) {
      items.clear();
      disk.items.forEach((value, key) => items.set(key, value));
    }
    tabs.forEach((tab) => tab.journal.refresh());
    return tabs.map((tab) => tab.read());
  }

  test('a tab checks its change against what the other has saved', () => {
    const { disk, recordStore } = start(add(deposit(DAY, 100)));
    openRecordStore(disk).commit(add(withdraw(DAY, 80)));
    expect(recordStore.commit(add(withdraw(DAY, 80))).ok).toBe(false);
  });

  test('saves at the same moment are both kept, even when both tabs also fold', () => {
    const { disk } = start(add(deposit(DAY, 1)));
    const saveAndFold = (amount: number) => (tab: ReturnType<typeof openRecordStore>) =>
      tab.commit(add(deposit(DAY, amount))).ok && tab.journal.checkpoint();
    const [first, second] = atOnce(disk, saveAndFold(2), saveAndFold(4));
    expect(cashOn(disk)).toBe('7');
    expect(first!.records).toEqual(second!.records);
  });

  test('of two edits of one record at the same moment, one gives way and its tab is told', () => {
    const row = deposit(DAY, 1);
    const { disk } = start(add(row));
    const edit = (amount: string) => (tab: ReturnType<typeof openRecordStore>) =>
      tab.commit(add({ ...row, amount }));
    expect(atOnce(disk, edit('2'), edit('3')).map((tab) => tab.clashes)).toEqual([0, 1]);
    expect(cashOn(disk)).toBe('2');
  });

  test('two that record the same row at the same moment record it once, and neither is told of a loss', () => {
    const { disk } = start(add(deposit(DAY, 100)));
    const row = deposit(DAY, 5);
    const record = (tab: ReturnType<typeof openRecordStore>) => tab.commit(add(row));
    expect(atOnce(disk, record, record).map((tab) => tab.clashes)).toEqual([0, 0]);
    expect(cashOn(disk)).toBe('105');
  });

  test('of two that spend the same cash at the same moment, one gives way and its tab is told', () => {
    const { disk } = start(add(deposit(DAY, 100)));
    const spend = (tab: ReturnType<typeof openRecordStore>) => tab.commit(add(withdraw(DAY, 80)));
    expect(atOnce(disk, spend, spend).map((tab) => tab.clashes)).toEqual([0, 1]);
    expect(cashOn(disk)).toBe('20');
  });
});
