import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Line, Menu, Tab } from '../api/types';
import { repriceDraftLine } from '../domain/draftMenuRules';
import type { DraftLine } from '../domain/drafts';
import { useTabActions } from './tabActions';

/** An operation on the sent lines, before which the draft must be sent or discarded. */
export type TabOperation = 'check' | 'transfer' | 'close';

type TabSheet =
  | { kind: 'draftLine'; line: DraftLine }
  | { kind: 'sentLine'; line: Line }
  | { kind: 'party' }
  | { kind: 'unavailableLines'; nextOperation?: TabOperation }
  | { kind: 'unsentDraft'; lines: DraftLine[]; nextOperation: TabOperation }
  | { kind: 'close' };

export interface TabSheets {
  sheet: TabSheet | null;
  /** Keeps its identity between renders. */
  openSheet(sheet: TabSheet): void;
  closeSheet(): void;
  /** Asks first if the tab has a draft. */
  requestOperation(operation: TabOperation): void;
  /** Asks first if the draft has unavailable lines. */
  requestSend(nextOperation?: TabOperation): void;
  sendRound(nextOperation?: TabOperation): void;
  discardDraft(nextOperation: TabOperation): void;
}

/** The open sheet of Tab Detail, and the steps that lead from one sheet to the next. */
export function useTabSheets(tab: Tab, menu: Menu): TabSheets {
  const navigation = useNavigation();
  const tabActions = useTabActions(tab, menu);
  const [sheet, setSheet] = useState<TabSheet | null>(null);
  const closeSheet = useCallback(() => setSheet(null), []);

  function startOperation(operation: TabOperation): void {
    if (operation === 'close') {
      setSheet({ kind: 'close' });
      return;
    }
    closeSheet();
    navigation.navigate(operation === 'check' ? 'CheckPreview' : 'Transfer', { tabId: tab.id });
  }

  function requestOperation(operation: TabOperation): void {
    const lines = tabActions.listDraftLines().map((line) => repriceDraftLine(menu, line));
    if (lines.length > 0) setSheet({ kind: 'unsentDraft', lines, nextOperation: operation });
    else startOperation(operation);
  }

  function requestSend(nextOperation?: TabOperation): void {
    if (tabActions.hasUnavailableLines()) setSheet({ kind: 'unavailableLines', nextOperation });
    else sendRound(nextOperation);
  }

  function sendRound(nextOperation?: TabOperation): void {
    tabActions.sendRound();
    if (nextOperation) startOperation(nextOperation);
    else closeSheet();
  }

  function discardDraft(nextOperation: TabOperation): void {
    tabActions.discardDraft();
    startOperation(nextOperation);
  }

  return {
    sheet,
    openSheet: setSheet,
    closeSheet,
    requestOperation,
    requestSend,
    sendRound,
    discardDraft,
  };
}
