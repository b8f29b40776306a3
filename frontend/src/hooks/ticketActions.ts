import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../adapters/haptics';
import type { QueuedTicket } from '../domain/printJobs';
import type { UnprintedTicket } from '../domain/unprintedTickets';
import { hideToast } from '../stores/toastStore';
import { dismissTickets, printTicketCopy, reprintTickets } from '../sync/printActions';
import { usePrinterSettings } from './printer';
import { useMemberServices } from './services';

interface TicketAction {
  kind: 'reprint' | 'openSettings' | 'pairPrinter' | 'dismiss' | 'dismissCheck';
  label: string;
  onPress(): void;
}

interface TicketActions {
  /** Returns the next step that gets `tickets` printed from this phone. */
  getRecoveryAction(tickets: UnprintedTicket[]): TicketAction;
  getDismissAction(tickets: UnprintedTicket[]): TicketAction;
  /** For a ticket that the kitchen already has. */
  getCopyAction(ticket: QueuedTicket): TicketAction;
}

export function useTicketActions(): TicketActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useMemberServices();
  const { printer } = usePrinterSettings();

  function createAction(kind: TicketAction['kind'], runAction: () => void): TicketAction {
    return {
      kind,
      label: t(`tickets.action.${kind}`),
      onPress() {
        // The failure's alert may still be showing.
        hideToast();
        playHaptic('tap');
        runAction();
      },
    };
  }

  const pairAction = createAction('pairPrinter', () => navigation.navigate('Printer'));
  return {
    getRecoveryAction(tickets) {
      if (tickets.some(({ hasJob, problem }) => hasJob && problem === 'permissionDenied')) {
        const { printerScanner } = services.adapters;
        return createAction('openSettings', () => printerScanner.openSettings('permissionDenied'));
      }
      const printableTickets = tickets.filter(({ isDelegable }) => printer || isDelegable);
      if (printableTickets.length === 0) return pairAction;
      return createAction('reprint', () => reprintTickets(services, printableTickets));
    },

    getDismissAction(tickets) {
      const hasOnlyChecks = tickets.every(({ ticket }) => ticket.kind === 'check');
      return createAction(hasOnlyChecks ? 'dismissCheck' : 'dismiss', () =>
        dismissTickets(services, tickets),
      );
    },

    getCopyAction(ticket) {
      if (!printer) return pairAction;
      return createAction('reprint', () =>
        printTicketCopy(services, ticket.tabId, { ...ticket, isReprint: true }),
      );
    },
  };
}
