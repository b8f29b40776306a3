import { screen } from '@testing-library/react-native';
import {
  buildLine,
  buildSnapshot,
  buildTab,
  buildTable,
  SERVICE_TIME,
} from '../../../test/factories';
import { pairFakePrinter } from '../../../test/fakes/FakeKitchenPrinter';
import { createFakeAdapters, type FakeAdapters } from '../../../test/fakes/adapters';
import {
  advanceTime,
  navigateToScreen,
  pressControl,
  renderApp,
  renderScreen,
} from '../../../test/renderApp';
import { ACCEPTANCE_TIMEOUT_MS } from '../../domain/printSchedule';

const CHECK_ROUTE = 'POST /tabs/tab-1/check';
const OPEN_TAB = buildTab({ lines: [buildLine()] });
const CLOSED_TAB = buildTab({ lines: [buildLine()], status: 'closed', closedAt: SERVICE_TIME });

async function renderCheck({ tab = OPEN_TAB, isPaired = true } = {}): Promise<FakeAdapters> {
  const snapshot = buildSnapshot([buildTable({ tab: tab.closedAt ? null : tab })]);
  const adapters = createFakeAdapters({ snapshot });
  adapters.network.setHandler('GET /tabs/tab-1', () => tab);
  if (isPaired) pairFakePrinter(adapters.storage);
  await renderApp(adapters);
  await navigateToScreen('CheckPreview', { tabId: tab.id });
  return adapters;
}

it('shows the total per guest', async () => {
  await renderCheck();

  expect(screen.getByLabelText('Per guest (3), $7.33')).toBeOnTheScreen();
});

it('offers no check without a sent line', async () => {
  await renderCheck({ tab: buildTab() });

  expect(screen.getByText('Nothing to pay yet')).toBeOnTheScreen();
});

it('prints the selected layout', async () => {
  const { printerDriver } = await renderCheck();

  await pressControl('By seat');
  await pressControl('Print check');
  await advanceTime(ACCEPTANCE_TIMEOUT_MS);

  expect(printerDriver.printedTickets).toMatchObject([{ content: { check: { isBySeat: true } } }]);
});

it('prints while offline', async () => {
  const { network, printerDriver } = await renderCheck();
  network.isReachable = false;

  await pressControl('Print check');
  await advanceTime();

  expect(printerDriver.printedTickets).toMatchObject([{ kind: 'check' }]);
});

it('records a check that the print dialog printed', async () => {
  const { network } = await renderCheck({ isPaired: false });

  await pressControl('Print check');

  expect(network.listRequestBodies(CHECK_ROUTE)[0]).toMatchObject({
    ticketReport: { status: 'printed' },
  });
});

it('records no check if the print dialog fails', async () => {
  const { documentExporter, network } = await renderCheck({ isPaired: false });
  documentExporter.printDocument.mockRejectedValue(new Error('no print service'));

  await pressControl('Print check');

  expect(network.listRequestBodies(CHECK_ROUTE)).toEqual([]);
});

it('records no check if the waiter cancels the print dialog', async () => {
  const { documentExporter, network } = await renderCheck({ isPaired: false });
  documentExporter.printDocument.mockResolvedValue('cancelled');

  await pressControl('Print check');

  expect(network.listRequestBodies(CHECK_ROUTE)).toEqual([]);
});

it('can print after a cancelled print dialog', async () => {
  const { documentExporter, network } = await renderCheck({ isPaired: false });
  documentExporter.printDocument.mockResolvedValueOnce('cancelled');
  await pressControl('Print check');
  await advanceTime();

  await pressControl('Print check');

  expect(network.listRequestBodies(CHECK_ROUTE)).not.toEqual([]);
});

it("returns the tab to open on Undo if the print dialog's outcome is unknown", async () => {
  const { documentExporter } = await renderCheck({ isPaired: false });
  documentExporter.printDocument.mockResolvedValue('unknown');
  await pressControl('Print check');
  await advanceTime();

  await pressControl('Undo');
  await navigateToScreen('TabDetail', { tabId: 'tab-1' });

  expect(screen.queryByText(/^Check printed at/)).not.toBeOnTheScreen();
});

it('lets a phone with a printer use the print dialog', async () => {
  const { documentExporter } = await renderCheck();

  await pressControl('Change to the print dialog');
  await pressControl('Print check');

  expect(documentExporter.printDocument).toHaveBeenCalledTimes(1);
});

it('remembers that a phone without a printer leaves checks to another phone', async () => {
  await renderCheck({ isPaired: false });
  await pressControl('Change to the kitchen printer');

  await pressControl('Back');
  await navigateToScreen('CheckPreview', { tabId: 'tab-1' });

  expect(screen.getByText('A colleague’s phone prints it')).toBeOnTheScreen();
});

it('shares the check as a PDF', async () => {
  const { documentExporter } = await renderCheck();

  await pressControl('Share as PDF');

  expect(documentExporter.sharePdf).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Check for T1', html: expect.stringContaining('$22.00') }),
  );
});

it('prints the check of a closed tab as a reprint', async () => {
  const { printerDriver } = await renderCheck({ tab: CLOSED_TAB });

  await pressControl('Print again');

  expect(printerDriver.printedTickets).toMatchObject([{ kind: 'check', isReprint: true }]);
});

it('records no check for a closed tab', async () => {
  const { network } = await renderCheck({ tab: CLOSED_TAB });

  await pressControl('Print again');

  expect(network.listRequestBodies(CHECK_ROUTE)).toEqual([]);
});

it('offers a retry if a closed tab does not load', async () => {
  await renderScreen('CheckPreview', { tabId: 'tab-1' });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('opens the Menu Picker from a check without a sent line', async () => {
  await renderCheck({ tab: buildTab() });

  await pressControl('Add items');

  expect(screen.getByText('Add to T1')).toBeOnTheScreen();
});

it('uses a long table label as the whole title', async () => {
  await renderCheck({ tab: buildTab({ lines: [buildLine()], tableLabel: 'WINDOW-W10' }) });

  expect(screen.getByRole('heading', { name: 'WINDOW-W10' })).toBeOnTheScreen();
});
