import { getData } from '../support/ApiSession';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { pairPrinter } from '../support/printer';
import { printQrSheet } from '../support/qrCodes';
import { createRestaurant, LONGEST_RESTAURANT_NAME } from '../support/restaurants';
import { captureScreen } from '../support/screenshots';
import { openMoreRow } from '../support/settings';
import { createEmailAddress } from '../support/signIn';

const LONGEST_DISPLAY_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg';

test('staff', async ({ managerPhone: phone, managerApi }) => {
  const body = { email: createEmailAddress(), displayName: 'Zoe', role: 'waiter' } as const;
  await getData(managerApi.client.POST('/members', { body }));
  await phone.tapControl('More');
  await captureScreen(phone.page, 'more-manager');
  await phone.tapTile('Staff');
  await captureScreen(phone.page, 'staff');
  await phone.tapTile('Leo');
  await captureScreen(phone.page, 'staff-member');
  await phone.tapControl('Dismiss');
  await phone.tapControl('Invite someone');
  await phone.getField('E-mail').fill(body.email);
  await phone.tapControl('Send invitation');
  await captureScreen(phone.page, 'staff-invite-error');
  await phone.tapControl('Dismiss');
  await phone.tapControl('Discard');
  await phone.tapTile('Zoe');
  await captureScreen(phone.page, 'staff-invitation');
  await phone.tapTile('Manager');
  await captureScreen(phone.page, 'staff-change-role');
});

test('staff with the longest name, in French', async ({ launchPhone, managerApi, waiterApi }) => {
  await getData(waiterApi.client.PATCH('/me', { body: { displayName: LONGEST_DISPLAY_NAME } }));
  const phone = await launchPhone({ session: managerApi, locale: 'fr-FR' });
  await phone.tapControl('Plus');
  await phone.tapTile('Équipe');
  await captureScreen(phone.page, 'staff-long');
  await phone.tapTile(LONGEST_DISPLAY_NAME);
  await phone.tapControl('Retirer de l’équipe');
  await captureScreen(phone.page, 'staff-remove-long');
});

test('staff without a response', async ({ managerPhone: phone }) => {
  await phone.page.route(`${API_URL}/members`, () => undefined);
  await openMoreRow(phone, 'Staff');
  await captureScreen(phone.page, 'staff-loading');
  await phone.disconnectServer();
  await phone.restartApp();
  await openMoreRow(phone, 'Staff');
  await phone
    .getText(/^Offline/)
    .last()
    .waitFor();
  await captureScreen(phone.page, 'staff-offline');
});

test('restaurant settings', async ({ managerPhone: phone }) => {
  await openMoreRow(phone, 'Restaurant and service fee');
  await captureScreen(phone.page, 'restaurant');
  await phone.tapTile('Restaurant name');
  await captureScreen(phone.page, 'restaurant-name');
  await phone.tapControl('Dismiss');
  await phone.tapTile('Service fee');
  await captureScreen(phone.page, 'restaurant-fee');
  await phone.tapControl('Dismiss');
  await phone.tapTile('Print language');
  await captureScreen(phone.page, 'restaurant-language');
  await phone.tapControl('Dismiss');
  await phone.tapTile('Currency');
  await captureScreen(phone.page, 'restaurant-currency');
  await phone.tapControl('Back');
  await phone.tapTile('Time zone');
  await phone.page.getByRole('searchbox').fill('spain');
  await captureScreen(phone.page, 'restaurant-time-zone');
  await phone.page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(phone.page, 'restaurant-time-zone-no-results');
});

test('service fee that is not saved', async ({ managerPhone: phone }) => {
  await openMoreRow(phone, 'Restaurant and service fee');
  await phone.tapTile('Service fee');
  await phone.getField('Percentage').fill('150');
  await phone.tapControl('Save');
  await captureScreen(phone.page, 'restaurant-fee-invalid');
  await phone.disconnectServer();
  await phone.tapControl('15%');
  await phone.tapControl('Save');
  await phone
    .getText(/^Offline/)
    .last()
    .waitFor();
  await captureScreen(phone.page, 'restaurant-fee-offline');
});

