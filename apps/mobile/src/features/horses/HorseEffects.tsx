export function HorseEffects() {
  return null;
}
