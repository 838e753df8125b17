import { createHttpClient } from '@stock-research/market/httpClient';
import { MarketError, type MarketData } from '@stock-research/market/marketData';
import type { Query } from '@tanstack/react-query';
import { create } from 'zustand';
import { defaultBackendAddress } from '@/services/marketAddress';
import { backendAddress } from '@/store/preferences';
import { queryClient } from './client';
import { discardOfflineCopy, openOfflineCopy, saveSourceAndQuotes, sourceKey } from './offlineCopy';

const BACK_OFF_MS = 30_000;

interface Connection {
  /** Empty where none is set. */
  address: string;
  market: MarketData;
  /** Part of every query's key. It rises with each new address or data set, which leaves the old replies behind. */
  sourceEpoch: number;
  /** After a 429, the time before which nothing is sent. */
  blockedUntil: number | null;
}

const firstAddress = backendAddress.get() || defaultBackendAddress;
openOfflineCopy(firstAddress);

export const useConnection = create<Connection>(() => ({
  address: firstAddress,
  market: createHttpClient({ address: firstAddress }),
  sourceEpoch: 0,
  blockedUntil: null,
}));

let backOffTimer: ReturnType<typeof setTimeout> | undefined;
let sourceCheck: Promise<void> | undefined;

export function connect(address: string, market: MarketData = createHttpClient({ address })): void {
  clearTimeout(backOffTimer);
  sourceCheck = undefined;
  openOfflineCopy(address);
  useConnection.setState(({ sourceEpoch }) => ({
    address,
    market,
    sourceEpoch: sourceEpoch + 1,
    blockedUntil: null,
  }));
}

/** Empties the cache, in memory and on the device. What is on screen is asked for again. */
export function forgetMarketData(): void {
  discardOfflineCopy();
  useConnection.setState(({ sourceEpoch }) => ({ sourceEpoch: sourceEpoch + 1 }));
}

const isCurrent = (market: MarketData): boolean => market === useConnection.getState().market;

export function retryFailedCalls(): void {
  const failed = { type: 'active', predicate: ({ state }: Query) => state.error !== null } as const;
  void queryClient.refetchQueries(failed, { cancelRefetch: false });
}

function startBackOff(): void {
  if (useConnection.getState().blockedUntil !== null) return;
  useConnection.setState({ blockedUntil: Date.now() + BACK_OFF_MS });
  backOffTimer = setTimeout(() => {
    useConnection.setState({ blockedUntil: null });
    retryFailedCalls();
  }, BACK_OFF_MS);
}

async function send<Reply>(market: MarketData, call: (market: MarketData) => Promise<Reply>): Promise<Reply> {
  const { address, blockedUntil } = useConnection.getState();
  if (!address) throw new MarketError('unreachable', 'No market server is set.');
  if (blockedUntil !== null) throw new MarketError('rateLimited', 'Backing off after a 429.');
  try {
    return await call(market);
  } catch (error) {
    if ((error as MarketError).code === 'rateLimited' && isCurrent(market)) startBackOff();
    throw error;
  }
}

async function checkSource(market: MarketData): Promise<void> {
  const source = await send(market, () => market.info({}));
  if (!isCurrent(market)) return;
  const known = queryClient.getQueryData(sourceKey);
  if (known && (known.dataset !== source.dataset || known.sample !== source.sample)) {
    forgetMarketData();
  }
  if (queryClient.setQueryData(sourceKey, source) !== known) saveSourceAndQuotes();
}

/** Asks which data set the backend serves now. Calls made while one is under way share it. */
export function confirmSource(): Promise<void> {
  sourceCheck ??= checkSource(useConnection.getState().market).finally(() => {
    sourceCheck = undefined;
  });
  return sourceCheck;
}

/**
 * The one way to the market. A reply is handed over only once the data set is confirmed, so that a backend
 * restarted on other data never mixes with the cache or loses its "Sample data" mark.
 */
export async function askMarket<Reply>(call: (market: MarketData) => Promise<Reply>): Promise<Reply> {
  const { market } = useConnection.getState();
  const [, reply] = await Promise.all([confirmSource(), send(market, call)]);
  return isCurrent(market) ? reply : askMarket(call);
}
