import { createElement, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { CrashBoundary } from '@/components/screens/CrashBoundary';
import { Screen } from '@/components/screens/Screen';
import { SheetScreen } from '@/components/screens/SheetScreen';
import { Failure, Skeleton } from '@/components/ui/states';
import type { ScreenTable } from '@/constants/routes';
import { PortfolioScreen } from '@/features/portfolio/PortfolioScreen';
import { SHEET_NAMES } from './links';
import { useLaterScreens } from './loadScreens';
import { t } from './strings';

interface Props {
  route: { name: keyof ScreenTable; params?: object };
}

function framed({ route }: Props, content: ReactNode): ReactElement {
  const Frame = SHEET_NAMES.includes(route.name) ? SheetScreen : Screen;
  return <Frame title={t('app')}>{content}</Frame>;
}

/** The portfolio opens first, so it alone does not wait for the later screens. */
function Content(props: Props): ReactElement {
  const isFirst = props.route.name === 'Portfolio';
  const { table, retry } = useLaterScreens(!isFirst);
  if (isFirst) return <PortfolioScreen />;
  const screen = table?.[props.route.name]?.();
  if (screen) return createElement(screen as ComponentType<Props>, props);
  const failure = retry && <Failure title={t('notLoaded')} message={t('notLoadedHelp')} onRetry={retry} />;
  return framed(props, failure ?? <Skeleton />);
}

/** Draws the screen of any route. */
export function RouteScreen({ route }: Props): ReactElement {
  return (
    <CrashBoundary frame={(failure) => framed({ route }, failure)}>
      <Content route={route} />
    </CrashBoundary>
  );
}
