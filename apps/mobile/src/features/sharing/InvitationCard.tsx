import { endShare, type Share } from '@ride/client/access/shares';
import { acceptInvitationRoute } from '@ride/core/access/sharingRoutes';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { RiderAvatar } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { AbilityList } from './AbilityList';
import { describeInvitation } from './shareText';

const ROLE_NOTES = {
  co_rider: 'Everyone who shares this horse will see your rides on it, but never your notes or heart rate.',
  trainer: 'You’ll find them under Plans, in Your riders.',
};

export function InvitationCard({ share }: { share: Share }) {
  const { triggerHaptic } = useDependencies();
  const { database, apiClient, syncStore } = useAccountServices();
  const isLargeText = useIsLargeText();
  const { displayName, handle } = share.otherRider;
  const accept = useAction({
    errorTitle: 'Couldn’t accept the invitation',
    errorMessages: { not_found: `${displayName} has withdrawn it.` },
    run: () =>
      apiClient
        .request(acceptInvitationRoute, { params: { shareId: share.id } })
        .finally(() => syncStore.syncNow()),
    onSuccess: () => triggerHaptic('success'),
  });
  const decline = useAction({
    errorTitle: 'Couldn’t decline the invitation',
    run: () => endShare(database, share.id),
  });

  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <RiderAvatar displayName={displayName} size={44} />}
        <Column fill gap="xxs">
          <Text variant="headline">{describeInvitation(share)}</Text>
          <Text variant="caption" color="textSecondary">{`@${handle}`}</Text>
        </Column>
      </Row>
      <AbilityList role={share.role} horseName={share.horse?.name ?? null} />
      <Text variant="caption" color="textSecondary">
        {ROLE_NOTES[share.role]}
      </Text>
      <Row gap="sm" wrap>
        <Button
          label="Accept"
          size="compact"
          isLoading={accept.isPending}
          onPress={accept.mutate}
          style={styles.button}
        />
        <Button
          label="Decline"
          size="compact"
          variant="secondary"
          isDisabled={accept.isPending}
          onPress={decline.mutate}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
