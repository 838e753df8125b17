import { saveAs } from '../support/analytics';
import { heroValue } from '../support/controls';
import { investorRecords, SCREEN_PATHS } from '../support/investor';
import { expectDrawn, follow } from '../support/screens';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, test } from '../support/test';

const LONG_NAME = 'Retirement, house and the long way round';

const LARGE = { scale: 1000, name: LONG_NAME };
const VISITS = [
  { width: 320, colorScheme: 'dark', records: 'large' },
  { width: 390, colorScheme: 'light', records: 'the example' },
  { width: 390, colorScheme: 'dark', records: 'empty' },
  { width: 1280, colorScheme: 'light', records: 'large' },
];

const EXAMPLE_IDS = { core: 'example-strategy', setup: 'example-backtest', 'busy-1': 'example-1' };
const HOLD_RESULTS =
  /^\/(portfolio|performance|holdings\/.*|tax|rebalance|scenario|.*\/results|reports\/.*|strategy\/[^/]*)$/;
const PARTS = /^(Sections|Sections of the results|View|List|Positions|Details)$/;

/** Text that runs off the side of the window, other than in something that scrolls sideways, and figures cut short. */
function clippedTexts() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const runsOff = (element) =>
    element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element);
  const isCutShort = ({ textContent, scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
    /\d[.,]\d/.test(textContent) &&
    clientWidth > 0 &&
    (scrollWidth > clientWidth + 1 || scrollHeight > clientHeight + 8);
  return [...document.querySelectorAll('[dir="auto"], input')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => runsOff(element) || isCutShort(element))
    .map((element) => element.textContent);
}

async function expectSound(page, where) {
  await expectDrawn(page);
  expect.soft(await page.evaluate(clippedTexts), where).toEqual([]);
  await expectAccessible(page);
}

/** Opens each saved setup, runs those that need it, and saves a report. Gives the report's id. */
async function produceResults(page) {
  const runs = { Rebalance: null, Scenario: null, Comparison: 'Compare', Backtest: 'Run backtest' };
  for (const [kind, run] of Object.entries(runs)) {
    await follow(page, '/setups');
    await button(page, new RegExp(` ${kind} · `)).click();
    if (run) await button(page, run).click();
    await expect(button(page, 'Save report')).toBeEnabled();
  }
  await saveAs(page, 'Save report', LONG_NAME);
  await follow(page, '/reports');
  await button(page, / Backtest · /).click();
  await expect(page).toHaveURL(/reports\/./);
  return page.url().split('/').at(-1);
}

for (const { width, colorScheme, records } of VISITS) {
  test.describe(`${width} wide, ${colorScheme}, ${records}`, () => {
    test.use({ viewport: { width, height: 844 }, colorScheme });

    test('every screen opens by its link, accessible, unclipped and without a raw error', async ({
      page,
    }) => {
      test.setTimeout(600_000);
      const [isExample, isFull] = [records === 'the example', records !== 'empty'];
      if (records === 'large') await seedRecords(page, await investorRecords(LARGE));
      await page.goto(isExample ? '/example' : '/portfolio');
      if (isFull) await expect(heroValue(page)).toBeVisible();
      else await expectDrawn(page);
      const ids = { ...(isExample && EXAMPLE_IDS), ...(isFull && { report: await produceResults(page) }) };

      for (const link of SCREEN_PATHS) {
        const path = link.replace(/[\w-]+/g, (word) => ids[word] ?? word);
        await test.step(path, async () => {
          await follow(page, path);
          if (isFull && HOLD_RESULTS.test(path))
            await expect(page.getByRole('main').filter({ visible: true })).toContainText(/\$[\d,]+\.\d\d/);
          await expectSound(page, path);
          await expect(page.getByTestId('example-mark').filter({ visible: true }).last()).toBeVisible({
            visible: isExample,
          });
          if (!isFull || width > 390) return;
          const parts = page.getByRole('radiogroup', { name: PARTS }).first().getByRole('radio');
          for (const part of (await parts.all()).slice(1)) {
            await part.click();
            await expectSound(page, `${path}, ${await part.textContent()}`);
          }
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
