import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import { deleteChallenge, joinChallenge } from '@ride/client/challenges/challengeWrites';
import { hasJoiningOpened } from '@ride/core/challenges/challengeDates';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { useRefreshCommunity } from '../community/useCommunityRefresh';

interface JoinButtonsProps {
  /** Not joined and not past. */
  challenge: ChallengeWithProgress;
  size: 'compact' | 'regular';
  onDeclined?: () => void;
}

/** Join, or Accept and Decline for a head-to-head. */
export function JoinButtons({ challenge, size, onDeclined }: JoinButtonsProps) {
  const { triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  const { formatter, today } = useRider();
  const refreshCommunity = useRefreshCommunity();
  const join = useAction({
    errorTitle: 'Couldn’t join',
    async run() {
      await joinChallenge(database, challenge.id);
      triggerHaptic('success');
      void refreshCommunity();
    },
  });
  const decline = useAction({
    errorTitle: 'Couldn’t decline',
    run: () => deleteChallenge(database, challenge.id),
    onSuccess: onDeclined,
  });

  if (challenge.joinOpensOn !== null && !hasJoiningOpened(challenge, today)) {
    const message = `Joining opens on ${formatter.formatDate(challenge.joinOpensOn, 'short')}`;
    return <Banner tone="primary" icon={ClockIcon} message={message} />;
  }
  const isInvitation = challenge.kind === 'head_to_head';
  const label = isInvitation ? 'Accept' : 'Join';
  return (
    <Row gap="sm" wrap>
      <Button
        label={label}
        accessibleLabel={`${label} ${challenge.title}`}
        variant={size === 'compact' && !isInvitation ? 'secondary' : 'primary'}
        size={size}
        isLoading={join.isPending}
        style={styles.button}
        onPress={join.mutate}
      />
      {isInvitation && (
        <Button
          label="Decline"
          accessibleLabel={`Decline ${challenge.title}`}
          variant="secondary"
          size={size}
          style={styles.button}
          onPress={decline.mutate}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
