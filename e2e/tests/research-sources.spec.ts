import { radio, sheet } from '../support/controls';
import { startServer } from '../support/server';
import { button, expect, test } from '../support/test';

const release = (title, date, at) => ({
  ...{ id: title, title, date, at, region: 'US', importance: 'high', description: '' },
  ...{ previous: '4.25%', forecast: null, actual: null },
});
const contract = (expiry, strike) => ({
  ...{ expiry, strike, type: 'call', bid: 1.1, ask: 1.2, last: null },
  ...{ volume: 5, openInterest: 7, impliedVolatilityPct: 21 },
});
const LISTS = {
  'ALFA.news.json': [
    {
      id: '1',
      title: 'Alfa opens a plant',
      summary: '',
      publisher: 'Wire',
      publishedAt: '2027-01-05T12:00:00Z',
      url: null,
    },
  ],
  'ALFA.fundamentals.json': [{ label: 'Earnings per share', value: 3.5, unit: 'money' }],
  'ALFA.analysts.json': [{ firm: 'North', rating: 'buy', priceTarget: 61, date: '2027-01-04' }],
  'ALFA.options.json': [contract('2099-01-16', 55), contract('2099-02-20', 65)],
  'ipos.json': [
    {
      ...{ id: 'new', date: '2027-01-07', symbol: 'NEW', name: 'Newco', exchange: 'NYSE', currency: 'USD' },
      ...{ priceLow: 18, priceHigh: 20, shares: null, description: '' },
    },
  ],
  'economic.json': [
    release('Sunday before', '2027-01-03', '2027-01-03T20:00:00Z'),
    release('Rate decision', '2027-01-06', '2027-01-06T19:00:00Z'),
    release('Sunday after', '2027-01-10', '2027-01-10T20:00:00Z'),
  ],
};
const files = Object.fromEntries(Object.entries(LISTS).map(([name, list]) => [name, JSON.stringify(list)]));

test.use({
  timezoneId: 'Australia/Sydney',
  market: { files: { ...files, 'ALFA.csv': 'Date,Close\n2027-01-04,49\n2027-01-05,50\n' } },
});

async function readEveryList(page, address) {
  await page.clock.setFixedTime('2027-01-06T01:00:00Z');
  await page.goto(`${address}/stock/ALFA`);
  await expect(page.getByText('Alfa opens a plant')).toBeVisible();
  await radio(page, 'Fundamentals').click();
  await expect(page.getByLabel('Earnings per share, $3.50')).toBeVisible();
  await radio(page, 'Analysts').click();
  await expect(page.getByLabel('Average price target, $61.00')).toBeVisible();
  await radio(page, 'Options').click();
  await expect(page.getByRole('table', { name: 'Calls' })).toContainText('55');
  await radio(page, '20 Feb 2099').click();
  await expect(page.getByRole('table', { name: 'Calls' })).toContainText('65');

  await page.goto(`${address}/calendars`);
  await expect(button(page, /Newco.*\$18\.00/)).toBeVisible();
  await radio(page, 'Economic').click();
  await expect(page.getByRole('heading', { name: /January 2027/i })).toHaveText([
    /Monday,? 4/i,
    /Thursday,? 7/i,
  ]);
  await expect(button(page, /Sunday after/)).toHaveCount(0);
  await button(page, /Rate decision/).click();
  await expect(sheet(page)).toContainText('7 Jan 2027, 06:00');
}

test('a folder’s lists are shown, with events under the day of the device', ({ page, baseURL }) =>
  readEveryList(page, baseURL));

test('a relayed feed’s lists are shown likewise', async ({ page, baseURL }) => {
  const relay = await startServer(['--upstream', baseURL]);
  await readEveryList(page, relay.url).finally(relay.stop);
});
