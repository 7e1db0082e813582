import { listTrainedRidersWithPlans } from '@ride/client/plans/trainerQueries';
import { formatCount, joinDetails } from '@ride/core/formatting/text';
import { countPlanOutcomes, type Plan } from '@ride/core/plans/plan';
import { getWeekRange } from '@ride/core/plans/planCalendar';
import { keepPreviousData } from '@tanstack/react-query';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { RiderAvatar } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { PeriodStepper } from '../plans/calendar/PeriodStepper';
import { WeekSummary } from '../plans/calendar/WeekSummary';
import { SyncBanner } from '../sync/SyncBanner';
import { TrainedHorseList } from './TrainedHorseList';
import { WeekStrip } from './WeekStrip';

/** 2 done · 1 planned · 1 missed. */
function describeOutcomes(plans: readonly Plan[], today: string): string {
  const counts = countPlanOutcomes(plans, today);
  const outcomes = (['done', 'planned', 'missed', 'skipped'] as const).filter(
    (outcome) => counts[outcome] > 0,
  );
  return joinDetails(outcomes.map((outcome) => `${counts[outcome]}\u00a0${outcome}`)) || 'Nothing planned';
}

export function TrainedRidersScreen({ navigation }: ScreenProps<'TrainedRiders'>) {
  const { today } = useRider();
  const isLargeText = useIsLargeText();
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
                  {formatCount(riders.length, 'rider')}
                </Text>
              </PeriodStepper>
              <WeekSummary week={week} plans={listDistinctPlans(riders)} />
              <Card variant="list">
                {riders.map((rider) => (
                  <ListRow
                    key={rider.id}
                    title={rider.displayName}
                    subtitle={describeOutcomes(rider.plans, today)}
                    leading={<RiderAvatar displayName={rider.displayName} size={36} />}
                    trailing={isLargeText ? undefined : <WeekStrip week={week} plans={rider.plans} />}
                    onPress={() => navigation.navigate('RiderCalendar', { riderId: rider.id, date })}
                  />
                ))}
              </Card>
              <TrainedHorseList riders={riders} />
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}

/** A co-rider's plan is on their own calendar and on that of the horse's owner. */
function listDistinctPlans(riders: { plans: Plan[] }[]): Plan[] {
  return [...new Map(riders.flatMap((rider) => rider.plans).map((plan) => [plan.id, plan])).values()];
}
