import type { Phone } from '../support/Phone';
import { expect, test } from '../support/fixtures';
import { pairPrinter, readPrintedTickets } from '../support/printer';
import { transferTab } from '../support/tabWrites';

const RESPONSE_DELAY_MS = 1000;

async function selectTarget(phone: Phone, fromLabel: string, toLabel: string): Promise<void> {
  await phone.tapTile(fromLabel);
  await phone.tapControl('Transfer');
  await phone.tapTile(toLabel);
}

async function selectOneSoup(phone: Phone): Promise<void> {
  await phone.tapControl('Move some items');
  await phone.tapControl(/^2× Soup/);
  await phone.tapControl('Decrease Soup');
}

test('moving a tab to a free table keeps its lines, frees its table and logs the move', async ({
  waiterPhone,
  waiterApi,
}) => {
  const { lines } = await waiterApi.fetchTab('T1');

  await selectTarget(waiterPhone, 'T1', 'T2');
  await waiterPhone.tapControl('Move T1 to T2 · $68.20');

  await expect(waiterPhone.getText('Moved T1 to T2')).toBeVisible();
  await expect(waiterPhone.getControl('T1, free')).toBeVisible();
  expect(await waiterApi.fetchTab('T2')).toMatchObject({ lines, transfers: [{ kind: 'move' }] });
});

test('a move to another zone prints one MOVED slip', async ({ waiterPhone }) => {
  await pairPrinter(waiterPhone);
  await waiterPhone.tapTile('T1');
  await waiterPhone.tapControl('Transfer');

  await waiterPhone.tapControl('Terrace');
  await waiterPhone.tapTile('P1');
  await waiterPhone.tapControl(/^Move T1 to P1/);

  await expect
    .poll(() => readPrintedTickets(waiterPhone))
    .toEqual([expect.stringMatching(/^MOVED\nT1 > P1/)]);
});

test('moving one line updates both totals at the snapshot price', async ({
  waiterPhone,
  managerApi,
}) => {
  const params = { path: { item_id: (await managerApi.fetchMenuItem('Burrata')).id } };
  await managerApi.client.PATCH('/menu/items/{item_id}', { params, body: { priceCents: 9900 } });
  await selectTarget(waiterPhone, 'T1', 'T5');

  await waiterPhone.tapControl('Move some items');
  await waiterPhone.tapControl(/^1× Burrata/);
  await waiterPhone.tapControl('Move 1 item to T5');

  await expect(waiterPhone.getTile('T1')).toContainText('$48.40');
  await expect(waiterPhone.getTile('T5')).toContainText('$332.20');
});

test('a merge whose events precede its response returns to the map with its own toast', async ({
  waiterPhone,
}) => {
  await waiterPhone.page.route('**/transfer', async (route) => {
    const response = await route.fetch();
    await waiterPhone.page.waitForTimeout(RESPONSE_DELAY_MS);
    await route.fulfill({ response });
  });
  await selectTarget(waiterPhone, 'T1', 'T5');

  await waiterPhone.tapControl('Merge T1 into T5 · $380.60');

  await waiterPhone.getText('Transfer T1').waitFor({ state: 'hidden' });
  await expect(waiterPhone.getControl('Show as a list')).toBeVisible();
  await expect(waiterPhone.getText('Merged T1 into T5')).toBeVisible();
});

test('a retry after a lost response moves the items once', async ({ waiterPhone, waiterApi }) => {
  await waiterPhone.page.route('**/transfer', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await selectTarget(waiterPhone, 'T1', 'T7');
  await selectOneSoup(waiterPhone);
  await waiterPhone.tapControl('Move 1 item to T7');
  await waiterPhone.getText(/^No answer from the server/).waitFor();

  await waiterPhone.tapControl('Move 1 item to T7');

  await expect(waiterPhone.getText('Moved 1 item to T7')).toBeVisible();
  expect(await waiterApi.fetchSentLines('T7')).toEqual(['1× Soup']);
});

test.describe('when a colleague moves the tab on screen', () => {
  test.beforeEach(async ({ waiterPhone, managerApi }) => {
    await waiterPhone.tapTile('T1');
    await transferTab(managerApi, 'T1', 'T2');
  });

  test('a toast names the new table', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText('This tab was moved to T2')).toBeVisible();
  });

  test('the tab shows the log entry', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText(/^Moved from T1 by Ana, /)).toBeVisible();
  });
});

test('a draft follows a tab that a colleague moves and then merges', async ({
  waiterPhone,
  managerApi,
}) => {
  await waiterPhone.tapTile('T1');
  await waiterPhone.addItem('Lemonade');
  await transferTab(managerApi, 'T1', 'T2');
  await waiterPhone.getText('This tab was moved to T2').waitFor();

  await transferTab(managerApi, 'T2', 'T5');

  await expect(waiterPhone.getText('This tab was merged into T5')).toBeVisible();
  await expect(waiterPhone.getControl('Edit 1× Lemonade')).toBeVisible();
});

for (const [transferKind, targetLabel] of Object.entries({ moved: 'T2', merged: 'T5' })) {
  test(`an offline round reaches a tab that was since ${transferKind}`, async ({
    waiterPhone,
    managerApi,
  }) => {
    await waiterPhone.waitForCache();
    await waiterPhone.disconnectServer();
    await waiterPhone.tapTile('T7');
    await waiterPhone.tapTile('Lemonade');
    await waiterPhone.tapControl('Send to kitchen');
    await transferTab(managerApi, 'T7', targetLabel);

    await waiterPhone.reconnectServer();

    await expect.poll(() => managerApi.fetchSentLines(targetLabel)).toContain('1× Lemonade');
  });
}
