import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { addDays } from '@stock-research/market/day';
import { buy, deposit, sell } from '../../mobile/src/lib/ledger/testing/build';
import { entry, revised, strategy, weights } from '../../mobile/src/lib/tracker/testing/builders';
import { longLog } from '../../mobile/src/lib/tracker/testing/longLog';
import { choose, downloadedBy, searchAndPick, sheet, typeWeights } from '../support/controls';
import { seedRecords } from '../support/seed';
import { button, expect, expectAccessible, field, test } from '../support/test';
import { logEntry, saveEntry, startEntry } from '../support/tracker';

const YEAR = Array.from({ length: 366 }, (_, day) => addDays('2024-01-01', day));
const WEEKDAYS = YEAR.filter((day) => new Date(day).getUTCDay() % 6 !== 0);
const priceFile = (closeOn: (day: string) => number) =>
  ['Date,Close', ...WEEKDAYS.map((day) => `${day},${closeOn(day)}`)].join('\n');

test.use({
  market: {
    files: {
      'ALFA.csv': priceFile((day) => (day < '2024-07-01' ? 100 : 120)),
      'BRVO.csv': priceFile(() => 50),
    },
  },
});

/** 70/20 with 10% cash until April; then 60 ALFA, 80 BRVO and no cash. */
const transactions = [
  deposit('2024-01-02', 10_005),
  buy('2024-01-02', 'ALFA', 70, 100, 5),
  buy('2024-01-02', 'BRVO', 40, 50),
  sell('2024-04-01', 'ALFA', 10, 100),
  buy('2024-04-01', 'BRVO', 40, 50),
];

const tile = (page: Page, name: RegExp) => page.getByRole('group', { name });
const reviewCells = (page: Page, label: string) =>
  page.getByRole('row', { name: new RegExp(`^${label} `) }).getByRole('cell');

test.beforeEach(({ page }) => page.clock.setSystemTime(new Date('2024-12-31T22:00:00Z')));

