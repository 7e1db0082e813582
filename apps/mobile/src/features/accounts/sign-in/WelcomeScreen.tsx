import { useMutation } from '@tanstack/react-query';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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

const MIN_SCENE_HEIGHT = 140;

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
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding() - spacing.md;
  const signInWithApple = useMutation({
    async mutationFn() {
      const credential = await appleSignIn.requestCredential();
      if (credential) await accountStore.signIn(await authClient.signInWithApple(credential));
    },
  });
  const notice = signOutReason && SIGN_OUT_NOTICES[signOutReason];

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: top }]}
      alwaysBounceVertical={false}
    >
      <DuskScene minHeight={MIN_SCENE_HEIGHT} />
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
        <Button
          label="Continue with email"
          variant="onHeroSecondary"
          icon={EnvelopeSimpleIcon}
          onPress={() => navigation.navigate('Email')}
        />
        <Column>
          <Text variant="caption" color="onHeroSecondary" align="center">
            By continuing, you agree to our terms.
          </Text>
          <Row justify="center" wrap style={styles.links}>
            <FooterLink label="Terms" color="onHero" onPress={() => openLegalPage('terms')} />
            <FooterLink label="Privacy" color="onHero" onPress={() => openLegalPage('privacy')} />
          </Row>
        </Column>
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.night },
  content: { flexGrow: 1 },
  body: { paddingTop: spacing.xl, paddingHorizontal: spacing.screen, backgroundColor: colors.night },
  links: { marginTop: -spacing.sm },
  tagline: { marginBottom: spacing.md },
}));
