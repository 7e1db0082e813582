import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isAvailable(): Promise<boolean>;
  /** The raw value of HKAuthorizationStatus for the workout type. */
  getAuthorizationStatus(): Promise<number>;
  requestAuthorization(): Promise<void>;
  /** `workoutJson` is the JSON of a HealthWorkout. */
  saveWorkout(workoutJson: string): Promise<void>;
  deleteWorkout(sessionId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HealthStore');
