import { act, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { press, renderApp } from '@/navigation/testing/renderApp';
import { NO_RECORDS } from '@/lib/records/changes';
import { plugInStandIn } from '@/hooks/queries/testing/plugInStandIn';
import { device } from '@/services/storage';
import { SAVE_EVERY_KIND } from '@/services/storage/testing/everyKind';
import { appLock, launchState, useLock } from '@/store/lock';
import { catchUp } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';
import { eraseEverything, replaceWithBackup } from '@/store/wholeStore';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

const LOCKED = 'Stock Research is locked';
const A_RECORD = /26\.375% short-term/;

const listeners = new Set<(status: string) => void>();
const clocks = { wall: 0, steady: 0, sinceBoot: 0 };
let answerPrompt: (result: { success: boolean }) => void;

const become = (status: string) => act(async () => [...listeners].forEach((listener) => listener(status)));

function pass(seconds: number, { wall = seconds, steady = seconds } = {}) {
  clocks.sinceBoot += seconds * 1000;
  clocks.wall += wall * 1000;
  clocks.steady += steady * 1000;
}

async function leaveFor(...time: Parameters<typeof pass>) {
  await become('inactive');
  await become('background');
  pass(...time);
  await become('active');
}

/** The prompt itself sends the app away and back, and may report before or after it is back. */
async function answer(success: boolean, { seconds = 1, returnsFirst = false } = {}) {
  await become('background');
  pass(seconds);
  if (returnsFirst) await become('active');
  await act(async () => answerPrompt({ success }));
  if (!returnsFirst) await become('active');
}

async function launch({ lock = true } = {}) {
  appLock.set(lock);
  useLock.setState(launchState());
  await renderApp('More');
}

async function launchAndUnlock() {
  await launch();
  await answer(true);
  jest.mocked(authenticateAsync).mockClear();
}

beforeEach(() => {
  jest.clearAllMocks();
  resetStore(SAVE_EVERY_KIND);
  plugInStandIn();
  Object.assign(clocks, { wall: Date.parse('2025-01-10T12:00:00Z'), steady: 0 });
  jest.spyOn(Date, 'now').mockImplementation(() => clocks.wall);
  jest.spyOn(performance, 'now').mockImplementation(() => clocks.steady);
  globalThis.expo.modules.PhoneSystem = { millisSinceBoot: () => clocks.sinceBoot };
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(3);
  jest
    .mocked(authenticateAsync)
    .mockReset()
    .mockImplementation(() => new Promise((resolve) => (answerPrompt = resolve)));
});

test('check 11: after two minutes in the background the lock screen appears, and Cancel keeps it', async () => {
  await launchAndUnlock();
  await leaveFor(120);
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();

  await answer(false);
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByText(A_RECORD)).toBeNull();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('on launch nothing is mounted until the owner passes, with the passcode allowed', async () => {
  await launch();
  expect(screen.queryByText(A_RECORD, { includeHiddenElements: true })).toBeNull();
  expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: false }));
  await answer(true);
  expect(screen.getByText(A_RECORD)).toBeOnTheScreen();
});

test('an open sheet is hidden while locked, and is back after Unlock', async () => {
  await launchAndUnlock();
  await press(/Tax rates/);
  await leaveFor(61);
  expect(screen.queryByDisplayValue('26.375')).toBeNull();

  await answer(false);
  await press('Unlock');
  await answer(true);
  expect(screen.getByDisplayValue('26.375')).toBeOnTheScreen();
});

test('59 seconds ask nothing, though the app switcher shows only a cover', async () => {
  await launchAndUnlock();
  await become('inactive');
  expect(screen.queryByText(A_RECORD)).toBeNull();
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  await leaveFor(59);
  expect(screen.getByText(A_RECORD)).toBeOnTheScreen();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [true, false],
  [false, true],
  [false, false],
])(
  '61 seconds ask once, however long the prompt takes (passed %s, app returns first %s)',
  async (success, returnsFirst) => {
    await launchAndUnlock();
    await leaveFor(61);
    await answer(success, { seconds: 90, returnsFirst });
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(LOCKED) === null).toBe(success);
  },
);

test.each([
  ['the clock was set back to seconds after leaving', 600, { wall: 5 }],
  ['the clock was set back while the phone slept', 600, { wall: -60, steady: 10 }],
  [
    'it slept all night and the clock was then set back to the minute of leaving',
    30_000,
    { wall: 20, steady: 20 },
  ],
  ['the phone slept, which stops its steady clock', 600, { steady: 3 }],
])('it locks although %s', async (_name, seconds, measured) => {
  await launchAndUnlock();
  await leaveFor(seconds, measured);
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
});

test('in a build without the clock, any time away locks, and the prompt itself does not', async () => {
  globalThis.expo.modules.PhoneSystem = undefined;
  await launchAndUnlock();
  expect(screen.getByText(A_RECORD)).toBeOnTheScreen();
  await leaveFor(1);
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  await answer(true, { returnsFirst: true });
  expect(screen.getByText(A_RECORD)).toBeOnTheScreen();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('a switch that MMKV lost locks as soon as the second copy brings it back', async () => {
  await launch({ lock: false });
  await act(async () => appLock.set(true));
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByText(A_RECORD)).toBeNull();
});

test('with the lock off, nothing is covered or asked', async () => {
  await launch({ lock: false });
  await leaveFor(600);
  await become('inactive');
  expect(screen.getByText(A_RECORD)).toBeOnTheScreen();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('turning it on or off needs the owner', async () => {
  await launch({ lock: false });
  const states = [];
  for (const success of [false, true, false, true]) {
    await press('App Lock', 'switch');
    await answer(success);
    states.push(appLock.get());
  }
  expect(states).toEqual([false, true, true, false]);
});

test('a device whose passcode was removed opens, and can turn the lock off but not on', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
  await launch();
  await press('App Lock', 'switch');
  await press('App Lock', 'switch');
  expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
  expect(appLock.get()).toBe(false);
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('neither a restore nor an erase turns it off', async () => {
  appLock.set(true);
  await replaceWithBackup({ createdAt: '2025-01-10T12:00:00.000Z', records: NO_RECORDS, reportBodies: {} });
  await eraseEverything();
  expect(appLock.get()).toBe(true);
});

test('it guards the recovery screen', async () => {
  device.area.clearAll();
  await device.secondShelf.erase();
  catchUp();
  await launch();
  expect(screen.queryByText('Export the raw data', { includeHiddenElements: true })).toBeNull();
  await answer(true);
  expect(screen.getByText('Export the raw data')).toBeOnTheScreen();
});
