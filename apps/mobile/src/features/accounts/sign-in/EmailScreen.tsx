import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, SIGN_IN_CODE_LENGTH } from '@ride/core/accounts/accountFields';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/fields';
import { Column } from '../../../ui/layout';
import { FormScreen } from '../../../ui/screens';
import { AccountErrorBanner } from '../AccountErrorBanner';
import { FormHeading } from '../FormHeading';
import { EMAIL_INPUT_PROPS } from './emailInputProps';
import type { SignInScreenProps } from './signInRoutes';
import { useCodeRequest } from './useCodeRequest';

const formSchema = z.object({ email: emailSchema });

export function EmailScreen({ navigation }: SignInScreenProps<'Email'>) {
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const codeRequest = useCodeRequest({ isPasswordReset: false });
  const submit = handleSubmit(({ email }) => codeRequest.sendCode(email));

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
      <AccountErrorBanner error={codeRequest.error} />
      <Column gap="xs">
        <Button label="Send code" isLoading={codeRequest.isPending} onPress={() => void submit()} />
        <Button
          label="Use my password"
          variant="plain"
          onPress={() => navigation.navigate('PasswordSignIn', { email: getValues('email') })}
        />
      </Column>
    </FormScreen>
  );
}
