import type { Page } from '@playwright/test';
import { buy, deposit, reset, sell } from '../../mobile/src/lib/ledger/testing/build';
import {
  confirmOrder,
  fact,
  fillOrder,
  openOrder,
  orderSheet,
  pickSymbol,
  priceSource,
  quoteButton,
  toast,
} from '../support/orderSheet';
import { flatPriceFile } from '../support/priceFiles';
import { choose } from '../support/controls';
import { button, expect, expectAccessible, field, test } from '../support/test';

test.use({ market: { files: { 'AAA.csv': flatPriceFile(100), 'BBB.csv': flatPriceFile(50) } } });

const cash = (amount: number) => deposit('2024-01-02', amount);

async function expectTransactions(page: Page, count: number) {
  await page.goto('/history');
  await expect(
    page.getByText(new RegExp(`^${count} transactions?$`)).filter({ visible: true }),
  ).toBeVisible();
}

test.describe('shortcuts', () => {
  test('100% of 1,000 at 100 with a fee of 5 is 9 shares, and follows the price until typed over', async ({
    page,
  }) => {
    await openOrder(page, 'symbol=AAA', cash(1000));
    await choose(page, '100%');
    await expect(page.getByText('The quantity follows once there is a price.')).toBeVisible();
    await fillOrder(page, { Price: '100' });
    await expect(field(page, 'Quantity')).toHaveValue('10');
    await fillOrder(page, { Fee: '5' });
    await expect(field(page, 'Quantity')).toHaveValue('9');
    await page.getByRole('checkbox', { name: 'Fractions' }).click();
    await expect(field(page, 'Quantity')).toHaveValue('9.95');

    await fillOrder(page, { Quantity: '3', Price: '99' });
    await expect(fact(page, 'Total cost', '$302.00')).toBeVisible();
    await expect(page.getByRole('radio', { name: '100%' })).not.toBeChecked();
  });

  test('a 100% sell of 0.3 leaves nothing', async ({ page }) => {
    await openOrder(
      page,
      'symbol=AAA&side=sell',
      cash(1000),
      buy('2024-02-01', 'AAA', 0.1, 100),
      buy('2024-02-02', 'AAA', 0.2, 100),
    );
    await choose(page, '100%');
    await quoteButton(page).click();
    await expect(fact(page, 'Position after', '0 shares')).toBeVisible();
    await confirmOrder(page);
    await expect(toast(page)).toContainText('Sold 0.3 AAA for $30.00');
  });

  test('the last fee is remembered', async ({ page }) => {
    await openOrder(page, 'symbol=AAA', cash(1000));
    await fillOrder(page, { Quantity: '1', Price: '100', Fee: '4.95' });
    await confirmOrder(page);
    await page.goto('/order');
    await expect(field(page, 'Fee')).toHaveValue('4.95');
  });
});

test.describe('the review', () => {
  test('2,5 shares at 10 cost 25.00, also for a symbol that the backend does not know', async ({ page }) => {
    await openOrder(page, '', cash(100));
    await pickSymbol(page, 'PRIVATE');
    await fillOrder(page, { Quantity: '2,5', Price: '10' });
    await expect(fact(page, 'Total cost', '$25.00')).toBeVisible();
    await expect(fact(page, 'Resulting cash', '$75.00')).toBeVisible();
    await expect(fact(page, 'Weight after', '25.00%')).toContainText('At cost');
    await confirmOrder(page);
  });

  test('a sell shows the lots that it will match and its gain by term', async ({ page }) => {
    const paidIn = deposit('2022-01-03', 1000);
    const lots = [buy('2022-01-03', 'AAA', 5, 80), buy('2024-02-01', 'AAA', 5, 104)];
    await openOrder(page, 'symbol=AAA&side=sell', paidIn, ...lots);
    await fillOrder(page, { Date: '2024-06-03', Quantity: '8', Price: '100', Fee: '8' });
    await expect(fact(page, 'Long-term gain', '+$95.00')).toBeVisible();
    await expect(fact(page, 'Short-term loss', '−$15.00')).toBeVisible();
    await expect(page.getByRole('table', { name: 'Lots matched' }).getByRole('row')).toHaveText([
      /Lot bought/,
      '3 Jan 20225$400.00Long',
      '1 Feb 20243$312.00Short',
    ]);
    await expectAccessible(page);
  });

  test('each bad field says what is wrong', async ({ page }) => {
    await openOrder(page, '', cash(100));
    await fillOrder(page, { Date: '2999-01-01', Quantity: '0', Price: 'ten', Fee: '0.001' });
    await button(page, 'Confirm').click();
    await expect(orderSheet(page).getByRole('alert')).toHaveText([
      /symbol/,
      /future/,
      /Enter a number/,
      /more than 0/,
      /2 decimals/,
    ]);
  });
});

