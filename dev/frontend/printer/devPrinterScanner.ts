import type { PrinterScanner, ScanListener } from '../../../frontend/src/adapters/printerScanner';
import type { NearbyDevice } from '../../../frontend/src/domain/printers';
import type { DevPrinterState, DevPrinterStore } from './devPrinterStore';

export const UNSUPPORTED_DEVICE_ID = 'speaker';

const NEARBY_DEVICES: NearbyDevice[] = [
  { id: 'kitchen', name: 'Kitchen printer', rssiDbm: -52, advertisesPrinterService: true },
  { id: 'portable', name: 'PT-210', rssiDbm: -84, advertisesPrinterService: true },
  {
    id: UNSUPPORTED_DEVICE_ID,
    name: 'Terrace speaker',
    rssiDbm: -61,
    advertisesPrinterService: false,
  },
];

export function createDevPrinterScanner(store: DevPrinterStore): PrinterScanner {
  return {
    // The dev panel's switch decides the permission.
    requestPermission: () => Promise.resolve(),

    async startScan(listener, signal) {
      if (signal.aborted) return;
      reportState(store.getState(), listener);
      const unsubscribe = store.subscribe((state) => reportState(state, listener));
      signal.addEventListener('abort', unsubscribe);
    },

    // Simulates a user who resolves the problem in the system settings.
    openSettings: async () => store.setState({ hasPermission: true, isBluetoothOn: true }),
  };
}

function reportState(
  { hasPermission, isBluetoothOn, isOn, scanProblem }: DevPrinterState,
  listener: ScanListener,
): void {
  if (!hasPermission) return listener.onStatus('permissionDenied');
  if (!isBluetoothOn) return listener.onStatus('bluetoothOff');
  if (scanProblem) return listener.onStatus(scanProblem);
  listener.onStatus('scanning');
  if (isOn) NEARBY_DEVICES.forEach(listener.onDevice);
}
