import { screen } from '@testing-library/react-native';
import { buildMenu, buildMenuItem } from '../../../test/factories';
import { advanceTime, enterText, pressControl, renderScreen } from '../../../test/renderApp';

async function enterItem(name: string, price: string): Promise<void> {
  await enterText('Name', name);
  await enterText('Price', price);
}

it.each(['12,50', '12.50'])('saves the price %s as 1250 cents', async (price) => {
  const { network } = await renderScreen('MenuItemEditor', {});

  await enterItem('Burrata', price);
  await pressControl('Save');

  expect(network.listRequestBodies('POST /menu/items')).toMatchObject([
    { categoryId: 'starters', name: 'Burrata', priceCents: 1250 },
  ]);
});

describe('Save and add another', () => {
  beforeEach(async () => {
    const { network } = await renderScreen('MenuItemEditor', {});
    network.setHandler('POST /menu/items', () => buildMenuItem());
    await enterItem('Lemonade', '5');
    await pressControl('Print to kitchen');
    await pressControl('Save and add another');
  });

  it('clears the name', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('keeps the kitchen setting', () => {
    expect(screen.getByRole('switch', { name: 'Print to kitchen' })).not.toBeChecked();
  });
});

it('creates a new category once when saving the item is retried', async () => {
  const { network } = await renderScreen(
    'MenuItemEditor',
    {},
    { menu: buildMenu([], { categories: [] }) },
  );
  network.setHandler('POST /menu/categories', () => ({ id: 'drinks' }));
  await enterItem('Lemonade', '5');
  await pressControl('Drinks');

  await pressControl('Save');
  await pressControl('Save');

  expect(network.listRequestBodies('POST /menu/categories')).toMatchObject([{ name: 'Drinks' }]);
  expect(network.listRequestBodies('POST /menu/items')).toHaveLength(2);
});

it('repeats the ID when saving is retried', async () => {
  const { network } = await renderScreen('MenuItemEditor', {});
  await enterItem('Lemonade', '5');

  await pressControl('Save');
  await pressControl('Save');

  const [firstBody, secondBody] = network.listRequestBodies('POST /menu/items');
  expect(firstBody).toHaveProperty('id');
  expect(secondBody).toEqual(firstBody);
});

it('gives the next item another ID', async () => {
  const { network } = await renderScreen('MenuItemEditor', {});
  const ids = new Set<string>();
  network.setHandler('POST /menu/items', ({ id }: { id: string }) => {
    ids.add(id);
    return buildMenuItem({ id });
  });

  for (const name of ['Lemonade', 'Cola']) {
    await enterItem(name, '5');
    await pressControl('Save and add another');
  }

  expect(ids.size).toBe(2);
});

it('sends only the changed fields of an existing item', async () => {
  const { network } = await renderScreen('MenuItemEditor', { itemId: 'soup' });

  await enterText('Price', '11');
  await pressControl('Save');

  expect(network.listRequestBodies('PATCH /menu/items/soup')).toEqual([{ priceCents: 1100 }]);
});

describe('a save while the server is unreachable', () => {
  beforeEach(async () => {
    const { network } = await renderScreen('MenuItemEditor', {});
    await enterItem('Burrata', '18');
    network.isReachable = false;
    await pressControl('Save and add another');
  });

  it('shows the error', () => {
    expect(screen.getByText(/^No answer from the server/)).toBeOnTheScreen();
  });

  it('keeps the input', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Burrata');
  });
});

it('asks before it discards unsaved input', async () => {
  await renderScreen('MenuItemEditor', {});
  await enterText('Name', 'Burrata');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves once discarding is confirmed', async () => {
  await renderScreen('MenuItemEditor', {});
  await enterText('Name', 'Burrata');
  await pressControl('Back');

  await pressControl('Discard');

  expect(screen.queryByText('New item')).not.toBeOnTheScreen();
});

it('stays on the menu when a save finishes after the form was left', async () => {
  const responseDelayMs = 5000;
  const { network } = await renderScreen('MenuEditor', undefined);
  network.setHandler(
    'PATCH /menu/items/soup',
    () => new Promise((resolve) => setTimeout(resolve, responseDelayMs, buildMenuItem())),
  );
  await pressControl('Soup, $10.00');
  await pressControl('Save');

  await pressControl('Back');
  await advanceTime(responseDelayMs);

  expect(screen.getByRole('button', { name: 'Add category' })).toBeOnTheScreen();
});

it('leaves after deleting the item', async () => {
  const { network } = await renderScreen('MenuItemEditor', { itemId: 'soup' });
  network.setHandler('DELETE /menu/items/soup', () => buildMenuItem());

  await pressControl('Delete');
  await pressControl('Delete Soup');

  expect(screen.queryByText('Edit item')).not.toBeOnTheScreen();
});
