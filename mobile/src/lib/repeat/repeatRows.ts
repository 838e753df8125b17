import { addDays, type Day, earliest, indexOnOrAfter } from '@stock-research/market/day';
import type { History } from '@stock-research/market/schemas';
import { Decimal, roundMoney, sum } from '../money';
import { closeFills, type FillResult, type NoFill } from '../order/fill';
import type { OrderContext } from '../order/plan';
import { totalsOf } from '../order/review';
import { sizeByAmount } from '../order/shortcuts';
import type { RowDraft } from '../records/collections';
import type { Repeat } from '../records/repeat';
import type { Trade } from '../records/transaction';
import { symbolBook } from '../splits/symbolBook';
import { isWithinTradingDays, MAX_CARRIED_DAYS } from '../tradingDays';
import { datesOf } from './schedule';

export const MAX_REPEAT_ROWS = 10_000;

export type RepeatProblem =
  | { code: 'noFill'; symbol: string; reason: NoFill }
  /** No close on this date or in the five trading days after it, though there are later ones. */
  | { code: 'gap'; symbol: string; day: Day }
  | { code: 'underFee'; symbol: string }
  | { code: 'tooManyRows' };

export interface RepeatRows {
  ok: true;
  /** Oldest first, each day's deposit before its buys. */
  rows: RowDraft[];
  /** The first date that the rows do not cover. */
  next: Day;
  /** Dates at the end of the range whose closes are not in yet. */
  waiting: number;
  /** Trades left out because their amount is less than one share. */
  underOneShare: number;
  /** Symbols whose later splits could not be undone in some price. */
  inTodaysShares: string[];
}

export type RepeatResult = RepeatRows | { ok: false; problem: RepeatProblem };

interface Asset {
  symbol: string;
  history: History;
  /** Its part of the amount. */
  amount: Decimal;
  fillOn(day: Day): FillResult;
}

type Context = Pick<OrderContext, 'records' | 'ledger' | 'factsOf' | 'newId' | 'today' | 'sample'>;

/** Rounds the running total instead of each part, so that the parts add up to `amount` exactly. */
function spread(amount: string, weights: Decimal[], currency: string): Decimal[] {
  const whole = sum(weights);
  const upTo = (count: number): Decimal =>
    roundMoney(sum(weights.slice(0, count)).times(amount).div(whole), currency);
  return weights.map((_, index) => upTo(index + 1).minus(upTo(index)));
}

function assetsOf(repeat: Repeat, { records, ledger, factsOf, sample }: Context): Asset[] | RepeatProblem {
  const { currency } = ledger;
  const items = repeat.items.filter(({ weightPct }) => Number(weightPct) > 0);
  const weights = items.map(({ weightPct }) => new Decimal(weightPct));
  const amounts = spread(repeat.size, weights, currency);
  const assets: Asset[] = [];
  for (const [index, { symbol }] of items.entries()) {
    const { history, quote } = factsOf(symbol);
    if (!history?.dates.length) return { code: 'noFill', symbol, reason: { code: 'noHistory' } };
    const fillOn = closeFills(history, symbolBook(records, symbol), { currency, sample, quote });
    assets.push({ symbol, history, amount: amounts[index]!, fillOn });
  }
  return assets;
}

/** The first day from `due` on with a close of every asset; undefined while one of them is still to come. */
function tradingDayFor(due: Day, assets: readonly Asset[]): Day | RepeatProblem | undefined {
  let day = due;
  for (let agreed = 0, turn = 0; agreed < assets.length; turn++) {
    const { symbol, history } = assets[turn % assets.length]!;
    const at = indexOnOrAfter(history.dates, day);
    const own = history.dates[at];
    if (own === undefined) return undefined;
    if (!isWithinTradingDays(due, own, MAX_CARRIED_DAYS, history.currency)) {
      if (at > 0) return { code: 'gap', symbol, day: due };
      return { code: 'noFill', symbol, reason: { code: 'beforeHistory', firstDay: own } };
    }
    agreed = own === day ? agreed + 1 : 1;
    day = own;
  }
  return day;
}

/** The last day on which all of these have a final close. */
export function lastCommonClose(histories: readonly History[], today: Day): Day {
  return earliest(addDays(today, -1), ...histories.flatMap(({ dates }) => dates.at(-1) ?? []));
}

/** The ordinary transactions that a repeat comes to, from its `next` date up to `until`. Each is at a close, as traded. */
export function repeatRows(repeat: Repeat, until: Day, context: Context): RepeatResult {
  const { type, sizedBy, size, fee, fractional } = repeat;
  const { currency } = context.ledger;
  const assets = assetsOf(repeat, context);
  if (!Array.isArray(assets)) return { ok: false, problem: assets };
  const deposits = repeat.deposits && type === 'buy';
  const { due, after } = datesOf(repeat, until);
  if (due.length * (assets.length + Number(deposits)) > MAX_REPEAT_ROWS) {
    return { ok: false, problem: { code: 'tooManyRows' } };
  }

  const run = context.newId();
  let made = 0;
  const rows: RowDraft[] = [];
  const adjusted = new Set<string>();
  let [done, underOneShare] = [0, 0];
  for (; done < due.length; done++) {
    const date = tradingDayFor(due[done]!, assets);
    if (typeof date === 'object') return { ok: false, problem: date };
    if (date === undefined || date >= context.today) break;

    const trades: RowDraft<Trade>[] = [];
    for (const { symbol, amount, fillOn } of assets) {
      const filled = fillOn(date);
      if (!filled.ok) return { ok: false, problem: { code: 'noFill', symbol, reason: filled.reason } };
      const { fields, inTodaysShares } = filled.fill;
      if (inTodaysShares) adjusted.add(symbol);
      const sizing =
        sizedBy === 'qty'
          ? ({ ok: true, qty: size } as const)
          : sizeByAmount({ type, price: fields.price, fee }, amount, fractional, currency);
      if (sizing.ok)
        trades.push({ id: `${run}-${made++}`, date, type, symbol, qty: sizing.qty, fee, ...fields });
      else if (sizing.code === 'underFee') return { ok: false, problem: { code: 'underFee', symbol } };
      else underOneShare += 1;
    }
    if (deposits) {
      const amount = sizedBy === 'qty' ? totalsOf(trades[0]!, currency).total : size;
      rows.push({ id: `${run}-${made++}`, date, type: 'deposit', amount: amount.toString() });
    }
    rows.push(...trades);
  }
  const waiting = due.length - done;
  return { ok: true, rows, next: due[done] ?? after, waiting, underOneShare, inTodaysShares: [...adjusted] };
}
