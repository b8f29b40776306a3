import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../domain/formatters';
import type { CheckDestination } from '../../hooks/checks';
import { usePrinterSettings } from '../../hooks/printer';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function CheckDestinationRow({
  isDialog,
  isChangeable,
  toggleDestination,
}: CheckDestination): ReactElement {
  const { t } = useTranslation();
  const { printer, paperWidthMm } = usePrinterSettings();

  function describeDestination(): string {
    if (isDialog) return t('check.destination.dialog');
    if (!printer) return t('check.destination.colleague');
    return joinDetails([printer.printerName, t('printer.millimeters', { width: paperWidthMm })]);
  }

  return (
    <Row style={styles.row}>
      <Icon name="print-outline" size={16} color="textMuted" />
      <Text preset="caption" color="textMuted" numberOfLines={2} style={styles.description}>
        {describeDestination()}
      </Text>
      {isChangeable && (
        <Button
          label={t('check.destination.change')}
          accessibilityLabel={t(
            isDialog ? 'check.destination.usePrinter' : 'check.destination.useDialog',
          )}
          variant="secondary"
          shape="small"
          onPress={toggleDestination}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  description: { flexShrink: 1 },
});
