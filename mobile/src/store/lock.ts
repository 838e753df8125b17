import type { AppStateStatus } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { checkOwner, DEVICE_CAN_LOCK, millisSinceBoot, type OwnerCheck } from '@/services/deviceLock';
import { definePreference } from './preferences';

const LOCK_AFTER_MS = 60_000;
/** Without a clock, any time away is too long. */
const LONG_AGO = -Infinity;

interface LockState {
  locked: boolean;
  /** The app is not in front, so the app switcher may be showing it. */
  away: boolean;
  asking: boolean;
  /** Since launch. */
  ownerSeen: boolean;
  leftAt: number | null;
}

export const appLock = definePreference('appLock', z.boolean(), false, 'device');

export function launchState(): LockState {
  return {
    locked: DEVICE_CAN_LOCK && appLock.get(),
    away: false,
    asking: false,
    ownerSeen: false,
    leftAt: null,
  };
}

export const useLock = create<LockState>(launchState);

// A switch that MMKV lost comes back from the second copy, just after launch.
appLock.subscribe(() => {
  if (!useLock.getState().ownerSeen) useLock.setState({ locked: launchState().locked });
});

async function ask(prompt: string): Promise<OwnerCheck> {
  if (useLock.getState().asking) return 'failed';
  useLock.setState({ asking: true });
  const check = await checkOwner(prompt);
  useLock.setState(({ locked, ownerSeen, leftAt }) => ({
    asking: false,
    ownerSeen: ownerSeen || check !== 'failed',
    locked: locked && check === 'failed',
    // Android's passcode screen puts the app in the background. Time spent there is not time away.
    leftAt: leftAt !== null && (locked || check === 'passed') ? millisSinceBoot() : leftAt,
  }));
  return check;
}

export async function unlock(prompt: string): Promise<void> {
  await ask(prompt);
}

/** Locks and asks, once, when the app returns after a minute or more in the background. */
export function followAppState(status: AppStateStatus, prompt: string): void {
  const { leftAt } = useLock.getState();
  if (status !== 'active') {
    return useLock.setState({
      away: true,
      leftAt: leftAt ?? (status === 'background' ? (millisSinceBoot() ?? LONG_AGO) : null),
    });
  }
  const due = appLock.get() && leftAt !== null && (millisSinceBoot() ?? 0) - leftAt >= LOCK_AFTER_MS;
  useLock.setState(({ locked }) => ({ away: false, leftAt: null, locked: locked || due }));
  if (due) void unlock(prompt);
}

export async function switchAppLock(on: boolean, prompt: string): Promise<OwnerCheck | 'notSaved'> {
  const check = await ask(prompt);
  if (check === 'failed' || (check === 'noPasscode' && on)) return check;
  if (appLock.set(on)) return 'passed';
  appLock.set(!on);
  return 'notSaved';
}
