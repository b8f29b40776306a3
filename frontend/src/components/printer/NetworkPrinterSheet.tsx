import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ipAddressRule } from '../../domain/fieldRules';
import { useValidatedForm } from '../../hooks/forms';
import { usePairPrinter, usePrinterSettings } from '../../hooks/printer';
import { Button } from '../ui/Button';
import { SheetContent } from '../ui/SheetContent';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';
import { PrinterFailureBanner } from './PrinterFailureBanner';

const networkPrinterSchema = z.object({ address: ipAddressRule });

export function NetworkPrinterSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { printer } = usePrinterSettings();
  const pairing = usePairPrinter();
  const form = useValidatedForm({
    schema: networkPrinterSchema,
    defaultValues: { address: printer?.connectionType === 'network' ? printer.printerId : '' },
    onSubmit({ address }) {
      if (pairing.isPending) return;
      pairing.mutate(
        { connectionType: 'network', printerId: address, printerName: address },
        { onSuccess: onClose },
      );
    },
  });

  return (
    <SheetContent
      title={t('printer.network.title')}
      footer={
        <Button
          label={t('printer.network.submit')}
          isLoading={pairing.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="address"
        label={t('printer.network.address')}
        placeholder="192.168.1.50"
        icon="wifi"
        inputMode="decimal"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      {pairing.error ? (
        <PrinterFailureBanner
          title={t('printer.pairing.failed')}
          error={pairing.error}
          connectionType="network"
        />
      ) : (
        <Text preset="caption" color="textMuted">
          {t('printer.network.hint')}
        </Text>
      )}
    </SheetContent>
  );
}
