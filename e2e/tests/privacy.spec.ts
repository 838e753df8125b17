import { investorRecords, SCREEN_PATHS } from '../support/investor';
import { expectDrawn } from '../support/screens';
import { seedRecords } from '../support/seed';
import { expect, test } from '../support/test';

const MARKET_PARAMETERS = /^(symbols?|timeframe|leadIn|from|to|marks|q|expiry|week)$/;
/** What any browser sends by itself. The page's own address, which can hold a record's id, is not among them. */
const BROWSER_HEADERS = /^(accept(-encoding|-language)?|connection|host|if-none-match|sec-.*|user-agent)$/;

test('the app starts on every screen, and none asks another host for anything or sends an identifier', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requests = [];
  const elsewhere = [];
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => {
      elsewhere.push(route.request().url());
      return route.abort();
    },
  );
  // The page's content security policy would stop some requests before they could be seen.
  page.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && elsewhere.push(message.text()),
  );
  context.on('requestfinished', (request) => {
    const url = new URL(request.url());
    if (!url.pathname.startsWith('/v1/')) return;
    requests.push(request.allHeaders().then((headers) => ({ url, method: request.method(), headers })));
  });

  await seedRecords(page, await investorRecords({}));
  for (const link of SCREEN_PATHS) {
    await page.goto(link, { waitUntil: 'networkidle' });
    await expectDrawn(page);
    for (const tab of await page
      .getByRole('radio', { name: /^(News|Fundamentals|Analysts|Options)$/ })
      .all()) {
      await tab.click();
    }
    await Promise.all(requests);
  }

  expect(elsewhere).toEqual([]);
  expect(await context.cookies()).toEqual([]);
  expect(requests.length).toBeGreaterThan(30);
  for (const { url, method, headers } of await Promise.all(requests)) {
    const parameters = [...url.searchParams.keys()].filter((name) => !MARKET_PARAMETERS.test(name));
    const extraHeaders = Object.keys(headers).filter((name) => !BROWSER_HEADERS.test(name));
    expect({ url: url.href, method, parameters, extraHeaders }).toEqual({
      url: url.href,
      method: 'GET',
      parameters: [],
      extraHeaders: [],
    });
  }
});
