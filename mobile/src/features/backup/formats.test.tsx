import { buy, deposit } from '@/lib/ledger/testing/build';
import { REPORTABLES } from '@/navigation/analyses';
import { readBackup } from '@/services/backup';
import { seal, unseal } from '@/services/storage/seal';
import { toTables } from '@/services/storage/tables';
import { contentsOf, MemoryDevice, MemoryShelf } from '@/services/storage/testing/memoryDevice';
import { MemoryDisk, NOW } from '@/services/storage/testing/memoryStore';
import backup1 from '@/services/storage/testing/version1/backup.json';
import store1 from '@/services/storage/testing/version1/store.json';
import backup2 from '@/services/storage/testing/version2/backup.json';
import store2 from '@/services/storage/testing/version2/store.json';
import { getLedger, getRecords } from '@/store/records';
import { replaceWithBackup } from '@/store/wholeStore';
import { openReport } from '../reports/openReport';

// The app wrote each pair of files. Every later release must open them, so a released pair is never written again.

const mapOf = (items: object) => new Map<string, string>(Object.entries(items));
const version1Device = () => new MemoryDevice(new MemoryDisk(mapOf(store1)));

function backupIn(file: object) {
  const result = readBackup(JSON.stringify(file));
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.fault)}`);
  return result.backup;
}

function wholeOf(file: object) {
  const { records, reportBodies } = backupIn(file);
  return { fault: null, records, reportBodies };
}

async function kindsThatOpen() {
  const { reports } = getRecords();
  const opened = await Promise.all(reports.map(({ id, kind }) => openReport(REPORTABLES[kind], id)));
  return reports.filter((_, index) => opened[index]?.sections().length).map(({ kind }) => kind);
}

describe('version 1', () => {
  test('a backup restores with its figures, and its reports open', async () => {
    expect(await replaceWithBackup(backupIn(backup1))).toBe(true);
    const { currency, current } = getLedger();
    const figures = [current.cash, current.realizedPnL, current.positions.get('ALFA')!.qty].map(String);
    expect([currency, ...figures]).toEqual(['EUR', '9000', '76', '12']);
    expect(getRecords()).toMatchObject({
      watchlists: { length: 1 },
      watchItems: { length: 2 },
      transactions: { length: 8 },
      dismissals: { length: 2 },
      targets: { length: 1 },
      trackerEntries: { length: 7 },
      setups: { length: 3 },
    });
    expect(await kindsThatOpen()).toEqual(['scenario', 'rebalance', 'backtest']);
  });

  test('a store opens with the same records and reports, and then outlives the loss of MMKV', async () => {
    const device = version1Device();
    const storage = await device.open();
    expect(await contentsOf(storage)).toEqual(wholeOf(backup1));
    await storage.checkpoint();
    expect([...device.disk.items.keys()].filter((key) => key.includes('report.'))).toEqual([]);
    device.disk.items.clear();
    expect(await contentsOf(await device.open())).toEqual(wholeOf(backup1));
  });

  test.each([
    ['with decimals', '1000.50', '0.3'],
    ['in whole units', '1000', '0'],
  ])('a store and a backup in HUF open whole when written %s', async (_how, amount, cash) => {
    const transactions = [deposit('2024-01-02', amount), buy('2024-01-03', 'ALFA', 3, '333.4')];
    const settings = { ...backup1.settings, baseCurrency: 'HUF' };
    const device = new MemoryDevice();
    const area = device.disk.area('records');
    area.set(
      'checkpoint.0.1.old',
      seal({ version: 1, folded: [], put: toTables({ transactions }), settings, bodies: [] }),
    );
    area.set('pointer', seal({ version: 1, switches: 0, current: 'checkpoint.0.1.old', previous: [] }));

    const { records, ledger } = (await device.open()).read();
    expect([records.transactions.length, ledger.current.cash.toString()]).toEqual([2, cash]);
    expect(backupIn({ ...backup1, settings, transactions }).records.transactions).toEqual(
      records.transactions,
    );
  });

  test('a restore that could still be undone still can', async () => {
    const device = version1Device();
    const area = device.disk.area('records');
    const previous = area.getAllKeys().filter((key) => !/pointer|first/.test(key));
    area.set('checkpoint.1.0.file', area.getString('checkpoint.0.0.first')!);
    const pointer = {
      ...unseal<object>(area.getString('pointer')),
      switches: 1,
      current: 'checkpoint.1.0.file',
    };
    area.set('pointer', seal({ ...pointer, previous, restoredAt: NOW }));

    const storage = await device.open();
    await storage.checkpoint();
    expect(await storage.bringBack(storage.read().setAside[0]!, { at: NOW })).toBe(true);
    expect(await contentsOf(storage)).toEqual(wholeOf(backup1));
  });
});

describe('version 2', () => {
  const device = (disk: object, second: object) =>
    new MemoryDevice(
      new MemoryDisk(mapOf(disk)),
      new MemoryShelf(mapOf(second)),
      new MemoryShelf(mapOf(store2.reports)),
    );

  test('a backup restores with every kind of record, and its reports open', async () => {
    expect(await replaceWithBackup(backupIn(backup2))).toBe(true);
    const { transactions, reports } = getRecords();
    expect(transactions).toEqual(backup2.transactions);
    expect(await kindsThatOpen()).toEqual(reports.map(({ kind }) => kind));
  });

  test('a store opens from either copy alone, and its last change can be undone', async () => {
    for (const alone of [device(store2.mmkv, {}), device({}, store2.second)]) {
      const storage = await alone.open();
      expect(await contentsOf(storage)).toEqual(wholeOf(backup2));
      expect(storage.records.revert(storage.read().log.at(-1)!).ok).toBe(true);
    }
  });
});
