import { datasetOf } from '@stock-research/market/httpClient';
import { MarketError, type MarketData } from '@stock-research/market/marketData';
import type { Query } from '@tanstack/react-query';
import { create } from 'zustand';
import { defaultBackendAddress, marketAt } from '@/services/marketAddress';
import { backendAddress, erasures } from '@/store/preferences';
import { MINUTE, queryClient } from './client';
import { discardOfflineCopy, openOfflineCopy, saveSourceAndQuotes, sourceKey } from './offlineCopy';
import { getSourceInfo } from './source';

const BACK_OFF_MS = 30_000;
const DOWNLOAD_POLL_MS = 1000;
const DOWNLOAD_PATIENCE_MS = 5 * MINUTE;

type Call<Reply> = (market: MarketData) => Promise<Reply>;

interface Connection {
  /** Empty where none is set. */
  address: string;
  market: MarketData;
  /** Part of every query's key. It rises with each new address or data set, which leaves the old replies behind. */
  sourceEpoch: number;
  /** After a 429, the time before which nothing is sent. */
  blockedUntil: number | null;
  /** Above zero while a call waits for prices that the server is downloading. */
  awaitedDownloads: number;
}

const firstAddress = backendAddress.get() || defaultBackendAddress;
openOfflineCopy(firstAddress);

export const useConnection = create<Connection>(() => ({
  address: firstAddress,
  market: marketAt(firstAddress),
  sourceEpoch: 0,
  blockedUntil: null,
  awaitedDownloads: 0,
}));

let backOffTimer: ReturnType<typeof setTimeout> | undefined;
let sourceCheck: Promise<void> | undefined;
/** Whether the server was last seen to name its data set in every reply. */
let repliesAreNamed = false;

export function connect(address: string, market: MarketData = marketAt(address)): void {
  clearTimeout(backOffTimer);
  sourceCheck = undefined;
  repliesAreNamed = false;
  openOfflineCopy(address);
  useConnection.setState(({ sourceEpoch }) => ({
    address,
    market,
    sourceEpoch: sourceEpoch + 1,
    blockedUntil: null,
  }));
}

/** Empties the cache, in memory and on the device. What is on screen is asked for again. */
function forgetMarketData(): void {
  discardOfflineCopy();
  useConnection.setState(({ sourceEpoch }) => ({ sourceEpoch: sourceEpoch + 1 }));
}

let knownErasures = erasures.get();
erasures.subscribe(() => {
  if (erasures.get() > knownErasures) forgetMarketData();
  knownErasures = erasures.get();
});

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

async function send<Reply>(market: MarketData, call: Call<Reply>): Promise<Reply> {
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
  repliesAreNamed = datasetOf(source) === source.dataset;
  const known = queryClient.getQueryData(sourceKey);
  if (known && (known.dataset !== source.dataset || known.sample !== source.sample)) {
    forgetMarketData();
  }
  if (queryClient.setQueryData(sourceKey, source) !== known) saveSourceAndQuotes();
}

/** Asks which data set the backend serves now. Calls made while one is under way share it. */
function checkSourceAgain(): Promise<void> {
  sourceCheck ??= checkSource(useConnection.getState().market).finally(() => {
    sourceCheck = undefined;
  });
  return sourceCheck;
}

/** A server that names its data set in every reply is asked only once. */
export const confirmSource = (): Promise<void> => (repliesAreNamed ? Promise.resolve() : checkSourceAgain());

/**
 * A reply is handed over only once the data set is confirmed, so that a backend restarted on other data never
 * mixes with the cache or loses its "Sample data" mark. A reply that names the known data set confirms itself.
 */
async function askOnce<Reply>(call: Call<Reply>): Promise<Reply> {
  const { market } = useConnection.getState();
  const mustNameItself = repliesAreNamed;
  const [, reply] = await Promise.all([confirmSource(), send(market, call)]);
  if (mustNameItself && datasetOf(reply) !== getSourceInfo()?.dataset) await checkSourceAgain();
  return isCurrent(market) ? reply : askOnce(call);
}

export const useIsDownloading = (): boolean => useConnection(({ awaitedDownloads }) => awaitedDownloads > 0);

/** Has every screen say that prices are being downloaded, until `work` is done. */
export async function whileDownloading<Result>(work: () => Promise<Result>): Promise<Result> {
  const count = (change: number): void =>
    useConnection.setState(({ awaitedDownloads }) => ({ awaitedDownloads: awaitedDownloads + change }));
  count(1);
  return work().finally(() => count(-1));
}

/**
 * The one way to the market. It keeps asking for as long as the server is downloading what was asked for.
 * A reply to what was asked before "Delete all data" is not handed over, so nothing saves it.
 */
export function askMarket<Reply>(call: Call<Reply>): Promise<Reply> {
  const giveUpAt = Date.now() + DOWNLOAD_PATIENCE_MS;
  const erasuresBefore = knownErasures;
  const erased = (): boolean => knownErasures !== erasuresBefore;
  const ask = (): Promise<Reply> =>
    askOnce(call).catch((error: MarketError) => {
      if (error.code !== 'downloading' || Date.now() > giveUpAt || erased()) throw error;
      return whileDownloading(async () => {
        await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_POLL_MS));
        return ask();
      });
    });
  return ask().then((reply) => {
    if (erased()) throw new MarketError('unreachable', 'All data was deleted meanwhile.');
    return reply;
  });
}
