import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import { describeSharedTarget, formatTarget } from '@ride/core/challenges/challengeAmounts';
import { countParticipantsRoute } from '@ride/core/challenges/challengeRoutes';
import { formatDateRange, HEAD_TO_HEAD_GOAL_LABELS } from '@ride/core/challenges/challengeText';
import { formatQuantity } from '@ride/core/formatting/Formatter';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useAccountServices } from '../../state/AccountServices';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useCachedRequest } from '../community/useCachedRequest';

function ParticipantRow({ challenge: { id, hasJoined } }: { challenge: ChallengeWithProgress }) {
  const { apiClient } = useAccountServices();
  const { formatter } = useRider();
  const { data } = useCachedRequest(`participants ${id}`, countParticipantsRoute.schema.response[200], () =>
    apiClient.request(countParticipantsRoute, { params: { challengeId: id } }),
  );
  const riderCount = data && data.otherRiderCount + Number(hasJoined);
  const countText = riderCount === undefined ? '–' : formatter.formatNumber(riderCount);
  return (
    <ListRow
      leading={<Icon source={UsersIcon} color="primary" />}
      title="Riders"
      value={riderCount === 0 ? 'None yet' : countText}
    />
  );
}

export function ChallengeFacts({ challenge }: { challenge: ChallengeWithProgress }) {
  const { formatter, today } = useRider();
  const { metric, targetValue, creatorId } = challenge;
  const isPublic = creatorId === null;

  function describeGoal(): string {
    if (targetValue === null) return HEAD_TO_HEAD_GOAL_LABELS[metric];
    return isPublic
      ? describeSharedTarget(formatter, challenge, targetValue)
      : formatQuantity(formatTarget(formatter, challenge, targetValue));
  }

  return (
    <Card variant="list">
      <ListRow leading={<Icon source={TargetIcon} color="primary" />} title="Goal" value={describeGoal()} />
      <ListRow
        leading={<Icon source={CalendarBlankIcon} color="primary" />}
        title="Dates"
        value={formatDateRange(formatter, challenge, today)}
      />
      {isPublic && <ParticipantRow challenge={challenge} />}
    </Card>
  );
}
