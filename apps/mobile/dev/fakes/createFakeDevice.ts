import type { SendRequest } from '@ride/client/api/ApiClient';
import type { Haptic } from '../../src/platform/AppDependencies';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeDeviceClock } from './FakeDeviceClock';
import { FakeDialogPresenter } from './FakeDialogPresenter';
import { FakeLinkService } from './FakeLinkService';
import { FakeNetwork } from './FakeNetwork';
import { FakePermissionService } from './FakePermissionService';
import { FakeSensorRecorder } from './FakeSensorRecorder';
import { FakeSpeech } from './FakeSpeech';
import type { FakeStorage } from './FakeStorage';
import { FakeTokenStorage } from './FakeTokenStorage';

interface FakeDeviceOptions {
  apiBaseUrl: string;
  storage: FakeStorage;
  getNowMs: () => number;
  timeZone: string;
  send: SendRequest;
}

/** The fakes that the preview and the component tests share. Each adds its own database and native views. */
export function createFakeDevice({ apiBaseUrl, storage, getNowMs, timeZone, send }: FakeDeviceOptions) {
  const networkMonitor = new FakeNetwork(send);
  const clock = new FakeDeviceClock(storage, getNowMs, timeZone);
  const speech = new FakeSpeech();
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
    haptics,
    triggerHaptic: (haptic: Haptic) => void haptics.push(haptic),
    applyAppearance: () => undefined,
  };
}
