import { act, screen } from '@testing-library/react-native';
import { buildLine, buildTab, SERVICE_TIME } from '../../../test/factories';
import { advanceTime, pressControl, renderScreen } from '../../../test/renderApp';
import type { Line } from '../../api/types';
import { navigationRef } from '../../navigation/MemberNavigator';

async function renderClosedTab(lines: Line[]): Promise<void> {
  const { network } = await renderScreen('Home', undefined);
  network.setHandler('GET /tabs/tab-1', () =>
    buildTab({ status: 'closed', closedAt: SERVICE_TIME, lines }),
  );
  act(() => navigationRef.navigate('ClosedTab', { tabId: 'tab-1' }));
  await advanceTime();
}

it('shows the lines without controls that change them', async () => {
  await renderClosedTab([buildLine()]);

  expect(screen.getByText('Soup')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Soup|Repeat/ })).not.toBeOnTheScreen();
});

it('shows who cancelled a line and why', async () => {
  await renderClosedTab([
    buildLine({ status: 'cancelled', cancelReason: 'Sold out', cancelledByName: 'Leo' }),
  ]);

  expect(screen.getByText('Sold out · Leo')).toBeOnTheScreen();
});

it('opens the check', async () => {
  await renderClosedTab([buildLine()]);

  await pressControl('Print the check again');

  expect(screen.getByText('Check for T1')).toBeOnTheScreen();
});

it('offers no check for a tab without an order', async () => {
  await renderClosedTab([]);

  expect(screen.getByText('No order')).toBeOnTheScreen();
  expect(screen.queryByText('Print the check again')).not.toBeOnTheScreen();
});
