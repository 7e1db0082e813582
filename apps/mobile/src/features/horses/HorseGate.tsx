import type { LockableHorse } from '@ride/client/horses/activeHorse';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { NotFoundState } from '../../ui/states';
import { useVisibleHorses } from './useVisibleHorses';

interface HorseGateProps {
  horseId: string;
  children: (horse: LockableHorse) => ReactNode;
}

/** Renders a horse's screen, or its loading, error or not-found state. */
export function HorseGate({ horseId, children }: HorseGateProps) {
  const navigation = useAppNavigation();
  const query = useVisibleHorses();
  const horse = query.data?.find(({ id }) => id === horseId);
  if (horse) return children(horse);
  return (
    <ScrollScreen>
      <QueryView query={query}>
        {() => (
          <NotFoundState
            title="Horse not found"
            message="This horse was deleted or is no longer shared with you."
            onBack={() => navigation.goBack()}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
