import type { PlanViewer } from '@ride/core/plans/planAccess';
import { and, eq, isNotNull } from 'drizzle-orm';
import { calendarAccess } from '../access/accessSchema';
import type { ClientDatabase } from '../database/ClientDatabase';
import { canRideHorse, listHorses } from '../horses/horseQueries';

export async function getPlanViewer(database: ClientDatabase): Promise<PlanViewer> {
  const horses = await listHorses(database);
  const calendarGrants = await database.orm
    .select({ ownerId: calendarAccess.ownerId })
    .from(calendarAccess)
    .where(and(eq(calendarAccess.granteeId, database.accountId), isNotNull(calendarAccess.grantedAt)));
  return {
    userId: database.accountId,
    trainedRiderIds: calendarGrants.map((grant) => grant.ownerId),
    trainedHorses: horses.filter((horse) => horse.roles.includes('trainer')),
    riddenHorseIds: horses.filter(canRideHorse).map((horse) => horse.id),
  };
}
