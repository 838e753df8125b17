import { isSameRatio } from '@stock-research/market/splitRatio';
import fc from 'fast-check';
import { accepted, buy, deposit, reset, sell, split } from '../ledger/testing/build';
import { planChange } from '../ledgerChange/planChange';
import { marketFill, planOrder } from '../order/plan';
import type { ChangeDraft } from '../records/collections';
import type { Transaction } from '../records/transaction';
import { isSplit } from '../records/transactionTypes';
import { portfolioOn, priceAtClose } from '../tracker/prices';
import { type JoinContext, recordableSplits } from './joinSplits';
import { ledgerQuestion, ledgerQuestions, suspectQuestions } from './questions';
import type { MarketFacts } from './reported';
import { keepShares, knownRemedy } from './settle';
import { symbolBook } from './symbolBook';
import { likelyRatios, tellSplits, type Told, toldSoFar } from './tellSplits';
import {
  applied,
  atMarket,
  contextOf,
  flatHistory,
  FOUR_FOR_ONE,
  jumpingHistory,
  LAST_DAY,
  quoteOf,
  sharesHeld,
  SYMBOL,
} from './testing/market';

const cash = deposit('2024-01-02', 100_000);
const tenAt400 = atMarket(buy('2024-02-01', SYMBOL, 10, 400));
const silent = { history: flatHistory(100, null), quote: quoteOf(100) };
const reporting = { history: flatHistory(100, [FOUR_FOR_ONE]), quote: quoteOf(100) };
const suspecting = { history: jumpingHistory() };

const holding = (rows: Transaction[], facts: MarketFacts) => contextOf([cash, ...rows], facts);
const historyOf = (context: JoinContext) => context.factsOf(SYMBOL).history!;
const questionOf = ({ records, factsOf }: JoinContext, period?: number) =>
  ledgerQuestion(symbolBook(records, SYMBOL, period), factsOf(SYMBOL));

function save(context: JoinContext, draft: ChangeDraft): JoinContext {
  const { change, preview } = planChange(draft, context);
  accepted(preview);
  return applied(context, change);
}

const add = (context: JoinContext, ...transactions: Transaction[]) =>
  save(context, { put: { transactions } });
const tell = (context: JoinContext, ...told: Told[]) =>
  save(context, tellSplits(told, context.records, historyOf(context)));
const remedy = (context: JoinContext) => save(context, knownRemedy(questionOf(context)!, 'fix')!);
const keep = (context: JoinContext) => save(context, keepShares(questionOf(context)!, context.newId));

function expectSettledAt(context: JoinContext, shares: string) {
  expect([questionOf(context), sharesHeld(context)]).toEqual([null, shares]);
}

function fillOn(context: JoinContext, date: string) {
  const result = marketFill(SYMBOL, date, { ...context, today: '2024-07-01', sample: false });
  return result?.ok && result.fill.fields.price;
}

describe('no question', () => {
  test.each<[string, Transaction[], MarketFacts]>([
    ['with the split recorded', [tenAt400, split('2024-03-04', SYMBOL, '4:1')], reporting],
    ['with it entered a day off', [tenAt400, split('2024-03-05', SYMBOL, '4:1')], silent],
    ['after a move of 12% within the day', [atMarket(buy('2024-02-01', SYMBOL, 10, 112))], silent],
    ['over a made-up price that kept the market price', [{ ...tenAt400, marketPrice: '100' }], silent],
    ['for shares bought and sold before the split', [tenAt400, sell('2024-02-02', SYMBOL, 10, 420)], silent],
    ["until the day's own close is in", [atMarket(buy('2024-07-01', SYMBOL, 10, 50))], silent],
    ['without a history', [tenAt400], { quote: quoteOf(100) }],
    [
      "over today's shares once the source reports the split",
      [atMarket(buy('2024-02-01', SYMBOL, 40, 100))],
      reporting,
    ],
    ['for shares bought on the day of a jump', [buy('2024-03-04', SYMBOL, 10, 100)], suspecting],
    ['for shares sold before a jump', [tenAt400, sell('2024-03-01', SYMBOL, 10, 400)], suspecting],
  ])('%s', (_, rows, facts) => {
    expect(questionOf(holding(rows, facts))).toBeNull();
  });
});

