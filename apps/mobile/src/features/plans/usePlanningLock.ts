import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';

export const PLANNING_LOCK_TEXT = {
  title: 'Plan ahead with Premium',
  message:
    'Without Premium you can plan for today only. Existing plans, and plans from a trainer, stay usable.',
};

/** Returns the function that explains the free tier's limit. `onPlanToday` adds the action that is still free. */
export function usePlanningLock(): (onPlanToday?: () => void) => void {
  const { dialogs } = useDependencies();
  const navigation = useAppNavigation();
  return (onPlanToday) =>
    dialogs.showMenu({
      ...PLANNING_LOCK_TEXT,
      items: [
        { label: 'See Premium', onSelect: () => navigation.navigate('Premium') },
        ...(onPlanToday ? [{ label: 'Plan for today', onSelect: onPlanToday }] : []),
      ],
    });
}
