import { findCareEvent } from '@ride/client/care/careQueries';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { NotFoundState } from '../../ui/states';
import { HorseGate } from '../horses/HorseGate';
import { CareForm } from './CareForm';

export function CareFormScreen({ route, navigation }: ScreenProps<'CareForm'>) {
  const { horseId, careEventId, previousDetails } = route.params;
  // The form copies its values once. The route's key keeps it from starting with an earlier visit's cached entry.
  const query = useDatabaseQuery(['careEvent', route.key], async (database) =>
    careEventId ? findCareEvent(database, careEventId) : null,
  );
  if (!careEventId || query.data) {
    return (
      <HorseGate horseId={horseId}>
        {(horse) => (
          <CareForm horse={horse} careEvent={query.data ?? null} previousDetails={previousDetails} />
        )}
      </HorseGate>
    );
  }
  return (
    <ScrollScreen>
      <QueryView query={query}>
        {() => (
          <NotFoundState
            title="Entry not found"
            message="This care entry was deleted."
            onBack={() => navigation.goBack()}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
