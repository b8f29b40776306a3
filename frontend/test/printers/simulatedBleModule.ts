import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNativeError, SimulatedPeripheral } from './SimulatedPeripheral';

function createRadio() {
  return {
    /** A State of react-native-ble-plx. */
    state: 'PoweredOn',
    isScanning: false,
    scanErrorCode: null as number | null,
    monitorTransactionId: null as string | null,
    peripheral: new SimulatedPeripheral(),
  };
}

/** The phone's Bluetooth radio, with one peripheral in range. It is reset before each test. */
export const radio = createRadio();
beforeEach(() => void Object.assign(radio, createRadio()));

export function setRadioState(state: string): void {
  radio.state = state;
  DeviceEventEmitter.emit('StateChangeEvent', state);
}

export function advertiseDevice(device: object): void {
  if (radio.isScanning) DeviceEventEmitter.emit('ScanEvent', [null, device]);
}

/** Returns the real react-native-ble-plx on top of a simulated native module, for jest.mock. */
export function loadBleLibrary(): unknown {
  NativeModules.BlePlx = nativeModule;
  return jest.requireActual('react-native-ble-plx');
}

function expandUuid(uuid: string): string {
  return uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
}

const nativeModule = {
  ReadEvent: 'ReadEvent',
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: async () => radio.state,

  async startDeviceScan() {
    if (radio.scanErrorCode !== null) throw createNativeError(radio.scanErrorCode);
    radio.isScanning = true;
  },
  async stopDeviceScan() {
    radio.isScanning = false;
  },

  isDeviceConnected: async () => radio.peripheral.isConnected,
  async connectToDevice(id: string, options?: { timeout?: number }) {
    await radio.peripheral.connect(options?.timeout);
    return { id };
  },
  async cancelDeviceConnection(id: string) {
    radio.peripheral.disconnect();
    return { id };
  },
  requestMTUForDevice: async (id: string, mtu: number) => ({
    id,
    mtu: radio.peripheral.requestMtu(mtu),
  }),

  discoverAllServicesAndCharacteristicsForDevice: async (id: string) => ({ id }),
  servicesForDevice: async () =>
    radio.peripheral.characteristics.map(({ serviceUuid }) => ({ uuid: expandUuid(serviceUuid) })),
  characteristicsForDevice: async (_deviceId: string, requestedServiceUuid: string) =>
    radio.peripheral.characteristics
      .map(({ serviceUuid, uuid, properties }, index) => ({
        id: index,
        serviceUUID: expandUuid(serviceUuid),
        uuid: expandUuid(uuid),
        isWritableWithResponse: properties.includes('write'),
        isWritableWithoutResponse: properties.includes('writeWithoutResponse'),
        isNotifiable: properties.includes('notify'),
      }))
      .filter(({ serviceUUID }) => serviceUUID === requestedServiceUuid),

  async writeCharacteristic(id: number, base64Value: string, hasResponse: boolean) {
    const payload = Buffer.from(base64Value, 'base64');
    for (const statusByte of await radio.peripheral.write(id, payload, hasResponse)) {
      const value = Buffer.of(statusByte).toString('base64');
      DeviceEventEmitter.emit('ReadEvent', [null, { value }, radio.monitorTransactionId]);
    }
    return { id };
  },
  monitorCharacteristic(_id: number, transactionId: string) {
    radio.monitorTransactionId = transactionId;
    return new Promise(() => undefined);
  },
  async cancelTransaction() {
    radio.monitorTransactionId = null;
  },
};
