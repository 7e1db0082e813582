import { View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { createThemedStyles } from '../../ui/theme';
import { radius, sizes } from '../../ui/tokens';

const OFFER_HEIGHT = 90;
const RENEWAL_TERMS_HEIGHT = 36;

/** Takes the space of the offers, the Subscribe button and the renewal terms while prices load. */
export function OfferSkeleton() {
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      <Row gap="md">
        <View style={styles.offer} />
        <View style={styles.offer} />
      </Row>
      <View style={styles.button} />
      <View style={styles.renewalTerms} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: { flex: 1, height: OFFER_HEIGHT, borderRadius: radius.card, backgroundColor: colors.border },
  button: { height: sizes.button, borderRadius: radius.button, backgroundColor: colors.border },
  renewalTerms: { height: RENEWAL_TERMS_HEIGHT },
}));
