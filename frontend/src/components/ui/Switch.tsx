import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, createThemedStyles, fixedColors, radius } from '../../styles/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL_POINTS = 20;

interface SwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ accessibilityLabel, isOn, onChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL_POINTS : 0, { duration: ANIMATION_DURATION_MS }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={accessibilityLabel}
      hitSlop={10}
      onPress={() => onChange(!isOn)}
      style={[styles.track, isOn && styles.activeTrack]}
    >
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<SwitchProps, 'isOn' | 'onChange'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      control={<Switch accessibilityLabel={rowProps.title} isOn={isOn} onChange={onChange} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.freeBorder },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: fixedColors.paper },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
