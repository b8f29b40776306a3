import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionCard } from '../../components/calls/NotificationPermissionCard';
import { AppScreen } from '../../components/shell/AppScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/Switch';
import { Text } from '../../components/ui/Text';
import { useAlertSetting, useIsBatteryOptimized, useTestAlert } from '../../hooks/callAlerts';
import { useAppServices } from '../../hooks/services';
import { showErrorToast } from '../../stores/toastStore';

export function CallAlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const { foregroundService } = useAppServices().adapters.alerts;
  const [isServiceEnabled, setIsServiceEnabled] = useAlertSetting('isForegroundServiceEnabled');
  const [isKeepAwakeEnabled, setIsKeepAwakeEnabled] = useAlertSetting('isKeepAwakeEnabled');
  const isBatteryOptimized = useIsBatteryOptimized();
  const testAlert = useTestAlert();

  return (
    <AppScreen
      title={t('calls.alerts.title')}
      subtitle={t('common.forThisPhone')}
      isScrollable
      footer={
        <Button
          label={t('calls.test.action')}
          icon="volume-high-outline"
          onPress={testAlert.mutate}
        />
      }
    >
      <NotificationPermissionCard />
      <Section title={t('calls.alerts.section')}>
        <ListCard>
          {foregroundService && (
            <SwitchRow
              icon="lock-closed-outline"
              title={t('calls.service.setting')}
              subtitle={t(isServiceEnabled ? 'calls.service.enabled' : 'calls.service.disabled')}
              isOn={isServiceEnabled}
              onChange={setIsServiceEnabled}
            />
          )}
          <SwitchRow
            icon="sunny-outline"
            title={t('calls.keepAwake.setting')}
            subtitle={t(
              isKeepAwakeEnabled ? 'calls.keepAwake.enabled' : 'calls.keepAwake.disabled',
            )}
            isOn={isKeepAwakeEnabled}
            onChange={setIsKeepAwakeEnabled}
          />
        </ListCard>
      </Section>
      {!foregroundService && (
        <Banner
          tone="warning"
          icon="lock-closed"
          title={t('calls.lockedIphone.title')}
          message={t('calls.lockedIphone.message')}
        />
      )}
      {foregroundService && isServiceEnabled && isBatteryOptimized && (
        <Banner
          tone="warning"
          icon="battery-half"
          title={t('calls.battery.title')}
          message={t('calls.battery.message')}
          action={{
            label: t('calls.battery.action'),
            accessibilityLabel: t('calls.battery.openSettings'),
            onPress: () => foregroundService.openBatterySettings().catch(showErrorToast),
          }}
        />
      )}
      <Text preset="caption" color="textMuted">
        {t('calls.alerts.note')}
      </Text>
    </AppScreen>
  );
}
