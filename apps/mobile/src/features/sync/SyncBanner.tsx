import { observer } from 'mobx-react-lite';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useAccountServices } from '../../state/AccountServices';
import { Banner } from '../../ui/Banner';

/** Says when the phone is offline, cannot reach the server, or is still downloading the account. */
export const SyncBanner = observer(function SyncBanner() {
  const { syncStore } = useAccountServices();
  if (!syncStore.isOnline)
    return <Banner icon={CloudSlashIcon} message="You’re offline. Changes will sync later." />;
  if (syncStore.hasFailed) {
    return (
      <Banner
        icon={CloudSlashIcon}
        message="Can’t sync right now. Everything is safe on this phone."
        action={{ label: 'Retry', onPress: () => void syncStore.syncNow() }}
      />
    );
  }
  if (!syncStore.firstSyncFraction) return null;
  return (
    <Banner
      tone="primary"
      icon={CloudArrowDownIcon}
      message={`Bringing in your history: ${Math.round(syncStore.firstSyncFraction * 100)}%`}
    />
  );
});