describe('a price that is off a silent source', () => {
  test.each([420, 395, 450, 225])('at %d raises the question, and records nothing', (price) => {
    const context = add(holding([], silent), buy('2024-02-01', SYMBOL, 10, price));
    expect([questionOf(context)?.kind, sharesHeld(context)]).toEqual(['unexplained', '10']);
    expect(knownRemedy(questionOf(context)!, 'fix')).toBeNull();
  });

  test('is settled by the told split, which then counts as reported', () => {
    const context = tell(holding([buy('2024-02-01', SYMBOL, 10, 420)], silent), FOUR_FOR_ONE);
    expectSettledAt(context, '40');
    expect([fillOn(context, '2024-03-01'), fillOn(context, '2024-03-04')]).toEqual(['400.00', '100.00']);
    expectSettledAt(add(context, buy('2024-01-10', SYMBOL, 1, 370)), '44');
  });

  test('stays in question until every split is told', () => {
    const context = holding(
      [buy('2024-02-01', SYMBOL, 10, 1430), buy('2024-02-05', SYMBOL, 10, 1680)],
      silent,
    );
    const first = { date: '2024-03-04', ratio: '5:1' };
    expect(questionOf(tell(context, first))?.kind).toBe('unexplained');
    expectSettledAt(tell(context, first, { date: '2024-05-06', ratio: '3:1' }), '300');
  });

  test('lets a sell between two told splits through', () => {
    const context = tell(
      holding([], silent),
      { date: '2024-03-04', ratio: '7:1' },
      { date: '2024-05-06', ratio: '4:1' },
    );
    expect(context.records.transactions).toEqual([cash]);
    expectSettledAt(
      add(context, buy('2024-02-01', SYMBOL, 10, 2750), sell('2024-04-01', SYMBOL, 70, 399)),
      '0',
    );
  });

  test('brings its worked-out dividends as they were paid, in the same change as the answer', () => {
    const history = {
      ...silent.history,
      dividends: [{ date: '2024-02-15', amount: 0.25 }],
      dividendsDerived: true,
    };
    const after = tell(holding([tenAt400], { history }), FOUR_FOR_ONE);
    expect(after.ledger.current.dividends.toString()).toBe('10');
  });

  test('that came after the sale is asked about only for the sake of a dividend', () => {
    const trades = [buy('2024-02-01', SYMBOL, 10, 400), sell('2024-02-20', SYMBOL, 10, 400)];
    const paidOn = (date: string) =>
      holding(trades, {
        history: { ...silent.history, dividends: [{ date, amount: 0.25 }], dividendsDerived: true },
      });
    expectSettledAt(paidOn('2024-02-21'), '0');
    const context = paidOn('2024-02-15');
    expect(ledgerQuestions([SYMBOL], context.records, context.factsOf)).toMatchObject([
      { kind: 'unexplained', sales: [] },
    ]);
    const after = tell(context, FOUR_FOR_ONE);
    expectSettledAt(after, '0');
    expect(after.ledger.current.dividends.toString()).toBe('10');
  });

  test('that was kept takes the true split by hand without complaint', () => {
    const context = holding([{ ...tenAt400, marketPrice: '100' }], silent);
    expectSettledAt(add(context, split('2024-03-04', SYMBOL, '4:1')), '40');
    expectSettledAt(tell(context, FOUR_FOR_ONE), '40');
  });

  test('is asked about no more once the share count is kept', () => {
    expectSettledAt(keep(holding([tenAt400], silent)), '10');
  });
});

test('a source that reports its splits is believed over a typed price', () => {
  const facts = { history: flatHistory(100, [{ date: '2024-03-04', ratio: '10:1' }]) };
  expectSettledAt(save(holding([buy('2024-02-01', SYMBOL, 2, 700)], facts), { recheck: [SYMBOL] }), '20');
});

describe('a gain realized across an unknown split', () => {
  const bought = buy('2024-02-01', SYMBOL, 10, 400);

  test.each([5, 10])('is in question after selling %d of 10, and only from that sale on', (qty) => {
    const before = [buy('2024-01-10', SYMBOL, 1, 400), sell('2024-01-11', SYMBOL, 1, 410)];
    const sold = sell('2024-04-02', SYMBOL, qty, 100);
    const context = holding([...before, bought, sold], silent);
    expect(questionOf(context)?.sales).toEqual([sold.id]);
    expect(tell(context, FOUR_FOR_ONE).ledger.current.realizedPnL.toString()).toBe('10');
  });

  test('is in question where both prices are from before a later split', () => {
    expect(questionOf(holding([bought, sell('2024-04-02', SYMBOL, 10, 200)], silent))?.sales).toHaveLength(1);
  });

  test('is in question behind a later holding', () => {
    const rows = [bought, sell('2024-04-02', SYMBOL, 10, 100), buy('2024-05-01', SYMBOL, 1, 100)];
    expectSettledAt(tell(holding(rows, silent), FOUR_FOR_ONE), '31');
    expect(questionOf(holding(rows, silent))?.kind).toBe('unexplained');
  });

  test('is settled in its own period after a reset', () => {
    const context = holding([bought, sell('2024-04-02', SYMBOL, 10, 100), reset('2024-05-01')], silent);
    expect([questionOf(context), questionOf(context, 0)?.kind]).toEqual([null, 'unexplained']);
    const after = save(context, {
      ...tellSplits([FOUR_FOR_ONE], context.records, historyOf(context)),
      period: 0,
    });
    expect([questionOf(after, 0), after.ledger.periods[0].realizedPnL.toString()]).toEqual([null, '0']);
  });
});

