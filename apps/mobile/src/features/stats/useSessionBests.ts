import { listSessionBestMetrics } from '@ride/client/stats/bestQueries';
import type { Session } from '@ride/core/sessions/session';
import { BEST_METRICS, type BestInput, type BestMetric } from '@ride/core/training/personalBests';
import { useDatabaseQuery } from '../../state/queries';

export type BestCandidate = BestInput & Pick<Session, 'id'>;

/** The metrics in which an own session, saved or not, exceeds all of the rider's others. Empty while loading. */
export function useSessionBests(session: BestCandidate): BestMetric[] {
  const values = BEST_METRICS.map((metric) => session[metric]);
  const query = useDatabaseQuery(
    ['sessionBests', session.id, session.kind, session.hasWeakGps, values],
    (database) => listSessionBestMetrics(database, session),
  );
  return query.data ?? [];
}
