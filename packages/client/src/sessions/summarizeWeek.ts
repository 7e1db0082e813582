import { SESSION_KINDS, type SessionKind } from '@ride/core/sessions/session';
import { DAYS_PER_WEEK } from '@ride/core/time/durations';
import { addDays } from '@ride/core/time/localDates';
import { and, between } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from './sessionSchema';
import { buildScopeCondition, type SessionScope } from './sessionScope';

export interface WeekSummary {
  /** Monday first. */
  days: { date: string; movingSec: number }[];
  /** The kinds that have a session, in the order of SESSION_KINDS. */
  kinds: { kind: SessionKind; sessionCount: number; distanceM: number }[];
}

export async function summarizeWeek(
  { orm, accountId }: ClientDatabase,
  scope: SessionScope,
  weekStart: string,
): Promise<WeekSummary> {
  const { localStartDate, kind, movingSec, distanceM } = sessions;
  const rows = await orm
    .select({ localStartDate, kind, movingSec, distanceM })
    .from(sessions)
    .where(
      and(
        buildScopeCondition(scope, accountId),
        between(localStartDate, weekStart, addDays(weekStart, DAYS_PER_WEEK - 1)),
      ),
    );
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(weekStart, dayIndex);
    const dayRows = rows.filter((row) => row.localStartDate === date);
    return { date, movingSec: dayRows.reduce((sum, row) => sum + row.movingSec, 0) };
  });
  const kinds = SESSION_KINDS.map((sessionKind) => {
    const kindRows = rows.filter((row) => row.kind === sessionKind);
    return {
      kind: sessionKind,
      sessionCount: kindRows.length,
      distanceM: kindRows.reduce((sum, row) => sum + row.distanceM, 0),
    };
  });
  return { days, kinds: kinds.filter(({ sessionCount }) => sessionCount > 0) };
}
