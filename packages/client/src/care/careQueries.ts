import type { CareEvent } from '@ride/core/care/careEvent';
import { and, desc, eq, inArray, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { ClientDatabase } from '../database/ClientDatabase';
import { listRideableHorses, type HorseWithRoles } from '../horses/horseQueries';
import { careEvents } from './careSchema';

/** The latest entry of its type, with a next due date. */
export interface ScheduledCare extends CareEvent {
  nextDueDate: string;
  horse: HorseWithRoles;
}

/** Newest first. */
export function listCareEvents({ orm }: ClientDatabase, horseId: string): Promise<CareEvent[]> {
  return orm
    .select()
    .from(careEvents)
    .where(eq(careEvents.horseId, horseId))
    .orderBy(desc(careEvents.doneOn), desc(careEvents.createdAt), desc(careEvents.id));
}

export async function findCareEvent({ orm }: ClientDatabase, careEventId: string): Promise<CareEvent | null> {
  const [careEvent] = await orm.select().from(careEvents).where(eq(careEvents.id, careEventId));
  return careEvent ?? null;
}

/** The latest entry of each horse and type, which supersedes earlier ones. Soonest due first. */
export function listLatestCareEvents({ orm }: ClientDatabase, horseIds: string[]): Promise<CareEvent[]> {
  const later = alias(careEvents, 'later');
  const laterEvents = orm
    .select({ id: later.id })
    .from(later)
    .where(
      and(
        eq(later.horseId, careEvents.horseId),
        eq(later.type, careEvents.type),
        sql`(${later.doneOn}, ${later.createdAt}, ${later.id}) > (${careEvents.doneOn}, ${careEvents.createdAt}, ${careEvents.id})`,
      ),
    );
  return orm
    .select()
    .from(careEvents)
    .where(and(inArray(careEvents.horseId, horseIds), notExists(laterEvents)))
    .orderBy(sql`${careEvents.nextDueDate} nulls last`, careEvents.id);
}

/** The due dates of the horses that the rider may log care for, soonest first. */
export async function listScheduledCare(database: ClientDatabase): Promise<ScheduledCare[]> {
  const horsesById = new Map((await listRideableHorses(database)).map((horse) => [horse.id, horse]));
  const latestEvents = await listLatestCareEvents(database, [...horsesById.keys()]);
  return latestEvents.flatMap(({ nextDueDate, ...careEvent }) => {
    const horse = horsesById.get(careEvent.horseId);
    return horse && nextDueDate !== null ? [{ ...careEvent, nextDueDate, horse }] : [];
  });
}
