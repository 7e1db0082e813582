import { countOwnSessions } from '@ride/client/accounts/countOwnSessions';
import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { HorseIcon } from 'phosphor-react-native/src/icons/Horse';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { FormScreen } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { useSignedInAccount } from '../accounts/accountContexts';
import { AccountErrorBanner } from '../accounts/AccountErrorBanner';
import { ManageSubscriptionButton } from '../premium/ManageSubscriptionButton';
import { OfflineBanner } from '../sync/OfflineBanner';
import { SettingIcon } from './SettingIcon';

export const DeleteAccountScreen = observer(function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const { dialogs } = useDependencies();
  const { isOnline } = useAccountServices().syncStore;
  const { account, entitlement, formatter } = useRider();
  const signedInAccount = useSignedInAccount();
  const { data: sessionCount } = useDatabaseQuery(['ownSessionCount'], countOwnSessions);
  const deletion = useMutation({ mutationFn: () => signedInAccount.deleteAccount() });

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete your account?',
      message: `Your account, ${account.email}, and everything in it will be gone for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const deletedItems = [
    {
      icon: PathIcon,
      title: 'Sessions and routes',
      value: sessionCount ? formatter.formatNumber(sessionCount) : undefined,
    },
    { icon: HorseIcon, title: 'Horses, photos and care' },
    { icon: CalendarBlankIcon, title: 'Plans and challenges' },
    { icon: UsersIcon, title: 'Profile, friends and shares' },
  ];

  return (
    <FormScreen
      footer={
        <Column gap="sm">
          <OfflineBanner message="You’re offline. Connect to delete your account." />
          <AccountErrorBanner error={deletion.error} />
          <Button
            label="Export your data first"
            variant="plain"
            onPress={() => navigation.navigate('Export')}
          />
          <Button
            label="Delete my account"
            variant="danger"
            isLoading={deletion.isPending}
            isDisabled={!isOnline}
            onPress={() => void confirmDeletion()}
          />
        </Column>
      }
    >
      <Column gap="xs">
        <Text variant="heading" role="heading">
          This can’t be undone
        </Text>
        <Text color="textSecondary">We’ll delete all of this from our server and from this phone.</Text>
      </Column>
      <Card variant="list">
        {deletedItems.map(({ icon, title, value }) => (
          <ListRow
            key={title}
            leading={<SettingIcon icon={icon} tone="danger" />}
            title={title}
            value={value}
          />
        ))}
      </Card>
      <Text variant="detail" color="textSecondary">
        Co-riders keep their own rides, plans you wrote for others stay with them, and your workouts stay in
        Apple Health.
      </Text>
      {entitlement.tier === 'premium' && (
        <Column gap="sm">
          <Banner message="Deleting your account doesn’t cancel Premium. Cancel it in the App Store first." />
          <ManageSubscriptionButton />
        </Column>
      )}
    </FormScreen>
  );
});
