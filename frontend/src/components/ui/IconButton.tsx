import type { ReactElement } from 'react';
import { createThemedStyles, radius, size } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<
  TouchableProps,
  'accessibilityLabel' | 'onPress' | 'unavailableReason'
> {
  icon: IconName;
  variant?: 'onHeader' | 'neutral';
}

export function IconButton({
  icon,
  variant = 'onHeader',
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      hitSlop={(size.minTouchTarget - size.compactButtonHeight) / 2}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={21} color={variant === 'onHeader' ? 'onHeader' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: size.compactButtonHeight,
    height: size.compactButtonHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  onHeader: { backgroundColor: colors.headerControl },
  neutral: { backgroundColor: colors.surfaceMuted },
}));
