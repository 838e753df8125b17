import type { Locator, Page } from '@playwright/test';
import { choose, downloadedBy, heroValue, sheet } from './controls';
import { expectDrawn, follow } from './screens';
import { button, expect, field } from './test';

/** As the screens print them, without a plus sign. */
export interface Figures {
  total: string;
  cash: string;
  realized: string;
  dividends: string;
  gain: string;
  drift: string;
}

const cents = (text: string) => Math.round(100 * Number(text.replace('−', '-').replace(/[^\d.-]/g, '')));
const sum = (amounts: string[]) => amounts.reduce((total, amount) => total + cents(amount), 0);
const main = (page: Page) => page.getByRole('main').filter({ visible: true });
const labelled = (scope: Page | Locator, label: string) =>
  scope.locator(`[aria-label^="${label}, "]`).filter({ visible: true }).first();

async function expectLabelled(scope: Page | Locator, label: string, figure: string) {
  const value = figure.replace(/[$.]/g, '\\$&');
  await expect(labelled(scope, label)).toHaveAttribute(
    'aria-label',
    new RegExp(`^${label}, (You )?\\+?${value}(,|$)`),
  );
}

async function amountOf(scope: Page | Locator, label: string) {
  return (await labelled(scope, label).getAttribute('aria-label'))!.split(', ')[1]!;
}

async function open(page: Page, link: string) {
  await follow(page, link);
  await expectDrawn(page);
}

async function checkPortfolio(page: Page, { total, cash, realized, dividends, gain }: Figures) {
  await open(page, '/portfolio');
  await expect(heroValue(page)).toHaveText(total);
  await expect(button(page, /^Total value/)).toContainText(gain);
  await expect(button(page, /^Total value/)).toContainText(cash);
  await expect(button(page, /time-weighted Performance$/)).toContainText(gain);
  await expect(page.getByRole('img', { name: `ending at ${total}` })).toBeVisible();
  await expectLabelled(page, 'Cash', cash);
  await expectLabelled(page, 'Realized P&L', realized);
  const [paidIn, unrealized, income] = await Promise.all(
    ['Paid in', 'Unrealized P&L', 'Income'].map((label) => amountOf(page, label)),
  );
  expect(sum([realized, unrealized, income])).toBe(cents(gain));
  expect(sum([paidIn, gain])).toBe(cents(total));
  await button(page, /^Income/).click();
  expect(sum([dividends, await amountOf(sheet(page), 'Interest')])).toBe(cents(income));
  await button(sheet(page), 'Close').click();
}

async function checkHoldings(page: Page, symbols: string[], { realized, dividends, gain }: Figures) {
  const parts = { 'Realized P&L': [], Dividends: [], 'Total return': [] };
  for (const symbol of symbols) {
    await open(page, `/holdings/${symbol}`);
    await expect(page.getByRole('heading', { name: symbol, level: 1 })).toBeVisible();
    for (const [label, amounts] of Object.entries(parts)) {
      if (await labelled(page, label).count()) amounts.push(await amountOf(page, label));
    }
  }
  await open(page, '/performance');
  await choose(page, 'All');
  await choose(page, 'Income');
  const interest = cents(await amountOf(page, 'Interest'));
  expect(Object.values(parts).map(sum)).toEqual([cents(realized), cents(dividends), cents(gain) - interest]);
}

async function checkPerformance(page: Page, { total, dividends, gain }: Figures) {
  await expect(heroValue(page)).toHaveText(`+${gain}`);
  await expectLabelled(page, 'Dividends', dividends);
  await choose(page, 'Holdings');
  await expect(page.getByRole('row', { name: `Total +${gain}` })).toBeVisible();
  await choose(page, 'Overview');
  await expectLabelled(page, 'End value', total);
  await expectLabelled(page, 'Gain', gain);
}

async function checkTax(page: Page, { realized }: Figures) {
  await open(page, '/tax');
  await choose(page, 'Date range');
  await field(page, 'From').fill('2022-01-01');
  await expect(main(page)).toContainText(`Net realized +${realized}`);
  const [header, ...rows] = (await downloadedBy(page, 'Export CSV')).trim().split('\r\n');
  expect(header).toBe('date,symbol,qty,proceeds,cost,fee,gain,term');
  expect(sum(rows.map((row) => row.split(',')[6]!))).toBe(cents(realized));
}

async function checkStrategy(page: Page, name: string, { total, cash, drift, gain }: Figures) {
  await open(page, '/tracker');
  const row = button(page, new RegExp(`^${name}`));
  await expect(row).toContainText(drift);
  await row.click();
  await expectLabelled(page, 'Drift now', drift);
  await expectLabelled(page, 'Drift at the end', drift);
  await expectLabelled(page, 'End value', total);
  await expectLabelled(page, 'Gain', gain);
  await choose(page, 'Drift');
  await expectLabelled(page, 'Drift now', drift);

  await open(page, '/rebalance');
  await choose(page, name);
  await expect(main(page)).toContainText(`Overall drift before the trades is ${drift}.`);
  await expectLabelled(page, 'Cash before', cash);
}

/** Every screen that shows one of the figures, or parts that add up to it. The strategy starts with the ledger. */
export async function expectEverywhere(page: Page, figures: Figures, symbols: string[], strategy: string) {
  await checkPortfolio(page, figures);
  await checkHoldings(page, symbols, figures);
  await checkPerformance(page, figures);
  await checkTax(page, figures);
  await checkStrategy(page, strategy, figures);
  await open(page, '/history');
  await expect(button(page, /Cash \$/).first()).toContainText(`Cash ${figures.cash}`);
  await open(page, '/scenario');
  await expect(main(page)).toContainText(`From ${figures.total}`);
  await expect(page.getByRole('row', { name: `Cash ${figures.cash}` })).toBeVisible();
}
