import { isActiveHorseChoicePending, type LockableHorse } from '@ride/client/horses/activeHorse';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { TabScreen, TabScrollView } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { useDueCare } from '../care/useDueCare';
import { InvitationCards } from '../sharing/InvitationCards';
import { SyncBanner } from '../sync/SyncBanner';
import { HorseAvatar } from './HorseAvatar';
import { HorseCard } from './HorseCard';
import { useAddHorse } from './useAddHorse';
import { useVisibleHorses } from './useVisibleHorses';

function HorseSections({ horses }: { horses: LockableHorse[] }) {
  const navigation = useAppNavigation();
  const { preferences } = useRider();
  const addHorse = useAddHorse();
  const dueCare = useDueCare();
  const archivedHorses = horses.filter((horse) => horse.isArchived);
  const currentHorses = horses.filter((horse) => !horse.isArchived);
  const sharedHorses = currentHorses.filter((horse) => !horse.roles.includes('owner'));
  const renderCard = (horse: LockableHorse) => (
    <HorseCard key={horse.id} horse={horse} dueCare={dueCare.filter(({ horseId }) => horseId === horse.id)} />
  );

  return (
    <>
      {isActiveHorseChoicePending(horses, preferences.activeHorseId) && (
        <Banner
          icon={LockSimpleIcon}
          title="Who are you riding most?"
          message="The free plan has one active horse."
          action={{ label: 'Choose', onPress: () => navigation.navigate('ActiveHorse') }}
        />
      )}
      {currentHorses.length === 0 && (
        <EmptyState
          subject="horse"
          title="Who do you ride?"
          message="Add your horse to keep their rides, level and care dates together."
        >
          <Button label="Add your horse" onPress={addHorse} />
        </EmptyState>
      )}
      {currentHorses.filter((horse) => horse.roles.includes('owner')).map(renderCard)}
      {sharedHorses.length > 0 && <Section title="Shared with you">{sharedHorses.map(renderCard)}</Section>}
      {archivedHorses.length > 0 && (
        <Section title="Archived">
          <Card variant="list">
            {archivedHorses.map((horse) => (
              <ListRow
                key={horse.id}
                title={horse.name}
                leading={<HorseAvatar horse={horse} />}
                onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id })}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function HorseListScreen() {
  const addHorse = useAddHorse();
  return (
    <TabScreen
      title="Horses"
      actions={<IconButton icon={PlusIcon} label="Add horse" onPress={addHorse} />}
      header={<SyncBanner />}
    >
      <TabScrollView>
        <InvitationCards isHorsesOnly />
        <QueryView query={useVisibleHorses()} loadingHeights={[150, 150]}>
          {(horses) => <HorseSections horses={horses} />}
        </QueryView>
      </TabScrollView>
    </TabScreen>
  );
}
