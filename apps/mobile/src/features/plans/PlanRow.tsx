import type { PlanWithNames } from '@ride/client/plans/planQueries';
import { joinDetails } from '@ride/core/formatting/text';
import { formatPlanDuration } from '@ride/core/plans/describePlan';
import { getPlanOutcome, getPlanSessionKind, type PlanOutcome } from '@ride/core/plans/plan';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { IconBadge, Pill } from '../../ui/badges';
import { ListRow } from '../../ui/ListRow';
import { SESSION_KIND_ICONS } from '../../ui/sessionKindIcons';
import { useIsLargeText } from '../../ui/theme';
import type { Tone } from '../../ui/tones';
import { HorseAvatar } from '../horses/HorseAvatar';
import { describePlanAuthor, describePlanSubject, OUTCOME_LABELS } from './planLabels';

const OUTCOME_TONES: Record<PlanOutcome, Tone> = {
  planned: 'neutral',
  done: 'primary',
  skipped: 'neutral',
  missed: 'warning',
};

export function OutcomePill({ outcome }: { outcome: PlanOutcome }) {
  const icon = outcome === 'done' ? CheckIcon : undefined;
  return <Pill label={OUTCOME_LABELS[outcome]} tone={OUTCOME_TONES[outcome]} icon={icon} />;
}

export function PlanAvatar({ plan, size = 40 }: { plan: PlanWithNames; size?: number }) {
  if (plan.horse) return <HorseAvatar horse={plan.horse} size={size} />;
  return <IconBadge icon={SESSION_KIND_ICONS[getPlanSessionKind(plan.activityType)]} size={size} />;
}

/** Opens the plan. `isCompact` omits the avatar and the author. */
export function PlanRow({ plan, isCompact = false }: { plan: PlanWithNames; isCompact?: boolean }) {
  const navigation = useAppNavigation();
  const { account, today } = useRider();
  const isLargeText = useIsLargeText();
  const outcome = getPlanOutcome(plan, today);
  const hasOutcome = outcome !== 'planned';
  return (
    <ListRow
      title={plan.title}
      subtitle={joinDetails([
        hasOutcome && isLargeText && OUTCOME_LABELS[outcome],
        describePlanSubject(plan),
        formatPlanDuration(plan.steps),
        !isCompact && describePlanAuthor(plan, account.id),
      ])}
      leading={!isCompact && <PlanAvatar plan={plan} />}
      trailing={hasOutcome && !isLargeText ? <OutcomePill outcome={outcome} /> : undefined}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    />
  );
}
