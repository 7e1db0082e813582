import type { SessionKind } from '@ride/core/sessions/session';

export type RecordingRoutes = {
  /** What is selected at first. A plan's horse and kind take precedence. */
  RecordSetup: { horseId?: string; planId?: string; kind?: SessionKind };
  LiveRecording: undefined;
  SaveRecording: undefined;
  LocationShare: undefined;
};
