import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MenuItem } from '../../api/types';
import { useMenuItemControl, type TileActions } from '../../hooks/menuTiles';
import { FITTED_TEXT_PROPS } from '../../styles/fontScale';
import { createThemedStyles, radius, spacing } from '../../styles/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MenuItemIndicator } from './MenuItemIndicator';

export const TILE_HEIGHT_POINTS = 104;

interface MenuTileProps {
  tabId: string;
  item: MenuItem;
  hasRequiredOptions: boolean;
  actions: TileActions;
}

export const MenuTile = memo(function MenuTile({
  tabId,
  item,
  hasRequiredOptions,
  actions,
}: MenuTileProps): ReactElement {
  const styles = useStyles();
  const { price, draftQty, touchableProps } = useMenuItemControl(tabId, item, actions);
  return (
    <Touchable
      {...touchableProps}
      style={[styles.tile, item.soldOut && styles.soldOutTile, draftQty > 0 && styles.selectedTile]}
    >
      <Text preset="label" color={item.soldOut ? 'textMuted' : 'text'} style={styles.name}>
        {item.name}
      </Text>
      <View style={styles.footer}>
        <Text
          preset="caption"
          color="textMuted"
          isTabular
          style={styles.price}
          {...FITTED_TEXT_PROPS}
        >
          {price}
        </Text>
        <MenuItemIndicator
          draftQty={draftQty}
          isSoldOut={item.soldOut}
          hasRequiredOptions={hasRequiredOptions}
        />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: TILE_HEIGHT_POINTS,
    justifyContent: 'space-between',
    padding: 7,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding offsets the wider border, so that the content does not move.
  selectedTile: {
    padding: 6,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  soldOutTile: { backgroundColor: colors.surfaceMuted },
  name: { paddingHorizontal: 6, paddingVertical: spacing.xs, fontSize: 15, lineHeight: 20 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: 40,
    paddingLeft: 6,
  },
  price: { flexShrink: 1, fontSize: 15 },
}));
