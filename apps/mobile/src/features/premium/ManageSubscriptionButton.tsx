import { useDependencies } from '../../platform/AppDependencies';
import { useAction } from '../../state/queries';
import { Button } from '../../ui/Button';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function ManageSubscriptionButton() {
  const { links } = useDependencies();
  const open = useAction({
    errorTitle: 'Couldn’t open the App Store',
    run: () => links.openUrl(APP_STORE_SUBSCRIPTIONS_URL),
  });
  return <Button label="Manage subscription" variant="secondary" onPress={() => open.mutate()} />;
}
