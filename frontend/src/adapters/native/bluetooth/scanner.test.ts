import { PermissionsAndroid } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';
import {
  BLUETOOTH_PERMISSIONS,
  grantPermissions,
  simulateAndroid,
} from '../../../../test/printers/androidPermissions';
import {
  advertiseDevice,
  radio,
  setRadioState,
} from '../../../../test/printers/simulatedBleModule';
import type { ScanListener } from '../../printerScanner';
import { bluetoothScanner } from './scanner';

jest.mock('react-native-ble-plx', () =>
  jest.requireActual('../../../../test/printers/simulatedBleModule').loadBleLibrary(),
);

let abortController: AbortController;

async function startScan(): Promise<ScanListener> {
  const listener = { onStatus: jest.fn(), onDevice: jest.fn() };
  await bluetoothScanner.startScan(listener, abortController.signal);
  await jest.runAllTimersAsync();
  return listener;
}

beforeEach(() => {
  abortController = new AbortController();
  grantPermissions([...BLUETOOTH_PERMISSIONS, 'android.permission.ACCESS_FINE_LOCATION']);
});

afterEach(() => {
  abortController.abort();
  jest.restoreAllMocks();
});

it('reports a named device that advertises no service', async () => {
  const { onDevice } = await startScan();

  advertiseDevice({ id: 'a', name: 'PT-210', rssi: -60, serviceUUIDs: null });

  expect(onDevice).toHaveBeenCalledWith({
    id: 'a',
    name: 'PT-210',
    rssiDbm: -60,
    advertisesPrinterService: false,
  });
});

it('recognizes an advertised printer service', async () => {
  const { onDevice } = await startScan();

  advertiseDevice({
    id: 'a',
    name: 'MTP-II',
    serviceUUIDs: ['000018f0-0000-1000-8000-00805f9b34fb'],
  });

  expect(onDevice).toHaveBeenCalledWith(
    expect.objectContaining({ advertisesPrinterService: true }),
  );
});

it('ignores a device without a name', async () => {
  const { onDevice } = await startScan();

  advertiseDevice({ id: 'a', name: null, localName: null });

  expect(onDevice).not.toHaveBeenCalled();
});

it.each([
  ['PoweredOff', 'bluetoothOff'],
  ['Unauthorized', 'permissionDenied'],
  ['Unsupported', 'unavailable'],
])('reports the state %s as %s', async (state, expectedStatus) => {
  radio.state = state;

  const { onStatus } = await startScan();

  expect(onStatus).toHaveBeenLastCalledWith(expectedStatus);
});

it('reports disabled location services', async () => {
  radio.scanErrorCode = BleErrorCode.LocationServicesDisabled;

  const { onStatus } = await startScan();

  expect(onStatus).toHaveBeenLastCalledWith('locationOff');
});

it('starts scanning when Bluetooth is switched on', async () => {
  radio.state = 'PoweredOff';
  await startScan();

  setRadioState('PoweredOn');

  expect(radio.isScanning).toBe(true);
});

it('stops scanning when the signal aborts', async () => {
  await startScan();

  abortController.abort();

  expect(radio.isScanning).toBe(false);
});

it('reports a denied Android permission', async () => {
  simulateAndroid(31, []);

  const { onStatus } = await startScan();

  expect(onStatus).toHaveBeenLastCalledWith('permissionDenied');
});

it.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, BLUETOOTH_PERMISSIONS],
])('requests on API level %i the permissions %j', async (apiLevel, expectedPermissions) => {
  simulateAndroid(apiLevel, []);
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();

  await bluetoothScanner.requestPermission();

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});
