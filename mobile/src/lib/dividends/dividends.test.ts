import fc from 'fast-check';
import { buy, deposit, dividend, rename, reset, sell, split, withdraw } from '../ledger/testing/build';
import { planChange } from '../ledgerChange/planChange';
import { applyChanges, reverseOf } from '../records/changes';
import { atMarket, flatHistory, FOUR_FOR_ONE, SYMBOL } from '../splits/testing/market';
import { APR, JAN, MAR, MAY, MONTHLY, paying, portfolio } from './testing/portfolio';

const hundred = () => atMarket(buy(JAN, SYMBOL, 100, 50));
const each = (amount) => [MAR, APR, MAY].map((date) => `${date} ${amount}`);

describe('by default a reported dividend', () => {
  test('joins the buy that earns it, on its ex-date, with its shares and rate', () => {
    const me = portfolio();
    expect(me.put(hundred()).dividends.added[0]).toMatchObject({
      exDate: MAR,
      shares: '100',
      perShare: '0.5',
    });
    expect(me.paid()).toEqual(each(50));
    expect(me.catchUp().change.put.transactions).toEqual([]);
  });

  test('goes to the shares held the day before the ex-date', () => {
    const me = portfolio();
    me.put(buy(MAR, SYMBOL, 10, 50), sell(APR, SYMBOL, 10, 50));
    expect(me.paid()).toEqual([`${APR} 5`]);
  });

  test('is recorded when first seen, but not while it is only announced', () => {
    const me = portfolio('cash', null);
    me.put(hundred());
    me.history = { ...MONTHLY, dividends: paying(0.5, MAR, MAR, '2024-09-02') };
    me.catchUp();
    expect(me.paid()).toEqual([`${MAR} 100`]);
  });

  test('is left out in another currency', () => {
    const me = portfolio('cash', { ...MONTHLY, currency: 'EUR' });
    me.put(hundred());
    expect(me.paid()).toEqual([]);
  });

  test('follows an edit and a delete of its trade, offline too, and one undo takes all back', () => {
    const [me, bought] = [portfolio(), hundred()];
    me.put(bought);
    me.history = null;
    me.put({ ...bought, qty: '10' });
    expect(me.paid()).toEqual(each(5));
    const before = me.records;
    const { change, dividends } = me.remove(bought);
    expect([me.paid(), dividends.removed.length, me.records.dismissals]).toEqual([[], 3, []]);
    me.records = applyChanges(me.records, [reverseOf(change, before)]);
    expect(me.paid()).toEqual(each(5));
  });

  test('keeps a change from going through where its cash was spent', () => {
    const [me, bought] = [portfolio(), atMarket(buy(JAN, SYMBOL, 200, 50))];
    me.put(bought, withdraw('2024-06-03', 300));
    const { preview } = planChange({ put: { transactions: [{ ...bought, date: APR }] } }, me.context());
    expect(preview).toMatchObject({ refusal: { code: 'notEnoughCash', tx: { type: 'withdraw' } } });
  });

  test('is not paid again when the source moves its date or rounds it otherwise', () => {
    const me = portfolio();
    me.put(hundred());
    me.history = { ...MONTHLY, dividends: paying(0.501, '2024-03-04', APR, MAY) };
    me.catchUp();
    expect(me.paid()).toEqual(each(50));
  });
});

