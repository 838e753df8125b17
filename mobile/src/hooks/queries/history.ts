import type { MarketError } from '@stock-research/market/marketData';
import type { History } from '@stock-research/market/schemas';
import { useQueries, type QueryObserverResult, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE, oldestOf, queryClient, type MarketResult } from './client';
import { useConnection } from './connection';
import { resourceOptions, useResource, type Resource } from './resource';
import { answeredHistory, useStatements } from './splitAnswers';
import { limitConcurrency } from './limitConcurrency';

const schedule = limitConcurrency(4);

function historyResource(symbol: string): Resource<History> {
  return {
    name: `history ${symbol} `,
    call: (market) => market.history({ symbol }),
    freshForMs: 10 * MINUTE,
    schedule,
  };
}

function currentOptions(symbol: string): UseQueryOptions<History> {
  return resourceOptions(historyResource(symbol), useConnection.getState().sourceEpoch);
}

/** All the daily closes there are. Nothing is asked until there is a symbol. */
export function useHistory(symbol: string | undefined): MarketResult<History | undefined> {
  const result = useResource(historyResource(symbol ?? ''), { enabled: Boolean(symbol) });
  const statements = useStatements();
  return { ...result, data: result.data && answeredHistory(result.data, statements) };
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
export function useHistories(symbols: readonly string[]): Histories {
  const sourceEpoch = useConnection((connection) => connection.sourceEpoch);
  const distinct = [...new Set(symbols)];
  const list = distinct.join(',');
  const queries = distinct.map((symbol) => ({
    ...resourceOptions(historyResource(symbol), sourceEpoch),
    // Spares a tracking proxy per history on each update of any of them.
    notifyOnChangeProps: 'all' as const,
  }));
  const { loaded, failures, ...progress } = useQueries({ queries, combine }, queryClient);
  const statements = useStatements();
  const data = useMemo(
    () =>
      bySymbol(
        list,
        loaded.map((history) => history && answeredHistory(history, statements)),
      ),
    [list, loaded, statements],
  );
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

/** Ends the ten minutes early: the whole history is asked for again now if it is on screen, or else at its next use. */
export function refreshHistory(symbol: string): void {
  void queryClient.invalidateQueries({ queryKey: currentOptions(symbol).queryKey, exact: true });
}

export function cachedHistory(symbol: string): History | undefined {
  const options = queryClient.defaultQueryOptions(currentOptions(symbol));
  const { data } = queryClient.getQueryCache().build(queryClient, options).state;
  return data && answeredHistory(data);
}

export interface LoadedHistories {
  histories: Map<string, History>;
  /** Symbols that could not be fetched and have no saved copy. One that the source does not know is not among them. */
  missing: string[];
  /** Why a symbol is missing, or else why a saved copy stands in. */
  error: MarketError | null;
}

/**
 * Asks for each history not fetched in the last ten minutes. Whatever the failure, a saved copy stands in,
 * as it does in `useHistories`. It never rejects.
 */
export async function loadHistories(
  symbols: readonly string[],
  onProgress?: (done: number) => void,
): Promise<LoadedHistories> {
  const errors = new Map<string, MarketError>();
  let done = 0;
  await Promise.all(
    symbols.map(async (symbol) => {
      await queryClient
        .query(currentOptions(symbol))
        .catch((error: MarketError) => errors.set(symbol, error));
      onProgress?.(++done);
    }),
  );
  const histories = bySymbol(symbols.join(','), symbols.map(cachedHistory));
  const failed = symbols.filter(
    (symbol) => errors.has(symbol) && errors.get(symbol)!.code !== 'unknownSymbol',
  );
  const missing = failed.filter((symbol) => !histories.has(symbol));
  return { histories, missing, error: errors.get(missing[0] ?? failed[0] ?? '') ?? null };
}
