import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { describePrintFailure } from '../../domain/failureText';
import { useAppServices } from '../../hooks/services';
import { usePrintFailures } from '../../hooks/tickets';
import { showToast } from '../../stores/toastStore';
import { createShowAction } from './failureNavigation';

/**
 * Tells the sender about each new failure on any screen, with a toast that shifts no control, and
 * opens the failures when the member presses a notification about one.
 */
export function PrintFailureAlert(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failures = usePrintFailures();
  const { notifier } = useAppServices().adapters.alerts;
  const previousIds = useRef(new Set<string>());

  useEffect(() => {
    const newFailures = failures.filter(({ id, isOwn }) => isOwn && !previousIds.current.has(id));
    previousIds.current = new Set(failures.map(({ id }) => id));
    if (!newFailures[0]) return;

    showToast(describePrintFailure(newFailures[0]), 'error', {
      label: t('tickets.action.show'),
      onPress: () => navigation.dispatch(createShowAction(newFailures)),
    });
  }, [failures, navigation, t]);

  useEffect(
    () =>
      notifier.addPressListener((topic) => {
        if (topic === 'ticket') navigation.dispatch(createShowAction(failures));
      }),
    [failures, navigation, notifier],
  );

  return null;
}
