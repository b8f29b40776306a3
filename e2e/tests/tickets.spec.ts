import { getData, type ApiSession } from '../support/ApiSession';
import type { Phone } from '../support/Phone';
import { expect, test } from '../support/fixtures';
import { pairPrinter, readPrintedTickets, setPrinterState } from '../support/printer';

// Three retries at 5 s intervals, plus the default timeout of an assertion.
const FAILURE_TIMEOUT = { timeout: 35_000 };
const ALERT_RED = 'rgb(212, 42, 53)';
const FIRST_COPY = expect.stringMatching(/^T2\nRound 1 [\s\S]*\n2× Soup\n/);
const REPRINT = expect.stringMatching(/^REPRINT\nT2\nRound 1 [\s\S]*\n2× Soup\n/);

async function orderTwoSoups(phone: Phone): Promise<void> {
  await phone.openTable('T2', 2);
  await phone.tapTile('Soup');
  await phone.tapControl('Increase Soup');
  await phone.tapControl('Send to kitchen');
}

async function waitForTicketStatus(api: ApiSession, expectedStatus: string): Promise<void> {
  await expect
    .poll(async () => (await api.fetchTable('T2')).tab?.rounds[0]?.ticketStatus, FAILURE_TIMEOUT)
    .toBe(expectedStatus);
}

test.describe('with a paired printer', () => {
  test.beforeEach(({ waiterPhone }) => pairPrinter(waiterPhone));

  test.describe('sending 2× Soup to the kitchen', { tag: '@acceptance' }, () => {
    test.beforeEach(({ waiterPhone }) => orderTwoSoups(waiterPhone));

    test('prints one ticket', async ({ waiterPhone, waiterApi }) => {
      await waitForTicketStatus(waiterApi, 'printed');

      expect(await readPrintedTickets(waiterPhone)).toEqual([FIRST_COPY]);
    });

    test('marks the ticket printed', async ({ waiterPhone, waiterApi }) => {
      await waitForTicketStatus(waiterApi, 'printed');

      await expect(waiterPhone.getControl('Ticket of round 1: Printed')).toBeVisible();
    });
  });

  test('a round printed offline does not print again after it syncs', async ({
    waiterPhone,
    waiterApi,
  }) => {
    await waiterPhone.disconnectServerAfterCaching();
    await orderTwoSoups(waiterPhone);
    await waiterPhone.getControl('Ticket of round 1: Printed').waitFor();

    await waiterPhone.reconnectServer();

    await waitForTicketStatus(waiterApi, 'printed');
    expect(await readPrintedTickets(waiterPhone)).toEqual([FIRST_COPY]);
  });

  test.describe('a rejected round that is put on another table', () => {
    test.beforeEach(async ({ waiterPhone, managerApi }) => {
      await waiterPhone.disconnectServerAfterCaching();
      await orderTwoSoups(waiterPhone);
      await managerApi.openTable('T2');
      await waiterPhone.reconnectServer();
      for (const name of ['1 more alert', 'Review']) await waiterPhone.tapControl(name);
      await waiterPhone.tapTile('T7');
      await waiterPhone.tapControl(/^Put on T7 · /);
    });

    test('keeps its ticket status', async ({ managerApi }) => {
      await expect
        .poll(async () => (await managerApi.fetchTab('T7')).rounds)
        .toMatchObject([{ ticketStatus: 'printed' }]);
    });

    test('prints only a MOVED slip', async ({ waiterPhone }) => {
      await waiterPhone.waitForSync();

      await expect
        .poll(() => readPrintedTickets(waiterPhone))
        .toEqual([FIRST_COPY, expect.stringMatching(/^MOVED\nT2 > T7\n/)]);
    });
  });

  test('a restart in mid-print gives a copy marked REPRINT', async ({ waiterPhone }) => {
    await setPrinterState(waiterPhone, { printDurationMs: 60_000 });
    await orderTwoSoups(waiterPhone);
    await expect.poll(() => readPrintedTickets(waiterPhone)).toHaveLength(1);

    await waiterPhone.restartApp();

    await expect.poll(() => readPrintedTickets(waiterPhone)).toEqual([FIRST_COPY, REPRINT]);
  });

  test('a cancellation prints a CANCELLED slip', async ({ waiterPhone }) => {
    await orderTwoSoups(waiterPhone);

    for (const name of [/^2× Soup/, 'Sold out', 'Cancel 1× Soup'])
      await waiterPhone.tapControl(name);

    await expect
      .poll(() => readPrintedTickets(waiterPhone))
      .toEqual([FIRST_COPY, expect.stringMatching(/^CANCELLED\n[\s\S]*1× Soup\nReason: Sold out/)]);
  });

  test('one of two phones prints the ticket of a sender without a printer', async ({
    waiterPhone,
    managerPhone,
    managerApi,
  }) => {
    await pairPrinter(managerPhone);
    await managerApi.openTable('T2');
    await managerPhone.getControl(/^T2, occupied/).waitFor();

    await managerApi.sendRound('T2', 'Soup', 2);

    await waitForTicketStatus(managerApi, 'printed');
    const tickets = await Promise.all([waiterPhone, managerPhone].map(readPrintedTickets));
    expect(tickets.flat()).toEqual([FIRST_COPY]);
  });
});

