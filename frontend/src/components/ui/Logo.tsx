import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { LOGO_HEIGHT_SVG_UNITS, LOGO_PATH, LOGO_WIDTH_SVG_UNITS } from '../../styles/logo';
import { useColors, type ColorName } from '../../styles/theme';

interface LogoProps {
  width: number;
  color?: ColorName;
}

export function Logo({ width, color = 'accent' }: LogoProps): ReactElement {
  return (
    <Svg
      width={width}
      height={(width * LOGO_HEIGHT_SVG_UNITS) / LOGO_WIDTH_SVG_UNITS}
      viewBox={`0 0 ${LOGO_WIDTH_SVG_UNITS} ${LOGO_HEIGHT_SVG_UNITS}`}
      aria-hidden
    >
      <Path d={LOGO_PATH} fillRule="evenodd" fill={useColors()[color]} />
    </Svg>
  );
}
