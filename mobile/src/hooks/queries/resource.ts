import type { MarketData } from '@stock-research/market/marketData';
import {
  hashKey,
  useQuery,
  type QueryKey,
  type QueryObserverResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { queryClient, type MarketResult } from './client';
import { askMarket, useConnection } from './connection';
import { readSavedReply, saveReply } from './offlineCopy';

/** With 0, a reply would be fresh while the clock stands behind its time. */
const NEVER_FRESH = -Infinity;

/** One reply of the market that is cached in memory and on the device. */
interface Resource<Data> {
  /** Unique to the route and its arguments. */
  name: string;
  /** `known` is the last good reply, from memory or the device. */
  load(known: Data | undefined): Promise<Data>;
  freshForMs: number;
  /** False for a reply that lacks something which this use of it needs. */
  suffices?(data: Data): boolean;
}

async function showSavedReply<Data>(queryKey: QueryKey, name: string): Promise<Data | undefined> {
  const saved = await readSavedReply<Data>(name);
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  if (saved) query?.setState({ data: saved.data, dataUpdatedAt: saved.fetchedAt, status: 'success' });
  return saved?.data;
}

export function resourceOptions<Data>(resource: Resource<Data>, sourceEpoch: number): UseQueryOptions<Data> {
  const { name, load, freshForMs, suffices = () => true } = resource;
  const queryKey = [sourceEpoch, name];
  return {
    queryKey,
    async queryFn() {
      const known = queryClient.getQueryData<Data>(queryKey) ?? (await showSavedReply<Data>(queryKey, name));
      const data = await load(known);
      if (sourceEpoch === useConnection.getState().sourceEpoch) saveReply(name, data);
      return data;
    },
    // A copy read from the device is shown at once, but never counts as fresh.
    staleTime: ({ state }) => (state.dataUpdateCount > 0 && suffices(state.data!) ? freshForMs : NEVER_FRESH),
  };
}

export function toMarketResult<Data>(query: QueryObserverResult<Data>): MarketResult<Data | undefined> {
  return {
    data: query.data,
    error: query.error,
    isLoading: query.isLoading,
    isFetching: query.isFetching,
    asOf: query.dataUpdatedAt || undefined,
    retry: () => void query.refetch({ cancelRefetch: false }),
  };
}

export function useResource<Data>(
  {
    call,
    ...resource
  }: Pick<Resource<Data>, 'name' | 'freshForMs'> & { call(market: MarketData): Promise<Data> },
  options?: { enabled?: boolean; refetchInterval?: number | false },
): MarketResult<Data | undefined> {
  const sourceEpoch = useConnection((connection) => connection.sourceEpoch);
  const load = (): Promise<Data> => askMarket(call);
  return toMarketResult(
    useQuery({ ...resourceOptions({ ...resource, load }, sourceEpoch), ...options }, queryClient),
  );
}
