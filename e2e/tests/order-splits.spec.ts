import type { Page } from '@playwright/test';
import { buy, deposit, split } from '../../mobile/src/lib/ledger/testing/build';
import type { Transaction } from '../../mobile/src/lib/records/transaction';
import {
  confirmOrder,
  fact,
  fillOrder,
  openOrder,
  priceSource,
  quoteButton,
  toast,
} from '../support/orderSheet';
import { flatPriceFile } from '../support/priceFiles';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, field, test } from '../support/test';

// Both split 4:1 on 4 March 2024 and stand at 100, but only TOLD's file says so.
test.use({
  market: {
    files: {
      'TOLD.csv': flatPriceFile(100, { splits: { '2024-03-04': 4 } }),
      'MUTE.csv': flatPriceFile(100),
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

  test('a typed price of four times the close is asked about, and can be converted', async ({ page }) => {
    await openOrder(page, 'symbol=MUTE', cash);
    await fillOrder(page, { Date: '2024-02-01', Quantity: '10', Price: '400' });
    await expect(page.getByText('Are these shares from before a split?')).toBeVisible();
    await button(page, 'Confirm').click();
    await expect(page.getByText('Answer the question about a split first.')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Yes, convert them').click();
    await expect(field(page, 'Quantity')).toHaveValue('40');
    await confirmOrder(page);
    await expectSharesAndNoLoss(page, 40);
  });

  test("a typed price in today's shares gets no split on top", async ({ page }) => {
    await openOrder(page, 'symbol=TOLD', cash);
    await fillOrder(page, { Date: '2024-02-01', Quantity: '10', Price: '100' });
    await button(page, 'No, today’s shares').click();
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
    await button(page, 'Fix split').click();
    await field(page, 'Split date').fill('2024-03-04');
    await expect(fact(page, 'MUTE shares', '10 → 40')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Record 4:1 split').click();
    await expect(fact(page, 'Position after', '30 shares')).toBeVisible();
    await page.goto('/portfolio');
    await expectSharesAndNoLoss(page, 40);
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
