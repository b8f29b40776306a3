import { test } from '../support/fixtures';
import { openPrinterScreen, pairPrinter, setPrinterState } from '../support/printer';
import { captureScreen } from '../support/screenshots';

test('printer pairing', async ({ waiterPhone: phone }) => {
  await openPrinterScreen(phone);
  await captureScreen(phone.page, 'printer-scanning');
  await phone.tapControl('Pair Terrace speaker');
  await captureScreen(phone.page, 'printer-unsupported');
  await phone.tapControl('Pair Kitchen printer');
  await phone.tapControl('80 mm');
  await phone.tapControl('Print a test ticket');
  await captureScreen(phone.page, 'printer-paired');
  await setPrinterState(phone, { isOn: false });
  await phone.tapControl('Print a test ticket');
  await phone.tapControl('Pair PT-210');
  await captureScreen(phone.page, 'printer-failures');
  await phone.tapControl('Forget');
  await captureScreen(phone.page, 'printer-forget');
});

test('printer scan problems', async ({ waiterPhone: phone }) => {
  await setPrinterState(phone, { hasPermission: false, isBluetoothOn: false, isOn: false });
  await openPrinterScreen(phone);
  await captureScreen(phone.page, 'printer-permission-denied');
  await setPrinterState(phone, { hasPermission: true });
  await captureScreen(phone.page, 'printer-bluetooth-off');
  await setPrinterState(phone, { isBluetoothOn: true });
  await captureScreen(phone.page, 'printer-searching');
  await phone.getText('No printer found').waitFor();
  await captureScreen(phone.page, 'printer-nothing-found');
});

test('printer scan that cannot start', async ({ waiterPhone: phone }) => {
  await setPrinterState(phone, { scanProblem: 'locationOff' });
  await openPrinterScreen(phone);
  await captureScreen(phone.page, 'printer-location-off');
  await setPrinterState(phone, { scanProblem: 'unavailable' });
  await captureScreen(phone.page, 'printer-no-bluetooth-le');
  await setPrinterState(phone, { scanProblem: 'failed' });
  await captureScreen(phone.page, 'printer-scan-failed');
});

test('printer pairing in progress', async ({ waiterPhone: phone }) => {
  await setPrinterState(phone, { connectionDurationMs: 60_000 });
  await openPrinterScreen(phone);
  await phone.tapControl('Pair Kitchen printer');
  await captureScreen(phone.page, 'printer-pairing');
});

test('network printer', async ({ waiterPhone: phone }) => {
  await setPrinterState(phone, { isOn: false });
  await openPrinterScreen(phone);
  await phone.tapControl(/^Use a network printer/);
  await captureScreen(phone.page, 'printer-network');
  await phone.getField('IP address').fill('192.0.2');
  await phone.tapControl('Connect');
  await captureScreen(phone.page, 'printer-network-invalid');
  await phone.getField('IP address').fill('192.0.2.50');
  await phone.tapControl('Connect');
  await captureScreen(phone.page, 'printer-network-failed');
  await setPrinterState(phone, { isOn: true, printDurationMs: 60_000 });
  await phone.tapControl('Connect');
  await phone.tapControl('Print a test ticket');
  await captureScreen(phone.page, 'printer-network-printing');
});

test('test ticket in the dev panel', async ({ launchPhone, waiterApi }) => {
  const phone = await launchPhone({ session: waiterApi, hasDevPanel: true });
  await pairPrinter(phone);
  await openPrinterScreen(phone);
  await phone.tapControl('Print a test ticket');
  await phone.tapControl('Dev panel');
  await phone.getText(/^The paper width is right/).scrollIntoViewIfNeeded();
  await captureScreen(phone.page, 'printer-dev-panel');
});
