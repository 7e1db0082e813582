export type RecordingRoutes = {
  RecordSetup: { horseId?: string; planId?: string };
};
