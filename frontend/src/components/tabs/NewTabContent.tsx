import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { splitIntoChunks } from '../../domain/chunks';
import { listPopularItems } from '../../domain/menu';
import { useHasDraft } from '../../hooks/drafts';
import { useMeasuredSize } from '../../hooks/layout';
import { useTileActions, useTileColumnCount } from '../../hooks/menuTiles';
import { createThemedStyles, radius, spacing } from '../../styles/theme';
import { MenuSectionHeading } from '../orders/MenuSectionHeading';
import { MenuTileRow, TILE_ROW_HEIGHT_POINTS } from '../orders/MenuTileRow';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Fill } from '../ui/Row';
import { DraftCard, type DraftCardProps } from './DraftCard';

// The heading of the tiles, and a draft of one line.
const RESERVED_HEIGHT_POINTS = 140;

interface NewTabContentProps extends DraftCardProps {
  header: ReactElement;
}

/** A tab without rounds. The popular tiles stay in position while the draft grows above them. */
export function NewTabContent({
  tabId,
  menu,
  header,
  onEditLine,
}: NewTabContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasDraft = useHasDraft(tabId);
  const actions = useTileActions(tabId, menu, null, onEditLine);
  const columnCount = useTileColumnCount();
  const { fontScale } = useWindowDimensions();
  const { size, onLayout } = useMeasuredSize();
  const animated = !useReducedMotion();
  const draftScrollView = useRef<ScrollView>(null);

  const popularItems = useMemo(() => listPopularItems(menu), [menu]);
  const rowCount = Math.max(
    1,
    Math.floor((size.height - RESERVED_HEIGHT_POINTS) / (TILE_ROW_HEIGHT_POINTS * fontScale)),
  );
  const tileRows = splitIntoChunks(popularItems, columnCount).slice(0, rowCount);
  const hasTiles = tileRows.length > 0;
  const scrollToLastLine = (): void => draftScrollView.current?.scrollToEnd({ animated });

  if (!hasTiles && !hasDraft) {
    return (
      <>
        <View style={styles.draft}>{header}</View>
        <EmptyState
          icon="restaurant-outline"
          title={t('orders.newTab.title')}
          message={t('orders.newTab.hintWithoutMenu')}
        />
      </>
    );
  }

  return (
    <Fill onLayout={onLayout}>
      <ScrollView
        ref={draftScrollView}
        contentContainerStyle={styles.draft}
        onLayout={scrollToLastLine}
        onContentSizeChange={scrollToLastLine}
      >
        {header}
        <DraftCard tabId={tabId} menu={menu} onEditLine={onEditLine} style={styles.draftCard} />
        {!hasDraft && (
          <View style={styles.placeholder}>
            <ListRow
              icon="restaurant-outline"
              title={t('orders.newTab.title')}
              subtitle={t('orders.newTab.hint')}
            />
          </View>
        )}
      </ScrollView>
      {hasTiles && (
        <View style={styles.tiles}>
          <MenuSectionHeading name={t('orders.picker.popular')} categoryIndex={null} />
          {tileRows.map((items, rowIndex) => (
            <MenuTileRow
              key={rowIndex}
              tabId={tabId}
              menu={menu}
              items={items}
              columnCount={columnCount}
              actions={actions}
            />
          ))}
        </View>
      )}
    </Fill>
  );
}

const useStyles = createThemedStyles((colors) => ({
  draft: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  // The heading of the tiles has its own top padding.
  draftCard: { marginBottom: 0 },
  placeholder: {
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.freeBorder,
    backgroundColor: colors.surface,
  },
  tiles: { paddingVertical: spacing.xs },
}));
