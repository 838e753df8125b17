import { checkWeights, totalWeights } from './weights';

const items = (...pcts: string[]) => pcts.map((weightPct, index) => ({ symbol: `S${index}`, weightPct }));

test('weights that sum to 90% are 10 short', () => {
  expect(checkWeights(items('60', '30'))).toEqual({ code: 'weightsSum', totalPct: '90', missPct: '-10' });
});

test('33.33 three times passes, though a float sum would miss by a hair', () => {
  expect(checkWeights(items('33.33', '33.33', '33.33'))).toBeNull();
});

test.each([
  ['99.99', true],
  ['100.01', true],
  ['99.98999999', false],
  ['100.01000001', false],
])('a total of %s is complete: %s', (total, complete) => {
  expect(totalWeights([total]).complete).toBe(complete);
});

test('a symbol may appear only once', () => {
  const half = { symbol: 'ALFA', weightPct: '50' };
  expect(checkWeights([half, half])).toEqual({ code: 'repeatedSymbol', symbol: 'ALFA' });
});
