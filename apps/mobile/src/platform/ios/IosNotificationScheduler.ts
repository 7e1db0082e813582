import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { LocalNotification, NotificationScheduler } from '../NotificationScheduler';
import { NotificationTapDispatcher } from '../NotificationTapDispatcher';
import type { PermissionStatus } from '../PermissionService';

const IOS_OPTIONS = { sound: 'default' };

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export class IosNotificationScheduler implements NotificationScheduler {
  private readonly taps = new NotificationTapDispatcher();

  /** The library queues a cold start's tap until a listener exists, and uses the background channel while the app is inactive. */
  constructor() {
    notifee.onBackgroundEvent((event) => {
      this.handleEvent(event);
      return Promise.resolve();
    });
    notifee.onForegroundEvent((event) => this.handleEvent(event));
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    return toPermissionStatus(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<PermissionStatus> {
    return toPermissionStatus(await notifee.requestPermission());
  }

  async show({ id, title, body }: LocalNotification): Promise<void> {
    await notifee.displayNotification({ id, title, body, ios: IOS_OPTIONS });
  }

  async schedule({ id, title, body }: LocalNotification, fireAtMs: number): Promise<void> {
    await notifee.createTriggerNotification(
      { id, title, body, ios: IOS_OPTIONS },
      { type: TriggerType.TIMESTAMP, timestamp: fireAtMs },
    );
  }

  listScheduledIds(): Promise<string[]> {
    return notifee.getTriggerNotificationIds();
  }

  cancel(id: string): Promise<void> {
    return notifee.cancelNotification(id);
  }

  subscribeToTaps(idPrefix: string, listener: (id: string) => void): () => void {
    return this.taps.subscribe(idPrefix, listener);
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification?.id) this.taps.dispatch(detail.notification.id);
  }
}
