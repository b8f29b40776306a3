import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../test/fakes/adapters';
import { renderApp } from '../../../test/renderApp';

it('offers Try again when the account does not load', async () => {
  await renderApp(createFakeAdapters({ isReachable: false }));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
