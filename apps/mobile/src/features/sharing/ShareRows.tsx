import { endShare, type Share } from '@ride/client/access/shares';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { RiderAvatar } from '../../ui/badges';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { buildEndDialog, describeShare } from './shareText';

/** The same rider's accepted share of the same horse in the other role. */
function findOtherRoleShare(shares: Share[], share: Share): Share | undefined {
  return shares.find(
    (other) =>
      other.isAccepted &&
      other.role !== share.role &&
      other.horse?.id === share.horse?.id &&
      other.otherRider.id === share.otherRider.id,
  );
}

interface ShareRowsProps {
  shares: Share[];
  emptyText: string;
  /** Called after the rider has given up their last role. */
  onLeft?: () => void;
}

interface ShareRowProps extends Pick<ShareRowsProps, 'onLeft'> {
  share: Share;
  otherRoleShare: Share | undefined;
}

function ShareRow({ share, otherRoleShare, onLeft }: ShareRowProps) {
  const { dialogs } = useDependencies();
  const { database } = useAccountServices();
  const dialog = buildEndDialog(share, otherRoleShare?.role);
  const end = useAction({
    errorTitle: 'Couldn’t stop sharing',
    async run() {
      if (!(await dialogs.confirm(dialog))) return;
      await endShare(database, share.id);
      if (share.direction === 'incoming' && !otherRoleShare) onLeft?.();
    },
  });
  const { displayName } = share.otherRider;
  return (
    <ListRow
      title={displayName}
      subtitle={describeShare(share)}
      leading={<RiderAvatar displayName={displayName} />}
      trailing={
        <IconButton
          icon={XCircleIcon}
          variant="plain"
          color="textSecondary"
          label={`${dialog.confirmLabel}: ${displayName}, ${describeShare(share)}`}
          onPress={end.mutate}
        />
      }
    />
  );
}

/** The other side of each share, with the button that ends it. */
export function ShareRows({ shares, emptyText, onLeft }: ShareRowsProps) {
  if (shares.length === 0) {
    return (
      <Text variant="detail" color="textSecondary" style={styles.emptyText}>
        {emptyText}
      </Text>
    );
  }
  return shares.map((share) => (
    <ShareRow
      key={share.id}
      share={share}
      otherRoleShare={findOtherRoleShare(shares, share)}
      onLeft={onLeft}
    />
  ));
}

const styles = StyleSheet.create({ emptyText: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
