import { eq } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { plans, planTemplates } from '../plans/planSchema';
import { createTableEntry, type ExportEntry } from './ExportEntry';

/** The plans on the user's calendar, the user's templates, and the steps of both. */
export async function listPlanEntries(database: Database, userId: string): Promise<ExportEntry[]> {
  const ownPlans = await database.select().from(plans).where(eq(plans.ownerId, userId)).orderBy(plans.date);
  const templates = await database.select().from(planTemplates).where(eq(planTemplates.ownerId, userId));
  const steps = [...ownPlans, ...templates].flatMap((parent) =>
    parent.steps.map((step, stepIndex) => ({ ...step, stepIndex, parentId: parent.id })),
  );
  return [
    createTableEntry('plans.csv', ownPlans, {
      id: (plan) => plan.id,
      date: (plan) => plan.date,
      title: (plan) => plan.title,
      activity_type: (plan) => plan.activityType,
      horse_id: (plan) => plan.horseId,
      status: (plan) => plan.status,
    }),
    createTableEntry('plan_templates.csv', templates, {
      id: (template) => template.id,
      title: (template) => template.title,
      activity_type: (template) => template.activityType,
    }),
    createTableEntry('plan_steps.csv', steps, {
      plan_or_template_id: (step) => step.parentId,
      step_index: (step) => step.stepIndex,
      text: (step) => step.text,
      duration_sec: (step) => step.durationSec,
      gait: (step) => step.gait,
    }),
  ];
}
