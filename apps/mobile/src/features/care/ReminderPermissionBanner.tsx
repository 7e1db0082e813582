import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { useDependencies } from '../../platform/AppDependencies';
import { useAction } from '../../state/queries';
import { Banner } from '../../ui/Banner';
import { useNotificationPermission } from './useNotificationPermission';

/** Renders nothing once notifications are allowed. */
export function ReminderPermissionBanner() {
  const { links } = useDependencies();
  const { status, requestPermission } = useNotificationPermission();
  const enable = useAction({
    errorTitle: 'Couldn’t turn on reminders',
    run: () => (status === 'denied' ? links.openSettings() : requestPermission()),
  });
  if (status === undefined || status === 'granted') return null;
  return (
    <Banner
      icon={BellSlashIcon}
      message="Care reminders are off."
      action={{ label: status === 'denied' ? 'Settings' : 'Turn on', onPress: () => enable.mutate() }}
    />
  );
}
