import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Menu, MenuItem } from '../api/types';
import type { TouchableProps } from '../components/ui/Touchable';
import { createDraftLine, type DraftLine } from '../domain/drafts';
import { joinLabelParts } from '../domain/formatters';
import { hasRequiredOptions } from '../domain/menu';
import { useDraftActions, useDraftItemQty } from './drafts';
import { useFormatters } from './formatters';
import { useAppServices } from './services';

const MIN_TILE_WIDTH_POINTS = 190;
const LONG_PRESS_DELAY_MS = 350;

export interface TileActions {
  /** Adds one of `item`, or opens its sheet if it needs a choice or is sold out. */
  addItem(item: MenuItem): void;
  openItem(item: MenuItem): void;
}

interface MenuItemControl {
  price: string;
  draftQty: number;
  touchableProps: TouchableProps;
}

export function useTileColumnCount(): number {
  return Math.max(2, Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH_POINTS));
}

export function useTileActions(
  tabId: string,
  menu: Menu,
  seat: number | null,
  openLineSheet: (line: DraftLine) => void,
): TileActions {
  const { adapters } = useAppServices();
  const { saveLines } = useDraftActions(tabId);
  return useMemo(() => {
    const createLine = (item: MenuItem): DraftLine =>
      createDraftLine(adapters.generateId(), item, seat);
    return {
      addItem(item) {
        if (item.soldOut || hasRequiredOptions(menu, item)) openLineSheet(createLine(item));
        else saveLines([createLine(item)]);
      },
      openItem: (item) => openLineSheet(createLine(item)),
    };
  }, [adapters, menu, openLineSheet, saveLines, seat]);
}

/** Returns what an item's tile and its search result have in common. */
export function useMenuItemControl(
  tabId: string,
  item: MenuItem,
  actions: TileActions,
  categoryName?: string,
): MenuItemControl {
  const { t } = useTranslation();
  const price = useFormatters().formatMoney(item.priceCents);
  const draftQty = useDraftItemQty(tabId, item.id);
  const accessibilityHint = useMemo(() => t('orders.picker.tileHint'), [t]);
  const accessibilityLabel = joinLabelParts([
    item.name,
    price,
    categoryName,
    item.soldOut && t('orders.problem.soldOut'),
    draftQty > 0 && t('orders.picker.inRound', { qty: draftQty }),
  ]);
  const touchableProps = {
    accessibilityLabel,
    accessibilityHint,
    delayLongPress: LONG_PRESS_DELAY_MS,
    onPress: () => actions.addItem(item),
    onLongPress: () => actions.openItem(item),
  };
  return { price, draftQty, touchableProps };
}
