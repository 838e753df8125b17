import { buy, deposit, dividend, sell } from '../../mobile/src/lib/ledger/testing/build';
import { choose, chooseFile, downloadedBy, sheet as dialog } from '../support/controls';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, field, test } from '../support/test';

const ACME =
  'Date,Close,Stock Splits\n2024-01-02,100,0\n2024-01-03,100,0\n2024-02-01,100,4\n2024-03-01,100,0';
test.use({ market: { files: { 'ACME.csv': ACME } } });

const sheet = (...rows: string[]) => ['date,type,symbol,qty,price,fee,amount', ...rows].join('\n');
const DEPOSIT = '2024-01-02,deposit,,,,,10000';
const shown = (page, text) => page.getByText(text).filter({ visible: true });

const result = (page) => page.getByRole('group', { name: 'After the import' });
const chooseCsv = (page, text) => chooseFile(page, /^Choose (a|another) file/, text, 'trades.csv');

async function openImport(page, text: string) {
  await page.goto('/import');
  await chooseCsv(page, text);
}

async function exported(page): Promise<string> {
  await page.goto('/history');
  await button(page, 'Export or import').click();
  return downloadedBy(page, /^Export as CSV/);
}

test('an export imported on another device exports the same file', async ({ page, browser, baseURL }) => {
  const transactions = [
    { ...deposit('2024-02-02', 10000), note: '=1+1' },
    buy('2024-02-02', 'ACME', 10, 100, 5),
    sell('2024-03-01', 'ACME', 4, 120, 2),
    dividend('2024-03-01', 'ACME', '1.5'),
  ];
  await seedRecords(page, { put: { transactions } });
  const file = await exported(page);
  expect(file).toContain("'=1+1");

  const other = await browser.newPage({ baseURL });
  await openImport(other, file);
  await button(other, 'Import 4 transactions').click();
  await expect(other.getByTestId('toast')).toContainText('Imported 4 transactions');
  expect(await exported(other)).toBe(file);
  await other.close();
});

test('buy 10, then sell 40 across a reported 4:1 split is accepted, and one undo takes it all back', async ({
  page,
}) => {
  await openImport(page, sheet(DEPOSIT, '2024-01-03,buy,ACME,10,400', '2024-03-01,sell,ACME,40,110'));
  await expect(shown(page, /ACME 4:1/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 3 transactions').evaluate((tapped) => {
    tapped.click();
    tapped.click();
  });
  await expect(page.getByTestId('hero-value').filter({ visible: true })).toHaveText('$10,400.00');
  await button(page, 'Undo').click();
  await expect(button(page, 'Deposit starting cash')).toBeVisible();
});

test('bad cells are named by row, and nothing can be imported until they are fixed', async ({ page }) => {
  await openImport(page, sheet(DEPOSIT, '2024-02-02,buy,ACME,ten,100', '2024-02-30,deposit,,,,,5'));
  await expect(shown(page, '2 rows cannot be read')).toBeVisible();
  await button(page, 'Show why').click();
  await expect(shown(page, '“ten” under “qty” is not a number')).toBeVisible();
  await expect(shown(page, 'Row 4')).toBeVisible();
  await expect(button(page, /^Import \d/)).toBeDisabled();
  await expectAccessible(page);

  await chooseCsv(page, sheet(DEPOSIT));
  await expect(button(page, 'Import 1 transaction')).toBeEnabled();
});

