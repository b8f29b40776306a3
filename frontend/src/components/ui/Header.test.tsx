import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import tokens from '../../styles/tokens.json';
import { Header } from './Header';

it.each([
  { title: 'Add to T1', fontScale: 1, expectedPreset: 'title' },
  { title: 'Add to MEZZANINE8', fontScale: 1, expectedPreset: 'compactTitle' },
  { title: 'Add to T1', fontScale: 1.3, expectedPreset: 'compactTitle' },
] as const)(
  'uses $expectedPreset for "$title" at font scale $fontScale in 130 points',
  ({ title, fontScale, expectedPreset }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    render(<Header title={title} />);

    fireEvent(screen.getByText(title), 'layout', {
      nativeEvent: { layout: { width: 130, height: 28 } },
    });

    expect(screen.getByText(title)).toHaveStyle({
      fontSize: tokens.typography[expectedPreset].size,
    });
  },
);
