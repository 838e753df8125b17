import { type ReactElement, useState } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import type { Reading } from '@/components/charts/types';
import { Section } from '@/components/ui/Card';
import { FigureTile, TileGrid } from '@/components/ui/FigureTile';
import { Stack } from '@/components/ui/layout';
import { Table } from '@/components/ui/Table';
import { Footnote } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { t as resultText } from '@/kits/results/strings';
import { moneyWords } from '@/kits/results/words';
import type { BacktestResult, EveryStart, Start } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { exportSheet } from './exportCsv';
import { endingText } from './grids';
import { startFigures, startsNote, startsTimeline } from './starts';
import { t } from './strings';
import { YearPager } from './YearPager';

interface Props {
  result: BacktestResult;
  everyStart: EveryStart;
  /** Absent in a report, which keeps no prices to run a start on. */
  onOpen?: (start: Start) => void;
}

function StartList({ result, everyStart: { starts }, onOpen }: Props): ReactElement {
  const yearOf = ({ startDate }: Start): string => startDate.slice(0, 4);
  const years = [...new Set(starts.map(yearOf))];
  const [wanted, setWanted] = useState(0);
  const at = Math.min(wanted, years.length - 1);
  const label = t('startsIn', { year: years[at]! });
  const lines = starts
    .filter((start) => yearOf(start) === years[at])
    .map((start) => ({
      cells: [
        format.day(start.startDate, 'dayMonth'),
        endingText(start, result),
        moneyWords(result).change(start.profit - start.benchmarkProfit),
      ],
      onPress: onOpen && (() => onOpen(start)),
    }));
  return (
    <Stack gap="sm">
      {years.length > 1 && <YearPager years={years} at={at} label={label} onChange={setWanted} />}
      <Table
        label={label}
        columns={[t('startDate'), resultText('finalValue'), t('versus', { name: result.params.benchmark })]}
        lines={lines}
      />
    </Stack>
  );
}

export function StartsView(props: Props): ReactElement {
  const { result, everyStart, onOpen } = props;
  const { starts } = everyStart;
  const { loss } = usePalette();
  const money = moneyWords(result);
  const { label, days, tracks } = startsTimeline(everyStart);
  const readings = (start: Start): Reading[] => [
    ...(start.ranOutOn ? [{ label: t('ranOutCount'), value: format.day(start.ranOutOn) }] : []),
    { label: t('profit'), value: money.change(start.profit).text },
    {
      label: t('benchmarkProfit', { symbol: result.params.benchmark }),
      value: money.change(start.benchmarkProfit).text,
    },
  ];
  const markers = starts.flatMap(({ ranOutOn }, at) =>
    ranOutOn ? ({ at, color: loss, shape: 'tick' } as const) : [],
  );
  return (
    <>
      <TileGrid>
        {startFigures(result, everyStart).map(({ start, ...figure }) => (
          <FigureTile key={figure.label} {...figure} onPress={start && onOpen && (() => onOpen(start))} />
        ))}
      </TileGrid>
      <Footnote>{startsNote(everyStart)}</Footnote>
      <Section title={t('byStart')} action={exportSheet({ ...result, everyStart }, 'starts')}>
        <LineChart
          summary={label}
          panels={[{ formatValue: money.plain, series: [{ ...tracks[0]!, shape: 'area' }] }]}
          markers={markers}
          moreLegend={markers.length > 0 ? [{ label: t('ranOutCount'), color: loss }] : []}
          moreReadings={(at) => readings(starts[at]!)}
          onPressPoint={onOpen && ((at) => onOpen(starts[at]!))}
          titleAt={(at) => format.day(days[at]!)}
          formatPosition={(at) => format.day(days[at]!, 'monthYear')}
        />
        {onOpen && <Footnote>{t('startsHint')}</Footnote>}
      </Section>
      <StartList {...props} />
    </>
  );
}
