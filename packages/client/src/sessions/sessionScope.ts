import { and, eq, ne, type SQL } from 'drizzle-orm';
import { sessions } from './sessionSchema';

/** What the filter chips select: the rider's own sessions, their fitness sessions, or every ride on a horse. */
export type SessionScope = { type: 'all' } | { type: 'fitness' } | { type: 'horse'; horseId: string };

export function buildScopeCondition(scope: SessionScope, accountId: string): SQL | undefined {
  switch (scope.type) {
    case 'all':
      return eq(sessions.userId, accountId);
    case 'fitness':
      return and(eq(sessions.userId, accountId), ne(sessions.kind, 'ride'));
    case 'horse':
      return and(eq(sessions.horseId, scope.horseId), eq(sessions.isInHorseHistory, true));
  }
}
