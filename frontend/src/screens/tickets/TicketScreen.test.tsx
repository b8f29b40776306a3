import { screen } from '@testing-library/react-native';
import {
  buildLine,
  buildRound,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../../test/factories';
import { pairFakePrinter } from '../../../test/fakes/FakeKitchenPrinter';
import { createFakeAdapters, type FakeAdapters } from '../../../test/fakes/adapters';
import { advanceTime, pressControl, renderApp, renderScreen } from '../../../test/renderApp';
import { buildServerTicket } from '../../../test/tickets';
import type { Ticket } from '../../api/types';
import { MAX_RETRY_COUNT, RETRY_INTERVAL_MS } from '../../domain/printJobs';

async function renderTab(
  unprintedTickets: Ticket[] = [],
  tab = buildTab({ lines: [buildLine()] }),
): Promise<FakeAdapters> {
  const adapters = createFakeAdapters({
    snapshot: buildSnapshot([buildTable({ tab })], { unprintedTickets }),
  });
  pairFakePrinter(adapters.storage);
  await renderApp(adapters);
  await pressControl(/^T1, /);
  return adapters;
}

it('reprints a printed round without the server', async () => {
  const { network, printerDriver } = await renderTab();
  network.isReachable = false;

  await pressControl('Ticket of round 1: Printed');
  await pressControl('Reprint');

  expect(printerDriver.printedTickets).toMatchObject([
    { id: 'round-1', isReprint: true, content: { lines: [{ qty: 2, name: 'Soup' }] } },
  ]);
});

it('names the cause when the reprint of a printed round fails', async () => {
  const { printerDriver } = await renderTab();
  printerDriver.setFailure('paperOut');

  await pressControl('Ticket of round 1: Printed');
  await pressControl('Reprint');
  await advanceTime(MAX_RETRY_COUNT * RETRY_INTERVAL_MS);

  expect(screen.getByText('Not printed · The printer is out of paper')).toBeOnTheScreen();
});

it('links to the system settings while the permission is denied', async () => {
  const { printerDriver, printerScanner } = await renderTab();
  const openSettings = jest.spyOn(printerScanner, 'openSettings');
  printerDriver.setFailure('permissionDenied');

  for (const name of ['Ticket of round 1: Printed', 'Reprint', 'Settings'])
    await pressControl(name);

  expect(openSettings).toHaveBeenCalledWith('permissionDenied');
});

it('opens from the banner of a ticket that failed on another phone', async () => {
  await renderTab([buildServerTicket({ status: 'failed', failureCause: 'bluetoothOff' })]);

  await pressControl('Show ticket');

  expect(screen.getByText('Not printed · Bluetooth is off')).toBeOnTheScreen();
});

it('names the member who told the kitchen', async () => {
  const rounds = [buildRound({ ticketStatus: 'failed', ticketDismissedByName: 'Leo' })];
  await renderTab([], buildTab({ lines: [buildLine()], rounds }));

  await pressControl('Ticket of round 1: Kitchen told');

  expect(screen.getByText('Leo told the kitchen')).toBeOnTheScreen();
});

it('has no ticket for a round without kitchen items', async () => {
  await renderTab([], buildTab({ lines: [buildLine({ printToKitchen: false })] }));

  expect(screen.getByText('No kitchen items')).toBeOnTheScreen();
});

it("offers a retry when a closed tab's ticket does not load", async () => {
  await renderScreen('Ticket', { ticketId: 'round-1', tabId: 'closed-tab' });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('confirms that the kitchen was told while offline', async () => {
  const rounds = [buildRound({ ticketStatus: 'failed' })];
  const tab = buildTab({ lines: [buildLine()], rounds });
  const { network } = await renderTab([buildServerTicket({ status: 'failed' })], tab);
  network.isReachable = false;

  await pressControl('Show ticket');
  await pressControl('Told the kitchen');

  expect(screen.getByText('Kitchen told')).toBeOnTheScreen();
});
