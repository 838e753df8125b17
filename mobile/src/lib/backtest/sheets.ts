import { minorUnits } from '../money';
import { RATIO_DECIMALS, roundTo } from '../rounding';
import { allTrades, assetValuesOn, SHARE_DECIMALS } from './roundedFigures';
import { contributionsByYear, contributionTable } from './tables';
import { type BacktestResult, TRACKS } from './types';

// Rows for CSV files, header first. Numbers are plain, with a decimal point; ratios are fractions.

function fixed(decimals: number): (value: number) => string {
  return (value) => roundTo(value, decimals).toFixed(decimals);
}

const ratio = fixed(RATIO_DECIMALS);

export function dailySheet(result: BacktestResult): string[][] {
  const money = fixed(minorUnits(result.currency));
  const cashIn = new Map(result.steps.map((step) => [step.day, step.cashIn]));
  const symbols = result.assets.map((asset) => asset.symbol);
  return [
    ['date', 'value', 'buy_and_hold', 'benchmark', 'cash_in', 'drawdown', ...symbols],
    ...result.days.map((date, day) => [
      date,
      ...TRACKS.map((track) => money(result.values[track][day]!)),
      money(cashIn.get(day) ?? 0),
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
