import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAreNotificationsDenied } from '../../hooks/callAlerts';
import { useAppServices } from '../../hooks/services';
import { showErrorToast } from '../../stores/toastStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Thumbnail } from '../ui/Thumbnail';

export function NotificationPermissionCard(): ReactElement {
  const { t } = useTranslation();
  const { notifier } = useAppServices().adapters.alerts;
  const isDenied = useAreNotificationsDenied();
  const status = isDenied ? 'denied' : 'granted';
  return (
    <Card>
      <Row gap="md">
        <Thumbnail
          icon={isDenied ? 'notifications-off' : 'notifications'}
          tone={isDenied ? 'warning' : 'success'}
          size={52}
        />
        <Fill>
          <Text preset="bodyStrong">{t(`calls.permission.${status}.title`)}</Text>
          <Text preset="caption" color="textMuted">
            {t(`calls.permission.${status}.message`)}
          </Text>
        </Fill>
      </Row>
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
