import { AccountSection } from './AccountSection';
import { AppStoreSection } from './AppStoreSection';
import type { PanelProps } from './controls';
import { FileSection } from './FileSection';
import { LinkSection } from './LinkSection';
import { NotificationSection } from './NotificationSection';
import { PhoneSection, type DisplayProps } from './PhoneSection';
import { SensorSection } from './SensorSection';
import { SpeechSection } from './SpeechSection';
import { WatchSection } from './WatchSection';

/** Drives the fakes, and shows what the app has handed to them. */
export function DevicePanel({ device, ...displayProps }: PanelProps & DisplayProps) {
  return (
    <aside id="device-panel" aria-label="Device panel">
      <h1>Device panel</h1>
      <AccountSection device={device} />
      <SensorSection device={device} />
      <AppStoreSection device={device} />
      <PhoneSection device={device} {...displayProps} />
      <WatchSection device={device} />
      <NotificationSection device={device} />
      <SpeechSection device={device} />
      <FileSection device={device} />
      <LinkSection device={device} />
    </aside>
  );
}
