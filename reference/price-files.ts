import { createServer } from '@stock-research/backend/server';
import { openDataFolder } from '@stock-research/backend/sources/folder/dataFolder';
import { createFolderSource } from '@stock-research/backend/sources/folder/folderSource';
import { historySchema } from '@stock-research/market/schemas';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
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
