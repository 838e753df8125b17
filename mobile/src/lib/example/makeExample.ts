import type { Day } from '@stock-research/market/day';
import { shiftMonths } from '../calendar';
import { sizeOrder } from '../order/shortcuts';
import { planRebalance } from '../rebalance/plan';
import type { Records } from '../records/collections';
import { nextSeq } from '../records/fields';
import type { Repeat } from '../records/repeat';
import type { Target } from '../records/target';
import type { Trade } from '../records/transaction';
import { repeatRows } from '../repeat/repeatRows';
import type { Sliced } from '../slices';
import { closeOn } from '../splits/closeOn';
import { portfolioOn } from '../tracker/prices';
import { copyTrade } from '../tracker/source';
import { type Cast, castOf } from './cast';
import { Diary } from './diary';
import { researchRecords } from './research';
import { FEE, type Given, OPENING_MONTHS, type Story } from './story';

/** By the number of assets. */
const WEIGHTS: Record<number, number[]> = {
  2: [60, 40],
  3: [50, 30, 20],
  4: [45, 25, 20, 10],
  5: [45, 20, 15, 10, 10],
};
const LEAST_SAVING = 500;
const OUTSIDER_MONTHS = 6;
/** Counted in months from the start. */
const PAUSE = { from: 28, until: 32 };
const OUTSIDER = { bought: 38, sold: 45 };

/** For each month, its first day on which every symbol has a price, if there is one. */
function monthlyDays(cast: Cast): (Day | undefined)[] {
  const priced = cast.core[0]!.dates.filter(
    (day) => day >= cast.start && day <= cast.end && castOf(cast).every((history) => closeOn(history, day)),
  );
  const byMonth = new Map(priced.reverse().map((day) => [day.slice(0, 7), day]));
  const days: (Day | undefined)[] = [];
  for (let first = `${cast.start.slice(0, 7)}-01`; first <= cast.end; first = shiftMonths(first, 1)) {
    days.push(byMonth.get(first.slice(0, 7)));
  }
  return days;
}

/** A round sum that is not dwarfed by the price of one share, whatever the currency. */
function monthlySaving(diary: Diary, date: Day): number {
  const dearest = Math.max(...[...diary.pricedOn(date).prices.values()].map(Number));
  return LEAST_SAVING * 10 ** Math.max(0, Math.ceil(Math.log10(dearest / (2 * LEAST_SAVING))));
}

function buyWithCash({ diary }: Story, symbol: string, date: Day, note: string): void {
  const terms = { type: 'buy', symbol, date, fee: FEE } as const;
  const order = { ...terms, id: 'unsized', seq: nextSeq(diary.records.transactions) };
  const sizing = sizeOrder(diary.ledger, { ...order, price: diary.priceOn(symbol, date)!.price }, 100, false);
  if (sizing.ok) diary.trade({ ...terms, qty: sizing.qty, note });
}

/** A repeated order for as many shares of the largest holding as the saving bought at the start. */
function saveMonthly({ diary, target, saving, say }: Story, date: Day): void {
  const { symbol } = target.items[0]!;
  const shares = Math.round(saving / Number(diary.priceOn(symbol, target.startDate)!.price));
  const repeat: Repeat = {
    ...{ id: 'example-repeat', type: 'buy', items: [{ symbol, weightPct: '100' }], period: 'monthly' },
    ...{ sizedBy: 'qty', size: String(Math.max(1, shares)), fee: FEE, fractional: false, deposits: true },
    ...{ anchor: date, next: date },
  };
  const result = repeatRows(repeat, date, diary.context);
  if (!result.ok) return;
  diary.record(...result.rows.map((row) => ({ ...row, note: say('saving') })));
  diary.save({ put: { repeats: [{ ...repeat, next: result.next }] } });
}

function rebalance({ diary, target }: Story, date: Day, note: string): void {
  const params = { constraint: 'none' as const, fee: FEE, adjustments: [] };
  for (const { type, symbol, qty } of planRebalance(diary.pricedOn(date), target.items, params)!.trades) {
    logTrade(diary, target, diary.trade({ type, symbol, qty, date, fee: FEE, note }));
  }
}

function logTrade(diary: Diary, target: Target, trade: Trade): void {
  diary.log(target, { type: 'trade', text: '', ...copyTrade(trade, diary.ledger.currency) });
}

function open(story: Story, date: Day): void {
  const { diary, target, saving, say } = story;
  diary.record({ type: 'deposit', date, amount: String(OPENING_MONTHS * saving), note: say('opening') });
  diary.log(target, { type: 'observation', date, text: say('plan') });
  rebalance(story, date, say('opening'));
  diary.logDrift(target, date, '');
}

function tradeOutsider(story: Story, month: number, date: Day): void {
  const { diary, cast, saving, say } = story;
  const symbol = cast.outsider?.symbol;
  const note = say('outsider');
  if (symbol && month === OUTSIDER.bought) {
    diary.record({ type: 'deposit', date, amount: String(OUTSIDER_MONTHS * saving), note });
    buyWithCash(story, symbol, date, note);
  }
  const held = portfolioOn(diary.ledger, date).holdings.find((holding) => holding.symbol === symbol);
  if (held && month === OUTSIDER.sold) {
    diary.trade({ type: 'sell', symbol: held.symbol, qty: held.qty.toString(), date, fee: FEE, note });
  }
}

function liveMonth(story: Story, month: number, date: Day, isEnding: boolean): void {
  const { diary, target, say } = story;
  const isPaused = diary.records.trackerEntries.at(-1)?.type === 'pause';
  if (month >= PAUSE.from && month < PAUSE.until) {
    return isPaused ? undefined : diary.log(target, { type: 'pause', date, text: say('pause') });
  }
  if (isPaused) diary.log(target, { type: 'resume', date, text: say('resume') });
  // The last year is left to drift, so that there is something to rebalance.
  if (month % 12 === 0 && !isEnding) {
    diary.logDrift(target, date, say('beforeRebalancing'));
    diary.record({ type: 'deposit', date, amount: String(story.saving), note: say('saving') });
    rebalance(story, date, say('rebalancing'));
    return diary.logDrift(target, date, say('afterRebalancing'));
  }
  saveMonthly(story, date);
  tradeOutsider(story, month, date);
  if (month % 6 === 0) diary.logDrift(target, date, say('checkUp'));
}

/** An investor who saves every month and rebalances every year. Undefined where the cast has no day in common. */
export function* makeExample(cast: Cast, given: Given): Sliced<Records | undefined> {
  const { today, sample, now, settings, say } = given;
  const days = monthlyDays(cast);
  const startDate = days.find(Boolean);
  if (!startDate) return undefined;

  const histories = new Map(castOf(cast).map((history) => [history.symbol, history]));
  const ownSettings = { ...settings, baseCurrency: cast.currency, dividends: 'cash' } as const;
  const diary = new Diary({ histories, today, sample }, ownSettings);
  const weights = WEIGHTS[cast.core.length]!;
  const target: Target = {
    id: 'example-strategy',
    name: say('strategy'),
    items: cast.core.map(({ symbol }, index) => ({ symbol, weightPct: String(weights[index]) })),
    createdAt: now,
    startDate,
    tolerancePct: '5',
    earlierVersions: [],
  };
  const story = { ...given, cast, diary, target, saving: monthlySaving(diary, startDate) };
  diary.save(researchRecords(story));

  for (const [month, date] of days.entries()) {
    if (date === startDate) open(story, date);
    else if (date) liveMonth(story, month, date, month >= days.length - 2);
    yield month / days.length;
  }
  return diary.records;
}
