import { investorRecords, SCREEN_PATHS } from '../support/investor';
import { expectDrawn, follow } from '../support/screens';
import { seedRecords } from '../support/seed';
import { expect, expectAccessible, test } from '../support/test';

const LONG_NAME = 'Retirement, house and the long way round';

const VISITS = [
  { width: 320, colorScheme: 'dark', records: { scale: 1000, name: LONG_NAME } },
  { width: 390, colorScheme: 'light', records: {} },
  { width: 390, colorScheme: 'dark', records: null },
  { width: 1280, colorScheme: 'light', records: { scale: 1000, name: LONG_NAME } },
];

/** Text that runs off the side of the window, other than in something that scrolls sideways. */
function clippedTexts() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"], input')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }) && !scrollsSideways(element))
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .map((element) => element.textContent);
}

for (const { width, colorScheme, records } of VISITS) {
  test.describe(`${width} wide, ${colorScheme}, ${records ? 'full' : 'empty'}`, () => {
    test.use({ viewport: { width, height: 844 }, colorScheme });

    test('every screen opens by its link, accessible, unclipped and without a raw error', async ({
      page,
    }) => {
      test.setTimeout(600_000);
      if (records) await seedRecords(page, await investorRecords(records));
      await page.goto('/learn');
      await expectDrawn(page);
      for (const path of SCREEN_PATHS) {
        await test.step(path, async () => {
          await follow(page, path);
          await expectDrawn(page);
          expect(await page.evaluate(clippedTexts)).toEqual([]);
          await expectAccessible(page);
        });
      }
    });
  });
}

test('the sidebar stays beside a page, and leads back to a tab', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 844 });
  await page.goto('/learn');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Research');
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await expect(page.getByRole('heading', { name: 'Analytics' })).toBeVisible();
  await expect(page).toHaveURL('/analytics');
});

test('a screen that was never opened still opens once the connection has dropped', async ({
  page,
  context,
}) => {
  const laterScreens = page.waitForResponse(/laterScreens/);
  await page.goto('/');
  await (await laterScreens).finished();
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await expect(page.getByRole('heading', { name: 'Tracker' })).toBeVisible();
});

test('a link to nowhere opens the portfolio', async ({ page }) => {
  await page.goto('/entry/nonsense');
  await expect(page.getByRole('heading', { name: 'Portfolio' })).toBeVisible();
});
