export function MinimizedRecordingBar() {
  return null;
}
