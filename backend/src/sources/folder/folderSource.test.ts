import assert from 'node:assert/strict';
import { rmSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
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
