import { Directory, File, Paths } from 'expo-file-system';
import { z } from 'zod';
import { EVERY_KIND, REPORT_BODIES, SAVE_EVERY_KIND } from '@/services/storage/testing/everyKind';

// The app's own storage modules, started afresh over one set of files and MMKV instances.

const mockInstances = new Map();
const fileSystem = jest.requireActual('expo-file-system');

function launch() {
  jest.resetModules();
  const { createMMKV } = jest.requireActual('react-native-mmkv');
  jest.doMock('expo-file-system', () => fileSystem);
  jest.doMock('react-native-mmkv', () => ({
    createMMKV({ id }) {
      if (!mockInstances.has(id)) mockInstances.set(id, createMMKV({ id }));
      return mockInstances.get(id);
    },
  }));
  const app = { ...require('./records'), ...require('./preferences'), ...require('./wholeStore') };
  return { ...app, lastFee: app.definePreference('lastFee', z.string(), '0') };
}

const settle = () => jest.advanceTimersByTimeAsync(0);

function everyText(folder = new Directory(Paths.document)): string {
  const files = folder
    .list()
    .map(({ uri }) => (new File(uri).exists ? new File(uri).textSync() : everyText(new Directory(uri))));
  const values = [...mockInstances.values()].flatMap((area) =>
    area.getAllKeys().map((key) => area.getString(key)),
  );
  return [...files, ...values].join();
}

beforeEach(async () => {
  const app = launch();
  await app.eraseEverything();
  await app.commitWithBodies(SAVE_EVERY_KIND);
  app.lastFee.set('4.95');
  await settle();
});

test('records, reports and settings outlive the loss of every MMKV instance', async () => {
  mockInstances.clear();
  const app = launch();
  expect(app.useStoreState.getState().opening).toBe(true);
  await settle();
  expect(app.useStoreState.getState()).toMatchObject({ opening: false, fault: null, records: EVERY_KIND });
  expect([await app.loadReportBody('report-3'), app.lastFee.get()]).toEqual([
    REPORT_BODIES['report-3'],
    '4.95',
  ]);
});

test('an instance that is emptied while the app is open fills again', async () => {
  const app = launch();
  await settle();
  mockInstances.get('records').clearAll();
  app.catchUp();
  await settle();
  expect(app.useStoreState.getState()).toMatchObject({ fault: null, records: EVERY_KIND });
});

test('a backup made just after an instance was emptied is whole, or with the files lost too is not made', async () => {
  const app = launch();
  await settle();
  mockInstances.get('records').clearAll();
  expect((await app.collectBackup()).backup.records).toEqual(EVERY_KIND);

  mockInstances.get('records').clearAll();
  new Directory(Paths.document, 'records').delete();
  await expect(app.collectBackup()).rejects.toThrow();
  expect(app.useStoreState.getState().fault).toBe('vanished');
});

test('with the files lost too, the app says so and does not open empty', async () => {
  mockInstances.clear();
  new Directory(Paths.document, 'records').delete();
  const app = launch();
  await settle();
  expect(app.useStoreState.getState().fault).toBe('vanished');
});

test('deleting all data leaves nothing in a file or an instance, and overwrites what each instance freed', async () => {
  const app = launch();
  await settle();
  expect(everyText()).toMatch(/ALFA/);
  const trims = ['records', 'reports', 'preferences', 'cache', 'replies'].map((id) =>
    jest.spyOn(mockInstances.get(id), 'trim'),
  );
  expect(await app.eraseEverything()).toBe(true);
  expect(everyText()).not.toMatch(/ALFA|body|4\.95/);
  expect(trims.map((trim) => trim.mock.calls.length)).toEqual([2, 2, 2, 2, 2]);
});
