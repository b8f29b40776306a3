import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import type { Size } from '../../domain/mapGeometry';
import type { MapViewport } from '../../hooks/mapViewport';
import { createThemedStyles, radius, spacing, useColors } from '../../styles/theme';
import { Fill } from '../ui/Row';

const DOT_SPACING_POINTS = 20;

/** The dotted card on which tables are drawn. */
export function MapSurface({ children, style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const patternId = useId();
  return (
    <View {...viewProps} style={[styles.surface, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
        <Defs>
          <Pattern
            id={patternId}
            width={DOT_SPACING_POINTS}
            height={DOT_SPACING_POINTS}
            patternUnits="userSpaceOnUse"
          >
            <Circle
              cx={DOT_SPACING_POINTS / 2}
              cy={DOT_SPACING_POINTS / 2}
              r={1}
              fill={colors.border}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      {children}
    </View>
  );
}

interface MapContentProps extends ViewProps {
  viewport: MapViewport;
  size: Size;
}

/** Fills a MapSurface, and pans and zooms its children. */
export function MapContent({
  viewport,
  size,
  children,
  ...viewProps
}: MapContentProps): ReactElement {
  const styles = useStyles();
  return (
    <GestureDetector gesture={viewport.gesture}>
      <Fill {...viewProps} collapsable={false}>
        <Animated.View testID="map-content" style={[styles.content, size, viewport.contentStyle]}>
          {children}
        </Animated.View>
      </Fill>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    flex: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { position: 'absolute', transformOrigin: 'top left' },
}));
