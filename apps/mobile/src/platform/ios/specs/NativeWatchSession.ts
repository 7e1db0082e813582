import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getPairing(): Promise<{ isPaired: boolean; isWatchAppInstalled: boolean }>;
  /** Each element is the JSON of a WatchReport. */
  listReports(userId: string): Promise<string[]>;
  deleteReport(userId: string, sessionId: string, sequenceNumber: number): Promise<void>;
  updateContext(contextJson: string): void;
  launchWatchApp(kind: string): void;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WatchSession');
