import { addDays, type Day, weekdaysBetween } from '../../market/src/day';

interface PriceFile {
  from?: Day;
  /** Closes that differ from the usual one, by day. */
  closes?: Record<Day, number>;
  /** Split factors by day. With it the file can report splits, even if there are none. */
  splits?: Record<Day, number>;
}

/** The same split-adjusted close on every weekday from 2 January, or `from`, to 28 June 2024. */
export function flatPriceFile(
  close: number,
  { from = '2024-01-02', closes = {}, splits }: PriceFile = {},
): string {
  const lines = [splits ? 'Date,Close,Stock Splits' : 'Date,Close'];
  for (let day = from; day <= '2024-06-28'; day = addDays(day, 1)) {
    if (weekdaysBetween(addDays(day, -1), day) === 0) continue;
    lines.push([day, closes[day] ?? close, ...(splits ? [splits[day] ?? 0] : [])].join(','));
  }
  return lines.join('\n');
}
