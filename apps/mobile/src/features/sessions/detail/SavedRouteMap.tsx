import type { Track } from '@ride/core/analysis/Track';
import { listDrawnPoints } from '@ride/core/map/listDrawnPoints';
import { isArenaRoute } from '@ride/core/map/routeShape';
import type { Session } from '@ride/core/sessions/session';
import { useMemo, type ComponentProps } from 'react';
import { SessionMap } from '../../map/SessionMap';

interface SavedRouteMapProps extends Omit<ComponentProps<typeof SessionMap>, 'points'> {
  session: Session;
  /** Without it the map shows the session's simplified route, unless that is an arena's. */
  track: Track | null;
}

export function SavedRouteMap({ session, track, ...mapProps }: SavedRouteMapProps) {
  const { routePreview } = session;
  const points = useMemo(() => {
    const trackPoints = track ? listDrawnPoints(track) : [];
    if (trackPoints.length > 0) return trackPoints;
    return isArenaRoute(routePreview) ? [] : routePreview;
  }, [track, routePreview]);
  return (
    <SessionMap points={points} gaitSegments={session.gaitSegments} pauses={session.pauses} {...mapProps} />
  );
}
