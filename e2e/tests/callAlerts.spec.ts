import {
  callWaiter,
  countSounds,
  listNotificationTitles,
  pressNewestNotification,
  restartWithAlertsState,
} from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { countRingOpacities } from '../support/tableMap';

const PUSH_TIMEOUT_MS = 10_000;

// The demo restaurant starts with an open call.
test.beforeEach(({ managerApi }) => managerApi.attendCall('T4'));

test.describe("a call from an occupied table's QR link", { tag: '@acceptance' }, () => {
  test('notifies the waiter within 10 s', async ({ scanTable, waiterPhone }) => {
    await waiterPhone.getTile('T1').waitFor();
    const guest = await scanTable('T1');

    await guest.callWaiter();

    await expect
      .poll(() => listNotificationTitles(waiterPhone), { timeout: PUSH_TIMEOUT_MS })
      .toEqual(['T1 is calling']);
  });

  test('labels the table as calling', async ({ scanTable, waiterPhone }) => {
    await waiterPhone.getTile('T1').waitFor();
    const guest = await scanTable('T1');

    await guest.callWaiter();

    await expect(waiterPhone.getTile('T1')).toHaveAccessibleName(/calling/);
  });

  test('makes the table blink', async ({ scanTable, launchPhone, waiterApi }) => {
    const phone = await launchPhone({ session: waiterApi, reducedMotion: 'no-preference' });
    const guest = await scanTable('T1');

    await guest.callWaiter();

    await expect.poll(() => countRingOpacities(phone, 'T1')).toBeGreaterThan(1);
  });

  test('shows "already called" on a second tap', async ({ scanTable }) => {
    const guest = await scanTable('T1');
    await guest.callWaiter();

    await guest.getButton('Call waiter').click();

    await expect(guest.getStatusHeading()).toHaveText('Waiter already called');
  });

  test('does not alert again on a second tap', async ({ scanTable, waiterPhone }) => {
    const guest = await scanTable('T1');
    await guest.callWaiter();
    await expect.poll(() => countSounds(waiterPhone)).toBe(1);

    await guest.repeatCall();

    expect(await countSounds(waiterPhone)).toBe(1);
  });
});

test('the banner shows the request that the guest adds', async ({ scanTable, waiterPhone }) => {
  const guest = await scanTable('T1');
  await guest.callWaiter();

  await guest.selectRequest('Water');

  await expect(waiterPhone.getText(/asks for water$/)).toBeVisible();
});

test.describe('a call while notifications are denied', () => {
  test.beforeEach(async ({ managerApi, waiterPhone }) => {
    await restartWithAlertsState(waiterPhone, { hasPermission: false });
    await callWaiter(managerApi, 'T1');
  });

  test('is counted in the badge', async ({ waiterPhone }) => {
    await expect(waiterPhone.getControl('Calls, 1 waiting')).toBeVisible();
  });

  test('shows its banner', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText('T1 is calling')).toBeVisible();
  });

  test('plays its sound', async ({ waiterPhone }) => {
    await expect.poll(() => countSounds(waiterPhone)).toBe(1);
  });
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
  await waiterPhone.disconnectServerAfterCaching();
  await callWaiter(managerApi, 'T1');

  await waiterPhone.reconnectServer();

  await expect.poll(() => listNotificationTitles(waiterPhone)).toEqual(['T1 is calling']);
});
