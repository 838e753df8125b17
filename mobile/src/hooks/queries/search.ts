import { MAX_SEARCH_LENGTH, type SymbolMatch } from '@stock-research/market/schemas';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getLedger, getRecords } from '@/store/records';
import { MINUTE, queryClient, type MarketResult } from './client';
import { askMarket, useConnection } from './connection';
import { quoteBookKey } from './offlineCopy';
import { toMarketResult } from './resource';

const DEBOUNCE_MS = 300;

type Match = Pick<SymbolMatch, 'symbol' | 'name'>;

/** Among what is watched, is held or has a saved quote; symbols that start with the text first. */
function matchesOnDevice(text: string): Match[] {
  const book = queryClient.getQueryData(quoteBookKey) ?? {};
  const symbols = new Set([
    ...getRecords().watchItems.map(({ symbol }) => symbol),
    ...getLedger().current.positions.keys(),
    ...Object.keys(book).filter((symbol) => book[symbol]!.quote),
  ]);
  const known = [...symbols].sort().map((symbol) => ({ symbol, name: book[symbol]?.quote?.name ?? symbol }));
  const starting = known.filter(({ symbol }) => symbol.startsWith(text));
  const holding = known.filter(({ symbol, name }) => `${symbol} ${name.toUpperCase()}`.includes(text));
  return [...new Set([...starting, ...holding])];
}

/**
 * Matches for the text, asked for once typing has paused. `data` is never that of an earlier text.
 * When the source fails, the symbols that the device knows are searched. Searches are not written to the device.
 */
export function useSymbolSearch(text: string): MarketResult<Match[] | undefined> {
  const sourceEpoch = useConnection((connection) => connection.sourceEpoch);
  const q = text.trim().slice(0, MAX_SEARCH_LENGTH);
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(q), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [q]);

  const query = useQuery(
    {
      queryKey: [sourceEpoch, 'search', q.toUpperCase()],
      queryFn: () => askMarket((market) => market.search({ q })),
      enabled: q !== '' && q === settled,
      staleTime: MINUTE,
      gcTime: MINUTE,
    },
    queryClient,
  );
  const data = query.data ?? (query.error ? matchesOnDevice(q.toUpperCase()) : undefined);
  return { ...toMarketResult(query), data, isLoading: q !== '' && query.isPending };
}
