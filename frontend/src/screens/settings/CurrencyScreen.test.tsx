import { screen } from '@testing-library/react-native';
import { createErrorResponse, type FakeServer } from '../../../test/fakes/FakeServer';
import { pressControl } from '../../../test/renderApp';
import {
  listOptionLabels,
  renderRestaurantSettings,
  UPDATE_ROUTE,
} from '../../../test/restaurantSettings';

let server: FakeServer;

beforeEach(async () => {
  server = await renderRestaurantSettings();
  await pressControl('Currency, US Dollar');
});

it('lists the current currency first, then the others by name', () => {
  expect(listOptionLabels()).toEqual(['US Dollar, USD', 'British Pound, GBP', 'Japanese Yen, JPY']);
});

it('saves the currency on a tap', async () => {
  await pressControl(/^British Pound/);

  expect(server.listRequestBodies(UPDATE_ROUTE)).toEqual([{ currency: 'GBP' }]);
});

it('explains a refused currency', async () => {
  server.setHandler(UPDATE_ROUTE, () => createErrorResponse(422, 'currency_decimals_differ'));

  await pressControl(/^Japanese Yen/);

  expect(screen.getByText(/different number of decimals/)).toBeOnTheScreen();
});
