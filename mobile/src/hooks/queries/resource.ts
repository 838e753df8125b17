import type { MarketData } from '@stock-research/market/marketData';
import { useQuery, type QueryObserverResult, type UseQueryOptions } from '@tanstack/react-query';
import { queryClient, type MarketResult } from './client';
import { askMarket, useConnection } from './connection';
import { readSavedReply, saveReply } from './offlineCopy';

/** One reply of the market that is cached in memory and on the device. */
export interface Resource<Data> {
  /** Unique to the route and its arguments. */
  name: string;
  call(market: MarketData): Promise<Data>;
  freshForMs: number;
  /** Runs the request, where requests have to take turns. */
  schedule?(request: () => Promise<Data>): Promise<Data>;
}

export function resourceOptions<Data>(resource: Resource<Data>, sourceEpoch: number): UseQueryOptions<Data> {
  const { name, call, freshForMs, schedule = (request) => request() } = resource;
  let savedAt: number | undefined;
  return {
    queryKey: [sourceEpoch, name],
    async queryFn() {
      const data = await schedule(() => askMarket(call));
      saveReply(name, data);
      return data;
    },
    initialData() {
      const saved = readSavedReply<Data>(name);
      savedAt = saved?.fetchedAt;
      return saved?.data;
    },
    initialDataUpdatedAt: () => savedAt,
    // A copy read from the device is shown at once, but never counts as fresh.
    staleTime: ({ state }) => (state.dataUpdateCount === 0 ? 0 : freshForMs),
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
  resource: Resource<Data>,
  options?: { enabled?: boolean; refetchInterval?: number | false },
): MarketResult<Data | undefined> {
  const sourceEpoch = useConnection((connection) => connection.sourceEpoch);
  return toMarketResult(useQuery({ ...resourceOptions(resource, sourceEpoch), ...options }, queryClient));
}
