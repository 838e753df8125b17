import type { Page } from '@playwright/test';
import { buy, deposit } from '../../mobile/src/lib/ledger/testing/build';
import { confirmOrder, fillOrder, openOrder, orderSheet, pickSymbol, toast } from '../support/orderSheet';
import { flatPriceFile } from '../support/priceFiles';
import { seedRecords } from '../support/seed';
import { button, expect, field, test } from '../support/test';

test.use({ market: { files: { 'AAA.csv': flatPriceFile(100) } } });

const tile = (page: Page, label: string) => button(page, new RegExp(`^${label},`));

test('check 1: a fresh install is empty, and a deposit of 10,000 shows as cash', async ({ page }) => {
  await page.goto('/portfolio');
  await button(page, 'Deposit starting cash').click();
  await field(page, 'Amount').fill('10,000');
  await button(page, 'Confirm').click();
  await expect(tile(page, 'Cash')).toContainText('$10,000.00');
  await page.reload();
  await expect(tile(page, 'Cash')).toContainText('$10,000.00');
});

test('check 2: buying 10 at 100 with a fee of 5 leaves 8,995, at a cost of 100.50', async ({ page }) => {
  await seedRecords(page, { put: { transactions: [deposit('2024-01-02', 10_000)] } });
  await page.goto('/portfolio');
  await button(page, 'Add a transaction').click();
  await button(page.getByRole('dialog'), /^Buy/).click();
  await pickSymbol(page, 'AAA');
  await fillOrder(page, { Quantity: '10', Price: '100', Fee: '5' });
  await confirmOrder(page);
  await expect(tile(page, 'Cash')).toContainText('$8,995.00');
  await expect(button(page, /^AAA.*10 shares/s)).toContainText('Average $100.50');
});

// The realized P&L depends on what the ten shares cost: 100.20 each with a fee of 2, 100.50 with one of 5.
for (const [buyFee, realized] of [
  [2, '$77.20'],
  [5, '$76.00'],
] as const) {
  test(`check 3: selling 4 of 10 at 120 with a fee of 2 realizes ${realized}, and 6 remain`, async ({
    page,
  }) => {
    await openOrder(
      page,
      'symbol=AAA&side=sell',
      deposit('2024-01-02', 10_000),
      buy('2024-02-01', 'AAA', 10, 100, buyFee),
    );
    await fillOrder(page, { Quantity: '4', Price: '120', Fee: '2' });
    await confirmOrder(page);
    await expect(tile(page, 'Realized P&L')).toContainText(realized);
    await expect(button(page, /^AAA.*\b6 shares/s)).toBeVisible();
  });
}

test('check 4: with 500 in cash, buying 10 at 100 shows "Not enough cash" and saves nothing', async ({
  page,
}) => {
  await openOrder(page, 'symbol=AAA', deposit('2024-01-02', 500));
  await fillOrder(page, { Quantity: '10', Price: '100' });
  await button(page, 'Confirm').click();
  await expect(orderSheet(page).getByText('Not enough cash')).toBeVisible();
  await expect(toast(page)).toBeHidden();
  await page.goto('/history');
  await expect(page.getByText('1 transaction', { exact: true }).filter({ visible: true })).toBeVisible();
});
