export function CareEffects() {
  return null;
}
