import { buy, deposit, reset, sell } from '../../mobile/src/lib/ledger/testing/build';
import { sheet } from '../support/controls';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, field, test } from '../support/test';

const paidIn = { ...deposit('2025-01-02', 1500), note: 'Birthday money' };
const bought = buy('2025-01-03', 'AAA', 10, 100, 5);
const sold = sell('2025-02-03', 'AAA', 10, 120, 2);

const seed = (page, ...transactions) => seedRecords(page, { put: { transactions } });
const fact = (scope, name) => scope.getByRole('group', { name, exact: true });

test('rows show running cash, and filter by type, note, symbol and dates', async ({ page }) => {
  await seed(page, paidIn, bought, sold);
  await page.goto('/history');
  const rows = page.getByRole('button', { name: /Cash \$/ });
  await expect(rows).toHaveText([
    /\+\$1,198\.00Cash \$1,693\.00/,
    /−\$1,005\.00Cash \$495\.00/,
    /Cash \$1,500\.00/,
  ]);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Buy' }).click();
  await expect(rows).toHaveText([/Buy 10 at \$100\.00/]);
  await field(page, 'Search notes and symbols').fill('birthday');
  await button(page, 'Clear filters').click();
  await field(page, 'Search notes and symbols').fill('birthday');
  await expect(rows).toHaveText([/Birthday money/]);

  await page.goto('/history?symbol=aaa');
  await expect(page.getByText('2 of 3 transactions')).toBeVisible();
  await button(page, 'Filter by symbol and dates').click();
  await field(page, 'From').fill('2025-02-01');
  await button(page, 'Done').click();
  await expect(rows).toHaveText([/Sell 10/]);
});

test('a sell shows its arithmetic and opens the lot that it matched', async ({ page }) => {
  const partly = sell('2025-02-03', 'AAA', 4, 120, 2);
  await seed(page, paidIn, bought, partly);
  await page.goto(`/history/${partly.id}`);
  await expect(fact(page, 'Cost of the shares sold, −$402.00')).toBeVisible();
  await expect(fact(page, 'Realized P&L, +$76.00')).toBeVisible();
  await button(page, /\$1,005\.00 × 4 ÷ 10 shares/).click();
  await expect(fact(page, 'Left of this lot today, 6')).toBeVisible();
});

test('a delete shows what it changes first, and can be undone', async ({ page }) => {
  await seed(page, paidIn, bought, sold);
  await page.goto('/history');
  await button(page, /Sell 10/).click();
  await button(page, 'Delete').click();
  await expect(fact(page, 'Cash, $1,693.00 → $495.00')).toBeVisible();
  await expect(fact(page, 'Realized P&L, $193.00 → $0.00')).toBeVisible();
  await button(sheet(page), 'Delete').click();
  await expect(page.getByRole('main').getByText('2 transactions')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('main').getByText('3 transactions')).toBeVisible();
});

test('an edit that breaks a later row names it, links to it, and keeps what was typed', async ({ page }) => {
  await seed(page, paidIn, bought, sold);
  await page.goto(`/history/${paidIn.id}`);
  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('1.000,00');
  await expect(page.getByRole('alert')).toContainText('the buy of 10 AAA on 3 Jan 2025 would be $5.00 short');
  await expect(button(page, 'Confirm')).toBeDisabled();

  await button(page, 'Open that transaction').click();
  await expect(page.getByRole('heading', { name: 'Buy' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Amount')).toHaveValue('1.000,00');
  await field(page, 'Amount').fill('1005');
  await button(page, 'Confirm').click();
  await expect(fact(page, 'Cash after, $1,005.00')).toBeVisible();
});

test('a double tap on Confirm writes one deposit', async ({ page }) => {
  await page.goto('/history');
  await button(page, 'Deposit starting cash').click();
  await field(page, 'Amount').fill('250');
  await button(page, 'Confirm').evaluate((confirm) => [confirm.click(), confirm.click()]);
  await expect(page.getByRole('main').getByText('1 transaction', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('main').getByText('1 transaction', { exact: true })).toBeVisible();
});

test('a future date and a fraction of a cent are refused beside their fields', async ({ page }) => {
  await page.goto('/entry/deposit');
  await field(page, 'Amount').fill('0.001');
  await field(page, 'Date').fill('2999-01-01');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Use at most 2 decimals',
    'The date cannot be in the future',
  ]);
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Amount')).toHaveValue('0.001');
});

test('a reset keeps the history, and editing before it needs a confirm', async ({ page }) => {
  await seed(page, paidIn, bought);
  await page.goto('/history');
  await button(page, 'Add a transaction').click();
  await button(page, /^Reset/).click();
  await expect(fact(page, 'AAA shares, 10 → 0')).toBeVisible();
  await button(page, 'Reset portfolio').click();
  await expect(button(page, /Earlier period/)).toHaveCount(2);

  await page.goto(`/entry/deposit?editId=${paidIn.id}`);
  await field(page, 'Amount').fill('1507.50');
  await expect(fact(page, 'Cash, earlier period, $495.00 → $502.50')).toBeVisible();
  await button(page, 'Confirm').click();
  await button(page.getByRole('alertdialog'), 'Change it').click();
  await expect(page.getByTestId('toast')).toContainText('Deposit saved');
});

test('a split entered by hand multiplies the shares, once', async ({ page }) => {
  await seed(page, paidIn, bought);
  await page.goto('/entry/split?symbol=AAA&date=2025-03-03');
  await field(page, 'New shares').fill('4');
  await expect(fact(page, 'AAA shares, 10 → 40')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(page.getByTestId('toast')).toContainText('Split saved');

  await page.goto('/entry/split?symbol=AAA&date=2025-03-04&ratio=4:1');
  await expect(page.getByText(/already recorded/)).toBeVisible();
  await expect(button(page, 'Confirm')).toBeDisabled();
});

test('deleting a reset brings the period before it back', async ({ page }) => {
  const restart = reset('2025-06-02');
  await seed(page, paidIn, restart);
  await page.goto(`/history/${restart.id}`);
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(page.getByTestId('hero-value')).toHaveText('$1,500.00');
});
