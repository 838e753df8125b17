import { addDays, type Day } from '@stock-research/market/day';
import type { ReportedSplit } from '@stock-research/market/schemas';
import { ratioFactor, ratioOfFactor, relativeGap } from '@stock-research/market/splitRatio';
import type { Split, Trade } from '../records/transaction';
import { type Agreement, agreementOf } from './agreement';
import { judgeSplits, latestHolding } from './followShares';
import { isSameSplit, lastDayOf, type MarketFacts } from './reported';
import { isTrade } from '../records/transactionTypes';
import { type SymbolBook } from './symbolBook';

type SplitRemedy =
  /** `moves` is the same split, already recorded but dated after the source's last price. */
  | { kind: 'record'; date: Day; earliest: Day; latest: Day; moves?: Split }
  /** The source's prices show no sign of this recorded split. */
  | { kind: 'remove'; split: Split }
  /** No date would suit every trade, so those that disagree are rewritten in the ledger's shares. */
  | { kind: 'restate' };

export interface SplitDoubt {
  symbol: string;
  ratio: string;
  /** Set where the source reports this split. */
  reported?: ReportedSplit;
  /** The holding's trades that are off by this ratio, each with the source's close for its day. */
  trades: { trade: Trade; close: number | undefined }[];
  remedy: SplitRemedy;
}

const FLOAT_NOISE = 1e-9;
const isSameFactor = (a: number, b: number): boolean => relativeGap(a, b) < FLOAT_NOISE;

type CheckedTrade = Agreement & { trade: Trade };

/** Why a holding's quantity cannot be trusted against the source's prices, or null if it can. */
export function checkSplit(book: SymbolBook, facts: MarketFacts): SplitDoubt | null {
  const agreement = agreementOf(book, facts);
  const disagrees = (trade: Trade): boolean => !isSameFactor(agreement(trade).factor, 1);
  const allAgree = !book.rows.some((row) => isTrade(row) && disagrees(row));
  const { toRecord } = judgeSplits(book, facts);
  if (allAgree && toRecord.length === 0) return null;

  const { openBuys, trades: holdingTrades } = latestHolding(book);
  const checked = holdingTrades.map((trade) => ({ trade, ...agreement(trade) }));
  const reported = toRecord.find((split) => checked.some(({ trade }) => trade.date < split.date));
  if (reported) {
    const { date, ratio } = reported;
    const trades = checked.filter(({ trade }) => trade.date < date);
    const remedy = { kind: 'record', date, earliest: date, latest: date } as const;
    return { symbol: book.symbol, ratio, reported, trades, remedy };
  }

  // Old shares that were sold as if they were new ones have left a false gain or loss behind.
  const lastAgreeingSell = checked
    .map(({ trade, close }) => trade.type === 'sell' && close !== undefined && !disagrees(trade))
    .lastIndexOf(true);
  const misSold = holdingTrades.slice(0, lastAgreeingSell + 1);
  const witness = [...misSold, ...openBuys]
    .filter((trade) => trade.type === 'buy' && disagrees(trade))
    .at(-1);
  return witness ? doubtFrom(agreement(witness), checked, book, facts) : null;
}

function doubtFrom(
  { factor, predates }: Agreement,
  checked: CheckedTrade[],
  book: SymbolBook,
  facts: MarketFacts,
): SplitDoubt | null {
  const ratio = ratioOfFactor(factor);
  if (!ratio) return null;
  const trades = checked.filter((entry) => isSameFactor(entry.factor, factor));
  const reported = predates.find((split) => isSameFactor(ratioFactor(split.ratio), factor));
  const doubt = { symbol: book.symbol, ratio, reported, trades };
  return { ...doubt, remedy: remedyFor(doubt, checked, book, facts) };
}

function remedyFor(
  { ratio, reported, trades }: Omit<SplitDoubt, 'remedy'>,
  checked: CheckedTrade[],
  book: SymbolBook,
  { history }: MarketFacts,
): SplitRemedy {
  const lastTraded = trades.at(-1)!.trade.date;
  const sharesAreMixed = checked.some(
    ({ trade, factor }) => trade.date <= lastTraded && isSameFactor(factor, 1),
  );
  if (sharesAreMixed) return { kind: 'restate' };

  const later = book.splits.filter((split) => split.date > lastTraded);
  const unfounded = later.find((split) => isSameFactor(ratioFactor(split.ratio) * ratioFactor(ratio), 1));
  const isReported = (split: Split): boolean =>
    history?.splits?.some((other) => isSameSplit(split, other, history)) ?? false;
  if (unfounded) return isReported(unfounded) ? { kind: 'restate' } : { kind: 'remove', split: unfounded };

  const lastDay = lastDayOf(history) ?? lastTraded;
  const nextTraded = checked.find(({ trade }) => trade.date > lastTraded)?.trade.date ?? lastDay;
  const earliest = addDays(lastTraded, 1);
  const latest = nextTraded < lastDay ? nextTraded : lastDay;
  if (earliest > latest) return { kind: 'restate' };

  const date = reported && reported.date >= earliest && reported.date <= latest ? reported.date : latest;
  const moves = later.find(
    (split) => split.date > lastDay && isSameFactor(ratioFactor(split.ratio), ratioFactor(ratio)),
  );
  const repeats = !moves && book.splits.some((split) => isSameSplit(split, { date, ratio }, history));
  return repeats ? { kind: 'restate' } : { kind: 'record', date, earliest, latest, moves };
}
