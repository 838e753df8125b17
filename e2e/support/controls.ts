import { readFileSync } from 'node:fs';
import { button, field } from './test';

export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const choose = (scope, name) => radio(scope, name).click();
export const heroValue = (page) => page.getByTestId('hero-value').filter({ visible: true });
export const sheet = (page) => page.getByRole('dialog').last();

/** In the symbol picker, once it is open. */
export async function searchAndPick(page, symbol) {
  await field(page, 'Search by symbol or name').fill(symbol);
  await sheet(page).getByText(symbol, { exact: true }).first().click();
}

export async function typeWeights(page, weights) {
  for (const [symbol, weight] of Object.entries(weights)) {
    await button(page, 'Add asset').click();
    await searchAndPick(page, symbol);
    await field(page, `${symbol} weight`).fill(String(weight));
  }
}

export async function download(page, trigger) {
  const [file] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

/** Presses the button and gives the text of the file that it downloads. */
export async function downloadedBy(page, name) {
  return String((await download(page, button(page, name))).bytes);
}

export async function chooseFile(page, name, text, fileName = 'backup.json') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, name).click()]);
  await chooser.setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
