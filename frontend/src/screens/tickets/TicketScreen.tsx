import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppScreen } from '../../components/shell/AppScreen';
import { TicketPaper } from '../../components/tickets/TicketPaper';
import { formatTicketTitle } from '../../components/tickets/ticketTitle';
import { Button } from '../../components/ui/Button';
import { NoticeBar } from '../../components/ui/NoticeBar';
import { QueryContent } from '../../components/ui/QueryContent';
import { Row } from '../../components/ui/Row';
import { joinDetails } from '../../domain/formatters';
import type { QueuedTicket } from '../../domain/printJobs';
import { getTicketCode } from '../../domain/tickets';
import { useOpenTab } from '../../hooks/floor';
import { useOrders } from '../../hooks/outbox';
import { useTicketActions } from '../../hooks/ticketActions';
import { useTicketQuery, useUnprintedTicket } from '../../hooks/tickets';
import type { MemberScreenProps, MemberStackParams } from '../../navigation/routes';
import { findPrintJob } from '../../stores/ordersStore';
import { createThemedStyles, spacing } from '../../styles/theme';

/** Shows a ticket as it prints, so that the kitchen can also read it from the phone. */
export function TicketScreen({ route }: MemberScreenProps<'Ticket'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ticketId, tabId } = route.params;
  const query = useTicketQuery(ticketId, tabId);
  return (
    <AppScreen
      title={t('tickets.title', { code: getTicketCode(ticketId) })}
      subtitle={query.data && formatTicketTitle(query.data, t)}
      footer={query.data && <TicketFooter ticket={query.data} />}
    >
      <QueryContent query={query}>
        {(ticket) => (
          <>
            <TicketStatusBar {...route.params} />
            <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
              <TicketPaper ticket={{ ...ticket, isReprint: false }} />
            </ScrollView>
          </>
        )}
      </QueryContent>
    </AppScreen>
  );
}

function TicketStatusBar({ ticketId, tabId }: MemberStackParams['Ticket']): ReactElement {
  const { t } = useTranslation();
  const unprintedTicket = useUnprintedTicket(ticketId);
  const round = useOpenTab(tabId)?.rounds.find(({ id }) => id === ticketId);
  // The round has the outcome only after the phone's report has reached the server.
  const jobStatus = useOrders((state) => findPrintJob(state, ticketId)?.status);

  function getResolvedMessage(): string {
    if (!round) return t('tickets.resolved');
    if (round.ticketStatus === 'printed' || jobStatus === 'printed')
      return t('tickets.status.printed');
    const name = round.ticketDismissedByName;
    if (name) return t('tickets.dismissedBy', { name });
    return t(jobStatus === 'dismissed' ? 'tickets.status.dismissed' : 'tickets.resolved');
  }

  if (!unprintedTicket) {
    return <NoticeBar tone="success" icon="checkmark-circle" message={getResolvedMessage()} />;
  }
  const { problem } = unprintedTicket;
  if (!problem) {
    return <NoticeBar tone="primary" icon="print-outline" message={t('tickets.status.pending')} />;
  }
  const message = joinDetails([t('tickets.status.failed'), t(`tickets.problem.${problem}`)]);
  return <NoticeBar tone="danger" icon="alert-circle" message={message} />;
}

function TicketFooter({ ticket }: { ticket: QueuedTicket }): ReactElement {
  const { getCopyAction, getDismissAction, getRecoveryAction } = useTicketActions();
  const unprintedTicket = useUnprintedTicket(ticket.id);
  if (!unprintedTicket) return <Button {...getCopyAction(ticket)} icon="print-outline" />;

  const recoveryAction = getRecoveryAction([unprintedTicket]);
  const isPrinting = !unprintedTicket.problem && recoveryAction.kind === 'reprint';
  const isExtraCopy = unprintedTicket.id !== ticket.id;
  return (
    <Row>
      {!(isExtraCopy && isPrinting) && (
        <Button {...getDismissAction([unprintedTicket])} variant="secondary" isExpanded />
      )}
      <Button {...recoveryAction} icon="print-outline" isLoading={isPrinting} isExpanded />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.surfaceMuted },
  content: { padding: spacing.lg },
}));