test('time zones that do not load', async ({ managerPhone: phone }) => {
  await phone.page.route(`${API_URL}/time-zones*`, (route) => route.fulfill({ status: 500 }));
  await openMoreRow(phone, 'Restaurant and service fee');
  await phone.tapTile('Time zone');
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone.page, 'restaurant-time-zone-error');
  await phone.page.route(`${API_URL}/time-zones*`, () => undefined);
  await phone.tapControl('Try again');
  await captureScreen(phone.page, 'restaurant-time-zone-loading');
});

test('crash screen', async ({ managerPhone: phone }) => {
  // The restaurant settings throw a TypeError when they render a null time zone.
  const json = { timeZones: [null] };
  await phone.page.route(`${API_URL}/time-zones*`, (route) => route.fulfill({ json }));
  await openMoreRow(phone, 'Restaurant and service fee');
  await phone.getControl('Restart').waitFor();
  await captureScreen(phone.page, 'crash');
  await phone.tapControl('Restart');
  await phone.getTile('T1').waitFor();
});

test('profile', async ({ waiterPhone: phone }) => {
  await phone.tapTile('T1');
  await phone.addItem('Soup');
  await phone.tapControl('Back');
  await openMoreRow(phone, 'Appearance and language');
  await captureScreen(phone.page, 'appearance');
  await phone.tapControl('Back');
  await captureScreen(phone.page, 'more-waiter');
  await phone.tapTile('Leo');
  await captureScreen(phone.page, 'profile');
  await phone.tapTile('Delete account');
  await captureScreen(phone.page, 'profile-delete');
  await phone.tapControl('Cancel');
  await phone.tapTile('Leave the restaurant');
  await captureScreen(phone.page, 'profile-leave');
  await phone.tapControl('Leave the restaurant');
  await phone.getControl('Continue').waitFor();
  await captureScreen(phone.page, 'membership-ended');
});

test('profile of the only manager', async ({ managerPhone: phone }) => {
  await openMoreRow(phone, 'Ana');
  await phone.tapControl('Edit name');
  await captureScreen(phone.page, 'profile-name');
  await phone.tapControl('Dismiss');
  await phone.tapTile('Leave the restaurant');
  await captureScreen(phone.page, 'profile-last-manager');
});

test('setup checklist', async ({ launchPhone }) => {
  const session = await createRestaurant(LONGEST_RESTAURANT_NAME, []);
  const phone = await launchPhone({ session });
  await phone.getText('No tables yet').waitFor();
  await captureScreen(phone.page, 'setup-banner');
  await getData(session.client.POST('/tables', { body: { label: 'T1' } }));
  await phone.tapControl('Open the checklist');
  await captureScreen(phone.page, 'setup');
  await phone.tapTile('Invite your staff');
  await captureScreen(phone.page, 'staff-only-member');
  await phone.restartApp();
  await openMoreRow(phone, 'Owner');
  await phone.tapTile('Delete account');
  await captureScreen(phone.page, 'profile-delete-only-member');
});

test('completed setup checklist', async ({ launchPhone }) => {
  const session = await createRestaurant('Test Bistro', ['T1']);
  const { client } = session;
  const category = await getData(client.POST('/menu/categories', { body: { name: 'Starters' } }));
  const item = { categoryId: category.id, name: 'Soup', priceCents: 1000 };
  await getData(client.POST('/menu/items', { body: item }));
  await getData(client.POST('/members', { body: { email: createEmailAddress(), role: 'waiter' } }));
  const phone = await launchPhone({ session });
  await pairPrinter(phone);
  await phone.tapControl('Open the checklist');
  await phone.tapTile('Print the QR codes');
  await printQrSheet(phone);
  await phone.tapControl('Back');
  await captureScreen(phone.page, 'setup-complete');
});
