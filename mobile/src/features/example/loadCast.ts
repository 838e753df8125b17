import type { MarketError } from '@stock-research/market/marketData';
import { askMarket, confirmSource } from '@/hooks/queries/connection';
import { loadHistories } from '@/hooks/queries/history';
import { fetchQuotes } from '@/hooks/queries/quotes';
import { getSourceInfo } from '@/hooks/queries/source';
import { type Cast, chooseCast, MOST_YEARS, usualSymbols } from '@/lib/example/cast';
import { sourceOf } from '@/lib/splits/answers';
import { today } from '@/services/clock';

const SYMBOLS_AT_A_TIME = 12;
/** Punctuation alone matches every symbol of this backend, and is no symbol that it could download. */
const MATCHES_ALL = '-';

async function castAmong(symbols: readonly string[]): Promise<Cast | undefined> {
  const quotes = await fetchQuotes(symbols);
  const [oldest] = [...quotes.values()].map((quote) => quote.exchangeDate).sort();
  if (!oldest) return undefined;
  const from = `${Number(oldest.slice(0, 4)) - MOST_YEARS - 1}-01-01`;
  const known = symbols.filter((symbol) => quotes.has(symbol));
  const { histories, error } = await loadHistories(known, undefined, from);
  // The investor's own answers about splits are no part of the example.
  const cast = chooseCast([...histories.values()].map(sourceOf), today());
  if (!cast && error && error.code !== 'unreadableFile') throw error;
  return cast;
}

async function listedSymbols(): Promise<string[]> {
  const search = async (q: string): Promise<string[]> =>
    (await askMarket((market) => market.search({ q }))).map(({ symbol }) => symbol);
  const all = await search(MATCHES_ALL);
  // Another kind of feed behind a relay may only know letters.
  return all.length > 0 || getSourceInfo()!.downloads ? all : search('a');
}

/** The usual funds, or else whatever the source lists. Undefined where it has too little; rejects with a `MarketError`. */
export async function loadCast(): Promise<Cast | undefined> {
  await confirmSource();
  const usual = usualSymbols(getSourceInfo()!.sample);
  const usualCast = await castAmong(usual).catch((error: MarketError) => {
    // A feed that fails leaves the files that are there.
    if (error.code !== 'downloadFailed') throw error;
    return undefined;
  });
  if (usualCast?.outsider) return usualCast;

  const others = (await listedSymbols()).filter((symbol) => !usual.includes(symbol));
  let cast: Cast | undefined;
  do cast = await castAmong([...usual, ...others.splice(0, SYMBOLS_AT_A_TIME)]);
  while (!cast && others.length > 0);
  return cast;
}
