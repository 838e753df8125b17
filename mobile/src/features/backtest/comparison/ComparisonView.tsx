import { type ReactElement, useState } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { SheetProps } from '@/components/ui/Sheet';
import { Footnote, Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { seriesColor } from '@/constants/palette';
import { TRACK_HUES, ValueChart } from '@/kits/results/charts';
import { exportAction } from '@/kits/results/exportAction';
import { YearlyReturns } from '@/kits/results/Returns';
import { SideBySide } from '@/kits/results/SideBySide';
import { t as resultText } from '@/kits/results/strings';
import { moneyWords, percentChange, spanText } from '@/kits/results/words';
import type { Comparison } from '@/lib/backtest/comparison';
import { comparisonSheet } from '@/lib/backtest/sheets';
import { format } from '@/services/locale';
import { mixLine, planParts } from '../results/sentences';
import { t } from '../results/strings';
import {
  comparedOutcomes,
  comparedPriceOnly,
  comparedTracks,
  comparisonVerdict,
  limitSentences,
} from './comparisonModel';

interface Props {
  comparison: Comparison;
  /** The sheet with one mix's full results. */
  opened: (mix: number, sheet: Pick<SheetProps, 'title' | 'onClose'>) => ReactElement;
}

export function ComparisonView({ comparison, opened }: Props): ReactElement {
  const palette = usePalette();
  const [openMix, setOpenMix] = useState<number | null>(null);
  const { params, results } = comparison;
  const { days, tracks } = comparedTracks(comparison);
  const figures = comparedOutcomes(comparison);
  const priceOnly = comparedPriceOnly(comparison);
  const span = spanText({ days });
  return (
    <Stack>
      <Stack gap="xs">
        <Footnote>{[span, ...planParts(results[0]!)].join(' · ')}</Footnote>
        <Text variant="strong">{comparisonVerdict(comparison)}</Text>
      </Stack>
      {limitSentences(comparison).map((message) => (
        <Notice key={message} kind="warning" message={message} />
      ))}
      <Card flush>
        {results.map((result, mix) => {
          const { finalValue, ranOutOn, cagr, totalReturn } = result.metrics.portfolio;
          const growth = percentChange(cagr ?? totalReturn);
          return (
            <ListRow
              key={mix}
              bare
              icon="pie-chart"
              iconColor={seriesColor(palette, TRACK_HUES[mix]!)}
              title={params.mixes[mix]!.name}
              detail={mixLine(result)}
              detailLines={4}
              value={moneyWords(result).plain(finalValue)}
              subvalue={
                ranOutOn
                  ? resultText('ranOut', { month: format.day(ranOutOn, 'monthYear') })
                  : t(cagr === null ? 'totalReturnOf' : 'aYear', { percent: growth.text })
              }
              subvalueTone={ranOutOn ? 'loss' : growth.tone}
              onPress={() => setOpenMix(mix)}
            />
          );
        })}
      </Card>
      <Footnote>{t('openMixHint')}</Footnote>
      <Section
        title={t('valueOverTime')}
        action={exportAction(`comparison-${days[0]}-${days.at(-1)}`, () => comparisonSheet(comparison))}
      >
        <ValueChart
          everyDrawdown
          label={t('comparisonChart', { span })}
          days={days}
          tracks={tracks}
          currency={figures.currency}
        />
      </Section>
      {priceOnly && <Notice message={priceOnly} />}
      <SideBySide {...figures} />
      <Section title={resultText('yearlyReturns')}>
        <YearlyReturns outcomes={figures.outcomes} />
      </Section>
      {openMix !== null &&
        opened(openMix, { title: params.mixes[openMix]!.name, onClose: () => setOpenMix(null) })}
    </Stack>
  );
}
