import { figureGrid } from '@/kits/results/grids';
import { returnSections } from '@/kits/results/Returns';
import type { ReportSection } from '@/kits/results/sections';
import { t as resultText } from '@/kits/results/strings';
import { moneyWords, percentText, percentTick, spanText } from '@/kits/results/words';
import { effectsTable, turnoverOf, worstDrawdownContributions } from '@/lib/backtest/tables';
import type { BacktestResult } from '@/lib/backtest/types';
import {
  changeGrid,
  contributionGrids,
  costFacts,
  effectSteps,
  periodGrid,
  yearlyContributionGrid,
} from './results/grids';
import { assumptions, effectsSentence, rebalancingVerdict, worstDrawdownSentence } from './results/sentences';
import { t } from './results/strings';
import { contributionTracks, outcomesOf, valueTracks } from './results/tracks';

const MOST_ASSET_COLUMNS = 5;

/** Everything but the single trades, which export as CSV. */
export function backtestSections(result: BacktestResult): ReportSection[] {
  const { days, drawdown } = result;
  const money = moneyWords(result);
  const effects = effectsTable(result);
  const { gains, costs } = contributionGrids(result);
  const worst = worstDrawdownContributions(result);
  const { share, yearly } = turnoverOf(result);
  const turnover = { label: t(yearly ? 'turnoverAYear' : 'turnover'), value: percentText(share) };
  const headline = [
    { label: resultText('finalValue'), value: money.plain(effects.finalValue) },
    { label: t('paidIn'), value: money.plain(effects.paidIn) },
    { label: t('profit'), value: money.change(effects.profit).text },
  ];
  const falls = [{ label: t('portfolio'), values: drawdown.portfolio }];
  return [
    { label: spanText(result), facts: headline },
    { label: t('valueOverTime'), days, tracks: valueTracks(result) },
    { label: resultText('drawdown'), days, tracks: falls, formatTick: percentTick },
    figureGrid(outcomesOf(result)),
    gains,
    costs,
    { label: t('contributionsOverTime'), days, tracks: contributionTracks(result) },
    yearlyContributionGrid(result, MOST_ASSET_COLUMNS),
    ...(worst ? [changeGrid(t('worstFall'), result, worst), worstDrawdownSentence(result)] : []),
    {
      label: t('effects'),
      facts: effectSteps(result, effects).map(({ label, text }) => ({ label, value: text })),
    },
    effectsSentence(result, effects),
    { label: t('whatCostsTook'), facts: [...costFacts(result, effects), turnover] },
    periodGrid(result),
    rebalancingVerdict(result, effects),
    ...returnSections(outcomesOf(result, (_, track) => t(track))),
    assumptions(result).join(' '),
  ].filter((section) => section !== null);
}
