import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { useAppNavigation } from '../../navigation/routes';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useShares } from '../sharing/useShares';

/** Names the trainers of the rider's calendar, and opens Sharing. */
export function TrainerSharingCard() {
  const navigation = useAppNavigation();
  const { data: shares } = useShares();
  if (!shares) return null;
  const trainerNames = shares
    .filter(({ direction, isAccepted, horse }) => direction === 'outgoing' && isAccepted && horse === null)
    .map(({ otherRider }) => otherRider.displayName)
    .join(', ');
  return (
    <Card variant="list">
      <ListRow
        title={trainerNames ? 'Your calendar is shared' : 'Plan with a trainer'}
        subtitle={trainerNames ? `With ${trainerNames}` : 'Share your calendar with them.'}
        leading={<IconBadge icon={ChalkboardTeacherIcon} />}
        onPress={() => navigation.navigate('Sharing', {})}
      />
    </Card>
  );
}
