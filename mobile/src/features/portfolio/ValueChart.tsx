import { dayFromNumber, dayNumber, daysBetween } from '@stock-research/market/day';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartSeries, Reading } from '@/components/charts/types';
import { Segments } from '@/components/ui/Chips';
import { Inline, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { FitText, Text } from '@/components/ui/Text';
import { toneOf, usePalette } from '@/components/ui/theme';
import { gainOver, RANGES, withinRange, type Range } from '@/lib/ledger/ranges';
import { timeWeightedReturn } from '@/lib/ledger/returns';
import type { ValueHistory } from '@/lib/ledger/valueHistory';
import { Decimal, roundMoney } from '@/lib/money';
import { format } from '@/services/locale';
import { definePreference } from '@/store/preferences';
import { BenchmarkChip } from './BenchmarkChip';
import { atCostNote } from './explainReturns';
import { t } from './strings';
import { useBenchmark } from './useBenchmark';
import { gainText, rateText } from './wording';

const chartRange = definePreference<Range>('portfolioRange', z.enum(RANGES), 'All');
const RANGE_OPTIONS = RANGES.map((range) => ({
  value: range,
  label: range === 'All' ? t('allTime') : range,
}));
const DAYS_ON_AXIS_UP_TO = 300;

interface Props {
  history: ValueHistory;
  currency: string;
}

const toMoney = (amount: number, currency: string): Decimal => roundMoney(new Decimal(amount), currency);

function readingsAt({ history, currency }: Props, index: number): Reading[] {
  const value = toMoney(history.value[index]!, currency);
  const gain = value.minus(toMoney(history.paidIn[index]!, currency));
  return [
    { label: t('gain'), value: gainText(gain, currency), tone: toneOf(gain) },
    { label: t('holdings'), value: format.money(value.minus(history.cash[index]!), currency) },
    { label: t('cash'), value: format.money(history.cash[index]!, currency) },
  ];
}

function RangeGain({ label, history, currency }: Props & { label: string }): ReactElement {
  const gain = toMoney(gainOver(history), currency);
  return (
    <Stack gap="xs" grow>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <FitText variant="figure" tone={toneOf(gain)}>
        {gainText(gain, currency)}
      </FitText>
      <Text variant="caption" tone="quiet">
        {t('timeWeightedShort', { percent: rateText(timeWeightedReturn(history)) })}
      </Text>
    </Stack>
  );
}

export function ValueChart({ history, currency }: Props): ReactElement {
  if (history.days.length < 2) return <Notice icon="line-chart" message={t('chartTomorrow')} />;
  return <RangeChart history={history} currency={currency} />;
}

function RangeChart({ history: whole, currency }: Props): ReactElement {
  const palette = usePalette();
  const [, , , orange] = palette.series;
  const range = chartRange.useValue();
  const history = withinRange(whole, range);
  const { symbol = '', followed, notes } = useBenchmark(history, currency);
  const { days } = history;
  const [first, last] = [days[0]!, days.at(-1)!];
  const axisStyle = daysBetween(first, last) > DAYS_ON_AXIS_UP_TO ? 'monthYear' : 'dayMonth';

  const series: ChartSeries[] = [
    { label: t('value'), values: history.value, shape: 'area' },
    { label: t('paidIn'), values: history.paidIn, shape: 'step', color: palette.quiet },
    ...(followed ? [{ label: symbol, values: followed.value, color: orange }] : []),
  ];
  const footnotes = [atCostNote(history), ...notes].filter(Boolean).join(' ');
  return (
    <>
      <LineChart
        panels={[
          { series, formatValue: (value) => format.money(value, currency), formatAxis: format.compact },
        ]}
        positions={days.map(dayNumber)}
        formatPosition={(position) => format.day(dayFromNumber(position), axisStyle)}
        summary={t('chartSummary', {
          from: format.day(first),
          to: format.day(last),
          value: format.money(history.value.at(-1)!, currency),
        })}
        titleAt={(index) => format.day(days[index]!)}
        moreReadings={(index) => readingsAt({ history, currency }, index)}
      >
        <Segments label={t('range')} options={RANGE_OPTIONS} value={range} onChange={chartRange.set} />
        <Inline top gap="md">
          <RangeGain
            label={t('gainInRange', { date: format.day(first) })}
            history={history}
            currency={currency}
          />
          {followed && (
            <RangeGain label={t('inBenchmark', { symbol })} history={followed} currency={currency} />
          )}
        </Inline>
      </LineChart>
      <BenchmarkChip symbol={symbol || undefined} />
      {footnotes ? (
        <Text variant="caption" tone="quiet">
          {footnotes}
        </Text>
      ) : null}
    </>
  );
}
