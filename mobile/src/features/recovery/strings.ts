import { defineStrings } from '@/services/strings';

export const t = defineStrings('recovery', {
  damaged: 'Your records are damaged',
  damagedMessage: 'Part of what is stored on this device cannot be read.',
  vanished: 'Your records are missing',
  vanishedMessage: 'Records were saved on this device, but some or all of them are gone.',
  newer: 'Your records need a newer app',
  newerMessage: 'A newer version of the app saved them. Update the app, or reload the page, to open them.',
  notUpgraded: 'Your records need more room',
  notUpgradedMessage:
    'They have to be converted or brought up to date, and storage is full. Free some space and open the app again.',
  untouched: '{{cause}} Nothing is changed until you choose below.',

  export: 'Export the raw data',
  exportDetail: 'Saves what is stored, as it is. Do this first.',
  exported: 'The raw data was exported.',
  exportFailed: 'The file could not be written.',
  previous: 'Use the previous copy',
  previousDetail: 'The latest state that can still be read.',
  previousWarning: 'Whatever was saved after this copy is discarded.',
  restore: 'Restore a backup',
  restoreDetail: 'From a backup file that you made.',
  restoreWarning: 'The backup of {{when}} replaces what is stored on this device.',
  erase: 'Erase everything',
  eraseDetail: 'Start again with an empty app.',
  eraseWarning: 'Every record on this device is erased for good.',
  question: '{{action}}?',
  cancel: 'Cancel',
  noRoom: 'Not saved. Storage is full or blocked.',
});
