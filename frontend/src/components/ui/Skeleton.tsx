import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePulse } from '../../hooks/animation';
import { createThemedStyles, radius, size, spacing } from '../../styles/theme';
import { Card, ListCard } from './Card';
import { Fill, Row } from './Row';

// One row for each width.
const TITLE_WIDTHS = ['62%', '44%', '74%', '52%', '66%', '40%'] as const;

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
      {columnCount > 1 ? <SkeletonTiles columnCount={columnCount} /> : <SkeletonRows />}
    </Animated.View>
  );
}

function SkeletonRows(): ReactElement {
  const styles = useStyles();
  return (
    <ListCard>
      {TITLE_WIDTHS.map((width) => (
        <Row key={width} gap="md" style={styles.row}>
          <View style={styles.thumbnail} />
          <Fill style={styles.texts}>
            <View style={[styles.title, { width }]} />
            <View style={styles.caption} />
          </Fill>
        </Row>
      ))}
    </ListCard>
  );
}

function SkeletonTiles({ columnCount }: { columnCount: number }): ReactElement[] {
  const styles = useStyles();
  return TITLE_WIDTHS.map((width) => (
    <Row key={width} gap="md">
      {Array.from({ length: columnCount }, (_tile, columnIndex) => (
        <Card key={columnIndex} style={styles.tile}>
          <View style={[styles.title, { width }]} />
          <View style={styles.caption} />
        </Card>
      ))}
    </Row>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    overflow: 'hidden',
  },
  row: { padding: 14 },
  tile: { flex: 1, height: 104, alignItems: 'center', justifyContent: 'center' },
  thumbnail: {
    width: 36,
    height: 36,
    borderRadius: radius.control,
    backgroundColor: colors.border,
  },
  texts: { gap: spacing.sm },
  title: { height: 12, borderRadius: radius.pill, backgroundColor: colors.border },
  caption: {
    width: '30%',
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
