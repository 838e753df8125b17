import { buy, deposit, dividend, sell } from '../../mobile/src/lib/ledger/testing/build';
import { chooseFile, downloadedBy } from '../support/controls';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, test } from '../support/test';

const ACME =
  'Date,Close,Stock Splits\n2024-01-02,100,0\n2024-01-03,100,0\n2024-02-01,100,4\n2024-03-01,100,0';
test.use({ market: { files: { 'ACME.csv': ACME } } });

const sheet = (...rows: string[]) => ['date,type,symbol,qty,price,fee,amount', ...rows].join('\n');
const DEPOSIT = '2024-01-02,deposit,,,,,10000';
const shown = (page, text) => page.getByText(text).filter({ visible: true });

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
  await expect(shown(page, '2 rows need fixing')).toBeVisible();
  await expect(shown(page, '“ten” under “qty” is not a number')).toBeVisible();
  await expect(shown(page, 'Row 4')).toBeVisible();
  await expect(button(page, /^Import \d/)).toHaveCount(0);
  await expectAccessible(page);

  await chooseCsv(page, sheet(DEPOSIT));
  await expect(button(page, 'Import 1 transaction')).toBeEnabled();
});

test('a row that the ledger refuses stops the whole file', async ({ page }) => {
  await openImport(page, sheet(DEPOSIT, '2024-02-02,buy,ACME,101,100'));
  await expect(shown(page, /Not enough cash.*\$100\.00 short.*row 3 of the file/)).toBeVisible();
  await expect(button(page, /^Import \d/)).toHaveCount(0);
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
  await expect(shown(page, 'Repeat, left out')).toHaveCount(1);
  await expect(button(page, 'Import 1 transaction')).toBeEnabled();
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
