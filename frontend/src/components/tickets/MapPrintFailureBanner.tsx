import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrintFailure } from '../../domain/unprintedTickets';
import { Banner } from '../ui/Banner';
import { createShowAction } from './failureNavigation';
import { formatTicketTitle } from './ticketTitle';

/** One banner for all of the restaurant's failed tickets, those of closed tabs included. */
export function MapPrintFailureBanner({ failures }: { failures: PrintFailure[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = failures.length;
  const onlyFailure = count === 1 ? failures[0] : undefined;
  return (
    <Banner
      tone="alert"
      icon="print"
      hasFixedHeight
      title={t('tickets.status.failed')}
      message={
        onlyFailure ? formatTicketTitle(onlyFailure.ticket, t) : t('tickets.count', { count })
      }
      action={{
        label: t('tickets.action.show'),
        accessibilityLabel: t('tickets.action.showTicket', { count }),
        onPress: () => navigation.dispatch(createShowAction(failures)),
      }}
    />
  );
}
