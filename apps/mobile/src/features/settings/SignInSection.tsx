import { useMutation } from '@tanstack/react-query';
import { AppleLogoIcon } from 'phosphor-react-native/src/icons/AppleLogo';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useSignedInAccount } from '../accounts/accountContexts';
import { AccountErrorBanner } from '../accounts/AccountErrorBanner';
import { SettingIcon } from './SettingIcon';

export function SignInSection() {
  const navigation = useAppNavigation();
  const { appleSignIn } = useDependencies();
  const { account } = useRider();
  const signedInAccount = useSignedInAccount();
  const linkApple = useMutation({
    async mutationFn() {
      const credential = await appleSignIn.requestCredential();
      if (credential) await signedInAccount.linkApple(credential);
    },
  });
  const unlinkedLabel = linkApple.isPending ? 'Linking…' : 'Link';

  return (
    <Section title="Signing in" footnote={`Sign-in codes go to ${account.email}`}>
      <Card variant="list">
        <ListRow
          leading={<SettingIcon icon={KeyIcon} />}
          title="Password"
          value={account.hasPassword ? 'Change' : 'Not set'}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          leading={<SettingIcon icon={AppleLogoIcon} />}
          title="Sign in with Apple"
          value={account.isAppleLinked ? 'Linked' : unlinkedLabel}
          onPress={account.isAppleLinked || linkApple.isPending ? undefined : () => linkApple.mutate()}
        />
      </Card>
      <AccountErrorBanner error={linkApple.error} />
    </Section>
  );
}
