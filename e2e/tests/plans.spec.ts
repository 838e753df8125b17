import { saveAs } from '../support/analytics';
import { runToResults, setUpBacktest } from '../support/backtest';
import { choose, download, downloadedBy, heroValue, sheet } from '../support/controls';
import { follow } from '../support/screens';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, field, test } from '../support/test';

const setup = (name, weights) => ({
  id: name,
  name,
  kind: 'backtest' as const,
  updatedAt: '2025-01-10T12:00:00.000Z',
  params: {
    assets: Object.entries(weights).map(([symbol, weight]) => ({ symbol, weightPct: String(weight) })),
    startDate: '2015-01-02',
    endDate: '2024-12-31',
    capital: '10000',
    benchmark: 'WIDE.ZZ',
    feePct: '0.1',
    slippageBps: '5',
    rebalancePeriod: 'quarterly' as const,
    deposit: null,
  },
});

test('three saved setups are compared in six taps, and the comparison is saved', async ({ page }) => {
  const setups = [
    setup('Balanced', { 'WIDE.ZZ': 60, 'BOND.ZZ': 40 }),
    setup('Golden', { 'GOLD.ZZ': 100 }),
    setup('Newcomer', { 'LATE.ZZ': 100 }),
  ];
  await seedRecords(page, { put: { setups } });
  await page.goto('/');
  const taps = [
    page.getByRole('tab', { name: 'Analytics' }),
    button(page, /Compare mixes/),
    ...setups.map(({ name }) => page.getByRole('checkbox', { name })),
    button(page, 'Compare'),
  ];
  expect(taps).toHaveLength(6);
  for (const target of taps) await target.click();

  await expect(
    page.getByText('shortened by Newcomer: the history of LATE.ZZ starts on 15 Sep'),
  ).toBeVisible();
  const years = page.getByRole('table', { name: 'Yearly returns' }).getByRole('row');
  await expect(years).toHaveText([
    /^YearBalancedGoldenNewcomerBenchmark/,
    /^2022\*/,
    /^2023/,
    /^2024/,
    /^Total/,
  ]);
  await expectAccessible(page);
  const [header, ...days] = (await downloadedBy(page, 'Export CSV')).trim().split('\r\n');
  expect(header).toMatch(/^date,Balanced,Golden,Newcomer,benchmark,/);
  const golden = `$${Number(days.at(-1)!.split(',')[2]).toLocaleString('en', { minimumFractionDigits: 2 })}`;

  await saveAs(page, 'Save setup', 'Three ways');
  await saveAs(page, 'Save report', 'Three ways');
  await follow(page, '/reports');
  await button(page, /Comparison ·/).click();
  await button(page, /Golden/).click();
  await expect(heroValue(page)).toHaveText(golden);
  await button(sheet(page), 'Close').click();
  const { bytes } = await download(page, button(page, 'Share image'));
  expect(bytes.readUInt32BE(20), 'the height of the image').toBeGreaterThan(3000);
});

test.describe('on real prices', () => {
  test.use({ market: 'reference/market' });

  test('a classic mix runs in two taps, and redraws as it is adjusted', async ({ page }) => {
    await page.goto('/backtest');
    await button(page, '60/40').click();
    await expect(field(page, 'End date')).toHaveValue('2026-05-04');
    await runToResults(page);
    await choose(page, 'Effects');
    const monthly = await page
      .getByRole('row', { name: /^Monthly/ })
      .getByRole('cell')
      .nth(1)
      .textContent();

    await button(page, 'Adjust').click();
    const panel = page.getByTestId('adjust');
    await choose(panel, 'Rebalance');
    await choose(panel, 'Monthly');
    await expect(heroValue(page)).toHaveText(monthly!);
    await choose(panel, 'Weights');
    await field(panel, 'SPY weight').fill('70');
    await expect(panel).toContainText('Not redrawn yet');
    await field(panel, 'AGG weight').fill('30');
    await expect(page.getByText('SPY 70% · AGG 30% · Rebalanced each month')).toBeVisible();
    await expect(page.getByTestId('waterfall')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Edit setup').click();
    await expect(field(page, 'SPY weight')).toHaveValue('70');
  });

  test('rising withdrawals from a million end at 2,246,054.53, and no ten-year start runs out', async ({
    page,
  }) => {
    await setUpBacktest(page, {
      assets: { SPY: 60, AGG: 40 },
      fields: {
        'Start date': '2004-01-02',
        'End date': '2026-05-04',
        'Starting capital': '1,000,000',
        'Fee per trade': '0',
        Slippage: '0',
      },
      rebalance: 'Monthly',
    });
    await button(page, 'Withdrawals and more').click();
    await choose(page.getByRole('radiogroup', { name: 'Regular withdrawal' }), 'Monthly');
    await field(page, 'Withdrawal amount').fill('3333');
    await field(page, 'Yearly increase').fill('2.5');
    await runToResults(page);
    await expect(heroValue(page)).toHaveText('$2,246,054.53');
    await choose(page, 'Assets');
    await expect(button(page, 'SPY and AGG: 0.23')).toBeVisible();

    await choose(page, 'Starts');
    await expect(page.getByRole('group', { name: /^Ran out, 0 of 148/ })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('img', { name: /by start date/ }).click({ position: { x: 1, y: 50 } });
    await expect(sheet(page)).toContainText('Started on 2 Feb 2004');
    await button(sheet(page), 'Close').click();
    await button(page, /^Worst start, \$1,141,689.93/).click();
    await expect(heroValue(sheet(page))).toHaveText('$1,141,689.93');
  });
});
