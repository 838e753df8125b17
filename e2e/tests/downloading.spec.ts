import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { flatPriceFile } from '../support/priceFiles';
import { seedRecords } from '../support/seed';
import { startServer } from '../support/server';
import { expect, expectAccessible, test } from '../support/test';

const date = '2024-03-01';
const transactions = [
  { id: 'cash', seq: 0, date, type: 'deposit', amount: '1000' },
  { id: 'fast', seq: 1, date, type: 'buy', symbol: 'FAST', qty: '1', price: '100', fee: '0' },
  { id: 'slow', seq: 2, date, type: 'buy', symbol: 'SLOW', qty: '2', price: '100', fee: '0' },
];

test('on an empty folder the portfolio says it is downloading, and fills in by itself', async ({ page }) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const feed = createServer(async ({ url }, response) => {
    if (url === '/SLOW') await released;
    response.end(flatPriceFile(100, { closes: { '2024-06-28': 110 } }));
  }).listen(0, '127.0.0.1');
  await once(feed, 'listening');
  const folder = mkdtempSync(path.join(tmpdir(), 'downloads-'));
  const template = `http://127.0.0.1:${feed.address().port}/{symbol}`;
  const server = await startServer(['--data', folder, '--download', template]);
  const routes = [];
  page.on('request', (request) => routes.push(new URL(request.url()).pathname));

  try {
    await seedRecords(page, { put: { transactions } });
    await page.goto(`${server.url}/portfolio`);
    await expect(page.getByText('Downloading prices…')).toBeVisible({ timeout: 15_000 });
    await expectAccessible(page);

    const closes = page.waitForResponse('**/v1/histories?*');
    release();
    await expect(page.getByTestId('hero-value')).toHaveText('$1,030.00');
    await expect(page.getByText('Downloading prices…')).toBeHidden();
    await closes;
    expect(routes.filter((route) => route === '/v1/info')).toHaveLength(1);
  } finally {
    server.stop();
    feed.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  }
});
