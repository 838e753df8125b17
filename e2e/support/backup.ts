import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { button } from './test';

/** Presses the button and gives the text of the file that it downloads. */
export async function downloadedBy(page: Page, name: string | RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await download).path(), 'utf8');
}

export async function chooseFile(page: Page, name: string | RegExp, text: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (
    await chooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Everything that a fresh load of the app finds stored, as its backup holds it. */
export async function storedRecords(page: Page) {
  await page.goto('/backup');
  const { createdAt, ...contents } = JSON.parse(await downloadedBy(page, 'Back up now'));
  return contents;
}
