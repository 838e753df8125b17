import type { Day } from '@stock-research/market/day';
import { relativeGap } from '@stock-research/market/splitRatio';
import { latestName, renamesIn } from '../ledger/renames';
import { Shares } from '../ledger/shares';
import type { Units } from '../ledger/units';
import type { RowDraft } from '../records/collections';
import type { Settings } from '../records/settings';
import type { Dismissal, Trade, Transaction } from '../records/transaction';
import { isTrade, movesShares } from '../records/transactionTypes';
import { type Dated, matchPayouts, PAID_WITHIN, SAME_EX_DATE } from './matching';
import type { Payout } from './payouts';
import {
  type Answer,
  earnedBy,
  type Following,
  isAnswer,
  isFollowing,
  isReinvestment,
  payoutKey,
  reinvestment,
} from './rows';

export interface DividendBook {
  /** One period's rows of the symbols concerned, in replay order. */
  rows: readonly Transaction[];
  payouts: readonly Payout[];
  /** Those that are in force in the period. */
  dismissals: readonly Dismissal[];
  setting: Settings['dividends'];
  currency: string;
}

export interface DueDividend {
  /** Ready to be saved. */
  row: RowDraft<Following>;
  /** The user declined or deleted it. */
  declined: boolean;
}

export interface Reckoning {
  added: RowDraft[];
  changed: Transaction[];
  removed: Transaction[];
  /** Earned and left unrecorded, oldest first. */
  due: DueDividend[];
}

/** A recorded rate or price stands against a source's rounding, but not against a split that has come to light. */
const SAME_FIGURE = 0.1;

/** Calls `onExDate` with the shares held the day before each payout. A buy that it gives back counts from then on. */
function followShares(
  rows: readonly Transaction[],
  payouts: readonly Payout[],
  onExDate: (payout: Payout, held: Units) => RowDraft<Trade> | void,
): void {
  const shares = new Shares();
  let next = 0;
  const moveWhile = (isDue: (tx: Transaction) => boolean): void => {
    for (let tx = rows[next]; tx && isDue(tx); tx = rows[++next]) if (movesShares(tx)) shares.move(tx);
  };
  const byDate = new Map<Day, Payout[]>();
  for (const payout of payouts) byDate.set(payout.date, [...(byDate.get(payout.date) ?? []), payout]);
  for (const date of [...byDate.keys()].sort()) {
    moveWhile((tx) => tx.date < date);
    const buys = byDate
      .get(date)!
      .map((payout) => onExDate(payout, shares.of(payout.symbol).position.qtyUnits));
    moveWhile((tx) => tx.date === date && tx.type === 'split');
    for (const buy of buys) if (buy) shares.move({ ...buy, seq: 0 });
  }
}

/** The reported payouts, and those that are recorded though the source is silent on them or has moved their date. */
function withRecorded(reported: readonly Payout[], following: ReadonlyMap<string, Following>): Payout[] {
  const keys = new Set(reported.map(({ symbol, date }) => payoutKey(symbol, date)));
  const unreported = [...following]
    .filter(([key]) => !keys.has(key))
    .map(([, { symbol, exDate }]) => ({ symbol, date: exDate }));
  const unrecorded = reported.filter(({ symbol, date }) => !following.has(payoutKey(symbol, date)));
  const moved = matchPayouts(unreported, unrecorded, SAME_EX_DATE, (symbol) => symbol);
  return [...reported.filter((payout) => !moved.has(payout)), ...unreported];
}

/** The payouts that the user's own rows stand for, and those that the user turned down. */
function settledByUser(
  { rows, dismissals }: DividendBook,
  payouts: readonly Payout[],
): Record<'answered' | 'declined', Set<Payout>> {
  const linked: Dated[] = [];
  const typed: Dated[] = [];
  for (const tx of rows) {
    if (tx.type !== 'dividend' || !tx.symbol || isFollowing(tx)) continue;
    (tx.exDate ? linked : typed).push({ symbol: tx.symbol, date: tx.exDate ?? tx.date });
  }
  const refused = dismissals.flatMap(({ kind, symbol, date }) =>
    kind === 'dividend' && symbol ? { symbol, date } : [],
  );
  const earned: Payout[] = [];
  if (linked.length + typed.length + refused.length > 0)
    followShares(rows, payouts, (payout, held) => void (held > 0n && earned.push(payout)));

  const renames = renamesIn(rows);
  const nameOf = (symbol: string, date: Day): string => latestName(renames, symbol, date);
  const answered = matchPayouts(linked, earned, SAME_EX_DATE, nameOf);
  const open = earned.filter((payout) => !answered.has(payout));
  for (const payout of matchPayouts(typed, open, PAID_WITHIN, nameOf)) answered.add(payout);
  return { answered, declined: matchPayouts(refused, earned, SAME_EX_DATE, nameOf) };
}

