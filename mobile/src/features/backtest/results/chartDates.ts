import type { Day } from '@stock-research/market/day';
import { format } from '@/services/locale';

const MOST_DAYS_WITH_DATES = 260;

/** How a chart of trading days names them, under it and in its floating card. */
export function chartDates(
  days: readonly Day[],
): Record<'titleAt' | 'formatPosition', (day: number) => string> {
  const style = days.length > MOST_DAYS_WITH_DATES ? 'monthYear' : 'medium';
  return { titleAt: (day) => format.day(days[day]!), formatPosition: (day) => format.day(days[day]!, style) };
}
