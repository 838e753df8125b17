import { MarketError } from '@stock-research/market/marketData';
import type { Quote, SymbolMatch } from '@stock-research/market/schemas';
import { createSearch } from '../../prices/search';
import type { DataFolder } from './dataFolder';
import type { Directory, FileNames } from './directory';
import { unreadable } from './fileCache';
import { FileError } from './fileError';
import type { GivenQuote } from './jsonFiles';
import { newestQuote } from './lastClose';
import { DEFAULT_CURRENCY, type Listings } from './symbolsFile';

const NO_LISTINGS: Listings = new Map();
const NO_QUOTES = new Map<string, GivenQuote>();

/** The symbols that a folder has now. */
export interface Catalogue {
  find(symbol: string): { listing: SymbolMatch; files: FileNames } | undefined;
  quote(symbol: string): Quote | undefined;
  search(text: string): SymbolMatch[];
}

type Parts = [directory: Directory, listings: Listings, quotes: Map<string, GivenQuote>];

function createCatalogue(folder: DataFolder, [directory, listings, quotes]: Parts): Catalogue {
  const unlisted = (symbol: string): SymbolMatch => {
    const { name = symbol, currency = DEFAULT_CURRENCY } = quotes.get(symbol) ?? {};
    return { symbol, name, currency };
  };

  const find: Catalogue['find'] = (symbol) => {
    const files = directory.bySymbol.get(symbol);
    if (!files && !quotes.has(symbol)) return undefined;
    const listing = listings.get(symbol) ?? unlisted(symbol);
    if (listing instanceof FileError) throw unreadable(directory.shared.symbols![0]!, listing);
    return { listing, files: files ?? {} };
  };

  function quote(symbol: string): Quote | undefined {
    const found = find(symbol);
    if (!found) return undefined;
    const { daily, '1m': minutes = found.files['5m'] } = found.files;
    const last = daily ? folder.lastClose.daily(daily) : minutes && folder.lastClose.intraday(minutes);
    return newestQuote(found.listing, last, quotes.get(symbol));
  }

  function searchableListings(): SymbolMatch[] {
    return [...new Set([...directory.bySymbol.keys(), ...quotes.keys()])].flatMap((symbol) => {
      const listing = listings.get(symbol) ?? unlisted(symbol);
      return listing instanceof FileError ? [] : [listing];
    });
  }

  let search: Catalogue['search'] | undefined;
  return {
    find,
    quote,
    search: (text) => (search ??= createSearch(searchableListings()))(text),
  };
}

/** Without its quotes file a folder still has last closes, dated as such. */
function givenQuotes(folder: DataFolder, names?: string[]): Map<string, GivenQuote> {
  try {
    return names ? folder.quotes(names) : NO_QUOTES;
  } catch (error) {
    if (error instanceof MarketError) return NO_QUOTES;
    throw error;
  }
}

/** An unreadable `symbols.csv` throws, since every price could otherwise be in the wrong currency. */
export function watchCatalogue(folder: DataFolder): () => Catalogue {
  let current: { parts: Parts; catalogue: Catalogue } | undefined;
  return () => {
    const directory = folder.directory();
    const { symbols, quotes } = directory.shared;
    const parts: Parts = [
      directory,
      symbols ? folder.symbols(symbols) : NO_LISTINGS,
      givenQuotes(folder, quotes),
    ];
    if (!current?.parts.every((part, index) => part === parts[index])) {
      current = { parts, catalogue: createCatalogue(folder, parts) };
    }
    return current.catalogue;
  };
}
