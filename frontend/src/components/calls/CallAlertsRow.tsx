import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAreNotificationsDenied } from '../../hooks/callAlerts';
import { ListRow } from '../ui/ListRow';

export function CallAlertsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const areNotificationsDenied = useAreNotificationsDenied();
  return (
    <ListRow
      icon={areNotificationsDenied ? 'notifications-off-outline' : 'notifications-outline'}
      title={t('calls.alerts.title')}
      subtitle={t(
        areNotificationsDenied ? 'calls.permission.denied.title' : 'calls.alerts.summary',
      )}
      onPress={() => navigation.navigate('CallAlerts')}
    />
  );
}
