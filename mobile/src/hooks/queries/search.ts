import { MAX_SEARCH_LENGTH, type SymbolMatch } from '@stock-research/market/schemas';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MINUTE, queryClient, type MarketResult } from './client';
import { askMarket, useConnection } from './connection';
import { toMarketResult } from './resource';

const DEBOUNCE_MS = 300;

/**
 * Matches for the text, asked for once typing has paused. `data` is never that of an earlier text.
 * Searches are not written to the device.
 */
export function useSymbolSearch(text: string): MarketResult<SymbolMatch[] | undefined> {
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
  return { ...toMarketResult(query), isLoading: q !== '' && query.isPending };
}
