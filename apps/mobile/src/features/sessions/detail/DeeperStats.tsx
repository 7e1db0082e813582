import type { Track } from '@ride/core/analysis/Track';
import type { Session } from '@ride/core/sessions/session';
import { hasRoute } from '@ride/core/sessions/sessionContent';
import { useDeferredValue } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { useRider } from '../../../state/RiderContext';
import { LockedCard } from '../../../ui/states';
import { GaitStatisticsCard } from './GaitStatisticsCard';
import { SplitsCard } from './SplitsCard';

function describeLockedStatistics({
  hasSpeed,
  hasHeartRate,
  hasGaitStatistics,
}: Record<'hasSpeed' | 'hasHeartRate' | 'hasGaitStatistics', boolean>): string {
  if (!hasGaitStatistics) return 'Premium adds splits.';
  if (!hasSpeed) return 'Premium adds heart rate by gait.';
  return `Premium adds ${hasHeartRate ? 'speed and heart rate' : 'speed'} by gait, and splits.`;
}

/** The Premium cards, or their lock. Nothing is offered that this session has no data for. */
export function DeeperStats({ session, track }: { session: Session; track: Track | null }) {
  const navigation = useAppNavigation();
  const { hasPremium } = useRider();
  // These cards read every point, so they render after the rest of the screen.
  const deferredTrack = useDeferredValue(track, null);
  const hasSpeed = hasRoute(session);
  const hasHeartRate = session.averageHeartRateBpm !== null;
  const hasGaitStatistics = session.gaitSegments.length > 0 && (hasSpeed || hasHeartRate);
  if (!hasSpeed && !hasGaitStatistics) return null;
  if (!hasPremium) {
    return (
      <LockedCard
        title="Deeper stats"
        message={describeLockedStatistics({ hasSpeed, hasHeartRate, hasGaitStatistics })}
        onUpgrade={() => navigation.navigate('Premium')}
      />
    );
  }
  if (!deferredTrack) return null;
  return (
    <>
      {hasGaitStatistics && (
        <GaitStatisticsCard track={deferredTrack} hasSpeed={hasSpeed} hasHeartRate={hasHeartRate} />
      )}
      {hasSpeed && <SplitsCard track={deferredTrack} />}
    </>
  );
}
