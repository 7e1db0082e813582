import { findHorse } from '@ride/client/horses/horseQueries';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { QueryView } from '../../ui/QueryView';
import { ScrollScreen } from '../../ui/screens';
import { NotFoundState } from '../../ui/states';
import { HorseForm } from './HorseForm';

export function HorseFormScreen({ route, navigation }: ScreenProps<'HorseForm'>) {
  const { horseId } = route.params;
  const query = useDatabaseQuery(['horse', horseId], async (database) =>
    horseId ? findHorse(database, horseId) : null,
  );
  const goBack = () => navigation.goBack();
  if (!horseId || query.data) return <HorseForm horse={query.data ?? null} onSaved={goBack} />;
  return (
    <ScrollScreen>
      <QueryView query={query}>
        {() => (
          <NotFoundState
            title="Horse not found"
            message="This horse was deleted or is no longer shared with you."
            onBack={goBack}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
