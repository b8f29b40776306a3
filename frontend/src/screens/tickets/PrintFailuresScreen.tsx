import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../components/shell/AppScreen';
import { formatTicketTitle } from '../../components/tickets/ticketTitle';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { CardSegment } from '../../components/ui/Card';
import { ConfirmationSheet } from '../../components/ui/ConfirmationSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { NoticeBar } from '../../components/ui/NoticeBar';
import { Row } from '../../components/ui/Row';
import { LIST_CONTENT_STYLE } from '../../components/ui/listStyle';
import { findOpenTab } from '../../domain/floor';
import { joinDetails } from '../../domain/formatters';
import { isTicketOfTab, type PrintFailure } from '../../domain/unprintedTickets';
import { useFloor } from '../../hooks/floor';
import { useFormatters } from '../../hooks/formatters';
import { useTicketActions } from '../../hooks/ticketActions';
import { usePrintFailures } from '../../hooks/tickets';
import type { MemberScreenProps } from '../../navigation/routes';

const PREVIEW_LINE_COUNT = 3;

/** Holds the tickets that were listed at the tap, so that a later failure is not included. */
interface Confirmation {
  kind: 'reprintAll' | 'dismissAll';
  count: number;
  runAction(): void;
}

export function PrintFailuresScreen({
  navigation,
  route,
}: MemberScreenProps<'PrintFailures'>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { getDismissAction, getRecoveryAction } = useTicketActions();
  const { tabId } = route.params;
  const tab = useFloor((floor) => (tabId ? findOpenTab(floor, tabId) : undefined));
  const failures = usePrintFailures().filter(({ ticket }) => !tab || isTicketOfTab(ticket, tab));
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const closeSheet = (): void => setConfirmation(null);
  const count = failures.length;
  const newestFailure = failures.at(-1);

  function renderFooter(): ReactElement {
    const recoveryAction = getRecoveryAction(failures);
    const dismissAction = getDismissAction(failures);
    return (
      <Row>
        <Button
          label={dismissAction.label}
          variant="secondary"
          isExpanded
          onPress={() =>
            setConfirmation({ kind: 'dismissAll', count, runAction: dismissAction.onPress })
          }
        />
        {recoveryAction.kind === 'reprint' ? (
          <Button
            label={t('tickets.reprintAll.action')}
            isExpanded
            onPress={() =>
              setConfirmation({ kind: 'reprintAll', count, runAction: recoveryAction.onPress })
            }
          />
        ) : (
          <Button {...recoveryAction} isExpanded />
        )}
      </Row>
    );
  }

  function renderFailure({ ticket }: PrintFailure, index: number): ReactElement {
    const { lines, occurredAt } = ticket.content;
    const itemNames = lines.slice(0, PREVIEW_LINE_COUNT).map(({ qty, name }) => `${qty}× ${name}`);
    if (lines.length > PREVIEW_LINE_COUNT) itemNames.push('…');
    return (
      <CardSegment isFirst={index === 0} isLast={index === count - 1}>
        <ListRow
          icon="receipt-outline"
          title={formatTicketTitle(ticket, t)}
          subtitle={joinDetails([formatTime(occurredAt), itemNames.join(', ')])}
          onPress={() =>
            navigation.navigate('Ticket', { ticketId: ticket.id, tabId: ticket.tabId })
          }
        />
      </CardSegment>
    );
  }

  return (
    <AppScreen
      title={t('tickets.status.failed')}
      subtitle={newestFailure && joinDetails([tab?.tableLabel, t('tickets.count', { count })])}
      footer={newestFailure && renderFooter()}
    >
      {newestFailure ? (
        <>
          <NoticeBar
            tone="danger"
            icon="alert-circle"
            message={t(`tickets.problem.${newestFailure.problem}`)}
          />
          <FlashList
            data={[...failures].reverse()}
            renderItem={({ item, index }) => renderFailure(item, index)}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={LIST_CONTENT_STYLE}
          />
        </>
      ) : (
        <EmptyState
          icon="checkmark"
          title={t('tickets.resolved')}
          message={t('tickets.emptyMessage')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      )}
      <BottomSheet onClose={closeSheet}>
        {confirmation && (
          <ConfirmationSheet
            title={t(`tickets.${confirmation.kind}.title`)}
            message={t(`tickets.${confirmation.kind}.message`)}
            confirmLabel={t(`tickets.${confirmation.kind}.confirm`, { count: confirmation.count })}
            onConfirm={() => {
              closeSheet();
              confirmation.runAction();
            }}
            onCancel={closeSheet}
          />
        )}
      </BottomSheet>
    </AppScreen>
  );
}
