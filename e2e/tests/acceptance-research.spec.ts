import { button, expect, field, test } from '../support/test';

test('check 5: a deleted watchlist takes its starred symbol with it', async ({ page }) => {
  async function createTech() {
    await button(page, 'Create a watchlist').click();
    await field(page, 'Name').fill('Tech');
    await button(page, 'Create').click();
  }
  await page.goto('/research');
  await createTech();
  await button(page, 'Edit').click();

  await button(page, 'Add a symbol').click();
  await page.getByRole('dialog').getByRole('textbox').fill('orch');
  await button(page.getByRole('dialog'), /ORCH\.ZZ/).click();
  const star = page.getByRole('checkbox', { name: 'Favorite ORCH.ZZ' });
  await star.click();
  await page.reload();
  await expect(star).toBeChecked();

  await button(page, 'Delete watchlist').click();
  await button(page, 'Cancel').click();
  await expect(star).toBeChecked();
  await button(page, 'Delete watchlist').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Create a watchlist')).toBeVisible();

  // A starred item left behind would bring back the Favorites chip.
  await page.goto('/research');
  await createTech();
  await expect(page.getByRole('radio')).toHaveText(['Tech']);
  await expect(page.getByText('This watchlist is empty')).toBeVisible();
});
