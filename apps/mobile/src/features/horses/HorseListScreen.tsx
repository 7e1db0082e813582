import { joinDetails } from '@ride/core/formatting/text';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { TabScreen, TabScrollView } from '../../ui/screens';
import { EmptyState } from '../../ui/states';
import { SyncBanner } from '../sync/SyncBanner';
import { HorseAvatar } from './HorseAvatar';
import { useRideableHorses } from './useRideableHorses';

export function HorseListScreen() {
  const navigation = useAppNavigation();
  const addHorse = () => navigation.navigate('HorseForm', {});
  return (
    <TabScreen
      title="Horses"
      actions={<IconButton icon={PlusIcon} label="Add horse" onPress={addHorse} />}
      header={<SyncBanner />}
    >
      <TabScrollView>
        <QueryView query={useRideableHorses()}>
          {(horses) =>
            horses.length === 0 ? (
              <EmptyState
                subject="horse"
                title="Who do you ride?"
                message="Add your horse to keep their rides, level and care dates together."
              >
                <Button label="Add your horse" onPress={addHorse} />
              </EmptyState>
            ) : (
              horses.map((horse) => (
                <Card key={horse.id} variant="list">
                  <ListRow
                    title={horse.name}
                    subtitle={joinDetails([horse.breed])}
                    leading={<HorseAvatar horse={horse} size={56} />}
                    onPress={() => navigation.navigate('HorseForm', { horseId: horse.id })}
                  />
                </Card>
              ))
            )
          }
        </QueryView>
      </TabScrollView>
    </TabScreen>
  );
}
