import type { ReactElement } from 'react';
import { Segments } from '@/components/ui/Chips';
import { HeroCard } from '@/components/ui/HeroCard';
import { Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Returns } from '@/kits/results/Returns';
import { t as resultText } from '@/kits/results/strings';
import { useSwitch } from '@/kits/results/useSwitch';
import { moneyWords, percentChange, spanText } from '@/kits/results/words';
import { profitOf } from '@/lib/backtest/roundedFigures';
import type { BacktestResult } from '@/lib/backtest/types';
import { AssetsPart } from './results/AssetsPart';
import { EffectsPart } from './results/EffectsPart';
import { priceOnlySentence, setupLine } from './results/sentences';
import { t } from './results/strings';
import { outcomesOf } from './results/tracks';
import { TradesPart } from './results/TradesPart';
import { ValuePart } from './results/ValuePart';

function ReturnsPart({ result }: { result: BacktestResult }): ReactElement {
  return <Returns {...outcomesOf(result, (_, track) => t(track))} />;
}

const PARTS = {
  valueTab: ValuePart,
  assetsTab: AssetsPart,
  effectsTab: EffectsPart,
  returnsTab: ReturnsPart,
  tradesTab: TradesPart,
};

/** A result, live or from a saved report. Only the chosen part is drawn, so a long one opens at once. */
export function BacktestView({ result }: { result: BacktestResult }): ReactElement {
  const { Shown, choice } = useSwitch(PARTS, t);
  const money = moneyWords(result);
  const profit = profitOf(result);
  const { text, tone = 'text' } = money.change(profit);
  const priceOnly = priceOnlySentence(result);
  return (
    <Stack>
      <HeroCard
        asOf={setupLine(result)}
        label={resultText('finalValue')}
        value={money.plain(result.metrics.portfolio.finalValue)}
        change={{
          text: t('heroChange', { profit: text, percent: percentChange(profit / result.paidIn).text }),
          tone,
        }}
        breakdown={t('heroBreakdown', { paidIn: money.plain(result.paidIn), span: spanText(result) })}
      />
      {priceOnly && <Notice message={priceOnly} />}
      <Segments label={t('sections')} {...choice} />
      <Shown result={result} />
    </Stack>
  );
}
