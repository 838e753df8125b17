import type { Day } from './day';
import type {
  AnalystRating,
  Bar,
  EconomicEvent,
  Fundamental,
  Headline,
  History,
  HistoryBatch,
  Ipo,
  OptionChain,
  Quote,
  SourceInfo,
  SymbolMatch,
  Timeframe,
} from './schemas';

type Call<Query, Reply> = (query: Query, signal?: AbortSignal) => Promise<Reply>;

/** Everything the app can ask of a market. Each call rejects only with a `MarketError`. */
export interface MarketData {
  info: Call<Record<string, never>, SourceInfo>;
  /** Unknown symbols are left out. */
  quote: Call<{ symbols: string[] }, Quote[]>;
  bars: Call<{ symbol: string; timeframe: Timeframe; leadIn?: number }, Bar[]>;
  history: Call<{ symbol: string; from?: Day; to?: Day }, History>;
  /** `marks` are those of the histories that the caller already has. */
  histories: Call<{ symbols: string[]; from?: Day; marks?: string[] }, HistoryBatch>;
  search: Call<{ q: string }, SymbolMatch[]>;
  news: Call<{ symbol: string }, Headline[]>;
  fundamentals: Call<{ symbol: string }, Fundamental[]>;
  analysts: Call<{ symbol: string }, AnalystRating[]>;
  options: Call<{ symbol: string; expiry?: Day }, OptionChain>;
  /** `week` is any day of the Monday-to-Sunday week. */
  ipos: Call<{ week?: Day }, Ipo[]>;
  economic: Call<{ week?: Day }, EconomicEvent[]>;
}

/** On each reply, the `dataset` of `info`, from a server on which that cannot change while it runs. */
export const DATASET_HEADER = 'market-dataset';

export type MarketErrorCode =
  | 'badRequest'
  | 'unknownSymbol'
  | 'unreadableFile'
  | 'rateLimited'
  | 'timeout'
  | 'unreachable'
  | 'badReply'
  | 'downloading'
  | 'downloadFailed';

export class MarketError extends Error {
  constructor(
    readonly code: MarketErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'MarketError';
  }
}
