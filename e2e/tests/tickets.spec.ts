import type { ApiSession } from '../support/ApiSession';
import type { Phone } from '../support/Phone';
import { expect, test } from '../support/fixtures';
import { pairPrinter, readPrintedTickets, setPrinterState } from '../support/printer';

// Longer than three retries at 5 s intervals.
const FAILURE_TIMEOUT = { timeout: 25_000 };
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

  test('a round prints one ticket', async ({ waiterPhone, waiterApi }) => {
    await orderTwoSoups(waiterPhone);

    await waitForTicketStatus(waiterApi, 'printed');
    await expect(waiterPhone.getControl('Ticket of round 1: Printed')).toBeVisible();
    expect(await readPrintedTickets(waiterPhone)).toEqual([FIRST_COPY]);
  });

  test('a round printed offline does not print again after it syncs', async ({
    waiterPhone,
    waiterApi,
  }) => {
    await waiterPhone.waitForCache();
    await waiterPhone.disconnectServer();
    await orderTwoSoups(waiterPhone);
    await waiterPhone.getControl('Ticket of round 1: Printed').waitFor();

    await waiterPhone.reconnectServer();

    await waitForTicketStatus(waiterApi, 'printed');
    expect(await readPrintedTickets(waiterPhone)).toEqual([FIRST_COPY]);
  });

  test('a rejected round that is put on another table prints only a MOVED slip', async ({
    waiterPhone,
    managerApi,
  }) => {
    await waiterPhone.waitForCache();
    await waiterPhone.disconnectServer();
    await orderTwoSoups(waiterPhone);
    await managerApi.openTable('T2');
    await waiterPhone.reconnectServer();

    await waiterPhone.tapControl('1 more alert');
    await waiterPhone.tapControl('Review');
    await waiterPhone.tapTile('T7');
    await waiterPhone.tapControl(/^Put on T7 · /);

    await expect
      .poll(async () => (await managerApi.fetchTab('T7')).rounds)
      .toMatchObject([{ ticketStatus: 'printed' }]);
    await expect
      .poll(() => readPrintedTickets(waiterPhone))
      .toEqual([FIRST_COPY, expect.stringMatching(/^MOVED\nT2 > T7\n/)]);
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

  test('the ticket fails, and Reprint works once the printer is on', async ({
    waiterPhone,
    waiterApi,
  }) => {
    await orderTwoSoups(waiterPhone);
    await waitForTicketStatus(waiterApi, 'failed');
    await expect(waiterPhone.getText('Round 1 did not print')).toBeVisible();

    await setPrinterState(waiterPhone, { isOn: true });
    await waiterPhone.tapControl('Reprint');

    await waitForTicketStatus(waiterApi, 'printed');
    await expect(waiterPhone.getText('Round 1 did not print')).toBeHidden();
    expect(await readPrintedTickets(waiterPhone)).toEqual([REPRINT]);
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
  await waiterPhone.waitForCache();
  await waiterPhone.disconnectServer();

  await orderTwoSoups(waiterPhone);

  await expect(waiterPhone.getText('T2 · The kitchen does not have this order')).toBeVisible();
});
