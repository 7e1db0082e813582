import type { Plan } from './plan';

/** A user's accepted grants. The phone builds it to offer actions, and the server to authorize them. */
export interface PlanViewer {
  userId: string;
  /** The riders whose whole calendar the user trains. */
  trainedRiderIds: string[];
  /** The horses that the user trains. */
  trainedHorses: { id: string; ownerId: string }[];
  /** The horses that the user owns or co-rides. */
  riddenHorseIds: string[];
}

/** Also decides who may create the plan. A horse's trainer writes only on the calendar of that horse's owner. */
export function canEditPlan(viewer: PlanViewer, plan: Pick<Plan, 'ownerId' | 'horseId'>): boolean {
  return (
    plan.ownerId === viewer.userId ||
    viewer.trainedRiderIds.includes(plan.ownerId) ||
    viewer.trainedHorses.some((horse) => horse.id === plan.horseId && horse.ownerId === plan.ownerId)
  );
}

export function canDeletePlan(
  viewer: PlanViewer,
  plan: Pick<Plan, 'ownerId' | 'horseId' | 'authorId'>,
): boolean {
  return plan.ownerId === viewer.userId || (plan.authorId === viewer.userId && canEditPlan(viewer, plan));
}

/** Covers starting the plan and changing its status. */
export function canCompletePlan(viewer: PlanViewer, plan: Pick<Plan, 'ownerId' | 'horseId'>): boolean {
  return plan.ownerId === viewer.userId || viewer.riddenHorseIds.some((horseId) => horseId === plan.horseId);
}
