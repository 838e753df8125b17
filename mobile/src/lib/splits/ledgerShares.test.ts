import { ratioFactor } from '@stock-research/market/splitRatio';
import fc from 'fast-check';
import { positionsOn } from '../ledger';
import { buy, deposit, sell, split } from '../ledger/testing/build';
import { closeFill } from '../order/fill';
import { ledgerQuestion } from './questions';
import { joinSplits, recordableSplits } from './joinSplits';
import { closeFactors, closeInLedgerShares, quoteInLedgerShares } from './ledgerShares';
import { symbolBook } from './symbolBook';
import {
  applied,
  atMarket,
  bookOf,
  contextOf,
  flatHistory,
  FOUR_FOR_ONE,
  quoteOf,
  SYMBOL,
} from './testing/market';

const tenAt400 = atMarket(buy('2024-02-01', SYMBOL, 10, 400));
const recorded = bookOf([tenAt400, split('2024-03-04', SYMBOL, '4:1')]);
const reporting = flatHistory(100, [FOUR_FOR_ONE]);

test('a cached quote from before a recorded split is divided by it', () => {
  const cached = quoteOf(400, '2024-03-01', { change: 8, dayHigh: 404 });
  expect(quoteInLedgerShares(cached, recorded)).toMatchObject({
    price: 100,
    change: 2,
    dayHigh: 101,
    dayLow: null,
  });
});

test('a quote from the day of the split is left alone', () => {
  expect(quoteInLedgerShares(quoteOf(100, '2024-03-04'), recorded).price).toBe(100);
});

test('with the split entered a day off, the reported day decides which quotes are old', () => {
  const late = bookOf([tenAt400, split('2024-03-05', SYMBOL, '4:1')]);
  const early = bookOf([tenAt400, split('2024-03-01', SYMBOL, '4:1')]);
  expect(quoteInLedgerShares(quoteOf(100, '2024-03-04'), late, reporting).price).toBe(100);
  expect(quoteInLedgerShares(quoteOf(400, '2024-03-01'), early, reporting).price).toBe(100);
});

test('a close is multiplied back up to the day of the split', () => {
  expect(['2024-03-01', '2024-03-04'].map(closeFactors(reporting, recorded))).toEqual([4, 1]);
});

test('a history that ends before a recorded split is divided by it', () => {
  const stale = flatHistory(400, null, '2024-03-01');
  expect(closeInLedgerShares(stale, recorded, '2024-03-05')).toEqual({ day: '2024-03-01', close: 100 });
});

test.each([
  ['reported', reporting],
  ['silent', flatHistory(100, null)],
])('shares sold before a %s split are valued as they were traded', (_, history) => {
  const closed = bookOf([tenAt400, sell('2024-02-20', SYMBOL, 10, 400)]);
  expect(closeInLedgerShares(history, closed, '2024-02-10')?.close).toBe(400);
});

test('whatever the splits, the source and the order of entry, a flat price is never a gain or a loss', () => {
  const { dates } = reporting;
  const ratio = fc.option(fc.constantFrom('2:1', '3:1', '3:2', '4:1', '10:1', '1:2', '1:5'));
  const order = fc.record({ date: fc.constantFrom(...dates), qty: fc.integer({ min: 1, max: 50 }) });
  const splitDays = ['2024-02-05', '2024-04-01', '2024-06-03'];

  fc.assert(
    fc.property(
      fc.tuple(ratio, ratio, ratio),
      fc.array(order, { maxLength: 6 }),
      fc.boolean(),
      (ratios, orders, reports) => {
        const splits = splitDays.flatMap((date, index) =>
          ratios[index] ? [{ date, ratio: ratios[index] }] : [],
        );
        const history = flatHistory(600, reports ? splits : null);
        let context = contextOf([deposit('2024-01-02', 1e9)], { history });
        for (const { date, qty } of orders) {
          const result = closeFill(history, symbolBook(context.records, SYMBOL), {
            currency: 'USD',
            date,
            sample: false,
          });
          if (!result.ok) throw new Error(result.reason.code);
          const asTraded = splits
            .filter((s) => reports && s.date > date)
            .reduce((p, s) => p * ratioFactor(s.ratio), 600);
          expect(Number(result.fill.fields.price)).toBeCloseTo(asTraded, 2);
          const trade = { ...buy(date, SYMBOL, qty, 0), ...result.fill.fields };
          context = applied(context, joinSplits({ put: { transactions: [trade] } }, context).change);
        }

        const book = symbolBook(context.records, SYMBOL);
        expect(ledgerQuestion(book, { history })).toBeNull();
        expect(recordableSplits([SYMBOL], context)).toEqual([]);
        const factorOn = closeFactors(history, book);
        for (const day of [...splitDays, ...orders.map(({ date }) => date), dates.at(-1)!]) {
          const position = positionsOn(context.ledger, day).positions.get(SYMBOL);
          if (position)
            expect((position.qty.toNumber() * 600 * factorOn(day)) / position.cost.toNumber()).toBeCloseTo(
              1,
              4,
            );
        }
      },
    ),
    { seed: 4, numRuns: 150 },
  );
});
