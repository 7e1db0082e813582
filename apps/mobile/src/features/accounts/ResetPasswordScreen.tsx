import { NewPasswordForm } from './NewPasswordForm';
import { useFinishSetup } from './useFinishSetup';

/** Follows a sign-in that began with "Forgot your password?". */
export function ResetPasswordScreen() {
  return <NewPasswordForm onSaved={useFinishSetup()} />;
}
