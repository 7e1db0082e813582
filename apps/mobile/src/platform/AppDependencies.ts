import type { SendRequest } from '@ride/client/api/ApiClient';
import type { AuthClient } from '@ride/client/api/AuthClient';
import type { FileStorage } from '@ride/client/files/FileStorage';
import type { HealthStore } from '@ride/core/health/HealthStore';
import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../state/useRequiredContext';
import type { AppleSignIn } from './AppleSignIn';
import type { AppLifecycle } from './AppLifecycle';
import type { DatabaseStorage } from './DatabaseStorage';
import type { DatePickerProps } from './DatePicker';
import type { DeviceClock, DeviceLocale } from './DeviceClock';
import type { DialogPresenter } from './DialogPresenter';
import type { Entitlements } from './Entitlements';
import type { LinkService } from './LinkService';
import type { NetworkMonitor } from './NetworkMonitor';
import type { NotificationScheduler } from './NotificationScheduler';
import type { PermissionService } from './PermissionService';
import type { PickDocuments } from './PickDocuments';
import type { PickPhoto } from './PickPhoto';
import type { DetailedMap, RouteMapProps } from './RouteMap';
import type { SensorRecorder } from './SensorRecorder';
import type { ShareFile } from './ShareFile';
import type { SpeakText } from './SpeakText';
import type { TokenStorage } from './TokenStorage';
import type { WatchSession } from './WatchSession';

export type Haptic = 'selection' | 'impact' | 'success' | 'warning';

/** One entry for each device capability. The phone's entry point passes adapters; the preview's and tests pass fakes. */
export interface AppDependencies {
  apiBaseUrl: string;
  appVersion: string;
  locale: DeviceLocale;
  clock: DeviceClock;
  appLifecycle: AppLifecycle;
  networkMonitor: NetworkMonitor;
  sendRequest: SendRequest;
  tokenStorage: TokenStorage;
  databaseStorage: DatabaseStorage;
  dialogs: DialogPresenter;
  links: LinkService;
  sensorRecorder: SensorRecorder;
  permissions: PermissionService;
  speakText: SpeakText;
  fileStorage: FileStorage;
  shareFile: ShareFile;
  pickPhoto: PickPhoto;
  notifications: NotificationScheduler;
  healthStore: HealthStore;
  watchSession: WatchSession;
  authClient: AuthClient;
  appleSignIn: AppleSignIn;
  entitlements: Entitlements;
  /** The file of one of the app's fonts, for drawing text with Skia. */
  getFontUri: (fontName: string) => string;
  pickDocuments: PickDocuments;
  triggerHaptic: (haptic: Haptic) => void;
  /** Makes the system's own controls follow the rider's appearance setting. */
  applyAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  detailedMap: DetailedMap;
  RouteMap: ComponentType<RouteMapProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
