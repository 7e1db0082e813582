export function PlanEffects() {
  return null;
}
