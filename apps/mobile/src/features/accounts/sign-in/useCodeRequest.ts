import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../../../platform/AppDependencies';
import type { SignInRoutes } from './signInRoutes';

/** `sendCode` emails a code and then opens the Code screen, unless the rider has gone back meanwhile. */
export function useCodeRequest({ isPasswordReset }: { isPasswordReset: boolean }) {
  const { authClient } = useDependencies();
  const navigation = useNavigation<NavigationProp<SignInRoutes>>();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (email: string) => authClient.requestCode(email),
  });

  function sendCode(email: string) {
    // A second code would invalidate the first.
    if (isPending) return;
    mutate(email, { onSuccess: () => navigation.navigate('Code', { email, isPasswordReset }) });
  }
  return { sendCode, isPending, error, reset };
}
