import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../styles/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Moves the first and the last child to the row's ends. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  isSpread,
  isWrapping,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

/** Takes the free space of its row or column. */
export function Fill({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
