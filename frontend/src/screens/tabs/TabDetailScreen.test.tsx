import { screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildLine,
  buildMenu,
  buildMenuItem,
  buildRestaurant,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../../test/factories';
import { pressControl, renderScreen } from '../../../test/renderApp';

function renderTab(tab = buildTab({ lines: [buildLine({ qty: 2 })] }), menu = buildMenu()) {
  return renderScreen(
    'TabDetail',
    { tabId: tab.id },
    { menu, snapshot: buildSnapshot([buildTable({ tab })]) },
  );
}

it('includes the draft in the total', async () => {
  await renderTab(buildTab());

  await pressControl('Soup, $10.00');

  expect(screen.getByLabelText('Total $11.00')).toBeOnTheScreen();
});

it('shows a sent round before the server responds', async () => {
  const { network } = await renderTab(buildTab());
  network.setHandler('POST /tabs/tab-1/rounds', () => new Promise(() => {}));
  await pressControl('Soup, $10.00');

  await pressControl('Send to kitchen');

  expect(screen.getByText('Round 1')).toBeOnTheScreen();
});

it('repeats a round at the current prices', async () => {
  await renderTab(undefined, buildMenu([buildMenuItem({ priceCents: 1200 })]));

  await pressControl('Repeat round 1');

  expect(screen.getByText('$12.00 each')).toBeOnTheScreen();
});

it('repeats one line from its sheet', async () => {
  await renderTab();
  await pressControl(/^2× Soup/);

  await pressControl('Repeat Soup');

  expect(screen.getByLabelText('Edit 2× Soup')).toBeOnTheScreen();
});

it('removes a repeated round on Undo', async () => {
  await renderTab();
  await pressControl('Repeat round 1');

  await pressControl('Undo');

  expect(screen.getByLabelText('Total $22.00')).toBeOnTheScreen();
});

it('requires a reason to cancel a line', async () => {
  await renderTab();
  await pressControl(/^2× Soup/);

  await pressControl('Cancel 1× Soup');

  expect(screen.getByText('Choose or type a reason first')).toBeOnTheScreen();
});

it('pins the allergy note', async () => {
  await renderTab(buildTab({ allergyNote: 'nuts' }));

  expect(screen.getByText('Allergy: nuts')).toBeOnTheScreen();
});

it("sends a preset cancellation reason in the restaurant's language", async () => {
  const account = buildAccount({ restaurant: buildRestaurant({ language: 'fr' }) });
  const snapshot = buildSnapshot([buildTable({ tab: buildTab({ lines: [buildLine()] }) })]);
  const { network } = await renderScreen('TabDetail', { tabId: 'tab-1' }, { account, snapshot });

  for (const name of [/^2× Soup/, 'Sold out', 'Cancel 1× Soup']) await pressControl(name);

  expect(network.listRequestBodies('POST /lines/line-1/cancel')[0]).toMatchObject({
    reason: 'Épuisé',
  });
});

it("hides a toast's action while a sheet is open", async () => {
  await renderTab();
  await pressControl('Repeat round 1');

  await pressControl('Print check');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});
