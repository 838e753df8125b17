import { timeframeSchema, type Quote, type Timeframe } from '@stock-research/market/schemas';
import { useState, type ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Chips';
import { Skeleton } from '@/components/ui/states';
import { size } from '@/constants/tokens';
import { useBars } from '@/hooks/queries/bars';
import { indicatorSettingsSchema, USUAL_INDICATORS } from '@/lib/indicators/settings';
import { definePreference } from '@/store/preferences';
import { MarketContent } from '@/kits/market/MarketContent';
import { BarsChart } from './BarsChart';
import { IndicatorSheet } from './IndicatorSheet';
import { t } from './strings';

const chartTimeframe = definePreference<Timeframe>('chartTimeframe', timeframeSchema, '6M');
const chartIndicators = definePreference('chartIndicators', indicatorSettingsSchema, USUAL_INDICATORS);

const TIMEFRAMES = timeframeSchema.options.map((value) => ({ value, label: value }));

export function PriceChart({ quote }: { quote: Quote }): ReactElement {
  const timeframe = chartTimeframe.useValue();
  const indicators = chartIndicators.useValue();
  const [editing, setEditing] = useState(false);
  const result = useBars(quote.symbol, timeframe);

  return (
    <Section
      title={t('chart')}
      action={{ label: t('indicators'), icon: 'sliders', onPress: () => setEditing(true) }}
    >
      <Segments label={t('timeframe')} options={TIMEFRAMES} value={timeframe} onChange={chartTimeframe.set} />
      <MarketContent
        result={result}
        isEmpty={(bars) => bars.every((bar) => bar.leadIn)}
        lacking={timeframe === '1D' ? t('noIntradayBars') : t('noBars')}
        skeleton={<Skeleton rows={1} height={size.chart + 2 * size.touch} />}
      >
        {(bars) => <BarsChart key={timeframe} {...{ quote, bars, timeframe, indicators }} />}
      </MarketContent>
      {editing && (
        <IndicatorSheet
          settings={indicators}
          onApply={chartIndicators.set}
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  );
}
