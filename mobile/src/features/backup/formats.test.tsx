import { REPORTABLES } from '@/navigation/analyses';
import { readBackup } from '@/services/backup';
import { seal, unseal } from '@/services/storage/seal';
import { contentsOf, MemoryDevice } from '@/services/storage/testing/memoryDevice';
import { MemoryDisk, NOW } from '@/services/storage/testing/memoryStore';
import backup1 from '@/services/storage/testing/version1/backup.json';
import store1 from '@/services/storage/testing/version1/store.json';
import { getLedger, getRecords } from '@/store/records';
import { replaceWithBackup } from '@/store/wholeStore';
import { openReport } from '../reports/openReport';

// Each release wrote its own pair of files. Every later one must open them, so they are never written again.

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
