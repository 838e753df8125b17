import { APR, JAN, MAR, MAY, MONTHLY } from '../dividends/testing/portfolio';
import { reset } from '../ledger/testing/build';
import { planChange } from '../ledgerChange/planChange';
import { Investor } from '../ledgerChange/testing/investor';
import { shareGaps } from './plan/gaps';
import { planOf } from './testing/importText';

const statement = (...rows: string[]) => ['Date,Action,Symbol,Quantity,Price,Amount', ...rows].join('\n');
const BUY = `${JAN},Buy,ALFA,100,50,-5000`;
const PAID = '2024-03-15,Dividend,ALFA,,,50';
const LATER_BUY = '2024-03-20,Buy,BRVO,10,10,-100';
const paid = (me) => me.rows('dividend').map(({ date, amount }) => `${date} ${amount}`);
const paidIn = (me) => `${me.ledger.current.deposits}`;

describe('a later statement, on dividends that the app recorded meanwhile', () => {
  test.each([
    ['alone', [PAID, LATER_BUY]],
    ['overlapping', [BUY, PAID, LATER_BUY]],
  ])('%s, it gets the deposit that it needs once its own dividend has replaced one', (_, rows) => {
    const me = new Investor([MONTHLY]);
    me.import(statement(BUY));
    me.import(statement(...rows));
    expect([paid(me), paidIn(me)]).toEqual([['2024-03-15 50', `${APR} 50`, `${MAY} 50`], '5050']);
  });

  test('its sale takes the later dividends away before they are spent', () => {
    const me = new Investor([MONTHLY]);
    me.import(statement(BUY));
    me.import(statement('2024-03-20,Sell,ALFA,100,50,5000', '2024-06-03,Buy,BRVO,520,10,-5200'));
    expect([paid(me), paidIn(me)]).toEqual([[`${MAR} 50`], '5150']);
  });

  test('reinvested shares that it takes away do not cover its sale', () => {
    const me = new Investor([MONTHLY], { dividends: 'reinvest' });
    me.import(statement(BUY));
    const { draft } = planOf(statement(PAID, '2024-03-20,Sell,ALFA,101,50,5050'), { ledger: me.ledger });
    expect(shareGaps(me.ledger, planChange(draft, me.context()).change)).toMatchObject([{ qty: '1' }]);
  });
});

describe('after a reset', () => {
  test('the same statement keeps reported dividends out of its dates again, and says so once', () => {
    const me = new Investor([MONTHLY]);
    const file = statement(BUY, PAID, '2024-06-03,Buy,BRVO,1,10,-10');
    me.import(file);
    me.put(reset('2024-06-28'));
    me.import(file);
    me.import(file);
    expect([`${me.ledger.current.dividends}`, me.records.dismissals.length]).toEqual(['50', 2]);
  });

  test('an earlier export brings its declined dividend back as declined', () => {
    const me = new Investor([MONTHLY]);
    me.import(statement(BUY));
    me.remove(me.rows('dividend')[0]);
    const file = me.export();
    me.put(reset('2024-06-28'));
    me.import(file);
    expect(`${me.ledger.current.dividends}`).toBe('100');
  });
});
