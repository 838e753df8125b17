import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deposit } from '../../mobile/src/lib/ledger/testing/build';
import { heroValue } from '../support/controls';
import { seedRecords } from '../support/seed';
import { startServer } from '../support/server';
import { button, expect, test } from '../support/test';

test.use({ serviceWorkers: 'allow' });

const keptOnDevice = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const runningScript = (page) => page.locator('script[src]').first().getAttribute('src');
const savedPage = (page) => page.evaluate(async () => (await fetch('/index.html')).text());
const comeBack = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Does to the build in `folder` what a change to the source would: its script gets another name. */
function release(folder, hash) {
  const read = (name) => readFileSync(path.join(folder, name), 'utf8');
  const script = /src="([^"]+)"/.exec(read('index.html'))[1];
  const renamed = script.replace(/\w{32}/, hash.repeat(32));
  renameSync(path.join(folder, script), path.join(folder, renamed));
  for (const name of ['index.html', 'sw.js']) {
    const text = read(name)
      .replace(script, renamed)
      .replace(/(index\.html",revision:")\w+/, `$1${hash}`);
    for (const copy of ['.br', '.gz']) rmSync(path.join(folder, name + copy), { force: true });
    writeFileSync(path.join(folder, name), text);
  }
  return renamed;
}

test('the app picks up a new build, and opens on any screen once its server has gone', async ({
  page,
}, testInfo) => {
  const folder = testInfo.outputPath('web');
  cpSync('dist/web', folder, { recursive: true, preserveTimestamps: true });
  const server = await startServer(['--web', folder]);
  try {
    await seedRecords(page, { put: { transactions: [deposit('2024-01-02', 125)] } });
    await page.goto(server.url);
    await keptOnDevice(page);
    await expect(page.getByText(/new version/)).toBeHidden();

    const second = release(folder, 'a');
    await page.reload();
    expect(await runningScript(page)).toBe(second);
    await expect(async () => {
      await comeBack(page);
      expect(await savedPage(page)).toContain(second);
    }).toPass();
    expect(await button(page, 'Reload').count(), 'the older saved build is no news').toBe(0);

    const third = release(folder, 'b');
    await expect(async () => {
      await comeBack(page);
      await expect(button(page, 'Reload')).toBeVisible({ timeout: 2000 });
    }).toPass();
    await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
    expect(await runningScript(page)).toBe(third);

    server.stop();
    await expect.poll(() => fetch(server.url).catch(() => 'gone')).toBe('gone');
    await page.goto(`${server.url}/learn/macd`);
    await expect(page.getByRole('heading', { name: /MACD/ }).first()).toBeVisible();
    expect(await runningScript(page)).toBe(third);
    await page.goto(server.url);
    await expect(heroValue(page)).toHaveText('$125.00');
  } finally {
    server.stop();
  }
});

test('it can be installed, names its address, and leaves the market API to the network', async ({
  page,
  context,
  baseURL,
}) => {
  await page.goto('/');
  await expect(page.getByText(`keeps your records for ${baseURL} alone`)).toBeVisible();
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display, icons.map(({ sizes }) => sizes)]).toEqual([
    [],
    'standalone',
    ['192x192', '512x512'],
  ]);
  for (const { src } of icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');

  await keptOnDevice(page);
  await page.goto('/stock/ORCH.ZZ');
  await expect(page.getByRole('img', { name: /ORCH.ZZ over/ })).toBeVisible();
  const kept = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });
  expect(kept.join()).not.toMatch(/ORCH|\/v1\//);

  await page.route('**/v1/**', (route) => route.fulfill({ status: 429 }));
  await page.reload();
  await expect(page.getByTestId('market-banner').first()).toContainText('too many requests');
  await page.unroute('**/v1/**');
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByTestId('market-banner').first()).toContainText(/offline|cannot be reached/);

  await context.setOffline(false);
  await page.goto('/privacy');
  await expect(page.locator('script')).toHaveCount(0);
});
