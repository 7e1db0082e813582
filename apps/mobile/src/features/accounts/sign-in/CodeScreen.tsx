import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@ride/core/accounts/accountFields';
import { hasErrorCode } from '@ride/core/api/ApiError';
import { useMutation } from '@tanstack/react-query';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { EnvelopeSimpleOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeSimpleOpen';
import { useState } from 'react';
import { useDependencies } from '../../../platform/AppDependencies';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { FormScreen } from '../../../ui/screens';
import { useAccountStore } from '../accountContexts';
import { AccountErrorBanner } from '../AccountErrorBanner';
import { FormHeading } from '../FormHeading';
import { CodeInput } from './CodeInput';
import type { SignInScreenProps } from './signInRoutes';

export function CodeScreen({ route }: SignInScreenProps<'Code'>) {
  const { email, isPasswordReset } = route.params;
  const { authClient, triggerHaptic } = useDependencies();
  const accountStore = useAccountStore();
  const [code, setCode] = useState('');

  const signIn = useMutation({
    mutationFn: async (enteredCode: string) =>
      accountStore.signIn(
        await authClient.signInWithCode(email, enteredCode),
        isPasswordReset ? 'ResetPassword' : null,
      ),
    onError(error) {
      triggerHaptic('warning');
      if (hasErrorCode(error, 'invalid_code') || hasErrorCode(error, 'expired_code')) setCode('');
    },
  });
  const resendCode = useMutation({
    mutationFn: () => authClient.requestCode(email),
    onSuccess: () => setCode(''),
  });

  function changeCode(nextCode: string) {
    // A repeated request would use up an attempt.
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    resendCode.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate(nextCode);
    else signIn.reset();
  }

  return (
    <FormScreen>
      <FormHeading
        icon={EnvelopeSimpleOpenIcon}
        title="Check your email"
        message={`Enter the code we sent to ${email}.\nIt works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <CodeInput code={code} isInvalid={hasErrorCode(signIn.error, 'invalid_code')} onChange={changeCode} />
      <AccountErrorBanner error={signIn.error ?? resendCode.error} />
      {resendCode.isSuccess && (
        <Banner
          tone="primary"
          icon={CheckCircleIcon}
          message="A new code is on its way. Check your junk mail too."
        />
      )}
      <Column gap="xs">
        <Button
          label="Continue"
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate(code)}
        />
        <Button
          label="Send a new code"
          variant="plain"
          isLoading={resendCode.isPending}
          onPress={() => {
            signIn.reset();
            resendCode.mutate();
          }}
        />
      </Column>
    </FormScreen>
  );
}
