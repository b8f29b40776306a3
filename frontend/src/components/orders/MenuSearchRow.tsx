import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Menu, MenuItem } from '../../api/types';
import { joinDetails } from '../../domain/formatters';
import { findCategory, hasRequiredOptions } from '../../domain/menu';
import { useMenuItemControl, type TileActions } from '../../hooks/menuTiles';
import { createThemedStyles, size, spacing } from '../../styles/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MenuItemIndicator } from './MenuItemIndicator';

interface MenuSearchRowProps {
  tabId: string;
  menu: Menu;
  item: MenuItem;
  actions: TileActions;
}

/** Acts as the item's tile does. Several of these rows fit above the keyboard. */
export const MenuSearchRow = memo(function MenuSearchRow({
  tabId,
  menu,
  item,
  actions,
}: MenuSearchRowProps): ReactElement {
  const styles = useStyles();
  const categoryName = findCategory(menu, item.id)?.name;
  const { price, draftQty, touchableProps } = useMenuItemControl(
    tabId,
    item,
    actions,
    categoryName,
  );
  return (
    <Touchable {...touchableProps} style={[styles.row, draftQty > 0 && styles.selectedRow]}>
      <View style={styles.description}>
        <Text preset="bodyStrong" color={item.soldOut ? 'textMuted' : 'text'}>
          {item.name}
        </Text>
        <Text preset="caption" color="textMuted" isTabular>
          {joinDetails([price, categoryName])}
        </Text>
      </View>
      <MenuItemIndicator
        draftQty={draftQty}
        isSoldOut={item.soldOut}
        hasRequiredOptions={hasRequiredOptions(menu, item)}
      />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.listRowHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRow: { backgroundColor: colors.primarySoft },
  description: { flex: 1 },
}));
