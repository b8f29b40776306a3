import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAP_PADDING_POINTS } from '../../domain/mapGeometry';
import type { CanvasState } from '../../hooks/editableFrame';
import { createThemedStyles } from '../../styles/theme';

interface SnapGuideProps {
  canvas: CanvasState;
  axis: 'x' | 'y';
}

/** The line along which the dragged table aligns with a neighbor. */
export function SnapGuide({ canvas: { guides, scale }, axis }: SnapGuideProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const coordinate = guides.get()[axis];
    const offset = (coordinate ?? 0) * scale + MAP_PADDING_POINTS;
    return {
      opacity: coordinate === null ? 0 : 1,
      transform: [axis === 'x' ? { translateX: offset } : { translateY: offset }],
    };
  });
  return <Animated.View style={[styles.guide, styles[axis], positionStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  guide: { position: 'absolute', backgroundColor: colors.accent, pointerEvents: 'none' },
  x: { top: 0, bottom: 0, left: -1, width: 2 },
  y: { left: 0, right: 0, top: -1, height: 2 },
}));
