import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, SIGN_IN_CODE_LENGTH } from '@ride/core/accounts/accountFields';
import { useMutation } from '@tanstack/react-query';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDependencies } from '../../../platform/AppDependencies';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/fields';
import { Column } from '../../../ui/layout';
import { FormScreen } from '../../../ui/screens';
import { AccountErrorBanner } from '../AccountErrorBanner';
import { FormHeading } from '../FormHeading';
import { EMAIL_INPUT_PROPS } from './emailInputProps';
import type { SignInScreenProps } from './signInRoutes';

const formSchema = z.object({ email: emailSchema });

export function EmailScreen({ navigation }: SignInScreenProps<'Email'>) {
  const { authClient } = useDependencies();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const requestCode = useMutation({
    mutationFn: (email: string) => authClient.requestCode(email),
    onSuccess: (_, email) => navigation.navigate('Code', { email, isPasswordReset: false }),
  });
  const submit = handleSubmit(({ email }) => requestCode.mutate(email));

  return (
    <FormScreen>
      <FormHeading
        icon={EnvelopeSimpleIcon}
        title="What’s your email?"
        message={`We’ll send you a ${SIGN_IN_CODE_LENGTH}-digit code. If you’re new, it creates your account.`}
      />
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <AccountErrorBanner error={requestCode.error} />
      <Column gap="xs">
        <Button label="Send code" isLoading={requestCode.isPending} onPress={() => void submit()} />
        <Button
          label="Use my password"
          variant="plain"
          onPress={() => navigation.navigate('PasswordSignIn', { email: getValues('email') })}
        />
      </Column>
    </FormScreen>
  );
}
