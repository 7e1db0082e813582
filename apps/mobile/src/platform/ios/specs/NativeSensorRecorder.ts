import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Values are as Core Motion and Core Location report them. Each elapsedSec counts from the call of start().

export type NativeDeviceMotion = {
  elapsedSec: number;
  gravityX: number;
  gravityY: number;
  gravityZ: number;
  userAccelerationX: number;
  userAccelerationY: number;
  userAccelerationZ: number;
  rotationRateX: number;
  rotationRateY: number;
  rotationRateZ: number;
};

export type NativeLocation = {
  elapsedSec: number;
  latitude: number;
  longitude: number;
  altitude: number;
  horizontalAccuracy: number;
  verticalAccuracy: number;
  speed: number;
  course: number;
};

export type NativeAltitude = { elapsedSec: number; relativeAltitude: number };

export type NativeBatch = {
  elapsedSec: number;
  deviceMotions: NativeDeviceMotion[];
  locations: NativeLocation[];
  altitudes: NativeAltitude[];
};

export type NativeAcceleration = { timestampMs: number; x: number; y: number; z: number };

export interface Spec extends TurboModule {
  start(isLocationEnabled: boolean, isMotionEnabled: boolean): Promise<void>;
  stop(): Promise<void>;
  readRecordedAccelerations(startMs: number, endMs: number): Promise<NativeAcceleration[]>;
  setKeepAwake(isEnabled: boolean): void;
  readonly onBatch: CodegenTypes.EventEmitter<NativeBatch>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SensorRecorder');
