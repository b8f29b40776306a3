import { expect, test } from '../support/fixtures';
import {
  openPrinterScreen,
  pairPrinter,
  readPrintedTickets,
  setPrinterState,
} from '../support/printer';

test('a newly paired printer prints a test ticket at the selected width', async ({
  waiterPhone: phone,
}) => {
  await openPrinterScreen(phone);

  await phone.tapControl('Pair Kitchen printer');
  await phone.tapControl('80 mm');
  await phone.tapControl('Print a test ticket');

  await expect
    .poll(() => readPrintedTickets(phone))
    .toEqual([expect.stringContaining('Paper width 80 mm')]);
});

test('a network printer stays paired after a restart', async ({ waiterPhone: phone }) => {
  await openPrinterScreen(phone);
  await phone.tapControl(/^Use a network printer/);
  await phone.getField('IP address').fill('192.0.2.50');
  await phone.tapControl('Connect');
  await phone.getText('Paired').waitFor();

  await phone.restartApp();
  await phone.tapControl('More');

  await expect(phone.getText('192.0.2.50 · paired')).toBeVisible();
});

test('the scan finds printers once the permission is granted', async ({ waiterPhone: phone }) => {
  await setPrinterState(phone, { hasPermission: false });
  await openPrinterScreen(phone);

  await phone.tapControl('Open settings');

  await expect(phone.getControl('Pair Kitchen printer')).toBeVisible();
});

test('the dev panel switches the printer off', async ({ launchPhone, waiterApi }) => {
  const phone = await launchPhone({ session: waiterApi, hasDevPanel: true });
  await pairPrinter(phone);
  await openPrinterScreen(phone);

  await phone.tapControl('Dev panel');
  await phone.tapControl('Printer is on');
  await phone.tapControl('Dismiss');
  await phone.tapControl('Print a test ticket');

  await expect(phone.getText('The test did not print')).toBeVisible();
});
