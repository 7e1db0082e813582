import type { DailyTotals, DateRange } from '@ride/core/training/dailyTotals';
import { computeLevel, type HorseLevel } from '@ride/core/training/level';
import { buildMonthlyRecap, getRecapRange, type MonthlyRecap } from '@ride/core/training/monthlyRecap';
import { getPlanSessionKind } from '@ride/core/plans/plan';
import { computePlannedLoad } from '@ride/core/training/trainingLoad';
import {
  buildTrainingWeeks,
  computeLoadTrend,
  getTrainingRange,
  type LoadTrend,
  type TrainingWeek,
} from '@ride/core/training/trainingWeeks';
import { and, between, count, desc, sql, type SQLWrapper } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { listUpcomingPlanSteps } from '../plans/planQueries';
import { sessions } from '../sessions/sessionSchema';
import { buildScopeCondition, type SessionScope } from '../sessions/sessionScope';

export interface TrainingSummary {
  weeks: TrainingWeek[];
  trend: LoadTrend;
}

/** Unlike sum(), SQLite's total() returns 0 for no rows. */
const selectTotal = (column: SQLWrapper) => sql`total(${column})`.mapWith(Number);

function listDailyTotals(
  { orm, accountId }: ClientDatabase,
  scope: SessionScope,
  { startDate, endDate }: DateRange,
): Promise<DailyTotals[]> {
  return orm
    .select({
      date: sessions.localStartDate,
      kind: sessions.kind,
      sessionCount: count(),
      movingSec: selectTotal(sessions.movingSec),
      distanceM: selectTotal(sessions.distanceM),
      walkSec: selectTotal(sessions.walkSec),
      trotSec: selectTotal(sessions.trotSec),
      canterSec: selectTotal(sessions.canterSec),
      leftTurnSec: selectTotal(sessions.leftTurnSec),
      rightTurnSec: selectTotal(sessions.rightTurnSec),
    })
    .from(sessions)
    .where(and(buildScopeCondition(scope, accountId), between(sessions.localStartDate, startDate, endDate)))
    .groupBy(sessions.localStartDate, sessions.kind);
}

export async function getMonthlyRecap(
  database: ClientDatabase,
  scope: SessionScope,
  monthStart: string,
  today: string,
): Promise<MonthlyRecap> {
  return buildMonthlyRecap(
    await listDailyTotals(database, scope, getRecapRange(monthStart)),
    monthStart,
    today,
  );
}

export async function getTrainingSummary(
  database: ClientDatabase,
  scope: SessionScope,
  today: string,
): Promise<TrainingSummary> {
  const range = getTrainingRange(today);
  const days = await listDailyTotals(database, scope, range);
  const plans = await listUpcomingPlanSteps(database, scope, { startDate: today, endDate: range.endDate });
  const plannedLoads = plans.map(({ date, activityType, steps }) => ({
    date,
    load: computePlannedLoad(getPlanSessionKind(activityType), steps),
  }));
  const firstSessionDate = (await findSessionDate(database, scope, 'first')) ?? today;
  return {
    weeks: buildTrainingWeeks(days, plannedLoads, today),
    trend: computeLoadTrend(days, firstSessionDate, today),
  };
}

/** The local date of the scope's first or last session, or null when it has none. */
export async function findSessionDate(
  { orm, accountId }: ClientDatabase,
  scope: SessionScope,
  position: 'first' | 'last',
): Promise<string | null> {
  const [session] = await orm
    .select({ date: sessions.localStartDate })
    .from(sessions)
    .where(buildScopeCondition(scope, accountId))
    .orderBy(position === 'first' ? sessions.localStartDate : desc(sessions.localStartDate))
    .limit(1);
  return session?.date ?? null;
}

export async function getHorseLevel(
  { orm, accountId }: ClientDatabase,
  horseId: string,
): Promise<HorseLevel> {
  const [totals] = await orm
    .select({ movingSec: selectTotal(sessions.movingSec) })
    .from(sessions)
    .where(buildScopeCondition({ type: 'horse', horseId }, accountId));
  return computeLevel(totals?.movingSec ?? 0);
}
