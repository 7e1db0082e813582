import type { TrainedRider } from '@ride/client/plans/trainerQueries';
import { joinDetails } from '@ride/core/formatting/text';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { HorseAvatar } from '../horses/HorseAvatar';

/** The horses that these riders share with the trainer. It renders nothing when there are none. */
export function TrainedHorseList({ riders }: { riders: TrainedRider[] }) {
  const navigation = useAppNavigation();
  const rows = riders.flatMap((rider) =>
    rider.trainedHorses.map((horse) => (
      <ListRow
        key={horse.id}
        title={horse.name}
        subtitle={joinDetails([rider.displayName, horse.breed])}
        leading={<HorseAvatar horse={horse} />}
        onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id })}
      />
    )),
  );
  if (rows.length === 0) return null;
  return (
    <Section title="Horses you train">
      <Card variant="list">{rows}</Card>
    </Section>
  );
}
