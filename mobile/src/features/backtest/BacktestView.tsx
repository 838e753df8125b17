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
import { withBandRow, withCorrelation } from '@/lib/backtest/sideStudies';
import type { BacktestResult } from '@/lib/backtest/types';
import { AssetsPart } from './results/AssetsPart';
import { EffectsPart } from './results/EffectsPart';
import { lastingSentence, priceOnlySentence, setupLine } from './results/sentences';
import { type Live, StartsPart } from './results/StartsPart';
import { t } from './results/strings';
import { outcomesOf } from './results/tracks';
import { TradesPart } from './results/TradesPart';
import { ValuePart } from './results/ValuePart';

function ReturnsPart({ result }: { result: BacktestResult }): ReactElement {
  return <Returns {...outcomesOf(result)} />;
}

interface Props {
  result: BacktestResult;
  live?: Live;
}

const PARTS = {
  valueTab: ValuePart,
  assetsTab: AssetsPart,
  effectsTab: EffectsPart,
  returnsTab: ReturnsPart,
  startsTab: StartsPart,
  tradesTab: TradesPart,
};

const STUDIES: Partial<Record<keyof typeof PARTS, typeof withBandRow>> = {
  assetsTab: withCorrelation,
  effectsTab: withBandRow,
};

/** A result, live or from a saved report. Only the chosen part is drawn, so a long one opens at once. */
export function BacktestView({ result, live }: Props): ReactElement {
  const { Shown, choice } = useSwitch<keyof typeof PARTS, Props>(PARTS, t);
  const money = moneyWords(result);
  const profit = profitOf(result);
  const { text, tone = 'text' } = money.change(profit);
  const { finalValue, withdrawn, ranOutOn } = result.metrics.portfolio;
  const lasting = lastingSentence(result);
  const priceOnly = priceOnlySentence(result);
  const study = STUDIES[choice.value!];
  const detailed = live && study ? study(result, live.prepared) : result;
  return (
    <Stack>
      <HeroCard
        asOf={setupLine(result)}
        label={resultText('finalValue')}
        value={money.plain(finalValue)}
        change={{
          text: t('heroChange', { profit: text, percent: percentChange(profit / result.paidIn).text }),
          tone,
        }}
        breakdown={t(lasting ? 'heroWithdrawn' : 'heroBreakdown', {
          paidIn: money.plain(result.paidIn),
          withdrawn: money.plain(withdrawn),
          span: spanText(result),
        })}
      />
      {lasting && <Notice kind={ranOutOn ? 'warning' : 'success'} message={lasting} />}
      {priceOnly && <Notice message={priceOnly} />}
      <Segments label={t('sections')} {...choice} />
      <Shown key={`${result.days[0]} ${result.days.length}`} result={detailed} live={live} />
    </Stack>
  );
}
