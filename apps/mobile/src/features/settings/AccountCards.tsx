import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { RiderAvatar } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { sizes } from '../../ui/tokens';
import { usePremiumStatus } from '../premium/usePremiumStatus';

export function ProfileCard() {
  const navigation = useAppNavigation();
  const { account } = useRider();
  const isLargeText = useIsLargeText();
  const displayName = account.displayName ?? '';
  return (
    <Card onPress={() => navigation.navigate('Profile')}>
      <Row gap="md">
        {!isLargeText && <RiderAvatar displayName={displayName} size={56} />}
        <Column fill>
          <Text variant="title">{displayName}</Text>
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            @{account.handle}
          </Text>
        </Column>
        <Icon source={CaretRightIcon} color="textSecondary" size={sizes.smallIcon} />
      </Row>
    </Card>
  );
}

export function PremiumCard() {
  const navigation = useAppNavigation();
  const { label } = usePremiumStatus();
  return (
    <Card variant="hero" accessibleLabel={`Premium. ${label}`} onPress={() => navigation.navigate('Premium')}>
      <Row gap="md">
        <Icon source={CrownSimpleIcon} color="heroAccent" weight="fill" size={32} />
        <Column fill>
          <Text variant="headline" color="onHero">
            Premium
          </Text>
          <Text variant="detail" color="onHeroSecondary">
            {label}
          </Text>
        </Column>
        <Icon source={CaretRightIcon} color="onHeroSecondary" size={sizes.smallIcon} />
      </Row>
    </Card>
  );
}
