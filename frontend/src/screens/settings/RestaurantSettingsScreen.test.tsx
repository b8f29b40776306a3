import { screen } from '@testing-library/react-native';
import { buildSnapshot, buildTab, buildTable } from '../../../test/factories';
import { createErrorResponse, type FakeServer } from '../../../test/fakes/FakeServer';
import { createFakeAdapters } from '../../../test/fakes/adapters';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';

const UPDATE_ROUTE = 'PATCH /restaurants/restaurant-1';
const currencies = [
  { code: 'JPY', name: 'Japanese Yen' },
  { code: 'GBP', name: 'British Pound' },
  { code: 'USD', name: 'US Dollar' },
];
const timeZones = [
  { id: 'America/Sao_Paulo', city: 'São Paulo', country: 'Brazil', utcOffset: 'GMT-03:00' },
  { id: 'Europe/Unsupported', city: 'Unsupported', country: 'Spain', utcOffset: 'GMT+01:00' },
];

let server: FakeServer;

beforeEach(async () => {
  const table = buildTable({ status: 'checkPrinted', tab: buildTab({ status: 'checkPrinted' }) });
  const adapters = createFakeAdapters({ snapshot: buildSnapshot([table]) });
  server = adapters.network;
  server.setHandler('GET /currencies', () => ({ currencies }));
  server.setHandler('GET /time-zones', () => ({ timeZones }));
  server.setHandler(UPDATE_ROUTE, () => server.account.restaurant);
  await renderApp(adapters);
  await pressControl('More');
  await pressControl('Restaurant and service fee, 10% · US Dollar');
});

function listOptionLabels(): string[] {
  return screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
}

it('sends only the edited name', async () => {
  await pressControl(/^Restaurant name/);
  await enterText('Name', 'Chez Ana');
  await pressControl('Save');

  expect(server.listRequestBodies(UPDATE_ROUTE)).toEqual([{ name: 'Chez Ana' }]);
});

it('saves the print language on a tap', async () => {
  await pressControl(/^Print language/);
  await pressControl('Français');

  expect(server.listRequestBodies(UPDATE_ROUTE)).toEqual([{ language: 'fr' }]);
});

describe('service fee', () => {
  beforeEach(() => pressControl('Service fee, 10%'));

  it.each([
    ['12,5', 12.5],
    ['8.35', 8.35],
    ['20', 20],
  ])('saves %s as %d', async (text, serviceFeePct) => {
    await enterText('Percentage', text);
    await pressControl('Save');

    expect(server.listRequestBodies(UPDATE_ROUTE)).toEqual([{ serviceFeePct }]);
  });

  it.each(['', '20.01', '1.234', '-1'])('rejects "%s"', async (text) => {
    await enterText('Percentage', text);
    await pressControl('Save');

    expect(screen.getByText(/^Enter a number from 0 to 20/)).toBeOnTheScreen();
  });

  it('fills the field from a preset', async () => {
    await pressControl('No fee');

    expect(screen.getByLabelText('Percentage')).toHaveDisplayValue('0');
  });

  it('names the checks that a change invalidates', () => {
    expect(screen.getByText('Print the check again for T1.')).toBeOnTheScreen();
  });
});

describe('currency', () => {
  beforeEach(() => pressControl('Currency, US Dollar'));

  it('lists the current currency first, then the others by name', () => {
    expect(listOptionLabels()).toEqual([
      'US Dollar, USD',
      'British Pound, GBP',
      'Japanese Yen, JPY',
    ]);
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
});

describe('time zone', () => {
  beforeEach(() => pressControl(/^Time zone, /));

  it.each(['sao paulo', 'BRAZIL'])('finds São Paulo by "%s"', async (query) => {
    await enterText('Search by city or country', query);

    expect(listOptionLabels()).toEqual(['São Paulo, Brazil · GMT-03:00']);
  });

  it('suggests the country if nothing matches', async () => {
    await enterText('Search by city or country', 'Campinas');

    expect(screen.getByText(/Try your country/)).toBeOnTheScreen();
  });

  it('does not save a zone that the phone cannot format', async () => {
    await pressControl(/^Unsupported/);

    expect(server.listRequestBodies(UPDATE_ROUTE)).toEqual([]);
  });
});
