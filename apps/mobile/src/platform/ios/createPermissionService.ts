import type {
  Permission as NativePermission,
  PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { Permission, PermissionService, PermissionStatus } from '../PermissionService';

interface PermissionsModule {
  check(permission: NativePermission): Promise<NativeStatus>;
  request(permission: NativePermission): Promise<NativeStatus>;
}

const NATIVE_PERMISSIONS: Record<Permission, NativePermission> = {
  location: 'ios.permission.LOCATION_WHEN_IN_USE',
  motion: 'ios.permission.MOTION',
};

/** In react-native-permissions, `denied` means not yet requested and `blocked` means refused. */
const STATUSES: Record<NativeStatus, PermissionStatus> = {
  denied: 'undetermined',
  granted: 'granted',
  limited: 'granted',
  blocked: 'denied',
  unavailable: 'denied',
};

export function createPermissionService(permissions: PermissionsModule): PermissionService {
  return {
    getStatus: async (permission) => STATUSES[await permissions.check(NATIVE_PERMISSIONS[permission])],
    request: async (permission) => STATUSES[await permissions.request(NATIVE_PERMISSIONS[permission])],
  };
}
