import { mkdirSync, writeFileSync } from 'node:fs';
import { addDays } from '@stock-research/market/day';
import { buy, deposit } from '../../mobile/src/lib/ledger/testing/build';
import { heroValue } from '../support/controls';
import { seedRecords } from '../support/seed';
import { startServer } from '../support/server';
import { expect, test } from '../support/test';

const rows = Array.from({ length: 30 }, (_, day) => `${addDays('2025-01-02', day)},42.14`);
const FILE = ['Date,Close', ...rows, '2025-02-03,48.19', ''].join('\n');

test('a price file whose last line is half written leaves the last good price, offline too', async ({
  page,
}, info) => {
  const folder = info.outputPath('market');
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/KO.csv`, FILE);
  const server = await startServer(['--data', folder]);
  try {
    const transactions = [deposit('2025-01-02', 10_000), buy('2025-01-02', 'KO', 100, 42.14)];
    await seedRecords(page, { put: { transactions } });
    await page.goto(server.url);
    await expect(heroValue(page)).toHaveText('$10,605.00');
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('48.19');

    writeFileSync(`${folder}/KO.csv`, FILE.slice(0, -'8.19\n'.length));
    await page.clock.setSystemTime(Date.now() + 3_600_000);
    await page.reload();
    await expect(page.getByText(/looks cut off/).first()).toBeVisible();
    await expect(heroValue(page)).toHaveText('$10,605.00');

    await page.route('**/v1/**', (route) => route.abort());
    await page.reload();
    await expect(heroValue(page)).toHaveText('$10,605.00');
  } finally {
    server.stop();
  }
});
