import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { size, spacing } from '../../styles/theme';
import { Banner, BANNER_HEIGHT, type BannerProps } from '../ui/Banner';

/** The map keeps this height free of tables, so that a banner neither shifts nor covers one. */
export const MAP_BANNER_INSET = BANNER_HEIGHT + spacing.sm;

// With several banners, this much of the next one shows that the row scrolls.
const NEXT_BANNER_VISIBLE_WIDTH = 20;

/** Overlays the bottom of the map with a row of MapBanner components, most urgent first. */
export function MapBanners({ children }: { children: ReactNode }): ReactElement {
  const row = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={row}
      // A new call must not arrive outside the visible part of a scrolled row.
      onContentSizeChange={() => row.current?.scrollTo({ x: 0 })}
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

export function MapBanner(props: Omit<BannerProps, 'style'>): ReactElement {
  const rowWidth = Math.min(useWindowDimensions().width, size.maxContentWidth) - 2 * spacing.xl;
  return (
    <Banner {...props} style={[styles.banner, { width: rowWidth - NEXT_BANNER_VISIBLE_WIDTH }]} />
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.sm },
  rowContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  banner: { flexGrow: 1 },
});
