import { screen } from '@testing-library/react-native';
import { buildSnapshot, buildTab, buildTable } from './factories';
import type { FakeServer } from './fakes/FakeServer';
import { createFakeAdapters } from './fakes/adapters';
import { pressControl, renderApp } from './renderApp';

export const UPDATE_ROUTE = 'PATCH /restaurants/restaurant-1';
const currencies = [
  { code: 'JPY', name: 'Japanese Yen' },
  { code: 'GBP', name: 'British Pound' },
  { code: 'USD', name: 'US Dollar' },
];
const timeZones = [
  { id: 'America/Sao_Paulo', city: 'São Paulo', country: 'Brazil', utcOffset: 'GMT-03:00' },
  { id: 'Europe/Unsupported', city: 'Unsupported', country: 'Spain', utcOffset: 'GMT+01:00' },
];

/** T1 has a printed check, and the server accepts every update. */
export async function renderRestaurantSettings(): Promise<FakeServer> {
  const table = buildTable({ status: 'checkPrinted', tab: buildTab({ status: 'checkPrinted' }) });
  const adapters = createFakeAdapters({ snapshot: buildSnapshot([table]) });
  const server = adapters.network;
  server.setHandler('GET /currencies', () => ({ currencies }));
  server.setHandler('GET /time-zones', () => ({ timeZones }));
  server.setHandler(UPDATE_ROUTE, () => server.account.restaurant);
  await renderApp(adapters);
  await pressControl('More');
  await pressControl('Restaurant and service fee, 10% · US Dollar');
  return server;
}

export function listOptionLabels(): string[] {
  return screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
}
