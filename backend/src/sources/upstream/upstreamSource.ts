import { createHttpClient } from '@stock-research/market/httpClient';
import { MarketError, type MarketData } from '@stock-research/market/marketData';
import type { RouteName } from '@stock-research/market/routes';
import type { History } from '@stock-research/market/schemas';
import { LRUCache } from 'lru-cache';
import { unescape } from 'node:querystring';
import { FRESH_SECONDS } from '../../freshness';
import { paidByRow } from '../../prices/repair/dividends';
import { quoteWithoutNoise } from '../../prices/repair/floatNoise';
import { findSuspectedSplits } from '../../prices/repair/suspectedSplits';
import { datasetName } from '../dataset';
import { inPounds } from '../pence';
import { withHistories, type Source } from '../source';
import { textUpTo } from '../replyText';

const MAX_REPLY_BYTES = 32 * 1024 * 1024;
/** Short of the app's 10 s, so that the app hears why. */
const TIMEOUT_MS = 8000;
const CACHE_CHARACTERS = 48 * 1024 * 1024;
const ENTRY_OVERHEAD = 512;
const DEFAULT_BACK_OFF_SECONDS = 30;
const MAX_BACK_OFF_SECONDS = 600;

interface UpstreamOptions {
  address: string;
  timeoutMs?: number;
  /** The most JSON that the cache holds. */
  cacheCharacters?: number;
  now?: () => number;
}

/** `fetch` refuses an address that holds a name or password. */
function withPasswordAsHeader(address: string): { address: string; headers?: Record<string, string> } {
  const { origin, pathname, username, password } = new URL(address);
  if (!username && !password) return { address };
  const credentials = Buffer.from(unescape(`${username}:${password}`)).toString('base64');
  return { address: origin + pathname, headers: { Authorization: `Basic ${credentials}` } };
}

/** For a feed that says nothing of splits. */
function withSuspects(history: History): History {
  if (history.splits || history.suspectedSplits) return history;
  const { dates: times, close, dividends } = history;
  return {
    ...history,
    suspectedSplits: findSuspectedSplits({ times, close }, paidByRow(times, dividends ?? [])),
  };
}

/**
 * A caching relay. It sees only the checked query, so no client's address or header can be passed on. It asks for
 * histories one by one, so that each is cached for every client and the feed needs no route for several.
 */
export function createUpstreamSource(options: UpstreamOptions): MarketData {
  const { address, timeoutMs = TIMEOUT_MS, cacheCharacters = CACHE_CHARACTERS, now = Date.now } = options;
  const upstream = createHttpClient({
    ...withPasswordAsHeader(address),
    timeoutMs,
    redirect: 'manual',
    textOf: (response) => textUpTo(response, MAX_REPLY_BYTES, new Error('The reply is too large.')),
  });
  const replies = new LRUCache<string, { reply: unknown; freshUntil: number }>({
    maxSize: cacheCharacters,
    sizeCalculation: ({ reply }, key) => JSON.stringify(reply).length + key.length + ENTRY_OVERHEAD,
  });
  const underWay = new Map<string, Promise<unknown>>();
  let quietUntil = 0;
  let upstreamDataset: string | undefined;

  async function ask(name: RouteName, query: object, key: string): Promise<unknown> {
    const secondsLeft = Math.ceil((quietUntil - now()) / 1000);
    if (secondsLeft > 0) throw new MarketError('rateLimited', 'Too many requests.', secondsLeft);
    try {
      const reply = await upstream[name](query as never);
      replies.set(key, { reply, freshUntil: now() + FRESH_SECONDS[name] * 1000 });
      return reply;
    } catch (error) {
      if (error instanceof MarketError && error.code === 'rateLimited') {
        quietUntil =
          now() + Math.min(error.retryAfterSeconds ?? DEFAULT_BACK_OFF_SECONDS, MAX_BACK_OFF_SECONDS) * 1000;
      }
      throw error;
    }
  }

  function relay<Name extends RouteName>(name: Name): MarketData[Name] {
    const call = async (query: object): Promise<unknown> => {
      const key = `${name} ${JSON.stringify(query)}`;
      const cached = replies.get(key);
      if (cached && now() < cached.freshUntil) return cached.reply;
      if (!underWay.has(key)) {
        underWay.set(
          key,
          ask(name, query, key).finally(() => underWay.delete(key)),
        );
      }
      return underWay.get(key);
    };
    return call as MarketData[Name];
  }

  const info = relay('info');
  const history = relay('history');
  const anyQuotes = relay('quote');
  const quote: Source['quote'] = async (query) =>
    (await anyQuotes(query)).filter(({ symbol }) => query.symbols.includes(symbol)).map(quoteWithoutNoise);
  const source: Source = {
    async info() {
      const { dataset, ...kind } = await info({});
      // Replies from the feed's former data must not be served under the new one's name.
      if (dataset !== (upstreamDataset ?? dataset)) replies.clear();
      upstreamDataset = dataset;
      return { ...kind, source: 'upstream', dataset: datasetName('upstream', `${address} ${dataset}`) };
    },
    quote,
    bars: relay('bars'),
    history: async (query) => withSuspects(await history(query)),
    search: relay('search'),
    news: relay('news'),
    fundamentals: relay('fundamentals'),
    analysts: relay('analysts'),
    options: relay('options'),
    ipos: relay('ipos'),
    economic: relay('economic'),
  };
  return withHistories(inPounds(source, async (symbol) => (await quote({ symbols: [symbol] }))[0]?.currency));
}
