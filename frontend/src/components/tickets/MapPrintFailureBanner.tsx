import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrintFailures } from '../../hooks/tickets';
import { MapBanner } from '../tables/MapBanners';
import { createShowAction } from './failureNavigation';
import { formatTicketTitle } from './ticketTitle';

/** One banner for all of the restaurant's failed tickets, those of closed tabs included. */
export function MapPrintFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failures = usePrintFailures();
  if (!failures[0]) return null;

  const count = failures.length;
  return (
    <MapBanner
      tone="alert"
      icon="print"
      title={t('tickets.status.failed')}
      message={
        count === 1 ? formatTicketTitle(failures[0].ticket, t) : t('tickets.count', { count })
      }
      action={{
        label: t('tickets.action.show'),
        accessibilityLabel: t('tickets.action.showTicket', { count }),
        onPress: () => navigation.dispatch(createShowAction(failures)),
      }}
    />
  );
}
