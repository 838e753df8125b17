import type { Page } from '@playwright/test';
import { button, expect, field } from './test';

const flatPrices = (price: number) => `Date,Close\n2025-01-02,${price}\n2025-01-03,${price}\n`;

/** ALFA at 100 and BRVO at 50. */
export const FLAT_MARKET = { files: { 'ALFA.csv': flatPrices(100), 'BRVO.csv': flatPrices(50) } };

export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true }).last();

export async function saveAs(page: Page, action: 'Save setup' | 'Save report', name: string) {
  await button(page, action).click();
  const sheet = page.getByRole('dialog', { name: action });
  await field(sheet, 'Name').fill(name);
  await button(sheet, /^(Save|Replace)$/).click();
  await expect(sheet).toBeHidden();
}

/** The document that Share PDF hands to the browser's print dialog. */
export async function printedDocument(page: Page) {
  await button(page, 'Share PDF').click();
  return (await page.locator('iframe[srcdoc]').getAttribute('srcdoc'))!;
}
