import { dayNumber } from '@stock-research/market/day';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartSeries, Reading } from '@/components/charts/types';
import { Segments } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { FitText, Footnote, Text } from '@/components/ui/Text';
import { toneOf, usePalette } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/tokens';
import { useGo } from '@/hooks/useGo';
import { describeGaps } from '@/kits/performance/GapNotice';
import { paidInSoFar, portfolioCourse } from '@/lib/performance/course';
import type { DailyValues } from '@/lib/performance/dailyValues';
import { presetSpan, windowOf } from '@/lib/performance/periods';
import { isPricedOn } from '@/lib/performance/prices';
import { moneyRounder, statementOf } from '@/lib/performance/statement';
import { format } from '@/services/locale';
import { definePreference } from '@/store/preferences';
import { dateAxis, type Range, RANGE_OPTIONS, RANGES } from './chartRanges';
import { ChartSkeleton, useChartHeight, type ValueChartProps } from './charts';
import { t } from './strings';
import { gainText, rateText } from './wording';

const chartRange = definePreference<Range>('portfolioRange', z.enum(RANGES), 'All');

export function ValueChart({ daily, causeOf }: ValueChartProps): ReactElement {
  if (!daily) return <ChartSkeleton />;
  if (daily.days.length < 2) return <Notice icon="line-chart" message={t('chartTomorrow')} />;
  return <RangeChart daily={daily} causeOf={causeOf} />;
}

function RangeChart({ daily, causeOf }: ValueChartProps & { daily: DailyValues }): ReactElement {
  const palette = usePalette();
  const height = useChartHeight();
  const range = chartRange.useValue();
  const { currency } = daily;
  const window = windowOf(daily, presetSpan(range, daily.days.at(-1)!))!;
  const { days, offset } = window;
  const course = portfolioCourse(daily, window);
  const { values, gaps, growth } = course;
  const { gain, endValue } = statementOf(daily, window, course);
  const paidIn = paidInSoFar(windowOf(daily, presetSpan('All', window.to))!, daily.value).subarray(offset);
  const round = moneyRounder(daily);
  const valueAt = (point: number): number => (point === days.length - 1 && endValue) || round(values[point]!);
  const money = (amount: number): string => format.money(amount, currency);

  function readingsAt(point: number): Reading[] {
    const cash = daily.cash[offset + point]!;
    const gained = round(valueAt(point) - paidIn[point]!);
    return [
      ...(isPricedOn(gaps, days[point]!)
        ? [{ label: t('gain'), value: gainText(gained, currency), tone: toneOf(gained) }]
        : []),
      { label: t('holdings'), value: money(valueAt(point) - cash) },
      { label: t('cash'), value: money(cash) },
    ];
  }

  const series: ChartSeries[] = [
    { label: t('value'), values, shape: 'area' },
    { label: t('paidIn'), values: paidIn, shape: 'step', color: palette.quiet },
  ];
  const spans = new Map(
    gaps.map(({ from, to }) => [
      from + to,
      { from: dayNumber(from), to: dayNumber(to), color: palette.warning },
    ]),
  );
  return (
    <Stack gap="xs">
      <LineChart
        panels={[
          {
            series,
            height,
            formatValue: (value, point, order) => money(order === 0 ? valueAt(point) : value),
          },
        ]}
        {...dateAxis(days, [dayNumber(days[0]!), ...daily.dayNumbers.slice(offset + 1)])}
        summary={t('chartSummary', {
          from: format.day(days[0]!),
          to: format.day(window.to),
          value: money(valueAt(days.length - 1)),
        })}
        moreReadings={readingsAt}
        shades={[...spans.values()]}
      >
        <RangeResult gain={gain} rate={growth && growth.index.at(-1)! - 1} currency={currency} />
        <Segments label={t('range')} options={RANGE_OPTIONS} value={range} onChange={chartRange.set} />
      </LineChart>
      {gaps.length > 0 && <Footnote>{`${describeGaps(gaps, causeOf)} ${t('chartGaps')}`}</Footnote>}
    </Stack>
  );
}

/** The range in two figures, and the way to all the others. */
function RangeResult({
  gain,
  rate,
  currency,
}: {
  gain: number | null;
  rate: number | null;
  currency: string;
}): ReactElement {
  const go = useGo();
  return (
    <Touchable onPress={() => go.navigate('Performance')} style={styles.result}>
      <Inline>
        <Stack grow style={styles.figures}>
          <FitText variant="strong" tone={gain === null ? 'quiet' : toneOf(gain)}>
            {gain === null ? t('gainUnknown') : gainText(gain, currency)}
          </FitText>
          {rate !== null && <Footnote>{t('timeWeightedShort', { percent: rateText(rate) })}</Footnote>}
        </Stack>
        <Text variant="smallStrong" tone="accent">
          {t('performance')}
        </Text>
        <Icon name="angle-right" tone="accent" />
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  result: {
    minHeight: size.touch,
    justifyContent: 'center',
    marginVertical: -space.sm,
    paddingHorizontal: space.xs,
  },
  figures: { gap: 0 },
});
