import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@ride/core/accounts/accountFields';
import { useMutation } from '@tanstack/react-query';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { useDependencies } from '../../platform/AppDependencies';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/screens';
import { useSignedInAccount } from './accountContexts';
import { AccountErrorBanner } from './AccountErrorBanner';
import { FormHeading } from './FormHeading';
import { PasswordField } from './PasswordField';

const formSchema = z.object({ password: newPasswordSchema });

export function NewPasswordForm({ onSaved }: { onSaved: () => void }) {
  const { dialogs, triggerHaptic } = useDependencies();
  const { account } = useRider();
  const signedInAccount = useSignedInAccount();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const allowLeaving = useDiscardConfirmation(formState.isDirty);
  const save = useMutation({ mutationFn: (password: string) => signedInAccount.setPassword(password) });
  const submit = handleSubmit(({ password }) =>
    save.mutate(password, {
      onSuccess() {
        triggerHaptic('success');
        allowLeaving();
        onSaved();
        void dialogs.showAlert({
          title: 'Password saved',
          message: 'You can use it the next time you sign in.',
        });
      },
    }),
  );

  return (
    <FormScreen>
      <FormHeading
        icon={KeyIcon}
        title={account.hasPassword ? 'Choose a new password' : 'Set a password'}
        message={`Use it with ${account.email} instead of an emailed code. Your other phones will be signed out.`}
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      <AccountErrorBanner error={save.error} />
      <Button label="Save password" isLoading={save.isPending} onPress={() => void submit()} />
    </FormScreen>
  );
}
