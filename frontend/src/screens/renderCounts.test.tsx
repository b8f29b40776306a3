import { act } from '@testing-library/react-native';
import {
  buildCall,
  buildLine,
  buildMenu,
  buildMenuItem,
  buildRound,
  buildSnapshot,
  buildTab,
  buildTable,
} from '../../test/factories';
import {
  advanceTime,
  enterText,
  navigateToScreen,
  pressControl,
  renderScreen,
} from '../../test/renderApp';
import * as lineComponents from '../components/orders/LineDescription';
import * as callHooks from '../hooks/calls';
import * as draftHooks from '../hooks/drafts';
import * as tileHooks from '../hooks/menuTiles';
import * as tableHooks from '../hooks/tableSummary';

// Each component under test calls one of these hooks once per render.

afterEach(() => jest.restoreAllMocks());

describe('adding an item in the Menu Picker', () => {
  beforeEach(async () => {
    const menu = buildMenu(
      Array.from({ length: 20 }, (_item, index) =>
        buildMenuItem({ id: `item-${index}`, name: `Dish ${index}` }),
      ),
    );
    await renderScreen(
      'MenuPicker',
      { tabId: 'tab-1' },
      { menu, snapshot: buildSnapshot([buildTable({ tab: buildTab() })]) },
    );
  });

  it('renders only its own tile', async () => {
    const tileHook = jest.spyOn(draftHooks, 'useDraftItemQty');

    await pressControl('Dish 7, $10.00');

    expect(tileHook.mock.calls).toEqual([['tab-1', 'item-7']]);
  });

  it('renders the bar and not the list', async () => {
    const barHook = jest.spyOn(draftHooks, 'useDraftLines');
    const listHook = jest.spyOn(tileHooks, 'useTileColumnCount');

    await pressControl('Dish 7, $10.00');

    expect(barHook).toHaveBeenCalledTimes(1);
    expect(listHook).not.toHaveBeenCalled();
  });
});

it('renders neither the menu nor the bar for a typed character', async () => {
  await renderScreen(
    'MenuPicker',
    { tabId: 'tab-1' },
    { snapshot: buildSnapshot([buildTable({ tab: buildTab() })]) },
  );
  const barHook = jest.spyOn(draftHooks, 'useDraftLines');
  const listHook = jest.spyOn(tileHooks, 'useTileColumnCount');

  await enterText('Search the menu', 's');

  expect(barHook).not.toHaveBeenCalled();
  expect(listHook).not.toHaveBeenCalled();
});

it('renders no sent line when the Menu Picker opens', async () => {
  const tab = buildTab({ rounds: [buildRound()], lines: [buildLine()] });
  await renderScreen(
    'TabDetail',
    { tabId: 'tab-1' },
    { snapshot: buildSnapshot([buildTable({ tab })]) },
  );
  const lineHook = jest.spyOn(lineComponents, 'useLineDetails');

  await pressControl('Add items');

  expect(lineHook).not.toHaveBeenCalled();
});

it("stops the call banner's timer while another screen covers the map", async () => {
  const table = buildTable({ tab: buildTab(), openCall: buildCall() });
  await renderScreen('Home', undefined, { snapshot: buildSnapshot([table]) });
  await navigateToScreen('Profile', undefined);
  const bannerHook = jest.spyOn(callHooks, 'useWaitingTime');

  await advanceTime(3000);

  expect(bannerHook).not.toHaveBeenCalled();
});

it('renders only the changed table of a 400-table map', async () => {
  const tables = Array.from({ length: 400 }, (_table, index) =>
    buildTable({
      id: `table-${index}`,
      label: `T${index}`,
      x: (index % 20) * 120,
      y: Math.floor(index / 20) * 120,
    }),
  );
  const { network } = await renderScreen('Home', undefined, { snapshot: buildSnapshot(tables) });
  const tableHook = jest.spyOn(tableHooks, 'useTableSummary');

  act(() =>
    network.emitEvent('table.changed', buildTable({ tab: buildTab(), x: 120, revision: 2 })),
  );
  await advanceTime();

  expect(tableHook.mock.calls.map(([table]) => table.label)).toEqual(['T1']);
});
