import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startServer } from './server';

export { expect };

/**
 * `test.use({ market })` chooses what the backend serves: `'sample'`, a folder of the reference data such as
 * `'reference/market'`, or `{ files: { 'AAA.csv': text } }`. An error that the page throws or logs fails the test.
 */
export const test = base.extend({
  market: ['sample', { option: true }],

  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const running = new Map();
      const scratch = mkdtempSync(path.join(tmpdir(), 'stock-research-'));
      await use((market) => {
        const key = JSON.stringify(market);
        if (!running.has(key)) running.set(key, startServer(serverOptions(market, scratch)));
        return running.get(key);
      });
      for (const server of running.values()) (await server).stop();
      rmSync(scratch, { recursive: true });
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ market, servers }, use) => {
    base.skip(
      String(market).startsWith('reference/') && !process.env.REFERENCE_DIR,
      'REFERENCE_DIR is not set',
    );
    await use((await servers(market)).url);
  },

  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    // The browser's own reports, of a failed request for one, have no arguments.
    page.on('console', (message) => {
      if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
    });
    await use(page);
    expect(errors).toEqual([]);
  },
});

function serverOptions(market, scratch) {
  if (market === 'sample') return [];
  if (typeof market === 'string') return ['--data', market.replace('reference', process.env.REFERENCE_DIR)];
  const folder = mkdtempSync(path.join(scratch, 'market-'));
  for (const [name, text] of Object.entries(market.files)) writeFileSync(path.join(folder, name), text);
  return ['--data', folder];
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true }).last();

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  const serious = await page.evaluate(async () => {
    const { violations } = await axe.run({ resultTypes: ['violations'], iframes: false });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`);
  });
  expect(serious).toEqual([]);
}
