import type { MarketError } from '@stock-research/market/marketData';
import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: MarketError;
  }
}

export const MINUTE = 60_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A backend on the same machine answers with no network, so a call is always tried.
      networkMode: 'always',
      refetchOnReconnect: true,
      // A failure shows at once, with Retry, instead of after several timeouts.
      retry: false,
      gcTime: 10 * MINUTE,
    },
  },
});

/** What every market hook returns. `data` and `error` can both be set: the data is then the cached copy. */
export interface MarketResult<Data> {
  data: Data;
  error: MarketError | null;
  /** Something is awaited that has no cached copy. */
  isLoading: boolean;
  isFetching: boolean;
  /** The time of the oldest value in `data`, in epoch milliseconds. */
  asOf: number | undefined;
  retry(): void;
}

export function oldestOf(times: readonly (number | undefined)[]): number | undefined {
  const known = times.filter((time) => time !== undefined);
  return known.length > 0 ? Math.min(...known) : undefined;
}
