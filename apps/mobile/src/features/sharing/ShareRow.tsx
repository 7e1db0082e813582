import { endShare, type Share } from '@ride/client/access/shares';
import { joinDetails } from '@ride/core/formatting/text';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { RiderAvatar } from '../../ui/badges';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { buildEndDialog, ROLE_LABELS } from './shareText';

function describeShare({ direction, isAccepted, role, horse, otherRider }: Share): string {
  if (direction === 'outgoing')
    return joinDetails([
      isAccepted ? ROLE_LABELS[role] : `Invited as ${ROLE_LABELS[role].toLowerCase()}`,
      `@${otherRider.handle}`,
    ]);
  if (!horse) return 'You plan their calendar';
  return role === 'co_rider' ? `You ride their horse ${horse.name}` : `You train their horse ${horse.name}`;
}

/** The other side of a share, with the button that ends it. */
export function ShareRow({ share }: { share: Share }) {
  const { dialogs } = useDependencies();
  const { database } = useAccountServices();
  const dialog = buildEndDialog(share);
  const end = useAction({
    errorTitle: 'Couldn’t end the share',
    async run() {
      if (await dialogs.confirm(dialog)) await endShare(database, share.id);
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
