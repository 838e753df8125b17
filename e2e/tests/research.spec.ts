import { radio } from '../support/controls';
import { button, expect, expectAccessible, field, test } from '../support/test';
import { seedWatchlist } from '../support/watchlist';

/** A real finger: the browser decides between scrolling and the gesture, as it does on a phone. */
async function touch(page, target, { dx = 0, dy = 0, holdMs = 100, down = 0.5 }) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const send = (type, progress) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { x: box.x + box.width / 2 + dx * progress, y: box.y + box.height * down + dy * progress },
      ],
    });
  await send('touchStart', 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 12; step++) {
    await send('touchMove', step / 12);
    await page.waitForTimeout(30);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('a newcomer browses the sample market, watches a stock and opens the order sheet', async ({ page }) => {
  await page.goto('/research');
  await expect(page.getByText('Sample data').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, /Browse the sample market/).click();
  await expect(button(page, /BOND\.ZZ.*\$\d/)).toBeVisible();
  await button(page, /BOND\.ZZ/).hover();
  await page.mouse.wheel(0, 5000);
  await expect(button(page, /WIDE\.ZZ/)).toBeVisible();
  await page.mouse.wheel(0, -5000);

  await field(page, 'Search stocks').fill('orch');
  await button(page, /ORCH\.ZZ/).click();
  await button(page, 'Watchlist').click();
  await field(page, 'Name').fill('Ideas');
  await button(page, 'Create').click();
  await expect(button(page, 'Watching')).toBeVisible();
  await button(page, 'Trade').click();
  await expect(page).toHaveURL(/order\?symbol=ORCH\.ZZ/);

  await page.goto('/research');
  await expect(button(page, /ORCH\.ZZ.*\$\d.*%/)).toBeVisible();
});

test('a watchlist is reordered by drag, thinned by swipe and renamed', async ({ page }) => {
  await seedWatchlist(page, 'Funds', ['WIDE.ZZ', 'BOND.ZZ', 'GOLD.ZZ']);
  await page.goto('/watchlists');
  await expect(page.getByTestId('drag-GOLD.ZZ')).toBeVisible();
  await expectAccessible(page);

  await touch(page, page.getByTestId('drag-WIDE.ZZ'), { dy: 150 });
  await touch(page, page.getByTestId('watch-item-GOLD.ZZ'), { dx: -25 });
  await touch(page, page.getByTestId('watch-item-BOND.ZZ'), { dx: -170 });
  await expect(page.getByTestId('toast')).toContainText('Removed BOND.ZZ');

  await page.reload();
  await button(page, 'Rename watchlist').click();
  await field(page, 'Name').fill('Core');
  await button(page, 'Rename').click();
  await page.goto('/research');
  await expect(radio(page, 'Core')).toBeChecked();
  await expect(button(page, /\.ZZ/)).toHaveText([/GOLD\.ZZ/, /WIDE\.ZZ/]);
});

test('every timeframe draws, and a long press reads every indicator at the left edge', async ({ page }) => {
  await page.goto('/stock/orch.zz');
  const chart = (timeframe) => page.getByRole('img', { name: `ORCH.ZZ over ${timeframe}` });
  for (const timeframe of ['1D', '5D', '6M', '1Y', '5Y', '1M']) {
    await radio(page, timeframe).click();
    await expect(chart(timeframe)).toBeVisible();
  }

  await button(page, 'Indicators').click();
  for (const name of ['EMA', 'Bollinger', 'MACD', 'RSI', 'KDJ'])
    await page.getByRole('switch', { name }).click();
  await field(page, 'EMA Period').fill('200');
  await expectAccessible(page);
  await button(page, 'Apply').click();

  await page.reload();
  await touch(page, chart('1M'), { dx: -160, holdMs: 800, down: 0.25 });
  for (const line of ['Close', 'EMA (200)', 'Upper band', 'Histogram', 'RSI', 'J', 'Open', 'Volume']) {
    await expect(page.getByTestId('chart-reading').getByText(line, { exact: true })).toBeVisible();
  }

  await page.getByText(/^KDJ \(/).evaluate((title) => title.scrollIntoView());
  const title = await page.getByText(/^KDJ \(/).boundingBox();
  await page.mouse.move(150, title.y + 70);
  await expect(page.getByTestId('chart-reading')).toHaveText(/\d{4}( \d\d:\d\d)?Close[\d.]+K[\d.]+D[\d.]+J/);
  await expect(page.getByTestId('chart-reading')).toBeInViewport({ ratio: 1 });
});

test('a stock has fundamentals, analysts and options by expiry', async ({ page }) => {
  await page.goto('/stock/ORCH.ZZ');
  await radio(page, 'Fundamentals').click();
  await expect(page.getByText(/market (cap|value)/i)).toBeVisible();
  await radio(page, 'Analysts').click();
  await expect(page.getByText('Average price target')).toBeVisible();

  await radio(page, 'Options').click();
  const calls = page.getByRole('table', { name: 'Calls' });
  const nearest = await calls.textContent();
  await page.getByRole('radiogroup', { name: 'Expiry' }).getByRole('radio').last().click();
  await expect(calls).not.toHaveText(nearest);
  await radio(page, 'Puts').click();
  await expect(page.getByRole('table', { name: 'Puts' })).toBeVisible();
  await expectAccessible(page);
});

test('a real ticker gets no invented price', async ({ page }) => {
  await page.goto('/stock/AAPL');
  await expect(page.getByText('The market source does not have AAPL')).toBeVisible();
  await button(page, 'Go to search').click();
  await field(page, 'Search stocks').fill('AAPL');
  await expect(page.getByText('No matches for “AAPL”')).toBeVisible();
});

test('Learn and the calendars open from the Research tab', async ({ page }) => {
  await page.goto('/research');
  await button(page, 'Learn').click();
  await button(page, /Lots and FIFO/).click();
  await expect(page.getByRole('heading', { name: 'Each buy is a lot' })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/research');
  await button(page, 'Calendars').click();
  await radio(page, 'Economic').click();
  await button(page, 'Previous week').click();
  await button(page, /\d\d:\d\d/)
    .first()
    .click();
  await expect(page.getByRole('dialog').getByText('Forecast', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test.describe('on a folder of daily files', () => {
  test.use({
    market: {
      files: { 'GOOD.csv': 'Date,Close\n2025-01-09,49\n2025-01-10,50\n', 'BAD.csv': 'Date,Close\nsoon,1\n' },
    },
  });

  test('what the folder lacks or cannot read is said plainly', async ({ page }) => {
    await page.goto('/stock/GOOD');
    await expect(page.getByText('The market source has no news for GOOD.')).toBeVisible();
    await radio(page, '1D').click();
    await expect(page.getByText(/no prices within the day/)).toBeVisible();
    await expect(page.getByText('Sample data')).toHaveCount(0);

    await page.goto('/stock/BAD');
    await expect(page.getByText(/could not read a data file.*BAD\.csv/)).toBeVisible();
  });
});
