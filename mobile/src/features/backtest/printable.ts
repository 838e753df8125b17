import { cumulativeLines } from '@/lib/backtest/cumulative';
import { profitOf } from '@/lib/backtest/roundedFigures';
import { effectsTable, turnoverOf, worstDrawdownContributions } from '@/lib/backtest/tables';
import { type BacktestResult, TRACKS } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import type { GridSection, ReportSection } from '@/kits/analysis/sections';
import {
  contributionGrids,
  costFacts,
  effectSteps,
  type Grid,
  metricLines,
  periodGrid,
  shareGrid,
  yearGrid,
  yearlyContributionGrid,
} from './results/grids';
import { assumptions, effectsSentence, rebalancingVerdict, worstDrawdownSentence } from './results/sentences';
import { t } from './results/strings';
import {
  type Figure,
  groupName,
  moneyWords,
  monthNames,
  percentText,
  percentTick,
  spanText,
  trackName,
} from './results/words';

const MOST_LINES = 6;
const MOST_ASSET_COLUMNS = 5;

const texts = (figures: Figure[]): string[] => figures.map((figure) => figure.text);
const notes = (...sentences: (string | null)[]): ReportSection[] =>
  sentences.filter((text) => text !== null).map((text) => ({ kind: 'note', text }));

function table(title: string, { columns, rows, total }: Grid): GridSection {
  return { kind: 'table', title, columns, rows: rows.map(texts), total: total && texts(total) };
}

function valueSections(result: BacktestResult): ReportSection[] {
  const { days, values, drawdown } = result;
  const money = moneyWords(result);
  const facts = [
    { label: t('finalValue'), value: money.plain(result.metrics.portfolio.finalValue) },
    { label: t('paidIn'), value: money.plain(result.paidIn) },
    { label: t('profit'), value: money.change(profitOf(result)).text },
  ];
  return [
    { kind: 'facts', title: spanText(result), facts },
    {
      kind: 'lines',
      title: t('valueOverTime'),
      days,
      series: TRACKS.map((track) => ({ label: trackName(result, track), values: values[track] })),
      formatTick: format.compact,
    },
    {
      kind: 'lines',
      title: t('drawdown'),
      days,
      series: [{ label: t('portfolio'), values: drawdown.portfolio }],
      formatTick: percentTick,
    },
    {
      kind: 'table',
      title: t('sideBySide'),
      columns: ['', ...TRACKS.map((track) => trackName(result, track))],
      rows: metricLines(result).map(({ label, figures }) => [
        label,
        ...figures.map(({ text, year }) => (year ? `${text} (${year})` : text)),
      ]),
    },
  ];
}

function contributionSections(result: BacktestResult): ReportSection[] {
  const { gains, costs } = contributionGrids(result);
  const worst = worstDrawdownContributions(result);
  const lines = cumulativeLines(result, MOST_LINES);
  return [
    table(t('contributions'), gains),
    table(t('weightsAndCosts'), costs),
    {
      kind: 'lines',
      title: t('contributionsOverTime'),
      days: result.days,
      series: lines.map(({ assets, values }) => ({ label: groupName(result, assets), values })),
      formatTick: format.compact,
    },
    table(t('contributionsByYear'), yearlyContributionGrid(result, MOST_ASSET_COLUMNS)),
    ...(worst
      ? [table(t('worstFall'), shareGrid(result, worst)), ...notes(worstDrawdownSentence(result))]
      : []),
  ];
}

function effectSections(result: BacktestResult): ReportSection[] {
  const effects = effectsTable(result);
  const steps = effectSteps(result, effects).map(({ label, text }) => ({ label, value: text }));
  const { share, yearly } = turnoverOf(result);
  const turnover = { label: t(yearly ? 'turnoverAYear' : 'turnover'), value: percentText(share) };
  return [
    { kind: 'facts', title: t('effects'), facts: steps },
    ...notes(effectsSentence(result, effects)),
    { kind: 'facts', title: t('whatCostsTook'), facts: [...costFacts(result, effects), turnover] },
    table(t('periods'), periodGrid(result)),
    ...notes(rebalancingVerdict(result, effects)),
  ];
}

function returnSections(result: BacktestResult): ReportSection[] {
  const { years, drawdowns } = result;
  const monthly = (change: number | null): string =>
    change === null ? '' : format.percent(change, { decimals: 1 });
  const falls: GridSection = {
    kind: 'table',
    title: t('worstDrawdowns'),
    columns: [t('peak'), t('trough'), t('recovery'), t('drawdown')],
    rows: drawdowns.map(({ peak, trough, recovery, depth }) => [
      format.day(peak),
      format.day(trough),
      recovery ? format.day(recovery) : t('notRecovered'),
      percentText(depth),
    ]),
  };
  return [
    table(t('yearlyReturns'), yearGrid(result)),
    ...notes(years.some((year) => year.partial) ? t('partYearNote') : null),
    {
      kind: 'table',
      title: t('monthlyReturns'),
      columns: [t('year'), ...monthNames()],
      rows: years.map(({ year, months }) => [String(year), ...months.map(monthly)]),
      heat: years.map(({ months }) => months.map((change) => change ?? 0)),
    },
    ...(drawdowns.length > 0 ? [falls] : []),
  ];
}

/** Everything but the single trades, which export as CSV. */
export function backtestSections(result: BacktestResult): ReportSection[] {
  return [
    ...valueSections(result),
    ...contributionSections(result),
    ...effectSections(result),
    ...returnSections(result),
    ...notes(assumptions(result).join(' ')),
  ];
}
