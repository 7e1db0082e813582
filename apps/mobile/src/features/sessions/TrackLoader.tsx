import type { SessionWithRelations } from '@ride/client/sessions/listSessionPage';
import type { Track } from '@ride/core/analysis/Track';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/screens';
import { EmptyState, Skeleton } from '../../ui/states';
import { SessionLoader } from './SessionLoader';
import { TRACK_UNAVAILABLE_MESSAGES } from './sessionText';
import { useTrack } from './useTrack';

type RenderScreen = (session: SessionWithRelations, track: Track) => ReactNode;

function TrackStates({ session, children }: { session: SessionWithRelations; children: RenderScreen }) {
  const state = useTrack(session);
  if (state.status === 'loaded') return children(session, state.track);
  return (
    <ScrollScreen>
      {state.status === 'loading' ? (
        <Skeleton heights={[240, 148]} />
      ) : (
        <EmptyState
          subject={CloudArrowDownIcon}
          title="Not downloaded yet"
          message={TRACK_UNAVAILABLE_MESSAGES[state.cause]}
        >
          <Button label="Try again" variant="secondary" onPress={state.retry} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}

/** Renders a screen that needs a session's whole track, or the states before it has one. */
export function TrackLoader({ sessionId, children }: { sessionId: string; children: RenderScreen }) {
  return (
    <SessionLoader sessionId={sessionId}>
      {(session) => <TrackStates session={session}>{children}</TrackStates>}
    </SessionLoader>
  );
}
