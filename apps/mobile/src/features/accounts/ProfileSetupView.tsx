import { suggestHandle } from '@ride/core/accounts/accountFields';
import { isFreeTierConfirmed, TRIAL_DAY_COUNT } from '@ride/core/entitlements/getEntitlement';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { useEffect } from 'react';
import { useAction } from '../../state/queries';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { HorseAndRiderGlyph } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { FormScreen } from '../../ui/screens';
import { sizes } from '../../ui/tokens';
import { useAccountStore, useSignedInAccount } from './accountContexts';
import { FormHeading } from './FormHeading';
import { ProfileFields } from './ProfileFields';
import { StandaloneView } from './StandaloneView';
import { useProfileForm, type ProfileForm } from './useProfileForm';

/** The handle follows the name until the rider edits it. */
function useHandleSuggestion({ subscribe, getFieldState, resetField }: ProfileForm['form']): void {
  useEffect(
    () =>
      subscribe({
        name: 'displayName',
        formState: { values: true },
        callback({ values }) {
          const handle = suggestHandle(values.displayName);
          if (handle !== values.handle && !getFieldState('handle').isDirty)
            resetField('handle', { defaultValue: handle });
        },
      }),
    [subscribe, getFieldState, resetField],
  );
}

/** The first step of a new account's onboarding. */
export function ProfileSetupView() {
  const accountStore = useAccountStore();
  const signedInAccount = useSignedInAccount();
  const { account } = signedInAccount;
  const displayName = account.displayName ?? '';
  const profileForm = useProfileForm({
    defaultValues: { displayName, handle: suggestHandle(displayName) },
    saveProfile(profile) {
      accountStore.setSetupRouteName('FirstHorse');
      return signedInAccount.updateProfile(profile);
    },
  });
  useHandleSuggestion(profileForm.form);
  const signOut = useAction({ errorTitle: 'Couldn’t sign out', run: () => signedInAccount.signOut() });

  return (
    <StandaloneView>
      <FormScreen
        footer={
          <>
            <Button label="Continue" isLoading={profileForm.isSaving} onPress={profileForm.submit} />
            <Button label="Use another account" variant="plain" onPress={() => signOut.mutate()} />
          </>
        }
      >
        <Column style={{ paddingTop: sizes.touchTarget }}>
          <FormHeading
            icon={HorseAndRiderGlyph}
            title="Who’s riding?"
            message="This is how other riders see you."
          />
        </Column>
        <ProfileFields profileForm={profileForm} />
        {!isFreeTierConfirmed(account) && (
          <Banner
            tone="primary"
            icon={SparkleIcon}
            message={`Your first ${TRIAL_DAY_COUNT} days include Premium. There’s nothing to pay or cancel.`}
          />
        )}
      </FormScreen>
    </StandaloneView>
  );
}
