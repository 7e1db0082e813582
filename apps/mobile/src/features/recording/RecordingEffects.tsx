export function RecordingEffects() {
  return null;
}
