import { applyChange } from '../ledger';
import { buy, deposit, refused, reset, sell, split } from '../ledger/testing/build';
import type { Change } from '../records/collections';
import type { Transaction } from '../records/transaction';
import { type JoinContext, joinSplits, recordableSplits } from './joinSplits';
import {
  applied,
  atMarket,
  contextOf,
  flatHistory,
  FOUR_FOR_ONE,
  quoteOf,
  sharesHeld,
  SYMBOL,
} from './testing/market';

const cash = deposit('2024-01-02', 100_000);
const reporting = { history: flatHistory(100, [FOUR_FOR_ONE]) };
const tenAt400 = () => atMarket(buy('2024-02-01', SYMBOL, 10, 400));

const adding = (...transactions: Transaction[]): Change => ({ put: { transactions } });
const save = (context: JoinContext, change: Change) => applied(context, joinSplits(change, context).change);

describe('a reported split joins a change', () => {
  test('when the shares lived through it', () => {
    const context = contextOf([cash], reporting);
    expect(joinSplits(adding(tenAt400()), context).splits).toMatchObject([
      { symbol: SYMBOL, ...FOUR_FOR_ONE },
    ]);
    expect(sharesHeld(save(context, adding(tenAt400())))).toBe('40');
  });

  test.each([
    ['bought on the day of the split', [buy('2024-03-04', SYMBOL, 10, 100)]],
    ['sold the day before', [tenAt400(), sell('2024-03-01', SYMBOL, 10, 400)]],
    ['cleared by a reset', [tenAt400(), reset('2024-02-15')]],
    ["counted in today's shares", [atMarket(buy('2024-02-01', SYMBOL, 40, 100))]],
    ["imported in today's shares", [buy('2024-02-01', SYMBOL, 40, 101)]],
  ])('but not for shares %s', (_, rows) => {
    expect(joinSplits(adding(...rows), contextOf([cash], reporting)).splits).toEqual([]);
  });

  test.each([400, 100])('so importing "buy 10 at %d, then sell 40" is accepted', (price) => {
    const rows = [buy('2024-02-01', SYMBOL, 10, price), sell('2024-04-01', SYMBOL, 40, 100)];
    expect(sharesHeld(save(contextOf([cash], reporting), adding(...rows)))).toBe('0');
  });

  test('when a buy is edited to a day before it', () => {
    const later = atMarket(buy('2024-04-01', SYMBOL, 10, 100));
    const edited = atMarket({ ...later, date: '2024-02-01', price: '400' });
    expect(sharesHeld(save(contextOf([cash, later], reporting), adding(edited)))).toBe('40');
  });

  test('when the sell or the reset that came before it is deleted', () => {
    const bought = tenAt400();
    for (const row of [sell('2024-02-20', SYMBOL, 10, 400), reset('2024-02-20')]) {
      const context = contextOf([cash, bought, row], reporting);
      expect(sharesHeld(save(context, { remove: { transactions: [row.id] } }))).toBe('40');
    }
  });

  test('from the quote alone where there is no history', () => {
    const facts = { quote: quoteOf(100, '2024-03-05', { splits: [FOUR_FOR_ONE] }) };
    expect(sharesHeld(save(contextOf([cash], facts), adding(tenAt400())))).toBe('40');
  });

  test('on its first day, before the history has a close for it', () => {
    const facts = { history: flatHistory(100, [FOUR_FOR_ONE], '2024-03-01') };
    expect(sharesHeld(save(contextOf([cash], facts), adding(tenAt400())))).toBe('40');
  });

  test('only once it has happened', () => {
    const facts = { history: flatHistory(400, [FOUR_FOR_ONE], '2024-02-23') };
    expect(joinSplits(adding(tenAt400()), contextOf([cash], facts)).splits).toEqual([]);
  });

  test('leaving out an earlier split that the shares already count', () => {
    const facts = { history: flatHistory(50, [FOUR_FOR_ONE, { date: '2024-05-06', ratio: '2:1' }]) };
    const adjustedOnce = atMarket(buy('2024-02-01', SYMBOL, 40, 100));
    expect(joinSplits(adding(adjustedOnce), contextOf([cash], facts)).splits).toMatchObject([
      { ratio: '2:1' },
    ]);
  });

  test('even a small one, which a price from within the day could hide', () => {
    const facts = { history: flatHistory(100, [{ date: '2024-03-04', ratio: '21:20' }]) };
    const filledLive = atMarket(buy('2024-02-01', SYMBOL, 20, 101.5));
    expect(sharesHeld(save(contextOf([cash], facts), adding(filledLive)))).toBe('21');
  });
});

