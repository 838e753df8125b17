import { createStandIn, type StandIn } from '@stock-research/market/standIn';
import { backendAddress } from '@/store/preferences';
import { queryClient } from '../client';
import { connect } from '../connection';
import { discardOfflineCopy } from '../offlineCopy';

const ADDRESS = 'https://market.example';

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
