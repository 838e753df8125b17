import { choose, heroValue, typeWeights } from './controls';
import { button, expect, field } from './test';

/** Opens the form and fills it. `fields` are by label. */
export async function setUpBacktest(page, { assets, fields = {}, rebalance }) {
  await page.goto('/backtest');
  await typeWeights(page, assets);
  for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
  if (rebalance) await choose(page.getByRole('radiogroup', { name: 'Rebalance' }), rebalance);
}

export async function runToResults(page) {
  await button(page, 'Run backtest').click();
  await expect(heroValue(page)).toBeVisible();
}
