import type { AlertAdapters } from './alerts';
import type { DocumentExporter } from './documents';
import type { FileTransfer } from './files';
import type { Network } from './network';
import type { PrinterScanner } from './printerScanner';
import type { PrinterDriver } from './printers';
import type { KeyValueStorage, TokenStorage } from './storage';

/** Everything that the app needs from the device. The entry point passes it to App. */
export interface Adapters {
  alerts: AlertAdapters;
  documentExporter: DocumentExporter;
  fileTransfer: FileTransfer;
  generateId(): string;
  network: Network;
  printerDriver: PrinterDriver;
  printerScanner: PrinterScanner;
  /** Sets the color scheme of the keyboard and the system's dialogs. */
  setSystemColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
