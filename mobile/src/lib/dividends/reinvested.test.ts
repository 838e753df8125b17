import { buy, rename, sell, writeOff } from '../ledger/testing/build';
import { lookAt, staleSymbols } from '../ledgerChange/staleSymbols';
import { atMarket, flatHistory, SYMBOL } from '../splits/testing/market';
import { APR, JAN, MAR, MAY, MONTHLY, paying, portfolio } from './testing/portfolio';

const SILENT_ON_SPLITS = {
  ...flatHistory(50, null),
  dividends: paying(0.5, MAR, APR),
  dividendsDerived: true,
};
const SPLIT = { date: '2024-03-18', ratio: '4:1' };
const buys = (me) => me.rows('buy').map(({ qty, price }) => `${qty} at ${price}`);

describe('reinvested shares follow a correction, and raise no question of their own', () => {
  const AS_TRADED = ['10 at 200', '0.1 at 200', '0.404 at 50'];

  test.each(['2024-02-15', '2024-04-15'])('of a split that was told as on %s', (date) => {
    const me = portfolio('reinvest', SILENT_ON_SPLITS);
    me.put(buy(JAN, SYMBOL, 10, 200));
    me.tell(SYMBOL, { ...SPLIT, date });
    me.tell(SYMBOL, SPLIT);
    expect([buys(me), me.held(), me.questions()]).toEqual([AS_TRADED, '40.804', []]);
  });

  test('of a trade from today’s shares to those that were bought', () => {
    const me = portfolio('reinvest', SILENT_ON_SPLITS);
    const { id } = me.trade('buy', JAN, SYMBOL, 40);
    me.tell(SYMBOL, SPLIT);
    me.put({ ...buy(JAN, SYMBOL, 10, 200), id });
    expect([buys(me), me.held(), me.questions()]).toEqual([AS_TRADED, '40.804', []]);
  });

  test.each([
    ['as traded', 10, 200],
    ['in today’s shares', 40, 50],
  ])('and outlast shares entered %s at their worth', (_, qty, price) => {
    const me = portfolio('reinvest', SILENT_ON_SPLITS);
    me.put(atMarket(buy(JAN, SYMBOL, qty, price)), atMarket(sell('2024-03-05', SYMBOL, qty, price)));
    me.tell(SYMBOL, SPLIT);
    expect([me.held(), me.questions()]).toEqual(['0.404', []]);
  });
});

describe('a dividend stays cash where its buy would come too late', () => {
  test('on the day of a write-off', () => {
    const me = portfolio('reinvest');
    me.put(writeOff(MAR, SYMBOL));
    me.put(buy(JAN, SYMBOL, 100, 50));
    expect([me.paid(), me.held()]).toEqual([[`${MAR} 50`], '0']);
  });

  test('on the day of a change of symbol', () => {
    const me = portfolio('reinvest');
    me.put(rename(MAY, 'OLD', SYMBOL));
    me.put(buy(JAN, 'OLD', 100, 50));
    expect([me.sharesOf('OLD'), me.held()]).toEqual(['0', '102.01']);
  });
});

test('a tab with another rate corrects a dividend once, and the first tab lets that stand', () => {
  const [me, other] = [
    portfolio('reinvest'),
    portfolio('reinvest', { ...MONTHLY, dividends: paying(5, MAR) }),
  ];
  me.put(buy(JAN, SYMBOL, 100, 50));
  const before = lookAt([SYMBOL], me.context());
  other.records = me.records;
  expect(other.catchUp().dividends.changed).not.toEqual([]);
  me.records = other.records;
  expect(staleSymbols(before, lookAt([SYMBOL], me.context()), me.context())).toEqual([]);
});
