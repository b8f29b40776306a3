import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAreNotificationsDenied } from '../../hooks/callAlerts';
import { useAppServices } from '../../hooks/services';
import { showErrorToast } from '../../stores/toastStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';

export function NotificationPermissionCard(): ReactElement {
  const { t } = useTranslation();
  const { notifier } = useAppServices().adapters.alerts;
  const isDenied = useAreNotificationsDenied();
  const status = isDenied ? 'denied' : 'granted';
  return (
    <Card>
      <CardHeading
        icon={isDenied ? 'notifications-off' : 'notifications'}
        tone={isDenied ? 'warning' : 'success'}
        title={t(`calls.permission.${status}.title`)}
        message={t(`calls.permission.${status}.message`)}
      />
      {isDenied && (
        <Button
          label={t('calls.permission.openSettings')}
          icon="settings-outline"
          variant="secondary"
          shape="compact"
          onPress={() => notifier.openSettings().catch(showErrorToast)}
        />
      )}
    </Card>
  );
}