test('a year of a strategy: every type of entry, two periods and a reload', async ({ page }) => {
  test.slow();
  await seedRecords(page, { put: { transactions } });
  await page.goto('/tracker');

  await test.step('create a 60/40 strategy with a 5% band', async () => {
    await button(page, 'New strategy').click();
    await field(page, 'Name').fill('Core');
    await typeWeights(page, { ALFA: '60', BRVO: '40' });
    await field(page, 'Tolerance band (optional)').fill('5');
    await field(page, 'Start date').fill('2024-01-01');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(tile(page, /^State, Active, Since 1 Jan 2024/)).toBeVisible();
  });

  await test.step('70/20 with 10% cash measures 20% on a past day', async () => {
    await logEntry(page, 'Observation', {
      'What did you observe?': '=1+1 is not a plan',
      Date: '2024-01-05',
    });
    await startEntry(page, 'Drift', { Date: '2024-03-02' });
    await button(page, 'Measure on 2 Mar 2024').click();
    await expect(field(page, 'Drift')).toHaveValue('20');
    await expect(sheet(page).getByText('70 at $100.00 · close of 1 Mar 2024')).toBeVisible();
    await expectAccessible(page);
    await saveEntry(page);
  });

  await test.step('pick ledger trades, type one, and log a fee', async () => {
    await startEntry(page, 'Trade');
    await page.getByRole('checkbox', { name: 'ALFA · Buy 70 at $100.00' }).click();
    await page.getByRole('checkbox', { name: 'ALFA · Sell 10 at $100.00' }).click();
    await saveEntry(page, 'Log 2 trades');

    await startEntry(page, 'Trade');
    await expect(page.getByRole('checkbox')).toHaveText([/BRVO/, /BRVO/]);
    await choose(page, 'Type it');
    await button(page, /^Symbol/).click();
    await searchAndPick(page, 'BRVO');
    for (const [label, text] of Object.entries({
      Quantity: '2,5',
      Price: '50',
      Fee: '1',
      Date: '2024-10-01',
    })) {
      await field(page, label).fill(text);
    }
    await saveEntry(page);
    await logEntry(page, 'Fee', { Amount: '12.50', Date: '2024-04-30' });
    await logEntry(page, 'Drift', { Date: '2024-05-01', Drift: '2' });
  });

  await test.step('pause, be refused a resume from before it, then resume', async () => {
    await logEntry(page, 'Pause', { 'Reason (optional)': 'Summer', Date: '2024-06-01' });
    await expect(tile(page, /^State, Paused, Since 1 Jun 2024/)).toBeVisible();
    await startEntry(page, 'Resume', { Date: '2024-05-15' });
    await button(sheet(page), 'Save').click();
    await expect(sheet(page).getByRole('alert')).toContainText('no pause would come before it');
    await field(page, 'Date').fill('2024-07-01');
    await saveEntry(page);
  });

  await test.step('reset, change the target, and measure now', async () => {
    await logEntry(page, 'Reset', { Date: '2024-09-01' });
    await button(page, 'Edit strategy').click();
    await field(page, 'ALFA weight').fill('65');
    await field(page, 'BRVO weight').fill('35');
    await field(page, 'The change applies from').fill('2024-09-02');
    await button(page, 'Save').click();

    await startEntry(page, 'Drift');
    await button(page, 'Measure now').click();
    await expect(field(page, 'Drift')).toHaveValue('0.71');
    await saveEntry(page);
  });

  await page.reload();

  await test.step('the chart has every day, and each day its weights', async () => {
    await expect(tile(page, /^Drift now, 0.71%, Inside the band/)).toBeVisible();
    await expectAccessible(page);
    await choose(page, 'Drift');
    // 20% through March, and 4.29% at most from April on.
    await expect(tile(page, /^Outside the band, 90 days, Of 365 days/)).toBeVisible();
    await expect(tile(page, /^Longest stretch, 90 days, 2 Jan 2024 to 31 Mar 2024/)).toBeVisible();
    await expect(tile(page, /^ALFA · 64.29% vs 65%/)).toBeVisible();
    await expectAccessible(page);
    const chart = page.getByRole('img', { name: /^Drift on every day/ });
    await chart.press('ArrowLeft');
    await expect(page.getByTestId('chart-reading')).toHaveText(/31 Dec 2024Logged0.71%Drift0.71%Band5.00%/);
    await chart.hover({ position: { x: 80, y: 80 } });
    await expect(page.getByTestId('chart-reading')).toHaveText(
      /(Jan|Feb|Mar) 2024.*20.00%.*70.00% vs 60%.*20.00% vs 40%.*10.00%/,
    );
    await button(page, /^Show the weights of/).click();
    await expect(sheet(page).getByRole('group', { name: /^Cash · 10.00% vs 0%/ })).toBeVisible();
    await button(sheet(page), 'Close').click();
  });

  await test.step('the review has both periods side by side', async () => {
    await choose(page, 'Review');
    const expected = {
      'Days active': ['214', '122'],
      'Days paused': ['30', '0'],
      Trades: ['2', '1'],
      'Amount traded': ['$8,000.00', '$125.00'],
      'All fees': ['$17.50', '$1.00'],
      'Your gain': ['+$1,195.00', '$0.00'],
      Straying: ['−$5.60', '$0.00'],
      'Average reading': ['11.00%', '0.71%'],
      'Largest reading': ['20.00%', '0.71%'],
      'Inside the band': ['1 of 2', '1 of 1'],
    };
    for (const [label, cells] of Object.entries(expected)) {
      await expect(reviewCells(page, label)).toHaveText([label, ...cells]);
    }
    await expectAccessible(page);
  });

  await test.step('the timeline shows the change of weights, and filters', async () => {
    await choose(page, 'Timeline');
    await expect(button(page, /^Target changed/)).toContainText('ALFA 60% → 65% · BRVO 40% → 35%');
    await expectAccessible(page);
    await page.getByRole('checkbox', { name: 'Drift' }).click();
    await expect(page.getByText('3 matches')).toBeVisible();
    await button(page, 'Filter by dates').click();
    await field(page, 'To').fill('2024-03-31');
    await button(page, 'Done').click();
    await expect(button(page, /^Drift/)).toHaveText([/20.00%/]);
    await field(page, 'Search the log').fill('summer');
    await button(page, 'Clear filters').click();
    await field(page, 'Search the log').fill('summer');
    await expect(page.getByText('1 match')).toBeVisible();
  });

  await test.step('the export has every entry, and typed text stays text', async () => {
    await button(page, 'More actions').click();
    const lines = (await downloadedBy(page, /^Export/)).trim().split('\r\n');
    expect(lines.map((line) => line.split(',')[2]).join(' ')).toBe(
      'type weights trade observation drift trade fee drift pause resume reset weights trade drift review review review',
    );
    expect(lines[3]).toContain(",'=1+1 is not a plan");
  });

  await test.step('the portfolio is as it was', async () => {
    await page.goto('/portfolio');
    await expect(page.getByTestId('hero-value')).toHaveText('$11,200.00');
  });
});

