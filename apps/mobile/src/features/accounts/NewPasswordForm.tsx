import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@ride/core/accounts/accountFields';
import { useMutation } from '@tanstack/react-query';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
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
  const { triggerHaptic } = useDependencies();
  const { account } = useRider();
  const signedInAccount = useSignedInAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const save = useMutation({ mutationFn: (password: string) => signedInAccount.setPassword(password) });
  const submit = handleSubmit(({ password }) =>
    save.mutate(password, {
      onSuccess() {
        triggerHaptic('success');
        onSaved();
      },
    }),
  );

  return (
    <FormScreen
      footer={<Button label="Save password" isLoading={save.isPending} onPress={() => void submit()} />}
    >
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
    </FormScreen>
  );
}
