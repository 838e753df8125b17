import type { ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { usePalette } from '@/components/ui/theme';
import { seriesColor } from '@/constants/palette';
import { useGo } from '@/hooks/useGo';
import { useRecords } from '@/store/records';
import { KINDS } from '../setups/kinds';
import { t } from './strings';

const TOOLS = [
  { ...KINDS.rebalance, name: 'rebalance' },
  { ...KINDS.backtest, name: 'backtest' },
  { ...KINDS.scenario, name: 'scenario' },
  { icon: 'calculator', route: 'Tax', name: 'tax' },
] as const;

export function AnalyticsScreen(): ReactElement {
  const go = useGo();
  const palette = usePalette();
  const setups = useRecords((records) => records.setups.length);
  const reports = useRecords((records) => records.reports.length);
  return (
    <Screen narrow title={t('title')}>
      <Section title={t('tools')}>
        {TOOLS.map(({ name, icon, route }, index) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={seriesColor(palette, index)}
            title={t(name)}
            detail={t(`${name}Detail`)}
            onPress={() => go.navigate(route)}
          />
        ))}
      </Section>
      <Section title={t('saved')}>
        <ListRow
          icon="bookmark-o"
          title={t('setups')}
          detail={setups > 0 ? t('setupsCount', { count: setups }) : t('setupsNone')}
          onPress={() => go.navigate('Setups')}
        />
        <ListRow
          icon="file-text-o"
          title={t('reports')}
          detail={reports > 0 ? t('reportsCount', { count: reports }) : t('reportsNone')}
          onPress={() => go.navigate('Reports')}
        />
      </Section>
    </Screen>
  );
}
