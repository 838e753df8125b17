import { buy, deposit } from '../../mobile/src/lib/ledger/testing/build';
import { heroValue, searchAndPick, sheet } from '../support/controls';
import { confirmOrder, fact, fillOrder, openOrder, quoteButton, toast } from '../support/orderSheet';
import { flatPriceFile } from '../support/priceFiles';
import { follow } from '../support/screens';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, field, test } from '../support/test';

const rows = (page) => page.getByRole('button', { name: /Cash \$/ });

test('reported dividends join a buy, follow its edit and its delete, and come back with one undo', async ({
  page,
}) => {
  await openOrder(page, 'symbol=FIZZ.ZZ', deposit('2026-01-02', 50_000));
  await fillOrder(page, { Date: '2026-01-02', Quantity: '100' });
  await quoteButton(page).click();
  await expect(page.getByRole('group', { name: /^Also records, .*dividend/ }).first()).toBeVisible();
  await confirmOrder(page);

  await follow(page, '/history');
  const paidOn = (shares) => rows(page).filter({ hasText: `Dividend ${shares} × $` });
  await expect(paidOn(100).first()).toBeVisible();
  const count = await paidOn(100).count();
  await rows(page).filter({ hasText: 'Buy 100' }).click();
  await button(page, 'Edit').click();
  await fillOrder(page, { Quantity: '10' });
  await expect(page.getByRole('group', { name: /^Also changes, .*dividend/ }).first()).toBeVisible();
  await confirmOrder(page);

  await button(page, 'Delete').click();
  await expect(page.getByRole('group', { name: /^Also removes, .*dividend/ }).first()).toBeVisible();
  await button(sheet(page), 'Delete').click();
  await expect(rows(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(paidOn(10)).toHaveCount(count);
});

test.describe('on a folder of prices', () => {
  test.use({ market: { files: { 'NEW.csv': flatPriceFile(92) } } });

  test('a holding changes its symbol, pays a fee and is written off', async ({ page }) => {
    await seedRecords(page, {
      put: { transactions: [deposit('2024-01-02', 1000), buy('2024-01-02', 'OLD', 10, 90)] },
    });
    await page.goto('/holdings/OLD');
    await button(page, 'More for OLD').click();
    await button(page, 'Change its symbol').click();
    await button(page, /^New symbol:/).click();
    await searchAndPick(page, 'NEW');
    await field(page, 'Date').fill('2024-03-01');
    await expect(fact(page, 'NEW shares', '0 → 10')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Confirm').click();
    await expect(heroValue(page)).toHaveText('$920.00');

    await follow(page, '/entry/fee?amount=4');
    await button(page, 'Confirm').click();
    await expect(toast(page)).toContainText('Fee saved');
    await follow(page, '/entry/writeOff?symbol=NEW');
    await expect(fact(page, 'Realized P&L', '$0.00 → −$900.00')).toBeVisible();
    await button(page, 'Confirm').click();
    await expect(toast(page)).toContainText('Write-off saved');
    await follow(page, '/portfolio');
    await expect(heroValue(page)).toHaveText('$96.00');
  });

  test('raising a buy past the cash before it offers to put that day’s later deposit first', async ({
    page,
  }) => {
    const day = [deposit('2024-01-02', 1000), buy('2024-01-02', 'NEW', 10, 92), deposit('2024-01-02', 1000)];
    await openOrder(page, `editId=${day[1].id}`, ...day);
    await fillOrder(page, { Quantity: '13' });
    await button(page, 'Put the money first').click();
    await confirmOrder(page);
    await follow(page, '/history');
    await expect(rows(page)).toHaveText([/Buy 13.*Cash \$804\.00/s, /Cash \$2,000\.00/, /Cash \$1,000\.00/]);
  });
});

test.describe('on real prices', () => {
  test.use({ market: 'reference/market' });

  test('100 KO bought in 2023 earn 194.00 in 2024 without a tap', async ({ page }) => {
    await seedRecords(page, {
      put: { transactions: [deposit('2023-06-01', 6000), buy('2023-06-01', 'KO', 100, 60)] },
    });
    await page.goto('/history');
    await expect(toast(page)).toContainText(/Recorded \d+ dividends from KO/);
    await expect(rows(page).filter({ hasText: /2024/ })).toHaveText(
      Array(4).fill(/100 × \$0\.485.*\+\$48\.50/s),
    );
  });
});
