import { defineStrings } from '@/services/strings';

export const t = defineStrings('backup', {
  title: 'Backup and restore',
  backUpTitle: 'Back up',
  backUpMessage:
    'One file with all your records and settings. Nothing else copies them off this device. The file is not encrypted, so keep it private.',
  backUp: 'Back up now',
  backedUp: 'Backup file made',
  backupFailed: 'The backup file could not be written. Free some space on the device and try again.',
  damagedLeftOut_one: '{{count}} damaged report was left out. Everything else is in the file.',
  damagedLeftOut_other: '{{count}} damaged reports were left out. Everything else is in the file.',

  restoreTitle: 'Restore',
  restoreMessage: 'Replaces everything in the app with a backup. You see what the file holds first.',
  choose: 'Choose a backup file',
  reviewTitle: 'Restore this backup?',
  made: 'Made {{when}}',
  replaceWarning: 'This replaces all records and settings in the app. You can undo it afterwards.',
  replace: 'Replace all data',
  restored: 'Backup restored',
  restoredOn: 'You restored a backup on {{when}}. The data from before is still on this device.',
  undo: 'Undo',
  undoRestore: 'Undo the restore',
  undoTitle: 'Undo the restore?',
  undoMessage: 'The data from before the restore comes back. Anything you have changed since is lost.',
  restoreUndone: 'Restore undone',
  undoFailed: 'The data from before the restore can no longer be read. Nothing was changed.',

  notRestored: 'Not restored. Nothing was changed.',
  noRoom:
    'There is not enough storage for this backup beside the data it replaces. Delete some reports first.',
});
