import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useColors } from '../../styles/theme';
import { COLORS_BY_TONE, type Tone } from './Badge';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';

export const BANNER_HEIGHT = 64;

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<
    ButtonProps,
    'label' | 'accessibilityLabel' | 'isLoading' | 'onPress' | 'unavailableReason'
  >;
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
  style,
  children,
}: BannerProps): ReactElement {
  const { background, content } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[background] }, style]}>
      <Row gap="md" style={styles.row}>
        <Icon name={icon} size={22} color={content} />
        <Fill>
          <Text preset="bodyStrong" color={content}>
            {title}
          </Text>
          {message ? (
            <Text preset="caption" color={content}>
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
  row: { minHeight: BANNER_HEIGHT, paddingLeft: 14, paddingRight: 10, paddingVertical: spacing.sm },
});
