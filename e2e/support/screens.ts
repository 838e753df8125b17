import type { Page } from '@playwright/test';
import { expect } from './test';

const RAW_ERROR = /undefined|NaN|\[object|\{\{|Error:|status code|could not be shown/;

/** Opens a link in the running app, as Back does. It takes a fifth of the time of `page.goto`. */
export async function follow(page: Page, path: string): Promise<void> {
  await page.evaluate(async (address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  }, path);
}

/** A screen has finished loading, and shows no raw error. */
export async function expectDrawn(page: Page): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect(await page.locator('body').innerText()).not.toMatch(RAW_ERROR);
}
