import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radius, size, spacing } from '../../styles/theme';
import { BANNER_HEIGHT_POINTS } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Fill, Row } from '../ui/Row';
import { TapGuard } from '../ui/TapGuard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const BANNER_GAP_POINTS = 6;
/** The height that a collapsed BannerStack covers at the bottom of its parent. */
export const BANNER_STACK_HEIGHT_POINTS = BANNER_HEIGHT_POINTS + 2 * BANNER_GAP_POINTS;

export interface BannerStackProps {
  banners: ReactElement[];
  /** Reports the height beyond BANNER_STACK_HEIGHT_POINTS. Must keep its identity between renders. */
  onOverlapChange?(overlapHeight: number): void;
}

/** Shows the first of `banners`, beside a button that counts and reveals the others. */
export function BannerStack({ banners, onOverlapChange }: BannerStackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [firstBanner, ...otherBanners] = banners;
  const otherCount = otherBanners.length;
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded && otherCount === 0) setIsExpanded(false);
  useEffect(() => () => onOverlapChange?.(0), [onOverlapChange]);

  return (
    <View
      testID="banner-stack"
      style={styles.stack}
      onLayout={({ nativeEvent }) =>
        onOverlapChange?.(Math.max(0, nativeEvent.layout.height - BANNER_STACK_HEIGHT_POINTS))
      }
    >
      {isExpanded && (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.otherBanners}>
          {otherBanners}
        </ScrollView>
      )}
      <Row style={styles.firstRow}>
        {/* The button precedes the banner, so that the banner's action stays in position. */}
        {otherCount > 0 && (
          <Touchable
            accessibilityLabel={t('tables.moreAlerts', { count: otherCount })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expandButton}
          >
            <Icon name={isExpanded ? 'chevron-down' : 'warning'} color="onCheckPrinted" />
            <Text preset="label" color="onCheckPrinted" isTabular>{`+${otherCount}`}</Text>
          </Touchable>
        )}
        <Fill>
          {firstBanner}
          {/* A double tap must not resolve the banner that takes this one's position. */}
          <TapGuard key={`guard-${firstBanner?.key}`} />
        </Fill>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '100%',
    gap: BANNER_GAP_POINTS,
    paddingHorizontal: spacing.lg,
    paddingVertical: BANNER_GAP_POINTS,
    backgroundColor: colors.background,
  },
  otherBanners: { gap: BANNER_GAP_POINTS },
  firstRow: { alignItems: 'stretch', gap: BANNER_GAP_POINTS },
  expandButton: {
    width: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.checkPrinted,
  },
}));
