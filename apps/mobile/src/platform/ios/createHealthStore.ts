import type { HealthPermissionStatus, HealthStore } from '@ride/core/health/HealthStore';
import type { Spec } from './specs/NativeHealthStore';

/** Indexed by the raw value of HKAuthorizationStatus. */
const PERMISSION_STATUSES: HealthPermissionStatus[] = ['undetermined', 'denied', 'granted'];

export function createHealthStore(nativeModule: Spec): HealthStore {
  async function getPermissionStatus(): Promise<HealthPermissionStatus> {
    if (!(await nativeModule.isAvailable())) return 'unavailable';
    return PERMISSION_STATUSES[await nativeModule.getAuthorizationStatus()] ?? 'denied';
  }
  return {
    getPermissionStatus,
    async requestPermission() {
      if ((await getPermissionStatus()) === 'undetermined') await nativeModule.requestAuthorization();
      return getPermissionStatus();
    },
    saveWorkout: (workout) => nativeModule.saveWorkout(JSON.stringify(workout)),
    deleteWorkout: (sessionId) => nativeModule.deleteWorkout(sessionId),
  };
}
