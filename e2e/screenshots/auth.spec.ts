import { ApiSession, getData } from '../support/ApiSession';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createRestaurant, LONGEST_RESTAURANT_NAME } from '../support/restaurants';
import { captureScreen } from '../support/screenshots';
import {
  createEmailAddress,
  enterMailedCode,
  fetchMailedCode,
  requestCode,
  signIn,
} from '../support/signIn';

test('first run', async ({ launchPhone }) => {
  const phone = await launchPhone();
  const email = createEmailAddress();
  await phone.getControl('Sign in').waitFor();
  await captureScreen(phone.page, 'sign-in');
  await requestCode(phone, email);
  await phone.getField('6-digit code').fill('481');
  await captureScreen(phone.page, 'enter-code');
  await enterMailedCode(phone, email);
  await phone.tapControl('Create restaurant');
  await captureScreen(phone.page, 'create-restaurant-invalid');
  await phone.tapControl('Delete account');
  await captureScreen(phone.page, 'create-restaurant-delete-account');
  await phone.tapControl('Cancel');
  await phone.getField('Restaurant name').fill(LONGEST_RESTAURANT_NAME);
  await captureScreen(phone.page, 'create-restaurant-long');
  await phone.getField('Restaurant name').fill('Test Bistro');
  await captureScreen(phone.page, 'create-restaurant');
  await phone.tapControl('Create restaurant');
  await phone.getText('No tables yet').waitFor();
  await captureScreen(phone.page, 'map-empty');
});

test('e-mail that is rejected or times out', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.getField('Your e-mail').fill('ana@');
  await phone.tapControl('Sign in');
  await captureScreen(phone.page, 'sign-in-invalid');
  await phone.page.route(`${API_URL}/auth/codes`, () => undefined);
  await phone.getField('Your e-mail').fill(createEmailAddress());
  await phone.tapControl('Sign in');
  await captureScreen(phone.page, 'sign-in-submitting');
  await phone.getText(/^No answer from the server/).waitFor();
  await captureScreen(phone.page, 'sign-in-timeout');
});

test('code that is rejected or times out', async ({ launchPhone }) => {
  const phone = await launchPhone();
  const email = createEmailAddress();
  await requestCode(phone, email);
  const wrongCode = (await fetchMailedCode(email)) === '000000' ? '111111' : '000000';
  await phone.getField('6-digit code').fill(wrongCode);
  await captureScreen(phone.page, 'enter-code-wrong');
  await phone.page.route(`${API_URL}/auth/sessions`, () => undefined);
  await enterMailedCode(phone, email);
  await captureScreen(phone.page, 'enter-code-submitting');
  await phone.getText(/^No answer from the server/).waitFor();
  await captureScreen(phone.page, 'enter-code-timeout');
});

test('account that does not load', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.page.route(`${API_URL}/me`, () => undefined);
  await signIn(phone, createEmailAddress());
  await captureScreen(phone.page, 'account-loading');
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone.page, 'account-error');
});

test('signing out', async ({ waiterPhone: phone, waiterApi }) => {
  await phone.tapControl('More');
  await phone.tapControl('Sign out');
  await captureScreen(phone.page, 'sign-out');
  await waiterApi.client.DELETE('/auth/sessions/current');
  await phone.getText('You were signed out').waitFor();
  await captureScreen(phone.page, 'sign-in-expired');
});

test('signing out with a draft', async ({ waiterPhone: phone }) => {
  await phone.tapTile('T1');
  await phone.addItem('Soup');
  await phone.tapControl('Back');
  await phone.tapControl('More');
  await phone.tapControl('Sign out');
  await captureScreen(phone.page, 'sign-out-unsent');
});

test('waiter before the setup', async ({ launchPhone }) => {
  const managerApi = await createRestaurant('Test Bistro', []);
  const email = createEmailAddress();
  await getData(managerApi.client.POST('/members', { body: { email, role: 'waiter' } }));
  const phone = await launchPhone({ session: await ApiSession.signIn(email) });
  await phone.getText('No tables yet').waitFor();
  await captureScreen(phone.page, 'map-empty-waiter');
});
