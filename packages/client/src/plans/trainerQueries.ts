import type { Rider } from '@ride/core/access/access';
import type { Horse } from '@ride/core/horses/horse';
import type { DateRange } from '@ride/core/plans/planCalendar';
import { and, inArray, isNotNull } from 'drizzle-orm';
import { riders } from '../access/accessSchema';
import type { ClientDatabase } from '../database/ClientDatabase';
import { listHorses } from '../horses/horseQueries';
import { getPlanViewer } from './getPlanViewer';
import { listCalendarPlans, type PlanWithNames } from './planQueries';
import { plans } from './planSchema';

/** A rider who shares their calendar or an unarchived horse with the signed-in trainer. */
export interface TrainedRider extends Rider {
  /** False when the trainer may plan only for trainedHorses. */
  isCalendarShared: boolean;
  trainedHorses: Horse[];
  /** The horses that the trainer can name in this rider's plans: trained, or already named in one. */
  assignableHorses: Horse[];
}

/** Ordered by name. */
export async function listTrainedRiders(database: ClientDatabase): Promise<TrainedRider[]> {
  const { orm } = database;
  const { trainedRiderIds } = await getPlanViewer(database);
  const activeHorses = (await listHorses(database)).filter((horse) => !horse.isArchived);
  const activeTrainedHorses = activeHorses.filter((horse) => horse.roles.includes('trainer'));
  const plannedHorses = await orm
    .selectDistinct({ horseId: plans.horseId, ownerId: plans.ownerId })
    .from(plans)
    .where(and(isNotNull(plans.horseId), inArray(plans.ownerId, trainedRiderIds)));
  const rows = await orm
    .select()
    .from(riders)
    .where(inArray(riders.id, [...trainedRiderIds, ...activeTrainedHorses.map((horse) => horse.ownerId)]));

  return rows
    .sort((left, right) => left.displayName.localeCompare(right.displayName))
    .map((rider) => {
      const trainedHorses = activeTrainedHorses.filter((horse) => horse.ownerId === rider.id);
      const isPlanned = (horse: Horse) =>
        plannedHorses.some(({ horseId, ownerId }) => horseId === horse.id && ownerId === rider.id);
      return {
        ...rider,
        isCalendarShared: trainedRiderIds.includes(rider.id),
        trainedHorses,
        assignableHorses: activeHorses.filter((horse) => trainedHorses.includes(horse) || isPlanned(horse)),
      };
    });
}

export interface TrainedRiderWithPlans extends TrainedRider {
  plans: PlanWithNames[];
}

export async function listTrainedRidersWithPlans(
  database: ClientDatabase,
  range: DateRange,
): Promise<TrainedRiderWithPlans[]> {
  const trainedRiders = await listTrainedRiders(database);
  return Promise.all(
    trainedRiders.map(async (rider) => ({
      ...rider,
      plans: await listCalendarPlans(database, rider.id, range),
    })),
  );
}
