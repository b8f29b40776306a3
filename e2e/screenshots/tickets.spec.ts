import { getData } from '../support/ApiSession';
import type { Phone } from '../support/Phone';
import { test } from '../support/fixtures';
import { pairPrinter, setPrinterState } from '../support/printer';
import { captureScreen } from '../support/screenshots';

// Longer than the three retries of a print job.
const PRINT_FAILURE_TIMEOUT_MS = 25_000;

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
  await phone.getControl('Reprint').waitFor({ timeout: PRINT_FAILURE_TIMEOUT_MS });
  await captureScreen(phone.page, 'tab-print-failed');
  await phone.tapControl('Back');
  await captureScreen(phone.page, 'map-print-failed');
  await phone.tapControl('Show ticket');
  await captureScreen(phone.page, 'ticket-failed');
  await phone.tapControl('Told the kitchen');
  await captureScreen(phone.page, 'ticket-dismissed');
});

test('a ticket without the Bluetooth permission', async ({ managerPhone: phone }) => {
  await pairPrinter(phone);
  await setPrinterState(phone, { hasPermission: false });
  await sendSoupToT1(phone);
  await captureScreen(phone.page, 'tab-print-permission');
  await setPrinterState(phone, { hasPermission: true });
  await phone.tapControl('Ticket of round 3: Printed');
  await captureScreen(phone.page, 'ticket-printed');
});

test('a ticket with an allergy, options and a note', async ({ managerPhone: phone }) => {
  await phone.tapTile('T5');
  await phone.tapControl('Ticket of round 2: Printed');
  await captureScreen(phone.page, 'ticket-allergy');
});

test('a cancellation slip', async ({ managerPhone: phone }) => {
  await phone.waitForCache();
  await phone.disconnectServer();
  await phone.tapTile('T1');
  await phone.tapControl(/^2× Soup/);
  await phone.tapControl('Entered by mistake');
  await phone.tapControl('Cancel 1× Soup');
  await phone.getText('CANCELLED slip did not print').waitFor();
  await captureScreen(phone.page, 'tab-cancellation-failed');
  await phone.tapControl('Show ticket');
  await captureScreen(phone.page, 'ticket-cancellation');
});

test('many failed tickets', async ({ managerPhone: phone, waiterApi }) => {
  for (const tableLabel of ['T1', 'T7']) {
    for (const itemName of ['Soup', 'Burrata', 'Sea bass'])
      await waiterApi.sendRound(tableLabel, itemName);
  }
  const { unprintedTickets } = await getData(waiterApi.client.GET('/tables'));
  for (const { id } of unprintedTickets) {
    await getData(
      waiterApi.client.PATCH('/tickets/{ticket_id}', {
        params: { path: { ticket_id: id } },
        body: { status: 'failed', failureCause: 'paperOut' },
      }),
    );
  }
  await waiterApi.attendCall('T4');
  await captureScreen(phone.page, 'map-print-failures');
  await phone.tapControl('Show tickets');
  await captureScreen(phone.page, 'print-failures');
  await phone.tapControl('Reprint all');
  await captureScreen(phone.page, 'print-failures-reprint');
  await phone.tapControl('Cancel');
  await phone.tapControl('Told the kitchen');
  await captureScreen(phone.page, 'print-failures-dismiss');
  await phone.tapControl('Clear 6 tickets');
  await captureScreen(phone.page, 'print-failures-empty');
});
