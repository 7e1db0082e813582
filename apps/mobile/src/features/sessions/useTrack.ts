import { loadTrack } from '@ride/client/sessions/loadTrack';
import type { Track } from '@ride/core/analysis/Track';
import { hasErrorCode } from '@ride/core/api/ApiError';
import { buildTrack, getTrimRange } from '@ride/core/sessions/buildTrack';
import type { Session } from '@ride/core/sessions/session';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';

export type TrackState =
  | { status: 'loading' }
  | { status: 'unavailable'; cause: 'offline' | 'not_uploaded' | 'error'; retry: () => void }
  | { status: 'loaded'; track: Track };

/** The session's track, downloaded when this phone lacks it. A failed download is retried once it can succeed. */
export function useTrack(session: Session): TrackState {
  const { networkMonitor } = useDependencies();
  const { database, apiClient } = useAccountServices();
  const { id, trackRevision, trackChunkCount, isTrackStored } = session;
  // Another rider receives only the points within the trim.
  const servedRange = session.projection === 'full' ? null : getTrimRange(session);
  const {
    data: points,
    error,
    refetch,
  } = useQuery({
    // A revision's points never change, so edits do not invalidate this query.
    queryKey: ['sessionTrack', id, trackRevision, trackChunkCount, servedRange],
    queryFn: () => loadTrack(database, apiClient, { id, trackRevision, trackChunkCount }),
    staleTime: Infinity,
    gcTime: 0,
  });

  const retryAfterError = useEffectEvent(() => {
    if (error && networkMonitor.isOnline()) void refetch();
  });
  useEffect(() => networkMonitor.subscribe(() => retryAfterError()), [networkMonitor]);
  useEffect(() => {
    if (isTrackStored) retryAfterError();
  }, [isTrackStored]);

  const { kind, gaitSegments, trimmedGaitSegments, pauses, trimStartOffsetSec, trimEndOffsetSec } = session;
  const track = useMemo(
    () =>
      points &&
      buildTrack(
        { kind, gaitSegments, trimmedGaitSegments, pauses, trimStartOffsetSec, trimEndOffsetSec },
        points,
      ),
    [points, kind, gaitSegments, trimmedGaitSegments, pauses, trimStartOffsetSec, trimEndOffsetSec],
  );

  if (track) return { status: 'loaded', track };
  if (!error) return { status: 'loading' };
  const failureCause = networkMonitor.isOnline() ? 'error' : 'offline';
  const cause = hasErrorCode(error, 'track_not_stored') ? 'not_uploaded' : failureCause;
  return { status: 'unavailable', cause, retry: () => void refetch() };
}
