import type { SendRequest } from '@ride/client/api/ApiClient';
import { createAuthClient } from '@ride/client/api/AuthClient';
import { FakeFileStorage, type BlobStore } from '@ride/client/dev/FakeFileStorage';
import { FakeHealthStore } from '@ride/client/dev/FakeHealthStore';
import type { Haptic } from '../../src/platform/AppDependencies';
import { OPEN_FREE_MAP } from '../../src/platform/mapStyle';
import { FakeAppleSignIn } from './FakeAppleSignIn';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeDeviceClock } from './FakeDeviceClock';
import { FakeDialogPresenter } from './FakeDialogPresenter';
import { FakeEntitlements } from './FakeEntitlements';
import { FakeLinkService } from './FakeLinkService';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakePermissionService } from './FakePermissionService';
import { FakeSensorRecorder } from './FakeSensorRecorder';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSpeech } from './FakeSpeech';
import type { FakeStorage } from './FakeStorage';
import { FakeTokenStorage } from './FakeTokenStorage';
import { FakeWatchSession } from './FakeWatchSession';

interface FakeDeviceOptions {
  apiBaseUrl: string;
  storage: FakeStorage;
  getNowMs: () => number;
  timeZone: string;
  send: SendRequest;
  /** Without one, files are kept in memory. */
  blobStore?: BlobStore;
}

/** The fakes that the preview and the component tests share. Each adds its own database and native views. */
export function createFakeDevice({
  apiBaseUrl,
  storage,
  getNowMs,
  timeZone,
  send,
  blobStore,
}: FakeDeviceOptions) {
  const networkMonitor = new FakeNetwork(send);
  const clock = new FakeDeviceClock(storage, getNowMs, timeZone);
  const speech = new FakeSpeech();
  const fileStorage = new FakeFileStorage(networkMonitor.sendRequest, blobStore);
  const shareSheet = new FakeShareSheet(fileStorage);
  const haptics: Haptic[] = [];
  return {
    apiBaseUrl,
    appVersion: '1.0',
    clock,
    appLifecycle: new FakeAppLifecycle(),
    networkMonitor,
    sendRequest: networkMonitor.sendRequest,
    tokenStorage: new FakeTokenStorage(storage),
    dialogs: new FakeDialogPresenter(),
    links: new FakeLinkService(),
    sensorRecorder: new FakeSensorRecorder(clock),
    permissions: new FakePermissionService(storage),
    speech,
    speakText: speech.speakText,
    fileStorage,
    shareSheet,
    shareFile: shareSheet.shareFile,
    notifications: new FakeNotificationScheduler(storage, clock),
    watchSession: new FakeWatchSession(storage),
    healthStore: new FakeHealthStore(),
    detailedMap: OPEN_FREE_MAP,
    authClient: createAuthClient(apiBaseUrl, networkMonitor.sendRequest),
    appleSignIn: new FakeAppleSignIn(apiBaseUrl, networkMonitor.sendRequest),
    entitlements: new FakeEntitlements(apiBaseUrl, networkMonitor.sendRequest, storage),
    haptics,
    triggerHaptic: (haptic: Haptic) => void haptics.push(haptic),
    applyAppearance: () => undefined,
  };
}
