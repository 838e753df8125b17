import { addDays, type Day } from '@stock-research/market/day';
import type { MarketError } from '@stock-research/market/marketData';
import type { History } from '@stock-research/market/schemas';
import {
  type Query,
  type QueryObserverResult,
  useQueries,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Ledger } from '@/lib/ledger';
import { getLedger, useLedger } from '@/store/records';
import { MINUTE, oldestOf, queryClient, type MarketResult } from './client';
import { useConnection } from './connection';
import { fetchHistory, type KeptHistory } from './historyBatches';
import { resourceOptions } from './resource';
import { answeredHistory, useStatedSplits } from './splitAnswers';

/*
 * A symbol has one cached history. It starts where its most demanding use so far needs it to: the ledger's figures
 * need the ledger's years alone, which is a fraction of thirty.
 */

const DAYS_BEFORE_LEDGER = 31;
const ledgerStarts = new WeakMap<Ledger, Day | undefined>();

/** A 1 January, so that most backdated trades leave it as it is. */
export function ledgerStart(ledger: Ledger = getLedger()): Day | undefined {
  if (!ledgerStarts.has(ledger)) {
    const first = ledger.rows.reduce((day, { tx }) => (day && day < tx.date ? day : tx.date), '');
    ledgerStarts.set(ledger, first ? `${addDays(first, -DAYS_BEFORE_LEDGER).slice(0, 4)}-01-01` : undefined);
  }
  return ledgerStarts.get(ledger);
}

const reachesBack = (history: KeptHistory, from: Day | undefined): boolean =>
  (history.from ?? '') <= (from ?? '');

function historyOptions(
  symbol: string,
  from?: Day,
  sourceEpoch = useConnection.getState().sourceEpoch,
): UseQueryOptions<KeptHistory> {
  return resourceOptions<KeptHistory>(
    {
      name: `history ${symbol}`,
      load: (known) => fetchHistory(symbol, known && reachesBack(known, from) ? known.from : from, known),
      freshForMs: 10 * MINUTE,
      suffices: (history) => reachesBack(history, from),
    },
    sourceEpoch,
  );
}

async function ensureHistory(symbol: string, from?: Day): Promise<void> {
  // The call that it joined may have been for fewer years.
  while (!reachesBack(await queryClient.query(historyOptions(symbol, from)), from));
}

interface Histories extends MarketResult<ReadonlyMap<string, History>> {
  errors: ReadonlyMap<string, MarketError>;
}

interface Combined {
  kept: (KeptHistory | undefined)[];
  failures: (MarketError | null)[];
  isLoading: boolean;
  isFetching: boolean;
  asOf: number | undefined;
}

function combine(queries: QueryObserverResult<KeptHistory>[]): Combined {
  return {
    kept: queries.map((query) => query.data),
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

/**
 * The daily closes from `from` on at least; without it, all there are. After a failure, a saved copy that has the
 * ledger's years stands in. `data` holds those that have arrived, and stays the same object until one changes.
 */
export function useHistories(symbols: readonly string[], from?: Day): Histories {
  const sourceEpoch = useConnection((connection) => connection.sourceEpoch);
  const distinct = [...new Set(symbols)];
  const list = distinct.join(',');
  const queries = distinct.map((symbol) => ({
    ...historyOptions(symbol, from, sourceEpoch),
    // Spares a tracking proxy per history on each update of any of them.
    notifyOnChangeProps: 'all' as const,
  }));
  const { kept, failures, isLoading, isFetching, asOf } = useQueries({ queries, combine }, queryClient);
  const statements = useStatedSplits();
  const start = ledgerStart(useLedger());
  // As text, so that the failure of a symbol with no saved copy leaves `data` the same object.
  const standIns = kept.map((history, index) => (history && failures[index] ? 1 : 0)).join('');
  const data = useMemo(() => {
    const usable = kept.map((history, index) =>
      history && (reachesBack(history, from) || (standIns[index] === '1' && reachesBack(history, start)))
        ? answeredHistory(history, statements)
        : undefined,
    );
    return bySymbol(list, usable);
  }, [list, kept, standIns, from, start, statements]);
  const errors = useMemo(() => bySymbol(list, failures), [list, failures]);

  const tooShort = distinct
    .filter((_, at) => kept[at] && !failures[at] && !reachesBack(kept[at], from))
    .join();
  useEffect(() => {
    // A failure shows in the query.
    if (tooShort)
      for (const symbol of tooShort.split(',')) ensureHistory(symbol, from).catch(() => undefined);
  }, [tooShort, from]);

  function retry(): void {
    const predicate = (query: Query): boolean => query.state.error !== null || query.isStale();
    for (const { queryKey } of queries) {
      void queryClient.refetchQueries({ queryKey, exact: true, predicate }, { cancelRefetch: false });
    }
  }

  // An unknown symbol concerns one history; any other failure concerns them all, and is the one to show.
  const error =
    failures.find((failure) => failure && failure.code !== 'unknownSymbol') ?? failures.find(Boolean);
  const progress = {
    isLoading: isLoading || tooShort !== '',
    isFetching: isFetching || tooShort !== '',
    asOf,
  };
  return { ...progress, data, errors, error: error ?? null, retry };
}

/** For figures of the ledger, which need no close from before it. */
export function useLedgerHistories(symbols: readonly string[]): Histories {
  return useHistories(symbols, ledgerStart(useLedger()));
}

/** Nothing is asked until there is a symbol. */
export function useHistory(symbol: string | undefined, from?: Day): MarketResult<History | undefined> {
  const { data, errors: _errors, ...result } = useHistories(symbol ? [symbol] : [], from);
  return { ...result, data: data.get(symbol ?? '') };
}

/** Ends the ten minutes early: the history is asked for again now if it is on screen, or else at its next use. */
export function refreshHistory(symbol: string): void {
  void queryClient.invalidateQueries({ queryKey: historyOptions(symbol).queryKey, exact: true });
}

/** What is in memory, if it has the days from `from` on. */
function keptSince(symbol: string, from: Day | undefined): History | undefined {
  const history = queryClient.getQueryData<KeptHistory>(historyOptions(symbol).queryKey);
  return history && reachesBack(history, from) ? answeredHistory(history) : undefined;
}

/** It has the ledger's years at least. */
export const cachedHistory = (symbol: string): History | undefined => keptSince(symbol, ledgerStart());

export interface LoadedHistories {
  histories: Map<string, History>;
  /** Symbols that could not be fetched and have no saved copy. One that the source does not know is not among them. */
  missing: string[];
  /** Why a symbol is missing, or else why a saved copy stands in. */
  error: MarketError | null;
}

/**
 * Asks for each history not fetched in the last ten minutes, from `from` on or else whole. Whatever the failure,
 * a saved copy with those days stands in. It never rejects.
 */
export async function loadHistories(
  symbols: readonly string[],
  onProgress?: (done: number) => void,
  from?: Day,
): Promise<LoadedHistories> {
  const errors = new Map<string, MarketError>();
  let done = 0;
  await Promise.all(
    symbols.map(async (symbol) => {
      await ensureHistory(symbol, from).catch((error: MarketError) => errors.set(symbol, error));
      onProgress?.(++done);
    }),
  );
  const histories = bySymbol(
    symbols.join(','),
    symbols.map((symbol) => keptSince(symbol, from)),
  );
  const failed = symbols.filter(
    (symbol) => errors.has(symbol) && errors.get(symbol)!.code !== 'unknownSymbol',
  );
  const missing = failed.filter((symbol) => !histories.has(symbol));
  return { histories, missing, error: errors.get(missing[0] ?? failed[0] ?? '') ?? null };
}
