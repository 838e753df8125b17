import { createServer } from '@stock-research/backend/server';
import { openDataFolder } from '@stock-research/backend/sources/folder/dataFolder';
import { createFolderSource } from '@stock-research/backend/sources/folder/folderSource';
import { readPriceFile } from '@stock-research/backend/sources/folder/priceFile';
import { historySchema } from '@stock-research/market/schemas';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const RELATIVE_TOLERANCE = 1e-9;

const root = process.env.REFERENCE_DIR ?? '';
const { symbols } = JSON.parse(readFileSync(join(root, 'price-files.json'), 'utf8')) as {
  symbols: Record<string, Record<string, unknown>>;
};
const source = createFolderSource(openDataFolder(join(root, 'price-files')));

for (const [symbol, expected] of Object.entries(symbols)) {
  test(`the history of ${symbol}`, async () => {
    const server = await createServer({ source });
    const response = await server.inject({ url: '/v1/history', query: { symbol } });
    assert.equal(response.statusCode, 200, response.body);

    const history = historySchema.parse(response.json());
    const actual: Record<string, unknown> = {
      ...history,
      rows: history.dates.length,
      firstDate: history.dates[0],
      lastDate: history.dates.at(-1),
      firstClose: history.close[0],
      lastClose: history.close.at(-1),
      firstAdjClose: history.adjClose?.[0] ?? null,
      lastAdjClose: history.adjClose?.at(-1) ?? null,
      splits: expected.splits === null ? history.splits : (history.splits ?? []),
    };
    for (const [field, wanted] of Object.entries(expected)) {
      const found = actual[field];
      if (typeof wanted === 'number' && typeof found === 'number') {
        const isClose = Math.abs(found - wanted) <= Math.abs(wanted) * RELATIVE_TOLERANCE;
        assert.ok(isClose, `${field} is ${found}, not ${wanted}`);
      } else {
        assert.deepEqual(found, wanted, field);
      }
    }
  });
}

const market = createFolderSource(openDataFolder(join(root, 'market')));
const isInMarket = (symbol: string): boolean => existsSync(join(root, 'market', `${symbol}.csv`));

test('the real crashes and rallies of well-known stocks are not suspected splits', async () => {
  const known = 'AAPL AGG AMZN BRK-B EFA GLD GOOGL KO MSFT NFLX NVDA QQQ SPY TSLA VTI'.split(' ');
  for (const symbol of known.filter(isInMarket)) {
    assert.deepEqual((await market.history({ symbol })).suspectedSplits, [], symbol);
  }
});

test('the dividends of KO are worked out from its adjusted closes', { skip: !isInMarket('KO') }, async () => {
  const { dividends } = await market.history({ symbol: 'KO', from: '2015-01-03' });
  const paid = (from: string, to: string): number[] =>
    dividends!.filter(({ date }) => date >= from && date < to).map(({ amount }) => amount);
  assert.deepEqual(paid('2024', '2025'), [0.485, 0.485, 0.485, 0.485]);
  const all = paid('2015', '2026-04');
  assert.deepEqual(
    [all.length, all.reduce((sum, amount) => sum + 100 * amount, 0).toFixed(2)],
    [45, '1879.00'],
  );
});

test(
  'KO as yfinance writes it by default has the closes that were traded',
  { skip: !isInMarket('KO') },
  async () => {
    const { dates, adjClose, dividends } = await market.history({ symbol: 'KO', from: '2015-01-02' });
    const paid = new Map(dividends!.map(({ date, amount }) => [date, amount]));
    const rows = dates.map((date, row) => [date, adjClose![row], paid.get(date) ?? 0, 0]);
    const prices = readPriceFile(
      ['Date,Close,Dividends,Stock Splits', ...rows].join('\n'),
      'daily',
      dates.at(-1)!,
    );
    assert.deepEqual(
      [prices.close[0]!.toFixed(2), prices.adjClose, prices.dividends],
      ['42.14', adjClose, dividends],
    );
  },
);
