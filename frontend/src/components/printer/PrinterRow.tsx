import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrinterSettings } from '../../hooks/printer';
import { ListRow } from '../ui/ListRow';

export function PrinterRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { printer } = usePrinterSettings();
  return (
    <ListRow
      icon="print-outline"
      title={t('printer.title')}
      subtitle={
        printer
          ? t('printer.pairedSummary', { name: printer.printerName })
          : t('printer.none.title')
      }
      onPress={() => navigation.navigate('Printer')}
    />
  );
}
