export type SessionRoutes = {
  SessionDetail: { sessionId: string };
  ManualSession: undefined;
};
