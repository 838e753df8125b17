import type { Day } from '@stock-research/market/day';
import type { MarketData } from '@stock-research/market/marketData';
import type { Quote } from '@stock-research/market/schemas';
import { LRUCache } from 'lru-cache';
import { createSearch } from '../../prices/search';
import type { DailyPrices } from '../../prices/series';
import { withHistories } from '../source';
import { unknownSymbol } from '../unknownSymbol';
import { iposInWeek, releasesInWeek } from './calendars';
import { COMPANIES, listingOf } from './companies';
import { generateDaily, generateMarket } from './daily';
import { barsAt, historyAt, quoteAt, type Moment } from './moment';
import { optionsAt } from './options';
import { analystsAt, fundamentalsAt, newsAt } from './research';
import { sessionAt, type Session } from './session';

const MS_PER_MINUTE = 60_000;

/** A generated market. What it serves depends on `now` alone. */
export function createSampleSource(now: () => number = Date.now): MarketData {
  const companies = new Map(COMPANIES.map((company) => [company.symbol, company]));
  const search = createSearch(COMPANIES.map(listingOf));
  const days = new LRUCache({
    max: 1,
    memoMethod: (day: Day) => ({ market: generateMarket(day), prices: new Map<string, DailyPrices>() }),
  });
  const minutes = new LRUCache({
    max: 1,
    memoMethod: (minute: number) => ({
      session: sessionAt(minute * MS_PER_MINUTE),
      quotes: new Map<string, Quote>(),
    }),
  });

  const thisMinute = (): ReturnType<typeof minutes.memo> => minutes.memo(Math.floor(now() / MS_PER_MINUTE));

  function findMoment(symbol: string, session: Session): Moment | undefined {
    const company = companies.get(symbol);
    if (!company || company.listed > session.day) return undefined;
    const { market, prices } = days.memo(session.day);
    if (!prices.has(symbol)) prices.set(symbol, generateDaily(company, market));
    return { company, session, daily: prices.get(symbol)! };
  }

  function momentOf(symbol: string): Moment {
    const moment = findMoment(symbol, thisMinute().session);
    if (!moment) throw unknownSymbol(symbol);
    return moment;
  }

  function findQuote(symbol: string): Quote | undefined {
    const { session, quotes } = thisMinute();
    const moment = quotes.has(symbol) ? undefined : findMoment(symbol, session);
    if (moment) quotes.set(symbol, quoteAt(moment));
    return quotes.get(symbol);
  }

  return withHistories({
    info: async () => ({ source: 'sample', sample: true, dataset: 'sample-1' }),
    quote: async ({ symbols }) => symbols.flatMap((symbol) => findQuote(symbol) ?? []),
    bars: async ({ symbol, timeframe, leadIn }) => barsAt(momentOf(symbol), timeframe, leadIn),
    history: async ({ symbol, from, to }) => historyAt(momentOf(symbol), from, to),
    search: async ({ q }) => search(q),
    news: async ({ symbol }) => newsAt(momentOf(symbol)),
    fundamentals: async ({ symbol }) => fundamentalsAt(momentOf(symbol)),
    analysts: async ({ symbol }) => analystsAt(momentOf(symbol)),
    options: async ({ symbol, expiry }) => optionsAt(momentOf(symbol), expiry),
    ipos: async ({ week }) => iposInWeek(week ?? thisMinute().session.today),
    economic: async ({ week }) => {
      const { session } = thisMinute();
      return releasesInWeek(week ?? session.today, session);
    },
  });
}
