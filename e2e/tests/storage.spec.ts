import type { Page } from '@playwright/test';
import { deposit } from '../../mobile/src/lib/ledger/testing/build';
import { NO_RECORDS } from '../../mobile/src/lib/records/changes';
import { writeBackup } from '../../mobile/src/services/backup';
import { fullSizeLedger } from '../../mobile/src/services/storage/testing/largeRecords';
import { storedRecords } from '../support/backup';
import { chooseFile, downloadedBy } from '../support/controls';
import { seedRecords } from '../support/seed';
import { damageOnShelf } from '../support/shelf';
import { button, expect, expectAccessible, field, test } from '../support/test';

const depositOf = (amount: number) => ({ put: { transactions: [deposit('2024-01-02', amount)] } });
const backupOf = (transactions) =>
  writeBackup({
    createdAt: '2025-01-10T12:00:00.000Z',
    records: { ...NO_RECORDS, transactions },
    reportBodies: {},
  });
const expectValue = (page: Page, value: string) => expect(page.getByTestId('hero-value')).toHaveText(value);

async function typeDeposit(page: Page, amount: string) {
  await page.goto('/entry/deposit');
  await field(page, 'Amount').fill(amount);
}

async function damage(page: Page, keyPart: string) {
  await page.goto('/portfolio');
  await expect.poll(async () => (await damageOnShelf(page, 'records', keyPart)).join()).toContain(keyPart);
  await page.evaluate((part) => {
    const key = Object.keys(localStorage).find((name) => name.includes(part))!;
    localStorage.setItem(key, localStorage.getItem(key)!.slice(0, -5));
  }, keyPart);
  await page.reload();
  await expect(page.getByText('Your records are damaged')).toBeVisible();
}

test('two tabs that save at the same moments lose nothing, and each shows the total', async ({
  page,
  context,
}) => {
  const tabs = [page, await context.newPage()];
  for (let round = 1; round <= 4; round++) {
    await Promise.all(tabs.map((tab, index) => typeDeposit(tab, index === 0 ? '1' : '100')));
    const moment = Date.now() + 500;
    const pressThen = (element: HTMLElement, at: number) => {
      while (Date.now() < at);
      element.click();
    };
    await Promise.all(tabs.map((tab) => button(tab, 'Confirm').evaluate(pressThen, moment)));
    for (const tab of tabs) await expectValue(tab, `$${101 * round}.00`);
  }
  expect((await storedRecords(page)).transactions).toHaveLength(8);
});

test('full storage says "Not saved", keeps what was typed, and saves once there is room', async ({
  page,
}) => {
  await seedRecords(page, depositOf(100));
  await typeDeposit(page, '25');
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith('cache')) localStorage.removeItem(key);
    let filler = '';
    for (let size = 1 << 23; size >= 1; size >>= 1) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        continue;
      }
    }
  });
  await button(page, 'Confirm').click();
  await expect(page.getByText(/Not saved\. Storage is full/)).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('25');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Confirm').click();
  await expectValue(page, '$125.00');
});

test('a browser that blocks storage never claims to have saved', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );
  await typeDeposit(page, '25');
  await button(page, 'Confirm').click();
  await expect(page.getByText(/Not saved\. Storage is full or blocked/)).toBeVisible();
});

test('a cut-off backup names its fault, and a restore can be undone after a reload', async ({ page }) => {
  const file = backupOf([deposit('2020-01-02', 7)]);
  await seedRecords(page, depositOf(100));
  await page.goto('/backup');
  await chooseFile(page, 'Choose a backup file', file.slice(0, -20));
  await expect(page.getByRole('alert')).toContainText('cut off');

  await chooseFile(page, 'Choose a backup file', file);
  await expectAccessible(page);
  await button(page, 'Replace all data').click();
  await expect(page.getByTestId('toast')).toContainText('Backup restored');
  await page.goto('/portfolio');
  await expectValue(page, '$7.00');

  await page.goto('/backup');
  await button(page, 'Undo the restore').click();
  await button(page.getByRole('alertdialog'), 'Undo the restore').click();
  await expect(page.getByTestId('toast')).toContainText('earlier records are back');
  await page.goto('/portfolio');
  await expectValue(page, '$100.00');
});

test('10,000 transactions can be replaced by 10,000 others, and still be had back', async ({ page }) => {
  await seedRecords(page, { put: { transactions: fullSizeLedger(10_000) } });
  await page.goto('/backup');
  await chooseFile(page, 'Choose a backup file', backupOf(fullSizeLedger(10_001)));
  await button(page, 'Replace all data').click();
  await expect(button(page, 'Undo the restore')).toBeVisible();
  expect((await storedRecords(page)).transactions).toHaveLength(10_001);
});

test.describe('the recovery screen', () => {
  test.beforeEach(async ({ page }) => {
    await seedRecords(page, depositOf(100), depositOf(25));
    await damage(page, 'commit.0.2');
  });

  test('exports the raw data and returns to the previous copy', async ({ page }) => {
    await expectAccessible(page);
    expect(await downloadedBy(page, /Export the raw data/)).toContain('\\"25\\"');
    await button(page, /Use the previous copy/).click();
    await button(page, 'Use the previous copy').click();
    await expectValue(page, '$100.00');
  });

  test('restores a backup', async ({ page }) => {
    await chooseFile(page, /Restore a backup/, backupOf([deposit('2020-01-02', 7)]));
    await button(page, 'Restore a backup').click();
    await expectValue(page, '$7.00');
  });

  test('erases only after a confirm', async ({ page }) => {
    await button(page, /Erase everything/).click();
    await button(page, 'Cancel').click();
    await page.reload();
    await button(page, /Erase everything/).click();
    await button(page, 'Erase everything').click();
    await expect(button(page, 'Deposit starting cash')).toBeVisible();
  });
});
