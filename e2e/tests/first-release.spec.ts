import { readFileSync } from 'node:fs';
import { choose, chooseFile, heroValue } from '../support/controls';
import { follow } from '../support/screens';
import { button, expect, test } from '../support/test';

// The first release made these files through its screens, on the sample market. The figures are those that it showed.
const madeThen = (name: string) =>
  readFileSync(`mobile/src/services/storage/testing/version1/screens/${name}`, 'utf8');

const shown = (page) => page.getByRole('main').filter({ visible: true });

async function expectToShow(page, ...texts: (string | RegExp)[]) {
  for (const text of texts) await expect(shown(page)).toContainText(text, { useInnerText: true });
}

async function expectLedger(page) {
  await follow(page, '/portfolio');
  for (const tile of [/^Cash, \$17,243\.39/, /^Realized P&L, −\$88\.43/, /^Dividends, \$60\.64/])
    await expect(button(page, tile)).toBeVisible();
  await expectToShow(page, '17 transactions');
  await button(page, /^Period 1/).click();
  await expect(page.getByRole('group', { name: 'Paid in, $1,250.00' })).toBeVisible();
  await page.keyboard.press('Escape');

  await follow(page, '/holdings');
  await expectToShow(page, 'Open (4)', 'Closed (1)');
  for (const holding of [
    /WIDE.ZZ.*35 shares/s,
    /BOND.ZZ.*100 shares/s,
    /FIZZ.ZZ.*100 shares/s,
    /NIMB.ZZ.*14 shares/s,
  ])
    await expect(button(page, holding)).toBeVisible();
  await follow(page, '/tax');
  await expectToShow(page, 'Net realized −$188.43');
}

async function expectTheRest(page) {
  await follow(page, '/dividends');
  await expectToShow(page, 'Add all 18', /Declined or deleted\W+BOND\.ZZ\s+15 Dec 2026/i);

  await follow(page, '/tracker');
  await button(page, /^Core/).click();
  await choose(page, 'Timeline');
  await expect(button(page, /^Target changed/)).toContainText('WIDE.ZZ 60% → 65% · BOND.ZZ 40% → 35%');
  await choose(page, 'Review');
  const review = {
    'Days active': '700',
    'Days paused': '31',
    'Amount traded': '$6,717.55',
    'All fees': '$14.50',
    'Average reading': '25.22%',
    'Inside the band': '1 of 2',
  };
  for (const [label, figure] of Object.entries(review))
    await expect(page.getByRole('row', { name: `${label} ${figure}` })).toBeVisible();

  await follow(page, '/setups');
  await expectToShow(page, 'Sixty forty', 'Crash', 'Back to Core');
  const reports = {
    Backtest: ['$10,289.73', '+2.70%', '−7.64%', '+$295.03', '+$297.05', '$16.73', '8.68%', '0.36'],
    Rebalance: ['$390.28', '0.75%', '+$18,533.68', 'Buy 41', 'Sell 100', '−$26,833.11'],
    Scenario: ['$49,266.67', '−$3,101.07', '$45,559.93', '36,605.57', '−39.82%'],
  };
  for (const [name, figures] of Object.entries(reports)) {
    await follow(page, '/reports');
    await button(page, new RegExp(`^${name} ${name} ·`)).click();
    await expectToShow(page, ...figures);
  }
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-06T16:00:00Z'));

test('its store opens whole', async ({ page }) => {
  await page.goto('/v1/info');
  await page.evaluate((items) => Object.assign(localStorage, items), JSON.parse(madeThen('store.json')));
  await page.goto('/portfolio');
  await expect(button(page, /^Choose/)).toBeVisible();
  await expectLedger(page);
  await expectTheRest(page);
});

test('its backup restores whole', async ({ page }) => {
  await page.goto('/backup');
  await chooseFile(page, 'Choose a backup file', madeThen('backup.json'));
  await button(page, 'Replace all data').click();
  await expect(page.getByTestId('toast')).toContainText('Backup restored');
  await expectTheRest(page);
  await expectLedger(page);
});

test('its ledger CSV imports whole', async ({ page }) => {
  await page.goto('/dividends');
  await choose(page, 'Ask');
  await button(page, 'Save').click();
  await page.goto('/import');
  await chooseFile(page, 'Choose a file', madeThen('ledger.csv'), 'transactions.csv');
  await button(page, 'Import 17 transactions').click();
  await expect(heroValue(page)).toBeVisible();
  await expectLedger(page);
});
