import { screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildMember,
  buildMenu,
  buildMenuItem,
  buildOptionGroup,
} from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakes/FakeServer';
import { enterText, pressControl, renderScreen } from '../../../test/renderApp';

it('describes an item by its price, state and option groups', async () => {
  const item = buildMenuItem({ soldOut: true, optionGroupIds: ['size'] });
  const menu = buildMenu([item], { optionGroups: [buildOptionGroup()] });

  await renderScreen('MenuEditor', undefined, { menu });

  expect(screen.getByLabelText('Soup, $10.00 · sold out · Size')).toBeOnTheScreen();
});

it('denies a waiter', async () => {
  const account = buildAccount({ member: buildMember({ role: 'waiter' }) });

  await renderScreen('MenuEditor', undefined, { account });

  expect(screen.queryByText('Add item')).not.toBeOnTheScreen();
});

it('renders only the visible rows of 5,000 items', async () => {
  const items = Array.from({ length: 5000 }, (_item, index) =>
    buildMenuItem({ id: `item-${index}` }),
  );

  await renderScreen('MenuEditor', undefined, { menu: buildMenu(items) });

  expect(screen.getAllByText('Soup').length).toBeLessThan(50);
});

it('shows only the items that match the search, hidden ones included', async () => {
  const menu = buildMenu([
    buildMenuItem(),
    buildMenuItem({ id: 'pate', name: 'Pâté', active: false }),
  ]);
  await renderScreen('MenuEditor', undefined, { menu });

  await enterText('Search the menu', 'pate');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Show Pâté to waiters');
});

it('moves the switch before the server answers', async () => {
  const { network } = await renderScreen('MenuEditor', undefined);
  network.setHandler('PATCH /menu/items/soup', () => new Promise(() => {}));

  await pressControl('Show Soup to waiters');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

describe('a failed update', () => {
  beforeEach(async () => {
    const { network } = await renderScreen('MenuEditor', undefined);
    network.setHandler('PATCH /menu/items/soup', () => createErrorResponse(503, 'unavailable'));
    await pressControl('Show Soup to waiters');
  });

  it('reverts the switch', () => {
    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('shows its cause', () => {
    expect(screen.getByText(/^The server is unavailable/)).toBeOnTheScreen();
  });
});

it('renames a category', async () => {
  const { network } = await renderScreen('MenuEditor', undefined);

  await pressControl('Edit Starters');
  await enterText('Category name', 'Small plates');
  await pressControl('Save');

  expect(network.listRequestBodies('PATCH /menu/categories/starters')).toEqual([
    { name: 'Small plates' },
  ]);
});

it('counts the items outside the search when it confirms deleting their category', async () => {
  const menu = buildMenu([buildMenuItem(), buildMenuItem({ id: 'olives', name: 'Olives' })]);
  await renderScreen('MenuEditor', undefined, { menu });
  await enterText('Search the menu', 'soup');

  await pressControl('Edit Starters');
  await pressControl('Delete');

  expect(screen.getByText(/^Its 2 items are deleted too/)).toBeOnTheScreen();
});

it('shares the export with a byte order mark', async () => {
  const { network, fileTransfer } = await renderScreen('MenuEditor', undefined);
  network.setHandler('GET /menu/export', () => new Response('Category,Name,Price'));

  await pressControl('Menu tools');
  await pressControl(/^Export as CSV/);

  expect(fileTransfer.shareCsv).toHaveBeenCalledWith('menu.csv', '\uFEFFCategory,Name,Price');
});
