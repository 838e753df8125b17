import { z } from 'zod';
import { gatherHistories } from './gatherHistories';
import { DATASET_HEADER, MarketError, type MarketData, type MarketErrorCode } from './marketData';
import { ROUTES } from './routes';
import { normalizeSymbol, type History, type HistoryBatch } from './schemas';

const DEFAULT_TIMEOUT_MS = 10_000;

const CODE_BY_STATUS: Record<number, MarketErrorCode> = {
  400: 'badRequest',
  404: 'unknownSymbol',
  422: 'unreadableFile',
};

/** Failures of the server that its reply explains. */
const EXPLAINED_FAILURES = ['downloading', 'downloadFailed', 'badReply'] as const;
/** How a server answers for a route that it does not have. */
const NO_SUCH_ROUTE: MarketErrorCode[] = ['unknownSymbol', 'badRequest', 'badReply'];

const errorBodySchema = z.object({ error: z.object({ code: z.unknown().optional(), message: z.string() }) });

const datasets = new WeakMap<object, string>();

/** The data set that a reply came from, where its server says. */
export const datasetOf = (reply: unknown): string | undefined => datasets.get(reply as object);

function isConsistent({ dates, close, adjClose }: History): boolean {
  const parallel = close.length === dates.length && (adjClose ?? close).length === dates.length;
  const isPositive = (price: number): boolean => price > 0;
  const positive = close.every(isPositive) && (adjClose ?? []).every(isPositive);
  return parallel && positive && dates.every((date, index) => index === 0 || dates[index - 1]! < date);
}

interface Answer {
  status: number;
  headers: Headers;
  /** Undefined where the body is not JSON. */
  data: unknown;
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function toMarketError({ status, headers, data }: Answer): MarketError {
  const retryAfterSeconds = Number(headers.get('retry-after')) || undefined;
  const error = errorBodySchema.safeParse(data).data?.error;
  const explained = EXPLAINED_FAILURES.find((code) => code === error?.code);
  if (error && explained) return new MarketError(explained, error.message, retryAfterSeconds);
  if (status === 429) return new MarketError('rateLimited', 'Too many requests.', retryAfterSeconds);
  if (status === 504) return new MarketError('timeout', 'The market server timed out.');
  if (status >= 500) return new MarketError('unreachable', `The market server failed with status ${status}.`);

  // A 404 without the contract's body comes from some other server, and says nothing about the symbol.
  const code = CODE_BY_STATUS[status];
  if (code && error) return new MarketError(code, error.message);
  return new MarketError('badReply', `The market server replied with status ${status}.`);
}

function answersFor({ histories, failures }: HistoryBatch, { symbols }: { symbols: string[] }): boolean {
  const answers = [...histories, ...failures];
  const isAsked = ({ symbol }: { symbol: string }): boolean => symbols.includes(symbol);
  return (
    (answers.length > 0 || symbols.length === 0) && answers.every(isAsked) && histories.every(isConsistent)
  );
}

/** A list is one value, with commas. Those and colons need no escaping, which keeps a long batch's address short. */
function queryText(query: object): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const text = String(new URLSearchParams(given.map(([name, value]) => [name, String(value)])));
  return text && `?${text.replace(/%2C|%3A/g, decodeURIComponent)}`;
}

interface HttpClientOptions {
  /** Where the API is served, without `/v1`. */
  address: string;
  /** Covers the whole call, body included. */
  timeoutMs?: number;
  headers?: Record<string, string>;
  /** With 'manual', a redirect is a bad reply. */
  redirect?: 'manual';
  textOf?(response: Response): Promise<string>;
}

export function createHttpClient(options: HttpClientOptions): MarketData {
  const {
    address,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    redirect,
    textOf = (response) => response.text(),
  } = options;
  const base = `${address.replace(/\/+$/, '')}/v1/`;
  const headers = { Accept: 'application/json', ...options.headers };

  async function answerTo(url: string, signal: AbortSignal): Promise<Answer> {
    const response = await fetch(url, { headers, redirect, signal });
    return { status: response.status, headers: response.headers, data: jsonIn(await textOf(response)) };
  }

  async function download(path: string, query: object, signal?: AbortSignal): Promise<Answer> {
    const controller = new AbortController();
    // On a phone, Expo's `text()` never settles once a reply has broken off, aborted or not.
    const aborted = new Promise<never>((_, reject) => controller.signal.addEventListener('abort', reject));
    const abort = (): void => controller.abort();
    const deadline = setTimeout(abort, timeoutMs);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return await Promise.race([answerTo(base + path + queryText(query), controller.signal), aborted]);
    } catch {
      if (controller.signal.aborted)
        throw new MarketError('timeout', 'The market server did not reply in time.');
      throw new MarketError('unreachable', 'The market server cannot be reached.');
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', abort);
    }
  }

  function route<Query extends object, Reply extends object>(
    path: string,
    schema: z.ZodType<Reply>,
    isAnswerTo: (reply: Reply, query: Query) => boolean = () => true,
  ) {
    return async (query: Query, signal?: AbortSignal): Promise<Reply> => {
      const answer = await download(path, query, signal);
      if (answer.status >= 300) throw toMarketError(answer);
      const reply = schema.safeParse(answer.data).data;
      if (!reply || !isAnswerTo(reply, query))
        throw new MarketError('badReply', `The reply to "${path}" does not follow the market contract.`);
      const dataset = answer.headers.get(DATASET_HEADER);
      if (dataset) datasets.set(reply, dataset);
      return reply;
    };
  }

  const history: MarketData['history'] = route(
    'history',
    ROUTES.history.reply,
    (reply, { symbol }) => reply.symbol === normalizeSymbol(symbol) && isConsistent(reply),
  );
  const batch: MarketData['histories'] = route('histories', ROUTES.histories.reply, answersFor);
  let lacksBatches = false;

  /** A server from before `histories` is asked for each whole history. */
  const histories: MarketData['histories'] = async (query, signal) => {
    try {
      if (!lacksBatches) return await batch(query, signal);
    } catch (error) {
      if (!NO_SUCH_ROUTE.includes((error as MarketError).code)) throw error;
    }
    const gathered = await gatherHistories(query.symbols, (symbol) => history({ symbol }, signal));
    lacksBatches ||= gathered.histories.length > 0;
    return gathered;
  };

  return {
    info: route('info', ROUTES.info.reply),
    quote: route('quote', ROUTES.quote.reply),
    bars: route('bars', ROUTES.bars.reply),
    history,
    histories,
    search: route('search', ROUTES.search.reply),
    news: route('news', ROUTES.news.reply),
    fundamentals: route('fundamentals', ROUTES.fundamentals.reply),
    analysts: route('analysts', ROUTES.analysts.reply),
    options: route('options', ROUTES.options.reply),
    ipos: route('ipos', ROUTES.ipos.reply),
    economic: route('economic', ROUTES.economic.reply),
  };
}
