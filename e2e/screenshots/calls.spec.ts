import type { Phone } from '../support/Phone';
import { callWaiter, restartWithAlertsState } from '../support/alerts';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createRestaurant, LONGEST_RESTAURANT_NAME } from '../support/restaurants';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/signIn';

/** Leaves the request without a response, so that the confirmation stays on screen. */
async function startAttending(phone: Phone, tableLabel: string): Promise<void> {
  await phone.page.route('**/attend', () => undefined);
  await phone.tapControl(`Attend ${tableLabel}`);
}

test('open calls', async ({ managerPhone: phone, managerApi, waiterApi }) => {
  for (const tableLabel of ['T9', 'T5', 'T1']) await callWaiter(managerApi, tableLabel);
  await managerApi.attendCall('T5');
  await waiterApi.attendCall('T9');
  await phone.getControl('Calls, 2 waiting').waitFor();
  await captureScreen(phone.page, 'calls-banner');
  await phone.tapTile('T1');
  await captureScreen(phone.page, 'calls-pill');
  await phone.tapControl('Add items');
  await captureScreen(phone.page, 'calls-pill-picker');
  await phone.tapControl('Back');
  await phone.tapControl('Back');
  await phone.tapControl('Calls, 2 waiting');
  await captureScreen(phone.page, 'calls');
  await waiterApi.attendCall('T4');
  await waiterApi.attendCall('T1');
  await captureScreen(phone.page, 'calls-all-attended');
});

test('a call that another waiter attends first', async ({ waiterPhone: phone, managerApi }) => {
  await phone.page.route('**/attend', async (route) => {
    await managerApi.attendCall('T4');
    await route.continue();
  });
  await phone.tapControl('Calls, 1 waiting');
  await phone.tapControl('Attend T4');
  await phone.getText('Attended in the last hour').waitFor();
  await captureScreen(phone.page, 'calls-already-attended');
});

test('the first load of the calls', async ({ launchPhone, emailDomain }) => {
  const phone = await launchPhone();
  await phone.page.route(`${API_URL}/tables`, () => undefined);
  await signIn(phone, `leo@${emailDomain}`);
  await phone.tapControl('Calls');
  await captureScreen(phone.page, 'calls-loading');
});

test('a failed load of the attended calls', async ({ waiterPhone: phone }) => {
  await phone.page.route('**/calls/attended', (route) => route.fulfill({ status: 500, json: {} }));
  await phone.tapControl('Calls, 1 waiting');
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone.page, 'calls-error');
});

test('attending', async ({ waiterPhone: phone }) => {
  await startAttending(phone, 'T4');
  await captureScreen(phone.page, 'calls-banner-attending');
  await phone.tapControl('More');
  await captureScreen(phone.page, 'calls-pill-attending');
});

test('the longest label', async ({ launchPhone }) => {
  const session = await createRestaurant(LONGEST_RESTAURANT_NAME, ['Veranda 20', 'MEZZANINE8']);
  const phone = await launchPhone({ session });
  await phone.tapControl('Calls');
  await captureScreen(phone.page, 'calls-empty');
  await callWaiter(session, 'MEZZANINE8');
  await callWaiter(session, 'Veranda 20');
  await phone.tapControl('Tables');
  await captureScreen(phone.page, 'calls-banner-long');
  await phone.tapTile('Veranda 20');
  await captureScreen(phone.page, 'calls-pill-long');
  await phone.tapControl('Back');
  await phone.tapControl('Calls, 2 waiting');
  await startAttending(phone, 'Veranda 20');
  await captureScreen(phone.page, 'calls-long');
});

test('an attended call with the longest label', async ({ launchPhone }) => {
  const tableLabels = ['T1', 'MEZZANINE8'];
  const session = await createRestaurant('Test Bistro', tableLabels);
  for (const tableLabel of tableLabels) {
    await callWaiter(session, tableLabel);
    await session.attendCall(tableLabel);
  }
  const phone = await launchPhone({ session });
  await phone.tapControl('Calls');
  await captureScreen(phone.page, 'calls-attended-long');
});

test('without the server', async ({ waiterPhone: phone }) => {
  await phone.waitForCache();
  await phone.disconnectServer();
  await phone.getText(/^Offline/).waitFor();
  await phone.tapControl('Calls, 1 waiting');
  await captureScreen(phone.page, 'calls-offline');
});

test('call alerts', async ({ waiterPhone: phone }) => {
  const statesByName = {
    'call-alerts-android': { isBatteryOptimized: true },
    'call-alerts-ios-denied': { platform: 'ios', hasPermission: false },
  } as const;
  for (const [name, state] of Object.entries(statesByName)) {
    await restartWithAlertsState(phone, state);
    await phone.tapControl('More');
    await phone.tapControl(/^Call alerts/);
    await captureScreen(phone.page, name);
    await phone.tapControl('Back');
  }
});
