import type { Page, Route } from '@playwright/test';
import { deposit } from '../../mobile/src/lib/ledger/testing/build';
import {
  confirmOrder,
  fact,
  fillOrder,
  openOrder,
  orderSheet,
  pickSymbol,
  priceSource,
  quoteButton,
  toast,
} from '../support/orderSheet';
import { flatPriceFile } from '../support/priceFiles';
import { button, expect, expectAccessible, field, test } from '../support/test';

test.use({
  market: {
    files: {
      'AAA.csv': flatPriceFile(100, { closes: { '2024-03-01': 97.5 } }),
      'BBB.csv': flatPriceFile(50),
      'EURO.csv': flatPriceFile(20),
      'symbols.csv': 'symbol,name,currency\nEURO,Euro Works,EUR',
    },
  },
});

const QUOTES = '**/v1/quote?*';
const MONDAY_MORNING = new Date('2024-07-01T10:00:00-04:00');
const cash = deposit('2000-01-03', 10_000);
const price = (page: Page) => field(page, 'Price');

/** Opens the sheet and waits for the quote that it asks for by itself, so that one is cached. */
async function openWithCachedQuote(page: Page) {
  const answered = page.waitForResponse(QUOTES);
  await openOrder(page, 'symbol=AAA', cash);
  await answered;
  await fillOrder(page, { Price: '100' });
  await expect(priceSource(page)).toContainText('Market price');
  await fillOrder(page, { Price: '' });
}

/** Holds back quote replies until the returned function is called. */
async function holdQuotes(page: Page): Promise<() => Promise<void>> {
  const held: Route[] = [];
  await page.route(QUOTES, (route) => void held.push(route));
  return async () => {
    const answered = page.waitForResponse(QUOTES);
    await Promise.all(held.splice(0).map((route) => route.continue()));
    await (await answered).finished();
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 300)));
  };
}

