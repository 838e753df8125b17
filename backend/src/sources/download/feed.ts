import { MAX_FILE_BYTES } from '../folder/fileCache';
import { textUpTo } from '../replyText';

const UNKNOWN_SYMBOL_STATUSES = [400, 404, 410, 422];

/**
 * Why a download gave no file. The message is always in our own words: an address, a reply or a system error
 * could each hold the key.
 */
export class DownloadError extends Error {
  constructor(
    /** `noPrices` is an unknown symbol or a refusal, which feeds often answer alike. */
    readonly kind: 'unknownSymbol' | 'noPrices' | 'unusable' | 'rateLimited' | 'failed',
    cause: string,
    readonly retryAfterMs = 0,
  ) {
    super(cause);
  }
}

export interface Feed {
  /** An address with `{symbol}`, and perhaps `{key}`. */
  template: string;
  key: string;
  /** Covers the whole download. */
  timeoutMs: number;
}

function statusError({ status, headers }: Response): DownloadError {
  const cause = `the feed answered with status ${status}`;
  if (UNKNOWN_SYMBOL_STATUSES.includes(status)) return new DownloadError('unknownSymbol', cause);
  if (status === 429) {
    const wait = headers.get('retry-after') ?? '';
    return new DownloadError('rateLimited', cause, Number(wait) * 1000 || Date.parse(wait) - Date.now() || 0);
  }
  if (status === 401 || status === 403) return new DownloadError('failed', `${cause}; check the key`);
  return new DownloadError(
    'failed',
    status < 400 ? `${cause}; give the address that it redirects to` : cause,
  );
}

/** Calls the operator's address and no other, so a redirect is not followed. */
export async function fetchFromFeed({ template, key, timeoutMs }: Feed, symbol: string): Promise<string> {
  const address = template.replace(/\{(symbol|key)\}/g, (_, name) =>
    encodeURIComponent(name === 'key' ? key : symbol),
  );
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(address, { signal, redirect: 'manual' });
    const tooLarge = new DownloadError('unusable', 'the reply is larger than a price file may be');
    if (response.status === 200) return await textUpTo(response, MAX_FILE_BYTES, tooLarge);
    await response.body?.cancel();
    throw statusError(response);
  } catch (error) {
    if (error instanceof DownloadError) throw error;
    const cause = signal.aborted
      ? 'the feed took too long'
      : 'the feed cannot be reached, or broke off its reply';
    throw new DownloadError('failed', cause);
  }
}
