import assert from 'node:assert/strict';
import { rmSync, symlinkSync, truncateSync, utimesSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createServer } from '../../server';
import { folderWith, tempFolder } from '../../testing/fixtures';
import { checkFolder } from './checkFolder';
import { MAX_FILE_BYTES } from './fileCache';

const PRICES = 'Date,High,Low,Close,Volume\n2025-01-09,51,48,50,900\n2025-01-10,56,50,55,1000';
const BAD = 'Date,Close\n2025-01-10,soon';

test('the quote is the last close, dated as such', async (t) => {
  const { source } = folderWith(t, { 'abc.csv': PRICES });
  assert.deepEqual(await source.quote({ symbols: ['ABC'] }), [
    {
      ...{ symbol: 'ABC', name: 'ABC', currency: 'USD', price: 55, change: 5, changePct: 10 },
      ...{ dayHigh: 56, dayLow: 50, volume: 1000, splits: null },
      ...{ marketState: 'closed', exchangeDate: '2025-01-10', asOf: '2025-01-10T16:00:00-05:00' },
    },
  ]);
});

test('a given quote is used unless it is older than the last close', async (t) => {
  const given = (symbol: string, asOf: string) => ({
    symbol,
    price: 60,
    change: 5,
    changePct: 9,
    currency: 'USD',
    asOf,
  });
  const { source } = folderWith(t, {
    'NEW.csv': PRICES,
    'OLD.csv': PRICES,
    'quotes.json': [
      given('NEW', '2025-01-13T15:00:00Z'),
      given('OLD', '2025-01-09T15:00:00Z'),
      given('ONLY', '2025-01-09T15:00:00Z'),
    ],
  });
  const quotes = await source.quote({ symbols: ['NEW', 'OLD', 'ONLY'] });
  assert.deepEqual(
    quotes.map(({ price }) => price),
    [60, 55, 60],
  );
});

test('what the folder lacks is empty', async (t) => {
  const { source } = folderWith(t, { 'ABC.csv': PRICES });
  assert.deepEqual(await source.bars({ symbol: 'ABC', timeframe: '1D' }), []);
  assert.deepEqual(await source.news({ symbol: 'ABC' }), []);
  assert.deepEqual(await source.options({ symbol: 'ABC' }), { expiries: [], contracts: [] });
  assert.deepEqual(await source.ipos({}), []);
});

test('changed, added and removed files are picked up', async (t) => {
  const { path, source } = folderWith(t, { 'ABC.csv': PRICES });
  const prices = async () => {
    await setImmediate();
    return (await source.quote({ symbols: ['ABC', 'DEF'] })).map(({ price }) => price);
  };
  assert.deepEqual(await prices(), [55]);
  writeFileSync(join(path, 'ABC.csv'), PRICES.replace('55', '54'));
  writeFileSync(join(path, 'DEF.txt'), PRICES);
  assert.deepEqual(await prices(), [54, 55]);
  rmSync(join(path, 'ABC.csv'));
  assert.deepEqual(await prices(), [55]);
  assert.deepEqual(await source.search({ q: 'abc' }), []);
});

test('pence become pounds in every reply', async (t) => {
  const { source } = folderWith(t, {
    'ABC.L.csv': 'Date,Close,Dividends\n2025-01-10,707,14',
    'symbols.csv': 'Symbol;Name;Currency\nabc.l;Société Abc;GBp',
  });
  const [quote] = await source.quote({ symbols: ['ABC.L'] });
  assert.deepEqual([quote!.price, quote!.currency], [7.07, 'GBP']);
  const { currency, close, dividends } = await source.history({ symbol: 'ABC.L' });
  assert.deepEqual([currency, close, dividends![0]!.amount], ['GBP', [7.07], 0.14]);
  assert.equal((await source.bars({ symbol: 'ABC.L', timeframe: '1Y' }))[0]!.c, 7.07);
  assert.deepEqual(await source.search({ q: 'societe' }), [
    { symbol: 'ABC.L', name: 'Société Abc', currency: 'GBP' },
  ]);
});

