import { act, screen } from '@testing-library/react-native';
import { buildSnapshot, buildTable } from '../../../test/factories';
import type { FakeAdapters } from '../../../test/fakes/adapters';
import { advanceTime, pressControl, renderScreen } from '../../../test/renderApp';
import { buildServerTicket } from '../../../test/tickets';

// The tickets' tab is closed, and this phone has no printer.
let adapters: FakeAdapters;

beforeEach(async () => {
  const unprintedTickets = [1, 2, 3].map((round) =>
    buildServerTicket({ id: `round-${round}`, round, status: 'failed', failureCause: 'paperOut' }),
  );
  const snapshot = buildSnapshot([buildTable()], { unprintedTickets });
  adapters = await renderScreen('Home', undefined, { snapshot });
  await pressControl('Show tickets');
});

it("lists every ticket that the map's banner summarizes", () => {
  expect(screen.getAllByText(/^T1 · Round \d$/)).toHaveLength(3);
});

it('dismisses all tickets with two taps', async () => {
  await pressControl('Told the kitchen');
  await pressControl('Clear 3 tickets');

  expect(screen.getByText('Nothing left to print')).toBeOnTheScreen();
});

it('keeps a ticket that failed while the confirmation was open', async () => {
  await pressControl('Told the kitchen');
  const ticket = buildServerTicket({ id: 'round-4', round: 4, status: 'failed' });
  act(() => adapters.network.emitEvent('ticket.changed', ticket));
  await advanceTime();

  await pressControl('Clear 3 tickets');

  expect(screen.getByText('T1 · Round 4')).toBeOnTheScreen();
});

it('asks another phone to reprint', async () => {
  await pressControl('Reprint all');
  await pressControl('Reprint 3 tickets');

  expect(adapters.network.listRequestBodies('PATCH /tickets/round-1')[0]).toMatchObject({
    status: 'pending',
  });
});

it('opens when a notification about a ticket is pressed', async () => {
  await pressControl('Back');

  act(() => adapters.alerts.pressNotification('ticket:round-1'));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Told the kitchen' })).toBeOnTheScreen();
});