test.describe('with the printer off', () => {
  test.slow();
  test.beforeEach(async ({ waiterPhone }) => {
    await pairPrinter(waiterPhone);
    await setPrinterState(waiterPhone, { isOn: false });
  });

  test.describe('sending a round', { tag: '@acceptance' }, () => {
    test.beforeEach(async ({ waiterPhone, waiterApi }) => {
      await orderTwoSoups(waiterPhone);
      await waitForTicketStatus(waiterApi, 'failed');
    });

    test('fails the ticket after 3 retries', async ({ waiterApi }) => {
      const { unprintedTickets } = await getData(waiterApi.client.GET('/tables'));

      expect(unprintedTickets).toMatchObject([{ status: 'failed', attempts: 4 }]);
    });

    test('shows a red failure banner', async ({ waiterPhone }) => {
      const banner = waiterPhone.page
        .getByTestId('banner')
        .filter({ has: waiterPhone.getText('Round 1 did not print') });

      await expect(banner).toHaveCSS('background-color', ALERT_RED);
    });

    test('prints on Reprint once the printer is on', async ({ waiterPhone, waiterApi }) => {
      await setPrinterState(waiterPhone, { isOn: true });

      await waiterPhone.tapControl('Reprint');

      await waitForTicketStatus(waiterApi, 'printed');
      expect(await readPrintedTickets(waiterPhone)).toEqual([REPRINT]);
    });

    test('hides the failure banner after a successful Reprint', async ({
      waiterPhone,
      waiterApi,
    }) => {
      await setPrinterState(waiterPhone, { isOn: true });

      await waiterPhone.tapControl('Reprint');

      await waitForTicketStatus(waiterApi, 'printed');
      await expect(waiterPhone.getText('Round 1 did not print')).toBeHidden();
    });
  });

  test('the sender is alerted on another screen', async ({ waiterPhone }) => {
    await orderTwoSoups(waiterPhone);

    await waiterPhone.tapControl('Add items');

    await expect(waiterPhone.getText('T2 · Round 1 did not print')).toBeVisible(FAILURE_TIMEOUT);
  });

  test("a dismissal from another phone's map clears the sender's banner", async ({
    waiterPhone,
    managerPhone,
  }) => {
    await orderTwoSoups(waiterPhone);

    await managerPhone.getControl(/^T2, .*Not printed$/).click(FAILURE_TIMEOUT);
    await managerPhone.tapControl('Told the kitchen');

    await expect(waiterPhone.getControl('Ticket of round 1: Kitchen told')).toBeVisible();
  });

  test('Reprint on a phone without a printer prints on the phone that has one', async ({
    waiterPhone,
    managerPhone,
    managerApi,
  }) => {
    await orderTwoSoups(managerPhone);
    await waitForTicketStatus(managerApi, 'failed');
    await setPrinterState(waiterPhone, { isOn: true });

    await managerPhone.tapControl('Reprint');

    await waitForTicketStatus(managerApi, 'printed');
    expect(await readPrintedTickets(waiterPhone)).toEqual([REPRINT]);
  });
});

test('an offline phone without a printer says that the kitchen does not have the order', async ({
  waiterPhone,
}) => {
  await waiterPhone.disconnectServerAfterCaching();

  await orderTwoSoups(waiterPhone);

  await expect(waiterPhone.getText('T2 · The kitchen does not have this order')).toBeVisible();
});
