import { button, expect, field } from './test';

export const choose = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();
export const heroValue = (page) => page.getByTestId('hero-value').filter({ visible: true });

async function pickSymbol(page, symbol) {
  const picker = page.getByRole('dialog');
  await field(picker, 'Search by symbol or name').fill(symbol);
  await picker.getByText(symbol, { exact: true }).first().click();
}

/** Opens the form and fills it. `fields` are by label. */
export async function setUpBacktest(page, { assets, fields = {}, rebalance }) {
  await page.goto('/backtest');
  for (const symbol of Object.keys(assets)) {
    await button(page, 'Add asset').click();
    await pickSymbol(page, symbol);
  }
  for (const [symbol, weight] of Object.entries(assets)) await field(page, `${symbol} weight`).fill(String(weight));
  for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
  if (rebalance) await choose(page.getByRole('radiogroup', { name: 'Rebalance' }), rebalance);
}

export async function runToResults(page) {
  await button(page, 'Run backtest').click();
  await expect(heroValue(page)).toBeVisible();
}
