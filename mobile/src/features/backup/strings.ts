import { defineStrings } from '@/services/strings';

export const t = defineStrings('backup', {
  title: 'Backup and restore',
  exampleTitle: 'The example has no backup',
  exampleMessage: 'It is never saved. Leave it to back up or restore your own records.',
  toOwnRecords: 'Go to my records',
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
  replaceWarning:
    'This replaces all records and settings in the app. Your own stay on this device until you let them go.',
  replace: 'Replace all data',
  restored: 'Backup restored',
  undo: 'Undo',
  restoreSetAside: 'Before the restore of {{when}}',
  undoSetAside: 'Before you undid a restore on {{when}}',
  stillHere_one: 'The records from then, with {{number}} transaction, are still on this device.',
  stillHere_other: 'The records from then, with {{number}} transactions, are still on this device.',
  restoreBack: 'Undo the restore',
  undoBack: 'Bring them back',
  question: '{{action}}?',
  backMessage:
    'The records from then come back. If you have changed the present ones, they are kept here in turn.',
  broughtBack: 'The earlier records are back',
  undoFailed: 'The earlier records could not be brought back. Nothing was changed.',
  letGo: 'Let them go',
  letGoTitle: 'Delete the earlier records?',
  letGoMessage: 'They are removed from this device for good. The records in the app now stay as they are.',
  letGoYes: 'Delete them',
  gone: 'Earlier records deleted',
  notGone: 'Not deleted. Storage is blocked.',
  uncopied:
    'The second copy of your records on this device could not be written. Until it can, a crash may lose recent changes.',

  notRestored: 'Not restored. Nothing was changed.',
  noRoom:
    'There is not enough storage for this backup beside the data it replaces. Let earlier records go, or delete some reports.',
});
