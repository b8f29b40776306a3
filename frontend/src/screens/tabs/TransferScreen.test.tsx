import { act, screen } from '@testing-library/react-native';
import { setServerReachable } from '../../../test/connection';
import { buildLine, buildSnapshot, buildTab, buildTable } from '../../../test/factories';
import { createErrorResponse, type FakeServer } from '../../../test/fakes/FakeServer';
import { pressControl, renderScreen } from '../../../test/renderApp';

const TRANSFER_ROUTE = 'POST /tabs/tab-1/transfer';

async function renderTransfer(): Promise<FakeServer> {
  const targetLines = [buildLine({ id: 'line-3', qty: 1 })];
  const snapshot = buildSnapshot([
    buildTable({ tab: buildTab({ lines: [buildLine()] }) }),
    buildTable({ id: 'table-2', label: 'T2' }),
    buildTable({
      tab: buildTab({ id: 'tab-3', tableId: 'table-3', tableLabel: 'T3', lines: targetLines }),
    }),
  ]);
  return (await renderScreen('Transfer', { tabId: 'tab-1' }, { snapshot })).network;
}

it('refuses the source table as the target', async () => {
  await renderTransfer();

  await pressControl(/^T1, /);

  expect(screen.getByText('They are at T1 now. Pick another table.')).toBeOnTheScreen();
});

it('refuses a target while offline', async () => {
  const server = await renderTransfer();
  await act(() => setServerReachable(server, false));

  await pressControl('T2, free');

  expect(screen.getByText('Transfers need a connection')).toBeOnTheScreen();
});

it('still expects a free target after another tab took it', async () => {
  const server = await renderTransfer();
  await pressControl('T2, free');
  const tab = buildTab({ id: 'tab-2', tableId: 'table-2', tableLabel: 'T2' });
  act(() => server.emitEvent('table.changed', buildTable({ tab, revision: 2 })));

  await pressControl('Move T1 to T2 · $22.00');

  expect(server.listRequestBodies(TRANSFER_ROUTE)).toMatchObject([{ expectedTargetTabId: null }]);
});

it('repeats the same request after a lost response', async () => {
  const server = await renderTransfer();
  server.setHandler(TRANSFER_ROUTE, () => Promise.reject(new Error('connection reset')));
  await pressControl('T2, free');

  await pressControl(/^Move T1 to T2/);
  await pressControl(/^Move T1 to T2/);

  const [firstBody] = server.listRequestBodies(TRANSFER_ROUTE);
  expect(server.listRequestBodies(TRANSFER_ROUTE)).toEqual([firstBody, firstBody]);
});

it('reports a deleted target as a changed table', async () => {
  const server = await renderTransfer();
  server.setHandler(TRANSFER_ROUTE, () => createErrorResponse(404, 'not_found'));
  await pressControl('T2, free');

  await pressControl(/^Move T1 to T2/);

  expect(screen.getByText('Table changed, refreshed')).toBeOnTheScreen();
});

describe('with an occupied target', () => {
  let server: FakeServer;

  beforeEach(async () => {
    server = await renderTransfer();
    await pressControl(/^T3, /);
  });

  it('names the combined total of a merge', () => {
    expect(screen.getByRole('button', { name: 'Merge T1 into T3 · $33.00' })).toBeOnTheScreen();
  });

  it('shows both totals for part of a quantity', async () => {
    await pressControl('Move some items');
    await pressControl(/^2× Soup/);
    await pressControl('Decrease Soup');

    expect(screen.getByText('T1 after: $11.00')).toBeOnTheScreen();
    expect(screen.getByText('T3 after: $22.00')).toBeOnTheScreen();
  });

  it('shows that moving every line frees the source', async () => {
    await pressControl('Move some items');
    await pressControl(/^2× Soup/);

    expect(screen.getByText('T1 after: free')).toBeOnTheScreen();
  });

  it('sends nothing without a selection', async () => {
    await pressControl('Move some items');
    await pressControl('Move items to T3');

    expect(server.listRequestBodies(TRANSFER_ROUTE)).toEqual([]);
  });
});