test('the portfolio is reset only when that is ticked and confirmed, and one undo takes back both', async ({
  page,
}) => {
  await seedRecords(page, { put: { transactions, targets: [strategy()] } });
  await page.goto('/strategy/core');
  await startEntry(page, 'Reset');
  const also = page.getByRole('checkbox', { name: 'Also reset the portfolio' });
  await expect(also).not.toBeChecked();
  await also.click();
  await button(sheet(page), 'Save').click();
  await button(page, 'Cancel').click();
  await button(sheet(page), 'Save').click();
  await button(page, 'Reset both').click();
  await expect(tile(page, /^Drift now, –, Nothing held/)).toBeVisible();
  await choose(page, 'Period 2');
  await expect(page.getByText('The portfolio is empty')).toBeVisible();
  await choose(page, 'Period 1');
  await expect(page.getByText('Straying from the target cost you $5.60.')).toBeVisible();

  await button(page, 'Undo').click();
  await expect(tile(page, /^Drift now, 4.29%/)).toBeVisible();
});

test('with no backend, drift is measured from saved prices and the log still saves', async ({ page }) => {
  await seedRecords(page, { put: { transactions, targets: [strategy()] } });
  await page.goto('/strategy/core');
  await expect(tile(page, /^Drift now, 4.29%/)).toBeVisible();
  await page.context().setOffline(true);

  await startEntry(page, 'Drift');
  await button(page, 'Measure now').click();
  await expect(sheet(page).getByText(/Saved prices were used/)).toBeVisible();
  await saveEntry(page);
  await expect(button(page, /^Drift.*Measured 4.29%/)).toBeVisible();
  await expect(page.getByText('Straying from the target cost you $5.60.')).toBeVisible();
});

test('a strategy outside its band is marked, rebalanced in one tap, and logged', async ({ page }) => {
  const core = strategy({ tolerancePct: '3', reviewEvery: 'quarterly' });
  await seedRecords(page, { put: { transactions, targets: [core] } });
  await page.goto('/tracker');
  await button(page, /^Core Review due .* 4.29% Outside the band/).click();
  await button(page, 'Rebalance to this target').click();
  await expect(tile(page, /^Short-term gain, \+\$79.71/)).toBeVisible();
  await expect(tile(page, /^Estimated tax, \$18.96/)).toBeVisible();
  await button(page, 'Record 2 trades').click();
  await expect(sheet(page).getByText('With the drift before and after: 4.29% → 0.27%')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(page.getByText('2 trades recorded')).toBeVisible();
  await page.goBack();
  await expect(tile(page, /^Drift now, 0.27%, Inside the band/)).toBeVisible();
  await expect(tile(page, /^State, Active, .*Next review 31 Mar 2025/)).toBeVisible();
  await expect(button(page, /^Drift.*After the rebalance/)).toBeVisible();
});

test('Escape asks before it drops a note that was typed after the form was switched', async ({ page }) => {
  await seedRecords(page, { put: { targets: [strategy()] } });
  await page.goto('/strategy/core');
  await startEntry(page, 'Pause');
  await page.getByRole('checkbox', { name: /already resumed/ }).click();
  await page.getByLabel(/^Reason/).fill('Holiday');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel(/^Reason/)).toHaveValue('Holiday');
});

