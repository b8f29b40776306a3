import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FITTED_TEXT_PROPS, useHasLargeText } from '../../styles/fontScale';
import { radius, spacing, useColors } from '../../styles/theme';
import { COLORS_BY_TONE, type Tone } from './Badge';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';

export const BANNER_HEIGHT_POINTS = 56;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<
    ButtonProps,
    'label' | 'accessibilityLabel' | 'isLoading' | 'onPress' | 'unavailableReason'
  >;
  /** Shrinks the title and the message to one line each, so that the height is BANNER_HEIGHT_POINTS. */
  hasFixedHeight?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Further actions, below the message. */
  children?: ReactNode;
}

/** A card for something that needs action. It stays until the cause is resolved. */
export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  hasFixedHeight,
  style,
  children,
}: BannerProps): ReactElement {
  const { background, content } = COLORS_BY_TONE[tone];
  // Beside an action, large text needs the icon's width.
  const hasIcon = !(useHasLargeText() && action);
  const textProps = hasFixedHeight ? FITTED_TEXT_PROPS : {};
  return (
    <View
      testID="banner"
      style={[styles.banner, { backgroundColor: useColors()[background] }, style]}
    >
      <Row style={[styles.row, !action && styles.rowWithoutAction]}>
        {hasIcon && <Icon name={icon} size={22} color={content} />}
        <Fill style={!hasFixedHeight && styles.wrappingTexts}>
          <Text preset="bodyStrong" color={content} {...textProps}>
            {title}
          </Text>
          {message ? (
            <Text preset="caption" color={content} {...textProps}>
              {message}
            </Text>
          ) : null}
        </Fill>
        {action && (
          <Button {...action} shape="compact" variant={tone === 'alert' ? 'onAlert' : 'primary'} />
        )}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', borderRadius: radius.card },
  row: {
    minHeight: BANNER_HEIGHT_POINTS,
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 5,
  },
  rowWithoutAction: { paddingRight: spacing.md },
  wrappingTexts: { paddingVertical: spacing.xs },
});
