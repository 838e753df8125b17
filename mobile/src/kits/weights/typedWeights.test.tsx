import { proportionalWeights, weightsRule } from './typedWeights';

const rows = (...weights) => weights.map((weightPct, index) => ({ symbol: `S${index}`, weightPct }));
const faultOf = (typed) => weightsRule.safeParse(typed).error?.issues[0].message;

test('three equal weights add up to exactly 100', () => {
  const weights = proportionalWeights(['A', 'B', 'C'].map((symbol) => ({ symbol, size: 1 })));
  expect(weights.map(({ weightPct }) => weightPct)).toEqual(['33.34', '33.33', '33.33']);
});

test('33,33 three times passes, decimal commas and all', () => {
  expect(weightsRule.parse(rows('33,33', '33.33', '33.33'))[0].weightPct).toBe('33.33');
});

test('a sum that misses says by how much', () => {
  expect(faultOf(rows('60', '30'))).toBe(
    'Weights must add up to 100%. They add up to 90%, which is 10% short.',
  );
  expect(faultOf(rows('60', '40.5'))).toMatch('0.5% over');
});

test('an empty weight names its asset', () => {
  expect(faultOf(rows('100', ''))).toBe('S1: Enter a number');
});