test('a bad file costs only its own symbol, and its reply names the file, line and cause', async (t) => {
  const { source } = folderWith(t, { 'ABC.csv': PRICES, 'BAD.csv': BAD, 'quotes.json': '{' });
  assert.equal((await source.quote({ symbols: ['BAD', 'ABC'] })).length, 1);
  const server = await createServer({ source });
  for (const url of ['/v1/history?symbol=BAD', '/v1/quote?symbols=BAD']) {
    const response = await server.inject(url);
    assert.equal(response.statusCode, 422);
    assert.equal(response.json().error.message, 'BAD.csv, line 2: "soon" under "Close" is not a number.');
  }
});

test('a symbol whose currency cannot be read gets no price', async (t) => {
  const { source } = folderWith(t, {
    'A.csv': PRICES,
    'B.csv': PRICES,
    'symbols.csv': 'symbol,currency\nA,euros',
  });
  assert.deepEqual(
    (await source.quote({ symbols: ['A', 'B'] })).map(({ symbol }) => symbol),
    ['B'],
  );
});

test('the start-up check lists every bad file', async (t) => {
  const { path, folder } = folderWith(t, {
    ...{ 'ABC.csv': PRICES, 'BAD.csv': BAD, 'BIG.csv': '', 'TWO.csv': PRICES, 'TWO.txt': PRICES },
    ...{ 'ABC (1).csv': PRICES, 'ABC.news.json': [{ id: 1 }], 'notes.md': '' },
  });
  truncateSync(join(path, 'BIG.csv'), MAX_FILE_BYTES + 1);
  const faults = [];
  for await (const { text } of checkFolder(folder)) faults.push(text);
  const expected = [
    /^ABC \(1\).csv: the name/,
    /^ABC.news.json: .* at \[0\].id/,
    /^BAD.csv, line 2/,
    /^BIG.csv: .* 16 MB/,
    /^TWO.csv: TWO.txt/,
  ];
  assert.equal(faults.length, expected.length);
  faults.forEach((fault, index) => assert.match(fault, expected[index]!));
});

test('neither a symbol nor a link reaches a file outside the folder', async (t) => {
  const outside = tempFolder(t, { 'SECRET.csv': PRICES });
  const { path, source } = folderWith(t, { 'ABC.csv': PRICES });
  symlinkSync(join(outside, 'SECRET.csv'), join(path, 'OUT.csv'));
  symlinkSync(join(path, 'ABC.csv'), join(path, 'IN.csv'));
  await assert.rejects(source.history({ symbol: `../${basename(outside)}/SECRET` }), {
    code: 'unknownSymbol',
  });
  await assert.rejects(source.history({ symbol: 'OUT' }), /outside the folder/);
  assert.equal((await source.history({ symbol: 'IN' })).dates.length, 2);
});

test('search puts the exact symbol first, however it is punctuated', async (t) => {
  const { source } = folderWith(t, { 'ABRK-B.csv': PRICES, 'BRK-BB.csv': PRICES, 'BRK-B.csv': PRICES });
  assert.deepEqual(
    (await source.search({ q: 'brk.b' })).map(({ symbol }) => symbol),
    ['BRK-B', 'BRK-BB', 'ABRK-B'],
  );
});

test('a quote loses the noise of a 32-bit float, and no real digit', async (t) => {
  const closes = {
    A: '78.19000244',
    B: '78.19000244140625',
    C: '24.200001',
    D: '712345.69',
    E: '0.12345678',
  };
  const files = Object.entries(closes).map(([symbol, close]) => [
    `${symbol}.csv`,
    `Date,Close\n2025-01-10,${close}`,
  ]);
  const quotes = await folderWith(t, Object.fromEntries(files)).source.quote({
    symbols: Object.keys(closes),
  });
  assert.deepEqual(
    quotes.map(({ price }) => price),
    [78.19, 78.19, 24.2, 712345.69, 0.12345678],
  );
});

