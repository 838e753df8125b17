import { addDays, type Day } from '@stock-research/market/day';
import type { Bar, History, Quote, Timeframe } from '@stock-research/market/schemas';
import { barsReply, changeFrom, historyReply, isIntraday, lastYearsSplits } from '../../prices/replies';
import { appendBar, barAt, emptySeries, type DailyPrices } from '../../prices/series';
import { listingOf, type Company } from './companies';
import { barOfMinutes, intradayBars, minutePrices } from './intraday';
import { SESSION_MINUTES, type Session } from './session';

/** One company at one moment. `daily` holds the whole of the day in progress, which must not show yet. */
export interface Moment {
  company: Company;
  daily: DailyPrices;
  session: Session;
}

function dayBarSoFar({ company, daily, session }: Moment): Bar {
  const wholeDay = barAt(daily, daily.times.length - 1);
  if (session.state !== 'open') return wholeDay;
  return barOfMinutes(wholeDay.t, wholeDay, minutePrices(company.symbol, wholeDay), 0, session.minutesTraded);
}

export function quoteAt(moment: Moment): Quote {
  const { company, daily, session } = moment;
  const bar = dayBarSoFar(moment);
  return {
    ...listingOf(company),
    price: bar.c,
    ...changeFrom(daily.close.at(-2) ?? bar.o, bar.c),
    asOf: session.asOf,
    dayHigh: bar.h,
    dayLow: bar.l,
    volume: bar.v,
    marketState: session.state,
    exchangeDate: session.day,
    splits: lastYearsSplits(daily.splits, session.day),
  };
}

export function historyAt({ company, daily, session }: Moment, from?: Day, to?: Day): History {
  const lastClosed = session.state === 'open' ? addDays(session.day, -1) : session.day;
  return historyReply(listingOf(company), daily, from, to && to < lastClosed ? to : lastClosed);
}

export function barsAt(moment: Moment, timeframe: Timeframe, leadIn = 0): Bar[] {
  const { company, daily, session } = moment;
  if (!isIntraday(timeframe))
    return [...barsReply(daily, timeframe, leadIn).slice(0, -1), dayBarSoFar(moment)];

  const minutesPerBar = timeframe === '1D' ? 1 : 5;
  const daysNeeded = 5 + Math.ceil((leadIn * minutesPerBar) / SESSION_MINUTES);
  const series = emptySeries();
  for (let index = Math.max(0, daily.times.length - daysNeeded); index < daily.times.length; index++) {
    const day = barAt(daily, index);
    const minutesTraded = day.t === session.day ? session.minutesTraded : SESSION_MINUTES;
    for (const bar of intradayBars(company.symbol, day, minutesPerBar, minutesTraded)) appendBar(series, bar);
  }
  return barsReply(series, timeframe, leadIn);
}
