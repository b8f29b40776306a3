import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePulse } from '../../hooks/animation';
import { createThemedStyles, radius, spacing } from '../../styles/theme';

const ROW_COUNT = 5;

/** The placeholder of a first load: rows of a list, or tiles if `columnCount` exceeds 1. */
export function Skeleton({ columnCount = 1 }: { columnCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pulse = usePulse();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - pulse.get() / 2 }));
  return (
    <Animated.View
      role="progressbar"
      accessible
      accessibilityLabel={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, columnCount > 1 && styles.tileRow]}>
          {Array.from({ length: columnCount }, (_block, columnIndex) => (
            <View key={columnIndex} style={styles.block} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.md, height: 72 },
  tileRow: { height: 104 },
  block: { flex: 1, borderRadius: radius.card, backgroundColor: colors.free },
}));
