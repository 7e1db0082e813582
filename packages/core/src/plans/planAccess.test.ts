import { expect, it } from 'vitest';
import { canDeletePlan, canEditPlan, type PlanViewer } from './planAccess';

const horseTrainer: PlanViewer = {
  userId: 'trainer',
  trainedRiderIds: [],
  trainedHorses: [{ id: 'horse', ownerId: 'owner' }],
  riddenHorseIds: [],
};

it.each([
  ['owner', true],
  ['coRider', false],
])('for a horse’s trainer and ownerId %s, canEditPlan returns %s', (ownerId, expected) => {
  expect(canEditPlan(horseTrainer, { ownerId, horseId: 'horse' })).toBe(expected);
});

it('does not let an author delete a plan that they may no longer edit', () => {
  const formerTrainer = { ...horseTrainer, trainedHorses: [], riddenHorseIds: ['horse'] };

  expect(canDeletePlan(formerTrainer, { ownerId: 'owner', horseId: 'horse', authorId: 'trainer' })).toBe(
    false,
  );
});
