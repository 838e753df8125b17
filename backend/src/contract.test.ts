import { addDays, weekdaysBetween } from '@stock-research/market/day';
import type { MarketData } from '@stock-research/market/marketData';
import { ROUTES } from '@stock-research/market/routes';
import { timeframeSchema } from '@stock-research/market/schemas';
import { createStandIn } from '@stock-research/market/standIn';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { createSampleSource } from './sources/sample/sampleSource';
import { createUpstreamSource } from './sources/upstream/upstreamSource';
import { folderWith, listen, MARKET_HOURS } from './testing/fixtures';

const WEEK = '2025-01-15';
const blanks = (...fields: string[]) => Object.fromEntries(fields.map((field) => [field, null]));
const contract = (expiry: string) => ({
  ...{ expiry, type: 'call', strike: 100 },
  ...blanks('bid', 'ask', 'last', 'volume', 'openInterest', 'impliedVolatilityPct'),
});
const onThreeDays = (item: object) =>
  ['2025-01-12', '2025-01-13', '2025-01-20'].map((date) => ({ id: date, date, description: '', ...item }));

const LISTS = {
  news: [
    { id: '1', title: 'News', summary: '', publisher: 'Wire', publishedAt: `${WEEK}T12:00:00Z`, url: null },
  ],
  fundamentals: [{ label: 'Beta', value: 1, unit: 'ratio' }],
  analysts: [{ firm: 'Firm', rating: 'hold', priceTarget: 100, date: WEEK }],
  options: [contract('2025-02-21'), contract('2025-01-17')],
};
const CALENDAR = {
  ipos: onThreeDays({
    symbol: 'NEW',
    name: 'New',
    exchange: 'X',
    currency: 'USD',
    ...blanks('priceLow', 'priceHigh', 'shares'),
  }),
  economic: onThreeDays({
    title: 'Rate',
    region: 'X',
    importance: 'low',
    ...blanks('at', 'previous', 'forecast', 'actual'),
  }),
};

function folderSource(t: TestContext): MarketData {
  const days = Array.from({ length: 400 }, (_, index) => addDays('2023-12-12', index));
  const weekdays = days.filter((day) => weekdaysBetween(addDays(day, -1), day) === 1);
  return folderWith(t, {
    'ALFA.csv': [
      'Date,Close,Stock Splits',
      ...weekdays.map((day, index) => `${day},${100 + index},${index === 250 ? 2 : 0}`),
    ].join('\n'),
    'ALFA.5m.csv': 'Datetime,Close\n2025-01-14 09:30:00-05:00,385',
    'symbols.csv': 'symbol,name\nALFA,Alfa Works',
    ...Object.fromEntries(Object.entries(LISTS).map(([kind, list]) => [`ALFA.${kind}.json`, list])),
    'ipos.json': CALENDAR.ipos,
    'economic.json': CALENDAR.economic,
  }).source;
}

function standIn(): MarketData {
  const market = createStandIn();
  market.setStock('ALFA', LISTS as never);
  market.calendar = CALENDAR as never;
  return market;
}

const sample = () => createSampleSource(() => MARKET_HOURS);
const overHttp = async (t: TestContext, source: MarketData) => (await listen(t, { source })).client;

const MARKETS: Record<string, [symbol: string, open: (t: TestContext) => Promise<MarketData>]> = {
  'the sample source': ['ORCH.ZZ', (t) => overHttp(t, sample())],
  'the folder source': ['ALFA', (t) => overHttp(t, folderSource(t))],
  'the upstream source': [
    'ORCH.ZZ',
    async (t) =>
      overHttp(t, createUpstreamSource({ address: (await listen(t, { source: sample() })).address })),
  ],
  'the stand-in': ['ALFA', async () => standIn()],
};

const isAscending = (values: string[]) =>
  values.every((value, index) => !index || values[index - 1]! < value);

