import fc from 'fast-check';
import { busyLedger } from '@/lib/ledger/testing/busyLedger';
import { readBackup, writeBackup, type Backup } from './backup';
import { EVERY_KIND, REPORT_BODIES, SAVE_EVERY_KIND } from './storage/testing/everyKind';
import { contentsOf, MemoryDevice } from './storage/testing/memoryDevice';

const BACKUP: Backup = {
  createdAt: '2025-01-10T12:00:00.000Z',
  records: EVERY_KIND,
  reportBodies: REPORT_BODIES,
  preferences: { lastFee: '5' },
};
const FILE = writeBackup(BACKUP);
const edited = (fields: object) => JSON.stringify({ ...JSON.parse(FILE), ...fields });

/** Restores `text` over other records, relaunches, and gives what the store then holds. */
async function restoreAndRelaunch(text: string) {
  const device = new MemoryDevice();
  const storage = await device.open();
  await storage.commitWithBodies(SAVE_EVERY_KIND);
  const result = readBackup(text);
  if (result.ok)
    await storage.restore(result.backup.records, result.backup.reportBodies, { at: BACKUP.createdAt });
  const { fault, ...held } = await contentsOf(await device.open());
  return { result, fault, held };
}

test.each([
  ['an empty file', '', { code: 'cutOff' }],
  ['half a backup', FILE.slice(0, 900), { code: 'cutOff' }],
  ['a spreadsheet', 'date,symbol\n', { code: 'foreign' }],
  ['the JSON of another app', '{"schemaVersion":1}', { code: 'foreign' }],
  ['a newer backup', edited({ schemaVersion: 99 }), { code: 'newer', version: 99 }],
  ['a missing list', edited({ targets: undefined }), { code: 'badSection', section: 'targets' }],
  [
    'a missing currency',
    edited({ settings: { ...EVERY_KIND.settings, baseCurrency: undefined } }),
    { code: 'badSection', section: 'settings.baseCurrency' },
  ],
  [
    'a changed report',
    FILE.replace('first body', 'First body'),
    { code: 'damagedReport', name: 'Sixty forty' },
  ],
  [
    'a price that is no number',
    FILE.replace('"price":"120"', '"price":"lots"'),
    { refusal: { code: 'invalidRecord', collection: 'transactions', index: 4, field: 'price' } },
  ],
  [
    'a version 1 file with a row that cannot be upgraded',
    edited({ schemaVersion: 1, settings: { baseCurrency: 'HUF' }, transactions: [null] }),
    { refusal: { code: 'invalidRecord', collection: 'transactions', index: 0 } },
  ],
  [
    'a sell without its buy',
    edited({ transactions: EVERY_KIND.transactions.filter(({ type }) => type !== 'buy') }),
    { refusal: { reason: { code: 'notEnoughShares', tx: { id: 'tx-4' } } } },
  ],
])('%s names its fault', (_name, text, fault) => {
  expect(readBackup(text)).toMatchObject({ ok: false, fault });
});

test('preferences that cannot be taken do not keep the records out', () => {
  const result = readBackup(writeBackup({ ...BACKUP, preferences: { draft: 'x'.repeat(600_000) } }));
  expect(result).toEqual({ ok: true, backup: { ...BACKUP, preferences: undefined } });
});

test('a backup that an editor indented and saved with a byte order mark still restores', () => {
  expect(readBackup(`\uFEFF${JSON.stringify(JSON.parse(FILE), null, 2)}`)).toEqual({
    ok: true,
    backup: BACKUP,
  });
});

test('a setting that the file lacks takes its default', () => {
  expect(readBackup(edited({ settings: { baseCurrency: 'EUR' } }))).toMatchObject({
    backup: { records: { settings: { baseCurrency: 'EUR', longTermDays: 365 } } },
  });
});

test('backup then restore is the identity', async () => {
  const text = fc.string({ unit: 'binary', maxLength: 20 });
  const backups = fc
    .record({
      count: fc.nat(60),
      note: text,
      body: text,
      id: fc.constantFrom('r', '__proto__', 'a\\b.c'),
      setups: fc.subarray([...EVERY_KIND.setups]),
      watchItems: fc.shuffledSubarray([...EVERY_KIND.watchItems]),
    })
    .map(({ count, note, body, id, ...lists }) => ({
      records: {
        ...EVERY_KIND,
        ...lists,
        transactions: busyLedger(count).map((tx) => (tx.seq % 3 ? tx : { ...tx, note })),
        reports: [{ ...EVERY_KIND.reports[0]!, id }],
      },
      reportBodies: Object.fromEntries([[id, body]]),
    }));
  const property = fc.asyncProperty(backups, async (contents) => {
    const file = writeBackup({ ...BACKUP, ...contents });
    const { held } = await restoreAndRelaunch(file);
    expect(held).toEqual(contents);
  });
  await fc.assert(property, { seed: 1 });
});

test('a mutated backup is refused and changes nothing, or is restored whole', async () => {
  const paths = (node: unknown, path: string[] = []): string[][] =>
    typeof node === 'object' && node
      ? Object.entries(node).flatMap(([key, child]) => [[...path, key], ...paths(child, [...path, key])])
      : [];
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, '0', '-1', '1e400', '9'.repeat(12)),
  );
  const withValueReplaced = fc
    .tuple(fc.constantFrom(...paths(JSON.parse(FILE))), odd)
    .map(([path, value]) => {
      const json = JSON.parse(FILE);
      path.slice(0, -1).reduce((node, key) => node[key], json)[path.at(-1)!] = value;
      return JSON.stringify(json);
    });
  const withTextSpliced = fc
    .tuple(fc.nat(FILE.length), fc.nat(40), fc.string({ maxLength: 2 }))
    .map(([at, length, text]) => FILE.slice(0, at) + text + FILE.slice(at + length));

  const outcomes = new Set<boolean>();
  const property = fc.asyncProperty(fc.oneof(withValueReplaced, withTextSpliced), async (text) => {
    const { result, fault, held } = await restoreAndRelaunch(text);
    const { records, reportBodies } = result.ok ? result.backup : BACKUP;
    outcomes.add(result.ok);
    expect({ fault, held }).toEqual({ fault: null, held: { records, reportBodies } });
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
  expect(outcomes.size).toBe(2);
});
