import { buy, deposit, dividend, ledgerOf } from '../ledger/testing/build';
import { historyOf } from '../ledger/testing/market';
import { freezeSummary, thawSummary } from './frozen';
import { SHEETS } from './sheets';
import { summarise } from './summary';
import { dailyOf, reviewOf } from './testing/account';

const [DEC, JAN, FEB] = ['2024-12-31', '2025-01-31', '2025-02-28'];
const prices = [
  historyOf('AAA', { [DEC]: 100, [JAN]: 90, [FEB]: 120 }),
  historyOf('FUND', { [DEC]: 10, [JAN]: 11, [FEB]: 11 }),
];
const rows = () => [deposit(DEC, 1000), buy(DEC, 'AAA', 10, 100), dividend(FEB, 'AAA', 6), deposit(FEB, 50)];
const summaryOf = (...more: ReturnType<typeof rows>) =>
  summarise(
    reviewOf(
      dailyOf(ledgerOf(...rows(), ...more.map((tx) => ({ ...tx, seq: 1000 }))), FEB, prices),
      '2025-01-01',
    ),
    {
      symbol: 'FUND',
      priceOnly: ['AAA', 'UNHELD'],
    },
  );
const lines = (sheet: string[][]) => sheet.map((row) => row.join());

it('names only the price-only symbols that were held or compared', () => {
  expect(summaryOf().benchmark!.priceOnly).toEqual(['AAA']);
});

it('exports its days, returns and income', () => {
  const summary = summaryOf();
  expect(lines(SHEETS.daily(summary))).toEqual([
    'date,portfolio,same_money_in_FUND,start_value_plus_paid_in,drawdown',
    '2024-12-31,1000.00,1000.00,1000.00,0.0000',
    '2025-01-31,900.00,1100.00,1000.00,-0.1000',
    '2025-02-28,1256.00,1150.00,1050.00,0.0000',
  ]);
  expect(lines(SHEETS.returns(summary)).slice(1)).toEqual([
    '2025,1,-0.1000,0.1000',
    '2025,2,0.3400,0.0000',
    '2025,,0.2060,0.1000',
  ]);
  expect(lines(SHEETS.income(summary))[1]).toBe('2025,AAA,6.00,0.00,0.00,0.00');
  expect(lines(SHEETS.figures(summary))).toContain('gain,206.00,100.00');
});

it('exports what is not known as an empty cell', () => {
  const summary = summaryOf(buy(FEB, 'GONE', 1, 10));
  expect(lines(SHEETS.contributions(summary)).slice(2)).toEqual([
    'GONE,,,0.00,0.00,10.00,0.00,0.00,0.00,0.00',
    'Total,,,1000.00,0.00,10.00,6.00,0.00,0.00,0.00',
  ]);
  expect(lines(SHEETS.daily(summary))[3]).toBe('2025-02-28,,1150.00,1050.00,');
});

it.each([[[]], [[buy(FEB, 'GONE', 1, 10)]]])(
  'comes back from a report with every figure, and not when damaged',
  (more) => {
    const summary = summaryOf(...more);
    const frozen = JSON.parse(JSON.stringify(freezeSummary(summary)));
    const thawed = thawSummary(frozen)!;
    for (const sheet of Object.values(SHEETS)) expect(sheet(thawed)).toEqual(sheet(summary));
    expect(thawSummary({ ...frozen, paidIn: 'damaged' })).toBeNull();
  },
);
