import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbySection } from '../../components/printer/NearbySection';
import { NetworkPrinterSheet } from '../../components/printer/NetworkPrinterSheet';
import { PairedPrinterCard } from '../../components/printer/PairedPrinterCard';
import { AppScreen } from '../../components/shell/AppScreen';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Card, ListCard } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import { ConfirmationSheet } from '../../components/ui/ConfirmationSheet';
import { ListRow } from '../../components/ui/ListRow';
import { usePrinterSettings } from '../../hooks/printer';
import { useAppServices } from '../../hooks/services';

export function PrinterScreen(): ReactElement {
  const { t } = useTranslation();
  const { kitchenPrinter } = useAppServices();
  const { printer } = usePrinterSettings();
  const [sheet, setSheet] = useState<'network' | 'forget' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function forgetPrinter(): void {
    kitchenPrinter.forgetPrinter();
    closeSheet();
  }

  function renderSheet(): ReactElement | null {
    if (sheet === 'network') return <NetworkPrinterSheet onClose={closeSheet} />;
    if (sheet === null || !printer) return null;
    return (
      <ConfirmationSheet
        title={t('printer.forget.title', { name: printer.printerName })}
        message={t('printer.forget.message')}
        confirmLabel={t('printer.forget.confirm')}
        isDestructive
        onConfirm={forgetPrinter}
        onCancel={closeSheet}
      />
    );
  }

  return (
    <AppScreen title={t('printer.title')} subtitle={t('common.forThisPhone')} isScrollable>
      {printer ? (
        <PairedPrinterCard
          key={printer.printerId}
          printer={printer}
          onForget={() => setSheet('forget')}
        />
      ) : (
        <Card>
          <CardHeading
            icon="print-outline"
            title={t('printer.none.title')}
            message={t('printer.none.message')}
          />
        </Card>
      )}
      <NearbySection />
      <ListCard>
        <ListRow
          icon="wifi"
          title={t('printer.network.action')}
          subtitle={t('printer.network.actionHint')}
          onPress={() => setSheet('network')}
        />
      </ListCard>
      <BottomSheet onClose={closeSheet}>{renderSheet()}</BottomSheet>
    </AppScreen>
  );
}
