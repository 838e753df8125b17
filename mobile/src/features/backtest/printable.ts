import { figureGrid } from '@/kits/results/grids';
import { returnSections } from '@/kits/results/Returns';
import type { ReportSection } from '@/kits/results/sections';
import { t as resultText } from '@/kits/results/strings';
import { moneyWords, percentText, percentTick, spanText } from '@/kits/results/words';
import { effectsTable, fundedDrawdown, turnoverOf, worstDrawdownContributions } from '@/lib/backtest/tables';
import { tradeCount } from '@/lib/backtest/trades';
import type { BacktestResult } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import {
  changeGrid,
  contributionGrids,
  correlationGrid,
  costFacts,
  effectSteps,
  periodGrid,
  yearlyContributionGrid,
} from './results/grids';
import {
  assumptions,
  effectsSentence,
  lastingSentence,
  rebalancingVerdict,
  worstDrawdownSentence,
} from './results/sentences';
import { startSections } from './results/starts';
import { t } from './results/strings';
import { contributionTracks, outcomesOf, valueTracks } from './results/tracks';

/** Everything but the single trades, which export as CSV. */
export function backtestSections(result: BacktestResult): ReportSection[] {
  const { days } = result;
  const money = moneyWords(result);
  const effects = effectsTable(result);
  const { gains, costs } = contributionGrids(result);
  const worst = worstDrawdownContributions(result);
  const { share, yearly } = turnoverOf(result);
  const turnover = { label: t(yearly ? 'turnoverAYear' : 'turnover'), value: percentText(share) };
  const headline = [
    { label: resultText('finalValue'), value: money.plain(effects.finalValue) },
    { label: t('paidIn'), value: money.plain(effects.paidIn) },
    ...(result.params.withdrawal ? [{ label: t('withdrawn'), value: money.plain(effects.withdrawn) }] : []),
    { label: t('profit'), value: money.change(effects.profit).text },
  ];
  const falls = [{ label: t('portfolio'), values: fundedDrawdown(result) }];
  return [
    { label: spanText(result), facts: headline },
    lastingSentence(result),
    { label: t('valueOverTime'), days, tracks: valueTracks(result) },
    { label: resultText('drawdown'), days, tracks: falls, formatTick: percentTick },
    figureGrid(outcomesOf(result)),
    gains,
    costs,
    { label: t('contributionsOverTime'), days, tracks: contributionTracks(result) },
    yearlyContributionGrid(result, Infinity),
    ...(worst ? [changeGrid(t('worstFall'), result, worst), worstDrawdownSentence(result)] : []),
    ...(result.correlation ? [correlationGrid(result), t('correlationNote')] : []),
    {
      label: t('effects'),
      facts: effectSteps(result, effects).map(({ label, text }) => ({ label, value: text })),
    },
    effectsSentence(result, effects),
    { label: t('whatCostsTook'), facts: costFacts(result, effects) },
    periodGrid(result),
    rebalancingVerdict(result, effects),
    ...returnSections(outcomesOf(result)),
    ...startSections(result),
    {
      label: t('tradeCount'),
      facts: [{ label: t('tradeCount'), value: format.quantity(tradeCount(result)) }, turnover],
    },
    assumptions(result).join(' '),
  ].filter((section) => section !== null);
}
