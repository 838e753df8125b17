import { EVERY_KIND, SAVE_EVERY_KIND } from '../../mobile/src/services/storage/testing/everyKind';
import { storedRecords } from '../support/backup';
import { chooseFile, downloadedBy } from '../support/controls';
import { seedRecords } from '../support/seed';
import { button, expect, test } from '../support/test';

// The lock itself is checked on the iOS and Android presets, in LockGate.test.tsx.
test('check 11: a browser says that it has no App Lock, and shows no pretend one', async ({ page }) => {
  await page.goto('/more');
  await expect(page.getByText(/App Lock works only in the phone app/)).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('check 12: back up, delete all data, restore, and everything is back unchanged', async ({ page }) => {
  await seedRecords(page, SAVE_EVERY_KIND);
  await page.goto('/backup');
  const file = await downloadedBy(page, 'Back up now');

  await page.goto('/more');
  await expect(button(page, /Backup and restore/)).toContainText('Last backup');
  await button(page, /Delete all data/).click();
  await button(page, 'Delete everything').click();
  await expect(page.getByTestId('toast')).toContainText('All data deleted');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/ALFA|Savings|body/);
  await page.goto('/portfolio');
  await expect(button(page, 'Deposit starting cash')).toBeVisible();

  await page.goto('/backup');
  await chooseFile(page, 'Choose a backup file', file);
  await expect(
    page.getByRole('group', { name: `Transactions, ${EVERY_KIND.transactions.length} (now 0)` }),
  ).toBeVisible();
  await button(page, 'Replace all data').click();
  await expect(page.getByTestId('toast')).toContainText('Backup restored');

  await page.goto('/portfolio');
  await expect(page.getByText('€9,000.00').first()).toBeVisible();
  await page.goto('/research');
  await expect(page.getByText(EVERY_KIND.watchlists[0]!.name).first()).toBeVisible();
  const { createdAt, preferences, ...backedUp } = JSON.parse(file);
  expect(await storedRecords(page)).toEqual({ ...backedUp, ...EVERY_KIND });
});
