import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount, buildMenu, buildRestaurant, buildSnapshot } from '../../../test/factories';
import { advanceTime, pressControl, renderScreen } from '../../../test/renderApp';
import { ANA, INVITED_ZOE, LEO } from '../../../test/staff';

const account = buildAccount({ restaurant: buildRestaurant({ isSetupDismissed: false }) });

it('shows the progress of a new restaurant on the Table Map', async () => {
  await renderScreen('Home', undefined, {
    account,
    menu: buildMenu([]),
    snapshot: buildSnapshot([]),
  });

  expect(screen.getByText('0 of 5 done')).toBeOnTheScreen();
});

it('is not offered to a waiter', async () => {
  await renderScreen('Home', undefined, { account: { ...account, member: LEO } });

  expect(screen.queryByText('Getting started')).not.toBeOnTheScreen();
});

it('marks the steps whose data exists as done', async () => {
  await renderScreen('Setup', undefined, { account, staff: [ANA, INVITED_ZOE] });

  expect(screen.getAllByLabelText(/, Done$/).map((row) => row.props.accessibilityLabel)).toEqual([
    'Add your tables, Done',
    'Add your menu, Done',
    'Invite your staff, Done',
  ]);
});

it('opens the first incomplete step with the primary action', async () => {
  await renderScreen('Setup', undefined, { account, menu: buildMenu([]) });

  fireEvent.press(screen.getByLabelText('Add your menu'));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Menu' })).toBeOnTheScreen();
});

it('leaves the Table Map once dismissed', async () => {
  const { network } = await renderScreen('Setup', undefined, { account });
  network.setHandler('PATCH /restaurants/restaurant-1', (changes: object) => {
    network.account = buildAccount({
      restaurant: buildRestaurant({ ...account.restaurant, ...changes }),
    });
    return network.account.restaurant;
  });

  await pressControl('Hide this checklist');
  await advanceTime();

  expect(screen.getByLabelText('T1, free')).toBeOnTheScreen();
  expect(screen.queryByText('Getting started')).not.toBeOnTheScreen();
});
