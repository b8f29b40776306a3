import type { ReactElement } from 'react';
import { ActivityIndicator, type ViewProps } from 'react-native';
import { useColors, type ColorName } from '../../styles/theme';

interface SpinnerProps extends Pick<ViewProps, 'aria-hidden'> {
  color?: ColorName;
}

export function Spinner({ color = 'primary', ...viewProps }: SpinnerProps): ReactElement {
  return <ActivityIndicator {...viewProps} color={useColors()[color]} />;
}
