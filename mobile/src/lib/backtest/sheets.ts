import { minorUnits } from '../money';
import { fixed, RATIO_DECIMALS } from '../rounding';
import { type Comparison, onSharedDays } from './comparison';
import { assetValuesOn, flowsAt } from './roundedFigures';
import { contributionsByYear, contributionTable } from './tables';
import { allTrades, SHARE_DECIMALS } from './trades';
import { type BacktestResult, TRACKS } from './types';

// Rows for CSV files, header first. Numbers are plain, with a decimal point; ratios are fractions.

const ratio = fixed(RATIO_DECIMALS);

export function dailySheet(result: BacktestResult): string[][] {
  const money = fixed(minorUnits(result.currency));
  const flows = new Map(result.steps.map(({ day }, step) => [day, flowsAt(result, step)]));
  const withdraws = result.params.withdrawal !== undefined;
  const symbols = result.assets.map((asset) => asset.symbol);
  return [
    [
      'date',
      'value',
      'buy_and_hold',
      'benchmark',
      'cash_in',
      ...(withdraws ? ['cash_out'] : []),
      'drawdown',
      ...symbols,
    ],
    ...result.days.map((date, day) => [
      date,
      ...TRACKS.map((track) => money(result.values[track][day]!)),
      money(flows.get(day)?.cashIn ?? 0),
      ...(withdraws ? [money(flows.get(day)?.cashOut ?? 0)] : []),
      ratio(result.drawdown.portfolio[day]!),
      ...assetValuesOn(result, day).map(money),
    ]),
  ];
}

export function contributionSheet(result: BacktestResult): string[][] {
  const money = fixed(minorUnits(result.currency));
  const { rows, total } = contributionTable(result);
  const years = contributionsByYear(result);
  const figures = (row: typeof total): string[] => [
    ...[row.contribution, row.endValue, row.sales, row.purchases, row.fees, row.slippage].map(money),
    ...[row.shareOfPaidIn, row.weight, row.averageWeight].map(ratio),
  ];
  return [
    [
      ...['symbol', 'contribution', 'end_value', 'sales', 'purchases', 'fees', 'slippage'],
      ...['share_of_paid_in', 'target_weight', 'average_weight', 'own_return'],
      ...years.map(({ year }) => `contribution_${year}`),
    ],
    ...rows.map((row) => [
      row.symbol,
      ...figures(row),
      ratio(row.ownReturn),
      ...years.map(({ contributions }) => money(contributions[row.asset]!)),
    ]),
    ['Total', ...figures(total), '', ...years.map(({ profit }) => money(profit))],
  ];
}

export function tradeSheet(result: BacktestResult): string[][] {
  const money = fixed(minorUnits(result.currency));
  return [
    ['date', 'symbol', 'side', 'reason', 'quantity', 'fill_price', 'amount', 'fee', 'slippage'],
    ...allTrades(result).map((trade) => [
      result.days[trade.day]!,
      trade.symbol,
      trade.side,
      trade.reason,
      ...[trade.quantity, trade.fill].map(fixed(SHARE_DECIMALS)),
      ...[trade.amount, trade.fee, trade.slippage].map(money),
    ]),
  ];
}

export function correlationSheet({ assets, correlation = [] }: BacktestResult): string[][] {
  const symbols = assets.map((asset) => asset.symbol);
  return [['symbol', ...symbols], ...correlation.map((row, at) => [symbols[at]!, ...row.map(ratio)])];
}

export function startSheet({ everyStart, currency }: BacktestResult): string[][] {
  const money = fixed(minorUnits(currency));
  return [
    ['start', 'end', 'final_value', 'withdrawn', 'profit', 'benchmark_profit', 'ran_out_on'],
    ...(everyStart?.starts ?? []).map((start) => [
      start.startDate,
      start.endDate,
      ...[start.finalValue, start.withdrawn, start.profit, start.benchmarkProfit].map(money),
      start.ranOutOn ?? '',
    ]),
  ];
}

export function comparisonSheet(comparison: Comparison): string[][] {
  const { days, values, drawdowns, benchmark } = onSharedDays(comparison);
  const money = fixed(minorUnits(comparison.results[0]!.currency));
  const names = comparison.params.mixes.map(({ name }) => name);
  return [
    ['date', ...names, 'benchmark', ...names.map((name) => `${name} drawdown`)],
    ...days.map((date, day) => [
      date,
      ...[...values, benchmark].map((series) => money(series[day])),
      ...drawdowns.map((series) => ratio(series[day])),
    ]),
  ];
}
