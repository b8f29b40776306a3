import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { createEmailAddress, enterMailedCode, requestCode } from '../support/signIn';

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