describe('correcting', () => {
  const guessed = holding([buy('2024-02-01', SYMBOL, 10, 2100), split(LAST_DAY, SYMBOL, '21:1')], silent);
  const truth = { date: '2024-03-04', ratio: '20:1' };

  test('a split that an earlier release guessed stands until it is corrected', () => {
    expectSettledAt(guessed, '210');
    expect(toldSoFar(guessed.records, historyOf(guessed))).toEqual([{ date: LAST_DAY, ratio: '21:1' }]);
    const after = tell(guessed, truth);
    expectSettledAt(after, '200');
    expect([fillOn(after, '2024-04-01'), toldSoFar(after.records, historyOf(after))]).toEqual([
      '100.00',
      [truth],
    ]);
  });

  test('a date can be moved by a day', () => {
    const moved = { ...truth, date: '2024-03-05' };
    expect(tell(tell(guessed, truth), moved).records.transactions.filter(isSplit)).toMatchObject([moved]);
  });

  test('a split dated after the last price is moved, not added to', () => {
    const context = holding([tenAt400, split('2024-09-02', SYMBOL, '4:1')], silent);
    expect(questionOf(context)?.kind).toBe('unexplained');
    expectSettledAt(tell(context, FOUR_FOR_ONE), '40');
  });

  test("deleting a told split's row withdraws the answer, and it can be told again", () => {
    const told = tell(guessed, truth);
    const after = save(told, { remove: { transactions: [told.records.transactions.find(isSplit)!.id] } });
    expect([after.records.splitAnswers, questionOf(after)?.kind, sharesHeld(after)]).toEqual([
      [],
      'unexplained',
      '10',
    ]);
    expectSettledAt(tell(after, truth), '200');
  });

  test('a recorded split that the prices never had can be taken back', () => {
    const context = holding([tenAt400, split('2024-03-04', SYMBOL, '4:1')], {
      history: flatHistory(400, null),
    });
    expect(questionOf(context)?.kind).toBe('mixed');
    expectSettledAt(tell(context), '10');
  });
});

describe('a suspected split', () => {
  const context = holding([tenAt400], suspecting);

  test('is asked about for shares that crossed it, and for prices that do', () => {
    expect(questionOf(context)).toMatchObject({ kind: 'suspect', split: FOUR_FOR_ONE });
    const asked = (from: string, to: string) => suspectQuestions(suspecting.history, from, to).length;
    expect([
      asked('2024-03-01', '2024-03-04'),
      asked('2024-03-04', LAST_DAY),
      asked('2024-01-02', '2024-03-01'),
    ]).toEqual([1, 0, 0]);
  });

  test('can be called a split, then a real move, then a split again', () => {
    const asSplit = tell(context, FOUR_FOR_ONE);
    expectSettledAt(asSplit, '40');
    expect(fillOn(asSplit, '2024-03-01')).toBe('400.00');
    const asMove = tell(asSplit, { date: FOUR_FOR_ONE.date, ratio: null });
    expectSettledAt(asMove, '10');
    expect(historyOf(asMove).close).toEqual(suspecting.history.close);
    expectSettledAt(tell(asMove, FOUR_FOR_ONE), '40');
  });

  test("holds for the tracker's past days, on both sides of the jump", () => {
    const pricesIn = (after: JoinContext) =>
      ['2024-03-01', '2024-03-04'].map((day) => {
        const histories = new Map([[SYMBOL, historyOf(after)]]);
        const pricing = priceAtClose(portfolioOn(after.ledger, day), day, after.records, histories).get(
          SYMBOL,
        )!;
        return pricing.status === 'priced' ? pricing.price.toNumber() : pricing.status;
      });
    expect(pricesIn(context)).toEqual(['checkSplit', 'checkSplit']);
    expect(pricesIn(tell(context, FOUR_FOR_ONE))).toEqual([400, 100]);
  });

  test('is answered by a split in the ledger, a day off too', () => {
    const after = add(context, split('2024-03-05', SYMBOL, '4:1'));
    expectSettledAt(after, '40');
    expect(new Set(historyOf(after).close)).toEqual(new Set([100]));
  });
});

