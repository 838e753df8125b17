import type { ReportedSplit } from '@stock-research/market/schemas';
import { isSameRatio } from '@stock-research/market/splitRatio';
import { linkedNames, renamesIn } from '../ledger/renames';
import { applyChange } from '../ledger/replay';
import { byPeriod } from '../ledger/replayOrder';
import type { Ledger } from '../ledger/types';
import { applyChanges } from '../records/changes';
import type { Change, ChangeDraft, Records } from '../records/collections';
import { nextSeq } from '../records/fields';
import type { SplitAnswer } from '../records/splitAnswer';
import type { Dismissal, Split, Transaction } from '../records/transaction';
import { answerHistory, answerQuote, statementsBySymbol } from './answers';
import { judgeSplits } from './judgeSplits';
import { isSameSplit, type MarketFacts } from './reported';
import { isSplit, isTrade, movesShares } from '../records/transactionTypes';
import { type SplitRecords, symbolBook } from './symbolBook';

export interface JoinContext {
  records: Records;
  ledger: Ledger;
  factsOf: (symbol: string) => MarketFacts;
  newId: () => string;
  /** Set for a change to an earlier period: its place counted from the end, and the entry order of rows that join it. */
  earlier?: { period: number; seq: number };
}

export interface JoinedChange {
  /** What to preview and save. */
  change: Change;
  /** Reported splits that have joined it. */
  splits: Split[];
  /** Splits that were left out because the ledger has them already. */
  repeats: Split[];
}

export function replacedIds(change: ChangeDraft): Set<string> {
  const put = change.put?.transactions ?? [];
  return new Set([...(change.remove?.transactions ?? []), ...put.map((tx) => tx.id)]);
}

/** The symbols whose shares or dividends a change touches, by all their names. Deleting a reset brings back shares of any symbol. */
export function symbolsTouched(transactions: readonly Transaction[], change: ChangeDraft): string[] {
  const ids = replacedIds(change);
  const replaced = transactions.filter((tx) => ids.has(tx.id));
  const old = replaced.some((tx) => tx.type === 'reset') ? transactions : replaced;
  const rows = [...old, ...((change.put?.transactions ?? []) as Transaction[])];
  const symbols = rows.flatMap((tx) => (movesShares(tx) || tx.type === 'dividend' ? (tx.symbol ?? []) : []));
  return [...linkedNames([...renamesIn(transactions), ...renamesIn(rows)], symbols)].sort();
}

export function dismissalOf(symbol: string, { date, ratio }: ReportedSplit, id: string): Dismissal {
  return { id, kind: 'split', symbol, date, ratio };
}

/** A split that is edited or deleted must not come back: neither from the source, nor from an earlier answer. */
function withdrawingSplits(change: Change, { records, newId }: JoinContext): Change {
  const ids = replacedIds(change);
  const { transactions = [], splitAnswers = [], dismissals = [] } = change.put ?? {};
  const isAnswerFor = (old: Split, { symbol, date, ratio }: SplitAnswer): boolean =>
    symbol === old.symbol && ratio !== null && isSameSplit(old, { date, ratio });
  const put = transactions.filter(isSplit);
  const survives = (old: Split): boolean =>
    put.some((tx) => tx.symbol === old.symbol && tx.date === old.date && isSameRatio(tx.ratio, old.ratio)) ||
    splitAnswers.some((answer) => isAnswerFor(old, answer));
  const gone = records.transactions.filter(
    (tx): tx is Split => isSplit(tx) && ids.has(tx.id) && !survives(tx),
  );
  if (gone.length === 0) return change;
  const answers = records.splitAnswers.filter((answer) => gone.some((old) => isAnswerFor(old, answer)));
  return {
    ...change,
    put: {
      ...change.put,
      dismissals: [...dismissals, ...gone.map((old) => dismissalOf(old.symbol, old, newId()))],
    },
    remove: {
      ...change.remove,
      splitAnswers: [...(change.remove?.splitAnswers ?? []), ...answers.map(({ id }) => id)],
    },
  };
}

/** The market's facts as they will be once the investor's answers are those of `after`. */
export function answeredAs(
  after: Records,
  { factsOf }: Pick<JoinContext, 'factsOf'>,
): JoinContext['factsOf'] {
  const statements = statementsBySymbol(after);
  return (symbol) => {
    const { quote, history } = factsOf(symbol);
    const own = statements.get(symbol);
    return { quote: quote && answerQuote(quote, own), history: history && answerHistory(history, own) };
  };
}

