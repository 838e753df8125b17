import { type ReactElement, useState } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartPanel } from '@/components/charts/types';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { seriesColor } from '@/constants/palette';
import { useIsWide } from '@/hooks/useIsWide';
import { cumulativeLines } from '@/lib/backtest/cumulative';
import { contributionsOn } from '@/lib/backtest/roundedFigures';
import { contributionsByYear, worstDrawdownContributions } from '@/lib/backtest/tables';
import type { BacktestResult } from '@/lib/backtest/types';
import { chartDates } from './chartDates';
import { Footnote } from './Footnote';
import { yearlyContributionGrid } from './grids';
import { GridTable } from './GridTable';
import { worstDrawdownSentence } from './sentences';
import { ShareTable } from './ShareTable';
import { t } from './strings';
import { groupName, moneyWords, spanText } from './words';

interface Props {
  result: BacktestResult;
}

const ASSET_COLUMNS = { phone: 2, wide: 6 };

export function ContributionsOverTime({ result }: Props): ReactElement {
  const palette = usePalette();
  const lines = cumulativeLines(result, palette.series.length);
  const everyAsset = result.assets.map((_, asset) => asset);
  function sumOn(day: number, assets: readonly number[]): string {
    const shown = contributionsOn(result, day);
    return moneyWords(result).change(assets.reduce((sum, asset) => sum + shown[asset]!, 0)).text;
  }
  const panel: ChartPanel = {
    include: [0],
    formatValue: (_, day, line) => sumOn(day, lines[line]!.assets),
    series: lines.map(({ assets, values }, at) => ({
      label: groupName(result, assets),
      values,
      color: seriesColor(palette, at),
    })),
  };
  return (
    <LineChart
      summary={t('cumulativeChart', { span: spanText(result) })}
      panels={[panel]}
      moreReadings={(day) => [{ label: t('profit'), value: sumOn(day, everyAsset) }]}
      {...chartDates(result.days)}
    />
  );
}

export function ContributionsByYear({ result }: Props): ReactElement {
  const columns = ASSET_COLUMNS[useIsWide() ? 'wide' : 'phone'];
  const [opened, setOpened] = useState<number | null>(null);
  const years = contributionsByYear(result);
  const year = opened === null ? undefined : years[opened];
  const title = t('contributionsIn', { year: year?.year ?? '' });
  return (
    <>
      <Footnote>{t('byYearNote')}</Footnote>
      <GridTable
        label={t('contributionsByYear')}
        grid={yearlyContributionGrid(result, columns)}
        bars={years.map(({ profit }) => profit)}
        onPressRow={setOpened}
      />
      {years.some(({ partial }) => partial) && <Footnote>{t('partYearNote')}</Footnote>}
      {year && (
        <Sheet title={title} onClose={() => setOpened(null)}>
          <ShareTable label={title} result={result} change={year} />
        </Sheet>
      )}
    </>
  );
}

export function ContributionsInWorstFall({ result }: Props): ReactElement {
  const change = worstDrawdownContributions(result);
  return (
    <>
      <Text variant="small">{worstDrawdownSentence(result)}</Text>
      {change && <ShareTable label={t('worstFall')} result={result} change={change} />}
    </>
  );
}
