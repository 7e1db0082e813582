import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useLayoutEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { PlanCalendar } from '../plans/calendar/PlanCalendar';
import { CalendarLoader } from '../plans/CalendarLoader';
import { useTrainedRiders } from '../plans/planHooks';
import { usePlanCreation } from '../plans/usePlanCreation';
import { SyncBanner } from '../sync/SyncBanner';
import { TrainedHorseList } from './TrainedHorseList';

export function RiderCalendarScreen({ route, navigation }: ScreenProps<'RiderCalendar'>) {
  const { riderId, date } = route.params;
  const { formatter } = useRider();
  const { startPlanning } = usePlanCreation(riderId);
  const rider = useTrainedRiders().data?.find(({ id }) => id === riderId);

  const title = rider?.displayName ?? 'Calendar';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <CalendarLoader ownerId={riderId}>
      {({ canPlanWithoutHorse }) => (
        <ScrollScreen>
          <Row gap="sm">
            <Column fill>
              <Text variant="heading" role="heading">
                {formatter.formatDate(date, 'monthAndYear')}
              </Text>
            </Column>
            <IconButton icon={PlusIcon} label="Plan a session" onPress={() => startPlanning(date)} />
          </Row>
          <SyncBanner />
          {!canPlanWithoutHorse && (
            <Banner tone="neutral" message="You see only the plans for the horses that you train." />
          )}
          <PlanCalendar
            ownerId={riderId}
            initialPeriod="week"
            selectedDate={date}
            onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
          />
          {rider && <TrainedHorseList riders={[rider]} />}
        </ScrollScreen>
      )}
    </CalendarLoader>
  );
}
