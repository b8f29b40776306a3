import { render, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/renderApp';
import { Text } from '../ui/Text';
import { ErrorBoundary } from './ErrorBoundary';

it('renders its children again on Restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderChild = jest.fn((): React.ReactNode => {
    throw new Error('render failure');
  });
  const Child = () => renderChild();
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  renderChild.mockImplementation(() => <Text>Recovered</Text>);
  await pressControl('Restart');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
