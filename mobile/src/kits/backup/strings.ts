import { defineStrings } from '@/services/strings';

export const t = defineStrings('backupFile', {
  inconsistent: 'The file’s records do not add up. {{reason}}',
  besideNow: '{{value}} (now {{now}})',
  transactions: 'Transactions',
  watchlists: 'Watchlists',
  watchItems: 'Watched symbols',
  targets: 'Strategies',
  trackerEntries: 'Tracker entries',
  setups: 'Saved setups',
  reports: 'Reports',
  currency: 'Base currency',
  lastBackup: 'Last backup: {{when}}',
  neverBackedUp: 'No backup made yet',
  tooLarge: 'The file is larger than {{megabytes}} MB, which no backup is.',
  unreadable: 'The file could not be opened.',
  cutOff: 'The file is cut off or damaged. Copy it again, or use another backup.',
  foreign: 'This is not a Stock Research backup.',
  newer: 'This backup was made by a newer version of the app (format {{version}}). Update the app first.',
  badSection: 'The part “{{section}}” of the file is missing or damaged.',
  damagedReport: 'The report {{name}} is missing or damaged in the file.',
});
