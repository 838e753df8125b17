import fc from 'fast-check';
import { Decimal, sum } from '../money';
import { trackerEntrySchema } from '../records/trackerEntry';
import { measureDrift, oldestPriceTime } from './measure';
import { entry, weights } from './testing/builders';

const SIXTY_FORTY = weights({ ALFA: 60, BRVO: 40 });

/** Each holding is a quantity and a price; null is no price. */
function measure(cash: number, held: Record<string, [number, number | null, string?]>, target = SIXTY_FORTY) {
  const rows = Object.entries(held);
  const holdings = rows.map(([symbol, [qty]]) => ({ symbol, qty: new Decimal(qty) }));
  const prices = rows.flatMap(([symbol, [, price, asOf]]) =>
    price === null ? [] : [[symbol, { price: new Decimal(price), asOf }] as const],
  );
  return measureDrift({ cash: new Decimal(cash), holdings, currency: 'USD' }, new Map(prices), target);
}

test('70/20 with 10% cash drifts 20% from 60/40, and keeps what it was measured with', () => {
  expect(measure(1000, { ALFA: [70, 100, '2024-05-01'], BRVO: [40, 50] })).toEqual({
    status: 'measured',
    driftPct: '20',
    measurement: {
      assets: [
        {
          symbol: 'ALFA',
          targetPct: '60',
          currentPct: '70',
          holding: { qty: '70', price: '100', asOf: '2024-05-01' },
        },
        { symbol: 'BRVO', targetPct: '40', currentPct: '20', holding: { qty: '40', price: '50' } },
      ],
      currency: 'USD',
      cash: '1000',
      cashPct: '10',
    },
  });
});

test('a holding outside the target has a target of 0, and an asset not held needs no price', () => {
  expect(measure(0, { ALFA: [60, 1], CHRL: [40, 1] })).toMatchObject({
    driftPct: '40',
    measurement: {
      assets: [{ symbol: 'ALFA' }, { symbol: 'BRVO', currentPct: '0' }, { symbol: 'CHRL', targetPct: '0' }],
    },
  });
});

test('a missing price is named, never taken as zero', () => {
  expect(measure(0, { ALFA: [60, 1], BRVO: [40, null] })).toEqual({
    status: 'missingPrices',
    symbols: ['BRVO'],
  });
});

test.each([
  { ALFA: 60, BRVO: 40 },
  { ALFA: 33.33, BRVO: 33.33, CHRL: 33.33 },
])('the excess of the weights as shown is the drift as shown, against %j', (pcts) => {
  const amount = fc.integer({ min: 1000, max: 1e6 });
  fc.assert(
    fc.property(amount, amount, amount, (cash, alfa, bravo) => {
      const held = { ALFA: [alfa, 1], BRVO: [bravo, 1], CHRL: [1000, 1] };
      const { driftPct, measurement } = measure(cash, held, weights(pcts));
      const excess = measurement.assets.map((one) =>
        Decimal.max(Decimal.sub(one.currentPct, one.targetPct), 0),
      );
      expect(sum(excess).plus(measurement.cashPct).toString()).toBe(driftPct);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an empty portfolio has no drift', () => {
  expect(measure(0, {})).toEqual({ status: 'emptyPortfolio' });
});

test('all cash is 100% adrift, also from a target that sums to 100.01', () => {
  expect(measure(500, {}, weights({ ALFA: '100.01' }))).toMatchObject({ driftPct: '100' });
});

test('a measurement is as fresh as its oldest price, whatever the offsets', () => {
  const result = measure(0, {
    ALFA: [1, 1, '2024-05-01T16:00:00-04:00'],
    BRVO: [1, 1, '2024-05-01T17:00:00Z'],
  });
  expect(result.status === 'measured' && oldestPriceTime(result.measurement)).toBe('2024-05-01T17:00:00Z');
});

test('drift is the sum of the overweights, the weights add up to 100, and the result can be saved', () => {
  const holding = fc.tuple(fc.integer({ min: 1, max: 1e5 }), fc.integer({ min: 1, max: 1e4 }));
  const held = fc.dictionary(fc.constantFrom('ALFA', 'BRVO', 'CHRL', 'DLTA'), holding, { minKeys: 1 });
  fc.assert(
    fc.property(fc.nat(1e7), held, (cash, holdings) => {
      const result = measure(cash, holdings);
      if (result.status !== 'measured') throw new Error(result.status);
      const { driftPct, measurement } = result;

      const total = Object.values(holdings).reduce((value, [qty, price]) => value + qty * price, cash);
      const overweight = Object.entries(holdings).reduce((excess, [symbol, [qty, price]]) => {
        const wanted = { ALFA: 0.6, BRVO: 0.4 }[symbol] ?? 0;
        return excess + Math.max(0, qty * price - wanted * total);
      }, cash);
      expect(Math.abs(Number(driftPct) - (100 * overweight) / total)).toBeLessThan(0.00501);

      const parts = [measurement.cashPct, ...measurement.assets.map((asset) => asset.currentPct)];
      expect(sum(parts.map((pct) => new Decimal(pct))).toString()).toBe('100');
      expect(
        trackerEntrySchema.safeParse(entry('drift', '2024-05-01', { driftPct, measurement })).success,
      ).toBe(true);
    }),
    { seed: 1 },
  );
});
