import { openAsync } from '@op-engineering/op-sqlite';
import NetInfo from '@react-native-community/netinfo';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { createAuthClient } from '@ride/client/api/AuthClient';
import { ActionSheetIOS, Alert, AppState } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { check, request } from 'react-native-permissions';
import type { AppDependencies } from '../AppDependencies';
import { OPEN_FREE_MAP } from '../mapStyle';
import { applyAppearance } from './applyAppearance';
import { createAppLifecycle } from './createAppLifecycle';
import { createDatabaseStorage } from './createDatabaseStorage';
import { createDialogPresenter } from './createDialogPresenter';
import { createHealthStore } from './createHealthStore';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createPermissionService } from './createPermissionService';
import { createPickDocuments } from './createPickDocuments';
import { createSensorRecorder } from './createSensorRecorder';
import { createTokenStorage } from './createTokenStorage';
import { createWatchSession } from './createWatchSession';
import { deviceClock, getDeviceLocale } from './deviceClock';
import { iosAppleSignIn } from './iosAppleSignIn';
import { IosDatePicker } from './IosDatePicker';
import { iosEntitlements } from './iosEntitlements';
import { getResourceUri } from './iosFilePaths';
import { deleteIfPresent, IosFileStorage } from './IosFileStorage';
import { IosNotificationScheduler } from './IosNotificationScheduler';
import { IosRouteMap } from './IosRouteMap';
import type { LaunchProperties } from './LaunchProperties';
import { linkService } from './linkService';
import { pickIosPhoto } from './pickIosPhoto';
import { shareIosFile } from './shareIosFile';
import { speakText } from './speakText';
import NativeHealthStore from './specs/NativeHealthStore';
import NativeSensorRecorder from './specs/NativeSensorRecorder';
import NativeWatchSession from './specs/NativeWatchSession';
import { triggerHaptic } from './triggerHaptic';

export function createIosDependencies({ apiBaseUrl, appVersion }: LaunchProperties): AppDependencies {
  const appLifecycle = createAppLifecycle(AppState);
  return {
    apiBaseUrl,
    appVersion,
    locale: getDeviceLocale(),
    clock: deviceClock,
    appLifecycle,
    networkMonitor: createNetworkMonitor(NetInfo),
    sendRequest: fetch,
    tokenStorage: createTokenStorage(Keychain),
    databaseStorage: createDatabaseStorage(openAsync),
    dialogs: createDialogPresenter(Alert, ActionSheetIOS, appLifecycle),
    links: linkService,
    sensorRecorder: createSensorRecorder(NativeSensorRecorder),
    permissions: createPermissionService({ check, request }),
    watchSession: createWatchSession(NativeWatchSession),
    healthStore: createHealthStore(NativeHealthStore),
    notifications: new IosNotificationScheduler(),
    fileStorage: new IosFileStorage(),
    shareFile: shareIosFile,
    pickPhoto: pickIosPhoto,
    speakText,
    authClient: createAuthClient(apiBaseUrl, fetch),
    appleSignIn: iosAppleSignIn,
    entitlements: iosEntitlements,
    getFontUri: (fontName) => getResourceUri(`${fontName}.ttf`),
    pickDocuments: createPickDocuments({ pick, keepLocalCopy }, deleteIfPresent),
    triggerHaptic,
    applyAppearance,
    detailedMap: OPEN_FREE_MAP,
    RouteMap: IosRouteMap,
    DatePicker: IosDatePicker,
  };
}
