import type { ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Blank } from '@/components/ui/states';
import { useGo } from '@/hooks/useGo';
import { t } from './strings';

export function StrategyGone(): ReactElement {
  const go = useGo();
  const action = { label: t('openTracker'), onPress: () => go.popTo('Tabs', { screen: 'Tracker' }) };
  return (
    <Screen title={t('title')}>
      <Blank icon="question" title={t('goneTitle')} message={t('goneMessage')} action={action} />
    </Screen>
  );
}
