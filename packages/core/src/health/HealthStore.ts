import type { SessionKind } from '../sessions/session';

/** `unavailable` is a device without Apple Health, or one where it is restricted. */
export type HealthPermissionStatus = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface HealthRoutePoint {
  timestampMs: number;
  latitude: number;
  longitude: number;
  altitudeM: number | null;
  horizontalAccuracyM: number;
  speedMps: number | null;
}

export interface HealthWorkout {
  sessionId: string;
  kind: SessionKind;
  startMs: number;
  endMs: number;
  timeZone: string;
  /** Within startMs and endMs. Apple Health subtracts them from the duration. */
  pauses: { startMs: number; endMs: number }[];
  distanceM: number;
  climbM: number;
  route: HealthRoutePoint[];
}

export interface HealthStore {
  /** The permission to write workouts. */
  getPermissionStatus(): Promise<HealthPermissionStatus>;
  /** Shows the system's sheet when the status is undetermined. */
  requestPermission(): Promise<HealthPermissionStatus>;
  /** Replaces the workout that the phone or the watch wrote for the same sessionId. */
  saveWorkout(workout: HealthWorkout): Promise<void>;
  /** Also resolves when sessionId has no workout. */
  deleteWorkout(sessionId: string): Promise<void>;
}
