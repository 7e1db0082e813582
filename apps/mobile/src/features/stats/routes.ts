import type { SessionScope } from '@ride/client/sessions/sessionScope';

export type StatsRoutes = {
  Stats: { scope: SessionScope };
};
