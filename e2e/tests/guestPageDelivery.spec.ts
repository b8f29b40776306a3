import type { Page } from '@playwright/test';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createRestaurant } from '../support/restaurants';

const CALL_LABELS_BY_LOCALE = {
  'en-GB': 'Call waiter',
  'es-MX': 'Llamar al camarero',
  'fr-CA': 'Appeler un serveur',
  'pt-BR': 'Chamar garçom',
  'de-DE': 'Bedienung rufen',
  'it-IT': 'Chiama il cameriere',
  'nl-BE': 'Roep de bediening',
  'ja-JP': '店員を呼ぶ',
  'zh-CN': '呼叫服务员',
  'ar-EG': 'استدعاء النادل',
  'ko-KR': 'Call waiter',
};

/** Returns the document's request and every later one. `transferSize` includes the headers. */
async function listTransfers(page: Page): Promise<{ name: string; transferSize: number }[]> {
  await page.getByRole('button').waitFor();
  return page.evaluate(async () => {
    await document.fonts.ready;
    return performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .map(({ name, transferSize }) => ({ name, transferSize }));
  });
}

function getContentWidth(page: Page): Promise<number> {
  return page.evaluate(() => document.documentElement.scrollWidth);
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [locale, callLabel] of Object.entries(CALL_LABELS_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`labels the button "${callLabel}"`, async ({ scanTable }) => {
      const guest = await scanTable('T1');

      await expect(guest.getButton(callLabel)).toBeVisible();
    });

    test('fits the confirmation within 320 px', async ({ scanTable, page }) => {
      await scanTable('T1');

      await page.getByRole('button').click();

      await expect(page.getByRole('timer')).toBeVisible();
      expect(await getContentWidth(page)).toBe(320);
    });
  });
}

test.describe('Arabic', () => {
  test.use({ locale: 'ar' });

  test('runs from right to left', async ({ scanTable, page }) => {
    await scanTable('T1');

    await expect(page.locator('main:lang(ar)')).toHaveCSS('direction', 'rtl');
  });
});

test('fits the longest name and label within 320 px', async ({ page }) => {
  const session = await createRestaurant('W'.repeat(60), ['W'.repeat(10)]);

  await page.goto(await session.fetchCallUrl('W'.repeat(10)));

  await expect(page.getByRole('button')).toBeVisible();
  expect(await getContentWidth(page)).toBe(320);
});

test("shows markup in the restaurant's name as text", async ({ page }) => {
  const session = await createRestaurant('<i>Tom</i> &amp; Jerry', ['T1']);

  await page.goto(await session.fetchCallUrl('T1'));

  await expect(page.getByRole('heading')).toHaveText('<i>Tom</i> &amp; Jerry');
});

test("shows markup in the table's label as text", async ({ page }) => {
  const session = await createRestaurant('Test Bistro', ['<b>1</b>']);

  await page.goto(await session.fetchCallUrl('<b>1</b>'));

  await expect(page.getByText('<b>1</b>')).toBeVisible();
});

test('transfers under 50 KB with its font', async ({ scanTable, page }) => {
  await scanTable('T1');

  const transfers = await listTransfers(page);

  expect(transfers.map(({ name }) => name)).toContainEqual(expect.stringContaining('.woff2'));
  expect(transfers.reduce((sum, { transferSize }) => sum + transferSize, 0)).toBeLessThan(50_000);
});

test('makes no third-party request', async ({ scanTable, page }) => {
  await scanTable('T1');

  const origins = (await listTransfers(page)).map(({ name }) => new URL(name).origin);

  expect(new Set(origins)).toEqual(new Set([API_URL]));
});

test('stores nothing in the browser', async ({ scanTable, context }) => {
  const guest = await scanTable('T1');

  await guest.callWaiter();

  expect(await context.storageState()).toEqual({ cookies: [], origins: [] });
});

test('has a strict Content-Security-Policy', async ({ request, managerApi }) => {
  const response = await request.get(await managerApi.fetchCallUrl('T1'));

  const policy = response.headers()['content-security-policy'];
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toContain('unsafe');
});

test('sends no referrer with a call', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');

  const [request] = await Promise.all([page.waitForRequest('**/public/call'), guest.callWaiter()]);

  expect(await request.headerValue('referer')).toBeNull();
});
