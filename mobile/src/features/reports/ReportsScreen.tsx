import type { ReactElement } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { IconButton } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Blank } from '@/components/ui/states';
import { useGo } from '@/hooks/useGo';
import { useRecords } from '@/store/records';
import { type Reportables, describeSaved } from '@/kits/analysis/analysis';
import { removeReport } from './removeReport';
import { t } from './strings';

export function ReportsScreen({ reportables }: { reportables: Reportables }): ReactElement {
  const go = useGo();
  const reports = useRecords((records) => records.reports);
  return (
    <ListScreen
      narrow
      title={t('title')}
      items={[...reports].sort((a, b) => b.createdAt.localeCompare(a.createdAt))}
      keyOf={(report) => report.id}
      renderItem={(report) => (
        <ListRow
          icon={reportables[report.kind].icon}
          title={report.name}
          detail={describeSaved(reportables[report.kind], report.createdAt)}
          onPress={() => go.navigate('Report', { id: report.id })}
          trailing={
            <IconButton
              icon="trash-o"
              tone="quiet"
              label={t('deleteNamed', { name: report.name })}
              onPress={() => void removeReport(report)}
            />
          }
        />
      )}
      empty={
        <Blank
          icon="file-text-o"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('startBacktest'), onPress: () => go.navigate('Backtest') }}
        />
      }
    />
  );
}
