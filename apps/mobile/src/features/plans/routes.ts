export type PlanRoutes = {
  PlanDetail: { planId: string };
};
