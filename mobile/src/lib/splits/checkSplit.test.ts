import { buy, deposit, sell, split } from '../ledger/testing/build';
import type { Transaction } from '../records/transaction';
import { checkSplit } from './checkSplit';
import { planChange } from '../ledgerChange/planChange';
import { type JoinContext, recordableSplits } from './joinSplits';
import type { MarketFacts } from './reported';
import { keepSharesChange, remedyChange } from './resolveDoubt';
import { symbolBook } from './symbolBook';
import {
  applied,
  atMarket,
  contextOf,
  flatHistory,
  FOUR_FOR_ONE,
  LAST_DAY,
  quoteOf,
  sharesHeld,
  SYMBOL,
} from './testing/market';

const cash = deposit('2024-01-02', 100_000);
const tenAt400 = atMarket(buy('2024-02-01', SYMBOL, 10, 400));
const silent = { history: flatHistory(100, null), quote: quoteOf(100) };
const reporting = { history: flatHistory(100, [FOUR_FOR_ONE]), quote: quoteOf(100) };

const holding = (rows: Transaction[], facts: MarketFacts) => contextOf([cash, ...rows], facts);
const doubtOf = ({ records, factsOf }: JoinContext) =>
  checkSplit(symbolBook(records, SYMBOL), factsOf(SYMBOL));

function fixed(context: JoinContext): JoinContext {
  const change = remedyChange(doubtOf(context)!, 'fix');
  const after = applied(context, planChange(change, context).change);
  expect(doubtOf(after)).toBeNull();
  return after;
}

describe('no doubt', () => {
  test.each<[string, Transaction[], MarketFacts]>([
    ['with the split recorded', [tenAt400, split('2024-03-04', SYMBOL, '4:1')], reporting],
    ['with it entered a day off', [tenAt400, split('2024-03-05', SYMBOL, '4:1')], silent],
    ['after a move of 12% within the day', [atMarket(buy('2024-02-01', SYMBOL, 10, 112))], silent],
    ['over a made-up price that kept the market price', [{ ...tenAt400, marketPrice: '100' }], silent],
    ['once the shares are sold', [tenAt400, sell('2024-02-02', SYMBOL, 10, 400)], silent],
    ["until the day's own close is in", [atMarket(buy('2024-07-01', SYMBOL, 10, 50))], silent],
    ['without a history', [tenAt400], { quote: quoteOf(100) }],
    [
      "over today's shares once the source reports the split",
      [atMarket(buy('2024-02-01', SYMBOL, 40, 100))],
      reporting,
    ],
  ])('%s', (_, rows, facts) => {
    expect(doubtOf(holding(rows, facts))).toBeNull();
  });
});

describe('a history that was silently re-adjusted', () => {
  test('is doubted, and recording the split gives 40 shares', () => {
    const context = holding([tenAt400], silent);
    expect(doubtOf(context)).toMatchObject({
      ratio: '4:1',
      remedy: { kind: 'record', earliest: '2024-02-02', latest: LAST_DAY },
    });
    expect(sharesHeld(fixed(context))).toBe('40');
  });

  test('is caught by the price of an imported trade too', () => {
    expect(doubtOf(holding([buy('2024-02-01', SYMBOL, 10, 395)], silent))?.ratio).toBe('4:1');
  });

  test('is doubted still when the old count of shares was sold at the new price', () => {
    const context = holding([tenAt400, sell('2024-04-02', SYMBOL, 10, 100)], silent);
    expect(fixed(context).ledger.current.realizedPnL.toString()).toBe('0');
  });

  test('puts the split no later than the first trade in the new shares', () => {
    const context = holding([tenAt400, atMarket(buy('2024-04-02', SYMBOL, 1, 100))], silent);
    expect(doubtOf(context)?.remedy).toMatchObject({ latest: '2024-04-02' });
    expect(sharesHeld(fixed(context))).toBe('41');
  });

  test('restates a trade filled from the very last close, after which no split can be dated', () => {
    const filledLater = { ...atMarket(buy('2024-09-02', SYMBOL, 10, 400)), marketDay: LAST_DAY };
    const after = fixed(holding([filledLater], silent));
    expect(after.records.transactions.at(-1)).toMatchObject({ qty: '40', price: '100', marketPrice: '100' });
  });

  test('moves a split that was dated after the last price, instead of adding a second', () => {
    expect(sharesHeld(fixed(holding([tenAt400, split('2024-09-02', SYMBOL, '4:1')], silent)))).toBe('40');
  });

  test('is no longer doubted once the user keeps the share count', () => {
    const context = holding([tenAt400], silent);
    const after = applied(context, keepSharesChange(doubtOf(context)!, 'kept'));
    expect([doubtOf(after), sharesHeld(after)]).toEqual([null, '10']);
  });
});

test('a recorded split that the prices never had is removed', () => {
  const context = holding([tenAt400, split('2024-03-04', SYMBOL, '4:1')], {
    history: flatHistory(400, null),
  });
  expect(doubtOf(context)?.remedy.kind).toBe('remove');
  expect(sharesHeld(fixed(context))).toBe('10');
});

test('lots in old and in new shares get no split: the old ones are restated', () => {
  const context = holding([atMarket(buy('2024-01-15', SYMBOL, 4, 100)), tenAt400], reporting);
  expect(recordableSplits([SYMBOL], context)).toEqual([]);
  expect(sharesHeld(fixed(context))).toBe('44');
});

test('a reported split is doubted until it is recorded', () => {
  expect(doubtOf(holding([tenAt400], reporting))).toMatchObject({ reported: FOUR_FOR_ONE });
});

test('a deleted split leaves a doubt, not a loss, and can be put back on its reported day', () => {
  const dismissal = { id: 'd', kind: 'split', symbol: SYMBOL, ...FOUR_FOR_ONE } as const;
  const context = contextOf([cash, tenAt400], reporting, [dismissal]);
  expect(doubtOf(context)?.remedy).toMatchObject({ kind: 'record', date: FOUR_FOR_ONE.date });
  expect(sharesHeld(fixed(context))).toBe('40');
});

test('a split that replay refuses is doubted, and can be declined', () => {
  const facts = { history: flatHistory(100, [{ date: '2024-03-04', ratio: '1:10' }]) };
  const context = holding(
    [atMarket(buy('2024-02-01', SYMBOL, 100, 10)), sell('2024-04-01', SYMBOL, 50, 100)],
    facts,
  );
  expect(doubtOf(context)).toMatchObject({ ratio: '1:10' });
  expect(doubtOf(applied(context, keepSharesChange(doubtOf(context)!, 'kept')))).toBeNull();
});
