import type { Dismissal, Transaction } from '../records/transaction';
import { dividendOffers } from './dividendOffers';
import { buy, deposit, dividend, ledgerOf, reset, sell } from './testing/build';

const reported = new Map([
  ['AAA', ['2025-02-10', '2025-05-12', '2025-08-11'].map((date) => ({ date, amount: 0.255 }))],
]);
const opening = [deposit('2025-01-02', 9000), buy('2025-01-02', 'AAA', 10, 100)];

function offered(more: Transaction[], dismissals: Dismissal[] = []): string[] {
  const offers = dividendOffers(ledgerOf(...opening, ...more), reported, dismissals, '2025-06-02');
  return offers.map(({ date, qty, amount }) => `${date}: ${amount} on ${qty}`);
}

it('offers past dividends on the shares held the day before the ex-date', () => {
  expect(offered([buy('2025-02-10', 'AAA', 5, 100), sell('2025-05-12', 'AAA', 15, 100)])).toEqual([
    '2025-05-12: 3.83 on 15',
    '2025-02-10: 2.55 on 10',
  ]);
});

it('offers nothing while nothing was held, or from before a reset', () => {
  expect(offered([sell('2025-02-07', 'AAA', 10, 100)])).toEqual([]);
  expect(offered([reset('2025-06-01')])).toEqual([]);
});

it('does not offer one that was entered by hand on its pay date', () => {
  expect(offered([dividend('2025-03-03', 'AAA', 2)])).toEqual(['2025-05-12: 2.55 on 10']);
});

it('does not offer one that was declined', () => {
  const declined = { id: 'd', kind: 'dividend', symbol: 'AAA', date: '2025-05-12' } as const;
  expect(offered([], [declined])).toEqual(['2025-02-10: 2.55 on 10']);
});
