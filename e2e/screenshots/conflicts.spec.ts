import type { Phone } from '../support/Phone';
import { test } from '../support/fixtures';
import { pairPrinter } from '../support/printer';
import { captureScreen, LONGEST_NOTE } from '../support/screenshots';
import { closeTab, transferTab } from '../support/tabWrites';

// The open call of the demo restaurant would be the first banner.
test.beforeEach(({ managerApi }) => managerApi.attendCall('T4'));

async function disconnectOnTab(phone: Phone, tableLabel: string): Promise<void> {
  await phone.waitForCache();
  await phone.disconnectServer();
  await phone.tapTile(tableLabel);
}

test('a rejected allergy note', async ({ waiterPhone: phone, managerApi }) => {
  await disconnectOnTab(phone, 'T1');
  await phone.tapControl('Guests and allergies');
  await phone.getField('Allergies').fill(LONGEST_NOTE);
  await captureScreen(phone.page, 'longest-party-sheet');
  await phone.tapControl('Save');
  await phone.tapControl('Back');
  await closeTab(managerApi, 'T1');
  await managerApi.openTable('T1');
  await phone.reconnectServer();
  await phone.getText('T1: allergy not saved').waitFor();
  await captureScreen(phone.page, 'map-rejected-allergy');
});

test('a rejected cancellation', async ({ waiterPhone: phone, managerApi }) => {
  await disconnectOnTab(phone, 'T1');
  await phone.tapControl(/^2× Soup/);
  await phone.tapControl('Entered by mistake');
  await phone.tapControl('Cancel 1× Soup');
  await phone.tapControl('Back');
  await closeTab(managerApi, 'T1');
  await phone.reconnectServer();
  await phone.getText('Not cancelled on T1').waitFor();
  await captureScreen(phone.page, 'map-rejected-cancellation');
});

test('a rejected check', async ({ waiterPhone: phone, managerApi }) => {
  await pairPrinter(phone);
  await disconnectOnTab(phone, 'T1');
  await phone.tapControl('Print check');
  await phone.getControl('By seat').waitFor();
  await phone.tapControl('Print check');
  await phone.getText(/^Check printed at/).waitFor();
  await phone.tapControl('Back');
  await managerApi.sendRound('T1', 'Lemonade');
  await phone.reconnectServer();
  await phone.getText('T1 check is outdated').waitFor();
  await captureScreen(phone.page, 'map-rejected-check');
});

test('a transfer to a table that another waiter opens', async ({
  waiterPhone: phone,
  managerApi,
}) => {
  await phone.tapTile('T1');
  await phone.tapControl('Transfer');
  await phone.tapTile('T2');
  await managerApi.openTable('T2');
  await phone.tapControl(/^Move T1 to T2/);
  await phone.getText('Table changed, refreshed').waitFor();
  await captureScreen(phone.page, 'transfer-conflict');
});

test('a tab that another waiter changes', async ({ waiterPhone: phone, managerApi }) => {
  await phone.tapTile('T1');
  await phone.addItem('Burrata');
  await managerApi.markSoldOut('Burrata');
  await phone.getText('Sold out').waitFor();
  await captureScreen(phone.page, 'tab-draft-sold-out');
  await phone.tapControl('Send to kitchen');
  await captureScreen(phone.page, 'unavailable-lines');
  await phone.tapControl('Edit round');
  await transferTab(managerApi, 'T1', 'T2');
  await phone.getText('This tab was moved to T2').waitFor();
  await captureScreen(phone.page, 'tab-moved');
  await closeTab(managerApi, 'T2');
  await phone.tapControl('Review');
  await phone.tapTile('T7');
  await captureScreen(phone.page, 'assign-order-confirm');
  await phone.tapControl('Dismiss');
  await phone.tapControl('Cancel items');
  await captureScreen(phone.page, 'assign-order-cancel');
});
