import type { BillingPeriod } from '@ride/core/entitlements/products';
import { View } from 'react-native';
import { useDependencies } from '../../platform/AppDependencies';
import type { SubscriptionOffer } from '../../platform/Entitlements';
import { Text } from '../../ui/Text';
import { createThemedStyles, useIsLargeText } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const MONTHS_PER_YEAR = 12;
const PERIOD_LABELS = { yearly: 'Yearly', monthly: 'Monthly' };

function describeOffer({ period, price, currencyCode }: SubscriptionOffer, languageTag: string): string {
  if (period === 'monthly' || price === null) return 'Cancel any time';
  const currencyFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency: currencyCode });
  return `${currencyFormat.format(price / MONTHS_PER_YEAR)} a month`;
}

interface OfferPickerProps {
  offers: SubscriptionOffer[];
  selectedPeriod: BillingPeriod;
  onSelect: (period: BillingPeriod) => void;
}

export function OfferPicker({ offers, selectedPeriod, onSelect }: OfferPickerProps) {
  const styles = useStyles();
  const { locale } = useDependencies();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label="Subscription" style={[styles.group, !isLargeText && styles.row]}>
      {offers.map((offer) => (
        <Touchable
          key={offer.period}
          role="radio"
          aria-checked={offer.period === selectedPeriod}
          onPress={() => onSelect(offer.period)}
          style={[
            styles.offer,
            !isLargeText && styles.rowItem,
            offer.period === selectedPeriod && styles.selected,
          ]}
        >
          <Text variant="caption" color="textSecondary">
            {PERIOD_LABELS[offer.period]}
          </Text>
          <Text variant="figureSmall">{offer.displayPrice}</Text>
          <Text variant="caption" color="textSecondary">
            {describeOffer(offer, locale.languageTag)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.md },
  row: { flexDirection: 'row' },
  rowItem: { flex: 1 },
  offer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary },
}));
