import type { Phone } from '../support/Phone';
import { expect, test } from '../support/fixtures';
import { createEmailAddress, fetchMailedCode, requestCode, signIn } from '../support/signIn';

test(
  'creating a restaurant with a new account shows an empty Table Map',
  { tag: '@acceptance' },
  async ({ launchPhone }) => {
    const phone = await launchPhone();
    await signIn(phone, createEmailAddress());

    await phone.getField('Restaurant name').fill('Test Bistro');
    await phone.tapControl('Create restaurant');

    await expect(phone.getText('No tables yet')).toBeVisible();
  },
);

test.describe('an address that the server refuses', () => {
  let phone: Phone;

  test.beforeEach(async ({ launchPhone }) => {
    phone = await launchPhone();
    await phone.getField('Your e-mail').fill('ana@bistro');
    await phone.tapControl('Sign in');
  });

  test('shows a message', async () => {
    await expect(phone.getText(/^This value is not accepted/)).toBeVisible();
  });

  test('stays in its field', async () => {
    await phone.getText(/^This value is not accepted/).waitFor();

    await expect(phone.getField('Your e-mail')).toHaveValue('ana@bistro');
  });
});

test('an incorrect code shows a message', async ({ launchPhone }) => {
  const phone = await launchPhone();
  const email = createEmailAddress();
  await requestCode(phone, email);
  const incorrectCode = (await fetchMailedCode(email)) === '000000' ? '111111' : '000000';

  await phone.getField('6-digit code').fill(incorrectCode);

  await expect(phone.getText('That code is wrong or has expired.')).toBeVisible();
});

test('a revoked token returns to Sign-in', async ({ waiterPhone, waiterApi }) => {
  await waiterPhone.waitForCache();

  await waiterApi.client.DELETE('/auth/sessions/current');

  await expect(waiterPhone.getText('You were signed out')).toBeVisible();
});

test.describe('signing out', () => {
  test.beforeEach(async ({ waiterPhone }) => {
    await waiterPhone.tapControl('More');
    await waiterPhone.tapControl('Sign out');
    await waiterPhone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  });

  test('returns to Sign-in', async ({ waiterPhone }) => {
    await expect(waiterPhone.getField('Your e-mail')).toBeVisible();
  });

  test('revokes the token', async ({ waiterApi }) => {
    await expect.poll(async () => (await waiterApi.client.GET('/me')).response.status).toBe(401);
  });
});

test('the dev panel signs in with one tap', async ({ launchPhone }) => {
  const phone = await launchPhone({ hasDevPanel: true });
  await phone.tapControl('Dev panel');

  await phone.tapControl('Leo, waiter');

  await expect(phone.getTile('T1')).toBeVisible();
});
