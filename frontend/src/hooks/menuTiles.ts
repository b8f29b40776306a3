import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Menu, MenuItem } from '../api/types';
import { createDraftLine, type DraftLine } from '../domain/drafts';
import { hasRequiredOptions } from '../domain/menu';
import { useDraftActions } from './drafts';
import { useAppServices } from './services';

const MIN_TILE_WIDTH = 190;

export interface TileActions {
  /** Adds one of `item`, or opens its sheet if it needs a choice or is sold out. */
  addItem(item: MenuItem): void;
  openItem(item: MenuItem): void;
}

export function useTileColumnCount(): number {
  return Math.max(2, Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH));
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