test('cash that runs short stops the file until the deposit is agreed', async ({ page }) => {
  await openImport(page, sheet(DEPOSIT, '2024-02-02,buy,ACME,101,100'));
  await expect(shown(page, 'Cash runs $100.00 short on 2 Feb 2024.')).toBeVisible();
  await expect(button(page, 'Import 2 transactions')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Add the deposit that it needs' }).click();
  await expect(result(page)).toContainText('$0.00ACME101 shares');
  await expect(button(page, 'Import 3 transactions')).toBeEnabled();
});

test('corrections are remembered for the header, and an overlapping statement adds only what is new', async ({
  page,
}) => {
  const january =
    'Date,Activity,ISIN,Quantity,Settled\n2024-02-02,Deposit,,,500\n2024-02-05,Zork,US0000000019,2,200';
  await openImport(page, january);
  await expect(shown(page, '2 rows cannot be read')).toBeVisible();
  await button(page, /Columns/).click();
  await button(dialog(page), /^Settled/).click();
  await choose(dialog(page), 'Cash amount');
  await button(dialog(page), 'Close').click();
  await button(page, /Actions/).click();
  await button(dialog(page), /^Zork/).click();
  await expectAccessible(page);
  await choose(dialog(page), 'Buy');
  await button(dialog(page), 'Close').click();
  await button(page, /Symbols/).click();
  await field(page, 'US0000000019').fill('acme');
  await button(page, 'Use these tickers').click();
  await expect(result(page)).toContainText('$300.00ACME2 shares');
  await button(page, 'Import 2 transactions').click();
  await expect(page.getByTestId('toast')).toContainText('Imported 2');

  await openImport(page, `${january}\n2024-02-06,Zork,US0000000019,1,100`);
  await expect(result(page)).toContainText('$200.00Now $300.00ACME3 shares');
  await expect(button(page, 'Import 1 transaction')).toBeEnabled();
});

test('an ambiguous date and number are asked', async ({ page }) => {
  await openImport(page, 'My deposits\n\nDate;Type;Amount\n01/02/2024;deposit;1.500');
  await page.getByRole('radio', { name: '1 February 2024' }).click();
  await expect(button(page, /^Import \d/)).toHaveCount(0);
  await page.getByRole('radio', { name: '1500 (thousands)' }).click();
  await button(page, 'Import 1 transaction').click();
  expect(await exported(page)).toContain('2024-02-01,deposit,,,,,1500,');
});

test('repeats are flagged and left out unless asked for', async ({ page }) => {
  await seedRecords(page, { put: { transactions: [deposit('2024-01-02', 10000)] } });
  await openImport(page, sheet(DEPOSIT, '2024-01-03,deposit,,,,,5'));
  await choose(page, 'Rows');
  await expect(shown(page, 'Repeat, left out')).toHaveCount(1);
  await expect(button(page, 'Import 1 transaction')).toBeEnabled();
  await choose(page, 'Summary');
  await page.getByRole('checkbox', { name: 'Import repeats too' }).click();
  await expect(button(page, 'Import 2 transactions')).toBeEnabled();
});

test("an empty portfolio takes the file's currency, and a begun one refuses another", async ({ page }) => {
  const inCurrency = (code) => `date,type,amount,currency\n2024-01-02,deposit,50,${code}`;
  await openImport(page, inCurrency('EUR'));
  await button(page, 'Import 1 transaction').click();
  await expect(page.getByTestId('hero-value').filter({ visible: true })).toHaveText('€50.00');
  await button(page, 'Undo').click();
  await expect(button(page, 'Deposit starting cash')).toBeVisible();

  await openImport(page, inCurrency('GBP'));
  await button(page, 'Import 1 transaction').click();
  await expect(page.getByTestId('toast')).toContainText('Imported');
  await openImport(page, inCurrency('EUR'));
  await expect(shown(page, 'The file is in EUR, but your portfolio is in GBP.')).toBeVisible();
});

test('an unknown header is mapped by hand, and a balance that disagrees holds the import back', async ({
  page,
}) => {
  await openImport(page, 'Mikor;Mi;Mennyi;Marad\n2024-01-15;Deposit;100;100\n2024-01-16;Fee;5;105');
  await button(page, 'Choose columns').click();
  for (const [heading, role] of [
    [/^Mikor/, 'Date'],
    [/^Mennyi/, 'Cash amount'],
    [/^Marad/, 'Running balance'],
  ] as const) {
    await button(dialog(page), heading).click();
    await choose(dialog(page), role);
  }
  await button(dialog(page), 'Close').click();
  await expect(shown(page, /^Row 3: the file’s running balance/)).toBeVisible();
  await expect(button(page, 'Import 2 transactions')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Show these rows').click();
  await expect(shown(page, /Row 3/)).toBeVisible();
  await expect(shown(page, /Row 2/)).toHaveCount(0);
  await choose(page, 'Summary');
  await page.getByRole('checkbox', { name: /^I have checked these rows/ }).click();
  await expect(result(page)).toContainText('$95.00');
  await expect(button(page, 'Import 2 transactions')).toBeEnabled();
});
