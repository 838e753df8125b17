import { createStandIn, type StandIn } from '@stock-research/market/standIn';
import { timeoutManager } from '@tanstack/react-query';
import { backendAddress } from '@/store/preferences';
import { queryClient } from '../client';
import { connect } from '../connection';
import { discardOfflineCopy } from '../offlineCopy';

const ADDRESS = 'https://market.example';

// The cache's long timers would otherwise keep a finished test run alive.
const background = (timer: unknown) => ((timer as { unref?(): unknown }).unref?.() ?? timer) as number;
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => background(setTimeout(callback, delay)),
  clearTimeout: (timer) => clearTimeout(timer as number),
  setInterval: (callback, delay) => background(setInterval(callback, delay)),
  clearInterval: (timer) => clearInterval(timer as number),
});

/** Forgets what is in memory and keeps what is on the device, as closing the app does. */
export function restartOn(market: StandIn, address = ADDRESS): void {
  queryClient.clear();
  backendAddress.set(address);
  connect(address, market);
}

/** Puts a new stand-in behind every market hook, with an empty cache. Call it before rendering. */
export function plugInStandIn(): StandIn {
  const market = createStandIn();
  discardOfflineCopy();
  restartOn(market);
  return market;
}

// Ends a back-off that a test left running.
afterAll(() => connect(ADDRESS, createStandIn()));
