import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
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
    const newFailures = failures.filter(({ id }) => !previousIds.current.has(id));
    previousIds.current = new Set(failures.map(({ id }) => id));
    const ownFailures = newFailures.filter(({ isOwn }) => isOwn);
    if (ownFailures[0]) {
      showToast(describePrintFailure(ownFailures[0]), 'error', {
        label: t('tickets.action.show'),
        onPress: () => navigation.dispatch(createShowAction(ownFailures)),
      });
    } else if (newFailures[0]) {
      // A colleague's failure shows only in a banner, which a screen reader does not speak by itself.
      AccessibilityInfo.announceForAccessibility(describePrintFailure(newFailures[0]));
    }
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
