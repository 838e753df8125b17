import fc from 'fast-check';
import { applyChange } from '../ledger';
import { accepted, buy, deposit, ledgerOf, sell } from '../ledger/testing/build';
import { Decimal, grossOf, sum } from '../money';
import type { Adjustment, RebalanceParams } from '../records/analysis';
import { planRebalance } from './plan';
import type { Plan } from './types';

type Figure = number | string;
/** Quantity held, price, target %. An asset without a price is held at a cost of 100 a share. */
type Assets = Record<string, [Figure, Figure | null, Figure]>;

function planOf(cash: Figure, assets: Assets, params: Partial<RebalanceParams> = {}, inDoubt = []): Plan {
  const rows = Object.entries(assets);
  const holdings = rows
    .filter(([, [qty]]) => Number(qty) > 0)
    .map(([symbol, [qty, price]]) => ({
      symbol,
      qty: new Decimal(qty),
      value: grossOf(String(qty), String(price ?? 100), 'USD'),
    }));
  const prices = new Map(
    rows.flatMap(([symbol, [, price]]) => (price ? [[symbol, new Decimal(price)]] : [])),
  );
  const target = rows
    .filter(([, [, , pct]]) => Number(pct) > 0)
    .map(([symbol, [, , pct]]) => ({ symbol, weightPct: String(pct) }));
  const portfolio = { currency: 'USD', cash: new Decimal(cash), holdings, prices, inDoubt };
  return planRebalance(portfolio, target, { constraint: 'none', fee: '0', adjustments: [], ...params })!;
}

const tradesOf = (plan: Plan) => plan.trades.map(({ type, qty, symbol }) => `${type} ${qty} ${symbol}`);
const allInA: Assets = { A: [10, 100, 50], B: [0, 50, 50] };

test('10 A at 100 and a 50/50 target with B at 50 sells 5 A and buys 10 B', () => {
  const plan = planOf(0, allInA);
  expect(tradesOf(plan)).toEqual(['sell 5 A', 'buy 10 B']);
  expect(plan).toMatchObject({ projectedCash: '0', fundingGap: '0', driftPct: '50', remainingDriftPct: '0' });
  expect(plan.rows).toMatchObject([
    { currentPct: '100', targetPct: '50', driftPct: '50', amount: '-500', qty: '-5' },
    { currentPct: '0', targetPct: '50', driftPct: '-50', amount: '500', qty: '10' },
  ]);
});

test('with no selling nothing is sold, and the gap is 500', () => {
  const plan = planOf(0, allInA, { constraint: 'noSelling' });
  expect(plan.rows.map((row) => row.amount)).toEqual(['0', '500']);
  expect(plan).toMatchObject({ fundingGap: '500', projectedCash: '-500' });
});

test('cash only scales the buys in proportion and reports the gap before scaling', () => {
  const plan = planOf(300, { A: [17, 100, 25], B: [0, 10, 50], C: [0, 10, 25] }, { constraint: 'cashOnly' });
  expect(tradesOf(plan)).toEqual(['buy 20 B', 'buy 10 C']);
  expect(plan).toMatchObject({ fundingGap: '1200', projectedCash: '0' });
});

test('cash only keeps a typed quantity while cash covers it', () => {
  const assets: Assets = { A: [17, 100, 25], B: [0, 10, 50], C: [0, 10, 25] };
  const typed = (qty: string) =>
    planOf(300, assets, { constraint: 'cashOnly', adjustments: [{ symbol: 'C', action: 'buy', qty }] });
  expect(tradesOf(typed('25'))).toEqual(['buy 5 B', 'buy 25 C']);
  expect(tradesOf(typed('100'))).toEqual(['buy 15 B', 'buy 15 C']);
});

test('−2.5 shares sells 2, and the buys are trimmed to what that raises', () => {
  const plan = planOf(0, { A: [5, 100, 50], B: [0, 10, 50] });
  expect(tradesOf(plan)).toEqual(['sell 2 A', 'buy 20 B']);
  expect(plan.fundingGap).toBe('0');
});

test('a holding outside the target is sold exactly', () => {
  expect(tradesOf(planOf(0, { A: ['2.345', 100, 0], B: [0, 10, 100] }))).toEqual([
    'sell 2.345 A',
    'buy 23 B',
  ]);
});

test('an excluded row proposes nothing and the others stay as they are', () => {
  const plan = planOf(0, allInA, { adjustments: [{ symbol: 'A', action: 'exclude' }] });
  expect(tradesOf(plan)).toEqual(['buy 10 B']);
  expect(plan).toMatchObject({ fundingGap: '500', rows: [{ status: 'excluded' }, { status: 'proposed' }] });
});

test('a row without a price is excluded, and what it would have raised is a gap', () => {
  const plan = planOf(0, { A: [10, null, 50], B: [0, 50, 50] });
  expect(plan).toMatchObject({ fundingGap: '500', rows: [{ status: 'noPrice', qty: '0' }, { qty: '10' }] });
});

test('a fee per trade counts in the gap', () => {
  const plan = planOf(0, allInA, { fee: '1.5', constraint: 'noSelling' });
  expect(plan).toMatchObject({ fees: '1.5', fundingGap: '501.5' });
});

