import { closedPositions } from './results';
import { buy, deposit, dividend, ledgerOf, plain, sell, split } from './testing/build';
import { appraise, historyOf, quoteOf } from './testing/market';
import { lastSession, todaysChange } from './todaysChange';

const [MON, TUE, WED, THU] = ['2025-03-03', '2025-03-04', '2025-03-05', '2025-03-06'];

describe('valuing holdings', () => {
  it('weighs each holding against holdings plus cash', () => {
    const ledger = ledgerOf(deposit(MON, 2005), buy(MON, 'AAA', 10, 100, 5));
    expect(plain(appraise(ledger, TUE, [quoteOf('AAA', TUE, 150)]).valuation)).toMatchObject({
      value: '2500',
      gain: '495',
      holdings: [{ averageCost: '100.5', value: '1500', unrealizedPnL: '495', weight: 0.6 }],
    });
  });

  it.each([
    ['no quote', []],
    ['a quote in another currency', [quoteOf('AAA', TUE, 3, { currency: 'EUR' })]],
  ])('counts 5 shares bought at 20 as 100 with %s', (_, quotes) => {
    const { valuation } = appraise(ledgerOf(deposit(MON, 100), buy(MON, 'AAA', 5, 20)), TUE, quotes);
    expect(plain(valuation)).toMatchObject({
      value: '100',
      unrealizedPnL: '0',
      holdings: [{ pricing: { status: 'noPrice' } }],
    });
  });
});

describe('10 shares at 400 and a 4:1 split show no loss', () => {
  const opening = [deposit(MON, 4000), { ...buy(MON, 'AAA', 10, 400), marketPrice: '400' }];
  const splits = [{ date: WED, ratio: '4:1' }];
  const closes = { [MON]: 100, [TUE]: 100, [WED]: 100, [THU]: 100 };
  const reported = [[quoteOf('AAA', THU, 100, { splits })], [historyOf('AAA', closes, { splits })]] as const;

  it.each([
    ['recorded on its day', WED],
    ['entered a day early', TUE],
    ['entered a day late', THU],
  ])('%s', (_, day) => {
    const ledger = ledgerOf(...opening, split(day, 'AAA', '4:1'));
    const { valuation, daily } = appraise(ledger, THU, [...reported[0]], [...reported[1]]);
    expect(plain(valuation.holdings)).toMatchObject([
      { qty: '40', unrealizedPnL: '0', pricing: { price: '100' } },
    ]);
    expect([...daily.value]).toEqual([4000, 4000, 4000, 4000]);
  });

  it('when the only quote is a cached 400', () => {
    const { valuation } = appraise(ledgerOf(...opening, split(WED, 'AAA', '4:1')), THU, [
      quoteOf('AAA', TUE, 400),
    ]);
    expect(plain(valuation.holdings)).toMatchObject([
      { qty: '40', value: '4000', pricing: { price: '100' } },
    ]);
  });

  it('marked "check split" when the source silently re-adjusts its history', () => {
    const { valuation, daily } = appraise(
      ledgerOf(...opening),
      THU,
      [quoteOf('AAA', THU, 100)],
      [historyOf('AAA', closes)],
    );
    expect(plain(valuation.holdings)).toMatchObject([{ value: '4000', pricing: { status: 'checkSplit' } }]);
    expect([...daily.value]).toEqual([4000, 4000]);
    expect(daily.holdings[0]!.gaps).toEqual([{ symbol: 'AAA', from: MON, to: THU }]);
  });

  it('and the mark goes once the split is recorded', () => {
    const market = [[quoteOf('AAA', THU, 100)], [historyOf('AAA', closes)]] as [never[], never[]];
    const statusOf = (...more: ReturnType<typeof split>[]) =>
      appraise(ledgerOf(...opening, ...more), THU, ...market).pricings.get('AAA')?.status;
    expect([statusOf(), statusOf(split(WED, 'AAA', '4:1'))]).toEqual(['checkSplit', 'priced']);
  });
});

describe('today’s change', () => {
  const opening = [deposit(MON, 10_000), buy(MON, 'AAA', 10, 90)];
  const upFive = quoteOf('AAA', TUE, 105, { change: 5 });
  const changeOf = (ledger: ReturnType<typeof ledgerOf>, quotes = [upFive]) =>
    plain(todaysChange(ledger, appraise(ledger, TUE, quotes).pricings, TUE));

  it('counts older shares from the previous close', () => {
    expect(changeOf(ledgerOf(...opening))).toMatchObject({ change: '50', fraction: 0.05 });
  });

  it('counts shares bought today from their price', () => {
    expect(changeOf(ledgerOf(...opening, buy(TUE, 'AAA', 10, 104, 5)))).toMatchObject({ change: '60' });
  });

  it('counts shares sold today up to their price', () => {
    expect(changeOf(ledgerOf(...opening, sell(TUE, 'AAA', 10, 102)))).toMatchObject({ change: '20' });
  });

  it('has the last trading day to show until there is a later trade', () => {
    const sessionOf = (ledger: ReturnType<typeof ledgerOf>) =>
      lastSession(ledger, appraise(ledger, WED, [upFive]).pricings, WED);
    expect(plain(sessionOf(ledgerOf(...opening)))).toMatchObject({ day: TUE, change: '50' });
    expect(sessionOf(ledgerOf(...opening, buy(WED, 'AAA', 1, 105)))).toBeUndefined();
  });

  it('leaves out a quote from an earlier trading day', () => {
    const stale = quoteOf('BBB', MON, 50, { change: 9, asOf: `${MON}T09:00:00Z` });
    const ledger = ledgerOf(...opening, buy(MON, 'BBB', 1, 50));
    expect(changeOf(ledger, [upFive, stale])).toMatchObject({ change: '50', leftOut: ['BBB'] });
  });
});

it('keeps the results of a closed position', () => {
  const ledger = ledgerOf(
    deposit(MON, 500),
    buy(MON, 'AAA', 10, 10, 1),
    buy(MON, 'BBB', 2, 10),
    sell(TUE, 'BBB', 1, 9),
    sell(WED, 'AAA', 10, 12, 2),
    dividend(THU, 'AAA', 4),
  );
  expect(plain(closedPositions(ledger))).toMatchObject([
    {
      symbol: 'AAA',
      firstDate: MON,
      lastTradeDate: WED,
      proceeds: '120',
      costSold: '101',
      realizedPnL: '17',
      dividends: '4',
    },
  ]);
});
