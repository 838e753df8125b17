import { addDays, weekdaysBetween } from '@stock-research/market/day';
import { isWithinTradingDays } from './tradingDays';

function closedWeekdays(year: number, currency = 'USD') {
  const days = Array.from({ length: 366 }, (_, index) => addDays(`${year}-01-01`, index));
  return days
    .filter((day) => day.startsWith(String(year)) && weekdaysBetween(addDays(day, -1), day) === 1)
    .filter((day) => isWithinTradingDays(addDays(day, -1), day, 0, currency))
    .map((day) => day.slice(5))
    .join(' ');
}

test.each([
  [2021, '01-01 01-18 02-15 04-02 05-31 07-05 09-06 11-25 12-24'],
  [2022, '01-17 02-21 04-15 05-30 06-20 07-04 09-05 11-24 12-26'],
  [2025, '01-01 01-09 01-20 02-17 04-18 05-26 06-19 07-04 09-01 11-27 12-25'],
])('New York is closed on these weekdays of %d', (year, days) => {
  expect(closedWeekdays(year)).toBe(days);
});

test('other markets do not keep American holidays', () => {
  expect(closedWeekdays(2024, 'EUR')).toBe('01-01 03-29 12-25');
});

test('five trading days over Christmas and New Year are seven weekdays', () => {
  const within = (to: string) => isWithinTradingDays('2024-12-24', to, 5, 'USD');
  expect(['2025-01-02', '2025-01-03'].map(within)).toEqual([true, false]);
});
