import { investorRecords } from '../support/investor';
import { toast } from '../support/orderSheet';
import { follow } from '../support/screens';
import { seedRecords } from '../support/seed';
import { button, expect, field, test } from '../support/test';

test.use({ hasTouch: true });
test.beforeEach(async ({ page }) =>
  seedRecords(page, await investorRecords({ transactions: 5, entries: 2 })),
);

const centreOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

/** On a clock that stands still, so that a slow machine cannot stretch the gap between the two. */
async function doubleTap(page, point, afterFirst) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.touchscreen.tap(...point);
  await page.clock.runFor(250);
  await afterFirst();
  await page.touchscreen.tap(...point);
  await page.clock.resume();
  await expect(page.getByTestId('second-tap-guard')).toBeHidden();
}

test('a double tap neither confirms "Delete all data" nor falls through a closing sheet', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/more');
  const erase = button(page, /Delete all data/);
  const dialog = page.getByRole('alertdialog');
  await erase.tap();
  await button(dialog, 'Delete everything').tap({ trial: true });
  const overConfirm = centreOf(await button(dialog, 'Delete everything').boundingBox());
  await button(dialog, 'Cancel').tap();
  const [, rowMiddle] = centreOf(await erase.boundingBox());
  await page
    .getByRole('main')
    .locator('> *')
    .first()
    .evaluate((list, top) => list.scrollBy({ top }), rowMiddle - overConfirm[1]);
  await expect(page.getByTestId('second-tap-guard')).toBeHidden();

  await doubleTap(page, overConfirm, () => expect(dialog).toBeVisible());
  await button(dialog, 'Cancel').tap();
  await expect(page.getByText(/Fixed since the first transaction/)).toBeAttached();

  await button(page, /Tax rates/).tap();
  await field(page, 'Short-term rate').fill('30');
  await expect(page.getByTestId('second-tap-guard')).toBeHidden();
  const overTabs = centreOf(await button(page, 'Save').boundingBox());
  await doubleTap(page, overTabs, () => expect(page.getByRole('dialog')).toBeHidden());
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('More');
});

/** The controls in view whose visible part the toast lies on. */
function underToast(bar) {
  const { left, right, top, bottom } = bar.getBoundingClientRect();
  const found = new Set();
  for (let x = left + 2; x < right; x += 8) {
    for (let y = top + 2; y < bottom; y += 8) {
      for (const element of document.elementsFromPoint(x, y)) {
        if (element.matches('button, input, [role=tab], [role=radio]') && !bar.contains(element))
          found.add(element.ariaLabel ?? element.textContent);
      }
    }
  }
  return [...found];
}

test('a toast covers no control and moves none', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.clock.install();
  await page.goto('/portfolio');
  const add = button(page, 'Add a transaction');
  const before = await add.boundingBox();
  await follow(page, '/entry/deposit');
  await field(page, 'Amount').fill('25');
  await button(page, 'Confirm').tap();
  await expect(button(toast(page), 'Undo')).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  expect(await add.boundingBox()).toEqual(before);

  for (const path of ['/portfolio', '/strategy/core', '/watchlists', '/stock/ORCH.ZZ', '/backtest']) {
    await Promise.all([follow(page, path), page.clock.runFor(300)]);
    expect({ path, covered: await toast(page).evaluate(underToast) }).toEqual({ path, covered: [] });
  }
});
