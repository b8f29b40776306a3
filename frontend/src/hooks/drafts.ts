import { useMemo } from 'react';
import { playHaptic } from '../adapters/haptics';
import type { Line, Menu } from '../api/types';
import { findLineProblem, repriceDraftLine } from '../domain/draftMenuRules';
import {
  copySentLine,
  exceedsRoundLimit,
  removeDraftLine,
  subtractDraftLine,
  upsertDraftLine,
  type Draft,
  type DraftLine,
} from '../domain/drafts';
import { findOpenTab } from '../domain/floor';
import { MAX_LINES_PER_ROUND } from '../domain/limits';
import { sumQuantities } from '../domain/totals';
import { i18n } from '../i18n';
import { findDraft, getDraft, setDraft } from '../stores/ordersStore';
import { showToast } from '../stores/toastStore';
import type { MemberServices } from '../sync/memberServices';
import { useFocusedValue } from './focusedValue';
import { useMemberServices } from './services';

interface DraftActions {
  /** Adds each line, or replaces the draft line that has its ID. */
  saveLines(lines: DraftLine[]): void;
  /** A quantity of 0 removes the line and offers Undo. */
  setLineQty(line: DraftLine, qty: number): void;
  /** Copies sent lines into the draft, names those that are unavailable, and offers Undo. */
  repeatLines(lines: Line[], menu: Menu): void;
}

/** Returns the tab's draft lines at the menu's current prices. */
export function useDraftLines(tabId: string, menu: Menu): DraftLine[] {
  const lines = useStoredDraft(tabId, (draft) => draft?.lines);
  return useMemo(() => lines?.map((line) => repriceDraftLine(menu, line)) ?? [], [lines, menu]);
}

export function useHasDraft(tabId: string | null): boolean {
  return useStoredDraft(tabId, (draft) => draft !== undefined);
}

export function useDraftItemQty(tabId: string, itemId: string): number {
  return useStoredDraft(tabId, (draft) =>
    sumQuantities(draft?.lines.filter((line) => line.menuItemId === itemId) ?? []),
  );
}

export function useDraftActions(tabId: string): DraftActions {
  const services = useMemberServices();
  return useMemo(() => createDraftActions(services, tabId), [services, tabId]);
}

function createDraftActions(
  { adapters, floorStore, ordersStore }: MemberServices,
  tabId: string,
): DraftActions {
  /** Returns whether the change was stored. */
  function changeDraft(change: (draft: Draft) => Draft): boolean {
    const state = ordersStore.getState();
    const tab = findOpenTab(floorStore.getState(), tabId) ?? findDraft(state, tabId)?.tab;
    if (!tab) return false;

    const draft = getDraft(state, tab);
    const changedDraft = change(draft);
    if (exceedsRoundLimit(changedDraft) && changedDraft.lines.length > draft.lines.length) {
      showToast(i18n.t('orders.draft.full', { maxLineCount: MAX_LINES_PER_ROUND }), 'error');
      return false;
    }
    ordersStore.setState(setDraft(state, changedDraft));
    playHaptic('tap');
    return true;
  }

  function saveLines(lines: DraftLine[]): boolean {
    return changeDraft((draft) => lines.reduce(upsertDraftLine, draft));
  }

  function setLineQty(line: DraftLine, qty: number): void {
    if (qty > 0) {
      saveLines([{ ...line, qty }]);
      return;
    }
    changeDraft((draft) => removeDraftLine(draft, line.id));
    showUndoToast(i18n.t('orders.draft.removed', { name: line.name }), () => saveLines([line]));
  }

  function repeatLines(sentLines: Line[], menu: Menu): void {
    const copies = sentLines.map((line) => copySentLine(adapters.generateId(), line));
    const availableLines = copies.filter((line) => !findLineProblem(menu, line));
    const omittedLines = copies.filter((line) => findLineProblem(menu, line));
    const names = [...new Set(omittedLines.map((line) => line.name))].join(', ');
    if (availableLines.length === 0) {
      showToast(i18n.t('orders.repeat.unavailable', { names }), 'error');
      return;
    }
    if (!saveLines(availableLines)) return;

    const messageKey = names ? 'orders.repeat.addedPartly' : 'orders.repeat.added';
    showUndoToast(i18n.t(messageKey, { count: sumQuantities(availableLines), names }), () =>
      changeDraft((draft) => availableLines.reduce(subtractDraftLine, draft)),
    );
  }

  return { saveLines, setLineQty, repeatLines };
}

function showUndoToast(message: string, onPress: () => void): void {
  showToast(message, 'info', { label: i18n.t('common.undo'), onPress });
}

/** A tap in the Menu Picker must not render Tab Detail or the map, which it covers. */
function useStoredDraft<Value>(
  tabId: string | null,
  select: (draft: Draft | undefined) => Value,
): Value {
  const { ordersStore } = useMemberServices();
  return useFocusedValue(ordersStore.subscribe, () =>
    select(tabId === null ? undefined : findDraft(ordersStore.getState(), tabId)),
  );
}
