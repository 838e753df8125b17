import type { Day } from '@stock-research/market/day';
import type { MarketError } from '@stock-research/market/marketData';
import type { History } from '@stock-research/market/schemas';
import { useQueries, type QueryObserverResult, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE, oldestOf, queryClient, type MarketResult } from './client';
import { useConnection } from './connection';
import { resourceOptions, useResource, type Resource } from './resource';
import { takeTurns } from './turns';

const schedule = takeTurns(4);

function historyResource(symbol: string, from?: Day): Resource<History> {
  return {
    name: `history ${symbol} ${from ?? ''}`,
    call: (market) => market.history({ symbol, from }),
    freshForMs: 10 * MINUTE,
    schedule,
  };
}

function currentOptions(symbol: string, from?: Day): UseQueryOptions<History> {
  return resourceOptions(historyResource(symbol, from), useConnection.getState().era);
}

/** Daily closes from `from`, or all there are. Nothing is asked until there is a symbol. */
export function useHistory(symbol: string | undefined, from?: Day): MarketResult<History | undefined> {
  return useResource(historyResource(symbol ?? '', from), { enabled: Boolean(symbol) });
}

interface Histories extends MarketResult<ReadonlyMap<string, History>> {
  errors: ReadonlyMap<string, MarketError>;
}

interface Combined {
  loaded: (History | undefined)[];
  failures: (MarketError | null)[];
  isLoading: boolean;
  isFetching: boolean;
  asOf: number | undefined;
}

function combine(queries: QueryObserverResult<History>[]): Combined {
  return {
    loaded: queries.map((query) => query.data),
    failures: queries.map((query) => query.error),
    isLoading: queries.some((query) => query.isLoading),
    isFetching: queries.some((query) => query.isFetching),
    asOf: oldestOf(queries.map((query) => query.dataUpdatedAt || undefined)),
  };
}

function bySymbol<Value>(symbols: string, values: (Value | null | undefined)[]): Map<string, Value> {
  return new Map(
    symbols.split(',').flatMap((symbol, index) => (values[index] ? [[symbol, values[index]]] : [])),
  );
}

/** `data` holds the histories that have arrived, and stays the same object until one changes. */
export function useHistories(symbols: readonly string[], from?: Day): Histories {
  const era = useConnection((connection) => connection.era);
  const distinct = [...new Set(symbols)];
  const list = distinct.join(',');
  const queries = distinct.map((symbol) => ({
    ...resourceOptions(historyResource(symbol, from), era),
    // Spares a tracking proxy per history on each update of any of them.
    notifyOnChangeProps: 'all' as const,
  }));
  const { loaded, failures, ...progress } = useQueries({ queries, combine }, queryClient);
  const data = useMemo(() => bySymbol(list, loaded), [list, loaded]);
  const errors = useMemo(() => bySymbol(list, failures), [list, failures]);

  function retry(): void {
    for (const { queryKey } of queries) {
      void queryClient.refetchQueries({ queryKey, exact: true, stale: true }, { cancelRefetch: false });
    }
  }

  // An unknown symbol concerns one history; any other failure concerns them all, and is the one to show.
  const error =
    failures.find((failure) => failure && failure.code !== 'unknownSymbol') ?? failures.find(Boolean);
  return { ...progress, data, errors, error: error ?? null, retry };
}

/** Asks unless the history was fetched in the last ten minutes. Rejects with a `MarketError`. */
export function fetchHistory(symbol: string, from?: Day): Promise<History> {
  return queryClient.query(currentOptions(symbol, from));
}

/** Ends the ten minutes early: the whole history is asked for again now if it is on screen, or else at its next use. */
export function refreshHistory(symbol: string): void {
  void queryClient.invalidateQueries({ queryKey: currentOptions(symbol).queryKey, exact: true });
}

export function cachedHistory(symbol: string, from?: Day): History | undefined {
  const options = queryClient.defaultQueryOptions(currentOptions(symbol, from));
  return queryClient.getQueryCache().build(queryClient, options).state.data;
}

/** Like `fetchHistory`, but falls back on the cached copy. */
export async function loadHistory(symbol: string, from?: Day): Promise<History> {
  try {
    return await fetchHistory(symbol, from);
  } catch (error) {
    const cached = cachedHistory(symbol, from);
    if (cached) return cached;
    throw error;
  }
}
