import { z } from 'zod';
import type { Records } from '@/lib/records/collections';
import { instantSchema } from '@/lib/records/fields';
import type { Backup } from '@/services/backup';
import { nowIso } from '@/services/clock';
import { removeSharedFiles } from '@/services/files';
import { cacheStore, recordStore, recordsArea } from '@/services/storage';
import { definePreference, erasePreferences } from './preferences';
import { publishAfter, readReportBody } from './records';

export const lastBackupAt = definePreference('lastBackupAt', instantSchema.or(z.null()), null);

/** Everything as it is now. A report whose body is damaged cannot be restored, so it is left out and counted. */
export function collectBackup(): { backup: Backup; damagedReports: number } {
  const records = publishAfter(() => recordStore.read().records);
  const bodies = new Map(records.reports.map(({ id }) => [id, readReportBody(id)]));
  const reports = records.reports.filter(({ id }) => bodies.get(id) !== null);
  const reportBodies = Object.fromEntries(reports.map(({ id }) => [id, bodies.get(id)!]));
  return {
    backup: { createdAt: nowIso(), records: { ...records, reports }, reportBodies },
    damagedReports: records.reports.length - reports.length,
  };
}

/** Each of these four is false when there was no room, and then has changed nothing. */
export function replaceWithBackup({ records, reportBodies }: Backup): boolean {
  return publishAfter(() => recordStore.journal.restore(records, reportBodies, nowIso()));
}

export function undoRestore(): boolean {
  return publishAfter(() => recordStore.journal.undoRestore());
}

export function returnToLastGoodCopy(): boolean {
  return publishAfter(() => recordStore.recover());
}

export function eraseEverything(): boolean {
  if (!publishAfter(() => recordStore.journal.erase())) return false;
  erasePreferences();
  cacheStore.clear();
  removeSharedFiles();
  return true;
}

export function lastGoodRecords(): Records | undefined {
  return recordStore.journal.lastGoodCopy()?.records;
}

/** Every stored key and value as it is, damage included. */
export function rawData(): string {
  const entries = recordsArea.getAllKeys().map((key) => [key, recordsArea.getString(key)]);
  return JSON.stringify(Object.fromEntries(entries), null, 1);
}
