import { type ReactElement, useMemo, useState } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { Segments } from '@/components/ui/Chips';
import { Blank } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import type { Target } from '@/lib/records/target';
import { periodsOf } from '@/lib/tracker/log';
import { buildTimeline, NO_FILTER } from '@/lib/tracker/timeline';
import { useRecords } from '@/store/records';
import { StrategyGone } from '../StrategyGone';
import { t as tracker } from '../strings';
import { useTarget } from '../useTarget';
import { DriftView } from './DriftView';
import { Overview } from './Overview';
import { PeriodReviews } from './PeriodReviews';
import { StrategyMenu } from './StrategyMenu';
import { t } from './strings';
import { TimelineFilters } from './TimelineFilters';
import { TimelineItem } from './TimelineItem';
import { useStrategyDays } from './useStrategyDays';
import { VersionSheet } from './VersionSheet';
import type { ViewProps } from './view';

const VIEWS = ['overview', 'drift', 'timeline', 'review'] as const;

export function StrategyScreen({ route: { params } }: ScreenProps<'Strategy'>): ReactElement {
  const target = useTarget(params.id);
  return target ? <StrategyPage key={target.id} target={target} /> : <StrategyGone />;
}

function StrategyPage({ target }: { target: Target }): ReactElement {
  const go = useGo();
  const entries = useRecords((records) => records.trackerEntries);
  const today = useToday();
  const days = useStrategyDays(target);
  const [view, setView] = useState<(typeof VIEWS)[number]>('overview');
  const [filter, setFilter] = useState(NO_FILTER);
  const [menuOpen, setMenuOpen] = useState(false);
  const [version, setVersion] = useState<{ index?: number } | null>(null);

  const periods = useMemo(() => periodsOf(target, entries), [target, entries]);
  const onTimeline = view === 'timeline';
  const timeline = useMemo(
    () => buildTimeline(onTimeline ? periods : [], filter),
    [onTimeline, periods, filter],
  );
  const hasEvents = periods.some((period) => period.events.length > 0);

  const context: ViewProps = {
    target,
    periods,
    days,
    today,
    onEditVersion: (index) => setVersion({ index }),
    onOpen(event) {
      if (event.type === 'weights') setVersion(event);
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
      {!onTimeline && days.portfolio.ledger.rows.length > 0 && <MarketNotice results={days.results} />}
      {!onTimeline && <SplitQuestions questions={days.questions} />}
      {view === 'overview' && <Overview {...context} />}
      {view === 'drift' && <DriftView {...context} />}
      {onTimeline && hasEvents && (
        <TimelineFilters filter={filter} matches={timeline.shown} onChange={setFilter} />
      )}
      {view === 'review' && <PeriodReviews {...context} />}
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
      {menuOpen && <StrategyMenu {...context} onClose={() => setMenuOpen(false)} />}
      {version && <VersionSheet target={target} index={version.index} onClose={() => setVersion(null)} />}
    </>
  );
}
