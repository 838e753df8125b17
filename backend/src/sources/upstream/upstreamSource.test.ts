import { createStandIn } from '@stock-research/market/standIn';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { listen } from '../../testing/fixtures';
import { createUpstreamSource } from './upstreamSource';

/** A relay in front of a second copy of the backend, which serves the stand-in. */
async function relayed(t: TestContext, options: { timeoutMs?: number; cacheCharacters?: number } = {}) {
  const feed = createStandIn();
  const upstream = await listen(t, { source: feed });
  const clock = { ms: 0 };
  const source = createUpstreamSource({ address: upstream.address, now: () => clock.ms, ...options });
  return { feed, upstream, clock, ...(await listen(t, { source })) };
}

test('a reply is reused until it is stale', async (t) => {
  const { feed, clock, client } = await relayed(t);
  const price = async () => (await client.quote({ symbols: ['ALFA'] }))[0]!.price;
  assert.equal(await price(), 100);
  feed.setStock('ALFA', { quote: { price: 101 } });
  assert.equal(await price(), 100);
  clock.ms += 5000;
  assert.equal(await price(), 101);
});

test('the cache drops its oldest reply to stay within its bound', async (t) => {
  const { feed, client } = await relayed(t, { cacheCharacters: 10_000 });
  for (const symbol of ['ALFA', 'BRVO', 'BRVO', 'ALFA']) await client.history({ symbol });
  assert.deepEqual(
    feed.calls.map(({ query }) => query),
    [{ symbol: 'ALFA' }, { symbol: 'BRVO' }, { symbol: 'ALFA' }],
  );
});

test('identical requests share one call', async (t) => {
  const { feed, upstream } = await relayed(t);
  const source = createUpstreamSource({ address: upstream.address });
  await Promise.all(Array.from({ length: 20 }, () => source.history({ symbol: 'ALFA' })));
  assert.equal(feed.calls.length, 1);
});

test('a name and password in the feed’s address sign the relay in', async (t) => {
  const { upstream } = await relayed(t);
  const sent = [];
  upstream.server.server.on('request', ({ headers }) => sent.push(headers.authorization));
  await createUpstreamSource({ address: upstream.address.replace('//', '//me:p%40ss@') }).info({});
  assert.deepEqual(sent, [`Basic ${btoa('me:p@ss')}`]);
});

test('a slow feed is a 504, a dead one a 502, and neither is cached', async (t) => {
  const { feed, upstream, server } = await relayed(t, { timeoutMs: 50 });
  feed.search = () => new Promise(() => {});
  assert.equal((await server.inject('/v1/search?q=a')).statusCode, 504);
  await upstream.server.close();
  assert.equal((await server.inject('/v1/search?q=a')).statusCode, 502);
});

test('a 429 is passed on, and the feed is left alone for as long as it asks', async (t) => {
  const { feed, clock, client } = await relayed(t);
  feed.fault = 'rateLimited';
  await assert.rejects(client.history({ symbol: 'ALFA' }), { code: 'rateLimited', retryAfterSeconds: 30 });
  feed.fault = null;
  clock.ms += 20_000;
  await assert.rejects(client.history({ symbol: 'BRVO' }), { code: 'rateLimited', retryAfterSeconds: 10 });
  assert.equal(feed.calls.length, 1);
  clock.ms += 10_000;
  assert.equal((await client.history({ symbol: 'BRVO' })).symbol, 'BRVO');
});

test('a reply outside the contract is a 502', async (t) => {
  const { feed, server } = await relayed(t);
  feed.setStock('ALFA', { quote: { price: -1 } });
  assert.equal((await server.inject('/v1/quote?symbols=ALFA')).statusCode, 502);
});

test('nothing about the client reaches the feed', async (t) => {
  const { upstream, server } = await relayed(t);
  const seen: unknown[] = [];
  upstream.server.server.on('request', ({ url, headers }) => seen.push(url, headers));
  const headers = { cookie: 'mine', authorization: 'mine', 'user-agent': 'mine', 'x-forwarded-for': 'mine' };
  await server.inject({ url: '/v1/history?symbol=ALFA&user=mine', headers, remoteAddress: '192.0.2.7' });
  assert.equal(seen[0], '/v1/history?symbol=ALFA');
  assert.doesNotMatch(JSON.stringify(seen), /mine|192\.0\.2\.7/);
});

test('sample data stays marked, and a change of data empties the cache', async (t) => {
  const { feed, client } = await relayed(t);
  const before = await client.info({});
  await client.quote({ symbols: ['ALFA'] });
  feed.source = { source: 'sample', sample: true, dataset: 'other' };
  feed.setStock('ALFA', { quote: { price: 7 } });
  const after = await client.info({});
  assert.deepEqual([after.source, after.sample, after.dataset === before.dataset], ['upstream', true, false]);
  assert.equal((await client.quote({ symbols: ['ALFA'] }))[0]!.price, 7);
});

test('pence from the feed become pounds', async (t) => {
  const { feed, client } = await relayed(t);
  feed.setStock('ALFA', { quote: { price: 250, currency: 'GBX' }, history: { close: [250] } });
  assert.equal((await client.quote({ symbols: ['ALFA'] }))[0]!.price, 2.5);
  assert.equal((await client.bars({ symbol: 'ALFA', timeframe: '1M' }))[0]!.c, 2.5);
});

test('a quote in GBp is pounds, and does not fail its batch', async (t) => {
  const { feed, client } = await relayed(t);
  feed.setStock('ALFA', { quote: { price: 250, currency: 'GBp' }, history: { close: [250] } });
  const quotes = await client.quote({ symbols: ['ALFA', 'BRVO'] });
  assert.deepEqual(
    quotes.map(({ price, currency }) => `${price} ${currency}`),
    ['2.5 GBP', '50 USD'],
  );
  assert.deepEqual((await client.histories({ symbols: ['ALFA'] })).histories[0].close, [2.5]);
});

test('a reply about another symbol is never passed on', async (t) => {
  const { feed, client } = await relayed(t);
  const { history, quote } = feed;
  feed.history = () => history({ symbol: 'ALFA' });
  feed.quote = () => quote({ symbols: ['ALFA'] });
  await assert.rejects(client.history({ symbol: 'BRVO' }), { code: 'badReply' });
  assert.equal((await client.histories({ symbols: ['BRVO'] })).failures[0].code, 'badReply');
  assert.deepEqual(await client.quote({ symbols: ['BRVO'] }), []);
});

test('a feed with only the first routes serves batches, and its jumps are suspected', async (t) => {
  const { feed, client } = await relayed(t);
  feed.histories = () => assert.fail('The feed has no such route.');
  feed.setStock('ALFA', { history: { close: [400, 100], splits: null } });
  const { histories } = await client.histories({ symbols: ['ALFA', 'BRVO'] });
  assert.deepEqual(
    Object.fromEntries(histories.map(({ symbol, suspectedSplits }) => [symbol, suspectedSplits])),
    {
      ALFA: [{ date: '2025-01-10', ratio: '4:1' }],
      BRVO: undefined,
    },
  );
});
