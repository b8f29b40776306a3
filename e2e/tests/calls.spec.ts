import { callWaiter, listNotificationTitles } from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { countRingOpacities } from '../support/tableMap';

// The demo restaurant starts with an open call on T4.

const TAPS_BY_SCREEN = {
  'the Table Map': [],
  'Tab Detail': [/^T1, /],
  'the Menu Picker': [/^T1, /, 'Add items'],
  Calls: ['Calls, 1 waiting'],
  History: ['History'],
  'Call alerts': ['More', /^Call alerts/],
};

for (const [screenName, controlNames] of Object.entries(TAPS_BY_SCREEN)) {
  test(`attending a call from ${screenName} takes 1 tap`, async ({ waiterPhone, waiterApi }) => {
    for (const controlName of controlNames) await waiterPhone.tapControl(controlName);

    await waiterPhone.tapControl('Attend T4');

    await expect.poll(() => waiterApi.fetchTable('T4')).toMatchObject({ openCall: null });
  });
}

test.describe('when a colleague attends the call', () => {
  test.beforeEach(async ({ managerPhone, waiterPhone }) => {
    await managerPhone.tapControl('Calls, 1 waiting');
    await expect.poll(() => listNotificationTitles(managerPhone)).toEqual(['T4 is calling']);
    await waiterPhone.tapControl('Attend T4');
  });

  test('Calls is empty', async ({ managerPhone }) => {
    await expect(managerPhone.getText('No one is waiting')).toBeVisible();
  });

  test('Calls names the colleague', async ({ managerPhone }) => {
    await expect(managerPhone.getText('Leo')).toBeVisible();
  });

  test('its notification is removed', async ({ managerPhone }) => {
    await expect.poll(() => listNotificationTitles(managerPhone)).toEqual([]);
  });
});

test('the second of two waiters is told who took the call', async ({ managerPhone, waiterApi }) => {
  await managerPhone.page.route('**/attend', async (route) => {
    await waiterApi.attendCall('T4');
    await route.continue();
  });

  await managerPhone.tapControl('Attend T4');

  await expect(managerPhone.getText('Leo already took T4')).toBeVisible();
});

test('a double tap attends only the oldest call', async ({ managerApi, waiterPhone }) => {
  await callWaiter(managerApi, 'T1');

  await waiterPhone.getControl('Attend T4').dblclick({ delay: 100 });

  await expect(waiterPhone.getControl('Attend T1')).toBeVisible();
  expect((await managerApi.fetchTable('T1')).openCall).not.toBeNull();
});

test('a calling table has a steady ring with reduced motion', async ({
  launchPhone,
  waiterApi,
}) => {
  const phone = await launchPhone({ session: waiterApi, reducedMotion: 'reduce' });

  expect(await countRingOpacities(phone, 'T4')).toBe(1);
});

test('the call banner shifts no table', async ({ waiterPhone, managerApi }) => {
  await waiterPhone.getControl('Attend T4').waitFor();
  const frameWithBanner = await waiterPhone.getTile('T10').boundingBox();

  await managerApi.attendCall('T4');
  await waiterPhone.getControl('Attend T4').waitFor({ state: 'hidden' });

  expect(await waiterPhone.getTile('T10').boundingBox()).toEqual(frameWithBanner);
});
