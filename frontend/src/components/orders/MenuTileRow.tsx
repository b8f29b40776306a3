import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Menu, MenuItem } from '../../api/types';
import { hasRequiredOptions } from '../../domain/menu';
import type { TileActions } from '../../hooks/menuTiles';
import { spacing } from '../../styles/theme';
import { Fill } from '../ui/Row';
import { MenuTile, TILE_HEIGHT_POINTS } from './MenuTile';

export const TILE_ROW_HEIGHT_POINTS = TILE_HEIGHT_POINTS + spacing.sm;

interface MenuTileRowProps {
  tabId: string;
  menu: Menu;
  items: MenuItem[];
  columnCount: number;
  actions: TileActions;
}

export function MenuTileRow({
  tabId,
  menu,
  items,
  columnCount,
  actions,
}: MenuTileRowProps): ReactElement {
  const cells = Array.from({ length: columnCount }, (_cell, columnIndex) => items[columnIndex]);
  return (
    <View style={styles.row}>
      {cells.map((item, columnIndex) => (
        <Fill key={columnIndex}>
          {item && (
            <MenuTile
              tabId={tabId}
              item={item}
              hasRequiredOptions={hasRequiredOptions(menu, item)}
              actions={actions}
            />
          )}
        </Fill>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
