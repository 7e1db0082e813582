import type { ScreenProps } from '../../navigation/routes';
import { NewPasswordForm } from '../accounts/NewPasswordForm';

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  return <NewPasswordForm onSaved={() => navigation.goBack()} />;
}
