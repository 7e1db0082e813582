import { describeDueDate } from '@ride/core/care/careDueDates';
import { CARE_TYPE_LABELS } from '@ride/core/care/careEvent';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { CARE_ICONS } from './careIcons';
import { useDueCare } from './useDueCare';

const MAX_ROW_COUNT = 3;

/** The most urgent due and overdue care, of one horse or of all. Renders nothing when none is due. */
export function DueCareCard({ horseId }: { horseId?: string }) {
  const navigation = useAppNavigation();
  const { today } = useRider();
  const dueCare = useDueCare().filter((care) => horseId === undefined || care.horseId === horseId);
  if (dueCare.length === 0) return null;
  return (
    <Card variant="list">
      {dueCare.slice(0, MAX_ROW_COUNT).map(({ id, type, nextDueDate, horse }) => (
        <ListRow
          key={id}
          title={`${CARE_TYPE_LABELS[type]} ${describeDueDate(nextDueDate, today)}`}
          subtitle={horse.name}
          leading={<IconBadge icon={CARE_ICONS[type]} tone={nextDueDate < today ? 'danger' : 'warning'} />}
          onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id })}
        />
      ))}
      {dueCare.length > MAX_ROW_COUNT && (
        <ListRow
          title={`${dueCare.length - MAX_ROW_COUNT} more due`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Horses' })}
        />
      )}
    </Card>
  );
}
