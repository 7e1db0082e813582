import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, type Profile } from '@ride/core/accounts/accountFields';
import { hasErrorCode } from '@ride/core/api/ApiError';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { describeAccountError } from './describeAccountError';

interface ProfileFormOptions {
  defaultValues: Profile;
  saveProfile: (profile: Profile) => Promise<void>;
  /** Not called when the form has unmounted during the request. */
  onSaved?: () => void;
}

/** The state of the name and handle form. A taken handle shows beside its field, any other failure in `saveError`. */
export function useProfileForm({ defaultValues, saveProfile, onSaved }: ProfileFormOptions) {
  const form = useForm({ mode: 'onTouched', resolver: zodResolver(profileSchema), defaultValues });
  const save = useMutation({
    mutationFn: saveProfile,
    onError(error) {
      if (hasErrorCode(error, 'handle_taken'))
        form.setError('handle', { message: describeAccountError(error) });
    },
  });
  return {
    form,
    isSaving: save.isPending,
    saveError: hasErrorCode(save.error, 'handle_taken') ? null : save.error,
    submit: () => void form.handleSubmit((profile) => save.mutate(profile, { onSuccess: onSaved }))(),
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
