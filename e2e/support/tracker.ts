import type { Page } from '@playwright/test';
import { button, expect, field } from './test';

export const sheet = (page: Page) => page.getByRole('dialog').last();
export const view = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

export async function pickSymbol(page: Page, symbol: string): Promise<void> {
  await field(page, 'Search by symbol or name').fill(symbol);
  await button(sheet(page), new RegExp(`^${symbol}`)).click();
}

export async function typeWeights(page: Page, weights: Record<string, string>): Promise<void> {
  for (const [symbol, weight] of Object.entries(weights)) {
    await button(page, 'Add asset').click();
    await pickSymbol(page, symbol);
    await field(page, `${symbol} weight`).fill(weight);
  }
}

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
