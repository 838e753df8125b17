import type { Page } from '@playwright/test';
import { buy, deposit } from '../../mobile/src/lib/ledger/testing/build';
import { strategy } from '../../mobile/src/lib/tracker/testing/builders';
import { FLAT_MARKET } from '../support/analytics';
import { storedRecords } from '../support/backup';
import { heroValue, sheet } from '../support/controls';
import { toast } from '../support/orderSheet';
import { follow } from '../support/screens';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, field, test } from '../support/test';

test.use({ market: FLAT_MARKET });

const DEPOSIT = deposit('2025-01-02', 5000);
const BUY = buy('2025-01-03', 'ALFA', 10, 100);
const listNamed = (name: string, order: number) => ({
  id: name,
  name,
  order,
  createdAt: '2025-01-02T15:00:00.000Z',
});

async function agreeTo(page: Page, action: 'Undo' | 'Redo', change: string) {
  await button(page, new RegExp(`^${action}: ${change}`)).click();
  await button(page.getByRole('alertdialog'), action).click();
}

test('the list names what is in an undo’s way, and undoes and redoes over a restart', async ({ page }) => {
  await seedRecords(page, { put: { transactions: [DEPOSIT] } }, { put: { transactions: [BUY] } });
  await page.goto('/more');
  await button(page, /^Changes/).click();
  await agreeTo(page, 'Undo', 'Added the deposit');
  await expect(page.getByRole('alert')).toContainText(
    'A later change is in the way: “Added the buy of 10 ALFA on 3 Jan 2025”',
  );
  await expectAccessible(page);

  await agreeTo(page, 'Undo', 'Added the buy');
  await expect(page.getByRole('alert')).toBeHidden();
  await page.reload();
  await agreeTo(page, 'Undo', 'Added the deposit');
  await expect(page.getByText('Undone', { exact: true })).toHaveCount(2);
  await agreeTo(page, 'Redo', 'Added the deposit');
  await follow(page, '/portfolio');
  await expect(heroValue(page)).toHaveText('$5,000.00');
});

test('no open form overwrites another tab, and what was typed stays', async ({ page, context }) => {
  const watchlists = [listNamed('Tech', 0), listNamed('Banks', 1)];
  await seedRecords(page, { put: { transactions: [DEPOSIT, BUY], watchlists, targets: [strategy()] } });
  await page.goto('/portfolio');
  const other = await context.newPage();
  await other.goto('/portfolio');

  async function expectRefused(label: string, typed: string, save: string) {
    await field(page, label).fill(typed);
    await button(page, save).last().click();
    await expect(toast(page)).toContainText('Not saved. Another tab changed');
    await expect(field(page, label)).toHaveValue(typed);
  }

  for (const [link, theirs, ours, save] of [
    [`/order?editId=${BUY.id}`, ['Quantity', '20'], ['Fee', '3'], /^(Confirm|Save)/],
    [
      `/entry/deposit?editId=${DEPOSIT.id}`,
      ['Amount', '6000'],
      ['Note (optional)', 'mine'],
      /^(Confirm|Save)/,
    ],
    ['/strategy-editor?id=core', ['Name', 'Theirs'], ['Name', 'Mine'], /^Save/],
  ] as const) {
    await Promise.all([page.goto(link), follow(other, link)]);
    await expect(field(page, ours[0])).toBeVisible();
    await field(other, theirs[0]).fill(theirs[1]);
    await button(other, save).click();
    await expect(field(other, theirs[0])).toBeHidden();
    await expectRefused(...ours, save);
  }

  await Promise.all([page.goto('/watchlists'), follow(other, '/watchlists')]);
  await button(page, /^Rename/).click();
  await button(other, /^Delete/).click();
  await button(other.getByRole('alertdialog'), /^Delete/).click();
  await expect(toast(other)).toContainText('Tech');
  await expect(sheet(page)).toBeVisible();
  await expectRefused('Name', 'Chips', 'Rename');

  expect(await storedRecords(other)).toMatchObject({
    transactions: [{ amount: '6000' }, { qty: '20', fee: '0' }],
    targets: [{ name: 'Theirs' }],
    watchlists: [{ name: 'Banks' }],
  });
});