describe('what the user does stands', () => {
  const edit = ({ id, type, symbol, date, amount }, changes) => ({
    id,
    type,
    symbol,
    date,
    amount,
    ...changes,
  });

  test('an edited dividend stops following and still answers the same one, whatever its date', () => {
    const [me, bought] = [portfolio(), hundred()];
    me.put(bought);
    me.put(edit(me.rows('dividend')[0], { date: '2024-03-31', amount: '42.5' }));
    me.put({ ...bought, qty: '10' });
    expect(me.paid()).toEqual(['2024-03-31 42.5', `${APR} 5`, `${MAY} 5`]);
  });

  test('a note alone leaves it following', () => {
    const [me, bought] = [portfolio(), hundred()];
    me.put(bought);
    me.put(edit(me.rows('dividend')[0], { note: 'Spring' }));
    me.put({ ...bought, qty: '10' });
    expect(me.rows('dividend')[0]).toMatchObject({ amount: '5', note: 'Spring' });
  });

  test('a deleted one does not come back, until the same shares are bought after a reset', () => {
    const me = portfolio();
    me.put(hundred());
    me.remove(me.rows('dividend')[0]);
    me.catchUp();
    expect([me.paid(), me.due()]).toEqual([each(50).slice(1), [`${MAR} 50 declined`]]);
    me.put(reset('2024-06-03'));
    me.put(deposit(JAN, 500), buy(JAN, SYMBOL, 10, 50));
    expect(me.paid()).toEqual([...each(50).slice(1), ...each(5)]);
  });

  test.each([
    ['3 days early', ['2024-02-27'], [APR, MAY]],
    ['4 days early', ['2024-02-26'], [MAR, APR, MAY]],
    ['nearest to the second', ['2024-04-15'], [MAR, MAY]],
    ['twice near the second', ['2024-04-15', '2024-04-16'], [MAY]],
    ['60 days late', ['2024-06-30'], [MAR, APR]],
    ['61 days late', ['2024-07-01'], [MAR, APR, MAY]],
  ])('a dividend typed %s takes the place of the right reported one', (_, typed, left) => {
    const me = portfolio();
    me.put(hundred());
    me.put(...typed.map((date) => dividend(date, SYMBOL, 49)));
    expect(me.rows('dividend').flatMap((tx) => tx.exDate ?? [])).toEqual(left);
  });

  test('none is added inside the dates of a statement that lists dividends', () => {
    const me = portfolio();
    const dismissals = [{ id: 'statement', kind: 'statement', date: JAN, until: '2024-04-30' }];
    me.save({ put: { transactions: [hundred(), dividend('2024-03-15', SYMBOL, 42)], dismissals } });
    expect([me.paid(), me.due()]).toEqual([['2024-03-15 42', `${MAY} 50`], []]);
  });

  test('in an earlier period they follow an edit, and stay in that period', () => {
    const [me, bought] = [portfolio(), hundred()];
    me.put(bought);
    me.put(reset('2024-06-03'));
    me.put({ ...bought, qty: '10' });
    expect(me.context().ledger.periods.map(({ dividends }) => `${dividends}`)).toEqual(['15', '0']);
  });
});

describe.each(['ask', 'unasked'])('with the setting %s', (setting) => {
  test('dividends are due and unrecorded, until the setting changes', () => {
    const me = portfolio(setting);
    me.put(hundred());
    expect([me.paid(), me.due()]).toEqual([[], each(50)]);
    me.save({ settings: { dividends: 'cash' }, recheck: [SYMBOL] });
    expect([me.paid(), me.due()]).toEqual([each(50), []]);
  });

  test('one accepted with another date is not offered again, and the next one still is', () => {
    const me = portfolio(setting);
    me.put(hundred(), { ...dividend('2024-03-31', SYMBOL, 50), exDate: MAR });
    expect(me.due()).toEqual(each(50).slice(1));
  });
});

describe('reinvested', () => {
  test('each buys at that day’s close, leaves no cash and earns the next', () => {
    const me = portfolio('reinvest');
    me.put(hundred());
    expect(me.paid()).toEqual([`${MAR} 50`, `${APR} 50.5`, `${MAY} 51.01`]);
    expect([me.held(), `${me.context().ledger.current.cash}`]).toEqual(['103.0302', '5000']);
  });

  test('the buys follow the trade, and go with it', () => {
    const [me, bought] = [portfolio('reinvest'), hundred()];
    me.put(bought);
    me.put({ ...bought, qty: '10' });
    expect(me.held()).toBe('10.303');
    me.remove(bought);
    expect(me.records.transactions).toHaveLength(1);
  });

  test('a buy follows its edited dividend, and goes with a deleted one', () => {
    const me = portfolio('reinvest');
    me.put(hundred());
    me.put({ ...me.rows('dividend')[2], amount: '25', date: '2024-05-15' });
    expect(me.rows('buy').at(-1)).toMatchObject({ qty: '0.5', date: '2024-05-15', marketDay: MAY });
    me.remove(me.rows('dividend')[2]);
    expect(me.held()).toBe('102.01');
  });

  test('a deleted buy leaves its dividend as cash', () => {
    const me = portfolio('reinvest');
    me.put(hundred());
    me.remove(me.rows('buy')[1]);
    expect(me.paid()).toEqual([`${MAR} 50`, `${APR} 50`, `${MAY} 50.5`]);
  });
});

