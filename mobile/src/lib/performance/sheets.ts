import { minorUnits } from '../money';
import { fixed, RATIO_DECIMALS } from '../rounding';
import { type Figures, pricedValues } from './figures';
import { INCOME_COLUMNS } from './income';
import { isAYearOrMore } from './returnFigures';
import type { Summary } from './summary';

// Rows for CSV files, header first. Numbers are plain, ratios are fractions, and what is not known is empty.

type Sheet = string[][];

const CASH = 'Cash';

const ratio = fixed(RATIO_DECIMALS);
const moneyOf = ({ currency }: Summary): ReturnType<typeof fixed> => fixed(minorUnits(currency));

function columnsOf({ portfolio, benchmark }: Summary): [name: string, figures: Figures][] {
  if (!benchmark) return [['portfolio', portfolio]];
  const withDue: [string, Figures][] =
    benchmark.due === 0 ? [] : [['with_dividends_due', benchmark.likeWithLike]];
  return [['portfolio', portfolio], ...withDue, [`same_money_in_${benchmark.symbol}`, benchmark.figures]];
}

function figures(summary: Summary): Sheet {
  const money = moneyOf(summary);
  const columns = columnsOf(summary);
  const { startValue, deposits, withdrawals } = summary.statement;
  const cells: Record<string, (figures: Figures) => string> = {
    from: () => summary.from,
    to: () => summary.to,
    currency: () => summary.currency,
    start_value: () => money(startValue),
    deposits: () => money(deposits),
    withdrawals: () => money(withdrawals),
    gain: ({ gain }) => money(gain),
    end_value: ({ endValue }) => money(endValue),
    time_weighted: ({ returns }) => ratio(returns?.totalReturn),
    time_weighted_a_year: ({ returns }) => ratio(returns?.cagr),
    [isAYearOrMore(summary) ? 'money_weighted_a_year' : 'money_weighted']: ({ moneyWeighted }) =>
      ratio(moneyWeighted),
    volatility: ({ returns }) => ratio(returns?.volatility),
    max_drawdown: ({ returns }) => ratio(returns?.maxDrawdown),
  };
  return [
    ['figure', ...columns.map(([name]) => name)],
    ...Object.entries(cells).map(([name, cellOf]) => [name, ...columns.map(([, column]) => cellOf(column))]),
  ];
}

function daily(summary: Summary): Sheet {
  const { days, paidIn, portfolio, statement } = summary;
  const money = moneyOf(summary);
  const columns = columnsOf(summary);
  const values = columns.map(([, column]) => pricedValues(column, days));
  return [
    ['date', ...columns.map(([name]) => name), 'start_value_plus_paid_in', 'drawdown'],
    ...days.map((date, point) => [
      date,
      ...values.map((column) => money(column?.[point])),
      money(statement.startValue === null ? null : paidIn[point]),
      ratio(portfolio.drawdown?.[point]),
    ]),
  ];
}

function contributions(summary: Summary): Sheet {
  const money = moneyOf(summary);
  const fields = ['amount', 'endValue', 'startValue', 'sales', 'purchases', ...INCOME_COLUMNS] as const;
  const total = (field: (typeof fields)[number]): number =>
    summary.contributions.reduce((sum, line) => sum + (line[field] ?? NaN), 0);
  return [
    ['holding', 'contribution', 'end_value', 'start_value', 'sales', 'purchases', ...INCOME_COLUMNS],
    ...summary.contributions.map((line) => [
      line.symbol ?? CASH,
      ...fields.map((field) => money(line[field])),
    ]),
    ['Total', ...fields.map((field) => money(total(field)))],
  ];
}

function returns(summary: Summary): Sheet {
  const columns = columnsOf(summary);
  const rows = (summary.portfolio.returns?.years ?? []).flatMap(({ year, months }, at) => {
    const years = columns.map(([, column]) => column.returns?.years[at]);
    const monthRows = months.flatMap((rate, month) =>
      rate === null
        ? []
        : [[String(year), String(month + 1), ...years.map((own) => ratio(own?.months[month]))]],
    );
    return [...monthRows, [String(year), '', ...years.map((own) => ratio(own?.rate))]];
  });
  return [['year', 'month', ...columns.map(([name]) => name)], ...rows];
}

function income(summary: Summary): Sheet {
  const money = moneyOf(summary);
  return [
    ['year', 'holding', ...INCOME_COLUMNS],
    ...summary.income.map((line) => [
      String(line.year),
      line.symbol ?? CASH,
      ...INCOME_COLUMNS.map((column) => money(line[column])),
    ]),
  ];
}

export const SHEETS = { figures, daily, contributions, returns, income };
