import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../test/factories';
import { renderScreen } from '../../../test/renderApp';
import { ANA, INVITED_ZOE, LEO } from '../../../test/staff';

it('shows the staff counts to a manager', async () => {
  await renderScreen('Home', { screen: 'More' }, { staff: [ANA, LEO, INVITED_ZOE] });

  expect(screen.getByLabelText('Staff, 2 active · 1 invited')).toBeOnTheScreen();
});

it('shows only the phone settings to a waiter', async () => {
  await renderScreen('Home', { screen: 'More' }, { account: buildAccount({ member: LEO }) });

  expect(screen.getByText('This phone')).toBeOnTheScreen();
  expect(screen.queryByText('Settings')).not.toBeOnTheScreen();
});
