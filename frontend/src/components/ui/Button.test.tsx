import Ionicons from '@expo/vector-icons/Ionicons';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Button } from './Button';

it.each([
  { shape: 'large', isExpanded: true, fontScale: 1, expectedIconCount: 1 },
  { shape: 'large', isExpanded: true, fontScale: 1.3, expectedIconCount: 0 },
  { shape: 'large', isExpanded: false, fontScale: 1.3, expectedIconCount: 1 },
  { shape: 'action', isExpanded: true, fontScale: 1.3, expectedIconCount: 1 },
] as const)(
  'has $expectedIconCount icons with shape $shape, isExpanded $isExpanded and font scale $fontScale',
  ({ shape, isExpanded, fontScale, expectedIconCount }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    render(
      <Button
        label="Add item"
        icon="add"
        shape={shape}
        isExpanded={isExpanded}
        onPress={jest.fn()}
      />,
    );

    expect(screen.UNSAFE_queryAllByType(Ionicons)).toHaveLength(expectedIconCount);
  },
);
