import { choose, chooseFile, downloadedBy, heroValue, searchAndPick, sheet } from '../support/controls';
import { expectEverywhere } from '../support/figures';
import { confirmOrder, fact, fillOrder, toast } from '../support/orderSheet';
import { follow } from '../support/screens';
import { button, expect, field, test } from '../support/test';

// A broker's export at the real closes. AMZN splits 20:1 between its buy and its sell, which no row says.
const STATEMENT = `Date,Action,Symbol,Quantity,Price,Fees,Amount
01/03/2022,Deposit,,,,,"$60,000.00"
01/03/2022,Buy,SPY,40,$477.71,$1.00,"-$19,109.40"
01/21/2022,Buy,AMZN,5,"$2,852.86",$1.00,"-$14,265.30"
02/01/2022,Buy,KO,200,$60.56,$1.00,"-$12,113.00"
03/01/2023,Sell,AMZN,40,$92.17,$1.00,"$3,685.80"
06/03/2024,Sell,KO,50,$62.93,$1.00,"$3,145.50"
12/31/2024,Interest,,,,,$41.20
`;

const REBALANCED = {
  total: '$88,883.68',
  cash: '$258.54',
  realized: '$10,484.79',
  dividends: '$2,746.69',
  gain: '$22,883.68',
  drift: '0.29%',
};

// Two SPY fewer leave 955.42 in cash, earn 58.18 less and are not worth 1,436.02. KO cost 200.00 less, and is all sold.
const CORRECTED = {
  total: '$88,544.90',
  cash: '$1,355.78',
  realized: '$10,684.79',
  dividends: '$2,688.51',
  gain: '$22,544.90',
  drift: '1.62%',
};

test.use({ market: 'reference/market' });

test('from a statement to a restored backup, each figure agrees on every screen, also after a correction', async ({
  page,
}) => {
  test.setTimeout(300_000);
  await page.clock.setFixedTime(new Date('2026-06-05T22:00:00Z'));
  const expectAgreement = (figures) =>
    expectEverywhere(page, figures, ['SPY', 'AMZN', 'KO', 'VTI', 'AGG'], '60/40');

  await test.step('import a statement, and answer its split', async () => {
    await page.goto('/');
    await button(page, 'Import a statement').click();
    await chooseFile(page, 'Choose a file', STATEMENT, 'broker.csv');
    await expect(page.getByText('First say whether AMZN split.')).toBeVisible();
    await button(page, 'Enter the splits').click();
    await field(page, 'Split date').fill('2022-06-06');
    await choose(page, '20:1');
    await button(sheet(page), 'Save').click();
    await expect(fact(page, 'AMZN', '60 shares')).toBeVisible();
    await expect(fact(page, 'Cash', '$23,969.43')).toBeVisible();
    await button(page, 'Import 7 transactions').click();
    await expect(button(page, /^Total value/)).toContainText('$23,969.43');
    // 3,685.80 − 40% of 14,265.30, and 3,145.50 − 25% of 12,113.00.
    await expect(button(page, /^Realized P&L, −\$1,903\.07/)).toBeVisible();
  });

  await test.step('repeat an order', async () => {
    await button(page, 'Add a transaction').click();
    await button(page, 'Repeat an order').click();
    await button(page, /^Symbol:/).click();
    await searchAndPick(page, 'VTI');
    await field(page, 'Amount').fill('500');
    await field(page, 'From').fill('2024-01-01');
    await field(page, 'To').fill('2024-12-31');
    await expect(fact(page, 'Cash', '$23,969.43 → $24,131.49')).toBeVisible();
    await button(page, 'Record 12 buys').click();
    await expect(button(page, /^Total value/)).toContainText('$24,131.49');
    await expect(heroValue(page)).toHaveText(REBALANCED.total);
  });

  await test.step('read a year’s performance', async () => {
    await button(page, /Performance$/).click();
    await choose(page, 'Returns');
    const inAll = await page.getByRole('row', { name: /^2024/ }).getByRole('cell').nth(1).textContent();
    await choose(page, 'Year');
    await choose(page, '2024');
    await expect(page.getByText(`${inAll} time-weighted`).filter({ visible: true })).toBeVisible();
    await choose(page, 'Overview');
    await expect(fact(page, 'Paid in', '+$6,000.00')).toBeVisible();
    const gain = await heroValue(page).textContent();
    await choose(page, 'Holdings');
    await expect(page.getByRole('row', { name: `Total ${gain}` })).toBeVisible();
  });

  await test.step('compare three mixes, and track one', async () => {
    await follow(page, '/comparison');
    for (const name of ['My holdings', '60/40', 'Stocks, bonds, gold'])
      await page.getByRole('checkbox', { name, exact: true }).click();
    await button(page, 'Compare').click();
    await button(page, /^60\/40 .* \$25,870\.59 \+9\.97% a year/).click();
    await expect(heroValue(sheet(page))).toHaveText('$25,870.59');
    await button(page, 'Track as a strategy').click();
    await expect(field(page, 'Name')).toHaveValue('60/40');
    await field(page, 'Tolerance band (optional)').fill('5');
    await button(page, 'Save').click();
    await expect(page.getByText(/its results begin tomorrow/)).toBeVisible();
    await button(page, 'Change the start').click();
    await field(page, 'Start date').fill('2022-01-03');
    await button(page, 'Save').click();
    await expect(page.getByRole('row', { name: /^Yearly return \+9\.97%/ })).toBeVisible();
    await expect(fact(page, 'Drift now', '67.69%')).toBeVisible();
  });

  await test.step('rebalance to it', async () => {
    await button(page, 'Rebalance to this target').click();
    await expect(fact(page, 'Projected cash', REBALANCED.cash)).toBeVisible();
    await expect(fact(page, 'Remaining drift', REBALANCED.drift)).toBeVisible();
    await button(page, 'Record 5 trades').click();
    await expect(sheet(page)).toContainText(`67.69% → ${REBALANCED.drift}`);
    await expect(fact(sheet(page), 'Estimated tax', '$1,858.18')).toBeVisible();
    await button(sheet(page), 'Confirm').click();
    await expect(toast(page)).toContainText('5 trades recorded');
    await follow(page, '/tax');
    await expect(heroValue(page)).toHaveText('$1,858.18');
  });
  await test.step('check every screen, and export the tax rows', () => expectAgreement(REBALANCED));

  await test.step('back up, delete everything and restore', async () => {
    await follow(page, '/backup');
    const backup = await downloadedBy(page, 'Back up now');
    await follow(page, '/more');
    await button(page, /^Delete all data/).click();
    await button(page, 'Delete everything').click();
    await expect(toast(page)).toContainText('All data deleted');
    await page.goto('/');
    await expect(button(page, 'Deposit starting cash')).toBeVisible();
    await follow(page, '/backup');
    await chooseFile(page, 'Choose a backup file', backup);
    await button(page, 'Replace all data').click();
    await expect(toast(page)).toContainText('Backup restored');
    await expectAgreement(REBALANCED);
  });

  await test.step('correct two early trades', async () => {
    for (const [symbol, row, fields] of [
      ['SPY', /Buy 40 at/, { Quantity: '38' }],
      ['KO', /Buy 200 at/, { Price: '59.56' }],
    ]) {
      await follow(page, `/history?symbol=${symbol}`);
      await choose(page, 'Buy');
      await button(page, row).click();
      await button(page, 'Edit').click();
      await fillOrder(page, fields);
      await confirmOrder(page);
    }
    await expectAgreement(CORRECTED);
  });
});
