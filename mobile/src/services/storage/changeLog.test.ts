import fc from 'fast-check';
import { JAN, MAR, portfolio } from '@/lib/dividends/testing/portfolio';
import { buy, deposit, split, withdraw } from '@/lib/ledger/testing/build';
import type { Change } from '@/lib/records/collections';
import type { Transaction } from '@/lib/records/transaction';
import { LOG_BUDGET } from './changeLog';
import type { RecordStore } from './recordStore';
import { EVERY_KIND, SAVE_EVERY_KIND } from './testing/everyKind';
import { fullSizeLedger } from './testing/largeRecords';
import { MemoryDisk, openRecordStore } from './testing/memoryStore';

const DAY = '2024-06-03';
const add = (...transactions: Transaction[]): Change => ({ put: { transactions } });
const revert = (recordStore: RecordStore, index: number) =>
  recordStore.revert(recordStore.read().log.at(index)!);
const logSize = (recordStore: RecordStore) => JSON.stringify(recordStore.read().log).length;

function start(...changes: Change[]) {
  const disk = new MemoryDisk();
  disk.quota = Infinity;
  const open = () => openRecordStore(disk, { capacity: Infinity });
  const recordStore = open();
  for (const change of changes) expect(recordStore.commit(change)).toMatchObject({ ok: true });
  return { open, recordStore };
}

