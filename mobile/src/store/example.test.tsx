import { z } from 'zod';
import { deposit } from '@/lib/ledger/testing/build';
import { NO_RECORDS } from '@/lib/records/changes';
import { openScratch } from '@/services/storage/scratch';
import { enterExample, leaveExample } from './example';
import { definePreference } from './preferences';
import { commit, commitWithBodies, getRecords, publish } from './records';
import { resetStore } from './testing/resetStore';
import { collectBackup } from './wholeStore';

const own = deposit('2024-01-02', 700);
const madeUp = deposit('2020-01-02', 25_000);
const draft = definePreference('draft', z.string(), 'blank');

beforeEach(async () => {
  resetStore({ put: { transactions: [own] } });
  draft.set('own');
  enterExample(await openScratch({ ...NO_RECORDS, transactions: [madeUp] }, publish));
});

test('a backup made while the example is open holds the investor’s own records and drafts', async () => {
  expect([getRecords().transactions, draft.get()]).toEqual([[madeUp], 'blank']);
  draft.set('made up');
  const { backup } = await collectBackup();
  expect([backup.records.transactions, backup.preferences]).toEqual([[own], { draft: 'own' }]);
});

test('a report that is still being frozen when the example is left stays in the example', async () => {
  const report = {
    id: 'late',
    setupId: null,
    kind: 'backtest',
    name: 'Late',
    createdAt: '2025-01-10T12:00:00Z',
  };
  const saving = commitWithBodies(
    Promise.resolve({ put: { reports: [report] }, reportBodies: { late: '{}' } }),
  );
  leaveExample();
  expect((await saving).ok).toBe(true);
  expect(getRecords().reports).toEqual([]);
});

test('an Undo from the example takes nothing from the investor’s records', () => {
  const { undo } = commit({ put: { transactions: [own] } });
  leaveExample();
  undo();
  expect([getRecords().transactions, draft.get()]).toEqual([[own], 'own']);
});
