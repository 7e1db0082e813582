import { getPlanRideType, type Plan } from '@ride/core/plans/plan';
import { createPlanGuide } from '@ride/core/plans/planGuide';
import type { SessionKind } from '@ride/core/sessions/session';
import { useAppNavigation } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAction } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { useRequestHealthPermission } from '../../health/useRequestHealthPermission';
import { useRecordingStore } from '../RecordingContext';
import { requestSensorPermissions } from '../sensorAccess';

interface Selection {
  kind: SessionKind;
  horseId: string | null;
  plan: Plan | null;
}

/** Shows the system's prompts in turn, then starts with whatever the rider has allowed. */
export function useStartRecording() {
  const { permissions, notifications, triggerHaptic } = useDependencies();
  const { preferences } = useRider();
  const navigation = useAppNavigation();
  const store = useRecordingStore();
  const requestHealthPermission = useRequestHealthPermission();
  return useAction({
    errorTitle: 'Couldn’t start recording',
    async run({ kind, horseId, plan }: Selection) {
      await requestSensorPermissions(permissions, kind);
      await requestHealthPermission();
      // The "Still riding?" reminder is optional, so a failed prompt does not prevent the start.
      await Promise.allSettled([notifications.requestPermission()]);
      await store.start({
        kind,
        horseId,
        planGuide: plan && createPlanGuide(plan),
        rideType: plan && getPlanRideType(plan.activityType),
        isPrivate: preferences.areNewRidesPrivate,
      });
    },
    onSuccess() {
      triggerHaptic('impact');
      // `replace` acts on the focused screen, which is another one if the rider has left meanwhile.
      if (navigation.isFocused()) navigation.replace('LiveRecording');
    },
  });
}
