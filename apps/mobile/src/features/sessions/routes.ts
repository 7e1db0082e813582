export type SessionRoutes = {
  SessionDetail: { sessionId: string };
  SessionRoute: { sessionId: string };
  SessionTransitions: { sessionId: string };
  EditSession: { sessionId: string };
  TrimSession: { sessionId: string };
  CorrectGaits: { sessionId: string };
  ManualSession: undefined;
};
