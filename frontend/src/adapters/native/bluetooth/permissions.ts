import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

type BluetoothOperation = 'scan' | 'connect';

/** Always true on iOS, which reports a denial as the Bluetooth state Unauthorized. */
export async function hasRuntimePermissions(operation: BluetoothOperation): Promise<boolean> {
  const grants = await Promise.all(
    getRuntimePermissions(operation).map((permission) => PermissionsAndroid.check(permission)),
  );
  return grants.every(Boolean);
}

/** iOS shows its dialog when the BleManager is created. */
export async function requestRuntimePermissions(): Promise<void> {
  if (await hasRuntimePermissions('scan')) return;
  await PermissionsAndroid.requestMultiple(getRuntimePermissions('scan'));
}

function getRuntimePermissions(operation: BluetoothOperation): Permission[] {
  if (Platform.OS !== 'android') return [];
  if (Platform.Version >= ANDROID_12_API_LEVEL) {
    return ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  }
  return operation === 'scan' ? ['android.permission.ACCESS_FINE_LOCATION'] : [];
}
