import type { Records } from '../records/collections';
import { upgradeLedger } from './ledgerOfVersion1';
import { upgradeTracker } from './trackerOfVersion1';
import { keepWholeUnitRounding } from './wholeUnitRounding';

export type Migration = (records: Records) => Records;

/** Collections and settings that version 1 lacked already have their defaults. */
const toVersion2: Migration = (records) => upgradeTracker(upgradeLedger(keepWholeUnitRounding(records)));

/** The first entry turns version 1 into version 2, and so on. The store and backups both pass through them. */
export const MIGRATIONS: readonly Migration[] = [toVersion2];

export function schemaVersion(migrations = MIGRATIONS): number {
  return migrations.length + 1;
}

export function migrate(records: Records, fromVersion: number, migrations = MIGRATIONS): Records {
  return migrations.slice(fromVersion - 1).reduce((current, migration) => migration(current), records);
}
