import { BleManager } from 'react-native-ble-plx';

let manager: BleManager | undefined;

/** Lazy, because creating the manager shows the Bluetooth permission dialog on iOS. */
export function getBleManager(): BleManager {
  manager ??= new BleManager();
  return manager;
}
