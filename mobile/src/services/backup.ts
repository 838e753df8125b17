import { z } from 'zod';
import { COLLECTION_NAMES, withDefaults } from '@/lib/records/changes';
import { checkChange, type RuleRefusal } from '@/lib/rules/checkChange';
import type { Records } from '@/lib/records/collections';
import { instantSchema } from '@/lib/records/fields';
import { settingsSchema } from '@/lib/records/settings';
import { migrate, schemaVersion } from '@/lib/versions/migrate';
import { NOTHING_KEPT } from './storage/recordStore';
import { checksum } from './storage/seal';

const FORMAT = 'stock-research-backup';

/** Above the backup of the fullest store. */
export const MAX_BACKUP_BYTES = 200_000_000;
const MAX_PREFERENCES_LENGTH = 500_000;

export interface Backup {
  createdAt: string;
  records: Records;
  reportBodies: Record<string, string>;
  /** By key. Each is checked when it is read, and one that is not valid then has its default. Version 1 had none. */
  preferences?: Record<string, unknown>;
}

export type BackupFault =
  | { code: 'cutOff' | 'foreign' }
  | { code: 'newer'; version: number }
  | { code: 'badSection'; section: string }
  | { code: 'damagedReport'; name: string }
  | { code: 'inconsistent'; refusal: RuleRefusal };

type ReadResult = { ok: true; backup: Backup } | { ok: false; fault: BackupFault };

const headerSchema = z.object({ format: z.literal(FORMAT), schemaVersion: z.int().positive() });

const list = z.array(z.unknown());

/** What every version wrote. Collections and settings that came later have defaults. */
const sectionsSchema = z.looseObject({
  createdAt: instantSchema,
  settings: settingsSchema.partial().required({ baseCurrency: true }),
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, list.optional()])),
  watchlists: list,
  watchItems: list,
  transactions: list,
  dismissals: list,
  targets: list,
  trackerEntries: list,
  setups: list,
  reports: list,
  preferences: z
    .record(z.string().regex(/^\w{1,64}$/), z.unknown())
    .refine((values) => JSON.stringify(values).length <= MAX_PREFERENCES_LENGTH)
    .optional()
    .catch(undefined),
  reportBodies: z.array(z.object({ reportId: z.string(), checksum: z.string(), text: z.string() })),
});

const refuse = (fault: BackupFault): ReadResult => ({ ok: false, fault });

function badSection(error: z.ZodError): ReadResult {
  return refuse({ code: 'badSection', section: error.issues[0]!.path.join('.') });
}

/** A migration trusts its input. Records that it stumbles over go on as they are, so that the check names the fault. */
function upgraded(records: Records, version: number): Records {
  try {
    return migrate(records, version);
  } catch {
    return records;
  }
}

export function writeBackup({ createdAt, records, reportBodies, preferences }: Backup): string {
  return JSON.stringify({
    format: FORMAT,
    schemaVersion: schemaVersion(),
    createdAt,
    ...records,
    preferences,
    reportBodies: Object.entries(reportBodies).map(([reportId, text]) => ({
      reportId,
      checksum: checksum(text),
      text,
    })),
  });
}

/** Checks every record, replays the ledger, and names the first fault. It touches no storage. */
export function readBackup(text: string): ReadResult {
  let json: unknown;
  try {
    json = JSON.parse(text.trimStart());
  } catch {
    const startsAsOurs = text.slice(0, 200).includes(FORMAT) || `{"format":"${FORMAT}`.startsWith(text);
    return refuse({ code: startsAsOurs ? 'cutOff' : 'foreign' });
  }
  const header = headerSchema.safeParse(json);
  if (header.error) {
    return header.error.issues[0]!.path[0] === 'schemaVersion'
      ? badSection(header.error)
      : refuse({ code: 'foreign' });
  }
  const version = header.data.schemaVersion;
  if (version > schemaVersion()) return refuse({ code: 'newer', version });

  const sections = sectionsSchema.safeParse(json);
  if (sections.error) return badSection(sections.error);
  const { settings, ...put } = upgraded(withDefaults(json as Records), version);
  const checked = checkChange(NOTHING_KEPT, { put, settings });
  if (!checked.ok) return refuse({ code: 'inconsistent', refusal: checked.refusal });
  const { records } = checked;

  const intact = sections.data.reportBodies.filter((body) => checksum(body.text) === body.checksum);
  const bodies = new Map(intact.map((body) => [body.reportId, body.text]));
  const damaged = records.reports.find(({ id }) => !bodies.has(id));
  if (damaged) return refuse({ code: 'damagedReport', name: damaged.name });
  const reportBodies = Object.fromEntries(records.reports.map(({ id }) => [id, bodies.get(id)!]));
  const { createdAt, preferences } = sections.data;
  return { ok: true, backup: { createdAt, records, reportBodies, preferences } };
}
