import { addDays, type Day } from '@stock-research/market/day';
import type { EconomicEvent, Ipo } from '@stock-research/market/schemas';
import type { Fact } from '@/components/ui/Facts';
import type { Glyph } from '@/components/ui/Icon';
import { localDay } from '@/lib/calendar';
import { format } from '@/services/locale';
import { t } from './strings';

/** A row of either calendar, with what its detail shows. */
export interface CalendarEntry {
  id: string;
  date: Day;
  /** Orders the entries of one day. */
  instant: number;
  icon: Glyph;
  important: boolean;
  title: string;
  detail: string;
  facts: Fact[];
  description: string;
}

function offerPrice({ priceLow, priceHigh, currency }: Ipo): string | null {
  const prices = [...new Set([priceLow, priceHigh])].filter((price) => price !== null);
  const [low, high] = prices.map((price) => format.price(price, currency));
  return low && high ? t('range', { low, high }) : (low ?? null);
}

const fact = (label: string, value: string | null): Fact =>
  value ? { label, value } : { label, value: t('notGiven'), tone: 'quiet' };
const line = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join(' · ');

export function ipoEntry(ipo: Ipo): CalendarEntry {
  const { id, date, name, symbol, exchange, shares, description } = ipo;
  return {
    id,
    date,
    instant: 0,
    icon: 'bell-o',
    important: false,
    title: name,
    detail: line(symbol, offerPrice(ipo)),
    facts: [
      fact(t('date'), format.day(date, 'long')),
      fact(t('symbol'), symbol),
      fact(t('exchange'), exchange),
      fact(t('offerPrice'), offerPrice(ipo)),
      fact(t('shares'), shares === null ? null : format.quantity(shares)),
    ],
    description,
  };
}

function economicEntry(event: EconomicEvent): CalendarEntry {
  const { id, date, at, title, region, importance, description } = event;
  const important = importance === 'high';
  return {
    id: `${date} ${id}`,
    date: at ? localDay(new Date(at)) : date,
    instant: at ? Date.parse(at) : 0,
    icon: 'globe',
    important,
    title,
    detail: line(at && format.time(at), region, important && t('highImportance')),
    facts: [
      at ? fact(t('time'), format.moment(at)) : fact(t('date'), format.day(date, 'long')),
      fact(t('region'), region),
      fact(t('importance'), t(importance)),
      fact(t('previous'), event.previous),
      fact(t('forecast'), event.forecast),
      fact(t('actual'), event.actual),
    ],
    description,
  };
}

/** The events that fall in the week as the device's clock shows them. */
export function economicEntries(events: readonly EconomicEvent[], monday: Day): CalendarEntry[] {
  const entries = new Map(events.map(economicEntry).map((entry) => [entry.id, entry]));
  return [...entries.values()].filter(({ date }) => date >= monday && date < addDays(monday, 7));
}

export function entriesByDay(entries: readonly CalendarEntry[]): [Day, CalendarEntry[]][] {
  const inOrder = [...entries].sort((a, b) => a.instant - b.instant);
  const days = [...new Set(entries.map(({ date }) => date))].sort();
  return days.map((day) => [day, inOrder.filter(({ date }) => date === day)]);
}
