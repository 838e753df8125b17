import type { SymbolMatch } from '@stock-research/market/schemas';

const MAX_MATCHES = 50;

/** Lower case, without accents, and with `BRK.B`, `BRK-B` and `BRK B` all alike. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[\s./_-]+/g, ' ')
    .toLowerCase();
}

/** Exact symbols first, then symbols and words of a name that start with the text, then any that hold it. `-` matches all. */
export function createSearch(listings: readonly SymbolMatch[]): (text: string) => SymbolMatch[] {
  const entries = listings
    .map((listing) => ({ listing, symbol: fold(listing.symbol), name: ` ${fold(listing.name)}` }))
    .sort((a, b) => (a.symbol < b.symbol ? -1 : 1));

  return (text) => {
    const wanted = fold(text);
    const ranks: ((entry: (typeof entries)[number]) => boolean)[] = [
      ({ symbol }) => symbol === wanted,
      ({ symbol }) => symbol.startsWith(wanted),
      ({ name }) => name.includes(` ${wanted}`),
      ({ symbol, name }) => symbol.includes(wanted) || name.includes(wanted),
    ];
    const best = new Set(ranks.flatMap((matches) => entries.filter(matches).slice(0, MAX_MATCHES)));
    return [...best].slice(0, MAX_MATCHES).map(({ listing }) => listing);
  };
}
