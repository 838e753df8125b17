import { runToResults, setUpBacktest } from '../support/backtest';
import { choose, heroValue } from '../support/controls';
import { expect, test } from '../support/test';

test('check 8: with no fees and no slippage the cost effect is 0', async ({ page }) => {
  await setUpBacktest(page, {
    assets: { 'WIDE.ZZ': 60, 'BOND.ZZ': 40 },
    fields: { 'Fee per trade': '0', Slippage: '0' },
    rebalance: 'Monthly',
  });
  await runToResults(page);
  await choose(page, 'Effects');
  const waterfall = page.getByTestId('waterfall');
  await expect(waterfall.getByRole('group', { name: 'Cost effect, $0.00' })).toBeVisible();
  await expect(waterfall.getByRole('group', { name: /^Rebalancing effect, [+−]\$/ })).toBeVisible();
});

test.describe('on real prices', () => {
  test.use({ market: 'reference/market' });

  test('SPY 60 / AGG 40, monthly, with costs, ends at 54,943.91', async ({ page }) => {
    await setUpBacktest(page, {
      assets: { SPY: 60, AGG: 40 },
      fields: {
        'Start date': '2004-01-02',
        'End date': '2026-05-04',
        'Starting capital': '10,000',
        'Fee per trade': '0.1',
        Slippage: '5',
      },
      rebalance: 'Monthly',
    });
    await runToResults(page);
    await expect(heroValue(page)).toHaveText('$54,943.91');

    await page.reload();
    await expect(heroValue(page)).toHaveText('$54,943.91');
    await choose(page, 'Assets');
    await expect(page.getByRole('table', { name: 'Contributions' }).getByRole('row')).toHaveText([
      /^Asset/,
      /^SPY\+\$40,047\.0[23]/,
      /^AGG\+\$4,896\.8[89]/,
      /^Total\+\$44,943\.91/,
    ]);
  });
});
