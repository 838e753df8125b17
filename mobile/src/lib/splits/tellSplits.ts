import type { Day } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { ratioFactor, relativeGap } from '@stock-research/market/splitRatio';
import { linkedNames, renamesIn } from '../ledger/renames';
import type { ChangeDraft, Records } from '../records/collections';
import type { SplitAnswer } from '../records/splitAnswer';
import type { Split } from '../records/transaction';
import { isSplit } from '../records/transactionTypes';
import { DAY_RANGE, productOf } from './agreement';
import { answerHistory, sourceOf } from './answers';
import { closeOn } from './closeOn';
import { areNear, byDate, isSameSplit, lastDayOf } from './reported';

export type Told = Pick<SplitAnswer, 'date' | 'ratio'>;

export function answerOf(symbol: string, { date, ratio }: Told): SplitAnswer {
  return { id: `${symbol}:${date}`, symbol, date, ratio };
}

/** The ledger's splits of a symbol that its source does not report. */
function ownRows({ transactions }: Records, history: History): Split[] {
  const reported = sourceOf(history).splits ?? [];
  const names = new Set(linkedNames(renamesIn(transactions), [history.symbol]));
  return transactions
    .filter(isSplit)
    .filter((row) => names.has(row.symbol) && !reported.some((split) => isSameSplit(row, split, history)));
}

/** All that the investor has said of a symbol's splits, in the ledger or as answers, oldest first. */
export function toldSoFar(records: Records, history: History): Told[] {
  const rows = ownRows(records, history);
  const answers = records.splitAnswers.filter(
    ({ symbol, date, ratio }) =>
      symbol === history.symbol &&
      !rows.some((row) => row.date === date || (ratio && areNear(row.date, date, history))),
  );
  return [...new Map([...rows, ...answers].map(({ date, ratio }) => [date, { date, ratio }])).values()].sort(
    byDate,
  );
}

/** The change that makes `told` all that the investor says of a symbol. The planner records what shares lived through. */
export function tellSplits(told: readonly Told[], records: Records, history: History): ChangeDraft {
  const { symbol } = history;
  const isStillTold = (row: Split): boolean =>
    told.some(({ date, ratio }) => date === row.date && ratio === row.ratio);
  const isToldAgain = (date: Day): boolean =>
    told.some((other) => other.ratio && areNear(other.date, date, history));
  const idsOf = (some: readonly { id: string }[]): string[] => some.map(({ id }) => id);
  const splitAnswers = told
    .filter(({ date }) => date <= lastDayOf(history)!)
    .map((one) => answerOf(symbol, one));
  const kept = new Set(idsOf(splitAnswers));
  return {
    put: { splitAnswers },
    remove: {
      splitAnswers: idsOf(records.splitAnswers.filter((old) => old.symbol === symbol && !kept.has(old.id))),
      transactions: idsOf(ownRows(records, history).filter((row) => !isStillTold(row))),
      dismissals: idsOf(
        records.dismissals.filter(
          (old) => old.kind === 'split' && old.symbol === symbol && isToldAgain(old.date),
        ),
      ),
    },
    recheck: [symbol],
  };
}

/** What a share cost at the close of `date`, if `told` is all that the investor says. */
export function closeAsTraded(source: History, told: readonly Told[], date: Day): number | undefined {
  const history = answerHistory(source, told);
  const found = closeOn(history, date);
  return found && found.close * productOf((history.splits ?? []).filter((split) => split.date > date));
}

const USUAL_RATIOS = [
  '5:4',
  '4:3',
  '3:2',
  ...[2, 3, 4, 5, 6, 7, 8, 10, 15, 20, 25, 30, 50, 100].map((n) => `${n}:1`),
];
/** What most splits are, and so most often one of several. */
const COMMONEST = [2, 3, 4, 5, 7, 10];
const RATIOS_OFFERED = 6;

/** Ratios that would close a gap between two prices, alone or with one more split, in order of size. */
export function likelyRatios(gap: number): string[] {
  const size = Math.max(gap, 1 / gap);
  const misfit = (ratio: string): number => {
    const factor = ratioFactor(ratio);
    const asOneOfTwo = COMMONEST.includes(factor)
      ? COMMONEST.map((other) => relativeGap(factor * other, size))
      : [];
    return Math.min(relativeGap(factor, size) / 2, ...asOneOfTwo);
  };
  const best = [...USUAL_RATIOS].sort((a, b) => misfit(a) - misfit(b)).slice(0, RATIOS_OFFERED);
  return USUAL_RATIOS.filter((ratio) => best.includes(ratio) && misfit(ratio) <= DAY_RANGE).map((ratio) =>
    gap < 1 ? ratio.split(':').reverse().join(':') : ratio,
  );
}