for (const [name, [symbol, open]] of Object.entries(MARKETS)) {
  test(`${name} keeps the market contract`, async (t) => {
    const market = await open(t);

    await t.test('info stays the same', async () => {
      assert.deepEqual(ROUTES.info.reply.parse(await market.info({})), await market.info({}));
    });

    await t.test('quotes leave out unknown and repeated symbols', async () => {
      const quotes = ROUTES.quote.reply.parse(await market.quote({ symbols: ['NOPE', symbol, symbol] }));
      assert.deepEqual(
        quotes.map((quote) => quote.symbol),
        [symbol],
      );
    });

    await t.test('an unknown symbol is named as such by every other call', async () => {
      for (const route of ['bars', 'history', 'news', 'fundamentals', 'analysts', 'options'] as const) {
        await assert.rejects(market[route]({ symbol: 'NOPE', timeframe: '1Y' } as never), {
          code: 'unknownSymbol',
        });
      }
    });

    await t.test('a range of history includes both ends and keeps later splits', async () => {
      const whole = ROUTES.history.reply.parse(await market.history({ symbol }));
      assert.ok(isAscending(whole.dates));
      const part = await market.history({ symbol, from: whole.dates[10], to: whole.dates[19] });
      assert.deepEqual(part.dates, whole.dates.slice(10, 20));
      assert.deepEqual(part.close, whole.close.slice(10, 20));
      assert.deepEqual(part.splits, whole.splits);
      assert.deepEqual((await market.history({ symbol, to: '1900-01-01' })).dates, []);
    });

    await t.test(
      'a batch of histories names its failures, and leaves out the days that are held',
      async () => {
        const whole = await market.history({ symbol });
        const query = { symbols: [symbol, 'NOPE'], from: whole.dates.at(-30) };
        const { histories, failures } = await market.histories(query);
        assert.deepEqual([histories[0].close, histories[0].splits], [whole.close.slice(-30), whole.splits]);
        assert.deepEqual([failures[0].symbol, failures[0].code], ['NOPE', 'unknownSymbol']);
        const [again] = (await market.histories({ ...query, marks: [histories[0].mark] })).histories;
        assert.deepEqual([again.kept, again.dates], [29, whole.dates.slice(-1)]);
      },
    );

    await t.test('bars of every timeframe run oldest first, within their own range', async () => {
      for (const timeframe of timeframeSchema.options) {
        const bars = ROUTES.bars.reply.parse(await market.bars({ symbol, timeframe }));
        assert.ok(bars.length > 0 && isAscending(bars.map((bar) => bar.t)), timeframe);
        assert.ok(
          bars.every(({ o, h, l, c }) => l <= Math.min(o, c) && h >= Math.max(o, c)),
          timeframe,
        );
      }
    });

    await t.test('lead-in bars come first, marked, and the last bar is the quote', async () => {
      const plain = await market.bars({ symbol, timeframe: '1M' });
      const led = await market.bars({ symbol, timeframe: '1M', leadIn: 30 });
      assert.deepEqual(led.slice(30), plain);
      assert.ok(led.slice(0, 30).every((bar) => bar.leadIn));
      assert.equal(plain.at(-1)!.c, (await market.quote({ symbols: [symbol] }))[0]!.price);
    });

    await t.test('search finds by symbol or name in any case', async () => {
      const [quote] = await market.quote({ symbols: [symbol] });
      for (const q of [symbol.toLowerCase(), quote!.name.toUpperCase()]) {
        assert.equal(ROUTES.search.reply.parse(await market.search({ q }))[0]!.symbol, symbol);
      }
      assert.deepEqual(await market.search({ q: 'no such thing' }), []);
    });

    await t.test('a company has its lists', async () => {
      for (const route of ['news', 'fundamentals', 'analysts'] as const) {
        assert.ok(ROUTES[route].reply.parse(await market[route]({ symbol })).length > 0, route);
      }
    });

    await t.test('options come for one expiry, the nearest unless asked', async () => {
      const { expiries, contracts } = ROUTES.options.reply.parse(await market.options({ symbol }));
      assert.ok(isAscending(expiries));
      assert.deepEqual(new Set(contracts.map(({ expiry }) => expiry)), new Set([expiries[0]]));
      const later = await market.options({ symbol, expiry: expiries[1] });
      assert.deepEqual(new Set(later.contracts.map(({ expiry }) => expiry)), new Set([expiries[1]]));
      assert.deepEqual((await market.options({ symbol, expiry: '2000-01-01' })).contracts, []);
    });

    await t.test('a calendar week runs Monday to Sunday', async () => {
      for (const route of ['ipos', 'economic'] as const) {
        const items = ROUTES[route].reply.parse(await market[route]({ week: WEEK }));
        assert.ok(
          items.length > 0 && items.every(({ date }) => date >= '2025-01-13' && date <= '2025-01-19'),
        );
        assert.deepEqual(await market[route]({ week: '2025-01-19' }), items);
      }
    });
  });
}
