import { addDays, dayNumber, type Day } from '@stock-research/market/day';
import type { EconomicEvent, Ipo } from '@stock-research/market/schemas';
import { mondayOf, newYorkClock } from '../../prices/calendar';
import { randomFor } from './random';
import { isTradingDay, type Session } from './session';

const NAME_STARTS = [
  'Amber',
  'Bracken',
  'Cinder',
  'Dapple',
  'Ember',
  'Fable',
  'Gossamer',
  'Hazel',
  'Juniper',
];
const NAME_ENDS = ['quill', 'wharf', 'lark', 'loom', 'spindle', 'thorn', 'vane'];
const TRADES = [
  ['Batteries', 'Makes storage batteries for homes and small grids.'],
  ['Diagnostics', 'Develops blood tests that give a result within minutes.'],
  ['Logistics', 'Runs refrigerated warehouses and delivery fleets.'],
  ['Software', 'Sells scheduling software to clinics and schools.'],
  ['Farms', 'Grows salad crops indoors, close to large cities.'],
] as const;

/** Title, weekday, hour, importance, usual value in percent, and what it measures. */
const RELEASES = [
  ['Factory output', 0, 10, 'medium', 0.3, 'The change in what factories made, against the month before.'],
  ['Consumer prices', 1, 8.5, 'high', 2.6, 'The change in the price of a household basket over a year.'],
  ['House prices', 1, 9, 'low', 3.8, 'The change in the price of homes over a year.'],
  ['Interest rate decision', 2, 14, 'high', 3.5, 'The rate at which the central bank lends overnight.'],
  ['Retail sales', 2, 8.5, 'medium', 0.4, 'The change in what shops sold, against the month before.'],
  ['Economic growth', 3, 8.5, 'high', 2.1, 'The change in all goods and services made, at a yearly rate.'],
  ['Wage growth', 3, 10, 'low', 3.4, 'The change in average hourly pay over a year.'],
  ['Unemployment rate', 4, 8.5, 'high', 4.2, 'The share of the workforce that is looking for a job.'],
] as const;
const REGIONS = ['Sampleland', 'Exampleshire'];

export function iposInWeek(week: Day): Ipo[] {
  const listingDays = [1, 2, 3].map((weekday) => addDays(mondayOf(week), weekday)).filter(isTradingDay);
  return listingDays.map((date) => {
    const random = randomFor(`ipo ${date}`);
    const start = NAME_STARTS[Math.abs(dayNumber(date)) % NAME_STARTS.length]!;
    const end = random.pick(NAME_ENDS);
    const [trade, description] = random.pick(TRADES);
    const priceLow = Math.round(random.between(10, 38));
    return {
      id: `ipo-${date}`,
      date,
      symbol: `${start.slice(0, 3)}${end.slice(0, 2)}.ZZ`.toUpperCase(),
      name: `${start}${end} ${trade}`,
      exchange: 'Sample Exchange',
      currency: 'USD',
      priceLow,
      priceHigh: priceLow + random.pick([2, 3, 4]),
      shares: Math.round(random.between(4, 40)) * 500_000,
      description,
    };
  });
}

export function releasesInWeek(week: Day, session: Session): EconomicEvent[] {
  const monday = mondayOf(week);
  const weekNumber = Math.floor(dayNumber(monday) / 7);
  const events = RELEASES.map(([title, weekday, hour, importance, usual, description], index) => {
    const date = addDays(monday, weekday);
    const random = randomFor(`${title} ${date}`);
    const reading = (): string => `${(usual + random.between(-0.25, 0.25)).toFixed(1)}%`;
    const isOut = date < session.today || (date === session.today && hour * 60 <= session.minuteOfDay);
    return {
      id: `release-${date}-${index}`,
      date,
      at: newYorkClock(date)(hour * 60),
      title,
      region: REGIONS[Math.abs(weekNumber + index) % REGIONS.length]!,
      importance,
      previous: reading(),
      forecast: reading(),
      actual: isOut ? reading() : null,
      description,
    };
  });
  return events.sort((a, b) => a.at.localeCompare(b.at));
}
