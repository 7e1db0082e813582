import { useMutation } from '@tanstack/react-query';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ScrollView } from 'react-native';
import { useDependencies } from '../../../platform/AppDependencies';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { useBottomPadding } from '../../../ui/screens';
import { Text } from '../../../ui/Text';
import { createThemedStyles, useIsLargeText } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { useAccountStore } from '../accountContexts';
import { AccountErrorBanner } from '../AccountErrorBanner';
import { DuskScene } from '../DuskScene';
import { FooterLink } from '../FooterLink';
import type { SignOutReason } from '../SignedInAccount';
import { useOpenLegalPage } from '../useOpenLegalPage';
import type { SignInScreenProps } from './signInRoutes';

const SIGN_OUT_NOTICES: Record<SignOutReason, string | null> = {
  requested: null,
  expired: 'Please sign in again. Rides that haven’t uploaded yet are safe on this phone.',
  deleted: 'Your account has been deleted.',
};

export function WelcomeScreen({
  navigation,
  signOutReason,
}: SignInScreenProps<'Welcome'> & { signOutReason: SignOutReason | null }) {
  const styles = useStyles();
  const { appleSignIn, authClient } = useDependencies();
  const accountStore = useAccountStore();
  const openLegalPage = useOpenLegalPage();
  const isLargeText = useIsLargeText();
  const paddingBottom = useBottomPadding() - spacing.md;
  const signInWithApple = useMutation({
    async mutationFn() {
      const credential = await appleSignIn.requestCredential();
      if (credential) await accountStore.signIn(await authClient.signInWithApple(credential));
    },
  });
  const notice = signOutReason && SIGN_OUT_NOTICES[signOutReason];

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <DuskScene style={styles.scene} />
      <Column gap="md" style={[styles.body, { paddingBottom }]}>
        <Text variant="hero" color="onHero" role="heading">
          {'Two athletes.\nOne timeline.'}
        </Text>
        {!isLargeText && (
          <Text color="onHeroSecondary" style={styles.tagline}>
            Track every gait, plan every session and look after your horse.
          </Text>
        )}
        {notice && !signInWithApple.error && <Banner tone="primary" icon={InfoIcon} message={notice} />}
        <AccountErrorBanner error={signInWithApple.error} />
        {signInWithApple.isPending ? (
          <Button label="Signing in" variant="onHero" isLoading onPress={() => undefined} />
        ) : (
          <appleSignIn.Button onPress={() => signInWithApple.mutate()} />
        )}
        <Column>
          <Button
            label="Continue with email"
            variant="onHeroSecondary"
            icon={EnvelopeSimpleIcon}
            onPress={() => navigation.navigate('Email')}
          />
          <Row justify="center" wrap>
            <FooterLink label="Terms" color="onHeroSecondary" onPress={() => openLegalPage('terms')} />
            <FooterLink label="Privacy" color="onHeroSecondary" onPress={() => openLegalPage('privacy')} />
          </Row>
        </Column>
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.night },
  content: { flexGrow: 1 },
  scene: { flexGrow: 1 },
  body: { paddingHorizontal: spacing.screen, backgroundColor: colors.night },
  tagline: { marginBottom: spacing.lg },
}));
