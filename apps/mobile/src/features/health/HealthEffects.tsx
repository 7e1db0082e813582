export function HealthEffects() {
  return null;
}
