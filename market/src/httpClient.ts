import axios, { isAxiosError, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { gatherHistories } from './gatherHistories';
import { DATASET_HEADER, MarketError, type MarketData, type MarketErrorCode } from './marketData';
import { ROUTES } from './routes';
import { normalizeSymbol, type History, type HistoryBatch } from './schemas';

const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_REPLY_BYTES = 32 * 1024 * 1024;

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

function toMarketError(failure: unknown): MarketError {
  const response = isAxiosError(failure) ? failure.response : undefined;
  if (!response?.status) return new MarketError('unreachable', 'The market server cannot be reached.');

  const { status, headers, data } = response;
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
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

const joinLists = (query: object): object =>
  Object.fromEntries(
    Object.entries(query).map(([name, value]) => [name, Array.isArray(value) ? value.join(',') : value]),
  );

interface HttpClientOptions {
  /** Where the API is served, without `/v1`. */
  address: string;
  /** Covers the whole call, body included. */
  timeoutMs?: number;
  headers?: Record<string, string>;
}

export function createHttpClient(options: HttpClientOptions): MarketData {
  const { address, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const http = axios.create({
    baseURL: `${address.replace(/\/+$/, '')}/v1/`,
    headers: options.headers,
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
    proxy: false,
  });

  // The timeout of axios restarts with every byte under Node, so a dripping reply would never end.
  async function download(path: string, params: object, signal?: AbortSignal): Promise<AxiosResponse> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const deadline = setTimeout(abort, timeoutMs);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return await http.get(path, { params, signal: controller.signal });
    } catch (failure) {
      if (controller.signal.aborted)
        throw new MarketError('timeout', 'The market server did not reply in time.');
      throw toMarketError(failure);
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
      const { data, headers } = await download(path, joinLists(query), signal);
      const reply = schema.safeParse(data).data;
      if (!reply || !isAnswerTo(reply, query))
        throw new MarketError('badReply', `The reply to "${path}" does not follow the market contract.`);
      if (headers[DATASET_HEADER]) datasets.set(reply, headers[DATASET_HEADER]);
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
