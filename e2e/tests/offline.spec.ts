import { savedReplies } from '../support/shelf';
import { button, expect, expectAccessible, test } from '../support/test';
import { seedWatchlist } from '../support/watchlist';

const API = '**/v1/**';
const FRIDAY_EVENING = Date.parse('2025-01-10T22:00:00Z');
const DAY = 86_400_000;
const quote = {
  symbol: 'BRVO',
  price: 50,
  change: 1,
  changePct: 2.04,
  currency: 'USD',
  asOf: '2025-01-10T21:00:00Z',
};

test.use({
  market: {
    files: {
      'BRVO.csv': 'Date,Close\n2025-01-08,48\n2025-01-09,49\n',
      'quotes.json': JSON.stringify([quote]),
    },
  },
});

const banner = (page) => page.getByTestId('market-banner').filter({ visible: true }).first();
const fifty = (page) => button(page, /BRVO.*\$50\.00/);

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: FRIDAY_EVENING });
  await seedWatchlist(page, 'Food', ['BRVO']);
  await page.goto('/research');
  await expect(fifty(page)).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('changePct');
});

test('a quote of 50 outlives a 429 and a restart offline three days later', async ({ page }) => {
  await page.route(API, (route) => route.fulfill({ status: 429 }));
  await page.reload();
  await expect(banner(page)).toContainText('too many requests');

  await page.route(API, (route) => route.abort('internetdisconnected'));
  await page.clock.setSystemTime(FRIDAY_EVENING + 3 * DAY);
  await page.reload();
  await expect(banner(page)).toContainText('cannot be reached');
  await expect(banner(page)).toContainText(/as of 10 Jan 2025.* 16:00/);
  await expect(fifty(page)).toBeVisible();
  await expectAccessible(page);
});

test('nothing is sent during the back-off, and the screen then recovers by itself', async ({ page }) => {
  await page.route(API, (route) => route.fulfill({ status: 429 }));
  await page.reload();
  await expect(banner(page)).toContainText(/Retry in \d+ s/);
  await page.unroute(API);
  const sent = [];
  page.on('request', (request) => request.url().includes('/v1/') && sent.push(request.url()));

  await fifty(page).click();
  await expect(button(page, 'Trade')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect(sent).toEqual([]);

  await page.clock.fastForward(30_000);
  await expect(page.getByRole('img', { name: /BRVO over/ })).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test('a silent server times out after ten seconds, and Retry recovers', async ({ page }) => {
  let silent = true;
  await page.route(API, (route) => silent || route.continue());
  await page.reload();
  await expect(banner(page)).toContainText('slow to answer');
  await expect(banner(page)).toContainText('did not answer in time');
  await expect(fifty(page)).toBeVisible();

  silent = false;
  await button(page, 'Retry').click();
  await expect(banner(page)).toBeHidden();
});

test('losing the network brings up the banner, and getting it back takes it away', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await expect(banner(page)).toContainText('You are offline');
  await context.setOffline(false);
  await expect(banner(page)).toBeHidden();
});

test('a chart that was opened before is there offline', async ({ page }) => {
  const chart = page.getByRole('img', { name: 'BRVO over 6M, from $48.00 to $49.00' });
  await fifty(page).click();
  await expect(chart).toBeVisible();
  await expect.poll(() => savedReplies(page, 'bars')).toHaveLength(1);

  await page.route(API, (route) => route.abort());
  await page.reload();
  await expect(banner(page)).toContainText('as of');
  await expect(chart).toBeVisible();
});

test('saved prices go when the same address starts serving another source', async ({
  page,
  servers,
  baseURL,
}) => {
  const sample = await servers('sample');
  await page.route(API, async (route) => {
    await route.fulfill({
      response: await route.fetch({ url: route.request().url().replace(baseURL, sample.url) }),
    });
  });
  await page.reload();
  await expect(page.getByText('Sample data').filter({ visible: true })).toBeVisible();
  await expect(button(page, /BRVO.*No price/)).toBeVisible();
});
