import { type Day, daysBetween } from '@stock-research/market/day';
import { type ReactElement, useMemo } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Blank } from '@/components/ui/states';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import type { Target } from '@/lib/records/target';
import { periodsOf } from '@/lib/tracker/log';
import { groupByTarget } from '@/lib/tracker/sequence';
import { type Standing, standingOf } from '@/lib/tracker/state';
import { useRecords } from '@/store/records';
import { t } from './strings';
import { bandVerdict, counted, percentText, STATE_LOOK, weightsLine } from './wording';

export function TrackerScreen(): ReactElement {
  const go = useGo();
  const today = useToday();
  const targets = useRecords((records) => records.targets);
  const entries = useRecords((records) => records.trackerEntries);
  const strategies = useMemo(() => {
    const logs = groupByTarget(entries);
    return targets
      .map((target) => ({ target, standing: standingOf(periodsOf(target, logs.get(target.id) ?? [])) }))
      .sort((a, b) => a.target.name.localeCompare(b.target.name));
  }, [targets, entries]);

  const create = { label: t('newStrategy'), onPress: () => go.navigate('StrategyEditor') };
  const hasStrategies = strategies.length > 0;
  return (
    <ListScreen
      title={t('title')}
      add={hasStrategies ? create : undefined}
      header={hasStrategies && <Notice icon="book" message={t('recordsOnly')} />}
      items={strategies}
      keyOf={({ target }) => target.id}
      renderItem={(strategy) => <StrategyRow {...strategy} today={today} />}
      empty={<Blank icon="bullseye" title={t('emptyTitle')} message={t('emptyMessage')} action={create} />}
    />
  );
}

function lastEntryLine({ lastEntryDate }: Standing, today: Day): string {
  if (lastEntryDate === null) return t('noEntries');
  const days = daysBetween(lastEntryDate, today);
  return days > 0 ? t('lastEntry', counted(days)) : t('lastEntryToday');
}

function StrategyRow(props: { target: Target; standing: Standing; today: Day }): ReactElement {
  const { target, standing, today } = props;
  const go = useGo();
  const { icon, tone } = STATE_LOOK[standing.state];
  const drift = standing.latestDrift?.driftPct;
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={target.name}
      badge={<Badge label={t(standing.state)} tone={tone} />}
      detail={`${lastEntryLine(standing, today)}\n${weightsLine(target)}`}
      detailLines={3}
      value={drift === undefined ? '–' : percentText(drift)}
      valueTone={drift === undefined ? 'quiet' : bandVerdict(drift, target)?.tone}
      subvalue={t(drift === undefined ? 'noReading' : 'driftUnit')}
      onPress={() => go.navigate('Strategy', { id: target.id })}
    />
  );
}
