import type { Records } from './collections';

export type Migration = (records: Records) => Records;

/** The first entry turns version 1 into version 2, and so on. The store and backups both pass through them. */
const MIGRATIONS: readonly Migration[] = [];

export function schemaVersion(migrations = MIGRATIONS): number {
  return migrations.length + 1;
}

export function migrate(records: Records, fromVersion: number, migrations = MIGRATIONS): Records {
  return migrations.slice(fromVersion - 1).reduce((current, migration) => migration(current), records);
}
