import type { Track } from '@ride/core/analysis/Track';
import { listDrawnPoints } from '@ride/core/map/listDrawnPoints';
import type { Session } from '@ride/core/sessions/session';
import { useMemo, type ComponentProps } from 'react';
import { SessionMap } from '../../map/SessionMap';

interface SavedRouteMapProps extends Omit<ComponentProps<typeof SessionMap>, 'points'> {
  session: Session;
  /** Without it the map shows the session's simplified route. */
  track: Track | null;
}

export function SavedRouteMap({ session, track, ...mapProps }: SavedRouteMapProps) {
  const trackPoints = useMemo(() => track && listDrawnPoints(track), [track]);
  return (
    <SessionMap
      points={trackPoints ?? session.routePreview}
      gaitSegments={session.gaitSegments}
      pauses={session.pauses}
      {...mapProps}
    />
  );
}
