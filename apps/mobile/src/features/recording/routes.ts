export type RecordingRoutes = {
  RecordSetup: { horseId?: string; planId?: string };
  LiveRecording: undefined;
  SaveRecording: undefined;
  LocationShare: undefined;
};