test.describe('refusals', () => {
  test('"Not enough cash" gives the shortfall and the most that fits', async ({ page }) => {
    await openOrder(page, 'symbol=AAA', cash(500));
    await fillOrder(page, { Quantity: '10', Price: '100', Fee: '5' });
    await expect(page.getByRole('alert')).toContainText(
      /Not enough cash.*\$505\.00 short.*The most that fits is 4\./,
    );
    await button(page, 'Change to 4').click();
    await expect(fact(page, 'Resulting cash', '$95.00')).toBeVisible();
  });

  test('a buy from before the first deposit can move that deposit, and one Undo takes back both', async ({
    page,
  }) => {
    await openOrder(page, 'symbol=AAA', deposit('2024-06-03', 1000));
    await fillOrder(page, { Date: '2024-02-01', Quantity: '5', Price: '100' });
    await button(page, 'Move deposit to 1 Feb 2024').click();
    await expect(page.getByText('moves from 3 Jun 2024 to 1 Feb 2024')).toBeVisible();
    await confirmOrder(page);
    await button(page, 'Undo').click();
    await expectTransactions(page, 1);
    await expect(
      page
        .getByText(/3 Jun 2024/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
  });

  test('one that would break a later row links to it, and the order is still there afterwards', async ({
    page,
  }) => {
    const bought = buy('2024-02-01', 'AAA', 10, 100);
    await openOrder(page, `editId=${bought.id}`, cash(1000), bought, sell('2024-03-01', 'AAA', 10, 100));
    await fillOrder(page, { Quantity: '7' });
    await expect(page.getByRole('alert')).toContainText('the sell of 10 AAA on 1 Mar 2024 would be 3 short');
    await button(page, 'Open that transaction').click();
    await expect(page.getByText('Lots matched, oldest first')).toBeVisible();
    await button(page, 'Back').click();
    await expect(field(page, 'Quantity')).toHaveValue('7');
  });
});

test.describe('saving', () => {
  test("editing a sell's price shows what changes and is accepted; its quantity cannot pass the holding", async ({
    page,
  }) => {
    const sold = sell('2024-03-01', 'AAA', 10, 100);
    await openOrder(page, `editId=${sold.id}`, cash(1000), buy('2024-02-01', 'AAA', 10, 100), sold);
    await fillOrder(page, { Quantity: '11' });
    await expect(page.getByRole('alert')).toContainText('Not enough shares');
    await fillOrder(page, { Quantity: '10', Price: '105' });
    await expect(fact(page, 'Cash', '$1,000.00 → $1,050.00')).toBeVisible();
    await expect(fact(page, 'Realized P&L', '$0.00 → $50.00')).toBeVisible();
    await confirmOrder(page);
    await expectTransactions(page, 3);
  });

  test('editing a trade of an earlier period needs a confirm', async ({ page }) => {
    const rows = [cash(1000), buy('2024-02-01', 'AAA', 2, 100), reset('2024-05-01')];
    await openOrder(page, `editId=${rows[1].id}`, ...rows);
    await fillOrder(page, { Quantity: '1' });
    await button(page, 'Confirm').click();
    await button(page.getByRole('alertdialog'), 'Cancel').click();
    await button(page, 'Confirm').click();
    await button(page, 'Change it').click();
    await expect(orderSheet(page)).toBeHidden();
    await expectTransactions(page, 3);
  });

  test('a double tap on Confirm writes one transaction', async ({ page }) => {
    await openOrder(page, 'symbol=AAA', cash(1000));
    await fillOrder(page, { Quantity: '1', Price: '100' });
    await button(page, 'Confirm').evaluate((element: HTMLElement) => [element.click(), element.click()]);
    await expect(orderSheet(page)).toBeHidden();
    await expectTransactions(page, 2);
  });

  test('a whole order can be made by keyboard, and Escape asks before typed text is lost', async ({
    page,
  }) => {
    await openOrder(page, '', cash(1000));
    await button(page, /^Symbol:/).press('Enter');
    await page.keyboard.type('bbb');
    await expect(page.getByRole('button', { name: /^BBB/ })).toBeVisible();
    await page.keyboard.press('Enter');
    await quoteButton(page).press('Enter');
    await expect(priceSource(page)).toContainText('Last close');
    await page.keyboard.press('Tab');
    await page.keyboard.type('3');
    await page.keyboard.press('Escape');
    await button(page, 'Keep editing').press('Enter');
    await field(page, 'Quantity').press('Enter');
    await expect(toast(page)).toContainText('Bought 3 BBB for $150.00');
  });

  test('in the room that a keyboard leaves on a small phone, the field and Confirm are both in view', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 330 });
    await openOrder(page, 'symbol=AAA', cash(1000));
    await fillOrder(page, { Price: '100' });
    await field(page, 'Quantity').click();
    await page.keyboard.type('2');
    await expect(fact(page, 'Total cost', '$200.00')).toBeVisible();
    await expect(field(page, 'Quantity')).toBeInViewport({ ratio: 0.9 });
    await expect(button(page, 'Confirm')).toBeInViewport({ ratio: 1 });
  });
});
