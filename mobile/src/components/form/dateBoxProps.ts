import type { Day } from '@stock-research/market/day';
import type { Labelled } from './Field';

export interface DateBoxProps extends Labelled {
  /** Empty while no date is chosen. */
  value: Day;
  onChange: (day: Day) => void;
  latest?: Day;
}