test('deleting a strategy says how many entries go with it, and can be undone', async ({ page }) => {
  const trackerEntries = [entry('fee', '2024-12-20'), entry('pause', '2024-12-21')];
  await seedRecords(page, { put: { targets: [strategy()], trackerEntries } });
  await page.goto('/tracker');
  await expectAccessible(page);
  await button(page, /^Core Paused Last entry 10 days ago/).click();
  await button(page, 'More actions').click();
  await button(page, 'Delete strategy').click();
  await expect(page.getByRole('alertdialog')).toContainText('Its 2 entries go with it');
  await button(page, 'Delete').click();
  await expect(page.getByText('No strategies yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Core Paused/)).toBeVisible();
});

test('a timeline of 5,000 entries draws only the rows in view, down to its first entry', async ({ page }) => {
  await seedRecords(page, {
    put: { targets: [strategy({ startDate: '2014-01-01' })], trackerEntries: longLog(5000) },
  });
  await page.goto('/strategy/core');
  await choose(page, 'Timeline');
  await expect(page.getByRole('heading', { name: 'Period 6' })).toBeVisible();
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 1e6);
    await expect(page.getByText('Note 1:')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByRole('button').count()).toBeLessThan(80);
});

test.describe('on real prices', () => {
  test.use({ market: 'reference/market' });

  const amountOf = (text: string) => Number(text.replace('−', '-').replace(/[^\d.-]/g, ''));
  const percent = (fraction: number) => `${Math.abs(fraction * 100).toFixed(2)}%`;

  test('the reference target’s figures are on the page, and keep as a report', async ({ page }) => {
    const [reference] = JSON.parse(
      readFileSync(`${process.env.REFERENCE_DIR}/performance.json`, 'utf8'),
    ).cases;
    const [first, second] = reference.targets;
    const [whole, ...parts] = reference.periods;
    const core = revised(
      strategy({ startDate: first.since, items: weights(first.weights) }),
      second.since,
      second.weights,
    );
    const resets = parts.flatMap(({ start, end }) => [
      entry('reset', start),
      entry('reset', addDays(end, 1)),
    ]);
    await page.clock.setSystemTime(new Date(`${whole.end}T22:00:00Z`));
    await seedRecords(page, {
      put: {
        transactions: reference.transactions.map((tx, seq) => ({ ...tx, seq })),
        targets: [core],
        trackerEntries: resets,
      },
      settings: { dividends: 'ask' },
    });
    await page.goto('/strategy/core');

    async function expectFigures({ target, benchmark }) {
      const returns = `On target [+−]${percent(target.totalReturn)}, SPY [+−]${percent(benchmark.totalReturn)}`;
      await expect(tile(page, new RegExp(`^Time-weighted return, .*${returns}`))).toBeVisible();
      await expect(tile(page, new RegExp(`^Largest drift, ${percent(target.maxDrift)}`))).toBeVisible();
      await expect(tile(page, new RegExp(`^Drift at the end, ${percent(target.endDrift)}`))).toBeVisible();

      const texts = await page
        .getByRole('table', { name: 'Gain by asset' })
        .getByRole('cell')
        .allInnerTexts();
      const lines = texts.flatMap((name, at) =>
        at % 4 ? [] : { name, gap: amountOf(texts[at + 1]), there: amountOf(texts[at + 3]) },
      );
      const total = lines.pop();
      const expected = { ...target.contribution, Total: target.gain };
      expect([...lines, total].map(({ name }) => name)).toEqual(
        expect.arrayContaining(Object.keys(expected)),
      );
      // A cent may move from one asset to another, so that they add up.
      for (const { name, there } of [...lines, total])
        expect(Math.abs(there - (expected[name] ?? 0))).toBeLessThan(0.0101);
      expect(lines.reduce((sum, { gap }) => sum + gap, 0)).toBeCloseTo(total.gap, 3);
      expect(amountOf(await page.getByTestId('hero-value').last().innerText())).toBe(total.gap);
    }

    await expectFigures(whole.expected);
    for (const [index, { expected }] of parts.entries()) {
      await choose(page, `Period ${2 * index + 2}`);
      await expectFigures(expected);
    }

    await button(page, 'Save report').click();
    await button(sheet(page), 'Save').click();
    await expect(page.getByText('Report saved')).toBeVisible();
    await page.goto('/reports');
    await button(page, /^Core, 15 Jun 2025/).click();
    await expectFigures(parts.at(-1).expected);
    await expect(page.getByLabel(/^Drift on every day, /)).toBeVisible();
  });
});
