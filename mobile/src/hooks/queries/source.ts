import type { SourceInfo } from '@stock-research/market/schemas';
import { skipToken, useQuery } from '@tanstack/react-query';
import { queryClient } from './client';
import { sourceKey } from './offlineCopy';

/** The source of all that is cached. It is known whenever there is any market data to show. */
export function useSourceInfo(): SourceInfo | undefined {
  return (
    useQuery<SourceInfo | null>({ queryKey: sourceKey, queryFn: skipToken }, queryClient).data ?? undefined
  );
}

export function getSourceInfo(): SourceInfo | undefined {
  return queryClient.getQueryData(sourceKey) ?? undefined;
}
