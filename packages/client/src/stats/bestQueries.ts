import { FITNESS_KINDS, SESSION_KINDS, type Session, type SessionKind } from '@ride/core/sessions/session';
import {
  BEST_METRICS_BY_KIND,
  listNewBestMetrics,
  type BestInput,
  type BestMetric,
} from '@ride/core/training/personalBests';
import { and, desc, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from '../sessions/sessionSchema';
import { buildScopeCondition, type SessionScope } from '../sessions/sessionScope';

export interface PersonalBest {
  kind: SessionKind;
  metric: BestMetric;
  value: number;
  sessionId: string;
  date: string;
}

const KINDS_BY_SCOPE = { all: SESSION_KINDS, fitness: FITNESS_KINDS, horse: ['ride'] } as const;

/** Reads the end of the metric's index. Of equal values, the earliest session holds the best. */
async function findBest({ orm }: ClientDatabase, metric: BestMetric, condition: SQL | undefined) {
  const column = sessions[metric];
  const [best] = await orm
    .select({ value: sql`${column}`.mapWith(Number), sessionId: sessions.id, date: sessions.localStartDate })
    .from(sessions)
    .where(
      and(condition, gt(column, 0), metric === 'maxSpeedMps' ? eq(sessions.hasWeakGps, false) : undefined),
    )
    .orderBy(desc(column), sessions.startedAt)
    .limit(1);
  return best;
}

/** Computed from the whole history. A horse's bests cover all its riders. */
export async function listPersonalBests(
  database: ClientDatabase,
  scope: SessionScope,
): Promise<PersonalBest[]> {
  const bests: PersonalBest[] = [];
  for (const kind of KINDS_BY_SCOPE[scope.type]) {
    const condition = and(buildScopeCondition(scope, database.accountId), eq(sessions.kind, kind));
    for (const metric of BEST_METRICS_BY_KIND[kind]) {
      const best = await findBest(database, metric, condition);
      if (best) bests.push({ ...best, kind, metric });
    }
  }
  return bests;
}

/** The metrics in which `session`, saved or not, exceeds all of the rider's other sessions. */
export async function listSessionBestMetrics(
  database: ClientDatabase,
  session: BestInput & Pick<Session, 'id'>,
): Promise<BestMetric[]> {
  const isCompetitor = and(
    eq(sessions.userId, database.accountId),
    eq(sessions.kind, session.kind),
    ne(sessions.id, session.id),
  );
  const maximums: Partial<Record<BestMetric, number>> = {};
  for (const metric of BEST_METRICS_BY_KIND[session.kind]) {
    maximums[metric] = (await findBest(database, metric, isCompetitor))?.value;
  }
  return listNewBestMetrics(session, maximums);
}
