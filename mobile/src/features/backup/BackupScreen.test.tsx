import { z } from 'zod';
import { definePreference, replacePreferences } from '@/store/preferences';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { NO_RECORDS } from '@/lib/records/changes';
import { press, renderApp } from '@/navigation/testing/renderApp';
import { MAX_BACKUP_BYTES, readBackup } from '@/services/backup';
import { device } from '@/services/storage';
import { EVERY_KIND, REPORT_BODIES, SAVE_EVERY_KIND } from '@/services/storage/testing/everyKind';
import { getRecords, loadReportBody } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';
import { eraseEverything, lastBackupAt } from '@/store/wholeStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const sharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

function offerInPicker(text: string): File {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name: file.name, uri: file.uri }] } as never);
  return file;
}

beforeEach(async () => {
  await eraseEverything();
  resetStore(SAVE_EVERY_KIND);
  plugInStandIn();
});

test('check 12: a shared backup brings everything back after all data is deleted', async () => {
  await renderApp('More');
  await press(/Backup and restore/);
  await press('Back up now');
  const picked = offerInPicker(sharedFile().textSync());
  await press('Back');
  await press(/Delete all data/);
  await press('Delete everything');
  expect([getRecords(), sharedFile().exists]).toEqual([NO_RECORDS, false]);

  await press(/Backup and restore/);
  await press('Choose a backup file');
  await press('Replace all data');
  expect(getRecords()).toEqual(EVERY_KIND);
  expect([await loadReportBody('report-3'), picked.exists]).toEqual([REPORT_BODIES['report-3'], false]);
});

test('a backup brings its settings, counts as the last backup, and its undo brings back those from before', async () => {
  const lastFee = definePreference('lastFee', z.string(), '0');
  lastFee.set('5');
  await renderApp('Backup');
  await press('Back up now');
  const madeAt = lastBackupAt.get();
  offerInPicker(sharedFile().textSync());
  await act(() => replacePreferences({ lastFee: '9' }));

  await press('Choose a backup file');
  await press('Replace all data');
  expect([lastFee.get(), lastBackupAt.get()]).toEqual(['5', madeAt]);
  expect(screen.queryByText('No backup made yet')).toBeNull();
  await press('Undo');
  expect(lastFee.get()).toBe('9');
});

test('a damaged report is left out of a backup, with a warning, and the rest restores', async () => {
  device.area.set(
    device.area.getAllKeys().find((key) => key.startsWith('report.'))!,
    'garbled',
  );
  await renderApp('Backup');
  await press('Back up now');
  expect(screen.getByText(/1 damaged report was left out/)).toBeOnTheScreen();
  expect(readBackup(sharedFile().textSync())).toMatchObject({
    backup: { records: { reports: { length: 2 } } },
  });
});

test('a backup that could not be shared does not count as made', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No space left'));
  await renderApp('Backup');
  await press('Back up now');
  expect(screen.getByText(/could not be written/)).toBeOnTheScreen();
  expect(lastBackupAt.get()).toBeNull();
});

test('an oversized file is refused unread', async () => {
  offerInPicker('{}');
  const size = jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(MAX_BACKUP_BYTES + 1);
  await renderApp('Backup');
  await press('Choose a backup file');
  size.mockRestore();
  expect(screen.getByText(/larger than 200 MB/)).toBeOnTheScreen();
});
