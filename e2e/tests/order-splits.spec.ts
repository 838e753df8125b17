import type { Page } from '@playwright/test';
import { buy, deposit, sell, split } from '../../mobile/src/lib/ledger/testing/build';
import type { Transaction } from '../../mobile/src/lib/records/transaction';
import { runToResults, setUpBacktest } from '../support/backtest';
import { chooseFile, download, downloadedBy, heroValue, radio } from '../support/controls';
import {
  confirmOrder,
  fact,
  fillOrder,
  openOrder,
  orderSheet,
  priceSource,
  quoteButton,
  toast,
} from '../support/orderSheet';
import { flatPriceFile } from '../support/priceFiles';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, field, test } from '../support/test';

// All split 4:1 on 4 March 2024 and stand at 100. TOLD's file says so, MUTE's is adjusted, and JUMP's is as traded.
test.use({
  market: {
    files: {
      'TOLD.csv': flatPriceFile(100, { splits: { '2024-03-04': 4 } }),
      'MUTE.csv': flatPriceFile(100),
      'SPY.csv': flatPriceFile(100),
      'JUMP.csv': flatPriceFile(100).replace(/^(2024-0[12]-..|2024-03-01),100$/gm, '$1,400'),
    },
  },
});

const cash = deposit('2000-01-03', 10_000);
const tenAt400 = (symbol: string) => ({ ...buy('2024-02-01', symbol, 10, 400), marketPrice: '400' });

async function openPortfolio(page: Page, ...transactions: Transaction[]) {
  await seedRecords(page, { put: { transactions: [cash, ...transactions] } });
  await page.goto('/portfolio');
}

async function expectSharesAndNoLoss(page: Page, shares: number) {
  await expect(page.getByRole('button', { name: new RegExp(`\\b${shares} shares`) })).toBeVisible();
  await expect(page.getByText(/Prices as of/)).toBeVisible();
  await expect(page.getByText('check split')).toBeHidden();
  await expect(page.getByTestId('hero-value')).toHaveText('$10,000.00');
}

const splitsSheet = (page: Page) => page.getByRole('dialog', { name: / splits$/ });

/** Fills the sheet's last row, adding one for each further split, and saves. */
async function tellSplits(page: Page, splits: Record<string, string>) {
  const sheet = splitsSheet(page);
  for (const [index, [date, ratio]] of Object.entries(splits).entries()) {
    if (index > 0) await button(sheet, 'Add another split').click();
    await field(sheet, 'Split date').fill(date);
    await radio(sheet, ratio).last().click();
  }
  await saveSplits(page);
}

async function saveSplits(page: Page) {
  await button(splitsSheet(page), 'Save').click();
  await expect(splitsSheet(page)).toBeHidden();
}

async function expectHeld(page: Page, symbol: string, shares: number) {
  await page.goto(`/holdings/${symbol}`);
  await expect(fact(page, 'Quantity', String(shares))).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(page.getByText(`Did ${symbol} split?`)).toBeHidden();
}

async function expectFill(page: Page, symbol: string, date: string, price: string) {
  await page.goto(`/order?symbol=${symbol}`);
  await fillOrder(page, { Date: date });
  await quoteButton(page).click();
  await expect(field(page, 'Price')).toHaveValue(price);
}

test.describe('in an order', () => {
  test('a close from before a reported split fills as traded, and the split is recorded with it', async ({
    page,
  }) => {
    await openOrder(page, 'symbol=TOLD', cash);
    await fillOrder(page, { Date: '2024-02-01', Quantity: '10' });
    await quoteButton(page).click();
    await expect(field(page, 'Price')).toHaveValue('400.00');
    await expect(priceSource(page)).toContainText('As traded');
    await expect(fact(page, 'Also records', 'TOLD 4:1 split on 4 Mar 2024')).toBeVisible();
    await confirmOrder(page);
    await expectSharesAndNoLoss(page, 40);
  });

  test("a typed price in today's shares gets no split on top", async ({ page }) => {
    await openOrder(page, 'symbol=TOLD', cash);
    await fillOrder(page, { Date: '2024-02-01', Quantity: '10', Price: '100' });
    await button(page, 'It is in today’s shares').click();
    await confirmOrder(page);
    await expectSharesAndNoLoss(page, 10);
  });
});

