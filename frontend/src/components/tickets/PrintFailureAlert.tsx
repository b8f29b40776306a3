import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../domain/formatters';
import { usePrintFailures } from '../../hooks/tickets';
import { showToast } from '../../stores/toastStore';
import { createShowAction } from './failureNavigation';

/** Tells the sender about each new failure on any screen, with a toast that shifts no control. */
export function PrintFailureAlert(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failures = usePrintFailures();
  const previousIds = useRef(new Set<string>());

  useEffect(() => {
    const newFailures = failures.filter(({ id, isOwn }) => isOwn && !previousIds.current.has(id));
    previousIds.current = new Set(failures.map(({ id }) => id));
    if (!newFailures[0]) return;

    const { ticket, problem } = newFailures[0];
    const isOrderOnlyOnPhone = problem === 'offline' && ticket.kind === 'round';
    const description = isOrderOnlyOnPhone
      ? t('tickets.failure.offlineRound')
      : t(`tickets.failure.${ticket.kind}`, { round: ticket.round });
    showToast(joinDetails([ticket.content.tableLabel, description]), 'error', {
      label: t('tickets.action.show'),
      onPress: () => navigation.dispatch(createShowAction(newFailures)),
    });
  }, [failures, navigation, t]);

  return null;
}
