import type { ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';

export function PortfolioScreen(): ReactElement {
  return <Screen title="Portfolio">{null}</Screen>;
}
