import { type ReactElement, useMemo, useState } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { Segments } from '@/components/ui/Chips';
import { Blank } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import type { Target } from '@/lib/records/target';
import { periodsOf } from '@/lib/tracker/log';
import { buildTimeline, NO_FILTER } from '@/lib/tracker/timeline';
import type { Revision } from '@/lib/tracker/versions';
import { useRecords } from '@/store/records';
import { StrategyGone } from '../StrategyGone';
import { t as tracker } from '../strings';
import { useTarget } from '../useTarget';
import { Overview } from './Overview';
import { PeriodReviews } from './PeriodReviews';
import { StrategyMenu } from './StrategyMenu';
import { t } from './strings';
import { TimelineFilters } from './TimelineFilters';
import { type RowContext, TimelineItem } from './TimelineItem';
import { VersionSheet } from './VersionSheet';

const VIEWS = ['overview', 'timeline', 'review'] as const;

export function StrategyScreen({ route: { params } }: ScreenProps<'Strategy'>): ReactElement {
  const target = useTarget(params.id);
  return target ? <StrategyPage key={target.id} target={target} /> : <StrategyGone />;
}

function StrategyPage({ target }: { target: Target }): ReactElement {
  const go = useGo();
  const entries = useRecords((records) => records.trackerEntries);
  const currency = useRecords((records) => records.settings.baseCurrency);
  const [view, setView] = useState<(typeof VIEWS)[number]>('overview');
  const [filter, setFilter] = useState(NO_FILTER);
  const [menuOpen, setMenuOpen] = useState(false);
  const [revision, setRevision] = useState<Revision | null>(null);

  const periods = useMemo(() => periodsOf(target, entries), [target, entries]);
  const onTimeline = view === 'timeline';
  const timeline = useMemo(
    () => buildTimeline(onTimeline ? periods : [], filter),
    [onTimeline, periods, filter],
  );
  const hasEvents = periods.some((period) => period.events.length > 0);

  const context: RowContext = {
    target,
    currency,
    onOpen(event) {
      if (event.type === 'weights') setRevision(event);
      else go.navigate('TrackerEntry', { targetId: target.id, editId: event.id });
    },
  };
  const addEntry = (): void => go.navigate('TrackerEntry', { targetId: target.id });

  const header = (
    <>
      <Segments
        label={t('view')}
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={setView}
      />
      {view === 'overview' && <Overview periods={periods} context={context} />}
      {onTimeline && hasEvents && (
        <TimelineFilters filter={filter} matches={timeline.shown} onChange={setFilter} />
      )}
      {view === 'review' && <PeriodReviews target={target} periods={periods} currency={currency} />}
    </>
  );
  const emptyTimeline = hasEvents ? (
    <Blank
      icon="search"
      title={t('noMatchTitle')}
      message={t('noMatchMessage')}
      action={{ label: t('clearFilters'), onPress: () => setFilter(NO_FILTER) }}
    />
  ) : (
    <Blank
      icon="book"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('firstEntry'), onPress: addEntry }}
    />
  );

  return (
    <>
      <ListScreen
        title={target.name}
        actions={[
          {
            icon: 'pencil',
            label: tracker('editStrategy'),
            onPress: () => go.navigate('StrategyEditor', { id: target.id }),
          },
          { icon: 'ellipsis-v', label: tracker('strategyActions'), onPress: () => setMenuOpen(true) },
        ]}
        add={{ label: t('addEntry'), onPress: addEntry }}
        header={header}
        items={timeline.rows}
        keyOf={(row) => row.key}
        kindOf={(row) => row.kind}
        renderItem={(row) => <TimelineItem row={row} context={context} />}
        empty={onTimeline ? emptyTimeline : undefined}
      />
      {menuOpen && <StrategyMenu target={target} periods={periods} onClose={() => setMenuOpen(false)} />}
      {revision && <VersionSheet target={target} index={revision.index} onClose={() => setRevision(null)} />}
    </>
  );
}
