import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type BrowserContext, type Page } from '@playwright/test';
import { addDays } from '../../market/src/day';
import { buy, deposit } from '../../mobile/src/lib/ledger/testing/build';
import { saveAs } from '../support/analytics';
import { heroValue } from '../support/controls';
import { follow } from '../support/screens';
import { seedRecords } from '../support/seed';
import { savedReplies } from '../support/shelf';
import { button, expect, field, test } from '../support/test';

/** `KILLS=20` repeats the kill at other moments after the launch and after the save. */
const KILLS = Number(process.env.KILLS ?? 1);
const SYMBOLS = Array.from({ length: 100 }, (_, index) => `S${index}`);
/** A hundred of these are more than localStorage can hold. */
const PRICES = [
  'Date,Close',
  ...Array.from({ length: 3000 }, (_, day) => `${addDays('2016-01-01', day)},10`),
].join('\n');
const NOTE = 'aprivatenote';

test.use({ market: { files: Object.fromEntries(SYMBOLS.map((symbol) => [`${symbol}.csv`, PRICES])) } });

/** A Chromium of this test's own, on a profile that outlives it. */
class Profile {
  readonly folder = mkdtempSync(path.join(tmpdir(), 'stock-research-profile-'));
  private context: BrowserContext | undefined;

  constructor(private readonly options: Parameters<typeof chromium.launchPersistentContext>[1]) {}

  async launch(): Promise<Page> {
    this.context = await chromium.launchPersistentContext(this.folder, this.options);
    return this.context.pages()[0]!;
  }

  /** Its helpers too, or the one that holds localStorage would write it out as it leaves. */
  async kill(): Promise<void> {
    const browser = this.context!.browser()!;
    const { processInfo } = await (await browser.newBrowserCDPSession()).send('SystemInfo.getProcessInfo');
    const gone = new Promise((resolve) => browser.once('disconnected', resolve));
    const helpersFirst = processInfo.sort(
      (a, b) => Number(a.type === 'browser') - Number(b.type === 'browser'),
    );
    for (const { id } of helpersFirst) if (id > 0) process.kill(id, 'SIGKILL');
    await gone;
  }

  close = () => this.context?.close();

  files(part: string): string[] {
    const entries = readdirSync(this.folder, { recursive: true, withFileTypes: true });
    return entries
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .filter((file) => file.includes(part));
  }
}

let profile: Profile;

test.beforeEach(({ baseURL, launchOptions, viewport, locale }) => {
  profile = new Profile({ ...launchOptions, baseURL, viewport, locale, reducedMotion: 'reduce' });
});

test.afterEach(async () => {
  await profile.close();
  rmSync(profile.folder, { recursive: true, force: true, maxRetries: 5 });
});

const dollars = (amount: number) => amount.toLocaleString('en-US', { style: 'currency', currency: 'USD' });

async function saveDeposit(page: Page) {
  await follow(page, '/entry/deposit');
  await field(page, 'Amount').fill('1');
  await field(page, 'Note (optional)').fill(NOTE);
  await button(page, 'Confirm').click();
  await expect(page.getByTestId('toast')).toContainText('Deposit saved');
}

test('what was called saved outlives a killed browser with a full cache, and an emptied localStorage', async () => {
  test.setTimeout(120_000 + KILLS * 30_000);
  let page = await profile.launch();
  const buys = SYMBOLS.map((symbol) => buy('2024-01-03', symbol, 1, 9));
  await seedRecords(page, { put: { transactions: [deposit('2024-01-02', 900), ...buys] } });
  await page.goto('/scenario');
  await expect.poll(() => savedReplies(page, 'history'), { timeout: 60_000 }).toHaveLength(100);
  await saveAs(page, 'Save report', 'Kept');

  for (let kill = 0; kill < KILLS; kill++) {
    await page.waitForTimeout((kill * 731) % 4000);
    await saveDeposit(page);
    await page.waitForTimeout(1000 - ((kill * 290) % 1000));
    await profile.kill();

    page = await profile.launch();
    await page.goto('/portfolio');
    await expect(heroValue(page)).toHaveText(dollars(1001 + kill));
  }

  await profile.close();
  for (const file of profile.files('Local Storage')) rmSync(file);
  page = await profile.launch();
  await page.goto('/privacy');
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await page.goto('/portfolio');
  await expect(heroValue(page)).toHaveText(dollars(1000 + KILLS));
  expect(await savedReplies(page, 'history')).toHaveLength(100);
  await follow(page, '/reports');
  await button(page, /^Kept/).click();
  await expect(button(page, 'Share PDF')).toBeVisible();
});

test('deleted data stays deleted after a kill, and is gone from the files of the second copy', async () => {
  const filesWithNote = () =>
    profile
      .files('IndexedDB')
      .filter((file) => readFileSync(file, 'latin1').replaceAll('\0', '').includes(NOTE));
  let page = await profile.launch();
  await page.goto('/portfolio');
  await saveDeposit(page);
  await expect.poll(filesWithNote).not.toEqual([]);
  await profile.close();

  page = await profile.launch();
  await page.goto('/more');
  await button(page, /Delete all data/).click();
  await button(page, 'Delete everything').click();
  await expect(page.getByTestId('toast')).toContainText('All data deleted');
  await page.waitForTimeout(1000);
  await profile.kill();
  expect(filesWithNote()).toEqual([]);

  page = await profile.launch();
  await page.goto('/portfolio');
  await expect(button(page, 'Deposit starting cash')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(NOTE);
});
