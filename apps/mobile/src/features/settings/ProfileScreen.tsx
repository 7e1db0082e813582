import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { useRider } from '../../state/RiderContext';
import { RiderAvatar } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { FormScreen } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { useSignedInAccount } from '../accounts/accountContexts';
import { ProfileFields } from '../accounts/ProfileFields';
import { useProfileForm } from '../accounts/useProfileForm';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { account } = useRider();
  const signedInAccount = useSignedInAccount();
  const profileForm = useProfileForm({
    defaultValues: { displayName: account.displayName ?? '', handle: account.handle ?? '' },
    saveProfile: (profile) => signedInAccount.updateProfile(profile),
    onSaved() {
      allowLeaving();
      navigation.goBack();
    },
  });
  const allowLeaving = useDiscardConfirmation(profileForm.form.formState.isDirty);
  const displayName = useWatch({ control: profileForm.form.control, name: 'displayName' });

  return (
    <FormScreen
      footer={<Button label="Save profile" isLoading={profileForm.isSaving} onPress={profileForm.submit} />}
    >
      <Column gap="sm">
        <Column align="center">
          <RiderAvatar displayName={displayName} size={88} />
        </Column>
        <Text variant="caption" color="textSecondary" align="center">
          {account.email}
        </Text>
      </Column>
      <ProfileFields profileForm={profileForm} />
    </FormScreen>
  );
}
