import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fixedColors, spacing, useColors } from '../../styles/theme';

export const MAX_PAPER_WIDTH_POINTS = 420;
const TOOTH_COUNT = 24;
const TOOTH_HEIGHT_POINTS = 7;
const EDGE_WIDTH_POINTS = 2 * TOOTH_HEIGHT_POINTS * TOOTH_COUNT;
const TOOTH_PATH = `l${TOOTH_HEIGHT_POINTS} ${TOOTH_HEIGHT_POINTS} ${TOOTH_HEIGHT_POINTS} -${TOOTH_HEIGHT_POINTS}`;
const EDGE_PATH = `M0 0${TOOTH_PATH.repeat(TOOTH_COUNT)}`;

/** Receipt paper with a torn edge. It is white in both color schemes: use `fixedColors.ink` on it. */
export function PaperFrame({ children }: { children: ReactNode }): ReactElement {
  const borderColor = useColors().border;
  return (
    <View style={styles.frame}>
      <View style={[styles.paper, { borderColor }]}>{children}</View>
      <Svg
        width="100%"
        height={TOOTH_HEIGHT_POINTS}
        viewBox={`0 0 ${EDGE_WIDTH_POINTS} ${TOOTH_HEIGHT_POINTS}`}
        preserveAspectRatio="none"
        aria-hidden
      >
        <Path d={EDGE_PATH} fill={fixedColors.paper} stroke={borderColor} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: MAX_PAPER_WIDTH_POINTS, alignSelf: 'center' },
  paper: {
    paddingHorizontal: 18,
    paddingTop: 20,
    paddingBottom: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    backgroundColor: fixedColors.paper,
  },
});
