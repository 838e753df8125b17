import type { Day } from '@stock-research/market/day';
import { MarketError, type MarketData } from '@stock-research/market/marketData';
import type { Quote, Timeframe } from '@stock-research/market/schemas';
import { setImmediate } from 'node:timers/promises';
import { mondayOf } from '../../prices/calendar';
import { barsReply, historyReply, isIntraday } from '../../prices/replies';
import { emptySeries, type DailyPrices } from '../../prices/series';
import { datasetName } from '../dataset';
import { inPounds } from '../pence';
import { withHistories, type Source } from '../source';
import { unknownSymbol } from '../unknownSymbol';
import { watchCatalogue, type Catalogue, type Entry } from './catalogue';
import type { DataFolder } from './dataFolder';
import type { FileReader } from './fileCache';

const NO_PRICES: DailyPrices = { ...emptySeries(), adjClose: null, splits: null, dividends: null };
const MAX_BUSY_MS = 20;

function listIn<Item>(read: FileReader<Item[]>, names: string[] | undefined): Item[] {
  return names ? read(names) : [];
}

/** A bad file is left out, like an unknown symbol, unless it is all that was asked for. */
async function quotesOf(catalogue: Catalogue, symbols: string[]): Promise<Quote[]> {
  const quotes: Quote[] = [];
  let busySince = performance.now();
  for (const symbol of symbols) {
    try {
      const quote = catalogue.quote(symbol);
      if (quote) quotes.push(quote);
    } catch (error) {
      if (symbols.length === 1 || !(error instanceof MarketError)) throw error;
    }
    // Reading many files for the first time must not hold up other requests.
    if (performance.now() - busySince > MAX_BUSY_MS) {
      await setImmediate();
      busySince = performance.now();
    }
  }
  return quotes;
}

export function createFolderSource(folder: DataFolder): MarketData {
  const catalogue = watchCatalogue(folder);
  const dataset = datasetName('folder', folder.path);

  function known(symbol: string): Entry {
    const found = catalogue().find(symbol);
    if (!found) throw unknownSymbol(symbol);
    return found;
  }

  function chartPrices({ files, splits }: Entry, timeframe: Timeframe): DailyPrices {
    const intraday = timeframe === '1D' ? (files['1m'] ?? files['5m']) : (files['5m'] ?? files['1m']);
    if (isIntraday(timeframe) && intraday) return folder.prices.intraday(intraday, splits);
    return timeframe === '1D' || !files.daily ? NO_PRICES : folder.prices.daily(files.daily, splits);
  }

  function inWeek<Item extends { date: Day }>(items: Item[], week = folder.today()): Item[] {
    const monday = mondayOf(week);
    return items.filter(({ date }) => mondayOf(date) === monday).sort((a, b) => a.date.localeCompare(b.date));
  }

  const source: Source = {
    info: async () => ({ source: 'folder', sample: false, dataset }),
    quote: async ({ symbols }) => quotesOf(catalogue(), symbols),
    bars: async ({ symbol, timeframe, leadIn }) =>
      barsReply(chartPrices(known(symbol), timeframe), timeframe, leadIn),
    history: async ({ symbol, from, to }) => {
      const { listing, files, splits } = known(symbol);
      return historyReply(listing, files.daily ? folder.closes(files.daily, splits) : NO_PRICES, from, to);
    },
    search: async ({ q }) => catalogue().search(q),
    news: async ({ symbol }) =>
      [...listIn(folder.news, known(symbol).files.news)].sort(
        (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt),
      ),
    fundamentals: async ({ symbol }) => listIn(folder.fundamentals, known(symbol).files.fundamentals),
    analysts: async ({ symbol }) => listIn(folder.analysts, known(symbol).files.analysts),
    options: async ({ symbol, expiry }) => {
      const contracts = listIn(folder.options, known(symbol).files.options);
      const expiries = [...new Set(contracts.map((contract) => contract.expiry))].sort();
      const today = folder.today();
      const shown = expiry ?? expiries.find((day) => day >= today) ?? expiries.at(-1);
      return { expiries, contracts: contracts.filter((contract) => contract.expiry === shown) };
    },
    ipos: async ({ week }) => inWeek(listIn(folder.ipos, folder.directory().shared.ipos), week),
    economic: async ({ week }) => inWeek(listIn(folder.economic, folder.directory().shared.economic), week),
  };
  return withHistories(inPounds(source, async (symbol) => known(symbol).listing.currency));
}
