import type { Quote, ReportedSplit, SymbolMatch } from '@stock-research/market/schemas';
import { createSearch } from '../../prices/search';
import type { DataFolder } from './dataFolder';
import type { Directory, FileNames } from './directory';
import { FileError, unlessUnreadable, unreadable } from './fileError';
import type { GivenQuote } from './jsonFiles';
import type { LastClose } from './lastClose';
import { newestQuote } from './newestQuote';
import type { GivenSplits } from './splitsFile';
import { DEFAULT_CURRENCY, type Listings } from './symbolsFile';

const MS_PER_MINUTE = 60_000;
const NO_LISTINGS: Listings = new Map();
const NO_SPLITS: GivenSplits = new Map();
const NO_QUOTES = new Map<string, GivenQuote>();

export interface Entry {
  listing: SymbolMatch;
  files: FileNames;
  /** From `splits.csv`. */
  splits?: ReportedSplit[];
}

/** The symbols that a folder has now. */
export interface Catalogue {
  find(symbol: string): Entry | undefined;
  quote(symbol: string): Quote | undefined;
  search(text: string): SymbolMatch[];
}

type Parts = [directory: Directory, listings: Listings, splits: GivenSplits, quotes: Map<string, GivenQuote>];

function createCatalogue(folder: DataFolder, [directory, listings, givenSplits, quotes]: Parts): Catalogue {
  const unlisted = (symbol: string): SymbolMatch => {
    const { name = symbol, currency = DEFAULT_CURRENCY } = quotes.get(symbol) ?? {};
    return { symbol, name, currency };
  };

  const find: Catalogue['find'] = (symbol) => {
    const files = directory.bySymbol.get(symbol);
    if (!files && !quotes.has(symbol)) return undefined;
    const listing = listings.get(symbol) ?? unlisted(symbol);
    if (listing instanceof FileError) throw unreadable(directory.shared.symbols![0]!, listing);
    const splits = givenSplits.get(symbol);
    if (splits instanceof FileError) throw unreadable(directory.shared.splits![0]!, splits);
    return { listing, files: files ?? {}, splits };
  };

  const madeQuotes = new Map<string, { basis: unknown[]; made: Quote | undefined }>();
  function quote(symbol: string): Quote | undefined {
    const found = find(symbol);
    if (!found) return undefined;
    const { listing, files, splits } = found;
    const daily = files.daily && folder.lastClose.daily(files.daily, splits);
    // Without its intraday bars or the quotes file, a symbol still has a last close, dated as such.
    const intraday = [files['1m'], files['5m']].flatMap((names) => {
      const read = (): LastClose[] => (names ? [folder.lastClose.intraday(names, splits)] : []);
      return daily ? unlessUnreadable(read, []) : read();
    });
    // Only the market's state changes with the clock.
    const basis = [Math.floor(folder.now() / MS_PER_MINUTE), daily, intraday[0], intraday[1]];
    if (!madeQuotes.get(symbol)?.basis.every((part, index) => part === basis[index])) {
      const made = newestQuote(listing, { daily, intraday, given: quotes.get(symbol) }, folder.now());
      madeQuotes.set(symbol, { basis, made });
    }
    return madeQuotes.get(symbol)!.made;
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

/** An unreadable `symbols.csv` or `splits.csv` throws, since any price could otherwise be in the wrong unit. */
export function watchCatalogue(folder: DataFolder): () => Catalogue {
  let current: { parts: Parts; catalogue: Catalogue } | undefined;
  return () => {
    const directory = folder.directory();
    const { symbols, splits, quotes } = directory.shared;
    const parts: Parts = [
      directory,
      symbols ? folder.symbols(symbols) : NO_LISTINGS,
      splits ? folder.splits(splits) : NO_SPLITS,
      quotes ? unlessUnreadable(() => folder.quotes(quotes), NO_QUOTES) : NO_QUOTES,
    ];
    if (!current?.parts.every((part, index) => part === parts[index])) {
      current = { parts, catalogue: createCatalogue(folder, parts) };
    }
    return current.catalogue;
  };
}
