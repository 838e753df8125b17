import {
  contributionsByYear,
  type ContributionRow,
  contributionTable,
  type EffectsTable,
  extremeYears,
} from '@/lib/backtest/tables';
import { profitOf } from '@/lib/backtest/roundedFigures';
import { type BacktestResult, type Metrics, type Standing, type Track, TRACKS } from '@/lib/backtest/types';
import { format } from '@/services/locale';
import { t as formText } from '../strings';
import { t } from './strings';
import { type Figure, moneyWords, percentChange, percentText, yearText } from './words';

// The words and figures of the tables that both the screen and the printed report show.

export interface Grid {
  columns: string[];
  rows: Figure[][];
  total?: Figure[];
}

const plain = (text: string): Figure => ({ text });

export interface MetricLine {
  label: string;
  note: string;
  /** One for each track. */
  figures: (Figure & { year?: string })[];
}

export function metricLines(result: BacktestResult): MetricLine[] {
  const ratio = (value: number | null): Figure =>
    value === null ? percentChange(null) : plain(format.number(value, 2));
  const line = (
    key: keyof Metrics | 'best' | 'worst',
    figureOf: (track: Track) => MetricLine['figures'][number],
  ): MetricLine => ({
    label: t(key),
    note: t(`${key}Note`),
    figures: TRACKS.map(figureOf),
  });
  const metric = <Key extends keyof Metrics>(key: Key, show: (value: Metrics[Key]) => Figure): MetricLine =>
    line(key, (track) => show(result.metrics[track][key]));
  const extreme = (key: 'best' | 'worst'): MetricLine =>
    line(key, (track) => {
      const year = extremeYears(result, track)[key];
      return { ...percentChange(year.returns[track]), year: yearText(year) };
    });
  return [
    metric('finalValue', (value) => plain(moneyWords(result).plain(value))),
    metric('totalReturn', percentChange),
    metric('cagr', percentChange),
    ...(result.params.deposit ? [metric('moneyWeightedReturn', percentChange)] : []),
    metric('volatility', (value) => plain(percentText(value))),
    metric('sharpe', ratio),
    metric('sortino', ratio),
    metric('maxDrawdown', percentChange),
    extreme('best'),
    extreme('worst'),
  ];
}

export function contributionGrids(result: BacktestResult): {
  assets: ContributionRow[];
  gains: Grid;
  costs: Grid;
} {
  const money = moneyWords(result);
  const { rows, total } = contributionTable(result);
  const gains = (row: typeof total): Figure[] => [
    money.change(row.contribution),
    plain(percentChange(row.shareOfPaidIn).text),
  ];
  const costs = (row: typeof total): Figure[] =>
    [
      percentText(row.weight),
      percentText(row.averageWeight),
      money.plain(row.fees),
      money.plain(row.slippage),
    ].map(plain);
  return {
    assets: rows,
    gains: {
      columns: [t('asset'), t('contribution'), t('shareOfPaidIn'), t('ownReturn')],
      rows: rows.map((row) => [plain(row.symbol), ...gains(row), plain(percentChange(row.ownReturn).text)]),
      total: [plain(t('total')), ...gains(total), plain('')],
    },
    costs: {
      columns: [t('asset'), t('targetWeight'), t('averageWeight'), t('fees'), t('slippage')],
      rows: rows.map((row) => [plain(row.symbol), ...costs(row)]),
      total: [plain(t('total')), ...costs(total)],
    },
  };
}

export interface EffectStep extends Figure {
  label: string;
  from: number;
  to: number;
}

export function effectSteps(result: BacktestResult, effects: EffectsTable): EffectStep[] {
  const money = moneyWords(result);
  const steps: EffectStep[] = [
    { label: t('paidIn'), text: money.plain(effects.paidIn), from: 0, to: effects.paidIn },
  ];
  const changes = [
    ['market', effects.market],
    ['rebalancing', effects.rebalancing],
    ['cost', -effects.cost],
  ] as const;
  for (const [key, amount] of changes) {
    const from = steps[steps.length - 1]!.to;
    steps.push({ label: t(key), ...money.change(amount), from, to: from + amount });
  }
  return [
    ...steps,
    { label: t('finalValue'), text: money.plain(effects.finalValue), from: 0, to: effects.finalValue },
  ];
}

export function costFacts(result: BacktestResult, effects: EffectsTable): { label: string; value: string }[] {
  const money = moneyWords(result);
  return [
    { label: t('feesPaid'), value: money.plain(effects.fees) },
    { label: t('slippagePaid'), value: money.plain(effects.slippage) },
    { label: t('forgoneGrowth'), value: money.plain(effects.forgoneGrowth) },
    { label: t('cost'), value: money.plain(effects.cost) },
  ];
}

export function periodGrid(result: BacktestResult): Grid {
  const money = moneyWords(result);
  const annual = result.metrics.portfolio.cagr !== null;
  return {
    columns: [
      t('period'),
      t('finalValue'),
      t(annual ? 'cagr' : 'totalReturn'),
      t('maxDrawdown'),
      t('costsPaid'),
    ],
    rows: result.periods.map((row) =>
      [
        formText(row.period),
        money.plain(row.finalValue),
        percentText(row.cagr ?? row.totalReturn),
        percentText(row.maxDrawdown),
        money.plain(row.costsPaid),
      ].map(plain),
    ),
  };
}

export function yearGrid(result: BacktestResult): Grid {
  return {
    columns: [t('year'), ...TRACKS.map((track) => t(track))],
    rows: result.years.map((year) => [
      plain(yearText(year)),
      ...TRACKS.map((track) => percentChange(year.returns[track])),
    ]),
    total: [plain(t('total')), ...TRACKS.map((track) => percentChange(result.metrics[track].totalReturn))],
  };
}

/** Each year’s profit, then each asset’s part of it; with more assets than `mostColumns`, only which did best and worst. */
export function yearlyContributionGrid(result: BacktestResult, mostColumns: number): Grid {
  const money = moneyWords(result);
  const { rows } = contributionTable(result);
  const everyAsset = rows.length <= mostColumns;
  function details(amountOf: (row: ContributionRow) => number): Figure[] {
    if (everyAsset) return rows.map((row) => money.change(amountOf(row)));
    const ranked = [...rows].sort((a, b) => amountOf(b) - amountOf(a));
    return [ranked[0]!, ranked[ranked.length - 1]!].map((row) => plain(row.symbol));
  }
  return {
    columns: [
      t('year'),
      t('profit'),
      ...(everyAsset ? rows.map((row) => row.symbol) : [t('mostAdded'), t('leastAdded')]),
    ],
    rows: contributionsByYear(result).map((year) => [
      plain(yearText(year)),
      money.change(year.profit),
      ...details((row) => year.contributions[row.asset]!),
    ]),
    total: [plain(t('total')), money.change(profitOf(result)), ...details((row) => row.contribution)],
  };
}

/** Each asset's part of a change in profit, the largest gain first. */
export function shareGrid(result: BacktestResult, { profit, contributions }: Standing): Grid {
  const money = moneyWords(result);
  const parts = result.assets.map(({ symbol }, asset) => ({ symbol, amount: contributions[asset]! }));
  return {
    columns: [t('asset'), t('contribution')],
    rows: parts
      .sort((a, b) => b.amount - a.amount)
      .map(({ symbol, amount }) => [plain(symbol), money.change(amount)]),
    total: [plain(t('total')), money.change(profit)],
  };
}
