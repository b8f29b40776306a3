import {
  callWaiter,
  countSounds,
  listNotificationTitles,
  pressNewestNotification,
  restartWithAlertsState,
} from '../support/alerts';
import { expect, test } from '../support/fixtures';

const PUSH_TIMEOUT_MS = 10_000;

// The demo restaurant starts with an open call.
test.beforeEach(({ managerApi }) => managerApi.attendCall('T4'));

test('a call alerts the waiter within 10 s and marks the table', async ({
  scanTable,
  waiterPhone,
}) => {
  await waiterPhone.getTile('T1').waitFor();
  const guestPage = await scanTable('T1');

  await guestPage.callWaiter();

  await expect
    .poll(() => listNotificationTitles(waiterPhone), { timeout: PUSH_TIMEOUT_MS })
    .toEqual(['T1 is calling']);
  await expect(waiterPhone.getTile('T1')).toHaveAccessibleName(/calling/);
});

test('a second tap shows "already called" and does not alert again', async ({
  scanTable,
  waiterPhone,
}) => {
  const guestPage = await scanTable('T1');
  await guestPage.callWaiter();
  await expect.poll(() => countSounds(waiterPhone)).toBe(1);

  await guestPage.repeatCall();

  await expect(guestPage.getStatusHeading()).toContainText('already called');
  expect(await countSounds(waiterPhone)).toBe(1);
});

test('the banner shows the request that the guest adds', async ({ scanTable, waiterPhone }) => {
  const guestPage = await scanTable('T1');
  await guestPage.callWaiter();

  await guestPage.selectRequest('Water');

  await expect(waiterPhone.getText(/asks for water$/)).toBeVisible();
});

test('with notifications denied, a call has its badge, banner and sound', async ({
  managerApi,
  waiterPhone,
}) => {
  await restartWithAlertsState(waiterPhone, { hasPermission: false });

  await callWaiter(managerApi, 'T1');

  await expect(waiterPhone.getControl('Calls, 1 waiting')).toBeVisible();
  await expect(waiterPhone.getText('T1 is calling')).toBeVisible();
  await expect.poll(() => countSounds(waiterPhone)).toBe(1);
});

test('a notification opens Calls from the Menu Picker', async ({ managerApi, waiterPhone }) => {
  await waiterPhone.tapTile('T5');
  await waiterPhone.tapControl('Add items');
  await callWaiter(managerApi, 'T1');
  await waiterPhone.getControl('Attend T1').waitFor();

  await pressNewestNotification(waiterPhone);

  await expect(waiterPhone.getControl(/^T1 is calling, /)).toBeVisible();
});

test('a notification opens Calls from a cold start', async ({ managerApi, waiterPhone }) => {
  await callWaiter(managerApi, 'T1');
  await waiterPhone.getControl('Attend T1').waitFor();

  await restartWithAlertsState(waiterPhone, { wasAppLaunchedByPress: true });

  await expect(waiterPhone.getControl(/^T1 is calling, /)).toBeVisible();
});

test('a call made during an outage alerts after it', async ({ managerApi, waiterPhone }) => {
  await waiterPhone.waitForCache();
  await waiterPhone.disconnectServer();
  await callWaiter(managerApi, 'T1');

  await waiterPhone.reconnectServer();

  await expect.poll(() => listNotificationTitles(waiterPhone)).toEqual(['T1 is calling']);
});
