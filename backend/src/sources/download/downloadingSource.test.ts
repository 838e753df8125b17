import { addDays } from '@stock-research/market/day';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { appendFileSync, readdirSync, readFileSync, symlinkSync, utimesSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { listen, tempFolder } from '../../testing/fixtures';
import { openDataFolder } from '../folder/dataFolder';
import { readPriceFile } from '../folder/priceFile';
import { createDownloadingSource } from './downloadingSource';

const KEY = 'k3y&SECRET';
const MINUTE = 60_000;
const day = (row: number) => addDays('2024-01-01', row);
const csv = (header: string, rows: unknown[], first = 0) =>
  [`Date,${header}`, ...rows.map((row, index) => `${day(first + index)},${row}`), ''].join('\n');
const PRICES = csv('Close', [100.25, 101.25, 102.25, 103.25]);

const sends =
  (text: string, status = 200, headers = {}) =>
  (response) =>
    response.writeHead(status, headers).end(text);

/** A backend on an empty folder, filled from a loopback feed that answers with `feed.reply`. */
async function downloading(t: TestContext, options = {}) {
  const feed = { reply: sends(PRICES), requests: [] };
  const upstream = createServer((request, response) => {
    feed.requests.push(request);
    feed.reply(response, new URL(request.url, 'http://feed.example'));
  }).listen(0, '127.0.0.1');
  await once(upstream, 'listening');
  t.after(() => upstream.close().closeAllConnections());

  const path = tempFolder(t);
  const address = `http://127.0.0.1:${upstream.address().port}`;
  let ahead = 0;
  const warnings: string[] = [];
  const source = createDownloadingSource(
    openDataFolder(path, () => Date.now() + ahead),
    {
      templates: {
        daily: `${address}/daily?s={symbol}&k={key}`,
        intraday: options.intraday && `${address}/5m?s={symbol}`,
      },
      key: KEY,
      warn: (cause) => warnings.push(cause),
      ...options,
    },
  );
  const { client, server } = await listen(t, { source });
  const age = (name = 'ABC.csv') =>
    utimesSync(join(path, name), new Date(), new Date(Date.now() - 300 * MINUTE));
  const history = () => client.history({ symbol: 'ABC' });
  return {
    ...{ feed, path, client, server, warnings, age, history },
    pass: (ms: number) => (ahead += ms),
    file: () => readFileSync(join(path, 'ABC.csv'), 'utf8'),
    async refreshWith(text: string) {
      age();
      feed.reply = sends(text);
      return history();
    },
  };
}

test('one download fills the folder for all who wait, and takes nothing of theirs along', async (t) => {
  const { feed, path, client, server, history } = await downloading(t);
  feed.reply = (response) => setTimeout(30).then(() => response.end(`Prices for key ${KEY}\n${PRICES}`));
  const headers = { cookie: 'mine', 'user-agent': 'mine', 'x-forwarded-for': 'mine' };
  const [, matches, quotes, { close }] = await Promise.all([
    server.inject({ url: '/v1/bars?symbol=ABC&timeframe=1Y', headers }),
    client.search({ q: 'abc' }),
    client.quote({ symbols: ['ABC'] }),
    history(),
  ]);
  assert.deepEqual([matches[0].symbol, quotes[0].price, close.length], ['ABC', 103.25, 4]);
  await history();
  assert.deepEqual(
    feed.requests.map(({ url }) => url),
    ['/daily?s=ABC&k=k3y%26SECRET'],
  );
  assert.doesNotMatch(JSON.stringify(feed.requests[0].headers), /mine/);
  assert.deepEqual(readdirSync(path), ['ABC.csv']);
  assert.doesNotMatch(readFileSync(join(path, 'ABC.csv'), 'utf8'), /SECRET/);
});

test('few downloads run at once', async (t) => {
  const { feed, client } = await downloading(t);
  let [running, most] = [0, 0];
  feed.reply = async (response) => {
    most = Math.max(most, ++running);
    await setTimeout(20);
    running -= 1;
    response.end(PRICES);
  };
  const symbols = Array.from({ length: 10 }, (_, index) => `S${index}`);
  assert.equal((await client.histories({ symbols })).histories.length, 10);
  assert.ok(most <= 3);
});

test('a slow first download is answered with "downloading", holds up no other symbol, and goes on', async (t) => {
  const { feed, path, client, server, history } = await downloading(t, { patienceMs: 30 });
  writeFileSync(join(path, 'OWN.csv'), PRICES);
  const asked = new Promise((resolve) => (feed.reply = resolve));
  const { statusCode, headers } = await server.inject('/v1/history?symbol=ABC');
  assert.deepEqual([statusCode, headers['retry-after'], headers['cache-control']], [503, '1', 'no-store']);
  for (const call of [client.quote, client.histories])
    await assert.rejects(call({ symbols: ['ABC'] }), { code: 'downloading' });
  await assert.rejects(client.search({ q: 'abc' }), { code: 'downloading' });
  assert.equal((await client.quote({ symbols: ['ABC', 'OWN'] })).length, 1);
  const { histories, failures } = await client.histories({ symbols: ['ABC', 'OWN'] });
  assert.deepEqual([histories.length, failures], [1, []]);

  (await asked).end(PRICES);
  while (!(await history().catch(() => null)));
  assert.equal(feed.requests.length, 1);
});

const brokenOff = (response) => response.writeHead(200).write(PRICES + day(4), () => response.destroy());
const FAULTS = {
  'never answers': [() => {}, 'downloadFailed'],
  'answers 429': [sends(KEY, 429), 'downloadFailed'],
  'answers 500': [sends(KEY, 500), 'downloadFailed'],
  redirects: [sends('', 302, { location: '/elsewhere' }), 'downloadFailed'],
  'breaks off': [brokenOff, 'downloadFailed'],
  'stops inside a price': [sends(`${PRICES}${day(4)},10`), 'downloadFailed'],
  'sends another symbol': [sends(csv('Ticker,Close', Array(5).fill('XYZ.US,5'))), 'downloadFailed'],
  'answers 404': [sends('', 404), 'unknownSymbol'],
  'refuses with status 200': [sends(`{"Note": "The key ${KEY} has used its calls."}`), 'unknownSymbol'],
  'refuses inside a table': [sends(`Date,Close\n${day(9)},${KEY}\n`), 'unknownSymbol'],
  'sends a web page': [sends(`<!doctype html>\n<title>Date, Close</title>\n<p>${KEY}</p>`), 'unknownSymbol'],
  'sends nothing': [sends(''), 'unknownSymbol'],
};

for (const [name, [reply, code]] of Object.entries(FAULTS)) {
  test(`a feed that ${name} harms no file, shows no key, and is left alone`, async (t) => {
    const { feed, path, client, warnings, age, file, history, pass } = await downloading(t, {
      timeoutMs: 1000,
    });
    const [before, saved] = [await history(), file()];
    age();
    feed.reply = reply;
    const [served, error] = await Promise.all([
      history(),
      client.history({ symbol: 'NEW' }).catch((failure) => failure),
    ]);
    assert.deepEqual([served, file(), readdirSync(path), error.code], [before, saved, ['ABC.csv'], code]);
    assert.ok(warnings.length > 0);
    assert.doesNotMatch(error.message + warnings, /SECRET|127\.0/);
    assert.doesNotMatch(String(warnings), /ABC|NEW/);

    feed.reply = sends(csv('Close', [1, 2, 3, 4, 5]));
    assert.equal(
      (await client.quote({ symbols: ['ABC', 'NEW'] })).map(({ exchangeDate }) => exchangeDate).join(),
      day(3),
    );
    pass(16 * MINUTE);
    assert.equal((await client.quote({ symbols: ['ABC', 'NEW'] })).map(({ price }) => price).join(), '5,5');
  });
}

test('a 429 stops every symbol for as long as it asks, and so do failures in a row for a while', async (t) => {
  for (const [reply, minutes] of [
    [sends('', 429, { 'retry-after': '3600' }), 60],
    [sends('', 503), 2],
  ]) {
    const { feed, client, history, pass } = await downloading(t);
    feed.reply = reply;
    await client.quote({ symbols: Array.from({ length: 20 }, (_, index) => `S${index}`) });
    feed.reply = sends(PRICES);
    pass((minutes - 1) * MINUTE);
    await assert.rejects(history(), { code: 'downloadFailed' });
    assert.ok(feed.requests.length <= 5);
    pass(MINUTE);
    await history();
  }
});

test('a reply with fewer years adds its days, and puts the older ones on its scale', async (t) => {
  const { feed, history, refreshWith } = await downloading(t);
  const header = 'Close,Adj Close,Dividends,Stock Splits';
  feed.reply = sends(csv(header, ['400,396,0,0', '396,396,4,0', '400,400,0,0', '404,404,0,0']));
  await history();
  const { close, adjClose, dividends, splits } = await refreshWith(
    csv(header, ['100,50,0,0', '100,50,0,0', '100,50,0,4', '50,50,50,0'], 2),
  );
  assert.deepEqual(
    [close, adjClose],
    [
      [100, 99, 100, 100, 100, 50],
      [49.5, 49.5, 50, 50, 50, 50],
    ],
  );
  assert.deepEqual(
    [dividends.map(({ amount }) => amount), splits],
    [[4, 50], [{ date: day(4), ratio: '4:1' }]],
  );
});

test('a reply that pads its missing years with empty rows does not blank the file’s', async (t) => {
  const { history, refreshWith } = await downloading(t);
  await history();
  const { close } = await refreshWith(csv('Close', ['null', 'null', 102.25, 103.25, 104.25]));
  assert.deepEqual(close, [100.25, 101.25, 102.25, 103.25, 104.25]);
});

test('a reply may drop a few bad days, but not a month', async (t) => {
  const { feed, history, refreshWith } = await downloading(t);
  const without = (days: number) =>
    csv(
      'Close',
      Array.from({ length: 300 }, (_, row) => (row >= 100 && row < 100 + days ? 'null' : 50)),
    );
  feed.reply = sends(without(0));
  await history();
  assert.equal((await refreshWith(without(3))).dates.length, 297);
  assert.equal((await refreshWith(without(28))).dates.length, 297);
});

test('joined closes that count dividends keep the prices that were traded', async (t) => {
  const { feed, history, refreshWith } = await downloading(t);
  const header = 'Close,Dividends,Stock Splits';
  feed.reply = sends(csv(header, ['95,0,0', '95,5,0', '95,0,0', '95,0,0']));
  await history();
  const { close, dividends } = await refreshWith(csv(header, ['90,0,0', '90,0,0', '90,5,0'], 2));
  assert.deepEqual(
    close.map((price) => price.toFixed(6)),
    [100, 95, 95, 95, 90].map((price) => price.toFixed(6)),
  );
  assert.deepEqual(
    dividends.map(({ amount }) => amount),
    [5, 5],
  );
});

for (const [name, reply] of Object.entries({
  'ends earlier': csv('Close', [1, 2]),
  'starts after the file ends': csv('Close', [1, 2], 9),
  'skips days': `Date,Close\n${day(0)},1\n${day(7)},1\n`,
  'starts later with other columns': csv('Close,Adj Close', ['1,1', '1,1', '1,1'], 2),
  'stops inside its last decimals': PRICES.slice(0, -2),
  'runs into the future': `${PRICES}2999-01-01,104\n`,
})) {
  test(`a reply that ${name} leaves the file as it is`, async (t) => {
    const { file, history, refreshWith, warnings } = await downloading(t);
    await history();
    const saved = file();
    await refreshWith(reply);
    assert.deepEqual([file(), warnings.length], [saved, 1]);
  });
}

test('a downloaded file means what the reply meant', async (t) => {
  const { feed, client } = await downloading(t);
  for (const [index, text] of [
    csv('Close,dividend_amount,split_coefficient', ['10,0,1', ',0.1,1', '30,0,0.333333']),
    csv('Close,Dividends,Stock Splits', ['90,0,0', '90,5,0', '91,0,1.5']),
    csv('Adj Close,Dividends', ['90,0', '90,5']),
    csv('Close,Adj Close', ['200,99', '198,99', '99,99', '99,99']),
    'Datum;Schlusskurs\n31.01.2024;1.234,5\n30.01.2024;0,0000001\n',
  ].entries()) {
    feed.reply = sends(text);
    const served = await client.history({ symbol: `S${index}` });
    const meant = readPriceFile(text, 'daily', '2026-01-01');
    for (const field of ['close', 'adjClose', 'splits', 'dividends'])
      assert.deepEqual(served[field], meant[field], field);
  }
});

test('a file that the operator put there, changed, or adds during a download is never overwritten', async (t) => {
  const { feed, path, client, age, file, history } = await downloading(t);
  await history();
  appendFileSync(join(path, 'ABC.csv'), `${day(4)},7,7,7,7,0\n`);
  writeFileSync(join(path, 'own.txt'), csv('Close', [8]));
  const changed = file();
  for (const name of ['ABC.csv', 'own.txt']) age(name);
  feed.reply = (response) => {
    writeFileSync(join(path, 'LATE.csv'), csv('Close', [9]));
    response.end(PRICES);
  };
  const quotes = await client.quote({ symbols: ['ABC', 'OWN', 'LATE', 'SYMBOLS', 'SPLITS', 'A.5M'] });
  assert.deepEqual([quotes.map(({ price }) => price), file(), feed.requests.length], [[7, 8, 9], changed, 2]);
});

test('a downloaded file that the operator copies or links to another name is theirs', async (t) => {
  const { feed, path, client, age, file, history } = await downloading(t);
  await history();
  const saved = file();
  writeFileSync(join(path, 'COPY.csv'), saved);
  symlinkSync('ABC.csv', join(path, 'LINK.csv'));
  for (const name of ['ABC.csv', 'COPY.csv']) age(name);
  feed.reply = sends(csv('Close', [1, 2, 3, 4]));
  const quotes = await client.quote({ symbols: ['COPY', 'LINK'] });
  assert.deepEqual([quotes.map(({ price }) => price), file()], [[103.25, 103.25], saved]);
});

test('a full folder takes no new symbol, and still refreshes those that it has', async (t) => {
  const { feed, client, history, refreshWith } = await downloading(t, { maxSymbols: 1 });
  await history();
  await assert.rejects(client.history({ symbol: 'NEW' }), { code: 'downloadFailed', message: /is full/ });
  assert.equal(feed.requests.length, 1);
  assert.equal((await refreshWith(`${PRICES}${day(4)},104.25\n`)).close.length, 5);
});

test('intraday bars make the quote current, and are fetched again after five minutes', async (t) => {
  const { feed, client, pass } = await downloading(t, { intraday: true });
  let price = 104;
  feed.reply = (response, url) =>
    response.end(url.pathname === '/daily' ? PRICES : `Datetime,Close\n${day(4)} 10:00,${price}\n`);
  const quote = async () => (await client.quote({ symbols: ['ABC'] }))[0];
  assert.deepEqual([(await quote()).asOf, (await quote()).change], [`${day(4)}T10:00:00-05:00`, 0.75]);
  price = 105;
  pass(6 * MINUTE);
  assert.deepEqual([(await quote()).price, feed.requests.length], [105, 3]);
});
