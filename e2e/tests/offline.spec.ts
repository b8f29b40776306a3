import type { Phone } from '../support/Phone';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';

const ROUNDS_URL = '**/rounds';

async function sendSoup(phone: Phone): Promise<void> {
  await phone.tapTile('Soup');
  await phone.tapControl('Send to kitchen');
}

test.describe('while online', () => {
  test.beforeEach(({ waiterPhone }) => waiterPhone.tapTile('T7'));

  test('five fast taps on Send make one round', async ({ waiterPhone, waiterApi }) => {
    await waiterPhone.tapTile('Soup');

    await waiterPhone.getControl('Send to kitchen').evaluate((button: HTMLElement) => {
      for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) button.click();
    });

    await waiterPhone.waitForSync();
    expect(await waiterApi.fetchSentLines('T7')).toEqual(['1× Soup']);
  });

  test('a round whose response is lost is stored once', async ({ waiterPhone, waiterApi }) => {
    await waiterPhone.page.route(ROUNDS_URL, (route) => route.fetch().then(() => route.abort()), {
      times: 2,
    });

    await sendSoup(waiterPhone);

    await waiterPhone.waitForSync();
    expect(await waiterApi.fetchSentLines('T7')).toEqual(['1× Soup']);
  });

  test('a round arrives once when the app is killed right after Send', async ({
    waiterPhone,
    waiterApi,
  }) => {
    await waiterPhone.page.route(ROUNDS_URL, (route) => route.abort());
    await sendSoup(waiterPhone);

    await waiterPhone.restartApp();
    await waiterPhone.page.unroute(ROUNDS_URL);

    await waiterPhone.waitForSync();
    expect(await waiterApi.fetchSentLines('T7')).toEqual(['1× Soup']);
  });
});

test.describe('while offline', () => {
  test.beforeEach(async ({ waiterPhone }) => {
    await waiterPhone.disconnectServerAfterCaching();
  });

  test('a notice says that guest calls will not arrive', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText('Offline. Guest calls won’t reach you.')).toBeVisible();
  });

  test('a sent round shows the sync pending badge', async ({ waiterPhone }) => {
    await waiterPhone.tapTile('T7');

    await sendSoup(waiterPhone);

    await expect(waiterPhone.getText('Sync pending').last()).toBeVisible();
  });

  test('a service after a cold start syncs in order on reconnect', async ({
    waiterPhone,
    waiterApi,
  }) => {
    await waiterPhone.restartApp();
    await waiterPhone.openTable('T2', 3);
    await sendSoup(waiterPhone);
    await waiterPhone.addItem('Sea bass');
    for (const name of ['Send to kitchen', /^1× Soup/, 'Sold out', 'Cancel 1× Soup']) {
      await waiterPhone.tapControl(name);
    }

    await waiterPhone.reconnectServer();

    await waiterPhone.waitForSync();
    expect((await waiterApi.fetchTab('T2')).lines).toMatchObject([
      { round: 1, nameSnapshot: 'Soup', status: 'cancelled' },
      { round: 2, nameSnapshot: 'Sea bass', status: 'sent' },
    ]);
  });

  test("a round is stored after another phone's online round", async ({
    waiterPhone,
    managerApi,
  }) => {
    await waiterPhone.tapTile('T7');
    await sendSoup(waiterPhone);
    await managerApi.sendRound('T7', 'Burrata');

    await waiterPhone.reconnectServer();

    await waiterPhone.waitForSync();
    expect(await managerApi.fetchSentLines('T7')).toEqual(['1× Burrata', '1× Soup']);
  });

  test('no line is lost when another phone opened the same table', async ({
    waiterPhone,
    managerApi,
  }) => {
    await waiterPhone.openTable('T2', 3);
    await sendSoup(waiterPhone);
    await managerApi.openTable('T2');
    await managerApi.sendRound('T2', 'Burrata');

    await waiterPhone.reconnectServer();
    await waiterPhone.tapControl('1 more alert');
    await waiterPhone.tapControl('Review');
    await waiterPhone.tapControl('Put on T2');

    await waiterPhone.waitForSync();
    expect(await managerApi.fetchSentLines('T2')).toEqual(['1× Burrata', '1× Soup']);
  });

  test("a rejected entry does not block another table's", async ({ waiterPhone, managerApi }) => {
    await waiterPhone.openTable('T2', 3);
    await sendSoup(waiterPhone);
    await waiterPhone.tapControl('Back');
    await waiterPhone.tapTile('T7');
    await sendSoup(waiterPhone);
    await managerApi.openTable('T2');

    await waiterPhone.reconnectServer();

    await expect.poll(() => managerApi.fetchSentLines('T7')).toEqual(['1× Soup']);
  });

  test('a token that expires loses no pending round', async ({
    waiterPhone,
    waiterApi,
    managerApi,
    emailDomain,
  }) => {
    await waiterPhone.tapTile('T7');
    await sendSoup(waiterPhone);
    await waiterApi.client.DELETE('/auth/sessions/current');

    await waiterPhone.reconnectServer();
    await signIn(waiterPhone, `leo@${emailDomain}`);

    await expect.poll(() => managerApi.fetchSentLines('T7')).toEqual(['1× Soup']);
  });

  test('signing out warns about pending work', async ({ waiterPhone }) => {
    await waiterPhone.tapTile('T7');
    await sendSoup(waiterPhone);

    for (const name of ['Back', 'More', 'Sign out']) await waiterPhone.tapControl(name);

    await expect(waiterPhone.getText('Unsent work for T7')).toBeVisible();
  });
});
