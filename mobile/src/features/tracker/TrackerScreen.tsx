import { type Day, daysBetween } from '@stock-research/market/day';
import { type ReactElement, useMemo } from 'react';
import { ListScreen } from '@/components/screens/ListScreen';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Blank } from '@/components/ui/states';
import { Footnote } from '@/components/ui/Text';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { useValuation, type ValuedPortfolio } from '@/kits/valuation/useValuation';
import type { Target } from '@/lib/records/target';
import type { TrackerEntry } from '@/lib/records/trackerEntry';
import { periodsOf } from '@/lib/tracker/log';
import { groupByTarget } from '@/lib/tracker/sequence';
import { nextReviewOn, type Standing, standingOf } from '@/lib/tracker/state';
import { useRecords } from '@/store/records';
import { driftNow } from './driftNow';
import { t } from './strings';
import { STATE_LOOK, weightsLine } from './wording';

export function TrackerScreen(): ReactElement {
  const go = useGo();
  const portfolio = useValuation();
  const targets = useRecords((records) => records.targets);
  const entries = useRecords((records) => records.trackerEntries);
  const strategies = useMemo(() => {
    const logs = groupByTarget(entries);
    return targets
      .map((target) => ({ target, log: logs.get(target.id) ?? [] }))
      .sort((a, b) => a.target.name.localeCompare(b.target.name));
  }, [targets, entries]);

  const create = { label: t('newStrategy'), onPress: () => go.navigate('StrategyEditor') };
  const hasStrategies = strategies.length > 0;
  const header = (
    <>
      {portfolio.ledger.current.positions.size > 0 && <MarketNotice results={[portfolio.quotes]} />}
      <Footnote>{t('recordsOnly')}</Footnote>
    </>
  );
  return (
    <ListScreen
      title={t('title')}
      add={hasStrategies ? create : undefined}
      header={hasStrategies && header}
      items={strategies}
      keyOf={({ target }) => target.id}
      renderItem={(strategy) => <StrategyRow {...strategy} portfolio={portfolio} />}
      empty={<Blank icon="bullseye" title={t('emptyTitle')} message={t('emptyMessage')} action={create} />}
    />
  );
}

function lastEntryLine({ lastEntryDate }: Standing, today: Day): string {
  if (lastEntryDate === null) return t('noEntries');
  const days = daysBetween(lastEntryDate, today);
  return days > 0 ? t('lastEntry', { count: days }) : t('lastEntryToday');
}

interface RowProps {
  target: Target;
  log: readonly TrackerEntry[];
  portfolio: ValuedPortfolio;
}

/** Works out its own figures, so that only the rows in view cost anything. */
function StrategyRow({ target, log, portfolio }: RowProps): ReactElement {
  const go = useGo();
  const today = useToday();
  const standing = useMemo(() => standingOf(periodsOf(target, log)), [target, log]);
  const { icon, tone } = STATE_LOOK[standing.state];
  const drift = driftNow(portfolio, target);
  const reviewOn = nextReviewOn(target, standing);
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={target.name}
      badge={
        reviewOn !== null && reviewOn <= today ? (
          <Badge label={t('reviewDue')} />
        ) : (
          <Badge label={t(standing.state)} tone={tone} />
        )
      }
      detail={`${lastEntryLine(standing, today)}\n${weightsLine(target)}`}
      detailLines={6}
      value={drift.value}
      valueTone={drift.tone}
      subvalue={drift.detail ?? t('driftNow')}
      subvalueTone={drift.outside ? drift.tone : undefined}
      onPress={() => go.navigate('Strategy', { id: target.id })}
    />
  );
}
