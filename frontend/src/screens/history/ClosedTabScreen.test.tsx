import { screen } from '@testing-library/react-native';
import { buildLine, buildTab, SERVICE_TIME } from '../../../test/factories';
import { navigateToScreen, pressControl, renderScreen } from '../../../test/renderApp';
import type { Line } from '../../api/types';

async function renderClosedTab(lines: Line[]): Promise<void> {
  const { network } = await renderScreen('Home', undefined);
  network.setHandler('GET /tabs/tab-1', () =>
    buildTab({ status: 'closed', closedAt: SERVICE_TIME, lines }),
  );
  await navigateToScreen('ClosedTab', { tabId: 'tab-1' });
}

it('shows the lines', async () => {
  await renderClosedTab([buildLine()]);

  expect(screen.getByText('Soup')).toBeOnTheScreen();
});

it('has no control that changes a line', async () => {
  await renderClosedTab([buildLine()]);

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

describe('a tab without lines', () => {
  beforeEach(() => renderClosedTab([]));

  it('shows "No order"', () => {
    expect(screen.getByText('No order')).toBeOnTheScreen();
  });

  it('offers no check', () => {
    expect(screen.queryByText('Print the check again')).not.toBeOnTheScreen();
  });
});
