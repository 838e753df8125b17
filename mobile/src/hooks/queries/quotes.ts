import type { MarketError } from '@stock-research/market/marketData';
import { MAX_SYMBOLS_PER_CALL, symbolSchema, type Quote } from '@stock-research/market/schemas';
import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { oldestOf, queryClient, type MarketResult } from './client';
import { askMarket, useConnection, whileDownloading } from './connection';
import { quoteBookKey, saveSourceAndQuotes, type QuoteBook } from './offlineCopy';
import { getSourceInfo } from './source';
import { answeredQuote, useStatedSplits } from './splitAnswers';

const POLL_MS = 30_000;
const FRESH_FOR_MS = 10_000;

type Quotes = ReadonlyMap<string, Quote>;

const readBook = (): QuoteBook => queryClient.getQueryData(quoteBookKey) ?? {};
const bySymbol = (quotes: Quote[]): Quotes => new Map(quotes.map((quote) => [quote.symbol, quote]));

// One malformed symbol would have the whole call refused.
function askable(symbols: readonly string[]): string[] {
  return [...new Set(symbols)].filter((symbol) => symbolSchema.safeParse(symbol).success).sort();
}

/** A server that downloads leaves out the quotes that are on their way. Asked for those alone, it says so. */
function mayBeOnTheirWay(symbols: string[], found: Quotes): string[] {
  if (!getSourceInfo()?.downloads || found.size === 0) return [];
  return symbols.filter((symbol) => !found.has(symbol) && readBook()[symbol]?.quote !== null);
}

async function fetchBatch(symbols: string[], isRest = false): Promise<Quote[]> {
  const fetchedAt = Date.now();
  const quotes = await askMarket((market) => market.quote({ symbols })).catch((error: MarketError) => {
    // Alone, a symbol is refused where a list would leave it out.
    if (isRest && (error.code === 'unreadableFile' || error.code === 'downloadFailed')) return [];
    throw error;
  });
  const found = bySymbol(quotes);
  const rest = mayBeOnTheirWay(symbols, found);
  const book = { ...readBook() };
  for (const symbol of symbols.filter((asked) => !rest.includes(asked))) {
    const heldAt = book[symbol]?.fetchedAt ?? 0;
    const overtaken = heldAt > fetchedAt && heldAt <= Date.now();
    // A reply can lack a symbol for a moment, as while its file is being written. The last good price stays.
    const lapsed = !found.has(symbol) && book[symbol]?.quote;
    if (!overtaken && !lapsed) book[symbol] = { quote: found.get(symbol) ?? null, fetchedAt };
  }
  queryClient.setQueryData(quoteBookKey, book);
  saveSourceAndQuotes();
  return rest.length > 0 ? [...quotes, ...(await whileDownloading(() => fetchBatch(rest, true)))] : quotes;
}

/** Always asks. Unknown symbols are left out. Rejects with a `MarketError`. */
export async function fetchQuotes(symbols: readonly string[]): Promise<Quotes> {
  const wanted = askable(symbols);
  const batches: Promise<Quote[]>[] = [];
  for (let start = 0; start < wanted.length; start += MAX_SYMBOLS_PER_CALL) {
    batches.push(fetchBatch(wanted.slice(start, start + MAX_SYMBOLS_PER_CALL)));
  }
  return bySymbol((await Promise.all(batches)).flat().map((quote) => answeredQuote(quote)));
}

export function cachedQuote(symbol: string): { quote: Quote; fetchedAt: number } | undefined {
  const entry = readBook()[symbol];
  return entry?.quote ? { quote: answeredQuote(entry.quote), fetchedAt: entry.fetchedAt } : undefined;
}

/** Always asks. Whatever the failure, the saved quotes stand in. It never rejects. */
export async function loadQuotes(
  symbols: readonly string[],
): Promise<{ quotes: Quotes; error: MarketError | null }> {
  const error = await fetchQuotes(symbols).then(
    () => null,
    (failure: MarketError) => failure,
  );
  return { quotes: bySymbol(symbols.flatMap((symbol) => cachedQuote(symbol)?.quote ?? [])), error };
}

function refreshOptions(wanted: string[], sourceEpoch: number): UseQueryOptions<null> {
  return {
    queryKey: [sourceEpoch, 'quotes', wanted.join(',')],
    queryFn: () => fetchQuotes(wanted).then(() => null),
    // A query that has data keeps its error during the next try, so the banner does not blink.
    initialData: null,
    initialDataUpdatedAt: 0,
    staleTime: FRESH_FOR_MS,
  };
}

/** Starts the request that `useQuotes` would make, which also reports its failure. */
export function prefetchQuotes(symbols: readonly string[]): void {
  const options = refreshOptions(askable(symbols), useConnection.getState().sourceEpoch);
  if (symbols.length > 0) queryClient.query(options).catch(() => undefined);
}

/**
 * The last known quotes, refreshed every 30 seconds. Call it once for a whole list: that makes one request.
 * `data` leaves out symbols with no quote, and stays the same object until a quote changes.
 */
export function useQuotes(symbols: readonly string[]): MarketResult<Quotes> {
  const sourceEpoch = useConnection((connection) => connection.sourceEpoch);
  const wanted = askable(symbols);
  const refresh = useQuery(
    { ...refreshOptions(wanted, sourceEpoch), enabled: wanted.length > 0, refetchInterval: POLL_MS },
    queryClient,
  );
  const { data: held } = useQuery(
    {
      queryKey: quoteBookKey,
      queryFn: skipToken,
      select: (book: QuoteBook) => ({
        quotes: wanted.flatMap((symbol) => book[symbol]?.quote ?? []),
        complete: wanted.every((symbol) => symbol in book),
      }),
    },
    queryClient,
  );
  const quotes = held?.quotes;
  const statements = useStatedSplits();
  const data = useMemo(
    () => bySymbol((quotes ?? []).map((quote) => answeredQuote(quote, statements))),
    [quotes, statements],
  );

  return {
    data,
    error: refresh.error,
    isLoading: wanted.length > 0 && !held?.complete && !refresh.error,
    isFetching: refresh.isFetching,
    asOf: oldestOf((quotes ?? []).map((quote) => Date.parse(quote.asOf))),
    retry: () => void refresh.refetch({ cancelRefetch: false }),
  };
}
