import { typeWeights } from '../support/controls';
import { button, expect, field, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/tracker');
  await button(page, 'New strategy').click();
  await field(page, 'Name').fill('Core');
});

test('check 7: targets that sum to 90% are not saved, and the message says by how much', async ({ page }) => {
  await typeWeights(page, { 'WIDE.ZZ': '60', 'BOND.ZZ': '30' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/add up to 90%, which is 10% short/);
  await expect(page.getByRole('alert')).toBeInViewport();

  await page.goto('/tracker');
  await expect(page.getByText('No strategies yet')).toBeVisible();
});

test('33.33% three times saves', async ({ page }) => {
  await typeWeights(page, { 'WIDE.ZZ': '33.33', 'BOND.ZZ': '33.33', 'GOLD.ZZ': '33.33' });
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: /^State, Active/ })).toBeVisible();

  await page.goto('/tracker');
  await expect(button(page, /^Core/)).toContainText('GOLD.ZZ 33.33%');
});
