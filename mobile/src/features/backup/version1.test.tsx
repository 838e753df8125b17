import { ANALYSES } from '@/navigation/analyses';
import { readBackup } from '@/services/backup';
import { MemoryDisk, openRecordStore } from '@/services/storage/testing/memoryStore';
import backupFile from '@/services/storage/testing/version1/backup.json';
import storedItems from '@/services/storage/testing/version1/store.json';
import { getLedger, getRecords } from '@/store/records';
import { replaceWithBackup } from '@/store/wholeStore';
import { openReport } from '../reports/openReport';

// Release 1 wrote both files. Every later release must open them, so they are never regenerated.

function version1Backup() {
  const result = readBackup(JSON.stringify(backupFile));
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.fault)}`);
  return result.backup;
}

test('a version 1 backup restores with its figures, and its reports open', () => {
  expect(replaceWithBackup(version1Backup())).toBe(true);
  const { currency, current } = getLedger();
  const figures = [current.cash, current.realizedPnL, current.positions.get('ALFA')!.qty].map(String);
  expect([currency, ...figures]).toEqual(['EUR', '9000', '76', '12']);

  const { settings, ...collections } = getRecords();
  expect(
    Object.fromEntries(Object.entries(collections).map(([name, { length }]) => [name, length])),
  ).toMatchObject({
    watchlists: 1,
    watchItems: 2,
    transactions: 8,
    dismissals: 2,
    targets: 1,
    trackerEntries: 7,
    setups: 3,
  });
  const opened = collections.reports.filter(
    (report) => openReport(ANALYSES[report.kind], report.id)?.sections().length,
  );
  expect(opened.map(({ kind }) => kind)).toEqual(['scenario', 'rebalance', 'backtest']);
});

test('a version 1 store opens with the same records and reports', () => {
  const recordStore = openRecordStore(new MemoryDisk(new Map(Object.entries(storedItems))));
  const { records, fault } = recordStore.read();
  const reportBodies = Object.fromEntries(
    records.reports.map(({ id }) => [id, recordStore.journal.readBody(id)]),
  );
  const { createdAt, ...backedUp } = version1Backup();
  expect({ fault, records, reportBodies }).toEqual({ fault: null, ...backedUp });
});
