import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deposit } from '../../mobile/src/lib/ledger/testing/build';
import { printedDocument, saveAs } from '../support/analytics';
import { runToResults } from '../support/backtest';
import { choose, download, downloadedBy, heroValue, sheet } from '../support/controls';
import { flatPriceFile } from '../support/priceFiles';
import { expectDrawn, follow } from '../support/screens';
import { seedRecords } from '../support/seed';
import { startServer } from '../support/server';
import { shelfItems } from '../support/shelf';
import { button, expect, field, test } from '../support/test';

const mark = (scope) => scope.getByTestId('example-mark').filter({ visible: true });
const YEARS = { from: '2019-01-02' };

/** Every stored item but the market's. */
async function stored(page) {
  const local = await page.evaluate(() => Object.entries(localStorage).sort());
  const shelves = [await shelfItems(page, 'records'), await shelfItems(page, 'reports')];
  return [local.filter(([key]) => !key.startsWith('cache')), ...shelves];
}

async function depositCash(page, amount) {
  await follow(page, '/entry/deposit');
  await field(page, 'Amount').fill(amount);
  await button(sheet(page), /^(Save|Deposit|Confirm)/).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function expectWholeExample(page, holding) {
  await expect(mark(page)).toBeVisible();
  await expect(button(page, new RegExp(holding)).first()).toBeVisible();
  for (const link of ['/portfolio', '/performance', '/tax', '/strategy/example-strategy']) {
    await follow(page, link);
    await expectDrawn(page);
    await expect(page.getByText(/check split|no price|Did .* split|the split of/)).toHaveCount(0);
  }
  await follow(page, '/rebalance');
  await expect(button(page, /^Record/)).toBeVisible();
  await follow(page, '/backtest');
  await runToResults(page);
  await follow(page, '/changes');
  await expect(page.getByTestId('change')).toHaveCount(0);
}

test('the example is marked, exports as one, and leaves no trace in the investor’s records', async ({
  page,
  context,
}) => {
  await seedRecords(page, { put: { transactions: [deposit('2024-01-02', 700)] } });
  await page.goto('/more');
  await follow(page, '/backtest');
  await button(page, '60/40').click();
  await runToResults(page);
  const ownResult = await heroValue(page).textContent();
  await follow(page, '/more');
  const before = await stored(page);
  await button(page, /^Explore an example/).click();
  await expectWholeExample(page, 'WIDE.ZZ');

  await depositCash(page, '123');
  await follow(page, '/order');
  await expect(mark(sheet(page))).toBeVisible();
  await follow(page, '/tax');
  const { name, bytes } = await download(page, button(page, 'Export CSV'));
  expect([name, String(bytes)]).toEqual([
    expect.stringMatching(/^Example-/),
    expect.stringMatching(/^Example: /),
  ]);
  await follow(page, '/performance');
  await choose(page, 'YTD');
  await saveAs(page, 'Save report', 'Made up');
  await follow(page, '/reports');
  await button(page, /^Made up/).click();
  expect(await printedDocument(page)).toContain('Example: made-up records');
  await follow(page, '/more');
  await expect(button(page, /^Delete all data/)).toHaveCount(0);
  await button(page, /^Backup and restore/).click();
  await expect(page.getByText('The example has no backup')).toBeVisible();
  expect(await stored(page)).toEqual(before);

  await follow(page, '/portfolio');
  const other = await context.newPage();
  await other.goto('/');
  await expect(heroValue(other)).toHaveText('$700.00');
  await depositCash(other, '50');
  await follow(other, '/backup');
  expect(await downloadedBy(other, 'Back up now')).not.toMatch(/example|Made up|NIMB/);
  await page.bringToFront();
  await expect(button(page, /^WIDE.ZZ/)).toBeVisible();

  await button(page, 'Leave the example').click();
  await expect(heroValue(page)).toHaveText('$750.00');
  await expect(mark(page)).toHaveCount(0);
  await follow(page, '/backtest/results');
  await expect(heroValue(page)).toHaveText(ownResult!);
  await follow(page, '/changes');
  await expect(page.getByTestId('change')).toHaveCount(2);

  await page.goto('/example');
  await expect(mark(page)).toContainText('Nothing here is saved');
  await page.reload();
  await expect(heroValue(page)).toHaveText('$750.00');

  await follow(page, '/example');
  await expect(mark(page)).toContainText('Nothing here is saved');
  await follow(other, '/more');
  await button(other, /^Delete all data/).click();
  await button(other, 'Delete everything').click();
  await expect(button(page, 'Deposit starting cash')).toBeVisible();
  await expect(mark(page)).toHaveCount(0);
});

test.describe('on real prices', () => {
  test.use({ market: 'reference/market' });
  test('it opens in one tap and asks nothing', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Explore an example').click();
    await expectWholeExample(page, 'SPY');
  });
});

test.describe('behind a relay of a folder with two unusual files', () => {
  test.use({
    market: { files: { 'XQ.csv': flatPriceFile(40, YEARS), 'ZY.csv': flatPriceFile(900, YEARS) } },
  });
  test('it finds them', async ({ page, baseURL }) => {
    const relay = await startServer(['--upstream', baseURL!]);
    try {
      await page.goto(`${relay.url}/example`);
      await expectWholeExample(page, 'XQ');
    } finally {
      relay.stop();
    }
  });
});

test.describe('on half a year of prices', () => {
  test.use({ market: { files: { 'SPY.csv': flatPriceFile(400), 'AGG.csv': flatPriceFile(90) } } });
  test('it says what it needs', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Explore an example').click();
    await expect(sheet(page)).toContainText('Too few prices for an example');
    await button(sheet(page), 'Close').click();
    await button(page, 'Import a statement').click();
    await expect(button(page, 'Choose a file')).toBeVisible();
  });
});

test('on a downloading folder it costs six downloads', async ({ page }) => {
  const asked = [];
  const feed = createServer(({ url }, response) => {
    asked.push(url);
    response.end(flatPriceFile(100, YEARS));
  }).listen(0, '127.0.0.1');
  await once(feed, 'listening');
  const folder = mkdtempSync(path.join(tmpdir(), 'downloads-'));
  const server = await startServer([
    '--data',
    folder,
    '--download',
    `http://127.0.0.1:${feed.address().port}/{symbol}`,
  ]);
  try {
    await page.goto(`${server.url}/example`);
    await expect(button(page, /SPY/).first()).toBeVisible();
    await expect(mark(page)).toBeVisible();
    expect(asked.sort()).toEqual(['/AGG', '/EFA', '/GLD', '/KO', '/MSFT', '/SPY']);
  } finally {
    server.stop();
    feed.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  }
});
