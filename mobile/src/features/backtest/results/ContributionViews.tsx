import { type ReactElement, useState } from 'react';
import { Heatmap } from '@/components/charts/Heatmap';
import { AXIS_FONT_SIZE } from '@/components/charts/layOutChart';
import { Sheet } from '@/components/ui/Sheet';
import { Table } from '@/components/ui/Table';
import { Footnote, Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { ContributionChart } from '@/kits/results/charts';
import { t as resultText } from '@/kits/results/strings';
import { contributionsOn } from '@/lib/backtest/roundedFigures';
import { worstDrawdownContributions } from '@/lib/backtest/tables';
import type { BacktestResult, Standing, YearOutcome } from '@/lib/backtest/types';
import { changeGrid, correlationText, yearlyContributionGrid } from './grids';
import { worstDrawdownSentence } from './sentences';
import { t } from './strings';
import { contributionTracks } from './tracks';

interface Props {
  result: BacktestResult;
}

const ASSET_COLUMNS = { phone: 2, wide: 6 };

export function ContributionsOverTime({ result }: Props): ReactElement {
  const tracks = contributionTracks(result);
  function amountsOn(day: number): number[] {
    const shown = contributionsOn(result, day);
    return tracks.map(({ assets }) => assets.reduce((sum, asset) => sum + shown[asset]!, 0));
  }
  return <ContributionChart {...result} tracks={tracks} totalLabel={t('profit')} amountsOn={amountsOn} />;
}

export function ContributionsByYear({ result }: Props): ReactElement {
  const columns = ASSET_COLUMNS[useIsWide() ? 'wide' : 'phone'];
  const [year, open] = useState<(YearOutcome & Standing) | null>(null);
  const title = t('contributionsIn', { part: year?.year ?? '' });
  return (
    <>
      <Footnote>{t('byYearNote')}</Footnote>
      <Table {...yearlyContributionGrid(result, columns, open)} />
      {result.years.some(({ partial }) => partial) && <Footnote>{resultText('partYearNote')}</Footnote>}
      {year && (
        <Sheet title={title} onClose={() => open(null)}>
          <Table {...changeGrid(title, result, year)} />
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
      {change && <Table {...changeGrid(t('worstFall'), result, change)} />}
    </>
  );
}

const CORRELATION_CELL = 40;

export function Correlation({ result }: Props): ReactElement {
  const [, violet, , orange] = usePalette().series;
  const { correlation = [] } = result;
  const symbols = result.assets.map(({ symbol }) => symbol);
  return (
    <>
      <Heatmap
        summary={t('correlation')}
        rows={symbols}
        columns={symbols}
        values={correlation.map((row) => row.map((value) => value ?? NaN))}
        inks={[orange, violet]}
        leastCellWidth={Math.max(
          CORRELATION_CELL,
          ...symbols.map(({ length }) => length * AXIS_FONT_SIZE * 0.8),
        )}
        formatCell={correlationText}
        describeCell={(row, column) =>
          t('correlationCell', {
            one: symbols[row]!,
            other: symbols[column]!,
            value: correlationText(correlation[row]![column]!),
          })
        }
      />
      <Footnote>{t('correlationNote')}</Footnote>
    </>
  );
}
