import { getData } from '../support/ApiSession';
import type { Phone } from '../support/Phone';
import { test } from '../support/fixtures';
import { pairPrinter, setPrinterState } from '../support/printer';
import { captureScreen } from '../support/screenshots';

async function sendSoupToT1(phone: Phone): Promise<void> {
  await phone.tapTile('T1');
  await phone.addItem('Soup');
  await phone.tapControl('Send to kitchen');
}

test('a ticket that fails offline', async ({ managerPhone: phone }) => {
  await pairPrinter(phone);
  await setPrinterState(phone, { isOn: false });
  await phone.waitForCache();
  await phone.disconnectServer();
  await sendSoupToT1(phone);
  await captureScreen(phone.page, 'tab-print-pending');
  await phone.getControl('Reprint').waitFor({ timeout: 25_000 });
  await captureScreen(phone.page, 'tab-print-failed');
  await phone.tapControl('Back');
  await captureScreen(phone.page, 'map-print-failed');
  await phone.tapControl('Show ticket');
  await captureScreen(phone.page, 'ticket-failed');
  await phone.tapControl('Told the kitchen');
  await captureScreen(phone.page, 'ticket-dismissed');
});

test('permission denied', async ({ managerPhone: phone }) => {
  await pairPrinter(phone);
  await setPrinterState(phone, { hasPermission: false });
  await sendSoupToT1(phone);
  await captureScreen(phone.page, 'tab-print-permission');
  await setPrinterState(phone, { hasPermission: true });
  await phone.tapControl('Ticket of round 3: Printed');
  await captureScreen(phone.page, 'ticket-printed');
});

test('offline without a printer', async ({ managerPhone: phone }) => {
  await phone.waitForCache();
  await phone.disconnectServer();
  await sendSoupToT1(phone);
  await captureScreen(phone.page, 'tab-offline-no-printer');
});

test('many failed tickets', async ({ managerPhone: phone, waiterApi }) => {
  for (const tableLabel of ['T1', 'T7']) {
    for (const itemName of ['Soup', 'Burrata', 'Sea bass'])
      await waiterApi.sendRound(tableLabel, itemName);
  }
  for (const { id } of (await getData(waiterApi.client.GET('/tables'))).unprintedTickets) {
    await waiterApi.client.PATCH('/tickets/{ticket_id}', {
      params: { path: { ticket_id: id } },
      body: { status: 'failed', failureCause: 'paperOut' },
    });
  }
  await waiterApi.attendCall('T4');
  await captureScreen(phone.page, 'map-print-failures');
  await phone.tapControl('Show tickets');
  await captureScreen(phone.page, 'print-failures');
  await phone.tapControl('Told the kitchen');
  await captureScreen(phone.page, 'print-failures-dismiss');
  await phone.tapControl('Clear 6 tickets');
  await captureScreen(phone.page, 'print-failures-empty');
});
