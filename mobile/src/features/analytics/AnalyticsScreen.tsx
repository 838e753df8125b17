import type { ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { usePalette } from '@/components/ui/theme';
import { seriesColor } from '@/constants/palette';
import { useGo } from '@/hooks/useGo';
import { useRecords } from '@/store/records';
import type { Analyses } from '@/kits/analysis/analysis';
import { t } from './strings';

export function AnalyticsScreen({ analyses }: { analyses: Analyses }): ReactElement {
  const go = useGo();
  const palette = usePalette();
  const setups = useRecords((records) => records.setups.length);
  const reports = useRecords((records) => records.reports.length);
  const tools = [
    {
      icon: 'line-chart',
      title: t('performance'),
      purpose: t('performanceDetail'),
      route: 'Performance',
    } as const,
    ...Object.values(analyses).map(({ icon, tool }) => ({ icon, ...tool })),
    { icon: 'calculator', title: t('tax'), purpose: t('taxDetail'), route: 'Tax' } as const,
  ];
  return (
    <Screen narrow title={t('title')}>
      <Section title={t('tools')}>
        {tools.map(({ title, purpose, icon, route }, index) => (
          <ListRow
            key={route}
            icon={icon}
            iconColor={seriesColor(palette, index)}
            title={title}
            detail={purpose}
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
