import { readFileSync } from 'node:fs';
import { buy, deposit, dividend, sell, withdraw } from '../../mobile/src/lib/ledger/testing/build';
import { seedRecords } from '../support/seed';
import { button, expect, field, test } from '../support/test';

const fact = (page, name) => page.getByRole('group', { name }).filter({ visible: true });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const row = (page, name) => page.getByRole('row', { name }).filter({ visible: true });

test.describe('on a few closes', () => {
  test.use({
    market: {
      files: {
        'AAA.csv': 'Date,Close\n2024-12-30,100\n2024-12-31,110\n2025-01-02,110\n2025-01-03,121\n',
        'BBB.csv': 'Date,Close\n2024-12-30,50\n2024-12-31,50\n2025-01-02,45\n2025-01-03,45\n',
        'SPY.csv': 'Date,Close\n2024-12-30,500\n2024-12-31,500\n2025-01-02,550\n2025-01-03,605\n',
      },
    },
  });
  test.beforeEach(async ({ page }) => {
    await page.clock.setFixedTime(new Date('2025-01-03T22:00:00Z'));
    const transactions = [
      deposit('2024-12-30', 2000),
      buy('2024-12-30', 'AAA', 10, 100),
      buy('2024-12-30', 'BBB', 10, 50),
      sell('2025-01-02', 'BBB', 10, 45, 2),
      dividend('2025-01-03', 'AAA', 7),
      withdraw('2025-01-03', 100),
    ];
    await seedRecords(page, { put: { transactions } });
  });

  test('a period adds up, names who did it, exports, and keeps as a report', async ({ page }) => {
    await page.goto('/');
    await button(page, /Performance/).click();
    await expect(page.getByText('You are $255.00 behind the same money in SPY.')).toBeVisible();

    await choose(page, 'YTD');
    await expect(fact(page, /^Start value, \$2,100\.00/)).toBeVisible();
    await expect(fact(page, /^Paid in, −\$100\.00/)).toBeVisible();
    await expect(fact(page, /^Gain, \+\$65\.00/)).toBeVisible();
    await expect(fact(page, /^End value, \$2,065\.00/)).toBeVisible();

    await choose(page, 'Holdings');
    await expect(row(page, /^BBB · sold −\$52\.00/)).toBeVisible();
    const download = page.waitForEvent('download');
    await button(page, 'Export CSV').click();
    expect(readFileSync(await (await download).path(), 'utf8')).toContain(
      'AAA,117.00,1210.00,1100.00,0.00,0.00,7.00',
    );
    await button(page, 'AAA').click();
    await expect(fact(page.getByRole('dialog'), /^Start value, −\$1,100\.00/)).toBeVisible();
    await button(page.getByRole('dialog'), 'Close').click();

    await button(page, 'Save report').click();
    await field(page, 'Name').fill('January');
    await button(page, 'Save').click();
    await expect(page.getByText('Report saved')).toBeVisible();
    await page.route('**/v1/**', (route) => route.fulfill({ json: {} }));
    await page.goto('/reports');
    await button(page, /^January/).click();
    await expect(page.getByText('You are $376.00 behind the same money in SPY.')).toBeVisible();
    await choose(page, 'Income');
    await expect(fact(page, /^Income after costs, \+\$5\.00/)).toBeVisible();
  });

  test('a history that fails to load withholds what needs it, until it is retried', async ({ page }) => {
    await page.route('**/v1/histories?*', (route) => route.abort());
    await page.goto('/');
    await expect(page.getByText(/The price history of AAA could not be loaded/)).toBeVisible();
    await expect(button(page, /^\+\$165\.00 Performance/)).toBeVisible();
    await choose(page, 'YTD');
    await button(page, /^Gain not known Performance/).click();
    await expect(button(page, /^Time-weighted, n\/a/)).toBeVisible();
    await page.unroute('**/v1/histories?*');
    await button(page, 'Retry').click();
    await expect(button(page, /^Time-weighted, \+8\.25%/)).toBeVisible();
  });
});

test.describe('on real prices', () => {
  test.use({ market: 'reference/market' });
  const open = async (page, ...transactions) => {
    await seedRecords(page, { put: { transactions }, settings: { dividends: 'ask' } });
    await page.goto('/performance');
  };

  test('a second deposit dilutes neither return, and dividends due count in the comparison', async ({
    page,
  }) => {
    await open(
      page,
      deposit('2024-01-02', 4726.5),
      buy('2024-01-02', 'SPY', 10, 472.65),
      deposit('2025-04-09', 54_862),
      buy('2025-04-09', 'SPY', 100, 548.62),
    );
    await expect(button(page, /^Time-weighted, \+51\.91%/)).toBeVisible();
    await expect(
      fact(page, /^Time-weighted return, You, with dividends due \+56\.\d\d%, SPY \+56\.09%/),
    ).toBeVisible();
  });

  test('nothing but the benchmark, its dividends reinvested, is level with it', async ({ page }) => {
    const transactions = [deposit('2024-01-02', 47_265), buy('2024-01-02', 'SPY', 100, 472.65)];
    await seedRecords(page, { put: { transactions }, settings: { dividends: 'reinvest' } });
    await page.goto('/performance');
    await expect(fact(page, /^Time-weighted return, You \+56\.(0\d|1\d)%, SPY \+56\.09%/)).toBeVisible();
  });

  test('the benchmark goes on after a withdrawal of more than it is worth', async ({ page }) => {
    await open(
      page,
      deposit('2023-01-03', 1432),
      buy('2023-01-03', 'NVDA', 100, 14.32),
      sell('2024-06-03', 'NVDA', 50, 115),
      withdraw('2024-06-03', 5750),
    );
    await expect(fact(page, /^Time-weighted return, .*SPY \+96\.68%/)).toBeVisible();
    await expect(page.getByText(/The source has no dividends for NVDA/)).toBeVisible();
    await expect(page.getByText(/The prices of SPY end on 4 May 2026/)).toBeVisible();
  });
});
