import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { Banner } from '../../ui/Banner';
import { describeAccountError } from './describeAccountError';

export function AccountErrorBanner({ error }: { error: Error | null }) {
  return error && <Banner tone="danger" icon={WarningCircleIcon} message={describeAccountError(error)} />;
}
