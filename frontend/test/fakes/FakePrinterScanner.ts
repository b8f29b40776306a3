import type { PrinterScanner, ScanListener, ScanProblem } from '../../src/adapters/printerScanner';
import type { NearbyDevice } from '../../src/domain/printers';

export class FakePrinterScanner implements PrinterScanner {
  devices: NearbyDevice[] = [];
  problem: ScanProblem | null = null;
  isScanning = false;
  permissionRequestCount = 0;
  readonly openedSettings: ScanProblem[] = [];

  async requestPermission(): Promise<void> {
    this.permissionRequestCount += 1;
  }

  async startScan(listener: ScanListener, signal: AbortSignal): Promise<void> {
    if (this.problem) return listener.onStatus(this.problem);
    this.isScanning = true;
    signal.addEventListener('abort', () => (this.isScanning = false));
    listener.onStatus('scanning');
    this.devices.forEach(listener.onDevice);
  }

  async openSettings(problem: ScanProblem): Promise<void> {
    this.openedSettings.push(problem);
  }
}
