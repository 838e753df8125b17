import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMPANIES } from './companies';
import { createSampleSource } from './sampleSource';

const at = (instant: string) => createSampleSource(() => Date.parse(instant));
const quoteAt = async (instant: string, symbol = 'ORCH.ZZ') =>
  (await at(instant).quote({ symbols: [symbol] }))[0]!;

test('a moment has the same prices on every machine', async () => {
  assert.equal((await quoteAt('2021-06-11T22:00:00Z')).price, 280.44);
});

test('a real ticker gets no price', async () => {
  assert.deepEqual(await at('2025-01-15T16:00:00Z').quote({ symbols: ['AAPL', 'SPY', 'GOLD'] }), []);
});

test("the market keeps New York's hours, summer and winter", async () => {
  const moments = [
    ['2025-01-15T14:29:00Z', 'pre', '2025-01-14T16:00:00-05:00'],
    ['2025-01-15T14:30:00Z', 'open', '2025-01-15T09:30:00-05:00'],
    ['2025-07-15T19:59:30Z', 'open', '2025-07-15T15:59:00-04:00'],
    ['2025-07-15T20:00:00Z', 'post', '2025-07-15T16:00:00-04:00'],
    ['2025-07-06T15:00:00Z', 'closed', '2025-07-03T16:00:00-04:00'],
  ];
  for (const [now, state, asOf] of moments) {
    const quote = await quoteAt(now!);
    assert.deepEqual([quote.marketState, quote.asOf, quote.exchangeDate], [state, asOf, asOf!.slice(0, 10)]);
  }
});

test('a quote moves during the day, and history has the day only once it has closed', async () => {
  assert.notEqual(
    (await quoteAt('2025-01-15T16:00:00Z')).price,
    (await quoteAt('2025-01-15T18:00:00Z')).price,
  );
  assert.equal((await at('2025-01-15T18:00:00Z').history({ symbol: 'ORCH.ZZ' })).dates.at(-1), '2025-01-14');
  assert.equal((await at('2025-01-15T21:00:00Z').history({ symbol: 'ORCH.ZZ' })).dates.at(-1), '2025-01-15');
});

test("a day's minutes add up to its daily bar", async () => {
  const market = at('2025-01-15T22:00:00Z');
  const minutes = await market.bars({ symbol: 'ORCH.ZZ', timeframe: '1D' });
  assert.deepEqual((await market.bars({ symbol: 'ORCH.ZZ', timeframe: '1M' })).at(-1), {
    t: '2025-01-15',
    o: minutes[0]!.o,
    h: Math.max(...minutes.map((bar) => bar.h)),
    l: Math.min(...minutes.map((bar) => bar.l)),
    c: minutes.at(-1)!.c,
    v: minutes.reduce((total, bar) => total + bar.v, 0),
  });
});

test('a split is reported from its day on, and divides the closes before it', async () => {
  const range = { symbol: 'ORCH.ZZ', from: '2021-06-11', to: '2021-06-11' };
  const before = await at('2021-06-11T22:00:00Z').history(range);
  const after = await at('2025-01-15T22:00:00Z').history(range);
  assert.equal(before.splits!.length, 1);
  assert.deepEqual(after.splits!.at(-1), { date: '2021-06-14', ratio: '4:1' });
  assert.equal(after.close[0], before.close[0]! / 4);
  assert.ok(Math.abs((await quoteAt('2021-06-14T22:00:00Z')).changePct) < 10);
});

test('dividends lower the adjusted closes before them', async () => {
  const range = { symbol: 'FIZZ.ZZ', from: '2023-03-14', to: '2023-03-15' };
  const { close, adjClose, dividends } = await at('2023-03-15T22:00:00Z').history(range);
  assert.equal(adjClose![1], close[1]);
  assert.ok(Math.abs(adjClose![0]! - (close[0]! - dividends![0]!.amount)) < 1e-5);
});

test('a late listing does not exist before its first day', async () => {
  assert.equal(await quoteAt('2022-09-14T22:00:00Z', 'LATE.ZZ'), undefined);
  assert.equal((await at('2025-01-15T22:00:00Z').history({ symbol: 'LATE.ZZ' })).dates[0], '2022-09-15');
});

test('every price stays above zero for decades to come', async () => {
  const market = at('2046-01-15T22:00:00Z');
  for (const { symbol } of COMPANIES) {
    const { close, adjClose } = await market.history({ symbol });
    assert.ok(
      [...close, ...adjClose!].every((price) => price > 0),
      symbol,
    );
  }
});
