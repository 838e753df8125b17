import { deposit } from '../../mobile/src/lib/ledger/testing/build';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, field, test } from '../support/test';

test('the theme, the currency and the tax rates survive a reload', async ({ page }) => {
  await page.goto('/more');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, /Base currency/).click();
  await field(page, 'Currency code').fill(' sek');
  await button(page, 'Save').click();

  await button(page, /Tax rates/).click();
  await field(page, 'Short-term rate').fill('130');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('100');
  await field(page, 'Short-term rate').fill('12,5');
  await field(page, 'Long-term after').fill('730');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(button(page, /Base currency/)).toContainText('SEK');
  await expect(button(page, /Tax rates/)).toContainText('12.5% short-term, 15% long-term after 730 days');
  await expectAccessible(page);
});

test('the currency is fixed once a transaction exists', async ({ page }) => {
  await seedRecords(page, { put: { transactions: [deposit('2024-01-02', 1)] } });
  await page.goto('/more');
  await expect(page.getByText('USD. Fixed since the first transaction.')).toBeVisible();
  await expect(button(page, /Base currency/)).toHaveCount(0);
});

test('another market server can be tested, and is used once saved', async ({ page, servers, baseURL }) => {
  const other = await servers({ files: { 'AAA.csv': 'Date,Close\n2024-01-02,10\n2024-01-03,11\n' } });
  await page.goto('/more');
  await button(page, /Market server/).click();
  await field(page, 'Address').fill('market.example?key=1');
  await button(page, 'Test connection').click();
  await expect(page.getByText(/without a password/)).toBeVisible();

  await field(page, 'Address').fill(`${baseURL}/nowhere`);
  await button(page, 'Save').click();
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await expect(page.getByText(/not market data/)).toBeVisible();

  await field(page, 'Address').fill(`${new URL(other.url).host}/v1/`);
  await button(page, 'Test connection').click();
  await expect(page.getByText('Connected.', { exact: true })).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /Market server/)).toContainText(other.url);
  await page.goto('/stock/AAA');
  await expect(page.getByText('$11.00').first()).toBeVisible();
});

test('the privacy policy reads offline, and opens from the backend', async ({ page, context, baseURL }) => {
  await page.goto('/more');
  await button(page, /Privacy policy/).waitFor();
  await context.setOffline(true);
  await button(page, /Privacy policy/).click();
  await expect(page.getByText('Your records stay on your device')).toBeVisible();

  await context.setOffline(false);
  const opened = context.waitForEvent('page');
  await button(page, 'Open in the browser').click();
  await expect(await opened).toHaveURL(`${baseURL}/privacy`);
  await expect((await opened).getByText('Your records stay on your device')).toBeVisible();
});
