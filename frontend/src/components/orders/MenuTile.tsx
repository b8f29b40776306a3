import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MenuItem } from '../../api/types';
import { joinLabelParts } from '../../domain/formatters';
import { useDraftItemQty } from '../../hooks/drafts';
import { useFormatters } from '../../hooks/formatters';
import type { TileActions } from '../../hooks/menuTiles';
import { createThemedStyles, radius, spacing } from '../../styles/theme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TILE_HEIGHT = 104;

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
  const { t } = useTranslation();
  const styles = useStyles();
  const price = useFormatters().formatMoney(item.priceCents);
  const draftQty = useDraftItemQty(tabId, item.id);

  function renderIndicator(): ReactElement {
    if (item.soldOut) return <Badge label={t('orders.problem.soldOut')} tone="danger" />;
    return (
      <View style={[styles.indicator, draftQty > 0 && styles.selectedIndicator]}>
        {draftQty > 0 ? (
          <Text preset="bodyStrong" color="onPrimary" isTabular>
            {draftQty}
          </Text>
        ) : (
          <Icon name={hasRequiredOptions ? 'options-outline' : 'add'} size={22} color="primary" />
        )}
      </View>
    );
  }

  const labelParts = [
    item.name,
    price,
    item.soldOut && t('orders.problem.soldOut'),
    draftQty > 0 && t('orders.picker.inRound', { qty: draftQty }),
  ];
  return (
    <Touchable
      accessibilityLabel={joinLabelParts(labelParts)}
      accessibilityHint={t('orders.picker.tileHint')}
      delayLongPress={350}
      onPress={() => actions.addItem(item)}
      onLongPress={() => actions.openItem(item)}
      style={[styles.tile, item.soldOut && styles.soldOutTile, draftQty > 0 && styles.selectedTile]}
    >
      <Text preset="label" color={item.soldOut ? 'textMuted' : 'text'} style={styles.name}>
        {item.name}
      </Text>
      <View style={styles.footer}>
        <Text preset="caption" color="textMuted" isTabular style={styles.price}>
          {price}
        </Text>
        {renderIndicator()}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: TILE_HEIGHT,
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
    minHeight: 40,
    paddingLeft: 6,
  },
  price: { flexShrink: 1, fontSize: 15 },
  indicator: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedIndicator: { backgroundColor: colors.primary },
}));
