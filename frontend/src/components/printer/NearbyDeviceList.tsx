import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasStrongSignal, type NearbyDevice } from '../../domain/printers';
import { usePairPrinter } from '../../hooks/printer';
import { spacing } from '../../styles/theme';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { PrinterFailureBanner } from './PrinterFailureBanner';

interface NearbyDeviceListProps {
  devices: NearbyDevice[];
  onPairingStart(): void;
}

export function NearbyDeviceList({ devices, onPairingStart }: NearbyDeviceListProps): ReactElement {
  const { t } = useTranslation();
  const pairing = usePairPrinter();

  function pairDevice({ id, name }: NearbyDevice): void {
    onPairingStart();
    pairing.mutate({ connectionType: 'bluetooth', printerId: id, printerName: name });
  }

  function renderDevice(device: NearbyDevice): ReactElement {
    const isSelected = pairing.variables?.printerId === device.id;
    const pairButton = (
      <Button
        label={t('printer.pairing.action')}
        accessibilityLabel={t('printer.pairing.namedAction', { name: device.name })}
        shape="compact"
        variant="secondary"
        isLoading={pairing.isPending && isSelected}
        unavailableReason={pairing.isPending && !isSelected && t('printer.pairing.inProgress')}
        onPress={() => pairDevice(device)}
      />
    );
    return (
      <View key={device.id}>
        <ListRow
          icon={device.advertisesPrinterService ? 'print-outline' : 'bluetooth'}
          title={device.name}
          subtitle={t(
            hasStrongSignal(device) ? 'printer.scan.strongSignal' : 'printer.scan.weakSignal',
          )}
          control={pairButton}
        />
        {isSelected && pairing.error && (
          <View style={styles.failure}>
            <PrinterFailureBanner
              title={t('printer.pairing.failed')}
              error={pairing.error}
              connectionType="bluetooth"
            />
          </View>
        )}
      </View>
    );
  }

  return <ListCard>{devices.map(renderDevice)}</ListCard>;
}

const styles = StyleSheet.create({ failure: { padding: 14, paddingTop: spacing.xs } });
