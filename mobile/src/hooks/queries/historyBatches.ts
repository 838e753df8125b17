import type { Day } from '@stock-research/market/day';
import { MarketError } from '@stock-research/market/marketData';
import {
  type History,
  type HistoryBatch,
  type HistoryUpdate,
  MAX_SYMBOLS_PER_CALL,
  symbolSchema,
} from '@stock-research/market/schemas';
import { askMarket } from './connection';

/** More would use up each other's timeout. */
const CALLS_AT_ONCE = 2;
const FEWEST_PER_CALL = 4;
const QUICK_MS = 2500;

export interface KeptHistory extends History {
  /** Days before this were not asked for. */
  from?: Day;
  mark?: string;
}

interface Wish {
  symbol: string;
  known: KeptHistory | undefined;
  grant(history: KeptHistory): void;
  refuse(error: unknown): void;
}

/** The wishes that can share a call, because they start on the same day. */
interface Lane {
  from: Day | undefined;
  waiting: Wish[];
  calls: number;
}

const lanes = new Map<Day | undefined, Lane>();
/** Falls after a timeout, so that Retry gets through on a slow connection. */
let symbolsPerCall = MAX_SYMBOLS_PER_CALL;

function joined({ kept = 0, ...update }: HistoryUpdate, known: KeptHistory | undefined): History | undefined {
  if (kept === 0) return update;
  const lastKept = known?.dates[kept - 1];
  if (!known || !lastKept || lastKept >= (update.dates[0] ?? '') || !known.adjClose !== !update.adjClose)
    return undefined;
  return {
    ...update,
    dates: known.dates.slice(0, kept).concat(update.dates),
    close: known.close.slice(0, kept).concat(update.close),
    adjClose: known.adjClose && known.adjClose.slice(0, kept).concat(update.adjClose!),
  };
}

/** False for a wish that the reply left for later. */
function settle(wish: Wish, { histories, failures }: HistoryBatch, from: Day | undefined): boolean {
  const update = histories.find(({ symbol }) => symbol === wish.symbol);
  const failure = failures.find(({ symbol }) => symbol === wish.symbol);
  const history = update && joined(update, wish.known);
  if (history) wish.grant({ ...history, from });
  else if (update) wish.refuse(new MarketError('badReply', 'The reply does not continue the saved history.'));
  else if (failure) wish.refuse(new MarketError(failure.code, failure.message));
  return Boolean(update ?? failure);
}

async function askFor(wishes: Wish[], from: Day | undefined): Promise<HistoryBatch> {
  const symbols = [...new Set(wishes.map(({ symbol }) => symbol))];
  // Two wishes for one symbol, as after a change of source, may know different days.
  const marks = symbols.length < wishes.length ? [] : wishes.flatMap(({ known }) => known?.mark ?? []);
  const startedAt = Date.now();
  try {
    const batch = await askMarket((market) => market.histories({ symbols, from, marks }));
    if (Date.now() - startedAt < QUICK_MS)
      symbolsPerCall = Math.min(2 * symbolsPerCall, MAX_SYMBOLS_PER_CALL);
    return batch;
  } catch (error) {
    if ((error as MarketError).code === 'timeout' && symbols.length > FEWEST_PER_CALL)
      symbolsPerCall = Math.max(symbols.length >> 2, FEWEST_PER_CALL);
    throw error;
  }
}

async function serve(lane: Lane): Promise<void> {
  const { waiting, from } = lane;
  while (waiting.length > 0 && lane.calls < CALLS_AT_ONCE) {
    const wishes = waiting.splice(0, symbolsPerCall);
    lane.calls += 1;
    try {
      const batch = await askFor(wishes, from);
      waiting.unshift(...wishes.filter((wish) => !settle(wish, batch, from)));
    } catch (error) {
      // Those still waiting fail too, instead of each batch waiting its own ten seconds.
      for (const wish of [...wishes, ...waiting.splice(0)]) wish.refuse(error);
    }
    lane.calls -= 1;
  }
}

/** Those asked for together share calls, which bring only what `known` lacks or has out of date. */
export async function fetchHistory(symbol: string, from?: Day, known?: KeptHistory): Promise<KeptHistory> {
  // One malformed symbol would have the whole call refused.
  if (!symbolSchema.safeParse(symbol).success)
    throw new MarketError('unknownSymbol', `${symbol} is not a symbol.`);
  const lane = lanes.get(from) ?? { from, waiting: [], calls: 0 };
  lanes.set(from, lane);
  return new Promise((grant, refuse) => {
    lane.waiting.push({ symbol, known, grant, refuse });
    void Promise.resolve(lane).then(serve);
  });
}
