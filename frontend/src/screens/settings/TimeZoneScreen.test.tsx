import { screen } from '@testing-library/react-native';
import type { FakeServer } from '../../../test/fakes/FakeServer';
import { enterText, pressControl } from '../../../test/renderApp';
import {
  listOptionLabels,
  renderRestaurantSettings,
  UPDATE_ROUTE,
} from '../../../test/restaurantSettings';

let server: FakeServer;

beforeEach(async () => {
  server = await renderRestaurantSettings();
  await pressControl(/^Time zone, /);
});

it.each(['sao paulo', 'BRAZIL'])('finds São Paulo by "%s"', async (query) => {
  await enterText('City or country', query);

  expect(listOptionLabels()).toEqual(['São Paulo, Brazil · GMT-03:00']);
});

it('suggests the country if nothing matches', async () => {
  await enterText('City or country', 'Campinas');

  expect(screen.getByText(/Try your country/)).toBeOnTheScreen();
});

it('does not save a zone that the phone cannot format', async () => {
  await pressControl(/^Unsupported/);

  expect(server.listRequestBodies(UPDATE_ROUTE)).toEqual([]);
});
