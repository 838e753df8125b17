import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { test, type TestContext } from 'node:test';
import { createHttpClient } from './httpClient';
import { createStandIn } from './standIn';

async function clientOf(context: TestContext, listener: RequestListener, options = {}) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  return createHttpClient({
    address: `http://127.0.0.1:${server.address().port}/`,
    redirect: 'manual',
    ...options,
  });
}

const replyWith =
  (status: number, body: unknown, headers = {}): RequestListener =>
  (_request, response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
const refusal = { error: { code: 'any', message: 'ALFA.csv, line 3: no date' } };

test('typed text travels as one query value', async (context) => {
  let url: URL;
  const client = await clientOf(context, (request, response) => {
    url = new URL(request.url, 'http://market.example');
    response.end('[]');
  });
  await client.search({ q: 'S&P 500 #1=+?' });
  assert.deepEqual([url.pathname, [...url.searchParams]], ['/v1/search', [['q', 'S&P 500 #1=+?']]]);
});

for (const [name, listener, expected] of [
  ['a 404 of the contract', replyWith(404, refusal), { code: 'unknownSymbol' }],
  ['a 404 from some other server', replyWith(404, 'Not found'), { code: 'badReply' }],
  ['a 422', replyWith(422, refusal), { code: 'unreadableFile', message: refusal.error.message }],
  ['a 429', replyWith(429, '', { 'retry-after': '12' }), { code: 'rateLimited', retryAfterSeconds: 12 }],
  ['a 502', replyWith(502, refusal), { code: 'unreachable' }],
  [
    'a 503 for a download',
    replyWith(503, { error: { code: 'downloading', message: '' } }),
    { code: 'downloading' },
  ],
  ['a 504', replyWith(504, refusal), { code: 'timeout' }],
  ['a sign-in page', replyWith(200, '<html>Sign in</html>'), { code: 'badReply' }],
  ['a redirect', replyWith(302, '', { location: '/elsewhere' }), { code: 'badReply' }],
  ['a dropped connection', (request) => request.destroy(), { code: 'unreachable' }],
]) {
  test(`${name} is ${expected.code}`, async (context) => {
    const client = await clientOf(context, listener);
    await assert.rejects(client.history({ symbol: 'ALFA' }), { name: 'MarketError', ...expected });
  });
}

test('a body that is never handed over times out', async (context) => {
  const client = await clientOf(context, replyWith(200, {}), {
    timeoutMs: 50,
    textOf: () => new Promise(() => {}),
  });
  await assert.rejects(client.info({}), { code: 'timeout' });
});

test('a reply that drips for ever times out', async (context) => {
  const drip: RequestListener = (_request, response) => {
    const timer = setInterval(() => response.write(' '), 5);
    response.on('close', () => clearInterval(timer));
  };
  const client = await clientOf(context, drip, { timeoutMs: 50 });
  await assert.rejects(client.info({}), { code: 'timeout' });
});

for (const [name, flaw] of Object.entries({
  'a missing close': { close: [1] },
  'a missing adjusted close': { adjClose: [1] },
  'a close of zero': { close: [1, 0] },
  'another symbol': { symbol: 'BRVO' },
  'dates out of order': { dates: ['2025-01-10', '2025-01-09'] },
})) {
  test(`a history with ${name} is refused`, async (context) => {
    const sound = await createStandIn().history({ symbol: 'ALFA', from: '2025-01-09' });
    assert.deepEqual(
      await (await clientOf(context, replyWith(200, sound))).history({ symbol: 'ALFA' }),
      sound,
    );

    const client = await clientOf(context, replyWith(200, { ...sound, ...flaw }));
    await assert.rejects(client.history({ symbol: 'ALFA' }), { code: 'badReply' });
  });
}

test('a server without the batch route is asked for it once, and then for each history', async (context) => {
  const market = createStandIn();
  const paths: string[] = [];
  const client = await clientOf(context, async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://market.example');
    paths.push(pathname);
    const history = await market.history({ symbol: searchParams.get('symbol') }).catch(() => null);
    replyWith(history ? 200 : 404, history ?? refusal)(request, response);
  });
  const { histories, failures } = await client.histories({ symbols: ['ALFA', 'NONE'], marks: ['ALFA:1:x'] });
  assert.deepEqual([histories[0].close.length, failures[0].code], [300, 'unknownSymbol']);
  await client.histories({ symbols: ['BRVO'] });
  assert.deepEqual(paths, ['/v1/histories', '/v1/history', '/v1/history', '/v1/history']);
});