for (const [name, bar, dailyWrittenAt, expected] of [
  [
    'a bar of a later day',
    '2025-01-15 10:55',
    '2025-01-14T22:00Z',
    [57, 2, '2025-01-15T10:55:00-05:00', 'open'],
  ],
  [
    'the close of the same day',
    '2025-01-14 15:55',
    '2025-01-14T22:00Z',
    [55, 5, '2025-01-14T16:00:00-05:00', 'closed'],
  ],
  [
    'a bar after the close',
    '2025-01-14 18:00',
    '2025-01-15T02:00Z',
    [57, 7, '2025-01-14T18:00:00-05:00', 'closed'],
  ],
  [
    'a bar after a day in progress',
    '2025-01-14 15:55',
    '2025-01-14T15:00Z',
    [57, 7, '2025-01-14T15:55:00-05:00', 'closed'],
  ],
  [
    'a day in progress',
    '2025-01-13 15:55',
    '2025-01-14T15:00Z',
    [55, 5, '2025-01-14T15:00:00.000Z', 'closed'],
  ],
]) {
  test(`the newest price is ${name}`, async (t) => {
    const { path, source } = folderWith(t, {
      'ABC.csv': 'Date,Close\n2025-01-13,50\n2025-01-14,55',
      'ABC.5m.csv': `Datetime,Close\n${bar},57`,
    });
    utimesSync(join(path, 'ABC.csv'), new Date(), new Date(dailyWrittenAt));
    const [{ price, change, asOf, marketState }] = await source.quote({ symbols: ['ABC'] });
    assert.deepEqual([price, change, asOf, marketState], expected);
  });
}

test('splits.csv gives splits as people write them, is picked up, and a bad row costs its own symbol', async (t) => {
  const jumping = 'Date,Close\n2025-01-09,400\n2025-01-10,100';
  const ratios = { A: '4:1', B: '4-for-1', C: '04:01:00', D: '4', E: '8/2' };
  const { path, source } = folderWith(
    t,
    Object.fromEntries([...'ABCDEF'].map((name) => [`${name}.csv`, jumping])),
  );
  assert.equal((await source.quote({ symbols: ['A'] }))[0].suspectedSplits.length, 1);

  const rows = Object.entries(ratios).map(([symbol, ratio]) => `${symbol.toLowerCase()};2025-01-10;${ratio}`);
  writeFileSync(join(path, 'splits.csv'), ['Symbol;Date;Ratio', ...rows, 'F;2025-01-10;four'].join('\n'));
  await setImmediate();
  for (const symbol of Object.keys(ratios)) {
    const { close, splits, suspectedSplits } = await source.history({ symbol });
    assert.deepEqual(
      [close, splits, suspectedSplits],
      [[100, 100], [{ date: '2025-01-10', ratio: '4:1' }], []],
    );
  }
  assert.equal((await source.quote({ symbols: ['A'] }))[0].change, 0);
  await assert.rejects(source.history({ symbol: 'F' }), /splits.csv, line 7: "four" is not a ratio/);
});

test('the start-up check says what was rescaled or not used, what is not UTF-8 and which column to rename', async (t) => {
  const { folder } = folderWith(t, {
    'A.csv': 'Date,Close\n2025-01-08,100\n2025-01-09,1\n2025-01-10,100',
    'B.csv': Buffer.from(`\ufeff${PRICES}`, 'utf16le'),
    'C.csv': Buffer.from('Date,Clôture\n2025-01-10,1', 'latin1'),
    'D.csv': 'Date,Level,Note\n2025-01-10,1,',
    'splits.csv': 'symbol,date,ratio\nA,2020-01-02,2:1\nAA,2021-01-04,2:1',
  });
  const findings = [];
  for await (const { kind, text } of checkFolder(folder)) findings.push(`${kind} ${text}`);
  const expected = [
    /^unused splits.csv: no price file is named "AA"/,
    /^notice A.csv: prices of 2025-01-09 are 100 times off/,
    /^fault B.csv: it is not UTF-8 text; save it/,
    /^fault C.csv: it is not UTF-8 text; save it/,
    /^fault D.csv: .* "Date", "Level", "Note", rename the one that holds the close to "Close"/,
  ];
  assert.equal(findings.length, expected.length);
  findings.forEach((finding, index) => assert.match(finding, expected[index]));
});
