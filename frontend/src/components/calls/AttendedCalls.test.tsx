import { act, screen } from '@testing-library/react-native';
import { setServerReachable } from '../../../test/connection';
import { pressControl, renderScreen } from '../../../test/renderApp';

it('offers no retry while the phone is offline', async () => {
  const { network } = await renderScreen('Home', undefined);
  await act(() => setServerReachable(network, false));

  await pressControl('Calls');

  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});