describe('the log', () => {
  test('keeps the last 50 changes over checkpoints and restarts, and none that changed nothing', () => {
    const { open, recordStore } = start();
    for (let amount = 1; amount <= 60; amount++) {
      recordStore.commit(add(deposit(DAY, amount)));
      if (amount % 25 === 0) recordStore.journal.checkpoint();
    }
    recordStore.commit({ settings: { theme: 'system' } });
    const amounts = open()
      .read()
      .log.map(({ summary }) => summary.parts[0]!.first.amount);
    expect([amounts.length, amounts[0], amounts.at(-1)]).toEqual([50, '11', '60']);
  });

  test('an earlier change is undone alone after a restart, keeps its place, and can be made again', () => {
    const { open } = start(add(deposit(DAY, 1)), add(deposit(DAY, 2)), add(deposit(DAY, 4)));
    const cash = () => open().read().ledger.current.cash.toString();
    revert(open(), 1);
    expect([
      cash(),
      open()
        .read()
        .log.map(({ undone }) => undone),
    ]).toEqual(['5', [undefined, true, undefined]]);
    revert(open(), 1);
    expect(cash()).toBe('7');
  });

  test.each(['cash', 'reinvest'])(
    'a buy is undone though a later one changed its dividends, as %s',
    (setting) => {
      const [me, onlyLater] = [portfolio(setting), portfolio(setting)];
      const later = buy(MAR, 'ALFA', 10, 50);
      const opening = add(...me.records.transactions);
      const { open } = start(opening, me.put(buy(JAN, 'ALFA', 100, 50)).change, me.put(later).change);
      expect(revert(open(), 1)).toMatchObject({ ok: true });
      me.records = { ...me.records, transactions: open().read().records.transactions };
      me.catchUp();
      onlyLater.put(later);
      expect([me.paid(), me.held()]).toEqual([onlyLater.paid(), onlyLater.held()]);
    },
  );

  test('the undo of what the app recorded declines it, and a redo takes that back', () => {
    const dismissals = [{ id: 'no', kind: 'split', symbol: 'ALFA', date: DAY, ratio: '2:1' }] as const;
    const { open } = start({ ...add(split(DAY, 'ALFA', '2:1')), putOnUndo: { dismissals } });
    revert(open(), 0);
    expect(open().read().records).toMatchObject({ transactions: [], dismissals });
    revert(open(), 0);
    expect(open().read().records).toMatchObject({ transactions: [{ type: 'split' }], dismissals: [] });
  });

  test('a toast’s Undo does nothing once the list has undone its change', () => {
    const { recordStore } = start();
    const saved = recordStore.commit(add(deposit(DAY, 1)));
    revert(recordStore, 0);
    expect(saved.ok && saved.undo()).toMatchObject({ refusal: { code: 'tooLate' } });
  });

  test('names the later buy that needs a deposit’s cash, among changes that do not', () => {
    const { recordStore } = start(
      add(deposit(DAY, 100)),
      add(deposit(DAY, 50)),
      add(buy(DAY, 'BRVO', 1, 40)),
      add(buy(DAY, 'ALFA', 1, 100)),
      { settings: { theme: 'dark' } },
    );
    expect(revert(recordStore, 0)).toMatchObject({
      refusal: {
        code: 'inTheWay',
        later: { summary: { parts: [{ first: { symbol: 'ALFA' } }] } },
        reason: { reason: { code: 'notEnoughCash' } },
      },
    });
    expect([revert(recordStore, 3).ok, revert(recordStore, 0).ok]).toEqual([true, true]);
  });

  test('an undo never takes back a later edit, made here or in another tab', () => {
    const row = deposit(DAY, 1);
    const { open, recordStore } = start(add(row));
    const edited = recordStore.commit(add({ ...row, amount: '2' }));
    open().commit(add({ ...row, amount: '3' }));
    expect(edited.ok && edited.undo()).toMatchObject({
      refusal: {
        later: { summary: { parts: [{ first: { amount: '3' } }] } },
        reason: { code: 'changedSince' },
      },
    });
    expect([2, 1, 0].map((index) => revert(recordStore, index).ok)).toEqual([true, true, true]);
    expect(recordStore.read().records.transactions).toEqual([]);
  });

  test('whatever was done, undoing it all from the newest, after a restart, leaves the records as they were', () => {
    const step = fc.tuple(
      fc.constantFrom('deposit', 'withdraw', 'remove', 'days'),
      fc.nat(4),
      fc.integer({ min: 1, max: 9 }),
    );
    const property = fc.property(fc.array(step, { maxLength: 30 }), (steps) => {
      const { open, recordStore } = start(SAVE_EVERY_KIND);
      for (const [action, slot, amount] of steps) {
        const place = { id: `row-${slot}`, seq: 100 + slot };
        if (action === 'days') recordStore.commit({ settings: { longTermDays: amount } });
        else if (action === 'remove') recordStore.commit({ remove: { transactions: [place.id] } });
        else recordStore.commit(add({ ...{ deposit, withdraw }[action](DAY, amount * 2000), ...place }));
      }
      const relaunched = open();
      for (const logged of relaunched.read().log.slice(1).reverse())
        expect(relaunched.revert(logged).ok).toBe(true);
      expect(relaunched.read().records).toEqual(EVERY_KIND);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('an import takes the same room in it whatever its size, and is undone after a restart', () => {
    const { open, recordStore } = start(add(...fullSizeLedger(12_000)));
    recordStore.commit(add({ ...deposit('2030-01-02', 5), seq: 12_000_000 }));
    const relaunched = open();
    expect(logSize(relaunched)).toBeLessThan(1500);
    expect(revert(relaunched, 0).ok).toBe(true);
    expect(relaunched.read().records.transactions).toHaveLength(1);

    expect(logSize(relaunched)).toBeGreaterThan(LOG_BUDGET);
    expect(logSize(open())).toBeLessThan(1500);
    expect(revert(open(), 0)).toMatchObject({ refusal: { code: 'noWayBack' } });
    expect(revert(relaunched, 0).ok).toBe(true);
  });

  test('its ways back make room for a save, and only when that is enough', () => {
    const rows = fullSizeLedger(1000);
    const recordStore = openRecordStore(new MemoryDisk(), { capacity: 1_200_000 });
    recordStore.commit(add(...rows));
    recordStore.commit({ remove: { transactions: rows.map(({ id }) => id) } });
    expect(recordStore.commit(add(...fullSizeLedger(4500))).ok).toBe(false);
    expect(recordStore.read().log[1]!.wayBack).toBeDefined();
    expect(recordStore.commit(add(...fullSizeLedger(3600))).ok).toBe(true);
  });
});

describe('an open form', () => {
  const [list] = EVERY_KIND.watchlists;
  const trade = EVERY_KIND.transactions.find(({ type }) => type === 'buy')!;

  function openForm() {
    const { open, recordStore } = start(SAVE_EVERY_KIND);
    return { recordStore, otherTab: open(), close: recordStore.openForm(recordStore.read().records) };
  }

  test.each<[string, Change, Change]>([
    ['edited', add({ ...trade, qty: '20' }), add({ ...trade, fee: '1' })],
    ['edited', add({ ...trade, qty: '20' }), { remove: { transactions: [trade.id] } }],
    [
      'deleted',
      { remove: { watchlists: [list!.id], watchItems: ['item-1', 'item-2'] } },
      { put: { watchlists: [{ ...list!, name: 'New' }] } },
    ],
    ['set', { settings: { longTermDays: 1 } }, { settings: { longTermDays: 730, taxRateLongPct: '5' } }],
  ])('does not overwrite what another tab has %s, however often it tries', (_what, theirs, ours) => {
    const { recordStore, otherTab } = openForm();
    expect(otherTab.commit(theirs).ok).toBe(true);
    for (const change of [ours, () => ours]) {
      expect(recordStore.commit(change)).toEqual({ ok: false, refusal: { code: 'changedElsewhere' } });
    }
    expect(recordStore.read().records).toEqual(otherTab.read().records);
  });

  test('saves beside the other tab’s changes to other records, and over its own', () => {
    const { recordStore, otherTab } = openForm();
    otherTab.commit(add({ ...deposit(DAY, 1), seq: 99 }));
    otherTab.journal.checkpoint();
    expect(['1', '2'].map((fee) => recordStore.commit(add({ ...trade, fee })).ok)).toEqual([true, true]);
  });

  test('holds nothing back once it is closed', () => {
    const { recordStore, otherTab, close } = openForm();
    otherTab.commit(add({ ...trade, qty: '20' }));
    close();
    expect(recordStore.commit(add({ ...trade, qty: '20', fee: '1' })).ok).toBe(true);
  });
});
