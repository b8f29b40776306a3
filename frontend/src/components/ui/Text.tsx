import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors, type ColorName } from '../../styles/theme';
import { getTextStyle, type TextPreset } from '../../styles/typography';

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  /** Uses digits of equal width, for amounts and timers. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Text({
  preset = 'body',
  color = 'text',
  isTabular = false,
  isCentered = false,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...nativeProps}
      style={[
        getTextStyle(preset),
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
