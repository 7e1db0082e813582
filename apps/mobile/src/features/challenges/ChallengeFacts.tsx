import type { ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import { countParticipantsRoute } from '@ride/core/challenges/challengeRoutes';
import { formatDateRange, formatTarget, HEAD_TO_HEAD_GOAL_LABELS } from '@ride/core/challenges/challengeText';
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
  return (
    <ListRow
      leading={<Icon source={UsersIcon} color="primary" />}
      title="Riders"
      value={data ? formatter.formatNumber(data.otherRiderCount + Number(hasJoined)) : '–'}
    />
  );
}

export function ChallengeFacts({ challenge }: { challenge: ChallengeWithProgress }) {
  const { formatter, today } = useRider();
  const { metric, targetValue, creatorId } = challenge;
  return (
    <Card variant="list">
      <ListRow
        leading={<Icon source={TargetIcon} color="primary" />}
        title="Goal"
        value={
          targetValue === null
            ? HEAD_TO_HEAD_GOAL_LABELS[metric]
            : formatQuantity(formatTarget(formatter, challenge, targetValue))
        }
      />
      <ListRow
        leading={<Icon source={CalendarBlankIcon} color="primary" />}
        title="Dates"
        value={formatDateRange(formatter, challenge, today)}
      />
      {creatorId === null && <ParticipantRow challenge={challenge} />}
    </Card>
  );
}
