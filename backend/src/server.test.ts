import { PRIVACY_POLICY } from '@stock-research/market/privacyPolicy';
import { ROUTES } from '@stock-research/market/routes';
import assert from 'node:assert/strict';
import { mkdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { precompress } from './http/precompress';
import { readOptions } from './options';
import { createServer } from './server';
import { createSampleSource } from './sources/sample/sampleSource';
import { MARKET_HOURS, tempFolder } from './testing/fixtures';

const source = createSampleSource(() => MARKET_HOURS);

test('a reply has an ETag that saves sending it again, and no cookie', async () => {
  const server = await createServer({ source });
  const url = '/v1/history?symbol=wide.zz&from=2024-01-01';
  const first = await server.inject({ url, headers: { 'accept-encoding': 'gzip' } });
  assert.equal(JSON.parse(gunzipSync(first.rawPayload).toString()).symbol, 'WIDE.ZZ');
  assert.equal(first.headers['cache-control'], 'public, max-age=0, s-maxage=300');
  assert.equal(first.headers['set-cookie'], undefined);
  const again = await server.inject({
    url,
    headers: { 'if-none-match': first.headers.etag, 'accept-encoding': 'gzip' },
  });
  assert.deepEqual([again.statusCode, again.body], [304, '']);
});

test('a bad request gets a 400 that names the parameter', async () => {
  const server = await createServer({ source });
  const tooMany = Array.from({ length: 101 }, (_, index) => `S${index}`).join();
  const requests = [
    ['quote', 'symbols'],
    [`quote?symbols=${tooMany}`, 'symbols'],
    ['history?symbol=../secret', 'symbol'],
    ['history?symbol=A&symbol=B', 'symbol'],
    ['history?symbol=A&from=2024-02-30', 'from'],
    ['history?symbol=A&from=2024-02-02&to=2024-02-01', 'from'],
    ['bars?symbol=A&timeframe=1Y&leadIn=1001', 'leadIn'],
    [`search?q=${'x'.repeat(65)}`, 'q'],
    ['ipos?week=9999-12-31', 'week'],
  ];
  for (const [request, parameter] of requests) {
    const response = await server.inject(`/v1/${request}`);
    assert.equal(response.statusCode, 400, request);
    assert.equal(response.json().error.code, 'badRequest');
    assert.ok(response.json().error.message.includes(`"${parameter}"`), response.body);
  }
});

test('other routes and methods get the same shape of error', async () => {
  const server = await createServer({ source });
  assert.equal((await server.inject('/v1/nothing')).json().error.code, 'notFound');
  assert.equal((await server.inject({ method: 'POST', url: '/v1/info' })).json().error.code, 'notFound');
  assert.equal((await server.inject('/v1/%zz')).json().error.code, 'badRequest');
});

test('past the rate limit, a page on another origin can read Retry-After', async () => {
  const server = await createServer({ source, requestsPerMinute: 2 });
  const ask = (route: string, client = '192.0.2.1') =>
    server.inject({
      url: `/v1/${route}`,
      headers: { origin: 'https://app.example', 'x-forwarded-for': client },
    });
  await ask('info');
  await ask('search?q=a');
  const { statusCode, headers } = await ask('ipos', '192.0.2.2');
  assert.equal(statusCode, 429);
  assert.ok(Number(headers['retry-after']) > 0);
  assert.equal(headers['access-control-allow-origin'], '*');
  assert.match(String(headers['access-control-expose-headers']), /Retry-After/);
  assert.equal(headers['cache-control'], 'no-store');
});

test('behind a trusted proxy each client has its own limit', async () => {
  const server = await createServer({ source, requestsPerMinute: 1, trustProxy: '127.0.0.1' });
  for (const client of ['192.0.2.1', '192.0.2.2']) {
    assert.equal(
      (await server.inject({ url: '/v1/info', headers: { 'x-forwarded-for': client } })).statusCode,
      200,
    );
  }
});

test('a crash tells neither the client nor the log what was asked', async (t) => {
  const log = t.mock.method(console, 'error', () => {});
  const search = async ({ q }: { q: string }) => Promise.reject(new Error(`failed on ${q}`));
  const response = await (
    await createServer({ source: { ...source, search } })
  ).inject('/v1/search?q=private');
  assert.equal(response.statusCode, 500);
  assert.doesNotMatch(response.body + log.mock.calls[0]!.arguments[0], /private/);
});

test('OpenAPI describes every route', async () => {
  const { paths } = (await (await createServer({ source })).inject('/v1/openapi.json')).json();
  assert.deepEqual(
    Object.keys(paths),
    Object.keys(ROUTES).map((name) => `/v1/${name}`),
  );
  assert.deepEqual(
    paths['/v1/bars'].get.parameters.map(({ name }: { name: string }) => name),
    ['symbol', 'timeframe', 'leadIn'],
  );
});

test('the privacy policy is a page', async () => {
  const { body } = await (await createServer({ source })).inject('/privacy');
  assert.ok(PRIVACY_POLICY.sections.every(({ heading }) => body.includes(`<h2>${heading}</h2>`)));
});

const SCRIPT = '/_expo/entry-0123456789abcdef0123456789abcdef.js';

async function webBuild(t: TestContext) {
  const webFolder = tempFolder(t, { 'index.html': '<p>app</p>', '.env': 'hidden' });
  mkdirSync(join(webFolder, '_expo'));
  writeFileSync(join(webFolder, SCRIPT), 'start();');
  await (
    await precompress(webFolder)
  ).finished;
  return { webFolder, server: await createServer({ source, webFolder }) };
}

test('every app link gets the app, and a missing file does not', async (t) => {
  const { server } = await webBuild(t);
  for (const url of ['/', '/?a=1.5', '/portfolio', '/stock/BRK.B', '/order?symbol=A.B']) {
    const { statusCode, body, headers } = await server.inject(url);
    assert.deepEqual([statusCode, body, headers['cache-control']], [200, '<p>app</p>', 'no-cache'], url);
    assert.match(String(headers['content-security-policy']), /connect-src [^;]*https:/);
  }
  for (const url of ['/_expo/old.js', '/v1/nothing', '/.env', '/robots.txt']) {
    assert.equal((await server.inject(url)).statusCode, 404, url);
  }
});

test('a hashed file is cached for good and sent from its compressed copy', async (t) => {
  const { server } = await webBuild(t);
  const { headers, rawPayload } = await server.inject({
    url: SCRIPT,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  assert.match(String(headers['cache-control']), /immutable/);
  assert.equal(brotliDecompressSync(rawPayload).toString(), 'start();');
});

test('a file is compressed again only when it has changed', async (t) => {
  const { webFolder, server } = await webBuild(t);
  const writtenAt = statSync(join(webFolder, `${SCRIPT}.br`)).mtimeMs;
  writeFileSync(join(webFolder, 'index.html'), '<p>new</p>');
  utimesSync(join(webFolder, 'index.html'), new Date(), new Date(Date.now() + 1000));
  await (
    await precompress(webFolder)
  ).finished;
  const { rawPayload } = await server.inject({ url: '/', headers: { 'accept-encoding': 'br' } });
  assert.equal(brotliDecompressSync(rawPayload).toString(), '<p>new</p>');
  assert.equal(statSync(join(webFolder, `${SCRIPT}.br`)).mtimeMs, writtenAt);
});

test('the server listens on loopback unless told, and names a bad option', (t) => {
  assert.equal(readOptions([]).host, '127.0.0.1');
  const folder = tempFolder(t);
  assert.throws(() => readOptions(['--port', 'x']), /--port must be a whole number/);
  assert.throws(() => readOptions(['--data', join(folder, 'none')]), /--data must be a folder/);
  assert.throws(() => readOptions(['--upstream', 'ftp://feed.example']), /--upstream must be/);
  assert.throws(
    () => readOptions(['--data', folder, '--upstream', 'https://feed.example']),
    /cannot go with/,
  );
});

test('a download address needs a folder, a symbol and its key, and cannot let a client choose the host', (t) => {
  const folder = join(tempFolder(t), 'new');
  const read = (address: string) => readOptions(['--data', folder, '--download', address]);
  assert.equal(read('https://feed.example/{symbol}.csv').download, 'https://feed.example/{symbol}.csv');
  assert.throws(
    () => readOptions(['--download', 'https://feed.example/{symbol}']),
    /--data must name the folder/,
  );
  assert.throws(() => read('https://feed.example/daily'), /must hold \{symbol\}/);
  assert.throws(() => read('https://feed.example/{symbol}?from={date}'), /can hold only/);
  assert.throws(() => read('https://{symbol}.feed.example/'), /--download /);
  delete process.env.DOWNLOAD_KEY;
  assert.throws(() => read('https://feed.example/{symbol}?k={key}'), /set DOWNLOAD_KEY/);
});
