import { type Day, dayFromNumber, dayNumber } from '@stock-research/market/day';
import { type ReactElement, useMemo, useState } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartPanel, Reading } from '@/components/charts/types';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { useGo } from '@/hooks/useGo';
import type { Target } from '@/lib/records/target';
import type { EntryOf } from '@/lib/records/trackerEntry';
import { driftHistory } from '@/lib/tracker/driftHistory';
import type { StrategyPeriod } from '@/lib/tracker/log';
import { furthestFromTarget } from '@/lib/tracker/measure';
import { format } from '@/services/locale';
import { t as tracker } from '../strings';
import { percentText, weightText } from '../wording';
import { t } from './strings';

/** As many as the floating card has room for. The entry itself lists them all. */
const MOST_WEIGHTS_ON_CARD = 6;

interface Props {
  target: Target;
  periods: readonly StrategyPeriod[];
  today: Day;
  onOpen: (reading: EntryOf<'drift'>) => void;
}

export function DriftChart({ target, periods, today, onOpen }: Props): ReactElement {
  const palette = usePalette();
  const [inspected, setInspected] = useState<number | null>(null);
  const { readings, span, pauses, resetDays, tradeDays } = useMemo(
    () => driftHistory(periods, today),
    [periods, today],
  );
  const latest = readings.at(-1);
  if (!latest) return <NoReadings targetId={target.id} />;

  const { tolerancePct } = target;
  const colors = {
    band: palette.gain,
    pause: palette.warning,
    reset: palette.loss,
    trade: palette.series[0],
  };
  const panel: ChartPanel = {
    series: [
      {
        label: tracker('drift'),
        shape: 'dots',
        color: palette.series[1],
        values: readings.map((reading) => Number(reading.driftPct)),
      },
    ],
    include: [0],
    band: tolerancePct === undefined ? undefined : { from: 0, to: Number(tolerancePct), color: colors.band },
    formatValue: (pct) => percentText(pct),
    formatAxis: weightText,
  };
  const legend = [
    tolerancePct !== undefined && { label: t('band', { pct: weightText(tolerancePct) }), color: colors.band },
    pauses.length > 0 && { label: tracker('paused'), color: colors.pause },
    resetDays.length > 0 && { label: tracker('reset'), color: colors.reset },
    tradeDays.length > 0 && { label: t('trades'), color: colors.trade },
  ].filter((entry) => entry !== false);
  const chosen = (inspected === null ? undefined : readings[inspected]) ?? latest;

  return (
    <>
      <LineChart
        panels={[panel]}
        positions={readings.map((reading) => dayNumber(reading.date))}
        span={span}
        shades={pauses.map((pause) => ({ ...pause, color: colors.pause }))}
        markers={[
          ...tradeDays.map((at) => ({ at, color: colors.trade, shape: 'tick' as const })),
          ...resetDays.map((at) => ({ at, color: colors.reset, shape: 'rule' as const })),
        ]}
        moreLegend={legend}
        formatPosition={(position) => format.day(dayFromNumber(position))}
        summary={t('chartSummary', {
          from: format.day(readings[0]!.date),
          to: format.day(latest.date),
          latest: percentText(latest.driftPct),
        })}
        titleAt={(index) => format.day(readings[index]!.date)}
        moreReadings={(index) => recordedWeights(readings[index]!)}
        onInspect={(index) => index !== null && setInspected(index)}
      />
      <Button
        variant="plain"
        label={t('openReading', { date: format.day(chosen.date) })}
        onPress={() => onOpen(chosen)}
      />
    </>
  );
}

function recordedWeights({ measurement }: EntryOf<'drift'>): Reading[] {
  if (!measurement) return [{ label: tracker('weights'), value: t('typedReading'), tone: 'quiet' }];
  const shown = furthestFromTarget(measurement, MOST_WEIGHTS_ON_CARD);
  const hidden = measurement.assets.length - shown.length;
  return [
    ...shown.map(({ symbol, currentPct, targetPct }) => ({
      label: symbol,
      value: t('weightOfTarget', { current: percentText(currentPct), target: weightText(targetPct) }),
    })),
    { label: tracker('cash'), value: percentText(measurement.cashPct) },
    ...(hidden > 0 ? [{ label: t('moreAssets', { count: hidden }), value: '' }] : []),
  ];
}

function NoReadings({ targetId }: { targetId: string }): ReactElement {
  const go = useGo();
  return (
    <Card>
      <Text tone="quiet">{t('noReadings')}</Text>
      <Button
        variant="outline"
        icon="compass"
        label={t('logDrift')}
        onPress={() => go.navigate('TrackerEntry', { targetId, type: 'drift' })}
      />
    </Card>
  );
}
