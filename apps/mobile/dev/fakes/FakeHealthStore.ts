import type { HealthPermissionStatus, HealthStore, HealthWorkout } from '@ride/core/health/HealthStore';
import { Emitter } from './Emitter';

/** Keeps workouts in memory. Its permission sheet answers with `requestResult` at once. */
export class FakeHealthStore implements HealthStore {
  permissionStatus: HealthPermissionStatus = 'undetermined';
  requestResult: HealthPermissionStatus = 'granted';
  isFailing = false;
  workouts: HealthWorkout[] = [];
  readonly changes = new Emitter();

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
    this.changes.emit();
  }

  deleteWorkout(sessionId: string): Promise<void> {
    if (this.isFailing || this.permissionStatus !== 'granted') {
      return Promise.reject(new Error(`HealthKit refused the write for session ${sessionId}`));
    }
    this.workouts = this.workouts.filter((workout) => workout.sessionId !== sessionId);
    this.changes.emit();
    return Promise.resolve();
  }
}
