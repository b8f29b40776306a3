import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { openQrCodes, printQrSheet } from '../support/qrCodes';
import { createRestaurant, LONGEST_RESTAURANT_NAME } from '../support/restaurants';
import { captureScreen, PHONES } from '../support/screenshots';

test('QR codes', async ({ managerPhone: phone }) => {
  await openQrCodes(phone);
  await phone.getControl('Print').waitFor();
  await captureScreen(phone.page, 'qr-codes');
  const sheet = await printQrSheet(phone);
  await sheet.screenshot({ path: 'screenshots/qr-sheet.png' });
  await phone.tapControl('Replace the code of T2');
  await captureScreen(phone.page, 'qr-codes-replace');
  await phone.tapControl('Replace T2’s code');
  await captureScreen(phone.page, 'qr-codes-selected');
  await phone.disconnectServer();
  await phone.getText(/offline/i).waitFor();
  await captureScreen(phone.page, 'qr-codes-offline');
});

test('QR codes that do not load', async ({ managerPhone: phone }) => {
  await phone.page.route(`${API_URL}/tables/qr-codes`, (route) => route.fulfill({ status: 500 }));
  await openQrCodes(phone);
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone.page, 'qr-codes-error');
  await phone.page.route(`${API_URL}/tables/qr-codes`, () => undefined);
  await phone.tapControl('Try again');
  await captureScreen(phone.page, 'qr-codes-loading');
});

test('QR sheet that is not exported', async ({ managerPhone: phone }) => {
  await openQrCodes(phone);
  // The stand-in exporter fails when the browser blocks its popup.
  await phone.page.evaluate(() => {
    window.open = () => null;
  });
  // A toast can expire before all devices are captured.
  for (const device of PHONES) {
    await phone.tapControl('Share PDF');
    await captureScreen(phone.page, 'qr-codes-export-failed', [device]);
  }
});

test('QR codes without tables', async ({ launchPhone }) => {
  const phone = await launchPhone({ session: await createRestaurant('Test Bistro', []) });
  await openQrCodes(phone);
  await captureScreen(phone.page, 'qr-codes-empty');
});

test('QR codes with the longest text', async ({ launchPhone }) => {
  const session = await createRestaurant(LONGEST_RESTAURANT_NAME, ['Terrace 12', 'W'.repeat(10)]);
  const phone = await launchPhone({ session });
  await openQrCodes(phone);
  await captureScreen(phone.page, 'qr-codes-long');
  const sheet = await printQrSheet(phone);
  await sheet.screenshot({ path: 'screenshots/qr-sheet-long.png' });
});
