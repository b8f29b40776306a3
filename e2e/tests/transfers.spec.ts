import type { Line, Snapshot } from '../../frontend/src/api/types';
import type { Phone } from '../support/Phone';
import { expect, test } from '../support/fixtures';
import { pairPrinter, readPrintedTickets } from '../support/printer';
import { transferTab } from '../support/tabWrites';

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

/** The phone stores its snapshot after it has applied an event. */
async function waitForCachedFreeTable(phone: Phone, tableLabel: string): Promise<void> {
  await phone.page.waitForFunction((expectedLabel) => {
    const snapshot: Snapshot | null = JSON.parse(
      localStorage.getItem('query.v1.snapshot') ?? 'null',
    );
    return snapshot?.tables.some(
      ({ label, status }) => label === expectedLabel && status === 'free',
    );
  }, tableLabel);
}

test.describe('moving a whole tab to a free table', { tag: '@acceptance' }, () => {
  let lines: Line[];

  test.beforeEach(async ({ waiterPhone, waiterApi }) => {
    ({ lines } = await waiterApi.fetchTab('T1'));
    await selectTarget(waiterPhone, 'T1', 'T2');
    await waiterPhone.tapControl('Move T1 to T2 · $68.20');
  });

  test('occupies the target with the same lines', async ({ waiterApi }) => {
    await expect
      .poll(() => waiterApi.fetchTable('T2'))
      .toMatchObject({ status: 'occupied', tab: { lines } });
  });

  test('frees the source', async ({ waiterPhone }) => {
    await expect(waiterPhone.getControl('T1, free')).toBeVisible();
  });

  test('writes a log entry', async ({ waiterApi }) => {
    await expect
      .poll(() => waiterApi.fetchTable('T2'))
      .toMatchObject({ tab: { transfers: [{ kind: 'move' }] } });
  });

  test('shows a confirmation', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText('Moved T1 to T2')).toBeVisible();
  });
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

test.describe('moving one line to an occupied table', { tag: '@acceptance' }, () => {
  let lineId: string | undefined;

  test.beforeEach(async ({ waiterPhone, managerApi }) => {
    const { lines } = await managerApi.fetchTab('T1');
    lineId = lines.find(({ nameSnapshot }) => nameSnapshot === 'Burrata')?.id;
    const params = { path: { item_id: (await managerApi.fetchMenuItem('Burrata')).id } };
    await managerApi.client.PATCH('/menu/items/{item_id}', { params, body: { priceCents: 9900 } });
    await selectTarget(waiterPhone, 'T1', 'T5');
    for (const name of ['Move some items', /^1× Burrata/, 'Move 1 item to T5'])
      await waiterPhone.tapControl(name);
  });

  test('updates both totals', async ({ waiterPhone }) => {
    await expect(waiterPhone.getTile('T1')).toContainText('$48.40');
    await expect(waiterPhone.getTile('T5')).toContainText('$332.20');
  });

  test('keeps its snapshot price', async ({ managerApi }) => {
    await expect
      .poll(async () => (await managerApi.fetchTab('T5')).lines.find(({ id }) => id === lineId))
      .toMatchObject({ nameSnapshot: 'Burrata', priceCentsSnapshot: 1800 });
  });
});

test.describe('a merge whose events precede its response', () => {
  test.beforeEach(async ({ waiterPhone }) => {
    await waiterPhone.page.route('**/transfer', async (route) => {
      const response = await route.fetch();
      await waitForCachedFreeTable(waiterPhone, 'T1');
      await route.fulfill({ response });
    });
    await selectTarget(waiterPhone, 'T1', 'T5');
    await waiterPhone.tapControl('Merge T1 into T5 · $380.60');
    await waiterPhone.getText('Transfer T1').waitFor({ state: 'hidden' });
  });

  test('returns to the map', async ({ waiterPhone }) => {
    await expect(waiterPhone.getControl('Show as a list')).toBeVisible();
  });

  test('shows its own toast', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText('Merged T1 into T5')).toBeVisible();
  });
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

test.describe('when a colleague merges a moved tab that has a draft', () => {
  test.beforeEach(async ({ waiterPhone, managerApi }) => {
    await waiterPhone.tapTile('T1');
    await waiterPhone.addItem('Lemonade');
    await transferTab(managerApi, 'T1', 'T2');
    await waiterPhone.getText('This tab was moved to T2').waitFor();
    await transferTab(managerApi, 'T2', 'T5');
  });

  test('a toast names the target table', async ({ waiterPhone }) => {
    await expect(waiterPhone.getText('This tab was merged into T5')).toBeVisible();
  });

  test('the draft moves to the target tab', async ({ waiterPhone }) => {
    await waiterPhone.page.getByRole('heading', { name: /^T5/ }).waitFor();

    await expect(waiterPhone.getControl('Edit 1× Lemonade')).toBeVisible();
  });
});

for (const [transferKind, targetLabel] of Object.entries({ moved: 'T2', merged: 'T5' })) {
  test(`an offline round reaches a tab that was since ${transferKind}`, async ({
    waiterPhone,
    managerApi,
  }) => {
    await waiterPhone.disconnectServerAfterCaching();
    await waiterPhone.tapTile('T7');
    await waiterPhone.tapTile('Lemonade');
    await waiterPhone.tapControl('Send to kitchen');
    await transferTab(managerApi, 'T7', targetLabel);

    await waiterPhone.reconnectServer();

    await expect.poll(() => managerApi.fetchSentLines(targetLabel)).toContain('1× Lemonade');
  });
}
