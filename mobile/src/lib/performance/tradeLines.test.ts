import { buy, deposit, ledgerOf, sell, split } from '../ledger/testing/build';
import { historyOf } from '../ledger/testing/market';
import { closesOf } from '../valuation/pricing';
import { tradeLines } from './tradeLines';

const [MON, TUE, WED, THU, FRI] = ['2025-03-03', '2025-03-04', '2025-03-05', '2025-03-06', '2025-03-07'];

it('puts trades and the average cost on the price, in the shares of today', () => {
  const transactions = [
    deposit(MON, 5000),
    buy(MON, 'AAA', 1, 396, 4),
    buy(MON, 'AAA', 1, 404),
    split(WED, 'AAA', '4:1'),
    sell(THU, 'AAA', 4, 121),
  ];
  const history = historyOf(
    'AAA',
    { [MON]: 100, [TUE]: 105, [WED]: 110, [THU]: 120, [FRI]: 125 },
    { splits: [{ date: WED, ratio: '4:1' }] },
  );
  const closes = closesOf([history], { transactions, dismissals: [] }).get('AAA')!;
  const lines = tradeLines(ledgerOf(...transactions), 'AAA', closes, FRI)!;
  const fromMonday = (line: Float64Array) => [...line.slice(1)];
  expect(fromMonday(lines.price)).toEqual([100, 105, 110, 120, 125]);
  expect(fromMonday(lines.averageCost)).toEqual([100.5, 100.5, 100.5, 101, 101]);
  expect(fromMonday(lines.buy)).toEqual([100, NaN, NaN, NaN, NaN]);
  expect(fromMonday(lines.sell)).toEqual([NaN, NaN, NaN, 121, NaN]);
  expect(lines.isAdjusted).toBe(true);
});
