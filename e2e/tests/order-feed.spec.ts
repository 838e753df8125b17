import type { Page } from '@playwright/test';
import { deposit } from '../../mobile/src/lib/ledger/testing/build';
import { quoteOf } from '../../mobile/src/lib/ledger/testing/market';
import { startFeed } from '../support/feed';
import {
  confirmOrder,
  fact,
  fillOrder,
  orderSheet,
  priceSource,
  quoteButton,
  toast,
} from '../support/orderSheet';
import { follow } from '../support/screens';
import { seedRecords } from '../support/seed';
import { startServer } from '../support/server';
import { button, expect, field, test } from '../support/test';

/** The relay keeps a quote for this long. */
const RELAY_KEEPS_MS = 5000;
const at = (time: string, day = '2024-07-01') => new Date(`${day}T${time}:00-04:00`);
const quote = (symbol: string, price: number, asOf: Date, marketState = 'open') =>
  quoteOf(symbol, asOf.toISOString().slice(0, 10), price, { asOf: asOf.toISOString(), marketState });

let quotes: Map<string, object>;
let feed, relay;

test.beforeEach(async ({ page }) => {
  quotes = new Map();
  feed = await startFeed(quotes);
  relay = await startServer(['--upstream', feed.url]);
  await seedRecords(page, { put: { transactions: [deposit('2024-01-02', 10_000)] } });
});
test.afterEach(() => [relay, feed].forEach((server) => server.stop()));

async function fillTen(page: Page, first: object, time: Date) {
  quotes.set('AAA', first);
  await page.clock.setFixedTime(time);
  await page.goto(`${relay.url}/order?symbol=AAA`);
  await quoteButton(page).click();
  await expect(field(page, 'Price')).not.toHaveValue('');
  await fillOrder(page, { Quantity: '10' });
}

async function moveOn(page: Page, time: Date) {
  await page.waitForTimeout(RELAY_KEEPS_MS);
  await page.clock.setFixedTime(time);
}

/** Presses Enter, and again as soon as the warning shows, which must save nothing. */
async function confirmTwice(page: Page, warning: string) {
  await field(page, 'Quantity').press('Enter');
  await page.evaluate(async (words) => {
    while (!document.body.textContent.includes(words)) await new Promise(requestAnimationFrame);
    document.activeElement.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    document.querySelector('[aria-label="Confirm"]').click();
  }, warning);
  await expect(button(page, 'Confirm')).toBeEnabled();
  await expect(toast(page)).toBeHidden();
}

async function expectSavedAs(page: Page, origin: string) {
  await confirmOrder(page);
  await follow(page, '/history');
  await button(page, /AAA/).click();
  await expect(fact(page, 'Price', origin)).toBeVisible();
}

test('a market that opens in the middle of an order moves its price, and a double tap does not pass that', async ({
  page,
}) => {
  await fillTen(page, quote('AAA', 300, at('09:25'), 'pre'), at('09:25'));
  await expect(priceSource(page)).toContainText('Before the open');
  quotes.set('AAA', quote('AAA', 330, at('09:45')));
  await moveOn(page, at('09:45'));
  await confirmTwice(page, 'The quote moved from $300.00 to $330.00.');
  await expect(fact(page, 'Total cost', '$3,300.00')).toBeVisible();
  await expectSavedAs(page, 'Live · Quoted 1 Jul 2024, 09:45');
});

test('a delayed feed says by how much, and one that sticks is no longer called open', async ({ page }) => {
  await fillTen(page, quote('AAA', 300, at('09:45')), at('10:00'));
  await expect(priceSource(page)).toContainText('Delayed 15 minQuoted 1 Jul 2024, 09:45 · Market open');
  await page.clock.setFixedTime(at('10:00', '2024-07-10'));
  await fillOrder(page, { Date: '2024-07-10' });
  await quoteButton(page).click();
  await expect(priceSource(page)).toHaveText('Old priceQuoted 1 Jul 2024, 09:45 · 9 days old');
  await confirmTwice(page, 'The source has no AAA price newer than 1 Jul 2024, 09:45.');
  await expectSavedAs(page, 'Old price · Quoted 1 Jul 2024, 09:45');
  await follow(page, '/stock/AAA');
  await expect(page.getByText('Price is 9 days old')).toBeVisible();
});

test('a symbol that the feed leaves out is neither refreshed nor filled as fresh', async ({ page }) => {
  await fillTen(page, quote('AAA', 300, at('10:00')), at('10:00'));
  await expect(priceSource(page)).toContainText(/^Live/);
  quotes.delete('AAA');
  await moveOn(page, at('10:45'));
  await fillOrder(page, { Fee: '1' });
  await expect(priceSource(page)).toHaveText('Old priceQuoted 1 Jul 2024, 10:00 · 45 minutes old');
  await confirmTwice(page, 'The AAA quote from 1 Jul 2024, 10:00 could not be refreshed.');
  await quoteButton(page).click();
  await expect(orderSheet(page).getByText('The source has no quote for AAA just now.')).toBeVisible();
  await expectSavedAs(page, 'Cached · Quoted 1 Jul 2024, 10:00');
});
