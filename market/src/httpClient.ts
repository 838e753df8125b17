import axios, { isAxiosError } from 'axios';
import { z } from 'zod';
import { MarketError, type MarketData, type MarketErrorCode } from './marketData';
import { ROUTES } from './routes';
import type { History } from './schemas';

const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_REPLY_BYTES = 32 * 1024 * 1024;

const CODE_BY_STATUS: Record<number, MarketErrorCode> = {
  400: 'badRequest',
  404: 'unknownSymbol',
  422: 'unreadableFile',
};

const errorBodySchema = z.object({ error: z.object({ message: z.string() }) });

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
  if (status === 429) {
    return new MarketError('rateLimited', 'Too many requests.', Number(headers['retry-after']) || undefined);
  }
  if (status === 504) return new MarketError('timeout', 'The market server timed out.');
  if (status >= 500) return new MarketError('unreachable', `The market server failed with status ${status}.`);

  // A 404 without the contract's body comes from some other server, and says nothing about the symbol.
  const code = CODE_BY_STATUS[status];
  const body = errorBodySchema.safeParse(data);
  if (code && body.success) return new MarketError(code, body.data.error.message);
  return new MarketError('badReply', `The market server replied with status ${status}.`);
}

interface HttpClientOptions {
  /** Where the API is served, without `/v1`. */
  address: string;
  /** Covers the whole call, body included. */
  timeoutMs?: number;
}

export function createHttpClient({ address, timeoutMs = DEFAULT_TIMEOUT_MS }: HttpClientOptions): MarketData {
  const http = axios.create({
    baseURL: `${address.replace(/\/+$/, '')}/v1/`,
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
    proxy: false,
  });

  // The timeout of axios restarts with every byte under Node, so a dripping reply would never end.
  async function download(path: string, params: object, signal?: AbortSignal): Promise<unknown> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const deadline = setTimeout(abort, timeoutMs);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return (await http.get(path, { params, signal: controller.signal })).data;
    } catch (failure) {
      if (controller.signal.aborted)
        throw new MarketError('timeout', 'The market server did not reply in time.');
      throw toMarketError(failure);
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', abort);
    }
  }

  function route<Reply>(path: string, schema: z.ZodType<Reply>) {
    return async (params: object, signal?: AbortSignal): Promise<Reply> => {
      const reply = schema.safeParse(await download(path, params, signal));
      if (reply.success) return reply.data;
      throw new MarketError('badReply', `The reply to "${path}" does not follow the market contract.`);
    };
  }

  const quote = route('quote', ROUTES.quote.reply);
  return {
    info: route('info', ROUTES.info.reply),
    quote: ({ symbols }, signal) => quote({ symbols: symbols.join(',') }, signal),
    bars: route('bars', ROUTES.bars.reply),
    history: route('history', ROUTES.history.reply.refine(isConsistent)),
    search: route('search', ROUTES.search.reply),
    news: route('news', ROUTES.news.reply),
    fundamentals: route('fundamentals', ROUTES.fundamentals.reply),
    analysts: route('analysts', ROUTES.analysts.reply),
    options: route('options', ROUTES.options.reply),
    ipos: route('ipos', ROUTES.ipos.reply),
    economic: route('economic', ROUTES.economic.reply),
  };
}
