import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { createThemedStyles, radius, size } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is counted, for the accessibility labels. */
  name: string;
  value: number;
  /** With a `min` of 0, the last step down shows as a removal. */
  min: number;
  max: number;
  isLarge?: boolean;
  onChange(value: number): void;
}

export function Stepper({ name, value, min, max, isLarge, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRemoval = min === 0 && value === 1;

  function changeValue(nextValue: number): void {
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  function renderButton(icon: IconName, label: string, nextValue: number): ReactElement {
    const isDisabled = nextValue < min || nextValue > max;
    return (
      <Touchable
        accessibilityLabel={label}
        disabled={isDisabled}
        hitSlop={6}
        onPress={() => changeValue(nextValue)}
        style={[styles.button, isLarge && styles.largeButton]}
      >
        <Icon name={icon} size={19} color={isDisabled ? 'freeBorder' : 'text'} />
      </Touchable>
    );
  }

  return (
    <View style={styles.stepper}>
      {isRemoval
        ? renderButton('trash-outline', t('common.stepper.remove', { name }), 0)
        : renderButton('remove', t('common.stepper.decrease', { name }), value - 1)}
      <Text preset="bodyStrong" isTabular isCentered style={styles.value}>
        {value}
      </Text>
      {renderButton('add', t('common.stepper.increase', { name }), value + 1)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { width: 36, height: 38, alignItems: 'center', justifyContent: 'center' },
  largeButton: { width: 46, height: size.buttonHeight - 2 },
  value: { minWidth: 20 },
}));
