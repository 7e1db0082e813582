import { listTrainedRidersWithPlans } from '@ride/client/plans/trainerQueries';
import { formatCount } from '@ride/core/formatting/text';
import type { Plan } from '@ride/core/plans/plan';
import { getWeekRange } from '@ride/core/plans/planCalendar';
import { keepPreviousData } from '@tanstack/react-query';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { PeriodStepper } from '../plans/calendar/PeriodStepper';
import { WeekSummary } from '../plans/calendar/WeekSummary';
import { SyncBanner } from '../sync/SyncBanner';
import { RiderWeekRow } from './RiderWeekRow';
import { TrainedHorseList } from './TrainedHorseList';

/** A co-rider's plan is on their own calendar and on that of the horse's owner. */
function listDistinctPlans(riders: { plans: Plan[] }[]): Plan[] {
  return [...new Map(riders.flatMap((rider) => rider.plans).map((plan) => [plan.id, plan])).values()];
}

export function TrainedRidersScreen({ navigation }: ScreenProps<'TrainedRiders'>) {
  const { formatter, today } = useRider();
  const [date, setDate] = useState(today);
  const week = getWeekRange(date);
  const query = useDatabaseQuery(
    ['trainedRidersWithPlans', week],
    (database) => listTrainedRidersWithPlans(database, week),
    { placeholderData: keepPreviousData },
  );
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
              <Button label="See invitations" onPress={() => navigation.navigate('Sharing', {})} />
            </EmptyState>
          ) : (
            <>
              <PeriodStepper period="week" date={date} onChange={setDate}>
                <Text variant="title" role="heading" align="center">
                  {formatter.formatDate(date, 'monthAndYear')}
                </Text>
              </PeriodStepper>
              <WeekSummary week={week} plans={listDistinctPlans(riders)} />
              <Section title={formatCount(riders.length, 'rider')}>
                <Card variant="list">
                  {riders.map((rider) => (
                    <RiderWeekRow
                      key={rider.id}
                      displayName={rider.displayName}
                      week={week}
                      plans={rider.plans}
                      onPress={() => navigation.navigate('RiderCalendar', { riderId: rider.id, date })}
                    />
                  ))}
                </Card>
              </Section>
              <TrainedHorseList riders={riders} />
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
