import { act, screen } from '@testing-library/react-native';
import { changeAppState } from '../../../test/appState';
import { buildSnapshot, buildTable } from '../../../test/factories';
import { advanceTime, renderScreen } from '../../../test/renderApp';
import { createAppServices } from '../../sync/appServices';
import { SNAPSHOT_QUERY_KEY } from '../../sync/queries';

const RENAMED_TABLE = buildTable({ label: 'T9', revision: 2 });

it('refetches the tables when the app returns from the background', async () => {
  const { network } = await renderScreen('Home', undefined);
  network.snapshot = buildSnapshot([RENAMED_TABLE], { revision: 2 });

  changeAppState('active');
  await advanceTime();

  expect(screen.getByLabelText('T9, free')).toBeOnTheScreen();
});

it('stores the tables when the app enters the background', async () => {
  const adapters = await renderScreen('Home', undefined);
  act(() => adapters.network.emitEvent('table.changed', RENAMED_TABLE));

  changeAppState('background');

  expect(createAppServices(adapters).queryClient.getQueryData(SNAPSHOT_QUERY_KEY)).toMatchObject({
    tables: [RENAMED_TABLE],
  });
});
