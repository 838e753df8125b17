import { z } from 'zod';
import type { Records } from '@/lib/records/collections';
import { instantSchema } from '@/lib/records/fields';
import type { Backup } from '@/services/backup';
import { nowIso } from '@/services/clock';
import { removeCachedFiles } from '@/services/files';
import { cacheStore, quotesArea } from '@/services/storage';
import type { SetAside } from '@/services/storage/layout';
import type { Occasion } from '@/services/storage/setAside';
import {
  copyPreferencesAgain,
  definePreference,
  erasures,
  replacePreferences,
  storedPreferences,
} from './preferences';
import { ownStorage } from './records';

export type { SetAside };

export const lastBackupAt = definePreference('lastBackupAt', instantSchema.or(z.null()), null);

const occasion = (): Occasion => ({ at: nowIso(), preferences: storedPreferences() });

/** Everything as it is now. A report whose body is damaged cannot be restored, so it is left out and counted. */
export async function collectBackup(): Promise<{ backup: Backup; damagedReports: number }> {
  ownStorage.records.journal.refresh();
  await ownStorage.mend();
  const { records, fault } = ownStorage.read();
  if (fault) throw new Error('Records that cannot be read would be backed up as none.');
  const bodies = new Map<string, string>();
  for (const { id } of records.reports) {
    const body = await ownStorage.readBody(id);
    if (body !== undefined) bodies.set(id, body);
  }
  const reports = records.reports.filter(({ id }) => bodies.has(id));
  const { lastBackupAt: _earlierBackup, ...preferences } = storedPreferences();
  return {
    backup: {
      createdAt: nowIso(),
      records: { ...records, reports },
      reportBodies: Object.fromEntries(bodies),
      preferences,
    },
    damagedReports: records.reports.length - reports.length,
  };
}

/** This and the three below resolve to false when there was no room, and have then changed nothing. */
export async function replaceWithBackup({
  createdAt,
  records,
  reportBodies,
  preferences,
}: Backup): Promise<boolean> {
  if (!(await ownStorage.restore(records, reportBodies, occasion()))) return false;
  await replacePreferences({ ...(preferences ?? storedPreferences()), lastBackupAt: createdAt });
  return true;
}

export async function bringBack(earlier: SetAside): Promise<boolean> {
  if (!(await ownStorage.bringBack(earlier, occasion()))) return false;
  if (earlier.preferences) await replacePreferences(earlier.preferences);
  return true;
}

export function letGo(earlier: SetAside): Promise<boolean> {
  return ownStorage.letGo(earlier);
}

export function returnToLastGoodCopy(): Promise<boolean> {
  return ownStorage.recover();
}

/** Removes all that it can, and resolves to whether every copy of the records is gone. */
export async function eraseEverything(): Promise<boolean> {
  const erased = await ownStorage.erase();
  await replacePreferences({});
  erasures.set(erasures.get() + 1);
  await Promise.all([copyPreferencesAgain(), cacheStore.erase()]);
  quotesArea.clearAll();
  quotesArea.scrub();
  removeCachedFiles();
  return erased;
}

export function lastGoodRecords(): Records | undefined {
  return ownStorage.records.journal.lastGoodCopy()?.records;
}

export async function rawData(): Promise<string> {
  return JSON.stringify(await ownStorage.rawItems(), null, 1);
}
