import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { deposit } from '../../mobile/src/lib/ledger/testing/build';
import { downloadedBy, radio } from '../support/controls';
import { fact, fillOrder, openOrder, toast } from '../support/orderSheet';
import { flatPriceFile } from '../support/priceFiles';
import { follow } from '../support/screens';
import { button, expect, expectAccessible, field, test } from '../support/test';

const rowsOf = (text: string) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

async function exportedRows(page: Page) {
  await follow(page, '/history');
  await button(page, 'Export or import').click();
  return rowsOf(await downloadedBy(page, /Export as CSV/));
}

test.describe('on real prices', () => {
  test.use({ market: 'reference/market' });

  test('500 a month into SPY 60 / AGG 40 for five years takes under 15 taps, each buy at its close', async ({
    page,
  }) => {
    let taps = 0;
    async function tap(target, text?: string) {
      taps += 1;
      await target.click();
      // A field selects its text a turn after it takes the focus, sooner than anyone can type.
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
      if (text) await page.keyboard.type(text);
    }
    await page.goto('/portfolio');
    await tap(button(page, 'Add a transaction'));
    await tap(button(page, /Repeat an order/));
    await tap(radio(page, 'A mix'));
    for (const symbol of ['SPY', 'AGG']) {
      await tap(button(page, 'Add asset'), symbol);
      await tap(button(page.getByRole('dialog'), new RegExp(`^${symbol}`)).first());
      if (symbol === 'SPY') await tap(field(page, 'SPY weight'), '60');
    }
    await tap(field(page, 'Amount'), '500');
    await tap(radio(page, '5 years'));
    await expect(fact(page, '120 buys', '$30,000.00')).toBeVisible();
    await expectAccessible(page);
    await tap(button(page, 'Record 120 buys'));
    await expect(toast(page)).toContainText('Recorded 120 buys');
    expect(taps).toBeLessThan(15);

    const rows = await exportedRows(page);
    expect(rows.filter((row) => row.type === 'deposit').map((row) => Number(row.amount))).toEqual(
      Array(60).fill(500),
    );
    expect(rows.filter((row) => row.type === 'dividend').length).toBeGreaterThan(60);
    for (const [symbol, amount] of Object.entries({ SPY: 300, AGG: 200 })) {
      const file = rowsOf(readFileSync(`${process.env.REFERENCE_DIR}/market/${symbol}.csv`, 'utf8'));
      const firstOfMonth = file.filter(
        (day, index) => day.Date.slice(0, 7) !== file[index - 1]?.Date.slice(0, 7),
      );
      const expected = firstOfMonth.slice(-60).map((day) => {
        const cents = Math.round(day.Close * 100);
        return [day.Date, cents / 100, Math.floor((amount * 1e10) / cents) / 1e8];
      });
      const buys = rows.filter((row) => row.type === 'buy' && row.symbol === symbol);
      expect(buys.map((row) => [row.date, Number(row.price), Number(row.qty)])).toEqual(expected);
    }
  });
});

test.describe('on small files', () => {
  test.use({
    market: {
      files: {
        'TOLD.csv': flatPriceFile(100, { splits: { '2024-03-04': 4 } }),
        'JUMP.csv': flatPriceFile(100).replace(/^(2024-0[12]-..|2024-03-01),100$/gm, '$1,400'),
      },
    },
  });

  test('an order is repeated across a split, taken further in one tap, and undone in one', async ({
    page,
  }) => {
    await page.clock.setFixedTime('2024-03-20T12:00:00Z');
    await openOrder(page, 'symbol=TOLD', deposit('2024-01-02', 1));
    await fillOrder(page, { Date: '2024-01-31', Amount: '400' });
    await button(page, 'Repeat over past dates').click();
    await expect(fact(page, 'Also records', 'TOLD 4:1 split on 4 Mar 2024')).toBeVisible();
    await button(page, 'Record 2 buys').click();
    await expect(button(page, /Buy \$400\.00 a month/)).toContainText('Next on 31 Mar 2024');

    await page.clock.setFixedTime('2024-08-05T12:00:00Z');
    await page.reload();
    await button(page, /Continue from 31 Mar 2024/).click();
    await expect(fact(page, 'Dates', '1 Apr 2024 to 31 May 2024')).toBeVisible();
    await expect(page.getByText('2 dates from 30 Jun 2024 on have no close yet')).toBeVisible();
    await expect(fact(page, 'TOLD shares', '8 → 20')).toBeVisible();
    await button(page, 'Record 3 buys').click();
    await expect(button(page, /Continue from 30 Jun 2024/)).toBeVisible();
    await button(page, 'Undo').click();
    await expect(button(page, /Continue from 31 Mar 2024/)).toBeVisible();
    await expect(button(page, /Transaction history/)).toContainText('6 transactions');
  });

  test('a suspected split is asked about before any preview that crosses it', async ({ page }) => {
    await page.goto('/repeat?symbol=JUMP&amount=400&from=2024-02-01');
    await expect(button(page, /real move/i)).toBeVisible();
    await expect(button(page, 'Record')).toBeDisabled();
    await field(page, 'From').fill('2024-04-01');
    await expect(button(page, 'Record 3 buys')).toBeEnabled();
  });
});
