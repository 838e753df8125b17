import type { ReactElement } from 'react';
import type { BacktestResult, Standing } from '@/lib/backtest/types';
import { shareGrid } from './grids';
import { GridTable } from './GridTable';

/** What each asset added over one stretch of the run. */
export function ShareTable(props: { label: string; result: BacktestResult; change: Standing }): ReactElement {
  const { label, result, change } = props;
  const bars = [...change.contributions].sort((a, b) => b - a);
  return <GridTable label={label} grid={shareGrid(result, change)} bars={bars} />;
}
