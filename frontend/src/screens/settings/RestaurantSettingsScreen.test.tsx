import { screen } from '@testing-library/react-native';
import type { FakeServer } from '../../../test/fakes/FakeServer';
import { enterText, pressControl } from '../../../test/renderApp';
import { renderRestaurantSettings, UPDATE_ROUTE } from '../../../test/restaurantSettings';

let server: FakeServer;

beforeEach(async () => {
  server = await renderRestaurantSettings();
});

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
