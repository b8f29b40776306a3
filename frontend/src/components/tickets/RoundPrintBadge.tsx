import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Line, Round } from '../../api/types';
import {
  getRoundPrintStatus,
  getRoundTicketId,
  type RoundPrintStatus,
} from '../../domain/roundTickets';
import { useOrders } from '../../hooks/outbox';
import { useUnprintedTickets } from '../../hooks/tickets';
import { findPrintJob } from '../../stores/ordersStore';
import { spacing } from '../../styles/theme';
import { Badge, type Tone } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const APPEARANCES_BY_STATUS: Record<RoundPrintStatus, { tone: Tone; icon?: IconName }> = {
  pending: { tone: 'neutral', icon: 'print-outline' },
  failed: { tone: 'danger' },
  printed: { tone: 'success', icon: 'checkmark' },
  dismissed: { tone: 'success' },
  noKitchenItems: { tone: 'neutral' },
  transferred: { tone: 'neutral', icon: 'receipt-outline' },
};

interface RoundPrintBadgeProps {
  tabId: string;
  round: Round;
  lines: Line[];
}

/** Shows the round's print status, and opens its ticket. */
export function RoundPrintBadge({ tabId, round, lines }: RoundPrintBadgeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ticketId = getRoundTicketId(round, lines);
  const unprintedTicket = useUnprintedTickets((tickets) =>
    tickets.find(({ id }) => id === ticketId),
  );
  const jobStatus = useOrders((state) => findPrintJob(state, ticketId)?.status);
  const status = getRoundPrintStatus(round, lines, unprintedTicket, jobStatus);
  const label = t(`tickets.status.${status}`);
  const badge = <Badge label={label} {...APPEARANCES_BY_STATUS[status]} />;
  if (status === 'noKitchenItems') return badge;

  return (
    <Touchable
      accessibilityLabel={t('tickets.roundStatus', { round: round.number, status: label })}
      hitSlop={{ top: spacing.md, bottom: spacing.md }}
      onPress={() => navigation.navigate('Ticket', { ticketId, tabId })}
    >
      {badge}
    </Touchable>
  );
}
