import { FormTextField } from '../../ui/fields';
import { AccountErrorBanner } from './AccountErrorBanner';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ profileForm: { form, saveError, submit } }: { profileForm: ProfileForm }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <FormTextField
        control={form.control}
        name="handle"
        label="Handle"
        prefix="@"
        hint="Friends and trainers find you by your handle."
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <AccountErrorBanner error={saveError} />
    </>
  );
}