describe('across a split', () => {
  const splitting = {
    ...flatHistory(50, [FOUR_FOR_ONE]),
    dividends: [...paying(2, MAR), ...paying(0.5, APR)],
  };

  test.each([
    ['as traded', atMarket(buy(JAN, SYMBOL, 10, 200)), '2'],
    ['in today’s shares', atMarket(buy(JAN, SYMBOL, 40, 50)), '0.5'],
  ])('shares entered %s earn the same', (_, bought, firstRate) => {
    const me = portfolio('cash', splitting);
    me.put(bought);
    expect([me.paid(), me.rows('dividend')[0].perShare]).toEqual([[`${MAR} 20`, `${APR} 20`], firstRate]);
  });

  test('a reinvestment before it is at the price as traded, and is split too', () => {
    const me = portfolio('reinvest', splitting);
    me.put(atMarket(buy(JAN, SYMBOL, 10, 200)));
    expect(me.rows('buy').map(({ qty, price }) => `${qty} at ${price}`)).toEqual([
      '10 at 200',
      '0.1 at 200',
      '0.404 at 50',
    ]);
  });

  test('nothing is recorded while the shares are in doubt, and worked-out dividends are multiplied back once the split is told', () => {
    const me = portfolio('cash', {
      ...flatHistory(50, null),
      dividends: paying(0.5, MAR, APR),
      dividendsDerived: true,
    });
    me.put(atMarket(buy(JAN, SYMBOL, 10, 200)));
    expect(me.paid()).toEqual([]);
    me.put(split(FOUR_FOR_ONE.date, SYMBOL, '4:1'));
    expect(me.paid()).toEqual([`${MAR} 20`, `${APR} 20`]);
  });
});

test('shares held under an old symbol earn what the source lists under the new one', () => {
  const me = portfolio();
  me.put(buy(JAN, 'OLD', 100, 50));
  me.put(rename('2024-03-20', 'OLD', SYMBOL));
  expect(me.rows('dividend').map(({ symbol, amount }) => `${symbol} ${amount}`)).toEqual([
    'OLD 50',
    'ALFA 50',
    'ALFA 50',
  ]);
  me.put(dividend('2024-03-25', SYMBOL, 49));
  expect(me.paid()).toEqual(['2024-03-25 49', ...each(50).slice(1)]);
});

test('the dividends are the same however the trades were entered, edited and deleted', () => {
  const trade = fc.tuple(
    fc.nat(4),
    fc.constantFrom(JAN, '2024-02-29', MAR, '2024-03-15', APR, MAY),
    fc.nat(30),
  );
  const property = fc.property(
    fc.constantFrom('cash', 'reinvest'),
    fc.array(trade, { minLength: 3 }),
    (setting, steps) => {
      const me = portfolio(setting);
      for (const [slot, date, qty] of steps) {
        const tx = { ...buy(date, SYMBOL, qty, 50), id: `slot-${slot}` };
        if (qty < 5) me.remove(tx);
        else me.put(tx);
      }
      const atOnce = portfolio(setting);
      atOnce.put(...me.rows('buy').filter((tx) => !tx.reinvests));
      expect([me.paid(), me.held()]).toEqual([atOnce.paid(), atOnce.held()]);
    },
  );
  fc.assert(property, { seed: 20_240_301, numRuns: 60 });
});