/** An open market whose price the test moves. */
async function liveMarket(page: Page): Promise<{ price: number; asOf: string }> {
  const market = { price: 101, asOf: MONDAY_MORNING.toISOString() };
  await page.clock.setFixedTime(MONDAY_MORNING);
  await page.route(QUOTES, async (route) => {
    const quotes: object[] = await (await route.fetch()).json();
    await route.fulfill({
      json: quotes.map((quote) => ({ ...quote, ...market, marketState: 'open', exchangeDate: '2024-07-01' })),
    });
  });
  return market;
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test.describe('dated today', () => {
  test('the last close comes with its day and age, and stays on the transaction', async ({ page }) => {
    await page.clock.setFixedTime(new Date('2024-07-03T10:00:00-04:00'));
    await openOrder(page, 'symbol=AAA', cash);
    await expect(quoteButton(page)).toContainText('current price');
    await quoteButton(page).click();
    await expect(price(page)).toHaveValue('100.00');
    await expect(priceSource(page)).toContainText(
      'Last closeClose of Friday, 28 June 2024 · Market closed · 5 days old',
    );
    await fillOrder(page, { Quantity: '1' });
    await expectAccessible(page);
    await confirmOrder(page);

    await page.goto('/history');
    await button(page, /AAA/).click();
    await expect(fact(page, 'Price', 'Last close · Close of Friday, 28 June 2024')).toBeVisible();
  });

  test('a live quote over a minute old is refreshed at Confirm, and a change is shown before saving', async ({
    page,
  }) => {
    const market = await liveMarket(page);
    await openOrder(page, 'symbol=AAA', cash);
    await quoteButton(page).click();
    await expect(priceSource(page)).toContainText('LiveQuoted 1 Jul 2024, 10:00 · Market open');
    await fillOrder(page, { Quantity: '10' });

    const later = new Date(MONDAY_MORNING.getTime() + 61_000);
    Object.assign(market, { price: 102, asOf: later.toISOString() });
    await page.clock.setFixedTime(later);
    await button(page, 'Confirm').click();
    await expect(page.getByText('The quote moved from $101.00 to $102.00.')).toBeVisible();
    await expect(fact(page, 'Total cost', '$1,020.00')).toBeVisible();
    await confirmOrder(page);
    await expect(toast(page)).toContainText('Bought 10 AAA for $1,020.00');
  });

  test('a symbol without a quote says so', async ({ page }) => {
    await openOrder(page, 'symbol=NONE', cash);
    await quoteButton(page).click();
    await expect(page.getByText('There is no quote for NONE. You can type the price.')).toBeVisible();
  });

  test('another currency fills nothing and cannot be traded', async ({ page }) => {
    await openOrder(page, 'symbol=EURO', cash);
    await quoteButton(page).click();
    await expect(page.getByRole('alert')).toContainText('EURO is quoted in EUR and your portfolio is in USD');
    await expect(price(page)).toHaveValue('');
    await fillOrder(page, { Price: '20', Quantity: '1' });
    await button(page, 'Confirm').click();
    await expect(page.getByText('This symbol cannot be traded in your currency.')).toBeVisible();
    await expect(toast(page)).toBeHidden();
  });
});

test.describe('dated earlier', () => {
  test("a Sunday fills Friday's close and says so", async ({ page }) => {
    await openOrder(page, 'symbol=AAA', cash);
    await fillOrder(page, { Date: '2024-03-03' });
    await expect(quoteButton(page)).toContainText('close of 3 Mar 2024');
    await quoteButton(page).click();
    await expect(price(page)).toHaveValue('97.50');
    await expect(priceSource(page)).toContainText('HistoricalClose of Friday, 1 March 2024');
    await expect(priceSource(page)).toContainText('in today’s shares');
  });

  test('with no close near the date it fills nothing and says why', async ({ page }) => {
    await openOrder(page, 'symbol=AAA', cash);
    for (const [date, why] of [
      ['2023-05-01', 'The first close for AAA is on 2 Jan 2024.'],
      ['2024-07-09', 'is on 28 Jun 2024, more than five trading days earlier.'],
    ] as const) {
      await fillOrder(page, { Date: date });
      await quoteButton(page).click();
      await expect(page.getByText(why)).toBeVisible();
      await expect(price(page)).toHaveValue('');
    }
  });

  test('a new date or symbol clears a fill, but not a typed price', async ({ page }) => {
    await openOrder(page, 'symbol=AAA', cash);
    for (const change of [() => fillOrder(page, { Date: '2024-03-01' }), () => pickSymbol(page, 'BBB')]) {
      await quoteButton(page).click();
      await expect(price(page)).not.toHaveValue('');
      await change();
      await expect(price(page)).toHaveValue('');
      await expect(priceSource(page)).toContainText('was cleared');
    }
    await fillOrder(page, { Price: '58', Date: '2024-03-04' });
    await expect(priceSource(page)).toContainText('TypedMarket price $50.00');
    await expect(page.getByText('This price is 16% above the market price.')).toBeVisible();
  });
});

test.describe('when the market fails', () => {
  test('a slow reply lands neither on another symbol nor on a price typed meanwhile', async ({ page }) => {
    await openWithCachedQuote(page);
    const release = await holdQuotes(page);
    await quoteButton(page).click();
    await expect(priceSource(page)).toHaveText('Fetching the price…');
    await fillOrder(page, { Price: '99' });
    await release();
    await expect(price(page)).toHaveValue('99');

    await fillOrder(page, { Price: '' });
    await quoteButton(page).click();
    await pickSymbol(page, 'BBB');
    await release();
    await expect(price(page)).toHaveValue('');
  });

  test('it gives up after 10 seconds, with Retry', async ({ page }) => {
    await openWithCachedQuote(page);
    await holdQuotes(page);
    await quoteButton(page).click();
    await expect(orderSheet(page).getByText('did not answer in time')).toBeVisible({ timeout: 20_000 });
    await page.unrouteAll();
    await button(orderSheet(page), 'Retry').click();
    await expect(price(page)).toHaveValue('100.00');
  });

  test('a 429 counts down 30 seconds, during which nothing is sent', async ({ page }) => {
    await page.clock.install();
    await openWithCachedQuote(page);
    await page.route(QUOTES, (route) => route.fulfill({ status: 429, json: {} }), { times: 1 });
    await quoteButton(page).click();
    await expect(orderSheet(page).getByText(/Retry in (30|2\d) s/)).toBeVisible();

    const sent: string[] = [];
    page.on('request', (request) => request.url().includes('/v1/') && sent.push(request.url()));
    await quoteButton(page).click();
    await page.clock.fastForward(15_000);
    await expect(orderSheet(page).getByText(/Retry in 1?\d s/)).toBeVisible();
    expect(sent).toEqual([]);

    await page.clock.fastForward(15_000);
    await button(orderSheet(page), 'Retry').click();
    await expect(price(page)).toHaveValue('100.00');
  });

  test('offline, the cached quote is offered with its time, not filled', async ({ page }) => {
    await openWithCachedQuote(page);
    await page.route('**/v1/**', (route) => route.abort());
    await quoteButton(page).click();
    await expect(page.getByText(/^Cached: Close of Friday, 28 June 2024/)).toBeVisible();
    await expect(price(page)).toHaveValue('');
    await expectAccessible(page);
    await button(page, 'Use cached $100.00').click();
    await expect(priceSource(page)).toContainText(/^CachedClose of Friday/);
  });

  test('a typed price is saved even while the server hangs', async ({ page }) => {
    await page.route('**/v1/**', () => {});
    await openOrder(page, 'symbol=AAA', cash);
    await fillOrder(page, { Date: '2024-03-01', Price: '100', Quantity: '1' });
    await confirmOrder(page);
  });
});

test.describe('on the sample market', () => {
  test.use({ market: 'sample' });

  test('a fill says that it is a sample', async ({ page }) => {
    await openOrder(page, 'symbol=WIDE.ZZ', cash);
    await quoteButton(page).click();
    await expect(priceSource(page)).toContainText(/^Sample/);
    await expect(orderSheet(page).getByText('Sample data')).toBeVisible();
  });
});

test.describe('on real prices', () => {
  test.use({ market: 'reference/market' });

  test('SPY fills the close of 4 May 2026, and ten with a fee of 5 leave 2,814.90', async ({ page }) => {
    await openOrder(page, '', cash);
    await pickSymbol(page, 'SPY');
    await quoteButton(page).click();
    await expect(price(page)).toHaveValue('718.01');
    await expect(priceSource(page)).toContainText('Close of Monday, 4 May 2026');
    await fillOrder(page, { Quantity: '10', Fee: '5' });
    await confirmOrder(page);
    await page.reload();
    await expect(page.getByText('Cash $2,814.90')).toBeVisible();
  });

  test('SPY fills the close of March 2020, not the dividend-adjusted one', async ({ page }) => {
    await openOrder(page, 'symbol=SPY', cash);
    for (const [date, close, day] of [
      ['2020-03-23', '222.95', 'Monday, 23 March 2020'],
      ['2020-03-22', '228.80', 'Friday, 20 March 2020'],
    ] as const) {
      await fillOrder(page, { Date: date });
      await quoteButton(page).click();
      await expect(price(page)).toHaveValue(close);
      await expect(priceSource(page)).toContainText(`Close of ${day}`);
    }
  });
});
