import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useAppNavigation, type TabRoutes } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { TabScreen, TabScrollView } from '../../ui/screens';
import { useShares } from '../sharing/useShares';
import { SyncBanner } from '../sync/SyncBanner';
import { PlanCalendar } from './calendar/PlanCalendar';
import { useTrainedRiders } from './planHooks';
import { usePlanCreation } from './usePlanCreation';

export function PlansScreen({ route, navigation: tabNavigation }: BottomTabScreenProps<TabRoutes, 'Plans'>) {
  const navigation = useAppNavigation();
  const { account, formatter, today } = useRider();
  const { data: trainedRiders = [] } = useTrainedRiders();
  const { startPlanning } = usePlanCreation(account.id);
  const selectedDate = route.params?.date ?? today;
  const isTrainer = trainedRiders.length > 0;
  // Beside a trainer's second button, a long month name and its year would wrap.
  const isYearOmitted = isTrainer && selectedDate.startsWith(today.slice(0, 'YYYY'.length));
  const { data: shares = [] } = useShares();
  const trainerNames = shares
    .filter(({ direction, isAccepted, horse }) => direction === 'outgoing' && isAccepted && horse === null)
    .map(({ otherRider }) => otherRider.displayName)
    .join(', ');

  return (
    <TabScreen
      title={formatter.formatDate(selectedDate, isYearOmitted ? 'month' : 'monthAndYear')}
      actions={
        <>
          {isTrainer && (
            <IconButton
              icon={UsersThreeIcon}
              label="Your riders"
              onPress={() => navigation.navigate('TrainedRiders')}
            />
          )}
          <IconButton icon={PlusIcon} label="Plan a session" onPress={() => startPlanning(selectedDate)} />
        </>
      }
      header={<SyncBanner />}
    >
      <TabScrollView>
        <PlanCalendar
          ownerId={account.id}
          initialPeriod="month"
          selectedDate={selectedDate}
          onSelectDate={(date) => tabNavigation.setParams({ date })}
        />
        <Card variant="list">
          <ListRow
            title={trainerNames ? 'Shared with your trainer' : 'Plan with a trainer'}
            subtitle={trainerNames || 'Share your calendar with them.'}
            leading={<IconBadge icon={ChalkboardTeacherIcon} />}
            onPress={() => navigation.navigate('Sharing', {})}
          />
        </Card>
      </TabScrollView>
    </TabScreen>
  );
}
