import type { RiderProfile } from '@ride/core/friends/riderProfile';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';
import { useRelationshipChange } from './useRelationships';

interface RiderMenuButtonProps {
  rider: RiderProfile;
  isFriend: boolean;
  /** The feed item that a report refers to. */
  feedItemId?: string;
}

export function RiderMenuButton({ rider, isFriend, feedItemId }: RiderMenuButtonProps) {
  const { dialogs } = useDependencies();
  const navigation = useAppNavigation();
  const action = useRelationshipChange();

  async function confirmRemoval() {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${rider.displayName}?`,
      message:
        'You’ll stop seeing each other’s rides in the feed, and any running head-to-head between you ends.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) action.mutate({ riderId: rider.id, change: 'end' });
  }

  async function confirmBlock() {
    const isConfirmed = await dialogs.confirm({
      title: `Block ${rider.displayName}?`,
      message:
        'You won’t be able to find or see each other. Your friendship, running head-to-heads and any shared horse or calendar end. They won’t be told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) action.mutate({ riderId: rider.id, change: 'block' });
  }

  function showMenu() {
    const friendItems = [
      {
        label: 'Challenge to a head-to-head',
        onSelect: () => navigation.navigate('ChallengeForm', { kind: 'head_to_head', opponentId: rider.id }),
      },
      { label: 'Remove friend', onSelect: () => void confirmRemoval() },
    ];
    dialogs.showMenu({
      title: `${rider.displayName} (@${rider.handle})`,
      items: [
        ...(isFriend ? friendItems : []),
        {
          label: feedItemId === undefined ? 'Report rider' : 'Report this post',
          onSelect: () => navigation.navigate('Report', { rider, feedItemId: feedItemId ?? null }),
        },
        { label: 'Block rider', isDestructive: true, onSelect: () => void confirmBlock() },
      ],
    });
  }

  return (
    <View style={styles.button}>
      <IconButton
        icon={DotsThreeIcon}
        variant="plain"
        label={`Options for ${rider.displayName}`}
        isDisabled={action.isPending}
        onPress={showMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { marginHorizontal: -spacing.sm } });
