import { XIcon } from 'phosphor-react-native/src/icons/X';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { Pill } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { useBottomPadding } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { DuskScene } from '../accounts/DuskScene';
import { FooterLink } from '../accounts/FooterLink';
import { useOpenLegalPage } from '../accounts/useOpenLegalPage';
import { BenefitList } from './BenefitList';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { PurchaseOptions } from './PurchaseOptions';
import { usePremiumStatus } from './usePremiumStatus';
import { usePurchase } from './usePurchase';

/** Leaves room for Subscribe on the smallest phone. */
const MIN_SCENE_HEIGHT = 96;

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding() - spacing.md;
  const isSubscribed = useRider().entitlement.tier === 'premium';
  const status = usePremiumStatus();
  const purchase = usePurchase();
  const openLegalPage = useOpenLegalPage();
  const closeScreen = () => navigation.goBack();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={styles.content} bounces={false}>
        <DuskScene minHeight={MIN_SCENE_HEIGHT} />
        <Column gap="md" style={[styles.sheet, { paddingBottom }]}>
          <Column gap="sm" align="flex-start">
            <Pill {...status} />
            <Text variant="heading" role="heading">
              {isSubscribed ? 'You have Premium' : 'Room for every horse'}
            </Text>
          </Column>
          <BenefitList />
          <Column gap="md" style={styles.actions}>
            {isSubscribed ? (
              <>
                <Button label="Done" onPress={closeScreen} />
                <ManageSubscriptionButton />
              </>
            ) : (
              <PurchaseOptions purchase={purchase} />
            )}
          </Column>
          <Row justify="center" wrap style={styles.links}>
            {!isSubscribed && (
              <FooterLink
                label={purchase.pendingRequest === 'restore' ? 'Restoring…' : 'Restore purchases'}
                isDisabled={purchase.pendingRequest !== null}
                onPress={() => purchase.startRequest('restore')}
              />
            )}
            <FooterLink label="Terms" onPress={() => openLegalPage('terms')} />
            <FooterLink label="Privacy" onPress={() => openLegalPage('privacy')} />
          </Row>
        </Column>
      </ScrollView>
      <View style={[styles.closeButton, { top: top + spacing.sm }]}>
        <IconButton icon={XIcon} label="Close" onPress={closeScreen} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.night },
  content: { flexGrow: 1 },
  sheet: {
    paddingTop: spacing.screen,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  actions: { marginTop: spacing.xs },
  links: { marginTop: -spacing.md },
  closeButton: { position: 'absolute', left: spacing.screen },
}));
