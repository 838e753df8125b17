import type { Page } from '@playwright/test';
import type { Change } from '../../mobile/src/lib/records/collections';
import { MemoryDisk, openRecordStore, seed } from '../../mobile/src/services/storage/testing/memoryStore';

/** What localStorage holds after the app's own write path has saved `changes`. */
export function storedItems(...changes: Change[]): [key: string, value: string][] {
  const disk = new MemoryDisk();
  const recordStore = openRecordStore(disk);
  for (const change of changes) seed(recordStore, disk.area('records'), change);
  return [...disk.items];
}

/** Call before `page.goto`. Only the first load is seeded, so a reload shows what the test has saved since. */
export async function seedRecords(page: Page, ...changes: Change[]): Promise<void> {
  await page.addInitScript(
    (items) => {
      if (!location.protocol.startsWith('http') || sessionStorage.getItem('seeded')) return;
      for (const [key, value] of items) localStorage.setItem(key, value);
      sessionStorage.setItem('seeded', 'yes');
    },
    storedItems(...changes),
  );
}
