import type { ScheduledCare } from '@ride/client/care/careQueries';
import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { findSessionDate } from '@ride/client/stats/statsQueries';
import { describeDueDate } from '@ride/core/care/careDueDates';
import { CARE_TYPE_LABELS } from '@ride/core/care/careEvent';
import { joinDetails } from '@ride/core/formatting/text';
import { POINTS_PER_LEVEL } from '@ride/core/training/level';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useAppNavigation } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Pill } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { sizes } from '../../ui/tokens';
import { CARE_ICONS } from '../care/careIcons';
import { HorseAvatar } from './HorseAvatar';
import { describeHorse, describeSharedRoles, hasLongName } from './horseText';
import { useHorseLevel } from './useHorseLevel';
import { useOwnerLabel } from './useOwnerLabel';

const AVATAR_SIZE = 68;

function LevelSummary({ horseId }: { horseId: string }) {
  const { formatter, today } = useRider();
  const { data: horseLevel } = useHorseLevel(horseId);
  const { data: lastRideDate } = useDatabaseQuery(['lastRideDate', horseId], (database) =>
    findSessionDate(database, { type: 'horse', horseId }, 'last'),
  );
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="label">{`Level ${horseLevel?.level ?? '–'}`}</Text>
        {lastRideDate !== undefined && (
          <Text variant="caption" color="textSecondary">
            {lastRideDate === null
              ? 'No rides yet'
              : `Last ride: ${formatter.formatRelativeDate(lastRideDate, today)}`}
          </Text>
        )}
      </Row>
      <ProgressBar
        fraction={(horseLevel?.pointsInLevel ?? 0) / POINTS_PER_LEVEL}
        label="Progress to the next level"
        color="accent"
      />
    </Column>
  );
}

export function HorseCard({ horse, dueCare }: { horse: LockableHorse; dueCare: ScheduledCare[] }) {
  const navigation = useAppNavigation();
  const { today } = useRider();
  const isLargeText = useIsLargeText();
  const ownerLabel = useOwnerLabel(horse.id);
  const description = joinDetails([describeHorse(horse, today), ownerLabel]);
  const roleLabel = describeSharedRoles(horse);
  const hasPills = horse.isLocked || roleLabel !== null || dueCare.length > 0;
  const nameAndDescription = (
    <Column gap="xxs">
      <Text variant={hasLongName(horse) ? 'headline' : 'title'}>{horse.name}</Text>
      {description !== '' && (
        <Text variant="detail" color="textSecondary">
          {description}
        </Text>
      )}
    </Column>
  );
  return (
    <Card onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id })}>
      <Row gap="lg" justify="space-between">
        <HorseAvatar horse={horse} size={AVATAR_SIZE} />
        {!isLargeText && <Column fill>{nameAndDescription}</Column>}
        <Icon source={CaretRightIcon} color="textSecondary" size={sizes.smallIcon} />
      </Row>
      {isLargeText && nameAndDescription}
      <LevelSummary horseId={horse.id} />
      {hasPills && (
        <Row gap="sm" wrap>
          {horse.isLocked && <Pill label="Read-only" tone="neutral" icon={LockSimpleIcon} />}
          {roleLabel !== null && <Pill label={roleLabel} icon={UsersIcon} />}
          {dueCare.map(({ id, type, nextDueDate }) => (
            <Pill
              key={id}
              label={`${CARE_TYPE_LABELS[type]} ${describeDueDate(nextDueDate, today)}`}
              tone={nextDueDate < today ? 'danger' : 'warning'}
              icon={CARE_ICONS[type]}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
