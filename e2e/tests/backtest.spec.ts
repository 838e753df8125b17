import { weekdays } from '../../mobile/src/lib/backtest/testing/market';
import { runToResults, setUpBacktest } from '../support/backtest';
import { choose, downloadedBy, heroValue } from '../support/controls';
import { seedRecords } from '../support/seed';
import { savedReplies } from '../support/shelf';
import { button, expect, expectAccessible, field, test } from '../support/test';

const DAYS = weekdays(523, '2020-01-01');
const priceFile = (days, priceOn) =>
  ['Date,Close', ...days.map((day) => `${day},${priceOn(day)}`)].join('\n');

// SWING doubles in March 2020 and halves again in June 2021.
const files = {
  'SPY.csv': priceFile(DAYS, (day) => (day < '2021' ? 100 : 110)),
  'FLAT.csv': priceFile(DAYS, () => 50),
  'SWING.csv': priceFile(DAYS, (day) => (day >= '2020-03' && day < '2021-06' ? 200 : 100)),
  'LATE.csv': priceFile(
    DAYS.filter((day) => day >= '2021-02'),
    () => 10,
  ),
};
const fields = {
  'Start date': '2020-01-01',
  'End date': '2021-12-31',
  'Starting capital': '1000',
  'Fee per trade': '0',
  Slippage: '0',
};
const swing = { assets: { FLAT: 50, SWING: 50 }, fields, rebalance: 'Monthly' };

const rows = (scope, name) => scope.getByRole('table', { name, exact: true }).getByRole('row');

async function exported(page) {
  return (await downloadedBy(page, 'Export CSV')).trim().split('\r\n');
}

test.use({ market: { files } });

test.beforeEach(({ page }) => {
  const realMoves = ['2020-03-02', '2021-06-01'].map((date) => ({
    id: `SWING:${date}`,
    symbol: 'SWING',
    date,
    ratio: null,
  }));
  return seedRecords(page, { put: { splitAnswers: realMoves } });
});

test('the value chart and a chosen day show the full data', async ({ page }) => {
  await setUpBacktest(page, swing);
  await expectAccessible(page);
  await runToResults(page);
  await expect(heroValue(page)).toHaveText('$1,125.00');
  await expect(page.getByRole('status').filter({ hasText: 'Price only' })).toContainText('FLAT, SWING, SPY');

  await choose(page, 'Logarithmic');
  await page.getByRole('img', { name: /^Value of the portfolio/ }).press('ArrowLeft');
  await expect(page.getByTestId('chart-reading')).toHaveText(
    '31 Dec 2021Portfolio$1,125.00Buy and hold$1,000.00Benchmark SPY$1,100.00Drawdown−25.00%',
  );

  await field(page, 'Inspect a day').fill('2020-03-01');
  const detail = page.getByTestId('day-detail');
  await expect(detail).toContainText('Close of 28 Feb 2020');
  await button(page, 'Next trading day').click();
  await expect(rows(detail, 'Holdings on this day')).toHaveText([
    /^Asset/,
    'FLAT$750.0050.00%',
    'SWING$750.0050.00%',
    /^Total\$1,500.00/,
  ]);
  await expect(detail).toContainText(/Sell SWING.*1\.25 at \$200\.00.*\$250\.00.*Buy FLAT/s);
  await expectAccessible(page);

  const csv = await exported(page);
  expect(csv).toHaveLength(DAYS.length + 1);
  expect(csv.at(-1)).toBe('2021-12-31,1125.00,1000.00,1100.00,0.00,-0.2500,562.50,562.50');
});

test('contributions add up overall, by year and in the worst drawdown', async ({ page }) => {
  await setUpBacktest(page, swing);
  await runToResults(page);
  await choose(page, 'Assets');
  await expect(rows(page, 'Contributions')).toHaveText([
    /^Asset/,
    'SWING+$125.00+12.50%0.00%',
    'FLAT$0.000.00%0.00%',
    'Total+$125.00+12.50%',
  ]);
  await page.getByRole('img', { name: /^Each asset/ }).press('ArrowLeft');
  await expect(page.getByTestId('chart-reading')).toHaveText(
    '31 Dec 2021SWING+$125.00FLAT$0.00Profit+$125.00',
  );
  expect((await exported(page)).at(-1)).toMatch(/^Total,125.00,.*,500.00,-375.00$/);

  await choose(page, 'By year');
  await expect(rows(page, 'Contributions by year')).toHaveText([
    /^Year/,
    /^2020\+\$500.00/,
    /^2021−\$375.00/,
    /^Total\+\$125.00/,
  ]);
  await expectAccessible(page);
  await choose(page, 'Worst drawdown');
  await expect(rows(page, 'Worst drawdown').last()).toHaveText('Total−$375.00');

  await button(page, 'SWING').click();
  const sheet = page.getByRole('dialog', { name: 'SWING' });
  await expect(sheet.getByRole('group', { name: 'Purchases, −$687.50' })).toBeVisible();
  await choose(sheet, 'Trades');
  await button(sheet, 'Later year').click();
  await expect(sheet).toContainText(/1 Jun 2021 · Rebalance.*Buy SWING.*\$187\.50/s);
});

