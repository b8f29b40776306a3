import { randomUUID } from 'node:crypto';
import { getData } from '../support/ApiSession';
import { test } from '../support/fixtures';
import { pairPrinter } from '../support/printer';
import { captureScreen, LONGEST_NOTE } from '../support/screenshots';

test('check', async ({ waiterPhone: phone }) => {
  await pairPrinter(phone);
  await phone.tapTile('T1');
  await phone.tapControl('Print check');
  await captureScreen(phone.page, 'check');
  await phone.tapControl('By seat');
  await captureScreen(phone.page, 'check-by-seat');
  const popupEvent = phone.page.waitForEvent('popup');
  await phone.tapControl('Share as PDF');
  await captureScreen(await popupEvent, 'check-pdf');
  await phone.tapControl('Print check');
  await phone.getText(/^Check printed at/).waitFor();
  await captureScreen(phone.page, 'tab-check-printed');
  await phone.tapControl('Close tab');
  await captureScreen(phone.page, 'close');
  await phone.page.route('**/close', () => undefined);
  await phone.tapControl(/^Close T1/);
  await captureScreen(phone.page, 'close-submitting');
});

test('check without a service fee', async ({ waiterPhone: phone, managerApi }) => {
  const { restaurant } = await getData(managerApi.client.GET('/me'));
  if (!restaurant) throw new Error('the session has no restaurant');
  const params = { path: { restaurant_id: restaurant.id } };
  const body = { serviceFeePct: 0 };
  await getData(managerApi.client.PATCH('/restaurants/{restaurant_id}', { params, body }));
  await phone.tapTile('T1');
  await phone.tapControl('Print check');
  await captureScreen(phone.page, 'check-no-fee');
});

test('transfer', async ({ waiterPhone: phone }) => {
  await phone.tapTile('T1');
  await phone.tapControl('Transfer');
  await captureScreen(phone.page, 'transfer');
  await phone.tapTile('T2');
  await captureScreen(phone.page, 'transfer-move');
  await phone.tapControl('Cancel');
  await phone.tapTile('T5');
  await captureScreen(phone.page, 'transfer-merge');
  await phone.tapControl('Move some items');
  await captureScreen(phone.page, 'transfer-lines-unselected');
  await phone.tapControl(/^3× House red/);
  await phone.tapControl('Decrease House red');
  await phone.tapControl(/^1× Burrata/);
  await captureScreen(phone.page, 'transfer-lines');
  await phone.tapControl('Move 3 items to T5');
  await phone.getText('Transfer T1').waitFor({ state: 'hidden' });
  await phone.tapTile('T5');
  await captureScreen(phone.page, 'tab-transfer-log');
});

test('a transfer without a response', async ({ waiterPhone: phone }) => {
  await phone.page.route('**/transfer', () => undefined);
  await phone.tapTile('T1');
  await phone.tapControl('Transfer');
  await phone.tapTile('T5');
  await phone.tapControl(/^Merge T1 into T5/);
  await captureScreen(phone.page, 'transfer-submitting');
  await phone.getText(/^No answer from the server/).waitFor();
  await captureScreen(phone.page, 'transfer-error');
});

test('a check while offline', async ({ waiterPhone: phone }) => {
  await phone.waitForCache();
  await phone.disconnectServer();
  await phone.tapTile('T1');
  await phone.tapControl('Print check');
  await phone
    .getText(/^Offline\. /)
    .last()
    .waitFor();
  await captureScreen(phone.page, 'check-offline');
});

test('closing a tab with a draft', async ({ waiterPhone: phone }) => {
  await phone.tapTile('T7');
  await phone.tapControl('Close tab');
  await captureScreen(phone.page, 'close-no-order');
  await phone.tapControl('Cancel');
  await phone.tapTile('Lemonade');
  await phone.tapControl('Print check');
  await captureScreen(phone.page, 'unsent-draft');
  await phone.tapControl('Discard');
  await captureScreen(phone.page, 'check-empty');
  await phone.tapControl('Back');
  await phone.addItem('Burrata');
  await phone.tapControl('Close tab');
  await phone.tapControl('Send and continue');
  await captureScreen(phone.page, 'close-warnings');
  await phone.disconnectServer();
  await phone.tapControl(/^Close T7/);
  await captureScreen(phone.page, 'close-error');
  await phone.tapControl('Cancel');
  await phone.tapControl('Transfer');
  await captureScreen(phone.page, 'transfer-offline');
});

test('longest text in French', async ({ launchPhone, managerApi: api }) => {
  const label = 'WINDOW-W10';
  await getData(api.client.POST('/tables', { body: { label } }));
  await api.openTable(label, 30);
  const params = { path: { tab_id: (await api.fetchTab(label)).id } };
  const customItem = {
    name: 'Slow-roasted lamb shoulder with rosemary and pommes Dauphine',
    priceCents: 561_167,
  };
  const lines = [{ id: randomUUID(), customItem, qty: 2, note: LONGEST_NOTE }];
  await getData(
    api.client.POST('/tabs/{tab_id}/rounds', { params, body: { id: randomUUID(), lines } }),
  );

  const phone = await launchPhone({ session: api, locale: 'fr-FR' });
  await phone.tapControl(/liste/);
  await phone.tapTile(label);
  await captureScreen(phone.page, 'fr-longest-tab');
  await phone.tapControl('Addition');
  await captureScreen(phone.page, 'fr-longest-check');
  await phone.tapControl('Retour');
  await phone.tapControl('Transférer');
  await phone.tapTile('T5');
  await captureScreen(phone.page, 'fr-longest-transfer-merge');
  await phone.tapControl('Déplacer des articles');
  await captureScreen(phone.page, 'fr-longest-transfer-lines-unselected');
  await phone.tapControl(/^2× Slow/);
  await captureScreen(phone.page, 'fr-longest-transfer-lines');
});
