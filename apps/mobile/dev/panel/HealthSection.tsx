import { formatDuration } from '@ride/core/formatting/text';
import { METERS_PER_KILOMETER } from '@ride/core/formatting/units';
import type { HealthWorkout } from '@ride/core/health/HealthStore';
import { MS_PER_SECOND } from '@ride/core/time/durations';
import { PanelSection, PanelToggle, type PanelProps } from './controls';
import { usePolling } from './usePolling';

function describeWorkout({ kind, startMs, endMs, pauses, distanceM, route }: HealthWorkout): string {
  const pausedMs = pauses.reduce((sumMs, pause) => sumMs + pause.endMs - pause.startMs, 0);
  const duration = formatDuration((endMs - startMs - pausedMs) / MS_PER_SECOND);
  return `${kind}, ${(distanceM / METERS_PER_KILOMETER).toFixed(2)} km, ${duration}, ${route.length} route points`;
}

export function HealthSection({ device: { healthStore, appLifecycle } }: PanelProps) {
  usePolling();

  function setDenied(isDenied: boolean) {
    healthStore.permissionStatus = isDenied ? 'denied' : 'granted';
    // A rider changes the permission in the Health app, and then returns to this one.
    appLifecycle.setInForeground(true);
  }

  return (
    <PanelSection title="Apple Health">
      <PanelToggle label="Deny Apple Health" onChange={setDenied} />
      <PanelToggle label="Fail Health writes" onChange={(isOn) => (healthStore.isFailing = isOn)} />
      <ul aria-label="Health workouts">
        {healthStore.workouts.map((workout) => (
          <li key={workout.sessionId}>{describeWorkout(workout)}</li>
        ))}
      </ul>
    </PanelSection>
  );
}
