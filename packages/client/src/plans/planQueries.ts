import type { Horse } from '@ride/core/horses/horse';
import type { Plan, PlanTemplate } from '@ride/core/plans/plan';
import type { PlanViewer } from '@ride/core/plans/planAccess';
import type { DateRange } from '@ride/core/plans/planCalendar';
import { FITNESS_KINDS, type Session } from '@ride/core/sessions/session';
import { addDays } from '@ride/core/time/localDates';
import { and, between, count, desc, eq, gt, inArray, min, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { riders } from '../access/accessSchema';
import type { ClientDatabase } from '../database/ClientDatabase';
import { horses } from '../horses/horseSchema';
import { sessions } from '../sessions/sessionSchema';
import type { SessionScope } from '../sessions/sessionScope';
import { getPlanViewer } from './getPlanViewer';
import { plans, planTemplates } from './planSchema';

export interface PlanWithNames extends Plan {
  /** Null also when the horse was deleted or is no longer shared. */
  horse: Horse | null;
  /** Null for an account that is deleted or unknown to the viewer. */
  authorName: string | null;
  ownerName: string | null;
}

const owners = alias(riders, 'owners');

async function selectPlans({ orm }: ClientDatabase, condition: SQL | undefined): Promise<PlanWithNames[]> {
  const rows = await orm
    .select({ plan: plans, horse: horses, authorName: riders.displayName, ownerName: owners.displayName })
    .from(plans)
    .leftJoin(horses, eq(horses.id, plans.horseId))
    .leftJoin(riders, eq(riders.id, plans.authorId))
    .leftJoin(owners, eq(owners.id, plans.ownerId))
    .where(condition)
    .orderBy(plans.date, plans.title, plans.id);
  return rows.map(({ plan, ...names }) => ({ ...plan, ...names }));
}

/** A calendar holds its rider's plans, and other riders' plans for that rider's horses. */
function buildCalendarCondition(viewer: PlanViewer, ownerId: string): SQL | undefined {
  const horseIds =
    ownerId === viewer.userId
      ? viewer.riddenHorseIds
      : viewer.trainedHorses.filter((horse) => horse.ownerId === ownerId).map((horse) => horse.id);
  return or(eq(plans.ownerId, ownerId), inArray(plans.horseId, horseIds));
}

function buildOpenPlanCondition(viewer: PlanViewer, scope: SessionScope): SQL | undefined {
  const isOpen = eq(plans.status, 'planned');
  switch (scope.type) {
    case 'all':
      return and(isOpen, buildCalendarCondition(viewer, viewer.userId));
    case 'fitness':
      return and(isOpen, eq(plans.ownerId, viewer.userId), inArray(plans.activityType, FITNESS_KINDS));
    case 'horse':
      return and(isOpen, eq(plans.horseId, scope.horseId));
  }
}

export async function findPlan(database: ClientDatabase, planId: string): Promise<PlanWithNames | null> {
  const [plan] = await selectPlans(database, eq(plans.id, planId));
  return plan ?? null;
}

export async function listCalendarPlans(
  database: ClientDatabase,
  ownerId: string,
  { startDate, endDate }: DateRange,
): Promise<PlanWithNames[]> {
  const isInCalendar = buildCalendarCondition(await getPlanViewer(database), ownerId);
  return selectPlans(database, and(between(plans.date, startDate, endDate), isInCalendar));
}

/** The plans in the scope that are neither done nor skipped. */
export async function listOpenPlans(
  database: ClientDatabase,
  scope: SessionScope,
  { startDate, endDate }: DateRange,
): Promise<PlanWithNames[]> {
  const isOpenInScope = buildOpenPlanCondition(await getPlanViewer(database), scope);
  return selectPlans(database, and(between(plans.date, startDate, endDate), isOpenInScope));
}

/** For planned training load. Another rider's plan counts toward its horse, but not toward the signed-in rider. */
export async function listUpcomingPlanSteps(
  database: ClientDatabase,
  scope: SessionScope,
  range: DateRange,
): Promise<Pick<Plan, 'date' | 'activityType' | 'steps'>[]> {
  const openPlans = await listOpenPlans(database, scope, range);
  return openPlans.filter((plan) => scope.type === 'horse' || plan.ownerId === database.accountId);
}

/** The open plans of today and tomorrow, and a summary of the later ones. */
export async function getTimelinePlans(database: ClientDatabase, scope: SessionScope, today: string) {
  const tomorrow = addDays(today, 1);
  const [later] = await database.orm
    .select({ planCount: count(), firstDate: min(plans.date) })
    .from(plans)
    .where(and(gt(plans.date, tomorrow), buildOpenPlanCondition(await getPlanViewer(database), scope)));
  return {
    plans: await listOpenPlans(database, scope, { startDate: today, endDate: tomorrow }),
    later: later?.firstDate ? { planCount: later.planCount, firstDate: later.firstDate } : null,
  };
}

export type PlanSession = Session & { riderName: string | null };

/** The sessions that followed the plan, latest first. */
export async function listPlanSessions({ orm }: ClientDatabase, planId: string): Promise<PlanSession[]> {
  const rows = await orm
    .select({ session: sessions, riderName: riders.displayName })
    .from(sessions)
    .leftJoin(riders, eq(riders.id, sessions.userId))
    .where(eq(sessions.planId, planId))
    .orderBy(desc(sessions.startedAt));
  return rows.map(({ session, riderName }) => ({ ...session, riderName }));
}

export function listPlanTemplates({ orm }: ClientDatabase): Promise<PlanTemplate[]> {
  return orm.select().from(planTemplates).orderBy(planTemplates.title);
}
