import type { Records } from '../records/collections';
import { toVersion2 } from './toVersion2';

export type Migration = (records: Records) => Records;

/** The first entry turns version 1 into version 2, and so on. The store and backups both pass through them. */
export const MIGRATIONS: readonly Migration[] = [(records) => toVersion2(records)];

export function schemaVersion(migrations = MIGRATIONS): number {
  return migrations.length + 1;
}

export function migrate(records: Records, fromVersion: number, migrations = MIGRATIONS): Records {
  return migrations.slice(fromVersion - 1).reduce((current, migration) => migration(current), records);
}
