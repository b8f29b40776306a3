import { screen } from '@testing-library/react-native';
import { buildCallingTable } from '../../../test/calls';
import { buildSnapshot } from '../../../test/factories';
import { advanceTime, renderApp, renderScreen } from '../../../test/renderApp';
import { OFFLINE_NOTICE_DELAY_MS } from '../../hooks/connection';

it('offers no Attend while offline', async () => {
  const snapshot = buildSnapshot([buildCallingTable(4)]);
  const adapters = await renderScreen('Home', undefined, { snapshot });
  screen.unmount();
  adapters.network.isReachable = false;
  await renderApp(adapters);

  await advanceTime(OFFLINE_NOTICE_DELAY_MS);

  expect(screen.queryByLabelText('Attend T4')).not.toBeOnTheScreen();
});