test.describe('10 shares at 400, then a 4:1 split and a quote of 100', () => {
  test('a reported split is recorded with a notice', async ({ page }) => {
    await openPortfolio(page, tenAt400('TOLD'));
    await expect(toast(page)).toContainText(
      'Recorded the 4:1 split of TOLD on 4 Mar 2024. You now hold 40 shares.',
    );
    await expectSharesAndNoLoss(page, 40);
  });

  test('one entered by hand a day off does not count twice', async ({ page }) => {
    await openPortfolio(page, tenAt400('TOLD'), split('2024-03-05', 'TOLD', '4:1'));
    await page.waitForLoadState('networkidle');
    await expectSharesAndNoLoss(page, 40);
  });

  test('a silently re-adjusted history marks the holding, which cannot be sold until it is fixed', async ({
    page,
  }) => {
    await openPortfolio(page, tenAt400('MUTE'));
    await expect(page.getByText('check split')).toBeVisible();
    await expect(page.getByTestId('hero-value')).toHaveText('$10,000.00');

    await page.goto('/order?symbol=MUTE&side=sell');
    await fillOrder(page, { Quantity: '10', Price: '100' });
    await expect(page.getByText('Settle the split before you sell.')).toBeVisible();
    await button(page, 'Enter the splits').click();
    await tellSplits(page, { '2024-03-04': '4:1' });
    await expect(fact(page, 'Position after', '30 shares')).toBeVisible();
    await page.goto('/portfolio');
    await expectSharesAndNoLoss(page, 40);
  });
});

test('a suspected split is asked about once, is in the backup, and can be changed on the holding', async ({
  page,
}) => {
  await openPortfolio(page, tenAt400('JUMP'));
  await expect(page.getByText('check split')).toBeVisible();
  await expect(page.getByTestId('hero-value')).toHaveText('$10,000.00');

  await page.goto('/holdings/JUMP');
  await button(page, 'It was a split').click();
  await radio(splitsSheet(page), '4:1').click();
  await expect(fact(page, 'JUMP shares', '10 → 40')).toBeVisible();
  await saveSplits(page);
  await page.goto('/portfolio');
  await expectSharesAndNoLoss(page, 40);
  await expectFill(page, 'JUMP', '2024-03-01', '400.00');
  await expect(page.getByText('Did JUMP split?')).toBeHidden();

  const fields = {
    'Start date': '2024-01-02',
    'End date': '2024-06-28',
    'Fee per trade': '0',
    Slippage: '0',
  };
  await setUpBacktest(page, { assets: { JUMP: 100 }, fields: { ...fields, 'Starting capital': '5000' } });
  await runToResults(page);
  await expect(heroValue(page)).toHaveText('$5,000.00');

  await page.goto('/backup');
  expect(await downloadedBy(page, /^Back up/)).toMatch(/"splitAnswers":\s*\[[^\]]*"4:1"/);

  await page.goto('/holdings/JUMP');
  await button(page, 'Change').click();
  await radio(splitsSheet(page), 'A real move').click();
  await saveSplits(page);
  await expect(fact(page, '4 Mar 2024', 'A real move, no split')).toBeVisible();
  await expectHeld(page, 'JUMP', 10);
});

test.describe('saved offline', () => {
  test.use({ market: 'sample' });

  test('a price far from the close gets the split that the source reports', async ({ page }) => {
    await openPortfolio(page, buy('2026-08-14', 'NIMB.ZZ', 2, 1800));
    await expect(toast(page)).toContainText('Recorded the 10:1 split of NIMB.ZZ');
    await expectHeld(page, 'NIMB.ZZ', 20);
  });
});

