import { expect, test } from '../support/fixtures';
import { createEmailAddress, fetchMailedCode, requestCode, signIn } from '../support/signIn';

test('a new account creates a restaurant and sees an empty Table Map', async ({ launchPhone }) => {
  const phone = await launchPhone();
  await signIn(phone, createEmailAddress());

  await phone.getField('Restaurant name').fill('Test Bistro');
  await phone.tapControl('Create restaurant');

  await expect(phone.getText('No tables yet')).toBeVisible();
});

test('an address that the server refuses stays in its field with a message', async ({
  launchPhone,
}) => {
  const phone = await launchPhone();

  await phone.getField('Your e-mail').fill('ana@bistro');
  await phone.tapControl('Sign in');

  await expect(phone.getText(/^This value is not accepted/)).toBeVisible();
  await expect(phone.getField('Your e-mail')).toHaveValue('ana@bistro');
});

test('a wrong code shows a message', async ({ launchPhone }) => {
  const phone = await launchPhone();
  const email = createEmailAddress();
  await requestCode(phone, email);
  const wrongCode = (await fetchMailedCode(email)) === '000000' ? '111111' : '000000';

  await phone.getField('6-digit code').fill(wrongCode);

  await expect(phone.getText('That code is wrong or has expired.')).toBeVisible();
});

test('a revoked token returns to Sign-in', async ({ waiterPhone, waiterApi }) => {
  await waiterPhone.waitForCache();

  await waiterApi.client.DELETE('/auth/sessions/current');

  await expect(waiterPhone.getText('You were signed out')).toBeVisible();
});

test('signing out revokes the token', async ({ waiterPhone, waiterApi }) => {
  await waiterPhone.tapControl('More');
  await waiterPhone.tapControl('Sign out');

  await waiterPhone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(waiterPhone.getField('Your e-mail')).toBeVisible();
  expect((await waiterApi.client.GET('/me')).response.status).toBe(401);
});

test('the dev panel signs in with one tap', async ({ launchPhone }) => {
  const phone = await launchPhone({ hasDevPanel: true });
  await phone.tapControl('Dev panel');

  await phone.tapControl('Leo, waiter');

  await expect(phone.getTile('T1')).toBeVisible();
});
