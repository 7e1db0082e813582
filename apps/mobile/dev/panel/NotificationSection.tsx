import { DateTime } from 'luxon';
import { observer } from 'mobx-react-lite';
import { PanelButton, PanelSection, PanelToggle, type PanelProps } from './controls';
import { usePolling } from './usePolling';

export const NotificationSection = observer(function NotificationSection({ device }: PanelProps) {
  const { notifications, appLifecycle } = device;
  // Delivery depends on the clock, which is not observable.
  usePolling();

  function setDenied(isDenied: boolean) {
    notifications.setPermissionStatus(isDenied ? 'denied' : 'granted');
    // A rider changes the permission in Settings, and then returns to the app.
    appLifecycle.setInForeground(true);
  }

  return (
    <PanelSection title="Notifications">
      <PanelToggle
        label="Deny notifications"
        isInitiallyOn={notifications.permissionStatus === 'denied'}
        onChange={setDenied}
      />
      <ul aria-label="Delivered notifications">
        {notifications.listDelivered().map(({ id, title, body }) => (
          <li key={id}>
            <PanelButton label={title} onPress={() => notifications.tapNotification(id)} /> {body}
          </li>
        ))}
      </ul>
      <ul aria-label="Scheduled notifications">
        {notifications.listScheduled().map(({ id, title, fireAtMs }) => (
          <li key={id}>{`${DateTime.fromMillis(fireAtMs).toFormat('yyyy-MM-dd HH:mm')} ${title}`}</li>
        ))}
      </ul>
    </PanelSection>
  );
});
