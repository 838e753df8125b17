import type { Day } from '@stock-research/market/day';
import type { StrategyPeriod } from '@/lib/tracker/log';
import type { RowContext } from './TimelineItem';
import type { StrategyDays } from './useStrategyDays';

/** What each view of a strategy's page is given. */
export interface ViewProps extends RowContext {
  periods: readonly StrategyPeriod[];
  days: StrategyDays;
  today: Day;
  /** Opens the version at `index`, or a new one. */
  onEditVersion: (index?: number) => void;
}