function figureOf(recorded: string | undefined, reported: string | null | undefined): string | undefined {
  if (!recorded || !reported) return recorded ?? reported ?? undefined;
  return relativeGap(Number(recorded), Number(reported)) < SAME_FIGURE ? recorded : reported;
}

/** Works out which reported dividends the rows have earned, and how the recorded ones and their reinvestments must change. */
export function reckonDividends(book: DividendBook): Reckoning {
  const { rows, dismissals, setting, currency } = book;
  const result: Reckoning = { added: [], changed: [], removed: [], due: [] };
  const following = new Map(rows.filter(isFollowing).map((tx) => [payoutKey(tx.symbol, tx.exDate), tx]));
  const reinvested = new Map(
    rows.filter(isReinvestment).map((tx) => [payoutKey(tx.symbol, tx.reinvests), tx]),
  );
  const payouts = withRecorded(book.payouts, following);
  const { answered, declined } = settledByUser(book, payouts);
  const statements = dismissals.filter(({ kind }) => kind === 'statement');

  const kept = new Set<Transaction>();
  function update<Row extends Transaction>(row: Row, figures: Partial<Row>): Row {
    const next = { ...row, ...figures };
    kept.add(row);
    if (Object.entries(figures).some(([field, value]) => row[field as keyof Row] !== value))
      result.changed.push(next);
    return next;
  }
  const events = rows.filter((tx) => movesShares(tx) && !isTrade(tx));
  const closes = new Map(
    reinvested.size > 0 ? payouts.map(({ symbol, date, close }) => [payoutKey(symbol, date), close]) : [],
  );
  function reinvestAgain(dividend: RowDraft<Answer>): Trade | undefined {
    const key = payoutKey(dividend.symbol, dividend.exDate);
    const buy = reinvested.get(key);
    const next =
      buy && !kept.has(buy) && reinvestment(dividend, figureOf(buy.price, closes.get(key))!, events);
    if (!next) return undefined;
    const { qty, date, price, marketPrice, marketDay } = next;
    return update(buy, { qty, date, price, marketPrice, marketDay });
  }

  // The buy that reinvests a dividend which the user has edited takes its place right after it.
  const given = rows.flatMap((tx): Transaction[] => {
    const buy = isAnswer(tx) && !isFollowing(tx) && reinvestAgain(tx);
    return buy ? [tx, buy] : isReinvestment(tx) ? [] : [tx];
  });
  followShares(given, payouts, (payout, held) => {
    const { symbol, date, close } = payout;
    if (held === 0n || answered.has(payout)) return;
    const recorded = following.get(payoutKey(symbol, date));
    const rate = figureOf(recorded?.perShare, payout.perShare);
    const row = rate && earnedBy(held, symbol, date, rate, currency);
    if (!row) return;
    if (recorded)
      return reinvestAgain(update(recorded, { amount: row.amount, shares: row.shares, perShare: rate }));
    if (statements.some((statement) => date >= statement.date && date <= (statement.until ?? statement.date)))
      return;

    const isRecorded = setting === 'cash' || (setting === 'reinvest' && close !== undefined);
    if (!isRecorded || declined.has(payout))
      return void result.due.push({ row, declined: declined.has(payout) });
    const buy = setting === 'reinvest' && close ? reinvestment(row, close, events) : undefined;
    result.added.push(row, ...(buy ? [buy] : []));
    return buy;
  });
  result.removed = rows.filter((tx) => (isFollowing(tx) || isReinvestment(tx)) && !kept.has(tx));
  return result;
}
