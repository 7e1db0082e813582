import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { usePlanningLock } from './usePlanningLock';
import { usePlanningRules } from './usePlanningRules';

/** Starts a new plan on one calendar. The free tier's limit is shown before the editor opens. */
export function usePlanCreation(ownerId: string) {
  const navigation = useAppNavigation();
  const { today } = useRider();
  const { data: rules } = usePlanningRules(ownerId);
  const showLock = usePlanningLock();

  const isDateLocked = (date: string) => date > today && rules?.canPlanOtherDays === false;
  const openTemplates = (date: string) => navigation.navigate('PlanTemplates', { ownerId, date });

  /** A past date is replaced by today, because a new plan for it would count as missed at once. */
  function startPlanning(date: string) {
    if (isDateLocked(date)) showLock(() => openTemplates(today));
    else openTemplates(date < today ? today : date);
  }

  return { isDateLocked, startPlanning };
}
