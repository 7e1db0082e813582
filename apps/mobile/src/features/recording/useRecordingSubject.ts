import { findHorse } from '@ride/client/horses/horseQueries';
import type { RecordingSetup } from '@ride/client/recording/RecordingSetup';
import { SESSION_KIND_LABELS } from '@ride/core/sessions/sessionLabels';
import { useDatabaseQuery } from '../../state/queries';

/** The horse's name, or the kind of session when there is no horse. */
export function useRecordingSubject({ kind, horseId }: RecordingSetup): string {
  const query = useDatabaseQuery(['recordingHorse', horseId], async (database) =>
    horseId ? findHorse(database, horseId) : null,
  );
  return query.data?.name ?? SESSION_KIND_LABELS[kind];
}
