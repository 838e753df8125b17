import fc from 'fast-check';
import { applyChange, emptyLedger, type Ledger, spendableCash } from '../ledger';
import { accepted, buy, deposit, ledgerOf, reset, sell, split, withdraw } from '../ledger/testing/build';
import { Decimal } from '../money';
import type { Transaction } from '../records/transaction';
import { totalsOf } from './review';
import { SHORTCUT_PERCENTS, sizeOrder, type UnsizedOrder } from './shortcuts';

const DAY = '2024-03-01';
const order = (type: 'buy' | 'sell', rest: Partial<UnsizedOrder> = {}): UnsizedOrder => ({
  ...{ id: 'order', seq: 1e9, type, symbol: 'ALFA', date: DAY, price: '100', fee: '0' },
  ...rest,
});

function size(ledger: Ledger, unsized: UnsizedOrder, percent: number, fractional = false): string {
  const sizing = sizeOrder(ledger, unsized, percent, fractional);
  return sizing.ok ? sizing.qty : sizing.code;
}

describe('a buy shortcut', () => {
  const thousand = ledgerOf(deposit('2024-01-02', 1000));

  test('with cash 1,000, price 100 and fee 5 gives 9 shares, or 9.95 with fractions', () => {
    expect(size(thousand, order('buy', { fee: '5' }), 100)).toBe('9');
    expect(size(thousand, order('buy', { fee: '5' }), 100, true)).toBe('9.95');
  });

  test('takes the fee out of the percentage', () => {
    expect([size(thousand, order('buy'), 50), size(thousand, order('buy', { fee: '1' }), 50)]).toEqual([
      '5',
      '4',
    ]);
  });

  test('counts a share whose gross rounds down to fit', () => {
    expect(size(thousand, order('buy', { price: '333.3345' }), 100)).toBe('3');
    expect(size(thousand, order('buy', { price: '333.335' }), 100)).toBe('2');
  });

  test('leaves the cash that a later row needs', () => {
    expect(size(ledgerOf(deposit('2024-01-02', 1000), withdraw('2024-04-01', 700)), order('buy'), 100)).toBe(
      '3',
    );
  });

  test('can spend the cash of the buy that it edits', () => {
    const old = buy(DAY, 'ALFA', 8, 100);
    expect(size(ledgerOf(deposit('2024-01-02', 1000), old), order('buy', old), 100)).toBe('10');
  });

  test('says why it has no quantity', () => {
    expect(size(thousand, order('buy', { price: undefined }), 100)).toBe('needsPrice');
    expect(size(thousand, order('buy', { date: '2024-01-01' }), 100)).toBe('nothingToSpend');
    expect(size(thousand, order('buy', { price: '101' }), 10)).toBe('underOneShare');
  });
});

describe('a sell shortcut', () => {
  const holding = (qty: number, ...later: Transaction[]) =>
    ledgerOf(deposit('2024-01-02', 1000), buy('2024-01-03', 'ALFA', qty, 10), ...later);

  test('of 100% of 0.3 leaves nothing', () => {
    const ledger = holding(0.1, buy('2024-01-04', 'ALFA', 0.2, 10));
    const all = sell(DAY, 'ALFA', size(ledger, order('sell'), 100), 100);
    expect(all.qty).toBe('0.3');
    expect(accepted(applyChange(ledger, { put: [all] })).current.positions.size).toBe(0);
  });

  test('is whole shares of a whole holding unless fractions are on, and needs no price', () => {
    const unpriced = order('sell', { price: undefined });
    expect([size(holding(10), unpriced, 25), size(holding(10), unpriced, 25, true)]).toEqual(['2', '2.5']);
  });

  test('leaves the shares that a later sell needs, across a split', () => {
    const ledger = holding(10, split('2024-04-01', 'ALFA', '4:1'), sell('2024-05-01', 'ALFA', 24, 5));
    expect(size(ledger, order('sell'), 100)).toBe('4');
  });

  test('gives no quantity where the fee would overdraw the cash', () => {
    expect(size(holding(100), order('sell', { price: '0.01', fee: '5' }), 100)).toBe('refused');
  });
});

describe('on any ledger', () => {
  const day = fc.integer({ min: 10, max: 20 }).map((date) => `2024-03-${date}`);
  const amount = (max: number, decimals: number) =>
    fc
      .integer({ min: 1, max: max * 10 ** decimals })
      .map((units) => new Decimal(units).div(10 ** decimals).toString());
  const row = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(day, amount(5000, 2)).map((args) => deposit(...args)) },
    {
      weight: 4,
      arbitrary: fc.tuple(day, amount(20, 3), amount(50, 4)).map(([d, q, p]) => buy(d, 'ALFA', q, p)),
    },
    {
      weight: 2,
      arbitrary: fc.tuple(day, amount(9, 3), amount(50, 4)).map(([d, q, p]) => sell(d, 'ALFA', q, p)),
    },
    { weight: 2, arbitrary: fc.tuple(day, amount(900, 2)).map((args) => withdraw(...args)) },
    {
      weight: 1,
      arbitrary: fc.tuple(day, fc.constantFrom('3:1', '1:3', '3:2')).map(([d, r]) => split(d, 'ALFA', r)),
    },
    { weight: 1, arbitrary: fc.constant('2024-03-12').map(reset) },
  );
  const ledger = fc.array(row, { minLength: 4, maxLength: 20, size: 'max' }).map((rows) =>
    rows.reduce((built, tx) => {
      const result = applyChange(built, { put: [tx] });
      return result.ok ? result.ledger : built;
    }, emptyLedger('USD')),
  );
  const terms = fc.record({ date: day, price: amount(80, 4), fee: fc.oneof(fc.constant('0'), amount(9, 2)) });
  const percent = fc.constantFrom(...SHORTCUT_PERCENTS);

  test('no shortcut makes an order that the ledger refuses', () => {
    let sized = 0;
    const side = fc.constantFrom<'buy' | 'sell'>('buy', 'sell');
    fc.assert(
      fc.property(
        ledger,
        side,
        terms,
        percent,
        fc.boolean(),
        fc.boolean(),
        (book, type, rest, pct, fractional, edits) => {
          const edited = edits ? book.rows.find(({ tx }) => tx.type === type)?.tx : undefined;
          const unsized = order(type, { ...rest, ...(edited && { id: edited.id, seq: edited.seq }) });
          const sizing = sizeOrder(book, unsized, pct, fractional);
          if (!sizing.ok) return;
          sized += 1;
          accepted(applyChange(book, { put: [{ ...unsized, price: rest.price, qty: sizing.qty }] }));
        },
      ),
      { seed: 4, numRuns: 500 },
    );
    expect(sized).toBeGreaterThan(150);
  });

  test('a whole-share buy is the most that fits its share of the cash', () => {
    fc.assert(
      fc.property(ledger, terms, percent, (book, rest, pct) => {
        const sizing = sizeOrder(book, order('buy', rest), pct, false);
        const qty = sizing.ok ? Number(sizing.qty) : 0;
        const budget = spendableCash(book, rest.date).times(pct).div(100);
        const fits = (shares: number) =>
          totalsOf({ ...rest, type: 'buy', qty: String(shares) }, 'USD').total.lte(budget);
        expect(qty === 0 || fits(qty)).toBe(true);
        expect(fits(qty + 1) && Number(rest.price) >= 0.005).toBe(false);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
