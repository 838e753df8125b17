import { Decimal } from '../money';
import { estimateByYear, totalOfYears } from './estimate';
import type { Term } from './term';

const rates = { taxRateShortPct: '24', taxRateLongPct: '15' };
const gain = (term: Term, amount: number, date = '2025-06-02') => ({ term, date, gain: new Decimal(amount) });

test.each([
  ['a short loss of 300 lowers a long gain of 1,000', [gain('short', -300), gain('long', 1000)], '105'],
  ['a long loss lowers a short gain', [gain('short', 1000), gain('long', -300)], '168'],
  ['two gains pay their own rates', [gain('short', 100), gain('long', 100)], '39'],
  ['a term nets within itself first', [gain('long', 500), gain('long', -500), gain('short', 100)], '24'],
  ['a net loss pays nothing', [gain('short', -300), gain('long', 100)], '0'],
  ['a loss lowers no other year', [gain('long', -900, '2024-12-31'), gain('long', 1000)], '150'],
  ['half a cent rounds up', [gain('long', 0.1)], '0.02'],
])('%s', (_, rows, estimate) => {
  expect(totalOfYears(estimateByYear(rows, rates, 'USD')).estimate.toString()).toBe(estimate);
});