describe('with the splits known', () => {
  test('lots in old and in new shares get no split: the old ones are restated', () => {
    const context = holding([atMarket(buy('2024-01-15', SYMBOL, 4, 100)), tenAt400], reporting);
    expect(recordableSplits([SYMBOL], context)).toEqual([]);
    expectSettledAt(remedy(context), '44');
    expectSettledAt(keep(context), '14');
  });

  test("a trade in today's shares under a recorded split is restated as traded", () => {
    const rows = [tenAt400, buy('2024-02-02', SYMBOL, 8, 101), split('2024-03-04', SYMBOL, '4:1')];
    expectSettledAt(remedy(holding(rows, reporting)), '48');
  });

  test('a deleted split leaves a question, not a loss, and can be put back', () => {
    const dismissal = { id: 'd', kind: 'split', symbol: SYMBOL, ...FOUR_FOR_ONE } as const;
    const context = contextOf([cash, tenAt400], reporting, [dismissal]);
    expect(questionOf(context)).toMatchObject({ kind: 'unrecorded', split: FOUR_FOR_ONE });
    expectSettledAt(remedy(context), '40');
  });

  test('a split that replay refuses can be declined', () => {
    const facts = { history: flatHistory(100, [{ date: '2024-03-04', ratio: '1:10' }]) };
    const context = holding(
      [atMarket(buy('2024-02-01', SYMBOL, 100, 10)), sell('2024-04-01', SYMBOL, 50, 100)],
      facts,
    );
    expect(questionOf(context)).toMatchObject({ kind: 'unrecorded', split: { ratio: '1:10' } });
    expectSettledAt(keep(context), '50');
  });
});

test.each([
  [21.02, ['20:1']],
  [14.35, ['3:1', '5:1', '15:1']],
  [27.5, ['4:1', '7:1']],
  [1.52, ['3:2']],
  [0.1, ['1:10']],
])('a gap of %d offers the true ratios among others', (gap, ratios) => {
  expect(likelyRatios(gap)).toEqual(expect.arrayContaining(ratios));
  expect(likelyRatios(gap).length).toBeGreaterThan(1);
});

test('no split is ever saved that neither the source nor the investor stated', () => {
  const date = fc.constantFrom(...silent.history.dates);
  const ratio = fc.constantFrom('2:1', '3:2', '4:1', '7:1', '1:5');
  const splits = fc.uniqueArray(
    fc.record({ date: fc.constantFrom('2024-02-05', '2024-04-01', '2024-06-03'), ratio }),
    {
      selector: (one) => one.date,
    },
  );
  const trade = {
    date,
    side: fc.constantFrom(buy, buy, sell),
    qty: fc.integer({ min: 1, max: 9 }),
    price: fc.integer({ min: 5, max: 3000 }),
  };
  const step = fc.oneof(
    fc.record({
      do: fc.constantFrom('type', 'import'),
      ...trade,
      answer: fc.constantFrom('asTyped', 'todaysShares', 'later'),
    }),
    fc.record({ do: fc.constant('tell'), splits }),
    fc.record({ do: fc.constantFrom('remedy', 'keep', 'watch') }),
  );
  let recorded = 0;

  fc.assert(
    fc.property(
      fc.option(splits),
      fc.boolean(),
      fc.array(step, { minLength: 3, maxLength: 10 }),
      (reported, jumps, steps) => {
        const history = jumps ? { ...jumpingHistory(), splits: reported } : flatHistory(100, reported);
        let context = contextOf([deposit('2024-01-02', 1e9)], { history });
        const stated = [...(reported ?? [])];
        for (const next of steps) {
          const question = questionOf(context);
          const row = next.side?.(next.date, SYMBOL, next.qty, next.price);
          if (next.do === 'tell') stated.push(...next.splits);
          const drafts = {
            import: () => ({ put: { transactions: [row] } }),
            tell: () => tellSplits(next.splits, context.records, history),
            remedy: () => (question && knownRemedy(question, context.newId())) ?? {},
            keep: () => (question ? keepShares(question, context.newId) : {}),
            watch: () => ({ recheck: [SYMBOL] }),
          };
          const { change, preview } =
            next.do === 'type'
              ? planOrder(
                  { ...row, note: '' },
                  { id: row.id, answer: next.answer, movesDeposit: false },
                  { ...context, today: '2024-07-01', sample: false },
                )
              : planChange(drafts[next.do](), context);
          if (preview.ok) context = applied(context, change);
          for (const saved of context.records.transactions.filter(isSplit)) {
            recorded += 1;
            expect(stated.some((one) => one.date === saved.date && isSameRatio(one.ratio, saved.ratio))).toBe(
              true,
            );
          }
        }
      },
    ),
    { seed: 18, numRuns: 300 },
  );
  expect(recorded).toBeGreaterThan(100);
});
