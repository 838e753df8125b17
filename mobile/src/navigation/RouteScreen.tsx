import type { ReactElement, ReactNode } from 'react';
import { CrashBoundary } from '@/components/screens/CrashBoundary';
import { Screen } from '@/components/screens/Screen';
import { SheetScreen } from '@/components/screens/SheetScreen';
import { Failure, Skeleton } from '@/components/ui/states';
import { isSheet, type PageName, type TabName } from '@/constants/routes';
import { ChartSkeleton, type PortfolioCharts } from '@/features/portfolio/charts';
import { PortfolioScreen } from '@/features/portfolio/PortfolioScreen';
import { useInExample } from '@/services/example';
import { erasures } from '@/store/preferences';
import { useLaterScreens } from './loadScreens';
import { t } from './strings';

interface Props {
  route: { name: PageName | TabName; params?: object };
}

function framed({ route }: Props, content: ReactNode): ReactElement {
  const Frame = isSheet(route.name) ? SheetScreen : Screen;
  return <Frame title={t('app')}>{content}</Frame>;
}

function NotLoaded({ onRetry }: { onRetry: () => void }): ReactElement {
  return <Failure title={t('notLoaded')} message={t('notLoadedHelp')} onRetry={onRetry} />;
}

const CHARTS: PortfolioCharts = {
  ValueChart: function ValueChart(props) {
    const { table, retry } = useLaterScreens(true);
    return table?.ValueChart(props) ?? (retry ? <NotLoaded onRetry={retry} /> : <ChartSkeleton />);
  },
  AllocationRing: function AllocationRing(props) {
    return useLaterScreens(true).table?.AllocationRing(props);
  },
};

/** The portfolio opens first, so it alone does not wait for the later screens. */
function Content(props: Props): ReactElement {
  const { name } = props.route;
  const { table, retry } = useLaterScreens(name !== 'Portfolio');
  if (name === 'Portfolio') return <PortfolioScreen charts={CHARTS} />;
  if (table) return (table[name] as (props: Props) => ReactElement)(props);
  return framed(props, retry ? <NotLoaded onRetry={retry} /> : <Skeleton />);
}

/** Draws the screen of any route. It starts afresh after "Delete all data" and with the example, without what was typed in it. */
export function RouteScreen({ route }: Props): ReactElement {
  return (
    <CrashBoundary
      key={`${erasures.useValue()} ${useInExample()}`}
      frame={(failure) => framed({ route }, failure)}
    >
      <Content route={route} />
    </CrashBoundary>
  );
}
