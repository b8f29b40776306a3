import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from '../ui/Text';
import { BannerStack } from './BannerStack';

function buildStack(titles: string[]): ReactElement {
  return (
    <BannerStack
      banners={titles.map((title) => (
        <Text key={title}>{title}</Text>
      ))}
    />
  );
}

it('has no count beside a single banner', () => {
  render(buildStack(['First']));

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('counts the banners after the first', () => {
  render(buildStack(['First', 'Second', 'Third']));

  expect(screen.getByLabelText('2 more alerts')).toHaveTextContent(/\+2/);
});

it('shows the other banners after a tap on the count', () => {
  render(buildStack(['First', 'Second']));

  fireEvent.press(screen.getByLabelText('1 more alert'));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('collapses once the other banners are resolved', () => {
  render(buildStack(['First', 'Second']));
  fireEvent.press(screen.getByLabelText('1 more alert'));

  screen.rerender(buildStack(['First']));
  screen.rerender(buildStack(['First', 'Third']));

  expect(screen.queryByText('Third')).not.toBeOnTheScreen();
});
