import { listPlanSessions, type PlanSession } from '@ride/client/plans/planQueries';
import { formatRoundedDuration, joinDetails } from '@ride/core/formatting/text';
import type { Plan } from '@ride/core/plans/plan';
import { areStepsEqual } from '@ride/core/plans/planStep';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useAppNavigation } from '../../../navigation/routes';
import { useDatabaseQuery } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { IconBadge } from '../../../ui/badges';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { QueryView } from '../../../ui/QueryView';
import { SESSION_KIND_ICONS } from '../../../ui/sessionKindIcons';
import { sizes } from '../../../ui/tokens';
import { PlanResultCard } from '../PlanResultCard';
import { StepSummary } from '../StepSummary';

function SessionRow({ session }: { session: PlanSession }) {
  const navigation = useAppNavigation();
  const { account, formatter, historyStartDate, today } = useRider();
  const canOpen = session.projection !== 'plan_result';
  const isLocked = canOpen && historyStartDate !== null && session.localStartDate < historyStartDate;

  function openSession() {
    if (isLocked) navigation.navigate('Premium');
    else navigation.navigate('SessionDetail', { sessionId: session.id });
  }

  return (
    <ListRow
      title={session.userId === account.id ? 'Your session' : (session.riderName ?? 'Another rider')}
      subtitle={joinDetails([
        formatter.formatRelativeDate(session.localStartDate, today),
        formatRoundedDuration(session.elapsedSec),
      ])}
      trailing={
        isLocked ? <Icon source={LockSimpleIcon} color="textSecondary" size={sizes.smallIcon} /> : undefined
      }
      leading={<IconBadge icon={SESSION_KIND_ICONS[session.kind]} />}
      onPress={canOpen ? openSession : undefined}
    />
  );
}

function SessionResult({ session }: { session: PlanSession }) {
  const row = <SessionRow session={session} />;
  if (session.planStepRanges.length === 0) return <Card variant="list">{row}</Card>;
  return <PlanResultCard session={session}>{row}</PlanResultCard>;
}

function hasFollowedSteps(session: PlanSession, { steps }: Plan): boolean {
  const riddenSteps = session.planStepRanges.map(({ step }) => step);
  return areStepsEqual(riddenSteps, steps);
}

/** The result of each session that followed the plan, and the plan's steps unless a result already lists them. */
export function PlanStepsAndResults({ plan }: { plan: Plan }) {
  const query = useDatabaseQuery(['planSessions', plan.id], (database) =>
    listPlanSessions(database, plan.id),
  );
  return (
    <QueryView query={query} loadingHeights={[220]}>
      {(sessions) => {
        const hasResults = sessions.some((session) => session.planStepRanges.length > 0);
        const shouldListSteps =
          plan.steps.length > 0 && !sessions.some((session) => hasFollowedSteps(session, plan));
        return (
          <>
            {sessions.map((session) => (
              <SessionResult key={session.id} session={session} />
            ))}
            {shouldListSteps && (
              <Card variant="list" title={hasResults ? 'Steps, edited since' : 'Steps'}>
                {plan.steps.map((step, stepIndex) => (
                  <StepSummary key={stepIndex} step={step} stepIndex={stepIndex} />
                ))}
              </Card>
            )}
          </>
        );
      }}
    </QueryView>
  );
}
