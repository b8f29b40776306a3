import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, renderScreen } from '../../../test/renderApp';
import tokens from '../../styles/tokens.json';

it('applies the dark theme immediately', async () => {
  await renderScreen('Appearance', undefined);

  await pressControl('Dark');

  expect(screen.getByText('Dark')).toHaveStyle({ color: tokens.colors.dark.text });
});

it('applies the language immediately', async () => {
  await renderScreen('Appearance', undefined);

  await pressControl('Español');

  expect(screen.getByText('Apariencia')).toBeOnTheScreen();
});

it('keeps the language after a restart', async () => {
  const adapters = await renderScreen('Appearance', undefined);
  await pressControl('Español');
  screen.unmount();

  await renderApp(adapters);

  expect(screen.getByText('Mesas')).toBeOnTheScreen();
});
