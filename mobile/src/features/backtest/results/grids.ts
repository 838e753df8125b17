import type { Fact } from '@/components/ui/Facts';
import type { Cell, Figure, Grid } from '@/components/ui/Table';
import { shareGrid, totalLine } from '@/kits/results/grids';
import { t as resultText } from '@/kits/results/strings';
import { moneyWords, percentChange, percentText, yearText } from '@/kits/results/words';
import { profitOf } from '@/lib/backtest/roundedFigures';
import {
  type ContributionRow,
  contributionsByYear,
  contributionTable,
  type EffectsTable,
} from '@/lib/backtest/tables';
import type { BacktestResult, Ending, Standing, YearOutcome } from '@/lib/backtest/types';
import { USUAL_BAND_PCT } from '@/lib/records/backtestParams';
import { format } from '@/services/locale';
import { t as formText } from '../strings';
import { t } from './strings';

// The words and figures of the tables that both the screen and the printed report show.

export function contributionGrids(
  result: BacktestResult,
  onPress?: (row: ContributionRow) => void,
): Record<'gains' | 'costs', Grid> {
  const money = moneyWords(result);
  const { rows, total } = contributionTable(result);
  const gains = (row: typeof total): Cell[] => [
    money.change(row.contribution),
    percentChange(row.shareOfPaidIn).text,
  ];
  const costs = (row: typeof total): Cell[] => [
    ...[row.weight, row.averageWeight].map(percentText),
    ...[row.fees, row.slippage].map(money.plain),
  ];
  const gainLines = rows.map((row) => ({
    cells: [row.symbol, ...gains(row), percentChange(row.ownReturn).text],
    bar: row.contribution,
    onPress: onPress && (() => onPress(row)),
  }));
  return {
    gains: {
      label: t('contributions'),
      columns: [resultText('asset'), resultText('contribution'), t('shareOfPaidIn'), t('ownReturn')],
      lines: [...gainLines, totalLine(...gains(total), '')],
    },
    costs: {
      label: t('weightsAndCosts'),
      columns: [resultText('asset'), t('targetWeight'), t('averageWeight'), t('fees'), t('slippage')],
      lines: [...rows.map((row) => ({ cells: [row.symbol, ...costs(row)] })), totalLine(...costs(total))],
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
  if (result.params.withdrawal) {
    const { withdrawn, finalValue } = effects;
    steps.push({
      label: t('withdrawn'),
      text: money.change(-withdrawn).text,
      tone: 'warning',
      from: finalValue + withdrawn,
      to: finalValue,
    });
  }
  return [
    ...steps,
    {
      label: resultText('finalValue'),
      text: money.plain(effects.finalValue),
      from: 0,
      to: effects.finalValue,
    },
  ];
}

export function costFacts(result: BacktestResult, effects: EffectsTable): Fact[] {
  const money = moneyWords(result);
  return [
    { label: t('feesPaid'), value: money.plain(effects.fees) },
    { label: t('slippagePaid'), value: money.plain(effects.slippage) },
    { label: t('forgoneGrowth'), value: money.plain(effects.forgoneGrowth) },
    { label: t('cost'), value: money.plain(effects.cost), total: true },
  ];
}

/** The final value, or when the money ran out. */
export function endingText({ finalValue, ranOutOn }: Ending, result: BacktestResult): string {
  return ranOutOn
    ? resultText('ranOut', { month: format.day(ranOutOn, 'monthYear') })
    : moneyWords(result).plain(finalValue);
}

export function periodGrid(result: BacktestResult): Grid {
  const money = moneyWords(result);
  const annual = result.periods.every(({ cagr }) => cagr !== null);
  const { withdrawal, bandPct = USUAL_BAND_PCT } = result.params;
  return {
    label: t('periods'),
    columns: [
      t('period'),
      resultText('finalValue'),
      ...(withdrawal ? [t('withdrawn')] : []),
      resultText(annual ? 'cagr' : 'totalReturn'),
      resultText('maxDrawdown'),
      t('costsPaid'),
    ],
    lines: result.periods.map((row) => ({
      cells: [
        row.period === 'band'
          ? formText('bandOf', { percent: format.quantity(bandPct) })
          : formText(row.period),
        endingText(row, result),
        ...(withdrawal ? [money.plain(row.withdrawn)] : []),
        ...[annual ? row.cagr! : row.totalReturn, row.maxDrawdown].map(percentText),
        money.plain(row.costsPaid),
      ],
      total: row.period === result.params.rebalancePeriod,
    })),
  };
}

/** Each year’s profit, then each asset’s part of it; with more assets than `mostColumns`, only which did best and worst. */
export function yearlyContributionGrid(
  result: BacktestResult,
  mostColumns: number,
  onPress?: (year: YearOutcome & Standing) => void,
): Grid {
  const money = moneyWords(result);
  const { rows } = contributionTable(result);
  const everyAsset = rows.length <= mostColumns;
  function details(amountOf: (row: ContributionRow) => number): Cell[] {
    if (everyAsset) return rows.map((row) => money.change(amountOf(row)));
    const ranked = [...rows].sort((a, b) => amountOf(b) - amountOf(a));
    return [ranked[0]!.symbol, ranked.at(-1)!.symbol];
  }
  const lines = contributionsByYear(result).map((year) => ({
    cells: [yearText(year), money.change(year.profit), ...details((row) => year.contributions[row.asset]!)],
    bar: year.profit,
    onPress: onPress && (() => onPress(year)),
  }));
  return {
    label: t('contributionsByYear'),
    columns: [
      resultText('year'),
      t('profit'),
      ...(everyAsset ? rows.map((row) => row.symbol) : [t('mostAdded'), t('leastAdded')]),
    ],
    lines: [...lines, totalLine(money.change(profitOf(result)), ...details((row) => row.contribution))],
  };
}

/** Each asset's part of a change in profit, the largest gain first. */
export function changeGrid(
  label: string,
  { assets, currency }: BacktestResult,
  { contributions }: Standing,
): Grid {
  const shares = assets.map(({ symbol }, asset) => ({ label: symbol, amount: contributions[asset]! }));
  return shareGrid(
    label,
    shares.sort((a, b) => b.amount - a.amount),
    currency,
  );
}

export const correlationText = (value: number): string => format.number(value, 2);

export function correlationGrid({ assets, correlation = [] }: BacktestResult): Grid {
  const symbols = assets.map(({ symbol }) => symbol);
  return {
    label: t('correlation'),
    columns: ['', ...symbols],
    lines: correlation.map((row, at) => ({
      cells: [
        symbols[at]!,
        ...row.map((heat) => (heat === null ? '' : { text: correlationText(heat), heat })),
      ],
    })),
  };
}