test.describe('on real prices that do not list their splits', () => {
  test.use({ market: 'reference/market' });
  const cash = deposit('2000-01-03', 100_000);
  const AMZN = { '2022-06-06': '20:1' };

  test('a typed price only raises the question, and the answer holds for later fills', async ({ page }) => {
    await openOrder(page, 'symbol=AMZN', cash);
    await fillOrder(page, { Date: '2022-01-21', Quantity: '10', Price: '2999' });
    await expect(page.getByText('Has AMZN split since?')).toBeVisible();
    await button(page, 'Confirm').click();
    await expect(page.getByText('Answer the question about a split first.')).toBeVisible();
    await button(page, 'Enter the splits').click();
    await expect(radio(page, '20:1')).toBeVisible();
    await expect(splitsSheet(page).getByRole('radio', { checked: true })).toHaveCount(0);
    await button(splitsSheet(page), 'Save').click();
    await expect(splitsSheet(page).getByText(/Enter a date/)).toBeVisible();
    await expectAccessible(page);
    await tellSplits(page, AMZN);
    await expect(fact(orderSheet(page), 'Also records', 'AMZN 20:1 split on 6 Jun 2022')).toBeVisible();
    await confirmOrder(page);
    await expectHeld(page, 'AMZN', 200);
    await expectFill(page, 'AMZN', '2023-03-01', '92.17');
    await expectFill(page, 'AMZN', '2022-01-21', '2852.86');
  });

  test('two splits are told at once, and a second order and an edit ask nothing', async ({ page }) => {
    await openOrder(page, 'symbol=TSLA', cash);
    await fillOrder(page, { Date: '2020-03-02', Quantity: '10', Price: '711.26' });
    await button(page, 'Enter the splits').click();
    await tellSplits(page, { '2020-08-31': '5:1', '2022-08-25': '3:1' });
    await confirmOrder(page);
    await page.goto('/order?symbol=TSLA');
    await fillOrder(page, { Date: '2020-02-05', Quantity: '10', Price: '823.26' });
    await confirmOrder(page);
    await expectHeld(page, 'TSLA', 300);

    await page.goto('/history');
    await button(page, /Buy 10 at \$823.26/).click();
    await button(page, 'Edit').click();
    await fillOrder(page, { Date: '2021-03-01', Price: '700' });
    await confirmOrder(page);
    await expectHeld(page, 'TSLA', 180);
  });

  test('an import that sells more than it bought asks, and is then accepted', async ({ page }) => {
    await seedRecords(page, { put: { transactions: [cash] } });
    await page.goto('/import');
    const rows = [
      '2013-06-03,buy,AAPL,10,442.50',
      '2016-06-01,sell,AAPL,70,98.46',
      '2016-06-02,buy,AAPL,5,97.72',
    ];
    await chooseFile(
      page,
      /^Choose a file/,
      ['date,type,symbol,qty,price', ...rows].join('\n'),
      'trades.csv',
    );
    await button(page, 'Enter the splits').click();
    await tellSplits(page, { '2014-06-09': '7:1', '2020-08-31': '4:1' });
    await button(page, /^Import 3/).click();
    await expect(toast(page)).toContainText('Imported');
    await expectHeld(page, 'AAPL', 20);
  });

  test('a kept price is marked, and takes the true split by hand without complaint', async ({ page }) => {
    await openOrder(page, 'symbol=AMZN', cash);
    await fillOrder(page, { Date: '2022-01-21', Quantity: '10', Price: '2852.86' });
    await button(page, 'Keep my price for now').click();
    await confirmOrder(page);
    await expect(page.getByText('check split')).toBeVisible();
    await page.goto('/entry/split?symbol=AMZN&date=2022-06-06&ratio=20:1');
    await button(page, 'Confirm').click();
    await expect(toast(page)).toContainText('Split saved');
    await expectHeld(page, 'AMZN', 200);
  });

  test('a split that the first release guessed stands until it is corrected', async ({ page }) => {
    const transactions = [cash, buy('2022-01-21', 'AMZN', 10, 2999), split('2026-05-29', 'AMZN', '21:1')];
    await seedRecords(page, { put: { transactions } });
    await expectHeld(page, 'AMZN', 210);
    await button(page, 'Change').click();
    await field(splitsSheet(page), 'Split date').fill('2022-06-06');
    await field(splitsSheet(page), 'New shares').fill('20');
    await expect(fact(page, 'AMZN shares', '210 → 200')).toBeVisible();
    await saveSplits(page);
    await expectHeld(page, 'AMZN', 200);
    await expectFill(page, 'AMZN', '2023-03-01', '92.17');
  });

  test('Tax neither shows nor exports a gain across an open question, of a closed holding too', async ({
    page,
  }) => {
    const sells = [sell('2025-03-03', 'NVDA', 5, '114.06'), sell('2025-03-03', 'NVDA', 5, '114.06')];
    await seedRecords(page, {
      put: { transactions: [cash, buy('2024-01-02', 'NVDA', 10, '481.68'), ...sells] },
    });
    await page.goto('/portfolio');
    await expect(page.getByText('Did NVDA split?')).toBeVisible();
    await page.goto('/tax');
    await expect(page.getByText('Did NVDA split?').filter({ visible: true })).toBeVisible();
    await expect(page.getByText(/1,838\.10|3,676\.20/).filter({ visible: true })).toHaveCount(0);
    await expect(button(page, 'Export CSV')).toBeDisabled();
    await button(page, 'Enter the splits').click();
    await tellSplits(page, { '2024-06-10': '10:1' });
    const { bytes } = await download(page, button(page, 'Export CSV'));
    expect(String(bytes)).toContain('2025-03-03,NVDA,5,570.30,240.84,0.00,329.46,long');
  });
});

test.describe('on a downloaded file', () => {
  test.use({ market: 'reference/price-files' });

  test('ALPHA on 19 June 2000 fills 96.62 as traded, and ten become twenty', async ({ page }) => {
    await openOrder(page, 'symbol=ALPHA', cash);
    await fillOrder(page, { Date: '2000-06-19', Quantity: '10' });
    await quoteButton(page).click();
    await expect(field(page, 'Price')).toHaveValue('96.62');
    await confirmOrder(page);
    await expect(page.getByRole('button', { name: /\b20 shares/ })).toBeVisible();
  });
});
