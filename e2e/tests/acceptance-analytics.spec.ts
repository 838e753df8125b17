import { ALL_IN_ALFA } from '../../mobile/src/kits/analysis/testing/portfolio';
import { sell } from '../../mobile/src/lib/ledger/testing/build';
import { figure, FLAT_MARKET, saveAs } from '../support/analytics';
import { download, heroValue, radio } from '../support/controls';
import { seedRecords } from '../support/seed';
import { button, expect, field, test } from '../support/test';

test.use({ market: FLAT_MARKET });

test('check 6: with no selling, no amount is negative and the funding gap is shown', async ({ page }) => {
  await seedRecords(page, ALL_IN_ALFA);
  await page.goto('/rebalance');
  await radio(page, 'Halves').click();
  const proposal = page.getByRole('table', { name: 'Proposal' });
  await expect(proposal).toContainText('−$500.00');

  await radio(page, 'No selling').click();
  await expect(figure(page, 'Funding gap, $500.00')).toBeVisible();
  await expect(proposal).toContainText('+$500.00');
  await expect(proposal).not.toContainText(/−\$|Sell/);
});

test('check 9: a report keeps its values after its setup is edited', async ({ page }) => {
  await seedRecords(page, ALL_IN_ALFA);
  await page.goto('/scenario');
  await field(page, 'ALFA shock').fill('-20');
  await field(page, 'ALFA growth').fill('5');
  await radio(page, '3 years').click();
  await expect(heroValue(page)).toHaveText('$926.10');
  await saveAs(page, 'Save setup', 'Crash');
  await saveAs(page, 'Save report', 'Before');

  await field(page, 'ALFA shock').fill('-50');
  await expect(heroValue(page)).toHaveText('$578.81');
  await saveAs(page, 'Save setup', 'Crash');

  await page.goto('/reports');
  await button(page, /Before Scenario/).click();
  await expect(heroValue(page)).toHaveText('$926.10');
  await expect(figure(page, 'ALFA shock, −20.00%')).toBeVisible();
});

test('check 10: two sells export as two rows under the listed columns', async ({ page }) => {
  const transactions = [sell('2025-02-03', 'ALFA', 4, 120, 2), sell('2025-03-03', 'ALFA', 1, 95)];
  await seedRecords(page, ALL_IN_ALFA, { put: { transactions } });
  await page.goto('/tax');
  const { name, bytes } = await download(page, button(page, 'Export CSV'));
  expect(name).toBe('tax-2025.csv');
  expect(bytes.toString().trim().split('\r\n')).toEqual([
    'date,symbol,qty,proceeds,cost,fee,gain,term',
    '2025-02-03,ALFA,4,480.00,400.00,2.00,78.00,short',
    '2025-03-03,ALFA,1,95.00,100.00,0.00,-5.00,short',
  ]);
});
