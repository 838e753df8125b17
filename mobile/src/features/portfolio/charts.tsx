import type { ReactElement } from 'react';
import { Skeleton } from '@/components/ui/states';
import { size } from '@/constants/tokens';
import { useIsWide } from '@/hooks/useIsWide';
import type { CauseOf } from '@/kits/performance/GapNotice';
import type { Valuation } from '@/lib/ledger';
import type { DailyValues } from '@/lib/performance/dailyValues';

export interface ValueChartProps {
  /** Missing while prices are loading. */
  daily: DailyValues | null | undefined;
  causeOf: CauseOf;
}

/** The tab is handed its charts, so that the first script on the web needs no drawing code. */
export interface PortfolioCharts {
  ValueChart(props: ValueChartProps): ReactElement;
  AllocationRing(props: { valuation: Valuation }): ReactElement | undefined;
}

export function useChartHeight(): number {
  return useIsWide() ? size.chart : size.glanceChart;
}

/** As tall as the chart's card, so that the holdings stay where they are when it arrives. */
export function ChartSkeleton(): ReactElement {
  return <Skeleton rows={1} height={useChartHeight() + size.aroundChart} />;
}
