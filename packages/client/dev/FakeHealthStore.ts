import type { HealthPermissionStatus, HealthStore, HealthWorkout } from '@ride/core/health/HealthStore';

/** Keeps workouts in memory. Its permission sheet answers with `requestResult` at once. */
export class FakeHealthStore implements HealthStore {
  permissionStatus: HealthPermissionStatus = 'undetermined';
  requestResult: HealthPermissionStatus = 'granted';
  isFailing = false;
  workouts: HealthWorkout[] = [];

  getPermissionStatus(): Promise<HealthPermissionStatus> {
    return Promise.resolve(this.permissionStatus);
  }

  requestPermission(): Promise<HealthPermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.requestResult;
    return this.getPermissionStatus();
  }

  async saveWorkout(workout: HealthWorkout): Promise<void> {
    await this.deleteWorkout(workout.sessionId);
    this.workouts = [...this.workouts, workout];
  }

  deleteWorkout(sessionId: string): Promise<void> {
    if (this.isFailing || this.permissionStatus !== 'granted') {
      return Promise.reject(new Error(`HealthKit refused the write for session ${sessionId}`));
    }
    this.workouts = this.workouts.filter((workout) => workout.sessionId !== sessionId);
    return Promise.resolve();
  }
}
