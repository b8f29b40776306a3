import type { Page } from '@playwright/test';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createRestaurant, LONGEST_RESTAURANT_NAME } from '../support/restaurants';

// The page has one color scheme. The smaller size is the narrowest phone that it supports.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

async function captureState(page: Page, name: string, visibleText: string): Promise<void> {
  await page.getByText(visibleText).waitFor();
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    const path = `screenshots/guest-${name}.${viewport.width}.png`;
    await page.screenshot({ path, animations: 'disabled' });
  }
}

test('a call', async ({ scanTable, page, waiterApi }) => {
  const guest = await scanTable('T1');
  await captureState(page, 'ready', 'Call waiter');
  await guest.callWaiter();
  await guest.selectRequest('The check');
  await captureState(page, 'called', 'A waiter is on the way');
  await guest.repeatCall();
  await captureState(page, 'already-called', 'already called');
  await waiterApi.attendCall('T1');
  await page.goto('about:blank');
  await scanTable('T1');
  await captureState(page, 'attended', 'Your call was answered');
});

test('no call possible', async ({ scanTable, page }) => {
  await scanTable('T2');
  await captureState(page, 'not-open', 'This table is not open');
  await page.goto(`${API_URL}/call/unknown`);
  await captureState(page, 'unknown-code', 'This code is not in use');
});

test('a slow or lost connection', async ({ scanTable, page }) => {
  const guest = await scanTable('T1');
  await guest.getButton('Call waiter').waitFor();
  await guest.disconnectApi();
  await captureState(page, 'offline', 'No connection');
  await guest.getButton('Call waiter').click();
  await captureState(page, 'call-failed', 'Try again');
  await guest.reconnectApi();
  await page.reload();
  await guest.getButton('Call waiter').waitFor();
  await guest.stallApi();
  await guest.getButton('Call waiter').click();
  await captureState(page, 'sending', 'Calling…');
  await page.reload();
  await captureState(page, 'loading', 'Loading…');
});

test('the longest name', async ({ page }) => {
  const session = await createRestaurant(LONGEST_RESTAURANT_NAME, ['Terrace 12']);
  await page.goto(await session.fetchCallUrl('Terrace 12'));
  await captureState(page, 'long-name', 'Call waiter');
});

for (const locale of ['ar', 'de', 'ja', 'nl']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a call', async ({ scanTable, page }) => {
      await scanTable('T1');
      await page.getByRole('button').click();
      await page.getByRole('timer').waitFor();
      await captureState(page, `called-${locale}`, 'Test Bistro');
    });
  });
}
