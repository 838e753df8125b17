import type { Page } from '@playwright/test';
import { sheet } from './controls';
import { button, expect, field } from './test';

/** Opens the form of one type of entry and fills its fields by label. */
export async function startEntry(
  page: Page,
  type: string,
  fields: Record<string, string> = {},
): Promise<void> {
  await button(page, 'Add an entry').click();
  await button(sheet(page), new RegExp(`^${type}`)).click();
  for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
}

export async function saveEntry(page: Page, label = 'Save'): Promise<void> {
  await button(sheet(page), label).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function logEntry(page: Page, type: string, fields: Record<string, string>): Promise<void> {
  await startEntry(page, type, fields);
  await saveEntry(page);
}
