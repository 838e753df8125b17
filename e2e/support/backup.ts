import type { Page } from '@playwright/test';
import { downloadedBy } from './controls';

/** The records that a fresh load of the app finds stored, as its backup holds it. */
export async function storedRecords(page: Page) {
  await page.goto('/backup');
  const { createdAt, preferences, ...contents } = JSON.parse(await downloadedBy(page, 'Back up now'));
  return contents;
}
