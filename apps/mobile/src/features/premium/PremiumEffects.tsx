export function PremiumEffects() {
  return null;
}
