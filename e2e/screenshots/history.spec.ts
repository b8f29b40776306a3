import { getData } from '../support/ApiSession';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createRestaurant } from '../support/restaurants';
import { captureScreen } from '../support/screenshots';
import { closeTab, transferTab } from '../support/tabWrites';

const SUMMARY_HEIGHT_PIXELS = 340;

test('history of a manager', async ({ managerPhone: phone, waiterApi }) => {
  await transferTab(waiterApi, 'T1', 'T2');
  await closeTab(waiterApi, 'T2');
  await phone.tapControl('History');
  await captureScreen(phone.page, 'history');
  await phone.tapControl('Waiters');
  await captureScreen(phone.page, 'history-by-waiter');
  await phone.tapControl('Cancellations');
  await captureScreen(phone.page, 'history-cancellations');
  await phone.tapControl('Closed tabs');
  await phone
    .getControl(/^T2 · /)
    .first()
    .click();
  await captureScreen(phone.page, 'history-tab');
});

test('history of a waiter', async ({ waiterPhone: phone, waiterApi }) => {
  await closeTab(waiterApi, 'T7');
  await phone.tapControl('History');
  await captureScreen(phone.page, 'history-of-waiter');
  await phone.tapControl(/^T7 · /);
  await captureScreen(phone.page, 'history-no-order');
});

test('history with the longest text', async ({ managerPhone: phone, managerApi }) => {
  const params = { path: { table_id: (await managerApi.fetchTable('T5')).id } };
  const label = 'Window 100';
  await getData(managerApi.client.PATCH('/tables/{table_id}', { params, body: { label } }));
  await Promise.all(Array.from({ length: 4 }, () => managerApi.sendRound(label, 'Sea bass', 99)));
  await closeTab(managerApi, label);
  await phone.tapControl('History');
  await captureScreen(phone.page, 'history-longest');
  await phone.getControl(/^Window 100 · /).hover();
  await phone.page.mouse.wheel(0, SUMMARY_HEIGHT_PIXELS);
  await captureScreen(phone.page, 'history-longest-scrolled');
});

test('a day without cancellations', async ({ launchPhone }) => {
  const session = await createRestaurant('Test Bistro', ['T1']);
  await closeTab(session, 'T1');
  const phone = await launchPhone({ session });
  await phone.tapControl('History');
  await phone.tapControl('Cancellations');
  await captureScreen(phone.page, 'history-no-cancellations');
});

test('the first load of a closed tab', async ({ waiterPhone: phone }) => {
  await phone.tapControl('History');
  await phone.page.route(`${API_URL}/tabs/*`, () => undefined);
  await phone
    .getControl(/^T8 · /)
    .first()
    .click();
  await captureScreen(phone.page, 'history-tab-loading');
  await phone.getControl('Try again').waitFor({ timeout: 60_000 });
  await captureScreen(phone.page, 'history-tab-error');
});

test('history without tabs', async ({ launchPhone }) => {
  const phone = await launchPhone({ session: await createRestaurant('Test Bistro', []) });
  await phone.tapControl('History');
  await captureScreen(phone.page, 'history-empty');
  await phone.page.route('**/history/**', () => undefined);
  await phone.tapControl('Previous day');
  await captureScreen(phone.page, 'history-loading');
  await phone.disconnectServer();
  await phone
    .getText(/^Offline/)
    .last()
    .waitFor();
  await phone.tapControl('Previous day');
  await captureScreen(phone.page, 'history-offline');
});
