import { Linking, Platform } from 'react-native';
import { BleErrorCode, ScanMode, State, type BleError, type Device } from 'react-native-ble-plx';
import type { PrinterScanner, ScanListener, ScanProblem } from '../../printerScanner';
import { getBleManager } from './manager';
import { hasRuntimePermissions, requestRuntimePermissions } from './permissions';
import { isPrinterService } from './profiles';

const PROBLEM_BY_STATE: Partial<Record<State, ScanProblem>> = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unavailable',
};
const PROBLEM_BY_ERROR_CODE: Partial<Record<BleErrorCode, ScanProblem>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};
const ANDROID_INTENT_BY_PROBLEM: Partial<Record<ScanProblem, string>> = {
  bluetoothOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const bluetoothScanner: PrinterScanner = {
  requestPermission: requestRuntimePermissions,

  async startScan(listener, signal) {
    const hasPermissions = await hasRuntimePermissions('scan');
    if (signal.aborted) return;
    if (!hasPermissions) return listener.onStatus('permissionDenied');

    const subscription = getBleManager().onStateChange((state) => {
      const problem = PROBLEM_BY_STATE[state];
      if (problem) listener.onStatus(problem);
      if (state === State.PoweredOn) scanDevices(listener);
    }, true);
    signal.addEventListener('abort', () => {
      subscription.remove();
      stopDeviceScan();
    });
  },

  openSettings(problem) {
    const intent = Platform.OS === 'android' && ANDROID_INTENT_BY_PROBLEM[problem];
    return intent ? Linking.sendIntent(intent) : Linking.openSettings();
  },
};

function scanDevices(listener: ScanListener): void {
  function reportError(error: BleError): void {
    listener.onStatus(PROBLEM_BY_ERROR_CODE[error.errorCode] ?? 'failed');
  }

  function reportDevice({ id, name, localName, rssi, serviceUUIDs }: Device): void {
    const deviceName = (localName || name)?.trim();
    if (!deviceName) return;
    const advertisesPrinterService = serviceUUIDs?.some(isPrinterService) ?? false;
    listener.onDevice({ id, name: deviceName, rssiDbm: rssi, advertisesPrinterService });
  }

  // The library keeps the listener of a scan that a power-off interrupted.
  stopDeviceScan();
  listener.onStatus('scanning');
  // No service filter: many printers do not advertise their service.
  getBleManager()
    .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
      if (error) reportError(error);
      if (device) reportDevice(device);
    })
    .catch(reportError);
}

function stopDeviceScan(): void {
  getBleManager()
    .stopDeviceScan()
    .catch((error) => console.warn('stopping the Bluetooth scan failed', error));
}
