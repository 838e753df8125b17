import { deposit } from '@/lib/ledger/testing/build';
import { NO_RECORDS } from '@/lib/records/changes';
import type { RecordStorage } from '../storage';
import { EVERY_KIND, REPORT_BODIES, SAVE_EVERY_KIND } from './everyKind';
import { MemoryDevice } from './memoryDevice';
import { NOW } from './memoryStore';

export const WHOLE = { fault: null, records: EVERY_KIND, reportBodies: REPORT_BODIES };
export const pay = (storage: RecordStorage, amount: number) =>
  storage.records.commit({ put: { transactions: [deposit('2024-06-03', amount)] } });
export const cashOf = (storage: RecordStorage) =>
  storage.read().fault ?? storage.read().ledger.current.cash.toString();
export const restoreCash = (storage: RecordStorage, amount: number) =>
  storage.restore({ ...NO_RECORDS, transactions: [deposit('2020-01-02', amount)] }, {}, { at: NOW });
export const fold = (storage: RecordStorage) => storage.records.journal.checkpoint();

export async function lived(
  then: (storage: RecordStorage) => unknown = (storage) => storage.commitWithBodies(SAVE_EVERY_KIND),
) {
  const device = new MemoryDevice();
  const storage = await device.open();
  await then(storage);
  await storage.flush();
  return { device, storage };
}

export function spoil(items: Map<string, string>, part: string) {
  const key = [...items.keys()].findLast((other) => other.includes(part))!;
  items.set(key, items.get(key)!.slice(0, -3));
}
