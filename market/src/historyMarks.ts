import { indexOnOrBefore, type Day } from './day';
import { gatherHistories } from './gatherHistories';
import type { MarketData } from './marketData';
import type { History, HistoryUpdate } from './schemas';

/*
 * A split, a dividend or a correction changes days that a caller already has. So a mark holds a checksum of those
 * days, and they are left out of a reply only while it still matches.
 */

function mix(hash: number, word: number): number {
  const product = Math.imul(hash ^ word, 0x9e3779b1);
  return product ^ (product >>> 15);
}

function markOf({ symbol, currency, dates, close, adjClose }: History, days: number): string {
  let hash = days;
  for (const text of [currency, ...dates.slice(0, days)]) {
    for (let index = 0; index < text.length; index++) hash = mix(hash, text.charCodeAt(index));
  }
  for (const prices of [close, adjClose ?? []]) {
    hash = new Int32Array(new Float64Array(prices.slice(0, days)).buffer).reduce(mix, hash);
  }
  return `${symbol}:${days}:${(hash >>> 0).toString(36)}`;
}

function withoutFirst({ dates, close, adjClose, ...history }: History, days: number): History {
  return {
    ...history,
    dates: dates.slice(days),
    close: close.slice(days),
    adjClose: adjClose?.slice(days) ?? null,
  };
}

/** From the close in force on that day, however old it is. */
function since(history: History, from: Day): History {
  const dividends = history.dividends?.filter(({ date }) => date >= from) ?? null;
  return { ...withoutFirst(history, Math.max(0, indexOnOrBefore(history.dates, from))), dividends };
}

function updateOf(history: History, marks: readonly string[]): HistoryUpdate {
  const { symbol, dates } = history;
  // The last day may still be trading, so it is always sent again.
  const mark = markOf(history, Math.max(0, dates.length - 1));
  const held = marks.find((other) => other.startsWith(`${symbol}:`));
  const days = Number(held?.split(':')[1]);
  const stillHolds = held === mark || (days >= 0 && days < dates.length && held === markOf(history, days));
  const kept = stillHolds ? days : 0;
  return { ...withoutFirst(history, kept), kept, mark };
}

/** The `histories` call of a market that has `history`. */
export function historiesFrom(history: MarketData['history']): MarketData['histories'] {
  return ({ symbols, from = '', marks = [] }) =>
    gatherHistories(symbols, async (symbol) => updateOf(since(await history({ symbol }), from), marks));
}
