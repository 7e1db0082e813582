import { findSessionWithRelations, type SessionWithRelations } from '@ride/client/sessions/listSessionPage';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { Column } from '../../ui/layout';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { NotFoundState } from '../../ui/states';

const LOADING_HEIGHTS = [220, 160, 220];

interface SessionLoaderProps {
  sessionId: string;
  /** The height of a transparent navigation bar. */
  topInset?: number;
  children: (session: SessionWithRelations) => ReactNode;
}

/** Renders a session's screen, or that screen's loading, error and not-found states. */
export function SessionLoader({ sessionId, topInset = 0, children }: SessionLoaderProps) {
  const navigation = useAppNavigation();
  const query = useDatabaseQuery(['sessionWithRelations', sessionId], (database) =>
    findSessionWithRelations(database, sessionId),
  );
  if (query.data) return children(query.data);
  return (
    <ScrollScreen>
      <Column fill style={{ paddingTop: topInset }}>
        <QueryView query={query} loadingHeights={LOADING_HEIGHTS}>
          {() => (
            <NotFoundState
              title="Session not found"
              message="It was deleted, or its horse is no longer shared with you."
              onBack={() => navigation.goBack()}
            />
          )}
        </QueryView>
      </Column>
    </ScrollScreen>
  );
}
