import { addDays } from '@stock-research/market/day';
import fc from 'fast-check';
import { applyChange, emptyLedger } from '../ledger';
import { buy, cost, deposit, dividend, interest, sell, withdraw } from '../ledger/testing/build';
import { historyOf } from '../ledger/testing/market';
import type { Transaction } from '../records/transaction';
import { compareWith } from './review';
import { allIn } from './sameMoney';
import { dailyOf, reviewOf } from './testing/account';

const DAYS = 40;
const SYMBOLS = ['AAA', 'BBB', 'CCC'];
const SEEDED = { seed: 17, numRuns: 150 };
const dayAt = (day: number) => addDays('2024-12-09', day);
const LAST = dayAt(DAYS - 1);
const cents = (amounts: (number | null)[]) =>
  amounts.reduce<number>((sum, amount) => sum + Math.round(amount! * 100), 0);

const history = (symbol: string) =>
  fc.array(fc.integer({ min: 95_000, max: 105_000 }), { minLength: DAYS, maxLength: DAYS }).map((prices) => {
    const weekdays = prices.map((price, day) => [dayAt(day), price / 1000]).filter((_, day) => day % 7 < 5);
    return historyOf(symbol, Object.fromEntries(weekdays));
  });
const histories = fc.tuple(...SYMBOLS.map(history));

const KINDS: ((date: string, symbol: string, size: number) => Transaction)[] = [
  (date, _, size) => deposit(date, size * 101.5),
  (date, _, size) => withdraw(date, size * 300.25),
  (date, symbol, size) => buy(date, symbol, size / 2, 100.13, 1),
  (date, symbol, size) => sell(date, symbol, size / 2, 101.07, 0.5),
  (date, symbol, size) => dividend(date, symbol, size),
  (date, symbol, size) => cost('tax', date, size / 4, symbol),
  (date, _, size) => cost('fee', date, size),
  (date, _, size) => interest(date, size / 2),
];
const day = fc.integer({ min: 0, max: DAYS - 1 });
const rows = (kinds: typeof KINDS) =>
  fc.array(
    fc.tuple(day, fc.constantFrom(...kinds), fc.constantFrom(...SYMBOLS), fc.integer({ min: 1, max: 3 })),
    { maxLength: 60, size: 'max' },
  );

/** Rows that the ledger refuses are left out. */
const ledgerFrom = (kinds: typeof KINDS) =>
  rows(kinds).map((drawn) =>
    [
      deposit(dayAt(0), 1000),
      ...[...drawn]
        .sort((a, b) => a[0] - b[0])
        .map(([at, make, symbol, size]) => make(dayAt(at), symbol, size)),
    ].reduce((ledger, tx) => {
      const result = applyChange(ledger, { put: [tx] });
      return result.ok ? result.ledger : ledger;
    }, emptyLedger('USD')),
  );
const accounts = fc
  .tuple(ledgerFrom(KINDS), histories)
  .map(([ledger, prices]) => dailyOf(ledger, LAST, prices));
const spans = fc.tuple(day, day).map((ends) => ends.sort((a, b) => a - b).map(dayAt) as [string, string]);
const MIX = [
  { since: dayAt(0), items: [{ symbol: 'AAA', weightPct: '100' }] },
  { since: dayAt(19), items: SYMBOLS.map((symbol) => ({ symbol, weightPct: '33.33' })) },
];

test('contributions sum to the gain, and the shares of a gap to the lead, to the cent', () => {
  fc.assert(
    fc.property(accounts, spans, (daily, span) => {
      const review = reviewOf(daily, ...span);
      const { startValue, deposits, withdrawals, gain, endValue } = review.statement;
      expect(cents(review.contributions.map(({ amount }) => amount))).toBe(cents([gain]));
      expect(cents([startValue, deposits, -withdrawals, gain])).toBe(cents([endValue]));
      const { shares, lead } = compareWith(review, MIX);
      expect(cents(shares.map(({ gap }) => gap))).toBe(cents([lead]));
    }),
    SEEDED,
  );
});

test('adjacent periods chain to the whole', () => {
  fc.assert(
    fc.property(accounts, fc.integer({ min: 1, max: DAYS - 1 }), (daily, cut) => {
      const reviews = [
        reviewOf(daily),
        reviewOf(daily, dayAt(0), dayAt(cut - 1)),
        reviewOf(daily, dayAt(cut)),
      ];
      const [whole, before, after] = reviews.map(({ statement }) => statement);
      expect(after!.startValue).toBe(before!.endValue);
      expect(cents([before!.gain, after!.gain])).toBe(cents([whole!.gain]));
      for (const figures of [
        reviews.map(({ portfolio }) => portfolio),
        reviews.map((one) => compareWith(one, MIX)),
      ]) {
        const [all, first, second] = figures.map(({ returns }) => 1 + returns!.totalReturn);
        expect(first! * second!).toBeCloseTo(all!, 10);
      }
    }),
    SEEDED,
  );
});

test('no deposit or withdrawal changes the return of a benchmark or a target', () => {
  fc.assert(
    fc.property(
      ledgerFrom(KINDS.slice(0, 2)),
      ledgerFrom(KINDS),
      histories,
      spans,
      (one, other, prices, span) => {
        for (const versions of [allIn('BBB'), MIX]) {
          const [a, b] = [one, other].map(
            (ledger) =>
              compareWith(reviewOf(dailyOf(ledger, LAST, prices), ...span), versions).returns!.totalReturn,
          );
          expect(a).toBeCloseTo(b!, 12);
        }
      },
    ),
    SEEDED,
  );
});
