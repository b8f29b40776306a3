import { fullUUID, type Characteristic, type Device } from 'react-native-ble-plx';
import { PrintError } from '../../printers';

// In order of preference. There is no fallback to any writable characteristic: a device that is
// not a printer would accept every ticket and print none.
const PRINTER_PROFILES = [
  { service: '18f0', write: '2af1', notify: '2af0' },
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    write: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    notify: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    write: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    notify: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  { service: 'ff00', write: 'ff02', notify: 'ff01' },
  { service: 'ffe0', write: 'ffe1', notify: null },
  { service: 'fff0', write: 'fff2', notify: null },
];
const BITMAP_PRINTER_SERVICE = 'ae30';

interface PrinterCharacteristics {
  writeCharacteristic: Characteristic;
  /** Undefined for a printer that cannot report its status. */
  notifyCharacteristic: Characteristic | undefined;
}

export function isPrinterService(serviceUuid: string): boolean {
  return PRINTER_PROFILES.some((profile) => isSameUuid(serviceUuid, profile.service));
}

export async function discoverPrinterCharacteristics(
  device: Device,
): Promise<PrinterCharacteristics> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const hasService = (serviceUuid: string): boolean =>
    services.some(({ uuid }) => isSameUuid(uuid, serviceUuid));
  if (hasService(BITMAP_PRINTER_SERVICE)) throw new PrintError('unsupported');

  for (const profile of PRINTER_PROFILES.filter(({ service }) => hasService(service))) {
    const characteristics = await device.characteristicsForService(fullUUID(profile.service));
    const writeCharacteristic = characteristics.find(
      ({ uuid, isWritableWithResponse, isWritableWithoutResponse }) =>
        isSameUuid(uuid, profile.write) && (isWritableWithResponse || isWritableWithoutResponse),
    );
    const notifyCharacteristic = characteristics.find(
      ({ uuid, isNotifiable, isIndicatable }) =>
        isSameUuid(uuid, profile.notify) && (isNotifiable || isIndicatable),
    );
    if (writeCharacteristic) return { writeCharacteristic, notifyCharacteristic };
  }
  throw new PrintError('unsupported');
}

function isSameUuid(uuid: string, expectedUuid: string | null): boolean {
  return expectedUuid !== null && fullUUID(uuid) === fullUUID(expectedUuid);
}
