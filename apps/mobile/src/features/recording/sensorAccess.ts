import type { SessionKind } from '@ride/core/sessions/session';
import type { Permission, PermissionService } from '../../platform/PermissionService';
import type { SensorOptions } from '../../platform/SensorRecorder';

export type SensorAccess = Pick<SensorOptions, 'isLocationEnabled' | 'isMotionEnabled'>;

/** A ride needs motion for its gaits. A strength session covers no ground. */
export function listRequiredPermissions(kind: SessionKind): Permission[] {
  if (kind === 'strength') return [];
  return kind === 'ride' ? ['location', 'motion'] : ['location'];
}

/** Shows the system's prompt for each undetermined permission, one after the other. */
export async function requestSensorPermissions(
  permissions: PermissionService,
  kind: SessionKind,
): Promise<void> {
  for (const permission of listRequiredPermissions(kind)) await permissions.request(permission);
}

export async function findSensorAccess(
  permissions: PermissionService,
  kind: SessionKind,
): Promise<SensorAccess> {
  const isEnabled = async (permission: Permission) =>
    listRequiredPermissions(kind).includes(permission) &&
    (await permissions.getStatus(permission)) === 'granted';
  return { isLocationEnabled: await isEnabled('location'), isMotionEnabled: await isEnabled('motion') };
}
