import { contributionSheet, dailySheet, tradeSheet } from './sheets';
import { historyOf, resultOf, weekdays } from './testing/market';

const days = weekdays(40);
const halves = historyOf('DOWN', days, (day) => (day < '2020-02' ? 100 : 50));
const result = resultOf([historyOf('FLAT', days), halves], { capital: '1010', feePct: '1' });
const lines = (rows: string[][]) => rows.map((row) => row.join());

test('daily values have one row a day and one column an asset', () => {
  const sheet = lines(dailySheet(result));
  expect(sheet).toHaveLength(41);
  expect(sheet[0]).toBe('date,value,buy_and_hold,benchmark,cash_in,drawdown,DOWN,FLAT');
  expect(sheet[1]).toBe('2020-01-01,1000.00,1010.00,1010.00,1010.00,-0.0099,500.00,500.00');
  expect(sheet[40]).toBe('2020-02-25,750.00,757.50,1010.00,0.00,-0.2574,250.00,500.00');
});

test('contributions end with their total', () => {
  expect(lines(contributionSheet(result)).slice(2)).toEqual([
    'DOWN,-255.00,250.00,0.00,500.00,5.00,0.00,-0.2525,0.5000,0.4292,-0.5000,-255.00',
    'Total,-260.00,750.00,0.00,1000.00,10.00,0.00,-0.2574,1.0000,1.0000,,-260.00',
  ]);
});

test('trades carry their fill and costs', () => {
  expect(lines(tradeSheet(result))[1]).toBe('2020-01-01,DOWN,buy,start,5.0000,100.0000,500.00,5.00,0.00');
});
