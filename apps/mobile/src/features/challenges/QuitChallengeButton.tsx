import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import { deleteChallenge, leaveChallenge } from '@ride/client/challenges/challengeWrites';
import type { ChallengeKind } from '@ride/core/challenges/challenge';
import { getChallengePhase } from '@ride/core/challenges/challengeDates';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';

const LEAVE_MESSAGE = 'You can join again until it ends, and your rides will still count.';

const QUIT_TEXTS: Record<ChallengeKind, { label: string; confirmLabel: string; message: string }> = {
  monthly: { label: 'Leave challenge', confirmLabel: 'Leave', message: LEAVE_MESSAGE },
  event: { label: 'Leave event', confirmLabel: 'Leave', message: LEAVE_MESSAGE },
  personal: {
    label: 'Delete goal',
    confirmLabel: 'Delete',
    message: 'The goal and its rosette go. Your sessions stay.',
  },
  head_to_head: {
    label: 'End head-to-head',
    confirmLabel: 'End',
    message: 'It ends for both of you, without a winner.',
  },
};

interface QuitChallengeButtonProps {
  challenge: ChallengeWithProgress;
  onDeleted: () => void;
}

/** Renders nothing for a shared challenge whose result stands: it has ended, or its badge was awarded. */
export function QuitChallengeButton({ challenge, onDeleted }: QuitChallengeButtonProps) {
  const { dialogs } = useDependencies();
  const { database } = useAccountServices();
  const { today } = useRider();
  const { label, ...confirmation } = QUIT_TEXTS[challenge.kind];
  const quit = useAction({
    errorTitle: 'That didn’t go through',
    async run() {
      if (!(await dialogs.confirm({ ...confirmation, title: `${label}?`, isDestructive: true }))) return;
      if (challenge.creatorId === null) return leaveChallenge(database, challenge.id);
      await deleteChallenge(database, challenge.id);
      onDeleted();
    },
  });
  const isResultKept = challenge.badgeShown || getChallengePhase(challenge, today) === 'past';
  if (challenge.kind !== 'personal' && isResultKept) return null;
  return <Button label={label} variant="plainDanger" onPress={quit.mutate} />;
}
