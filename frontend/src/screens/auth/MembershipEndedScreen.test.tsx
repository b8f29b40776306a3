import { screen } from '@testing-library/react-native';
import { buildMember, buildRestaurant } from '../../../test/factories';
import { pressControl, renderScreen } from '../../../test/renderApp';
import { publishAccountChange } from '../../../test/staff';

const NO_MEMBERSHIP = { member: null, restaurant: null };

it('names the restaurant that removed the member', async () => {
  const { network } = await renderScreen('Home', undefined);

  await publishAccountChange(network, NO_MEMBERSHIP);

  expect(screen.getByText('You are no longer on the staff of Test Bistro.')).toBeOnTheScreen();
});

it('names the tables with unsent work', async () => {
  const { network } = await renderScreen('Home', undefined);
  await pressControl('T1, free');
  await pressControl('3 guests');

  await publishAccountChange(network, NO_MEMBERSHIP);

  expect(screen.getByText('Unsent work for T1')).toBeOnTheScreen();
});

it('continues to Create restaurant', async () => {
  const { network } = await renderScreen('Home', undefined);
  await publishAccountChange(network, NO_MEMBERSHIP);

  await pressControl('Continue');

  expect(screen.getByText('Create restaurant')).toBeOnTheScreen();
});

it('does not show the cached tables in the next restaurant', async () => {
  const { network } = await renderScreen('Home', undefined);
  network.setHandler('GET /tables', () => Promise.reject(new Error('connection reset')));
  await publishAccountChange(network, {
    member: buildMember({ id: 'member-2', restaurantId: 'restaurant-2' }),
    restaurant: buildRestaurant({ id: 'restaurant-2', name: 'Chez Max' }),
  });

  await pressControl('Continue');

  expect(screen.getByText('Chez Max')).toBeOnTheScreen();
  expect(screen.queryByLabelText('T1, free')).not.toBeOnTheScreen();
});
