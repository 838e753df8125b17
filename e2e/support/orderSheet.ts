import type { Locator, Page } from '@playwright/test';
import type { Transaction } from '../../mobile/src/lib/records/transaction';
import { seedRecords } from './seed';
import { button, expect, field } from './test';

export const orderSheet = (page: Page): Locator => page.getByRole('dialog', { name: /New order|Edit trade/ });
export const priceSource = (page: Page): Locator => page.getByTestId('price-source');
export const toast = (page: Page): Locator => page.getByTestId('toast');
export const quoteButton = (page: Page): Locator => button(page, /^Use quote/);

/** A label and its value in a review. */
export const fact = (scope: Page | Locator, label: string, value: string): Locator =>
  scope.getByRole('group', { name: `${label}, ${value}` }).first();

/** Opens the sheet by its link, on a ledger of `transactions`. */
export async function openOrder(page: Page, query: string, ...transactions: Transaction[]): Promise<void> {
  await seedRecords(page, { put: { transactions } });
  await page.goto(`/order?${query}`);
  await expect(orderSheet(page)).toBeVisible();
}

export async function fillOrder(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) await field(orderSheet(page), label).fill(text);
}

export async function pickSymbol(page: Page, symbol: string): Promise<void> {
  await button(page, /^Symbol:/).click();
  const picker = page.getByRole('dialog').last();
  await picker.getByRole('textbox').fill(symbol);
  await picker.getByRole('button', { name: symbol }).first().click();
}

export async function confirmOrder(page: Page): Promise<void> {
  await button(page, 'Confirm').click();
  await expect(orderSheet(page)).toBeHidden();
}