function repeatsAmong(put: readonly Transaction[], kept: Transaction[], context: JoinContext): Split[] {
  const given = new Set(put.filter(isSplit));
  if (given.size === 0) return [];
  return byPeriod([...kept, ...put]).flatMap((period) => {
    const recorded = new Map<string, Split[]>();
    return period.filter(isSplit).filter((split) => {
      const others = recorded.get(split.symbol) ?? [];
      const { history } = context.factsOf(split.symbol);
      const isRepeat = given.has(split) && others.some((other) => isSameSplit(split, other, history));
      if (!isRepeat) recorded.set(split.symbol, [...others, split]);
      return isRepeat;
    });
  });
}

/** The reported splits that shares of `symbols` lived through and the records lack, as new rows. */
function missingSplits(
  symbols: readonly string[],
  records: SplitRecords,
  { factsOf, newId, earlier }: JoinContext,
  trustReports = false,
): Split[] {
  // The same id everywhere, so that two browser tabs that see a split at once record it once.
  const missing = new Map(
    symbols
      .flatMap(
        (symbol) =>
          judgeSplits(symbolBook(records, symbol, earlier?.period), factsOf(symbol), trustReports).toRecord,
      )
      .map((split) => [`split:${split.symbol}:${split.date}:${split.ratio}`, split]),
  );
  if (missing.size === 0) return [];
  const firstSeq = nextSeq(records.transactions);
  const taken = new Set(records.transactions.filter(isSplit).map((tx) => tx.id));
  return [...missing].map(([id, split], index) => ({
    id: taken.has(id) ? newId() : id,
    seq: earlier?.seq ?? firstSeq + index,
    type: 'split',
    ...split,
  }));
}

/** Of the missing splits, those of each symbol that the ledger as it stands accepts. */
export function recordableSplits(symbols: readonly string[], context: JoinContext): Split[] {
  const missing = missingSplits(symbols, context.records, context);
  if (missing.length === 0 || applyChange(context.ledger, { put: missing }).ok) return missing;
  const accepted = symbols.filter((symbol) => {
    const put = missing.filter((split) => split.symbol === symbol);
    return put.length > 0 && applyChange(context.ledger, { put }).ok;
  });
  return missing.filter((split) => accepted.includes(split.symbol));
}

/** Adds to a change the reported splits that its shares lived through, and keeps any split from counting twice. */
export function joinSplits(
  given: Change,
  context: JoinContext,
  symbols: readonly string[] = symbolsTouched(context.records.transactions, given),
): JoinedChange & Pick<JoinContext, 'factsOf'> {
  const { records, ledger } = context;
  if (symbols.length === 0) return { change: given, splits: [], repeats: [], factsOf: context.factsOf };

  const change = withdrawingSplits(given, context);
  const ids = replacedIds(change);
  const kept = records.transactions.filter((tx) => !ids.has(tx.id));
  const repeats = repeatsAmong(change.put?.transactions ?? [], kept, context);
  const repeated = new Set(repeats.map((split) => split.id));
  const put = (change.put?.transactions ?? []).filter((tx) => !repeated.has(tx.id));
  const editedIntoRepeats = records.transactions.filter((tx) => repeated.has(tx.id)).map((tx) => tx.id);
  const remove = [...(change.remove?.transactions ?? []), ...editedIntoRepeats];
  const withRows = (transactions: Transaction[], gone: string[]): Change => ({
    ...change,
    put: { ...change.put, transactions },
    remove: { ...change.remove, transactions: gone },
  });
  const after = { ...applyChanges(records, [withRows([], [])]), transactions: [...kept, ...put] };
  const changesAnswers = change !== given || after.splitAnswers !== records.splitAnswers || put.some(isSplit);
  const factsOf = changesAnswers ? answeredAs(after, context) : context.factsOf;

  const isAccepted = (splits: Split[]): boolean =>
    applyChange(ledger, { put: [...put, ...splits], remove }).ok;
  const splits = chooseSplits(symbols, after, { ...context, factsOf }, isAccepted);
  return { change: withRows([...put, ...splits], remove), splits, repeats, factsOf };
}

function chooseSplits(
  symbols: readonly string[],
  after: SplitRecords,
  context: JoinContext,
  isAccepted: (splits: Split[]) => boolean,
): Split[] {
  const agreeing = missingSplits(symbols, after, context);
  const hasUncheckedTrades = after.transactions.some((tx) => isTrade(tx) && !tx.marketPrice);
  const reported = hasUncheckedTrades ? missingSplits(symbols, after, context, true) : agreeing;
  if (reported.length === 0 || isAccepted(agreeing)) return agreeing;

  // Selling 40 after buying 10 says more about a 4:1 split than a price that may be made up.
  if (reported.length > agreeing.length && isAccepted(reported)) return reported;

  // A split that replay refused before this change is no reason to refuse the change.
  const recordable = new Set(recordableSplits(symbols, context).map((split) => split.symbol));
  const stuck = missingSplits(symbols, context.records, context).filter(
    (split) => !recordable.has(split.symbol),
  );
  return agreeing.filter((split) => !stuck.some((other) => other.symbol === split.symbol));
}
