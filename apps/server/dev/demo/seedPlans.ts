import { createHorse } from '@ride/client/horses/horseWrites';
import { createPlan, createPlanTemplate, markPlanDone, setPlanStatus } from '@ride/client/plans/planWrites';
import { createSession } from '@ride/client/sessions/sessionWrites';
import { BUILT_IN_TEMPLATE_GROUPS } from '@ride/core/plans/builtInTemplates';
import type { PlanContent, PlanStatus } from '@ride/core/plans/plan';
import { createPlanGuide, listPlanStepRanges } from '@ride/core/plans/planGuide';
import type { PlanStep } from '@ride/core/plans/planStep';
import type { GaitSegment } from '@ride/core/sessions/gait';
import { buildHorseFields } from '@ride/core/test/factories';
import { simulateSession } from '@ride/core/test/simulator/simulateSession';
import { getNowInstant } from '@ride/core/time/Clock';
import { SECONDS_PER_MINUTE } from '@ride/core/time/durations';
import { addDays, getWeekStart } from '@ride/core/time/localDates';
import { calendarAccess } from '../../src/features/sharing/accessSchema';
import { DEMO_TIME_ZONE, type DemoContext, type DemoRider } from './DemoContext';

const LESSON_DURATION_SEC = 24 * SECONDS_PER_MINUTE;
const LESSON_STEP_TEXTS = {
  halt: 'Halt square and stand',
  walk: 'Walk on a long rein',
  trot: 'Serpentines and 20 m circles',
  canter: 'Canter large, then circle at A',
};

/** The trainer's other riders: handle, name and horse. */
const PUPILS = [
  ['amara_eventing', 'Amara Diallo', 'Comet'],
  ['ben_and_biscuit', 'Ben Carter', 'Biscuit'],
  ['freya_l', 'Freya Lindqvist', 'Saga'],
  ['noor_rides', 'Noor Haddad', 'Zahra'],
] as const;

function getTemplate(title: string): PlanContent {
  const template = BUILT_IN_TEMPLATE_GROUPS.flatMap((group) => group.templates).find(
    (candidate) => candidate.title === title,
  );
  if (!template) throw new Error(`no built-in template has title "${title}"`);
  return template;
}

interface DemoPlan {
  title: string;
  date: string;
  horseId: string | null;
  status?: PlanStatus;
}

async function addPlans(author: DemoRider, owner: DemoRider, demoPlans: DemoPlan[]) {
  for (const { title, date, horseId, status = 'planned' } of demoPlans) {
    const planId = await createPlan(author.database, {
      ...getTemplate(title),
      ownerId: owner.userId,
      date,
      horseId,
    });
    if (status !== 'planned') await setPlanStatus(owner.database, planId, status);
  }
  await author.sync();
  await owner.sync();
}

/** Steps that follow the ride's gaits to the nearest minute, so that the ride is close to the plan but not equal. */
function deriveSteps(gaitSegments: GaitSegment[]): PlanStep[] {
  const roundToMinute = (offsetSec: number) =>
    Math.round(offsetSec / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE;
  return gaitSegments
    .map(({ gait, startOffsetSec, endOffsetSec }) => ({
      text: LESSON_STEP_TEXTS[gait],
      gait,
      durationSec: roundToMinute(endOffsetSec) - roundToMinute(startOffsetSec),
    }))
    .filter((step) => step.durationSec > 0);
}

/** Yesterday's plan from the trainer, with the ride that followed it. */
async function seedRiddenPlan({ today, owner, trainer, horseIds: { juniper: horseId } }: DemoContext) {
  const date = addDays(today, -1);
  const { session, points } = simulateSession(
    {
      script: 'arena',
      seed: 7,
      durationSec: LESSON_DURATION_SEC,
      startedAt: `${date}T15:30:00.000Z`,
      timeZone: DEMO_TIME_ZONE,
    },
    { horseId },
  );
  const content: PlanContent = {
    title: 'Rhythm in all gaits',
    activityType: 'schooling',
    steps: deriveSteps(session.gaitSegments),
  };
  const planId = await createPlan(trainer.database, { ...content, ownerId: owner.userId, horseId, date });
  await createPlanTemplate(trainer.database, content);
  await trainer.sync();
  await owner.sync();

  const guide = createPlanGuide({ ...content, id: planId });
  const planStepRanges = listPlanStepRanges(guide, {
    offsetSec: session.durationSec,
    pauses: session.pauses,
  });
  await createSession(owner.database, { ...session, planId, planStepRanges }, points);
  await markPlanDone(owner.database, planId);
  await owner.sync();
}

async function seedOwnerCalendar({ today, owner, trainer, horseIds: { juniper, atlas } }: DemoContext) {
  const getDate = (dayCount: number) => addDays(today, dayCount);
  await addPlans(owner, owner, [
    { title: 'Back to work: weeks 3 and 4', date: getDate(-11), horseId: atlas, status: 'done' },
    { title: 'Core for riders', date: getDate(-6), horseId: null, status: 'skipped' },
    { title: 'Back to work: weeks 5 and 6', date: getDate(-4), horseId: atlas, status: 'done' },
    { title: 'Core for riders', date: getDate(1), horseId: null },
    { title: 'Trot intervals', date: getDate(3), horseId: atlas },
    { title: 'Run and walk intervals', date: getDate(6), horseId: null },
    { title: 'Hill work', date: getDate(10), horseId: atlas },
  ]);
  await addPlans(trainer, owner, [
    { title: 'Bend and suppleness', date: getDate(-8), horseId: juniper, status: 'done' },
    { title: 'Transitions on a circle', date: today, horseId: juniper },
    { title: 'Poles and rhythm', date: getDate(4), horseId: juniper },
    { title: 'First lateral work', date: getDate(7), horseId: juniper },
    { title: 'Canter intervals', date: getDate(12), horseId: juniper },
  ]);
}

async function seedPupils({ dependencies, today, trainer, createRider }: DemoContext) {
  for (const [pupilIndex, [handle, displayName, horseName]] of PUPILS.entries()) {
    const pupil = await createRider(handle, displayName);
    const grantedAt = getNowInstant(dependencies.clock);
    const horseId = await createHorse(
      pupil.database,
      buildHorseFields({ name: horseName, createdAt: grantedAt }),
    );
    await dependencies.database
      .insert(calendarAccess)
      .values({ ownerId: pupil.userId, granteeId: trainer.userId, grantedAt });
    const weekPlans = ['Bend and suppleness', 'Trot intervals', 'Poles and rhythm'].map(
      (title, planIndex): DemoPlan => {
        const date = addDays(getWeekStart(today), planIndex * 2 + (pupilIndex % 3));
        const isMissed = planIndex === pupilIndex;
        return { title, date, horseId, status: date < today && !isMissed ? 'done' : 'planned' };
      },
    );
    await addPlans(pupil, pupil, weekPlans);
  }
}

/** The owner's calendar around today, and a week of plans for each of the trainer's other riders. */
export async function seedPlans(context: DemoContext): Promise<void> {
  await seedOwnerCalendar(context);
  await seedRiddenPlan(context);
  await seedPupils(context);
  await context.trainer.sync();
}
