import { addDays, type Day } from '@stock-research/market/day';
import type { Quote } from '@stock-research/market/schemas';
import {
  CLOSING_MINUTE,
  newYorkClock,
  newYorkHoursBehind,
  OPENING_MINUTE,
  weekdayOf,
} from '../../prices/calendar';

export const SESSION_MINUTES = CLOSING_MINUTE - OPENING_MINUTE;
const PRE_MARKET_MINUTE = 4 * 60;
const POST_MARKET_END_MINUTE = 20 * 60;
const HOLIDAYS = new Set(['01-01', '07-04', '12-25']);
const MS_PER_HOUR = 3_600_000;

/** Where the sample exchange, which keeps New York's hours, stands at one moment. */
export interface Session {
  /** The exchange's calendar day, trading or not. */
  today: Day;
  minuteOfDay: number;
  /** The trading day in progress, or else the last one. */
  day: Day;
  minutesTraded: number;
  state: Quote['marketState'];
  asOf: string;
}

export function isTradingDay(day: Day): boolean {
  return weekdayOf(day) < 5 && !HOLIDAYS.has(day.slice(5));
}

function tradingDayBefore(day: Day): Day {
  const previous = addDays(day, -1);
  return isTradingDay(previous) ? previous : tradingDayBefore(previous);
}

function stateAt(minuteOfDay: number): Session['state'] {
  if (minuteOfDay < PRE_MARKET_MINUTE || minuteOfDay >= POST_MARKET_END_MINUTE) return 'closed';
  if (minuteOfDay < OPENING_MINUTE) return 'pre';
  return minuteOfDay < CLOSING_MINUTE ? 'open' : 'post';
}

export function sessionAt(now: number): Session {
  const roughDay = new Date(now - 5 * MS_PER_HOUR).toISOString().slice(0, 10);
  const wallClock = new Date(now - newYorkHoursBehind(roughDay) * MS_PER_HOUR);
  const today = wallClock.toISOString().slice(0, 10);
  const minuteOfDay = wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
  const state = isTradingDay(today) ? stateAt(minuteOfDay) : 'closed';
  const day = isTradingDay(today) && minuteOfDay >= OPENING_MINUTE ? today : tradingDayBefore(today);
  const minutesTraded = state === 'open' ? minuteOfDay - OPENING_MINUTE : SESSION_MINUTES;
  const asOf = newYorkClock(day)(OPENING_MINUTE + minutesTraded);
  return { today, minuteOfDay, day, minutesTraded, state, asOf };
}