test('effects, returns and trades answer whether rebalancing paid', async ({ page }) => {
  await setUpBacktest(page, swing);
  await runToResults(page);
  await choose(page, 'Effects');
  await expect(page.getByText('rebalancing ended $125.00 ahead of never rebalancing')).toBeVisible();
  await expect(rows(page, 'Under each rebalance period')).toHaveText([
    /^Period/,
    /^None\$1,000.00/,
    /^Monthly\$1,125.00/,
    /^Quarterly/,
    /^Yearly/,
    /^Band 5%\$1,125.00/,
  ]);
  await expectAccessible(page);

  await choose(page, 'Returns');
  await expect(rows(page, 'Yearly returns').nth(2)).toHaveText('2021−25.00%−33.33%+10.00%');
  await choose(page.getByRole('radiogroup', { name: 'Returns in detail' }), 'Monthly');
  await button(page, 'Mar 2020: +50.00%').click();
  await choose(page, 'Drawdowns');
  await expect(page.getByText('Not recovered')).toBeVisible();

  await choose(page, 'Trades');
  await expect(page.getByRole('group', { name: 'Trades, 6, On 3 days' })).toBeVisible();
  expect(await exported(page)).toHaveLength(7);
  await expectAccessible(page);
});

test('short history names the asset and offers a range that runs', async ({ page }) => {
  await setUpBacktest(page, { assets: { FLAT: 50, LATE: 50 }, fields });
  await button(page, 'Run backtest').click();
  await expect(page.getByRole('alert')).toContainText('The history of LATE starts on 1 Feb 2021');
  await button(page, 'Run 1 Feb 2021 to 31 Dec 2021').click();
  await expect(heroValue(page)).toHaveText('$1,000.00');

  await button(page, 'Edit setup').click();
  await button(page, 'Remove LATE').click();
  await button(page, 'Longest common').click();
  await expect(field(page, 'Start date')).toHaveValue('2020-01-01');
});

test('a half-typed draft survives a reload', async ({ page }) => {
  await setUpBacktest(page, { assets: { FLAT: 35 }, fields: { 'Starting capital': '12,' } });
  await page.reload();
  await expect(field(page, 'FLAT weight')).toHaveValue('35');
  await expect(field(page, 'Starting capital')).toHaveValue('12,');
});

test('loading shows progress and can be cancelled', async ({ page }) => {
  const held = [];
  // The first reply leaves one history for later.
  await page.route('**/v1/histories?*', (route) => {
    const url = new URL(route.request().url());
    const others = url.searchParams
      .get('symbols')
      .split(',')
      .filter((symbol) => symbol !== 'SWING');
    url.searchParams.set('symbols', others.join());
    return others.length > 0 ? route.continue({ url: url.href }) : held.push(route);
  });
  await setUpBacktest(page, swing);
  await button(page, 'Run backtest').click();
  await expect(page.getByText('Loading history: 2 of 3')).toBeVisible();
  await button(page, 'Cancel').click();

  await expect.poll(() => held.length).toBe(1);
  const reply = page.waitForResponse('**/v1/histories?*');
  await held[0].continue();
  await reply;
  await field(page, 'Starting capital').fill('2000');
  await runToResults(page);
  await expect(heroValue(page)).toHaveText('$2,250.00');
});

test('offline it runs on saved history, and is disabled without it', async ({ page }) => {
  await setUpBacktest(page, swing);
  await runToResults(page);
  await expect.poll(() => savedReplies(page, 'history')).toHaveLength(3);
  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await expect(heroValue(page)).toHaveText('$1,125.00');
  await expect(page.getByText('These results use the history saved on this device')).toBeVisible();

  await button(page, 'Edit setup').click();
  await button(page, /^Benchmark:/).click();
  await field(page, 'Search by symbol or name').fill('LATE');
  await button(page, /Use LATE/).click();
  await button(page, 'Run backtest').click();
  await expect(page.getByRole('alert')).toContainText('No history is saved for LATE');
  await expect(button(page, 'Run backtest')).toBeDisabled();

  await page.unroute('**/v1/**');
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toContainText('The history of the benchmark LATE starts');
});

test('the weights can be tracked as a strategy', async ({ page }) => {
  await setUpBacktest(page, { assets: { FLAT: 30, SWING: 70 }, fields });
  await runToResults(page);
  await button(page, 'Track as a strategy').click();
  await expect(page).toHaveURL(/weights=/);
  await expect(field(page, 'SWING weight')).toHaveValue('70');
});
