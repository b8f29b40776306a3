import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import tokens from '../../styles/tokens.json';
import { Header } from './Header';

it.each([
  { title: 'Add to T12', fontScale: 1, expectedPreset: 'title' },
  { title: 'Add to MEZZANINE8', fontScale: 1, expectedPreset: 'compactTitle' },
  { title: 'Add to T12', fontScale: 1.3, expectedPreset: 'compactTitle' },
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

it.each([
  { title: 'T1', expectedLineCount: 2 },
  { title: 'T1 · Montmorency-Fotheringham', expectedLineCount: 1 },
])(
  'gives a long subtitle $expectedLineCount lines below "$title"',
  ({ title, expectedLineCount }) => {
    const subtitle = '3 comensales · recién abierta';
    render(<Header title={title} subtitle={subtitle} />);

    fireEvent(screen.getByText(title), 'layout', {
      nativeEvent: { layout: { width: 130, height: 28 } },
    });

    expect(screen.getByText(subtitle)).toHaveProp('numberOfLines', expectedLineCount);
  },
);
