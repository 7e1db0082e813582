import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { TabRoutes } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { IconButton } from '../../ui/IconButton';
import { TabScreen, TabScrollView } from '../../ui/screens';
import { SyncBanner } from '../sync/SyncBanner';
import { TrainedRidersCard } from '../trainer/TrainedRidersCard';
import { PlanCalendar } from './calendar/PlanCalendar';
import { TrainerSharingCard } from './TrainerSharingCard';
import { usePlanCreation } from './usePlanCreation';

export function PlansScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Plans'>) {
  const { account, formatter, today } = useRider();
  const { startPlanning } = usePlanCreation(account.id);
  const selectedDate = route.params?.date ?? today;
  return (
    <TabScreen
      title={formatter.formatDate(selectedDate, 'monthAndYear')}
      actions={
        <IconButton icon={PlusIcon} label="Plan a session" onPress={() => startPlanning(selectedDate)} />
      }
      header={<SyncBanner />}
    >
      <TabScrollView>
        <TrainedRidersCard />
        <PlanCalendar
          ownerId={account.id}
          initialPeriod="month"
          selectedDate={selectedDate}
          onSelectDate={(date) => navigation.setParams({ date })}
        />
        <TrainerSharingCard />
      </TabScrollView>
    </TabScreen>
  );
}
