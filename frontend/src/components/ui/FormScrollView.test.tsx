import { fireEvent, render, screen } from '@testing-library/react-native';
import { FormScrollView } from './FormScrollView';

const OVERFLOW_STYLE = { borderColor: 'gray' };

function renderScrollView({
  height,
  contentHeight,
}: {
  height: number;
  contentHeight: number;
}): void {
  render(<FormScrollView overflowStyle={OVERFLOW_STYLE} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
  fireEvent(screen.root, 'contentSizeChange', 360, contentHeight);
}

it('applies overflowStyle when the content is taller than the view', () => {
  renderScrollView({ height: 300, contentHeight: 400 });

  expect(screen.root).toHaveStyle(OVERFLOW_STYLE);
});

it('omits overflowStyle when the content fits', () => {
  renderScrollView({ height: 300, contentHeight: 300 });

  expect(screen.root).not.toHaveStyle(OVERFLOW_STYLE);
});
