import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useLayoutEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { NotFoundState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { PlanCalendar } from '../plans/calendar/PlanCalendar';
import { useTrainedRiders } from '../plans/planHooks';
import { usePlanCreation } from '../plans/usePlanCreation';
import { SyncBanner } from '../sync/SyncBanner';
import { TrainedHorseList } from './TrainedHorseList';

export function RiderCalendarScreen({ route, navigation }: ScreenProps<'RiderCalendar'>) {
  const { formatter, today } = useRider();
  const { riderId, date = today } = route.params;
  const query = useTrainedRiders();
  const { startPlanning } = usePlanCreation(riderId);
  const rider = query.data?.find(({ id }) => id === riderId);

  const title = rider?.displayName ?? 'Calendar';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <ScrollScreen>
      <QueryView query={query}>
        {() =>
          rider ? (
            <>
              <Row gap="sm">
                <Column fill>
                  <Text variant="heading" role="heading">
                    {formatter.formatDate(date, 'monthAndYear')}
                  </Text>
                </Column>
                {(rider.isCalendarShared || rider.trainedHorses.length > 0) && (
                  <IconButton icon={PlusIcon} label="Plan a session" onPress={() => startPlanning(date)} />
                )}
              </Row>
              <SyncBanner />
              <PlanCalendar
                ownerId={riderId}
                initialPeriod="week"
                selectedDate={date}
                onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
              />
              {!rider.isCalendarShared && (
                <Banner tone="neutral" message="You see only the plans for the horses that you train." />
              )}
              <TrainedHorseList riders={[rider]} />
            </>
          ) : (
            <NotFoundState
              title="Calendar not shared"
              message="This rider no longer shares their calendar or a horse with you."
              onBack={() => navigation.goBack()}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
