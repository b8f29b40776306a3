import { PermissionsAndroid, Platform, type Permission } from 'react-native';

export const BLUETOOTH_PERMISSIONS: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];

export function grantPermissions(permissions: Permission[]): void {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (permission) => permissions.includes(permission));
}

/** Applies until jest.restoreAllMocks. */
export function simulateAndroid(apiLevel: number, grantedPermissions: Permission[]): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  grantPermissions(grantedPermissions);
}
