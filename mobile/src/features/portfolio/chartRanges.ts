import { type Day, dayFromNumber } from '@stock-research/market/day';
import { format } from '@/services/locale';
import { t } from './strings';

const DAYS_ON_AXIS_UP_TO = 300;

export const RANGES = ['1M', '6M', 'YTD', '1Y', '5Y', 'All'] as const;
export type Range = (typeof RANGES)[number];

export const RANGE_OPTIONS = RANGES.map((value) => ({
  value,
  label: value === 'All' ? t('allTime') : value,
}));

interface DateAxis {
  positions: number[];
  formatPosition: (position: number) => string;
  titleAt: (index: number) => string;
}

/** Points stand at their dates, since days without a price or a transaction have none. */
export function dateAxis(days: readonly Day[], positions: number[]): DateAxis {
  const style = positions.at(-1)! - positions[0]! > DAYS_ON_AXIS_UP_TO ? 'monthYear' : 'dayMonth';
  return {
    positions,
    formatPosition: (position) => format.day(dayFromNumber(position), style),
    titleAt: (index) => format.day(days[index]!),
  };
}