describe('a split counts once', () => {
  test('when it was entered by hand a day off before it was reported', () => {
    const context = contextOf([cash, tenAt400(), split('2024-03-05', SYMBOL, '8:2')], reporting);
    expect(recordableSplits([SYMBOL], context)).toEqual([]);
  });

  test('when it is entered by hand after it was recorded', () => {
    const context = save(contextOf([cash], reporting), adding(tenAt400()));
    const again = split('2024-03-18', SYMBOL, '4:1');
    expect(joinSplits(adding(again), context).repeats).toEqual([again]);
    expect(sharesHeld(save(context, adding(again)))).toBe('40');
  });

  test('but the same ratio eleven trading days on is another split', () => {
    const context = save(contextOf([cash], reporting), adding(tenAt400()));
    expect(sharesHeld(save(context, adding(split('2024-03-19', SYMBOL, '4:1'))))).toBe('160');
  });

  test('and is not piled on another ratio that the user entered in its place', () => {
    const rows = [cash, buy('2024-02-01', SYMBOL, 10, 400), split('2024-03-04', SYMBOL, '5:1')];
    expect(
      recordableSplits(
        [SYMBOL],
        contextOf(rows, { quote: quoteOf(100, '2024-03-05', { splits: [FOUR_FOR_ONE] }) }),
      ),
    ).toEqual([]);
  });
});

describe('a recorded split does not come back', () => {
  const recorded = save(contextOf([cash], reporting), adding(tenAt400()));
  const row = recorded.records.transactions.find((tx) => tx.type === 'split')!;

  test.each([
    ['deleted', { remove: { transactions: [row.id] } }, '10'],
    ['moved by a month', adding({ ...row, date: '2024-04-04' }), '40'],
  ])('once %s', (_, change, shares) => {
    const after = save(recorded, change);
    expect(sharesHeld(after)).toBe(shares);
    expect(recordableSplits([SYMBOL], after)).toEqual([]);
  });

  test('and a new note dismisses nothing', () => {
    expect(save(recorded, adding({ ...row, note: 'From the statement' })).records.dismissals).toEqual([]);
  });
});

describe('a reverse split that replay refuses', () => {
  const facts = { history: flatHistory(100, [{ date: '2024-03-04', ratio: '1:10' }]) };
  const bought = atMarket(buy('2024-02-01', SYMBOL, 100, 10));
  const oversold = sell('2024-04-01', SYMBOL, 50, 100);

  test('refuses the new sell that it makes too large', () => {
    const context = contextOf([cash, bought], facts);
    const put = joinSplits(adding(oversold), context).change.put!.transactions;
    expect(refused(applyChange(context.ledger, { put }))).toMatchObject({
      code: 'notEnoughShares',
      tx: oversold,
    });
  });

  test('is not recorded unasked, and blocks no other change', () => {
    const context = contextOf([cash, bought, oversold], facts);
    expect(recordableSplits([SYMBOL], context)).toEqual([]);
    expect(sharesHeld(save(context, adding(buy('2024-05-01', SYMBOL, 1, 100))))).toBe('51');
  });

  test('joins the edit that makes room for it', () => {
    const context = contextOf([cash, bought, oversold], facts);
    expect(sharesHeld(save(context, adding({ ...oversold, qty: '5' })))).toBe('5');
  });
});
