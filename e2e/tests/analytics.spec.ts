import { ALL_IN_ALFA } from '../../mobile/src/kits/analysis/testing/portfolio';
import { writeBody } from '../../mobile/src/kits/analysis/reportBody';
import { freezeBacktest } from '../../mobile/src/lib/backtest/frozen';
import { finish } from '../../mobile/src/lib/slices';
import { resultOf, wanderingHistory, weekdays } from '../../mobile/src/lib/backtest/testing/market';
import { busyLedger } from '../../mobile/src/lib/ledger/testing/busyLedger';
import { buy, deposit, sell } from '../../mobile/src/lib/ledger/testing/build';
import { figure, FLAT_MARKET, printedDocument, saveAs } from '../support/analytics';
import { download, heroValue, radio } from '../support/controls';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, field, test } from '../support/test';

const SAVED_AT = '2025-01-10T12:00:00.000Z';

test.describe('on flat prices', () => {
  test.use({ market: FLAT_MARKET });

  test('the hub leads to every tool, and each says what to do first', async ({ page }) => {
    await page.goto('/analytics');
    await expect(button(page, /Backtest/)).toBeVisible();
    await expectAccessible(page);
    for (const [tool, words] of [
      ['Rebalance', 'Your portfolio is empty'],
      ['Scenario Lab', 'Your portfolio is empty'],
      ['Tax', 'No trades yet'],
      ['Saved setups', 'No saved setups'],
      ['Reports', 'No reports'],
    ]) {
      await button(page, new RegExp(`^${tool} `)).click();
      await expect(page.getByText(words!).filter({ visible: true })).toBeVisible();
      await button(page, 'Back').click();
    }
  });

  test('a rebalance is edited, recorded after a confirm, and then has nothing left to do', async ({
    page,
  }) => {
    await seedRecords(page, ALL_IN_ALFA);
    await page.goto('/rebalance');
    await radio(page, 'Halves').click();
    await button(page, 'ALFA').click();
    await radio(page, 'Exclude').click();
    await expectAccessible(page);
    await button(page, 'Apply').click();
    await expect(figure(page, 'Funding gap, $500.00')).toBeVisible();
    await button(page, 'Clear edits').click();
    await expectAccessible(page);

    await button(page, 'Record 2 trades').click();
    await expect(figure(page, 'Sell 5 ALFA at $100.00, $500.00')).toBeVisible();
    await button(page, 'Confirm').click();
    await expect(page.getByTestId('toast')).toContainText('2 trades recorded');
    await page.reload();
    await expect(button(page, 'No trades to record')).toBeDisabled();
    await expect(figure(page, 'Remaining drift, 0.00%')).toBeVisible();
  });

  test('a scenario compares three cases, and a heatmap cell can be inspected', async ({ page }) => {
    await seedRecords(page, ALL_IN_ALFA);
    await page.goto('/scenario');
    await radio(page, 'Halves').click();
    await field(page, 'ALFA shock').fill('-20');
    await radio(page, '1 year').click();
    await expect(page.getByRole('row', { name: '1 year 800.00 900.00 1,000.00' })).toBeVisible();
    await expect(page.getByRole('row', { name: 'BRVO 0.00% 50.00% −50.00%' })).toBeVisible();
    await button(page, /^ALFA at a −50% shock/).click();
    await expect(page.getByTestId('chart-reading')).toContainText('−$500.00');
    await expectAccessible(page);
  });

  test('tax nets a short loss against a long gain, at rates that can be changed', async ({ page }) => {
    const transactions = [
      deposit('2023-01-03', 5000),
      buy('2023-01-03', 'LONG', 10, 100),
      buy('2024-06-03', 'SHORT', 10, 100),
      sell('2024-07-01', 'LONG', 10, 200),
      sell('2024-08-01', 'SHORT', 10, 70),
      buy('2025-01-02', 'BRVO', 10, 52),
    ];
    await seedRecords(page, { put: { transactions } });
    await page.goto('/tax');
    await expect(heroValue(page)).toHaveText('$105.00');
    await expectAccessible(page);
    await button(page, 'Change rates').click();
    await page.getByRole('dialog').getByRole('textbox').nth(1).fill('20');
    await button(page, 'Save').click();
    await expect(heroValue(page)).toHaveText('$140.00');

    await radio(page, 'Date range').click();
    await field(page, 'To').fill('2024-07-31');
    await expect(heroValue(page)).toHaveText('$200.00');
    await radio(page, 'Unrealized losses').click();
    await expect(figure(page, 'Total at the latest prices, −$20.00')).toBeVisible();
  });

  test('a setup is saved, duplicated, compared and opened into the form that is showing', async ({
    page,
  }) => {
    await seedRecords(page, ALL_IN_ALFA);
    await page.goto('/rebalance');
    await radio(page, 'Halves').click();
    await field(page, 'Fee per trade').fill('2');
    await saveAs(page, 'Save setup', 'Cheap');
    await field(page, 'Fee per trade').fill('9');
    await button(page, 'Saved setups').click();
    await button(page, 'More for Cheap').click();
    await button(page, 'Duplicate').click();
    await expectAccessible(page);

    await button(page, 'More for Cheap copy').click();
    await button(page, 'Compare with draft').click();
    await page.getByRole('switch', { name: 'Differences only' }).click();
    await expect(page.getByRole('group', { name: /: saved/ })).toHaveCount(1);
    await expect(figure(page, 'Fee per trade: saved $2.00, draft $9.00')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Open this setup').click();
    await button(page, 'Replace').click();
    await expect(field(page, 'Fee per trade')).toHaveValue('2');
  });

  test('a report that will not fit is refused, and the draft stays', async ({ page }) => {
    const earlier = { id: 'old', setupId: null, kind: 'backtest', name: 'Old', createdAt: SAVED_AT } as const;
    await seedRecords(page, ALL_IN_ALFA, { put: { reports: [earlier] }, reportBodies: { old: 'body' } });
    await page.goto('/scenario');
    await field(page, 'ALFA shock').fill('-20');
    await expect(heroValue(page)).toHaveText('$800.00');
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    await button(page, 'Save report').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Not saved');
    await page.reload();
    await expect(field(page, 'ALFA shock')).toHaveValue('-20');
    await page.goto('/reports');
    await expect(button(page, /^Delete /)).toHaveCount(1);
  });
});

test('a backtest report opens offline, can be inspected, and is shared marked as sample data', async ({
  page,
  context,
}) => {
  const params = {
    assets: [
      { symbol: 'WIDE.ZZ', weightPct: '60' },
      { symbol: 'BOND.ZZ', weightPct: '40' },
    ],
    startDate: '2015-01-02',
    endDate: '2024-12-31',
    capital: '10000',
    benchmark: 'WIDE.ZZ',
    feePct: '0.1',
    slippageBps: '5',
    rebalancePeriod: 'quarterly' as const,
    deposit: null,
  };
  await seedRecords(page, {
    put: { setups: [{ id: 'mix', kind: 'backtest', name: 'Mix', updatedAt: SAVED_AT, params }] },
  });
  await page.goto('/setups');
  await button(page, /^Mix /).click();
  await button(page, /^Run/).click();
  const finalValue = (await heroValue(page).textContent())!;
  await saveAs(page, 'Save report', '<b>60/40</b>');

  await context.route('**/v1/**', (route) => route.abort());
  await page.goto('/setups');
  await button(page, 'More for Mix').click();
  await button(page, 'Delete').click();
  await page.goto('/reports');
  await button(page, /Backtest ·/).click();
  await expect(heroValue(page)).toHaveText(finalValue);
  await expect(page.getByText('Sample data').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('img', { name: /value/i }).first().press('ArrowLeft');
  await expect(page.getByTestId('chart-reading')).toContainText('31 Dec 2024');

  const image = await download(page, button(page, 'Share image'));
  expect(image.name).toBe('-b-60-40-b-.png');
  expect(image.bytes.readUInt32BE(20), 'the height of the image').toBeGreaterThan(
    page.viewportSize()!.height,
  );

  const complaints: string[] = [];
  page.on('console', (message) => /print|sandbox/i.test(message.text()) && complaints.push(message.text()));
  const paper = await context.newPage();
  await paper.setContent(await printedDocument(page));
  await expect(paper.getByRole('heading', { level: 1 })).toHaveText('<b>60/40</b>');
  await expect(paper.locator('header')).toContainText('Sample data');
  await expect(paper.locator('body')).toContainText(finalValue);
  await expect(paper.locator('svg')).toHaveCount(4);
  await expect(button(page, 'Share PDF')).toBeEnabled();
  await expect(page.getByTestId('toast')).toBeHidden();
  expect(complaints).toEqual([]);
});

test('twenty 30-year reports of ten assets fit in the browser beside 2,000 transactions', async ({
  page,
}) => {
  const days = weekdays(7560, '1995-01-02');
  const histories = Array.from({ length: 10 }, (_, index) =>
    wanderingHistory(`S${index}`, days, index * 7919),
  );
  const frozen = finish(
    freezeBacktest(resultOf(histories, { rebalancePeriod: 'monthly', feePct: '0.1', slippageBps: '5' })),
  );
  const reports = Array.from({ length: 20 }, (_, index) => ({
    put: {
      reports: [
        {
          id: `r${index}`,
          setupId: null,
          kind: 'backtest' as const,
          name: `Run ${index}`,
          createdAt: SAVED_AT,
        },
      ],
    },
    reportBodies: { [`r${index}`]: writeBody({ sample: false, frozen }) },
  }));
  await seedRecords(page, { put: { transactions: busyLedger(2000) } }, ...reports);
  await page.goto('/reports/r19');
  await expect(heroValue(page)).toContainText('$');
  await page.goto('/analytics');
  await expect(page.getByText(/^20 read-only reports/)).toBeVisible();
});
