import { type Day, dayFromNumber } from '@stock-research/market/day';
import { type ReactElement, useMemo, useState } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartPanel, ChartSeries, Reading } from '@/components/charts/types';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Divider } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { isTrade } from '@/lib/records/transactionTypes';
import { weightsOnDay } from '@/lib/tracker/driftDays';
import { driftHistory } from '@/lib/tracker/driftHistory';
import { furthestFromTarget, type ShownWeights, showWeights } from '@/lib/tracker/measure';
import type { ResultInputs } from '@/lib/tracker/result';
import { format } from '@/services/locale';
import { t as tracker } from '../strings';
import { pairsOf, WeightBars } from '../WeightBars';
import { percentText, weightText } from '../wording';
import { t } from './strings';
import type { ViewProps } from './view';

/** As many as the floating card has room for. The link under the chart lists them all. */
const MOST_WEIGHTS_ON_CARD = 5;
const MARK_SHAPES = { trade: 'tick', weights: 'rule', reset: 'rule' } as const;
const MARKS = Object.keys(MARK_SHAPES) as (keyof typeof MARK_SHAPES)[];

export function DriftChart({
  target,
  periods,
  today,
  days,
  inputs,
  onOpen,
}: ViewProps & { inputs: ResultInputs }): ReactElement {
  const palette = usePalette();
  const [inspected, setInspected] = useState<number | null>(null);
  const [opened, setOpened] = useState<Day | null>(null);
  const { accounts, drift } = inputs;
  const { rows } = days.portfolio.ledger;
  const history = useMemo(() => {
    const tradedOn = rows.filter(({ tx }) => isTrade(tx)).map(({ tx }) => tx.date);
    return driftHistory(target, periods, drift, tradedOn, today);
  }, [target, periods, drift, rows, today]);
  const { dayNumbers, driftPct, bandPct, readings, span, pauses, marks } = history;

  const [blue, violet, pink, , green] = palette.series;
  const colors = { trade: blue, weights: palette.quiet, reset: palette.loss };
  const all: ChartSeries[] = [
    {
      label: t('logged'),
      shape: 'points',
      color: pink,
      values: readings.map((one) => Number(one?.driftPct)),
    },
    { label: tracker('drift'), color: violet, values: driftPct },
    { label: t('band'), shape: 'step', color: green, values: bandPct },
  ];
  const series = all.filter(({ values }) => Array.from(values).some(Number.isFinite));
  if (!series.some(({ shape }) => shape !== 'step')) {
    return (
      <Card>
        <Text tone="quiet">{t('noDrift')}</Text>
      </Card>
    );
  }
  const panel: ChartPanel = {
    series,
    include: [0],
    band: bandPct.every((pct) => pct === bandPct[0]) ? { from: 0, to: bandPct[0]!, color: green } : undefined,
    formatValue: (pct) => percentText(pct),
    formatAxis: weightText,
  };
  const legend = [
    ...(pauses.length > 0 ? [{ label: tracker('paused'), color: palette.warning }] : []),
    ...MARKS.filter((mark) => marks[mark].length > 0).map((mark) => ({
      label: t(`${mark}Mark`),
      color: colors[mark],
    })),
  ];
  const dayAt = (point: number): Day => dayFromNumber(dayNumbers[point]!);

  /** A measured reading has the weights that it recorded; any other point, those of the day's close. */
  function weightsAt(point: number): Reading[] {
    const comparison = readings[point]?.measurement ? null : weightsOnDay(accounts, target, dayAt(point));
    return cardLines(readings[point]?.measurement ?? (comparison && showWeights(comparison)));
  }

  const chosen = Math.min(inspected ?? Infinity, dayNumbers.length - 1);
  const reading = readings[chosen];
  const date = format.day(dayAt(chosen));
  return (
    <>
      <LineChart
        panels={[panel]}
        positions={dayNumbers}
        span={span}
        shades={pauses.map((pause) => ({ ...pause, color: palette.warning }))}
        markers={MARKS.flatMap((mark) =>
          marks[mark].map((at) => ({ at, color: colors[mark], shape: MARK_SHAPES[mark] })),
        )}
        moreLegend={legend}
        formatPosition={(position) => format.day(dayFromNumber(position))}
        summary={t('chartSummary', {
          from: format.day(dayAt(0)),
          to: format.day(dayAt(dayNumbers.length - 1)),
        })}
        titleAt={(point) => format.day(dayAt(point))}
        moreReadings={weightsAt}
        onInspect={(point) => point !== null && setInspected(point)}
      />
      <Button
        variant="plain"
        label={t(reading ? 'openReading' : 'openWeights', { date })}
        onPress={() => (reading ? onOpen(reading) : setOpened(dayAt(chosen)))}
      />
      {opened && <DayWeights inputs={inputs} date={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

function cardLines(weights: ShownWeights | null): Reading[] {
  if (!weights) return [{ label: tracker('weights'), value: t('notKnown'), tone: 'quiet' }];
  const shown = furthestFromTarget(weights, MOST_WEIGHTS_ON_CARD);
  const hidden = weights.assets.length - shown.length;
  return [
    ...shown.map(({ symbol, currentPct, targetPct }) => ({
      label: symbol,
      value: t('weightOfTarget', { current: percentText(currentPct), target: weightText(targetPct) }),
    })),
    { label: tracker('cash'), value: percentText(weights.cashPct) },
    ...(hidden > 0 ? [{ label: t('moreAssets', { count: hidden }), value: '' }] : []),
  ];
}

function DayWeights({
  inputs,
  date,
  onClose,
}: {
  inputs: ResultInputs;
  date: Day;
  onClose: () => void;
}): ReactElement {
  const comparison = weightsOnDay(inputs.accounts, inputs.target, date);
  return (
    <Sheet title={t('weightsOn', { date: format.day(date) })} onClose={onClose}>
      {comparison ? (
        <>
          <Facts
            facts={[{ label: tracker('drift'), value: percentText(comparison.driftPct), total: true }]}
          />
          <Divider />
          <WeightBars pairs={pairsOf(showWeights(comparison))} />
        </>
      ) : (
        <Text tone="quiet">{t('noWeights')}</Text>
      )}
    </Sheet>
  );
}
