import { screen } from '@testing-library/react-native';
import { buildMenu, buildMenuItem } from '../../../test/factories';
import { createErrorResponse, type FakeServer } from '../../../test/fakes/FakeServer';
import { pressControl, renderScreen } from '../../../test/renderApp';

const ORDER_ROUTE = 'PUT /menu/categories/starters/item-order';
const menu = buildMenu([buildMenuItem(), buildMenuItem({ id: 'olives', name: 'Olives' })]);

let network: FakeServer;

beforeEach(async () => {
  ({ network } = await renderScreen('MenuOrder', { categoryId: 'starters' }, { menu }));
});

function listNames(): string[] {
  return screen.getAllByText(/^(Soup|Olives)$/).map((text) => text.props.children);
}

it('saves the order after a move', async () => {
  await pressControl('Move Olives up');

  expect(network.listRequestBodies(ORDER_ROUTE)).toEqual([{ ids: ['olives', 'soup'] }]);
});

it('shows a move before the server answers', async () => {
  network.setHandler(ORDER_ROUTE, () => new Promise(() => {}));

  await pressControl('Move Soup down');

  expect(listNames()).toEqual(['Olives', 'Soup']);
});

it('restores the order when saving fails', async () => {
  network.setHandler(ORDER_ROUTE, () => createErrorResponse(503, 'unavailable'));

  await pressControl('Move Soup down');

  expect(listNames()).toEqual(['Soup', 'Olives']);
});
