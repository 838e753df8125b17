import { buy, deposit, sell } from '../../mobile/src/lib/ledger/testing/build';
import { heroValue } from '../support/controls';
import { investorRecords } from '../support/investor';
import { seedRecords } from '../support/seed';
import { button, expect, field, test } from '../support/test';

test.use({
  market: {
    files: {
      'AAA.csv': 'Date,Close\n2025-01-02,100\n2025-01-03,110\n2025-01-06,120\n',
      'SPY.csv': 'Date,Close\n2025-01-02,500\n2025-01-03,505\n2025-01-06,510\n',
    },
  },
});

const seed = (page, ...transactions) => seedRecords(page, { put: { transactions } });
const fact = (page, name) => page.getByRole('group', { name });

test('the total is cash plus holdings, and a tile shows its arithmetic', async ({ page }) => {
  await seed(
    page,
    deposit('2025-01-02', 10_000),
    buy('2025-01-02', 'AAA', 10, 100, 5),
    sell('2025-01-06', 'AAA', 4, 120, 2),
  );
  await page.goto('/');
  await expect(heroValue(page)).toHaveText('$10,193.00');
  await expect(button(page, /^Unrealized P&L, \+\$117\.00/)).toBeVisible();
  await expect(button(page, /^Realized P&L, \+\$76\.00/)).toBeVisible();
  await button(page, /^Cash, \$9,473\.00/).click();
  await expect(fact(page.getByRole('dialog'), /\$10,000\.00/)).toBeVisible();
  await expect(fact(page.getByRole('dialog'), /^Cash, \$9,473\.00/)).toBeVisible();
});

test('no total is shown at cost while the first prices are on their way', async ({ page }) => {
  await seed(page, deposit('2025-01-02', 1000), buy('2025-01-02', 'AAA', 10, 100));
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/v1/quote?*', (route) => released.then(() => route.continue()));
  await page.goto('/');
  await expect(heroValue(page)).toHaveText('…');
  release();
  await expect(heroValue(page)).toHaveText('$1,200.00');
});

test('5 shares bought at 20 with no quote show 100 and "no price"', async ({ page }) => {
  await seed(page, deposit('2025-01-02', 100), buy('2025-01-02', 'ZZZ', 5, 20));
  await page.goto('/');
  await expect(page.getByText('ZZZ has no price, so the total counts it at cost.')).toBeVisible();
  await expect(heroValue(page)).toHaveText('$100.00');
  await expect(button(page, /ZZZ.*no price.*\$100\.00/s)).toBeVisible();
});

test('holdings sort by value and by gain', async ({ page }) => {
  await seed(
    page,
    deposit('2025-01-02', 9000),
    buy('2025-01-02', 'AAA', 10, 100),
    buy('2025-01-02', 'SPY', 10, 500),
  );
  await page.goto('/holdings');
  const topOf = async (symbol) => (await button(page, new RegExp(`${symbol}.*shares`, 's')).boundingBox()).y;
  await expect.poll(async () => (await topOf('SPY')) < (await topOf('AAA'))).toBe(true);
  await page.getByLabel(/^P&L(,|$)/).click();
  await expect.poll(async () => (await topOf('AAA')) < (await topOf('SPY'))).toBe(true);
});

test.describe('on the sample market', () => {
  test.use({ market: 'sample' });

  test('the total, the chart and the first holding are in sight, and the add button covers nothing', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await seedRecords(page, await investorRecords());
    await page.goto('/');
    await expect(page.getByRole('img', { name: /^Portfolio value from/ })).toBeInViewport({ ratio: 1 });
    await expect(heroValue(page)).toBeInViewport({ ratio: 1 });
    await expect(button(page, /shares.*Average/s).first()).toBeInViewport({ ratio: 0.8 });
    const add = await button(page, 'Add a transaction').boundingBox();
    expect(add.y + add.height).toBeLessThanOrEqual((await page.getByRole('main').boundingBox()).y);
  });
});

test('the value chart reads a day against paid-in money, and a holding’s chart its trades', async ({
  page,
}) => {
  await seed(page, deposit('2025-01-02', 1000), buy('2025-01-02', 'AAA', 10, 100));
  await page.clock.setFixedTime(new Date('2025-01-06T22:00:00Z'));
  await page.goto('/');
  const chart = page.getByRole('img', { name: /^Portfolio value from/ });
  await chart.press('ArrowLeft');
  await chart.press('ArrowLeft');
  await expect(page.getByTestId('chart-reading')).toHaveText(/Value\$1,100\.00/);
  await expect(page.getByTestId('chart-reading')).toHaveText(/Paid in\$1,000\.00/);

  await button(page, /AAA.*shares/s).click();
  const prices = page.getByRole('img', { name: /^AAA from.*buys, sells and average cost/ });
  for (let step = 0; step < 3; step++) await prices.press('ArrowLeft');
  await expect(page.getByTestId('chart-reading').last()).toHaveText(
    /2 Jan 2025.*Buy\$100\.00.*Average cost\$100\.00/,
  );
  await expect(fact(page, /^Total return, \+\$200\.00, \+20\.00% of the \$1,000\.00/)).toBeVisible();
});

test('a trade entered on 1 January in Sydney keeps its date and tax year in Los Angeles', async ({
  browser,
  baseURL,
}) => {
  const openIn = async (timezoneId, storageState?) => {
    const page = await (await browser.newContext({ baseURL, timezoneId, storageState })).newPage();
    await page.clock.setFixedTime(new Date('2024-12-31T14:00:00Z'));
    return page;
  };
  const sydney = await openIn('Australia/Sydney');
  await seed(sydney, deposit('2024-06-03', 1000), buy('2024-06-03', 'ZZZ', 10, 100));
  await sydney.goto('/order?symbol=ZZZ&side=sell');
  await expect(field(sydney, 'Date')).toHaveValue('2025-01-01');
  await field(sydney, 'Quantity').fill('10');
  await field(sydney, 'Price').fill('110');
  await button(sydney, /^Confirm/).click();
  await expect(heroValue(sydney)).toHaveText('$1,100.00');

  const losAngeles = await openIn('America/Los_Angeles', await sydney.context().storageState());
  await losAngeles.goto('/history');
  await expect(button(losAngeles, /Sell 10 at \$110\.00\s1 Jan 2025/)).toBeVisible();
  await losAngeles.goto('/tax');
  await losAngeles.getByRole('radio', { name: '2025' }).click();
  await expect(losAngeles.getByLabel(/^Short-term.*\+\$100\.00/).first()).toBeVisible();
  await Promise.all([sydney.context().close(), losAngeles.context().close()]);
});