test('unconstrained, the buys are trimmed to pay the fees', () => {
  const plan = planOf(1000, { ALFA: [90, 100, 50], BRVO: [0, 50, 30], CHAR: [0, 20, 20] }, { fee: '5' });
  expect(tradesOf(plan)).toEqual(['sell 40 ALFA', 'buy 59 BRVO', 'buy 99 CHAR']);
  expect(plan).toMatchObject({ projectedCash: '55', fundingGap: '0' });
});

test('a typed sell stops at the holding, and gives way to no selling', () => {
  const adjustments: Adjustment[] = [{ symbol: 'A', action: 'sell', qty: '99' }];
  expect(planOf(0, allInA, { adjustments }).rows[0]!.qty).toBe('-10');
  expect(planOf(0, allInA, { adjustments, constraint: 'noSelling' }).rows[0]!.qty).toBe('0');
});

test('a sell worth less than its fee comes after the sell that pays for it', () => {
  const plan = planOf(0, { DUST: [1, 1, 0], A: [1, 100, 0], B: [0, 60, 100] }, { fee: '5' });
  expect(tradesOf(plan)).toEqual(['sell 1 A', 'sell 1 DUST', 'buy 1 B']);
});

test('a holding with a split in question is marked so, not as having no price', () => {
  const plan = planOf(0, { A: [1, null, 50], B: [1, null, 50] }, {}, ['A']);
  expect(plan.rows.map(({ status }) => status)).toEqual(['checkSplit', 'noPrice']);
});

test('an empty portfolio has no plan', () => {
  expect(planOf(0, { A: [0, 100, 100] })).toBeNull();
});

describe('any portfolio', () => {
  const DAY = '2025-01-02';
  const scaled = (min: number, max: number, divisor: number) =>
    fc.integer({ min, max }).map((units) => new Decimal(units).div(divisor).toString());
  const qty = fc.oneof(scaled(1, 300, 1), scaled(1, 3e6, 1e4));
  const asset = fc.record({
    qty: fc.oneof(fc.constant('0'), qty),
    price: fc.oneof(scaled(1, 90_000, 100), scaled(1, 90_000, 1e5)),
    share: fc.nat(9),
    action: fc.constantFrom(null, null, null, null, 'exclude', 'buy', 'sell'),
    typed: qty,
  });
  const portfolio = fc
    .record({ rows: fc.array(asset, { minLength: 1, maxLength: 7 }), cash: scaled(1, 5e6, 100) })
    .filter(({ rows }) => rows.some((row) => row.share > 0))
    .map(({ rows, cash }) => {
      const shares = rows.reduce((total, row) => total + row.share, 0);
      const assets: Assets = {};
      const adjustments: Adjustment[] = [];
      rows.forEach((row, index) => {
        const symbol = `S${index}`;
        assets[symbol] = [row.qty, row.price, ((row.share * 100) / shares).toFixed(2)];
        if (row.action) adjustments.push({ symbol, action: row.action, qty: row.typed });
      });
      return { cash, assets, adjustments };
    });

  function ledgerHolding(cash: string, assets: Assets) {
    const buys = Object.entries(assets)
      .filter(([, [held]]) => Number(held) > 0)
      .map(([symbol, [held]]) => buy(DAY, symbol, held, 100));
    const paidIn = sum(buys.map((tx) => grossOf(tx.qty, tx.price, 'USD'))).plus(cash);
    return ledgerOf(deposit('2025-01-01', paidIn.toString()), ...buys);
  }

  test('a plan with no funding gap is accepted by the ledger and leaves the projected cash', () => {
    const constraints = fc.constantFrom('none', 'noSelling', 'cashOnly');
    const fees = fc.constantFrom('0', '0.01', '4.95', '250');
    const property = fc.property(portfolio, constraints, fees, (given, constraint, fee) => {
      const plan = planOf(given.cash, given.assets, { constraint, fee, adjustments: given.adjustments });
      fc.pre(plan.fundingGap === '0' || constraint === 'cashOnly');
      const ledger = ledgerHolding(given.cash, given.assets);
      const put = plan.trades.map((trade) =>
        (trade.type === 'buy' ? buy : sell)(DAY, trade.symbol, trade.qty, trade.price, fee),
      );
      expect(accepted(applyChange(ledger, { put })).current.cash.toString()).toBe(plan.projectedCash);
      if (constraint !== 'none') expect(plan.rows.filter((row) => Number(row.amount) < 0)).toEqual([]);
    });
    fc.assert(property, { seed: 8, numRuns: 1000 });
  });

  test('rounding alone never leaves a gap, nor do fees while there is a buy to trim', () => {
    const property = fc.property(portfolio, fc.boolean(), ({ cash, assets }, spent) => {
      expect(planOf(spent ? '0.01' : cash, assets).fundingGap).toBe('0');
      const withFees = planOf(spent ? '0.01' : cash, assets, { fee: '4.95' });
      expect([withFees.fundingGap, withFees.buys]).toContain('0');
    });
    fc.assert(property, { seed: 8, numRuns: 500 });
  });
});
