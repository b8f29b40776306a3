import type { NearbyDevice } from '../domain/printers';

export type ScanProblem =
  'bluetoothOff' | 'permissionDenied' | 'locationOff' | 'unavailable' | 'failed';

export interface ScanListener {
  onStatus(status: 'scanning' | ScanProblem): void;
  /** May be called several times for one device. */
  onDevice(device: NearbyDevice): void;
}

/** Finds Bluetooth LE devices. */
export interface PrinterScanner {
  /** Shows the system's permission dialog, unless the user has already decided. */
  requestPermission(): Promise<void>;
  /** Scans whenever Bluetooth is on, until `signal` aborts. */
  startScan(listener: ScanListener, signal: AbortSignal): Promise<void>;
  /** Opens the page of the system settings that resolves `problem`. */
  openSettings(problem: ScanProblem): Promise<void>;
}
