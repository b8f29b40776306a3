import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import { spacing } from '../../styles/theme';

/** An SVG, because iOS cannot draw a dashed border on one side of a view. */
export function DashedRule({ color }: { color: string }): ReactElement {
  return (
    <Svg width="100%" height={spacing.lg} aria-hidden>
      <Line x2="100%" y1="50%" y2="50%" stroke={color} strokeDasharray="5 3" />
    </Svg>
  );
}
