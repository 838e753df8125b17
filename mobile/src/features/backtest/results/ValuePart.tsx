import { type ReactElement, useDeferredValue, useState } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartPanel } from '@/components/charts/types';
import { Card, Section } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { seriesColor } from '@/constants/palette';
import type { BacktestResult } from '@/lib/backtest/types';
import { chartDates } from './chartDates';
import { DayDetail } from './DayDetail';
import { exportAction } from './exportCsv';
import { Highlights } from './Highlights';
import { assumptions } from './sentences';
import { SideBySide } from './SideBySide';
import { t } from './strings';
import { moneyWords, percentText, percentTick, spanText, trackName } from './words';

const GREEN = 4;
const ORANGE = 3;

interface ChartProps {
  result: BacktestResult;
  /** A day chosen away from the chart. */
  marked: number | null;
  onInspect: (day: number) => void;
}

function ValueChart({ result, marked, onInspect }: ChartProps): ReactElement {
  const palette = usePalette();
  const [log, setLog] = useState(false);
  const { values, drawdown } = result;
  const panels: ChartPanel[] = [
    {
      log,
      formatValue: moneyWords(result).plain,
      series: [
        { label: t('portfolio'), values: values.portfolio, shape: 'area' },
        { label: t('buyAndHold'), values: values.buyAndHold, color: seriesColor(palette, GREEN) },
        {
          label: trackName(result, 'benchmark'),
          values: values.benchmark,
          color: seriesColor(palette, ORANGE),
        },
      ],
    },
    {
      title: t('drawdown'),
      include: [0, -0.01],
      formatValue: percentText,
      formatAxis: percentTick,
      series: [{ label: t('drawdown'), values: drawdown.portfolio, shape: 'area', color: palette.loss }],
    },
  ];
  const scales = [
    { value: false, label: t('linear') },
    { value: true, label: t('logarithmic') },
  ];
  return (
    <LineChart
      summary={t('valueChart', { span: spanText(result) })}
      panels={panels}
      markers={marked === null ? [] : [{ at: marked, color: palette.quiet, shape: 'rule' }]}
      onInspect={(day) => day !== null && onInspect(day)}
      {...chartDates(result.days)}
    >
      <Chips label={t('scale')} options={scales} value={log} onChange={setLog} />
    </LineChart>
  );
}

export function ValuePart({ result }: { result: BacktestResult }): ReactElement {
  // The day stays chosen when the pointer leaves the chart, so that its detail can be read and scrolled.
  const [chosen, setChosen] = useState<{ day: number; onChart: boolean } | null>(null);
  const settledDay = useDeferredValue(chosen?.day ?? null);
  const marked = chosen && !chosen.onChart ? chosen.day : null;
  return (
    <>
      <Section title={t('valueOverTime')} action={exportAction(result, 'values')}>
        <ValueChart result={result} marked={marked} onInspect={(day) => setChosen({ day, onChart: true })} />
        <DayDetail result={result} day={settledDay} onChoose={(day) => setChosen({ day, onChart: false })} />
      </Section>
      <Highlights result={result} />
      <SideBySide result={result} />
      <Section title={t('assumptions')}>
        <Card>
          {assumptions(result).map((sentence) => (
            <Text key={sentence} variant="small" tone="quiet">
              {sentence}
            </Text>
          ))}
        </Card>
      </Section>
    </>
  );
}
