import fc from 'fast-check';
import { runScenario } from './scenario';

const assume = (symbol: string, shockPct: number, growthPct: number) => ({ symbol, shockPct, growthPct });
const oneHolding = { cash: 0, holdings: [{ symbol: 'A', value: 1000 }] };
const halves = [
  { symbol: 'A', weightPct: '50' },
  { symbol: 'B', weightPct: '50' },
];

test('1,000 with a −20% shock and 5% growth is 926.10 after 3 years', () => {
  const result = runScenario(oneHolding, null, { years: 3, assumptions: [assume('A', -20, 5)] });
  expect(result.outcome.current).toBeCloseTo(926.1, 9);
  expect(result.outcome.noShock).toBeCloseTo(1157.625, 9);
  expect(result.outcome.target).toBeNull();
  expect(result.assets[0]).toMatchObject({ contribution: expect.closeTo(-73.9, 9), gap: null });
  expect(result.byHorizon.map(({ years, current }) => [years, current.toFixed(2)])).toEqual([
    [1, '840.00'],
    [3, '926.10'],
    [5, '1021.03'],
    [10, '1303.12'],
  ]);
});

test('cash stays flat, and the target case puts all of it to work', () => {
  const assumptions = [assume('A', -50, 0), assume('B', 0, 10)];
  const result = runScenario({ ...oneHolding, cash: 1000 }, halves, { years: 1, assumptions });
  expect(result.outcome).toEqual({ current: 1500, target: expect.closeTo(1600, 9), noShock: 2000 });
  expect(result.assets.map(({ gap }) => gap)).toEqual([expect.closeTo(1 / 3 - 0.5, 12), -0.5]);
  expect(result.cash.gap).toBeCloseTo(2 / 3, 12);
});

test("the grid's shock replaces each asset's own, and growth stays", () => {
  const { byShock } = runScenario(oneHolding, null, { years: 1, assumptions: [assume('A', -90, 10)] });
  expect(byShock.map(({ shockPct, contributions }) => [shockPct, Math.round(contributions[0]!)])).toEqual([
    [-50, -450],
    [-40, -340],
    [-30, -230],
    [-20, -120],
    [-10, -10],
    [0, 100],
    [10, 210],
    [20, 320],
  ]);
});

test('weights of 33.33 × 3 lose nothing', () => {
  const thirds = ['A', 'B', 'C'].map((symbol) => ({ symbol, weightPct: '33.33' }));
  expect(runScenario(oneHolding, thirds, { years: 1, assumptions: [] }).outcome.target).toBeCloseTo(1000, 9);
});

test('a total loss leaves weights of zero', () => {
  const result = runScenario(oneHolding, halves, { years: 5, assumptions: [assume('A', -100, 5)] });
  expect(result.outcome.current).toBe(0);
  expect(result.assets.map(({ weight }) => weight)).toEqual([0, 0]);
});

test('contributions add up to the change in value at every shock', () => {
  const asset = fc.tuple(fc.nat(1e6), fc.integer({ min: -100, max: 100 }), fc.integer({ min: -20, max: 30 }));
  const property = fc.property(fc.array(asset, { maxLength: 6 }), fc.nat(1e6), (rows, cash) => {
    const holdings = rows.map(([value], index) => ({ symbol: `S${index}`, value }));
    const assumptions = rows.map(([, shock, growth], index) => assume(`S${index}`, shock, growth));
    const result = runScenario({ cash, holdings }, null, { years: 10, assumptions });
    const own = { ...result.outcome, contributions: result.assets.map((row) => row.contribution) };
    for (const { current, contributions } of [own, ...result.byShock]) {
      expect(contributions.reduce((a, b) => a + b, result.valueToday)).toBeCloseTo(current, 5);
    }
  });
  fc.assert(property, { seed: 8 });
});
