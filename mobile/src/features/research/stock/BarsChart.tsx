import type { Bar, Quote, Timeframe } from '@stock-research/market/schemas';
import type { ReactElement } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import type { Reading } from '@/components/charts/types';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import type { IndicatorSettings } from '@/lib/indicators/settings';
import { format } from '@/services/locale';
import { decimalsAt, priceText } from '../figures';
import { chartPanels } from './chartPanels';
import { t } from './strings';

// A bar's time is read as written, which is the exchange's clock.
const dayOf = (bar: Bar): string => bar.t.slice(0, 10);
const clockOf = (bar: Bar): string => bar.t.slice(11, 16);

function axisLabel(bar: Bar, timeframe: Timeframe): string {
  if (timeframe === '1D' && clockOf(bar)) return clockOf(bar);
  return format.day(dayOf(bar), timeframe === '1Y' || timeframe === '5Y' ? 'monthYear' : 'dayMonth');
}

interface Props {
  quote: Quote;
  /** With at least one that is not lead-in. */
  bars: Bar[];
  timeframe: Timeframe;
  indicators: IndicatorSettings;
}

export function BarsChart({ quote: { symbol, currency }, bars, timeframe, indicators }: Props): ReactElement {
  const { panels, tooShort } = chartPanels(bars, indicators, usePalette());
  const shown = bars.filter((bar) => !bar.leadIn);
  const [first, last] = [shown[0]!, shown.at(-1)!];

  function barReadings(index: number): Reading[] {
    const { o, h, l, v } = shown[index]!;
    const decimals = decimalsAt(last.c);
    return [
      { label: t('barOpen'), value: format.number(o, decimals) },
      { label: t('barHigh'), value: format.number(h, decimals) },
      { label: t('barLow'), value: format.number(l, decimals) },
      { label: t('volume'), value: format.compact(v) },
    ];
  }

  return (
    <>
      <LineChart
        panels={panels}
        summary={t('chartSummary', {
          symbol,
          timeframe,
          first: priceText(first.c, currency),
          last: priceText(last.c, currency),
        })}
        formatPosition={(index) => axisLabel(shown[index]!, timeframe)}
        titleAt={(index) => `${format.day(dayOf(shown[index]!))} ${clockOf(shown[index]!)}`.trim()}
        moreReadings={barReadings}
      />
      {tooShort.length > 0 && (
        <Text variant="small" tone="warning">
          {t('tooFewBars', { indicators: tooShort.join(', ') })}
        </Text>
      )}
      <Text variant="caption" tone="quiet">
        {clockOf(last) ? t('intradayHint', { day: format.day(dayOf(last)) }) : t('chartHint')}
      </Text>
    </>
  );
}
