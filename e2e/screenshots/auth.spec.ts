import { ApiSession, getData } from '../support/ApiSession';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createRestaurant } from '../support/restaurants';
import { captureScreen } from '../support/screenshots';
import {
  createEmailAddress,
  enterMailedCode,
  fetchMailedCode,
  requestCode,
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
  await phone.getField('Restaurant name').fill('Test Bistro');
  await captureScreen(phone.page, 'create-restaurant');
  await phone.tapControl('Create restaurant');
  await phone.getText('No tables yet').waitFor();
  await captureScreen(phone.page, 'map-empty');
});

test('sign-in that fails', async ({ launchPhone }) => {
  const phone = await launchPhone();
  const email = createEmailAddress();
  await phone.getField('Your e-mail').fill('ana@');
  await phone.tapControl('Sign in');
  await captureScreen(phone.page, 'sign-in-invalid');
  await phone.page.route(`${API_URL}/auth/codes`, () => undefined);
  await phone.getField('Your e-mail').fill(email);
  await phone.tapControl('Sign in');
  await captureScreen(phone.page, 'sign-in-submitting');
  await phone.getText(/^No answer from the server/).waitFor();
  await captureScreen(phone.page, 'sign-in-timeout');
  await phone.page.unroute(`${API_URL}/auth/codes`);
  await requestCode(phone, email);
  const wrongCode = (await fetchMailedCode(email)) === '000000' ? '111111' : '000000';
  await phone.getField('6-digit code').fill(wrongCode);
  await captureScreen(phone.page, 'enter-code-wrong');
  await phone.page.route(`${API_URL}/me`, () => undefined);
  await enterMailedCode(phone, email);
  await captureScreen(phone.page, 'account-loading');
});

test('signing out', async ({ waiterPhone: phone, waiterApi }) => {
  await phone.tapControl('More');
  await phone.tapControl('Sign out');
  await captureScreen(phone.page, 'sign-out');
  await waiterApi.client.DELETE('/auth/sessions/current');
  await phone.getText('You were signed out').waitFor();
  await captureScreen(phone.page, 'sign-in-expired');
});

test('a waiter before the setup', async ({ launchPhone }) => {
  const managerApi = await createRestaurant('Test Bistro', []);
  const email = createEmailAddress();
  await getData(managerApi.client.POST('/members', { body: { email, role: 'waiter' } }));
  const phone = await launchPhone({ session: await ApiSession.signIn(email) });
  await phone.getText('No tables yet').waitFor();
  await captureScreen(phone.page, 'map-empty-waiter');
});
