import { buy, deposit, dividend } from '@/lib/ledger/testing/build';
import { NO_RECORDS, reverseOf } from '@/lib/records/changes';
import type { Change } from '@/lib/records/collections';
import { summarize } from '@/lib/records/summary';
import { EVERY_KIND, SAVE_EVERY_KIND } from '@/services/storage/testing/everyKind';
import { describeChange } from './describeChange';

const wordsFor = (change: Change, records = EVERY_KIND) =>
  describeChange(summarize(change, reverseOf(change, records), 'USD')!);
const [list] = EVERY_KIND.watchlists;
const [item] = EVERY_KIND.watchItems;
const fresh = <Row,>(row: Row, id: string) => ({ ...row, id });

test.each<[Change, string[]]>([
  [
    { put: { transactions: [fresh(deposit('2024-06-03', 5), 'new')] } },
    ['Added the deposit of $5.00 on 3 Jun 2024'],
  ],
  [
    {
      put: {
        transactions: [
          fresh(buy('2024-06-03', 'KO', 2, 50), 'a'),
          fresh(dividend('2024-07-01', 'KO', 1), 'b'),
        ],
      },
    },
    ['Added the buy of 2 KO on 3 Jun 2024 and 1 more'],
  ],
  [
    {
      put: { transactions: [fresh(dividend('2024-07-01', 'KO', 1), 'b')] },
      remove: { transactions: ['tx-4'] },
    },
    ['Deleted the sell of 4 ALFA on 1 Feb 2024', 'Added the dividend of $1.00 on 1 Jul 2024 (KO)'],
  ],
  [
    { put: { watchlists: [{ ...list!, name: '{{x}} $t(y)' }] } },
    ['Renamed the watchlist Tech "日本" 📈 to {{x}} $t(y)'],
  ],
  [{ put: { watchItems: [{ ...item!, favorite: false }] } }, ['Took the star off ALFA']],
  [{ put: { watchItems: [{ ...item!, order: 5 }] } }, ['Reordered a watchlist']],
  [
    { remove: { targets: ['core'], trackerEntries: ['entry-1', 'entry-2'] } },
    ['Deleted the strategy Core', 'Deleted the tracker’s observation entry of 1 Mar 2024 and 1 more'],
  ],
  [{ settings: { taxRateLongPct: '20', longTermDays: 730 } }, ['Set the long-term tax rate to 20%']],
])('%j is put in words', (change, words) => expect(wordsFor(change)).toEqual(words));

test('every kind of record and setting has words with nothing left to fill in', () => {
  const sentences = wordsFor(SAVE_EVERY_KIND, NO_RECORDS);
  expect(sentences.length).toBeGreaterThanOrEqual(Object.keys(EVERY_KIND).length);
  for (const sentence of sentences) expect(sentence).toMatch(/^[A-Z][^{}]* [^{}]*$/);
});
