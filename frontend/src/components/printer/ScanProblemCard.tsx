import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanProblem } from '../../adapters/printerScanner';
import { useAppServices } from '../../hooks/services';
import { showErrorToast } from '../../stores/toastStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import type { IconName } from '../ui/Icon';

const PRESENTATION_BY_PROBLEM: Record<ScanProblem, { icon: IconName; hasSettingsLink: boolean }> = {
  bluetoothOff: { icon: 'bluetooth', hasSettingsLink: true },
  permissionDenied: { icon: 'lock-closed-outline', hasSettingsLink: true },
  locationOff: { icon: 'location-outline', hasSettingsLink: true },
  unavailable: { icon: 'close-circle-outline', hasSettingsLink: false },
  failed: { icon: 'alert-circle-outline', hasSettingsLink: false },
};

export function ScanProblemCard({ problem }: { problem: ScanProblem }): ReactElement {
  const { t } = useTranslation();
  const { printerScanner } = useAppServices().adapters;
  const { icon, hasSettingsLink } = PRESENTATION_BY_PROBLEM[problem];
  return (
    <Card>
      <CardHeading
        icon={icon}
        tone="warning"
        title={t(`printer.scan.${problem}.title`)}
        message={t(`printer.scan.${problem}.message`)}
      />
      {hasSettingsLink && (
        <Button
          label={t('printer.scan.openSettings')}
          icon="settings-outline"
          shape="compact"
          variant="secondary"
          onPress={() => printerScanner.openSettings(problem).catch(showErrorToast)}
        />
      )}
    </Card>
  );
}
