import { screen } from '@testing-library/react-native';
import {
  buildMember,
  buildRoundEntry,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../../test/factories';
import type { FakeServer } from '../../../test/fakes/FakeServer';
import { createFakeAdapters } from '../../../test/fakes/adapters';
import { navigateToScreen, pressControl, renderApp } from '../../../test/renderApp';
import { createOrdersStore } from '../../stores/ordersStore';

const REJECTED_ROUND = buildRoundEntry({ status: 'rejected' });

let server: FakeServer;

// The round was for T1, which is now free. T2 is occupied.
beforeEach(async () => {
  const tab = buildTab({ id: 'tab-2', tableId: 'table-2', tableLabel: 'T2' });
  const adapters = createFakeAdapters({
    snapshot: buildSnapshot([buildTable(), buildTable({ tab })]),
  });
  createOrdersStore(adapters.storage, buildMember()).setState({ outbox: [REJECTED_ROUND] });
  server = adapters.network;
  await renderApp(adapters);
  await pressControl('Review');
});

it('lists the items of the rejected round', () => {
  expect(screen.getByText('Soup')).toBeOnTheScreen();
});

it('opens the original table again with the same guest count', async () => {
  await pressControl('Put on T1');

  expect(server.listRequestBodies('POST /tabs')[0]).toMatchObject({
    tableId: 'table-1',
    guests: 3,
  });
});

it('sends the round to an occupied table with its original ID', async () => {
  await pressControl(/^T2, occupied/);

  await pressControl('Put on T2 · $10.00');

  expect(server.listRequestBodies('POST /tabs/tab-2/rounds')[0]).toMatchObject({
    id: REJECTED_ROUND.id,
  });
});

it('has nothing to assign after the items are cancelled', async () => {
  await pressControl('Cancel items');
  await pressControl('Cancel items · $10.00');

  await navigateToScreen('AssignOrder', { tabId: 'tab-1' });

  expect(screen.getByText('No item is waiting for a table.')).toBeOnTheScreen();
});
