import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { chooseFile, heroValue, sheet } from '../support/controls';
import { button, expect, field, test } from '../support/test';

const MOST_TAPS_FOR_A_WHOLE_HISTORY = 5;
const folder = process.env.REFERENCE_DIR ?? '';
const index = path.join(folder, 'statements.json');
const cases = folder && existsSync(index) ? JSON.parse(readFileSync(index, 'utf8')).cases : [];

test.use({ market: 'reference/market' });

for (const { name, file, currency } of cases) {
  test(`${name} goes from an empty app to a saved ledger`, async ({ page }) => {
    await page.goto('/import');
    await chooseFile(page, 'Choose a file', readFileSync(path.join(folder, 'statements', file)), file);
    const save = button(page, /^Import [\d,]+ transaction/);
    await expect(save).toBeVisible();
    let taps = 0;
    async function tap(control) {
      taps += 1;
      await control.click();
    }

    const unbought = button(page, /that it never bought/);
    const openings = await unbought.count();
    for (let left = openings; left > 0; left--) {
      await tap(unbought.first());
      if (!(await field(page, 'Bought on').inputValue())) {
        taps += 1;
        await field(page, 'Bought on').fill('2015-01-05');
      }
      await tap(field(page, 'Total cost'));
      await page.keyboard.type('5');
      await tap(button(sheet(page), 'Add opening position'));
      await expect(unbought).toHaveCount(left - 1);
    }
    const deposits = page.getByRole('checkbox', { name: /deposits? that it needs/ });
    if (await deposits.isVisible()) await tap(deposits);

    const cash = await page.getByRole('group', { name: /^Cash, / }).getAttribute('aria-label');
    await tap(save);
    await expect(page.getByTestId('toast')).toContainText('Imported');
    if (openings === 0) expect(taps).toBeLessThanOrEqual(MOST_TAPS_FOR_A_WHOLE_HISTORY);

    await page.reload();
    await expect(heroValue(page)).toBeVisible();
    const [, amount] = cash.split(', ');
    await expect(page.getByRole('main').filter({ visible: true })).toContainText(amount);
    const sign = new Intl.NumberFormat('en-US', { style: 'currency', currency })
      .format(0)
      .replace(/[\d.]/g, '');
    expect(amount).toContain(sign);
  });
}
