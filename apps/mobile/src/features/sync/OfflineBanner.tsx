import { observer } from 'mobx-react-lite';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useAccountServices } from '../../state/AccountServices';
import { Banner } from '../../ui/Banner';

/** For a screen that needs the server. Renders nothing while the phone is online. */
export const OfflineBanner = observer(function OfflineBanner({ message }: { message: string }) {
  return useAccountServices().syncStore.isOnline ? null : <Banner icon={CloudSlashIcon} message={message} />;
});
