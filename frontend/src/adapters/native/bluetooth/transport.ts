import { fromByteArray, toByteArray } from 'base64-js';
import {
  BleError,
  BleErrorCode,
  State,
  type Characteristic,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';
import {
  PrintError,
  type PrinterConnection,
  type PrinterTransport,
  type PrintFailureCause,
} from '../../printers';
import { awaitWithTimeout, waitForDelay } from '../../timers';
import { getBleManager } from './manager';
import { hasRuntimePermissions } from './permissions';
import { discoverPrinterCharacteristics } from './profiles';

const CONNECT_TIMEOUT_MS = 5000;
// The library has a timeout for connecting only.
const OPERATION_TIMEOUT_MS = 5000;
const UNACKNOWLEDGED_WRITE_DELAY_MS = 30;
const ATT_HEADER_BYTES = 3;
const DEFAULT_CHUNK_BYTES = 20;
const MAX_CHUNK_BYTES = 100;

const FAILURE_CAUSE_BY_STATE: Partial<Record<State, PrintFailureCause>> = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
};
const FAILURE_CAUSE_BY_ERROR_CODE: Partial<Record<BleErrorCode, PrintFailureCause>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
};

export const bluetoothTransport: PrinterTransport = {
  connect: (deviceId, onData) => connectDevice(deviceId, onData).catch(throwPrintError),
};

async function connectDevice(
  deviceId: string,
  onData: (bytes: Uint8Array) => void,
): Promise<PrinterConnection> {
  if (!(await hasRuntimePermissions('connect'))) throw new PrintError('permissionDenied');
  await waitUntilPoweredOn();
  const device = await getBleManager().connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
  try {
    return await openConnection(device, onData);
  } catch (error) {
    await disconnectDevice(device);
    throw error;
  }
}

/** The state is Unknown for a moment after the manager's creation. */
function waitUntilPoweredOn(): Promise<void> {
  let subscription: Subscription | undefined;
  const poweredOn = new Promise<void>((resolve, reject) => {
    subscription = getBleManager().onStateChange((state) => {
      const failureCause = FAILURE_CAUSE_BY_STATE[state];
      if (failureCause) reject(new PrintError(failureCause));
      if (state === State.PoweredOn) resolve();
    }, true);
  });
  return awaitWithTimeout(poweredOn, OPERATION_TIMEOUT_MS).finally(() => subscription?.remove());
}

async function openConnection(
  device: Device,
  onData: (bytes: Uint8Array) => void,
): Promise<PrinterConnection> {
  const { writeCharacteristic, notifyCharacteristic } = await awaitWithTimeout(
    discoverPrinterCharacteristics(device),
    OPERATION_TIMEOUT_MS,
  );
  const chunkSize = await negotiateChunkSize(device);
  // A monitor error only ends the status replies, which are optional. A disconnect fails a write.
  const subscription = notifyCharacteristic?.monitor((_error, characteristic) => {
    if (characteristic?.value) onData(toByteArray(characteristic.value));
  });
  return {
    write: (bytes) => writeChunks(writeCharacteristic, bytes, chunkSize).catch(throwPrintError),
    close() {
      subscription?.remove();
      return disconnectDevice(device);
    },
  };
}

async function negotiateChunkSize(device: Device): Promise<number> {
  try {
    const { mtu } = await awaitWithTimeout(
      device.requestMTU(MAX_CHUNK_BYTES + ATT_HEADER_BYTES),
      OPERATION_TIMEOUT_MS,
    );
    return Math.max(DEFAULT_CHUNK_BYTES, Math.min(mtu - ATT_HEADER_BYTES, MAX_CHUNK_BYTES));
  } catch (error) {
    console.warn(`MTU request failed; writing chunks of ${DEFAULT_CHUNK_BYTES} bytes`, error);
    return DEFAULT_CHUNK_BYTES;
  }
}

async function writeChunks(
  characteristic: Characteristic,
  bytes: Uint8Array,
  chunkSize: number,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    const chunk = fromByteArray(bytes.subarray(offset, offset + chunkSize));
    if (characteristic.isWritableWithResponse) {
      await awaitWithTimeout(characteristic.writeWithResponse(chunk), OPERATION_TIMEOUT_MS);
    } else {
      await awaitWithTimeout(characteristic.writeWithoutResponse(chunk), OPERATION_TIMEOUT_MS);
      await waitForDelay(UNACKNOWLEDGED_WRITE_DELAY_MS);
    }
  }
}

async function disconnectDevice(device: Device): Promise<void> {
  try {
    await awaitWithTimeout(device.cancelConnection(), OPERATION_TIMEOUT_MS);
  } catch (error) {
    // Android rejects if the connection is already closed.
    if (error instanceof BleError && error.errorCode === BleErrorCode.DeviceNotConnected) return;
    console.warn(`disconnecting from device ${device.id} failed`, error);
  }
}

function throwPrintError(error: unknown): never {
  if (error instanceof PrintError) throw error;
  const failureCause =
    error instanceof BleError ? FAILURE_CAUSE_BY_ERROR_CODE[error.errorCode] : undefined;
  throw new PrintError(failureCause ?? 'unreachable', { cause: error });
}
