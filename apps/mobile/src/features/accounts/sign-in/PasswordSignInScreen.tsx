import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, passwordSchema } from '@ride/core/accounts/accountFields';
import { useMutation } from '@tanstack/react-query';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDependencies } from '../../../platform/AppDependencies';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/fields';
import { Column } from '../../../ui/layout';
import { FormScreen } from '../../../ui/screens';
import { useAccountStore } from '../accountContexts';
import { AccountErrorBanner } from '../AccountErrorBanner';
import { FormHeading } from '../FormHeading';
import { PasswordField } from '../PasswordField';
import { EMAIL_INPUT_PROPS } from './emailInputProps';
import type { SignInScreenProps } from './signInRoutes';
import { useCodeRequest } from './useCodeRequest';

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

export function PasswordSignInScreen({ route }: SignInScreenProps<'PasswordSignIn'>) {
  const { authClient } = useDependencies();
  const accountStore = useAccountStore();
  const { control, handleSubmit, getValues, setFocus, trigger } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const signIn = useMutation({
    mutationFn: async ({ email, password }: z.infer<typeof formSchema>) =>
      accountStore.signIn(await authClient.signInWithPassword(email, password)),
  });
  const codeRequest = useCodeRequest({ isPasswordReset: true });

  const submit = handleSubmit((values) => {
    if (signIn.isPending) return;
    codeRequest.reset();
    signIn.mutate(values);
  });

  async function startPasswordReset() {
    signIn.reset();
    if (await trigger('email', { shouldFocus: true }))
      codeRequest.sendCode(emailSchema.parse(getValues('email')));
  }

  return (
    <FormScreen>
      <FormHeading icon={KeyIcon} title="Welcome back" message="Sign in with the password you set." />
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        autoComplete="username"
        autoFocus={route.params.email === ''}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        autoFocus={route.params.email !== ''}
        onSubmitEditing={() => void submit()}
      />
      <AccountErrorBanner error={signIn.error ?? codeRequest.error} />
      <Column gap="xs">
        <Button label="Sign in" isLoading={signIn.isPending} onPress={() => void submit()} />
        <Button
          label="Forgot your password?"
          variant="plain"
          isLoading={codeRequest.isPending}
          onPress={() => void startPasswordReset()}
        />
      </Column>
    </FormScreen>
  );
}
