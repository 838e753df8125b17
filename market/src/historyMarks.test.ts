import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from './day';
import { createStandIn } from './standIn';

const days = (count: number) => Array.from({ length: count }, (_, index) => addDays('2025-01-01', index));

async function updateAfter(later: object) {
  const market = createStandIn();
  const history = { dates: days(3), close: [10, 11, 12], adjClose: [9, 11, 12] };
  market.setStock('ALFA', { history });
  const [{ mark }] = (await market.histories({ symbols: ['ALFA'] })).histories;
  market.setStock('ALFA', { history: { ...history, ...later } });
  return (await market.histories({ symbols: ['ALFA'], marks: ['junk', mark] })).histories[0];
}

test('only new days are sent, with the last one again since it may have been trading', async () => {
  const { kept, close } = await updateAfter({
    dates: days(4),
    close: [10, 11, 13, 14],
    adjClose: [9, 11, 13, 14],
  });
  assert.deepEqual([kept, close], [2, [13, 14]]);
});

for (const [name, later] of Object.entries({
  'a split': { close: [5, 5.5, 6] },
  'a dividend': { adjClose: [8.9, 10.9, 12] },
  'one corrected close': { close: [10.01, 11, 12] },
  'a corrected date': { dates: ['2024-12-31', ...days(3).slice(1)] },
  'another currency': { currency: 'EUR' },
  'the loss of the adjusted closes': { adjClose: null },
  'the loss of days': { dates: days(2), close: [10, 11], adjClose: [9, 11] },
})) {
  test(`after ${name} every day is sent again`, async () => assert.equal((await updateAfter(later)).kept, 0));
}

test('a history that ended before the first day asked for still gives its last close', async () => {
  const { histories } = await createStandIn().histories({ symbols: ['ALFA'], from: '2026-01-01' });
  assert.deepEqual([histories[0].dates, histories[0].close], [['2025-01-10'], [100]]);
});

test('a batch that would be too large leaves symbols for the next call', async ({ mock }) => {
  // A still clock, since a batch also ends when it is late.
  mock.timers.enable({ apis: ['Date'] });
  const market = createStandIn();
  const history = { dates: days(20_000), close: Array(20_000).fill(1) };
  const symbols = Array.from({ length: 30 }, (_, index) => `S${index}`);
  for (const symbol of symbols) market.setStock(symbol, { history });
  const { histories, failures } = await market.histories({ symbols });
  assert.ok(histories.length >= 10 && histories.length < 14 && failures.length === 0);
});
