import { useTranslation } from 'react-i18next';
import { playHaptic } from '../adapters/haptics';
import type { Line, Menu, Tab } from '../api/types';
import { findLineProblem } from '../domain/draftMenuRules';
import type { DraftLine } from '../domain/drafts';
import { isOnline } from '../stores/connectionStore';
import { deleteDraft, getDraft } from '../stores/ordersStore';
import { showToast } from '../stores/toastStore';
import { cancelLine, sendDraft, type Cancellation } from '../sync/orderActions';
import { useMemberServices } from './services';

interface TabActions {
  listDraftLines(): DraftLine[];
  hasUnavailableLines(): boolean;
  sendRound(): void;
  discardDraft(): void;
  /** `line` is the line as the waiter saw it when opening the sheet. */
  cancelSentLine(line: Line, cancellation: Cancellation): void;
}

/** The order actions of Tab Detail, with their feedback. */
export function useTabActions(tab: Tab, menu: Menu): TabActions {
  const { t } = useTranslation();
  const services = useMemberServices();

  function listDraftLines(): DraftLine[] {
    return getDraft(services.ordersStore.getState(), tab).lines;
  }

  return {
    listDraftLines,

    hasUnavailableLines() {
      return listDraftLines().some((line) => findLineProblem(menu, line));
    },

    discardDraft() {
      services.ordersStore.setState((state) => deleteDraft(state, tab.id));
    },

    sendRound() {
      if (!sendDraft(services, tab, menu)) return;
      playHaptic('success');
      if (isOnline(services.connectionStore.getState()))
        showToast(t('orders.send.done', { table: tab.tableLabel }));
      else showToast(t('orders.send.savedOffline'), 'info');
    },

    cancelSentLine(line, cancellation) {
      const currentLine = tab.lines.find(({ id }) => id === line.id);
      if (currentLine?.status !== 'sent' || currentLine.qty !== line.qty) {
        showToast(t('errors.table_changed'), 'error');
        return;
      }
      cancelLine(services, tab, currentLine, cancellation);
      showToast(t('orders.cancel.done', { qty: cancellation.qty, name: line.nameSnapshot }));
    },
  };
}
