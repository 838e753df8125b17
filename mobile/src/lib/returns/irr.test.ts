import { annualIrr, DAYS_PER_YEAR } from './irr';

const yearly = (...amounts: number[]) =>
  amounts.map((amount, year) => ({ day: year * DAYS_PER_YEAR, amount }));

it.each([
  ['a gain', yearly(-100, 0, 121), 0.1],
  ['a loss', yearly(-100, 50), -0.5],
  ['regular deposits', yearly(-100, -100, 231), 0.1],
  ['no change', yearly(-100, -50, 150), 0],
  ['losing everything', yearly(-100, 0), -1],
  ['two rates that fit, as the one nearer zero', yearly(-100, 260, -165), 0.1],
])('finds the yearly rate of %s', (_, flows, rate) => {
  expect(annualIrr(flows)).toBeCloseTo(rate, 10);
});

it('has none without money paid in, or without time passing', () => {
  expect(annualIrr(yearly(0, 100))).toBeNull();
  expect(annualIrr([-100, 110].map((amount) => ({ day: 5, amount })))).toBeNull();
});
