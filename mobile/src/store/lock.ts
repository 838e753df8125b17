import type { AppStateStatus } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { checkOwner, DEVICE_CAN_LOCK, type OwnerCheck } from '@/services/deviceLock';
import { definePreference } from './preferences';

const LOCK_AFTER_MS = 60_000;
/** The two clocks drift apart a little, and the network corrects the wall clock by small steps. */
const CLOCK_TOLERANCE_MS = 2000;

interface Moment {
  wall: number;
  steady: number;
}

interface LockState {
  locked: boolean;
  /** The app is not in front, so the app switcher may be showing it. */
  away: boolean;
  asking: boolean;
  leftAt: Moment | null;
}

export const appLock = definePreference('appLock', z.boolean(), false, 'device');

export function launchState(): LockState {
  return { locked: DEVICE_CAN_LOCK && appLock.get(), away: false, asking: false, leftAt: null };
}

export const useLock = create<LockState>(launchState);

const now = (): Moment => ({ wall: Date.now(), steady: performance.now() });

/** The wall clock can be set back, and the steady one may stop while the phone sleeps, so both are read. */
function awayTooLong(leftAt: Moment): boolean {
  const wall = Date.now() - leftAt.wall;
  const steady = performance.now() - leftAt.steady;
  const setBack = wall < steady - CLOCK_TOLERANCE_MS;
  return setBack || Math.max(wall, steady) >= LOCK_AFTER_MS;
}

async function ask(prompt: string): Promise<OwnerCheck> {
  if (useLock.getState().asking) return 'failed';
  useLock.setState({ asking: true });
  const check = await checkOwner(prompt);
  useLock.setState(({ locked, leftAt }) => ({
    asking: false,
    locked: locked && check === 'failed',
    // Android's passcode screen puts the app in the background. Time spent there is not time away.
    leftAt: leftAt && (locked || check === 'passed') ? now() : leftAt,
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
    return useLock.setState({ away: true, leftAt: leftAt ?? (status === 'background' ? now() : null) });
  }
  const due = appLock.get() && leftAt !== null && awayTooLong(leftAt);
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
