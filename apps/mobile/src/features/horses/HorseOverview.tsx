import { listShares } from '@ride/client/access/shares';
import { listLatestCareEvents } from '@ride/client/care/careQueries';
import type { ClientDatabase } from '@ride/client/database/ClientDatabase';
import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { getHorseLevel, getTrainingSummary } from '@ride/client/stats/statsQueries';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { useAppNavigation } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { CareCard } from '../care/CareCard';
import { HorseSharingCard } from '../sharing/HorseSharingCard';
import { LoadCard } from '../stats/LoadCard';
import { LevelCard } from './LevelCard';

async function getHorseOverview(database: ClientDatabase, horseId: string, today: string) {
  return {
    horseLevel: await getHorseLevel(database, horseId),
    careEvents: await listLatestCareEvents(database, [horseId]),
    summary: await getTrainingSummary(database, { type: 'horse', horseId }, today),
    shares: (await listShares(database)).filter(({ horse }) => horse?.id === horseId),
  };
}

/** One query for all cards, so that they appear together and have one error state. */
export function useHorseOverview(horseId: string) {
  const { today } = useRider();
  return useDatabaseQuery(['horseOverview', horseId, today], (database) =>
    getHorseOverview(database, horseId, today),
  );
}

interface HorseOverviewProps {
  horse: LockableHorse;
  overview: Awaited<ReturnType<typeof getHorseOverview>>;
}

/** The cards above a horse's history. */
export function HorseOverview({ horse, overview }: HorseOverviewProps) {
  const navigation = useAppNavigation();
  const { today } = useRider();
  return (
    <>
      <LevelCard horseLevel={overview.horseLevel} />
      <CareCard horse={horse} careEvents={overview.careEvents} />
      <LoadCard summary={overview.summary} />
      <Card variant="list">
        <ListRow
          title="Bests and recaps"
          leading={<IconBadge icon={ChartBarIcon} />}
          onPress={() => navigation.navigate('Stats', { scope: { type: 'horse', horseId: horse.id } })}
        />
        {horse.roles.includes('trainer') && !horse.isArchived && (
          <ListRow
            title="Plans"
            leading={<IconBadge icon={CalendarDotsIcon} />}
            onPress={() => navigation.navigate('RiderCalendar', { riderId: horse.ownerId, date: today })}
          />
        )}
      </Card>
      <HorseSharingCard horse={horse} shares={overview.shares} />
    </>
  );
}
