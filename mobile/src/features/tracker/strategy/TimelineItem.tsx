import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import type { Target } from '@/lib/records/target';
import type { LogEvent, StrategyPeriod } from '@/lib/tracker/log';
import type { TradeSource } from '@/lib/tracker/source';
import type { TimelineRow } from '@/lib/tracker/timeline';
import { diffWeights, type Revision, versionAt, type WeightEdit } from '@/lib/tracker/versions';
import { format } from '@/services/locale';
import { useTradeSource } from '../useTradeSource';
import {
  bandLine,
  bandVerdict,
  EVENT_LOOK,
  feeLine,
  joinParts,
  nameOfEvent,
  percentText,
  tradeLine,
  weightText,
} from '../wording';
import { t } from './strings';

export interface RowContext {
  target: Target;
  onOpen: (event: LogEvent) => void;
}

export function TimelineItem({ row, context }: { row: TimelineRow; context: RowContext }): ReactElement {
  switch (row.kind) {
    case 'period':
      return <PeriodHeading period={row.period} />;
    case 'month':
      return (
        <Text variant="label" tone="quiet" role="heading" aria-level={3} style={styles.month}>
          {format.day(row.day, 'monthYear')}
        </Text>
      );
    case 'event':
      return <EventRow event={row.event} context={context} />;
  }
}

function PeriodHeading({ period: { number, start, end } }: { period: StrategyPeriod }): ReactElement {
  const from = format.day(start);
  return (
    <Inline spread wrap style={styles.period}>
      <Text variant="figure" role="heading" aria-level={2}>
        {t('period', { number })}
      </Text>
      <Text variant="small" tone="quiet">
        {end === null ? t('periodOpen', { from }) : t('periodClosed', { from, to: format.day(end) })}
      </Text>
    </Inline>
  );
}

export function EventRow({ event, context }: { event: LogEvent; context: RowContext }): ReactElement {
  const source = useTradeSource(event.type === 'trade' ? event : undefined);
  const { icon, tone } = EVENT_LOOK[event.type];
  const { summary, ...look } = describeEvent(event, context);
  const words = event.type === 'weights' ? revisionLine(event) : event.text;
  const warning = warningFor(event, source);
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={nameOfEvent(event.type)}
      badge={warning && <Badge label={warning} tone="warning" />}
      detail={[joinParts(format.day(event.date), summary), words].filter(Boolean).join('\n')}
      detailLines={4}
      onPress={() => context.onOpen(event)}
      {...look}
    />
  );
}

type EventLook = Partial<ComponentProps<typeof ListRow>> & { summary?: string };

function describeEvent(event: LogEvent, { target }: RowContext): EventLook {
  switch (event.type) {
    case 'drift': {
      const verdict = bandVerdict(event.driftPct, versionAt(target, event));
      return {
        summary: t(event.measurement ? 'measured' : 'typed'),
        value: percentText(event.driftPct),
        subvalue: verdict?.text,
        subvalueTone: verdict?.tone,
      };
    }
    case 'trade':
      return {
        title: event.symbol,
        symbol: true,
        summary: tradeLine(event),
        value: format.money(event.amount, event.currency),
        subvalue: feeLine(event),
      };
    case 'fee':
      return { value: format.money(event.amount, event.currency) };
    case 'reset':
      return { summary: event.transactionId && t('withPortfolio') };
    case 'weights':
      return { title: t('targetChanged') };
    default:
      return {};
  }
}

function warningFor(event: LogEvent, source: TradeSource | undefined): string | undefined {
  if (source?.status === 'changed') return t('sourceChanged');
  if (source?.status === 'deleted') return t('sourceDeleted');
  return event.type === 'drift' && event.measurement?.sample ? t('sampleData') : undefined;
}

function revisionLine({ before, after }: Revision): string {
  const band = bandLine(after);
  return joinParts(
    ...diffWeights(before.items, after.items).map(editLine),
    band !== bandLine(before) && band,
  );
}

function editLine({ symbol, fromPct, toPct }: WeightEdit): string {
  if (fromPct === null) return t('weightAdded', { symbol, to: weightText(toPct!) });
  if (toPct === null) return t('weightRemoved', { symbol, from: weightText(fromPct) });
  return t('weightMoved', { symbol, from: weightText(fromPct), to: weightText(toPct) });
}

const styles = StyleSheet.create({
  period: { paddingTop: space.sm },
  month: { paddingTop: space.xs },
});
