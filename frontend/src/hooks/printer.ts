import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { playHaptic } from '../adapters/haptics';
import type { PairedPrinter } from '../domain/printers';
import type { PrinterSettings } from '../stores/printerSettingsStore';
import { showToast } from '../stores/toastStore';
import { useAppServices } from './services';

export function usePrinterSettings(): PrinterSettings {
  return useStore(useAppServices().printerSettingsStore);
}

export function usePairPrinter(): UseMutationResult<void, Error, PairedPrinter> {
  const { t } = useTranslation();
  const { kitchenPrinter } = useAppServices();
  return useMutation({
    mutationFn: (printer: PairedPrinter) => kitchenPrinter.pairPrinter(printer),
    onSuccess(_result, { printerName }) {
      playHaptic('success');
      showToast(t('printer.pairing.done', { name: printerName }));
    },
    onError: () => playHaptic('failure'),
  });
}

export function usePrintTestTicket(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { kitchenPrinter } = useAppServices();
  return useMutation({
    mutationFn: () => kitchenPrinter.printTestTicket(),
    onSuccess: () => showToast(t('printer.test.done')),
    onError: () => playHaptic('failure'),
  });
}
