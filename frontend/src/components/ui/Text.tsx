import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles, type ColorName } from '../../styles/theme';
import { TEXT_STYLES_BY_PRESET, type TextPreset } from '../../styles/typography';

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  /** Uses digits of equal width, for amounts and timers. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export const Text = memo(function Text({
  preset = 'body',
  color = 'text',
  isTabular = false,
  isCentered = false,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...nativeProps}
      style={[
        TEXT_STYLES_BY_PRESET[preset],
        colorStyles[color],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
});

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
