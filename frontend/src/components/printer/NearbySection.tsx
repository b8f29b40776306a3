import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrinterSettings } from '../../hooks/printer';
import { usePrinterScan } from '../../hooks/printerScan';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { NearbyDeviceList } from './NearbyDeviceList';
import { ScanProblemCard } from './ScanProblemCard';

export function NearbySection(): ReactElement {
  const { t } = useTranslation();
  const { printer } = usePrinterSettings();
  // A phone that prints over the network is not asked for the Bluetooth permission.
  const { status, devices, startScan, stopScan } = usePrinterScan(
    printer?.connectionType !== 'network',
  );
  const unpairedDevices = devices.filter((device) => device.id !== printer?.printerId);
  const isScanning = status === 'starting' || status === 'scanning';

  function renderNotice(
    notice: 'idle' | 'searching' | 'nothingFound' | 'nothingElseFound',
  ): ReactElement {
    return (
      <Card>
        <CardHeading
          icon="bluetooth"
          tone="neutral"
          title={t(`printer.scan.${notice}.title`)}
          message={t(`printer.scan.${notice}.message`)}
        />
      </Card>
    );
  }

  function renderResults(): ReactElement {
    if (status === 'idle') return renderNotice('idle');
    if (!isScanning && status !== 'finished') return <ScanProblemCard problem={status} />;
    if (unpairedDevices.length > 0) {
      return <NearbyDeviceList devices={unpairedDevices} onPairingStart={stopScan} />;
    }
    if (isScanning) return renderNotice('searching');
    return renderNotice(printer ? 'nothingElseFound' : 'nothingFound');
  }

  const accessory = isScanning ? (
    <Row style={styles.progress}>
      <Spinner color="textMuted" aria-hidden />
      <Text preset="caption" color="textMuted">
        {t('printer.scan.scanning')}
      </Text>
    </Row>
  ) : (
    <Button
      label={t('printer.scan.action')}
      icon="refresh"
      shape="small"
      variant="secondary"
      onPress={startScan}
    />
  );
  return (
    <Section title={t('printer.scan.title')} accessory={accessory}>
      {renderResults()}
    </Section>
  );
}

// The height of the button that replaces it, so that the list stays in position.
const styles = StyleSheet.create({ progress: { minHeight: 32 } });
