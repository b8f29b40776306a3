import { useStore } from 'zustand';
import type { PrinterSettings } from '../stores/printerSettingsStore';
import { useAppServices } from './services';

export function usePrinterSettings(): PrinterSettings {
  return useStore(useAppServices().printerSettingsStore);
}
