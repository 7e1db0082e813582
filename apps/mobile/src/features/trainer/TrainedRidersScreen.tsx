import { getWeekRange, isDateInRange } from '@ride/core/plans/planCalendar';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { PeriodStepper } from '../plans/calendar/PeriodStepper';
import { WeekSummary } from '../plans/calendar/WeekSummary';
import { useTrainedRidersWithPlans } from '../plans/planHooks';
import { describeWeek } from '../plans/planLabels';
import { SyncBanner } from '../sync/SyncBanner';
import { listDistinctPlans } from './listDistinctPlans';
import { RiderWeekList } from './RiderWeekList';
import { TrainedHorseList } from './TrainedHorseList';

export function TrainedRidersScreen({ navigation }: ScreenProps<'TrainedRiders'>) {
  const { formatter, today } = useRider();
  const [date, setDate] = useState(today);
  const week = getWeekRange(date);
  const query = useTrainedRidersWithPlans(week);
  const openSharing = () => navigation.navigate('Sharing', {});
  return (
    <ScrollScreen>
      <SyncBanner />
      <QueryView query={query} loadingHeights={[44, 110, 320]}>
        {(riders) =>
          riders.length === 0 ? (
            <EmptyState
              subject={UsersThreeIcon}
              title="No riders yet"
              message="Riders who invite you as their trainer appear here, with their week’s plans."
            >
              <Button label="See invitations" onPress={openSharing} />
            </EmptyState>
          ) : (
            <>
              <PeriodStepper period="week" date={date} onChange={setDate}>
                <Text variant="title" role="heading" align="center">
                  {describeWeek(week, today, formatter)}
                </Text>
              </PeriodStepper>
              <WeekSummary title="Your riders’ plans" plans={listDistinctPlans(riders)} />
              <RiderWeekList
                riders={riders}
                week={week}
                onSelectRider={(riderId) =>
                  navigation.navigate('RiderCalendar', {
                    riderId,
                    date: isDateInRange(today, week) ? today : week.startDate,
                  })
                }
              />
              <TrainedHorseList riders={riders} />
              <Card variant="list">
                <ListRow
                  title="Sharing"
                  subtitle="Invitations and who you train."
                  leading={<IconBadge icon={ShareNetworkIcon} />}
                  onPress={openSharing}
                />
              </Card>
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
