import type { PlanContent } from '@ride/core/plans/plan';

export type PlanRoutes = {
  PlanDetail: { planId: string };
  /** The choice of a template, for the calendar of ownerId. */
  PlanTemplates: { ownerId: string; date: string };
  /** Without `template` the form is empty. */
  NewPlan: { ownerId: string; date: string; template?: PlanContent };
  EditPlan: { planId: string };
  PlanDate: { planId: string; action: 'move' | 'duplicate' };
  TrainedRiders: undefined;
  RiderCalendar: { riderId: string; date: string };
  CopyPlan: { planId: string };
};
